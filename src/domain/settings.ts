import type { Units } from './units';

export const THEMES = ['system', 'light', 'dark'] as const;
export const LANGUAGES = ['de', 'en'] as const;

export type ThemeChoice = (typeof THEMES)[number];
export type Language = (typeof LANGUAGES)[number];

export interface Settings extends Units {
  theme: ThemeChoice;
  /** Null follows the device. */
  language: Language | null;
  /** ISO 4217. */
  currency: string;
  updatedAt: number;
}

/** Chosen once, at first launch: the log's currency and units must not change with travel. */
export function regionalSettings(region: string | null, currency: string): Settings {
  const usesMiles = region === 'US' || region === 'GB';
  const mpg = region === 'US' ? 'mpgUs' : 'mpgUk';
  return {
    theme: 'system',
    language: null,
    currency,
    distanceUnit: usesMiles ? 'mi' : 'km',
    volumeUnit: region === 'US' ? 'usgal' : 'l',
    fuelEconomyUnit: usesMiles ? mpg : 'lPer100Km',
    powerEconomyUnit: usesMiles ? 'miPerKWh' : 'kWhPer100Km',
    updatedAt: 0,
  };
}
