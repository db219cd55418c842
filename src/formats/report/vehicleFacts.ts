import type { Vehicle } from '@/domain/vehicle';
import type { Format } from '@/i18n/format';
import { reportTexts } from '@/i18n/texts/report';

/** What identifies the vehicle on a document. */
export function vehicleFacts(vehicle: Vehicle, format: Format): [string, string | null][] {
  const texts = reportTexts[format.locale.language];
  const { make, model, variant, plate } = vehicle;
  return [
    [texts.model, [make, model, variant].filter(Boolean).join(' ')],
    [texts.plate, plate],
  ];
}
