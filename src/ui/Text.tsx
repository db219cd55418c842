import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import type { ColorName } from '@/theme/colors';
import type { TypeVariant } from '@/theme/metrics';
import { useColors } from './theme';
import { typeStyle } from './typeStyle';

interface Props extends TextProps {
  variant?: TypeVariant;
  color?: ColorName;
  bold?: boolean;
  align?: 'center' | 'right';
}

const variants = StyleSheet.create(typeStyle);
const styles = StyleSheet.create({
  base: { fontVariant: ['tabular-nums'], flexShrink: 1 },
  bold: { fontWeight: '600' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});

export function Text(props: Props): ReactNode {
  const { variant = 'body', color = 'text', bold, align, style, ...rest } = props;
  const colors = useColors();
  return (
    <NativeText
      {...rest}
      style={[
        styles.base,
        variants[variant],
        bold && styles.bold,
        align && styles[align],
        { color: colors[color] },
        style,
      ]}
    />
  );
}
