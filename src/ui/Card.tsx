import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space } from '@/theme/metrics';
import { Box, type BoxProps } from './elements';
import { Stack } from './Stack';
import { Text } from './Text';
import { useColors } from './theme';

export function Card({ style, ...rest }: BoxProps): ReactNode {
  const { surface } = useColors();
  return (
    <Box {...rest} style={[styles.card, styles.padded, { backgroundColor: surface }, style]} />
  );
}

/** Rows on one surface, with a line between them. */
export function Group({ children, ...rest }: BoxProps): ReactNode {
  const { surface } = useColors();
  return (
    <Box {...rest} style={[styles.card, { backgroundColor: surface }]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Separator />}
          {child}
        </Fragment>
      ))}
    </Box>
  );
}

function Separator(): ReactNode {
  return <Box style={[styles.separator, { backgroundColor: useColors().separator }]} />;
}

/** A small heading above, and an explanation below. */
export function Section(props: { title?: string; note?: string; children: ReactNode }): ReactNode {
  return (
    <Stack gap="s">
      {props.title ? (
        <Text
          role="heading"
          aria-level={2}
          variant="caption"
          color="muted"
          bold
          style={styles.inset}
        >
          {props.title}
        </Text>
      ) : null}
      {props.children}
      {props.note ? (
        <Text variant="caption" color="muted" style={styles.inset}>
          {props.note}
        </Text>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.m, overflow: 'hidden' },
  padded: { padding: space.l, gap: space.s },
  separator: { height: StyleSheet.hairlineWidth, marginLeft: space.l },
  inset: { paddingHorizontal: space.xs },
});
