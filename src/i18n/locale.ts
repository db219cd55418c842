import type { Language } from '@/domain/settings';
import type { Units } from '@/domain/units';

export interface Locale {
  language: Language;
  /** The device's, for date order and paper size. */
  region: string | null;
  /** BCP 47, for `Intl`. */
  tag: string;
  currency: string;
  units: Units;
}

/** A screen's texts. Declare German as `typeof en`, so that a missing text does not compile. */
export type Texts<Shape> = Record<Language, Shape>;

const HOME_TAG = { de: 'de-DE', en: 'en-GB' };

export function resolveLocale(
  settings: Units & { language: Language | null; currency: string },
  device: { languages: string[]; region: string | null },
): Locale {
  const { distanceUnit, volumeUnit, fuelEconomyUnit, powerEconomyUnit, currency } = settings;
  const language =
    settings.language ?? device.languages.find((code) => code === 'de' || code === 'en') ?? 'en';
  const speaksIt = device.region !== null && device.languages[0] === language;
  return {
    language,
    region: device.region,
    tag: speaksIt ? `${language}-${device.region}` : HOME_TAG[language],
    currency,
    units: { distanceUnit, volumeUnit, fuelEconomyUnit, powerEconomyUnit },
  };
}
