import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';
import { type Colors, colors, type Scheme } from '@/theme/colors';
import { size } from '@/theme/metrics';

export const SchemeContext = createContext<Scheme>('light');

export function useScheme(): Scheme {
  return use(SchemeContext);
}

export function useColors(): Colors {
  return colors[useScheme()];
}

export function useIsWide(): boolean {
  return useWindowDimensions().width >= size.wideWindow;
}
