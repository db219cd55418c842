import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '@/theme/metrics';
import { ListRow } from './ListRow';
import { useColors } from './theme';

interface Props {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
}

/** A row for a `Group`. The whole row is the switch, so a thumb cannot miss it. */
export function Toggle({ label, detail, value, onChange }: Props): ReactNode {
  const colors = useColors();
  const track = value
    ? { backgroundColor: colors.accent, alignItems: 'flex-end' as const }
    : { backgroundColor: colors.outline };
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      title={label}
      detail={detail}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, track]}>
          <View style={[styles.thumb, { backgroundColor: colors.surface }]} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: space.xs, borderRadius: radius.round },
  thumb: { width: 20, height: 20, borderRadius: radius.round },
});
