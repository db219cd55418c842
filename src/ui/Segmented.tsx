import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space } from '@/theme/metrics';
import { Box } from './elements';
import { Text } from './Text';
import { useColors } from './theme';
import { Touchable } from './Touchable';

export interface Choice<Value> {
  value: Value;
  label: string;
  detail?: string;
}

export interface ChoiceProps<Value> {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => unknown;
}

export function choicesOf<const Value extends string>(
  values: readonly Value[],
  labels: Record<NoInfer<Value>, string>,
): Choice<NoInfer<Value>>[] {
  return values.map((value) => ({ value, label: labels[value] }));
}

/** One of two to four short choices. `label` is for screen readers. */
export function Segmented<Value>(props: ChoiceProps<Value>): ReactNode {
  const { label, choices, value, onChange } = props;
  const colors = useColors();
  const chosen = { backgroundColor: colors.surface, borderColor: colors.accent };
  return (
    <Box
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.fill }]}
    >
      {choices.map((choice) => {
        const isChosen = choice.value === value;
        return (
          <Touchable
            key={choice.label}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(choice.value)}
            style={styles.target}
          >
            <Box style={[styles.segment, isChosen && chosen]}>
              <Text color={isChosen ? 'accent' : 'text'} bold={isChosen} align="center">
                {choice.label}
              </Text>
            </Box>
          </Touchable>
        );
      })}
    </Box>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radius.m },
  target: { flexGrow: 1, padding: space.xs, maxWidth: '100%' },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    borderRadius: radius.s,
    paddingVertical: space.s,
    paddingHorizontal: space.xs,
    borderWidth: 1,
    borderColor: 'transparent',
  },
});
