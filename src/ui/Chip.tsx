import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { type EntryColorName, entryColors } from '@/theme/colors';
import { radius, space } from '@/theme/metrics';
import { Box } from './elements';
import { Text } from './Text';
import { useColors, useScheme } from './theme';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => unknown;
  /** Makes it a checkbox, or with `role` a radio button. Without it, the chip is a button. */
  selected?: boolean;
  role?: 'radio';
  swatch?: EntryColorName;
}

export function Chip({ label, onPress, selected, role, swatch }: Props): ReactNode {
  const colors = useColors();
  const scheme = useScheme();
  const look = selected
    ? { backgroundColor: colors.accentSoft, borderColor: colors.accent }
    : { backgroundColor: colors.surface, borderColor: colors.separator };
  return (
    <Touchable
      role={role ?? (selected === undefined ? 'button' : 'checkbox')}
      aria-checked={selected}
      onPress={onPress}
      style={styles.target}
    >
      <Box style={[styles.chip, look]}>
        {swatch && (
          <Box style={[styles.swatch, { backgroundColor: entryColors[swatch][scheme] }]} />
        )}
        <Text variant="caption" bold color={selected ? 'accent' : 'text'}>
          {label}
        </Text>
      </Box>
    </Touchable>
  );
}

/** One line of chips that scrolls sideways, for the full width of a fixed screen. */
export function ChipBar({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.barContent}
    >
      {children}
    </ScrollView>
  );
}

/** Chips that wrap onto further lines. With a `radioLabel` they are one choice. */
export function ChipWrap(props: { children: ReactNode; radioLabel?: string }): ReactNode {
  return (
    <Box
      role={props.radioLabel ? 'radiogroup' : undefined}
      aria-label={props.radioLabel}
      style={styles.wrap}
    >
      {props.children}
    </Box>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: '100%' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderRadius: radius.l,
    borderWidth: 1,
  },
  swatch: { width: space.m, height: space.m, borderRadius: space.xs },
  bar: { flexGrow: 0, flexShrink: 0 },
  barContent: { paddingHorizontal: space.l, gap: space.s },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.s },
});
