import type { ReactNode } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
import { type ColorName, colors, type Colors } from '@/theme/colors';
import type { TypeVariant } from '@/theme/metrics';
import { Letters, type LettersProps } from './elements';
import { useScheme } from './theme';
import { typeStyle } from './typeStyle';

interface Props extends LettersProps {
  variant?: TypeVariant;
  color?: ColorName;
  bold?: boolean;
  align?: 'center' | 'right';
}

const variants = StyleSheet.create(typeStyle);
// In a browser a declared style is a class name, and much quicker to draw than an inline one.
const inksOf = (palette: Colors): Record<string, TextStyle> =>
  StyleSheet.create(
    Object.fromEntries(Object.entries(palette).map(([name, color]) => [name, { color }])),
  );
const inks = { light: inksOf(colors.light), dark: inksOf(colors.dark) };
const styles = StyleSheet.create({
  base: { fontVariant: ['tabular-nums'], flexShrink: 1, minWidth: 0 },
  bold: { fontWeight: '600' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});

export function Text(props: Props): ReactNode {
  const { variant = 'body', color = 'text', bold, align, style, ...rest } = props;
  const ink = inks[useScheme()][color];
  return (
    <Letters
      {...rest}
      style={[
        styles.base,
        variants[variant],
        bold && styles.bold,
        align && styles[align],
        ink,
        style,
      ]}
    />
  );
}
