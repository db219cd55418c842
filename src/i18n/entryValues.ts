import { type LogEntry, unitOf } from '@/domain/entry';
import type { Format } from './format';

/** Reading, quantity and total, as far as the entry has them. */
export function entryValues(
  { odometerKm, quantity, totalCost, fuelType }: LogEntry,
  format: Format,
): string {
  return [
    odometerKm !== null && format.distance(odometerKm),
    quantity !== null && format.quantity(quantity, unitOf(fuelType ?? 'electricity')),
    totalCost !== null && format.money(totalCost),
  ]
    .filter(Boolean)
    .join(' · ');
}
