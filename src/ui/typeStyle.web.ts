import type { TextStyle } from 'react-native';
import { type, type TypeVariant } from '@/theme/metrics';

const ROOT_FONT_SIZE = 16;

/** In rem, so that the browser's text size applies. */
export const typeStyle = Object.fromEntries(
  Object.entries(type).map(([variant, style]): [string, unknown] => [
    variant,
    {
      ...style,
      fontSize: `${style.fontSize / ROOT_FONT_SIZE}rem`,
      lineHeight: `${style.lineHeight / ROOT_FONT_SIZE}rem`,
    },
  ]),
) as Record<TypeVariant, TextStyle>;
