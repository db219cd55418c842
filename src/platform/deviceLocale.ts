import { getLocales, type Locale, useLocales } from 'expo-localization';
import { useMemo } from 'react';

export interface DeviceLocale {
  /** Most preferred first. */
  languages: string[];
  region: string | null;
  /** Browsers do not tell it. */
  currency: string | null;
}

function describe(locales: Locale[]): DeviceLocale {
  return {
    languages: locales.flatMap(({ languageCode }) => languageCode ?? []),
    region: locales[0]?.regionCode ?? null,
    currency: locales[0]?.currencyCode ?? null,
  };
}

export function deviceLocale(): DeviceLocale {
  return describe(getLocales());
}

export function useDeviceLocale(): DeviceLocale {
  const locales = useLocales();
  return useMemo(() => describe(locales), [locales]);
}
