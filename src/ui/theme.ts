import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';
import { type Colors, colors, type Scheme } from '@/theme/colors';
import { size } from '@/theme/metrics';
import { useTextScale } from './textScale';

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

/** From this text size on, a line that would be cut off wraps instead. */
export function useIsLargeText(): boolean {
  return useTextScale() > 1.3;
}
