import type { ComponentType } from 'react';
import { Text, type TextProps, View, type ViewProps } from 'react-native';

type Shared = 'children' | 'id' | 'role' | 'testID' | 'aria-hidden' | 'aria-label' | 'style';

export type BoxProps = Pick<ViewProps, Shared>;
export type LettersProps = Pick<TextProps, Shared | 'numberOfLines' | 'maxFontSizeMultiplier'> & {
  'aria-level'?: number;
};

/** A `View` that only lays out and paints: it takes no touch and anchors no absolute child. */
export const Box: ComponentType<BoxProps> = View;
export const Letters: ComponentType<LettersProps> = Text;
