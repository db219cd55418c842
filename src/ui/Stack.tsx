import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { type Space, space } from '@/theme/metrics';
import { Box, type BoxProps } from './elements';

interface Props extends BoxProps {
  gap?: Space;
  align?: 'center' | 'flex-start';
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

export function Stack({ gap, align, grow, style, ...rest }: Props): ReactNode {
  return (
    <Box {...rest} style={[gap && gaps[gap], align && styles[align], grow && styles.grow, style]} />
  );
}

export function Row(props: Props & { wrap?: boolean; spread?: boolean }): ReactNode {
  const { gap = 's', align = 'center', wrap, spread, style, ...rest } = props;
  return (
    <Stack
      {...rest}
      gap={gap}
      align={align}
      style={[styles.row, wrap && styles.wrap, spread && styles.spread, style]}
    />
  );
}

const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries(space).map(([name, gap]) => [name, { gap }])),
);
const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  center: { alignItems: 'center' },
  'flex-start': { alignItems: 'flex-start' },
});
