import type { TextStyle } from 'react-native';
import { type, type TypeVariant } from '@/theme/metrics';

/** A phone scales these with the system's text size by itself. */
export const typeStyle: Record<TypeVariant, TextStyle> = type;
