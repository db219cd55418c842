import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { ColorName } from '@/theme/colors';
import { radius, space } from '@/theme/metrics';
import { type Glyph, Icon } from './Icon';
import { Text } from './Text';
import { useColors } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

const KINDS = {
  primary: { ground: 'accent', ink: 'onAccent' },
  secondary: { ground: 'accentSoft', ink: 'accent' },
  danger: { ground: 'dangerSoft', ink: 'danger' },
  plain: { ground: null, ink: 'accent' },
} satisfies Record<string, { ground: ColorName | null; ink: ColorName }>;

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  kind?: keyof typeof KINDS;
  glyph?: Glyph;
}

export function Button({ label, kind = 'primary', glyph, style, ...rest }: Props): ReactNode {
  const colors = useColors();
  const { ground, ink } = KINDS[kind];
  return (
    <Touchable
      {...rest}
      style={[styles.button, ground && { backgroundColor: colors[ground] }, style]}
    >
      {(isBusy) => (
        <>
          {isBusy && <ActivityIndicator aria-hidden color={colors[ink]} />}
          {!isBusy && glyph && <Icon glyph={glyph} color={ink} size={20} />}
          <Text color={ink} bold align="center">
            {label}
          </Text>
        </>
      )}
    </Touchable>
  );
}

/** `label` is for screen readers. */
export function IconButton(props: Props & { glyph: Glyph; color?: ColorName }): ReactNode {
  const { label, kind = 'plain', glyph, color, style, ...rest } = props;
  const colors = useColors();
  const { ground, ink } = KINDS[kind];
  return (
    <Touchable
      {...rest}
      aria-label={label}
      style={[styles.iconButton, ground && { backgroundColor: colors[ground] }, style]}
    >
      <Icon glyph={glyph} color={color ?? ink} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    borderRadius: radius.m,
  },
  iconButton: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
});
