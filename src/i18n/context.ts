import { createContext, use } from 'react';
import { regionalSettings } from '@/domain/settings';
import { Format } from './format';
import { resolveLocale, type Texts } from './locale';

export const FormatContext = createContext(
  new Format(resolveLocale(regionalSettings(null, 'EUR'), { languages: [], region: null })),
);

/** In the settings' units. For one vehicle's figures, use `useVehicleFormat`. */
export function useFormat(): Format {
  return use(FormatContext);
}

export function useTexts<Shape>(texts: Texts<Shape>): Shape {
  return texts[useFormat().locale.language];
}
