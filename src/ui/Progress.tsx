import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '@/theme/colors';
import { radius, space } from '@/theme/metrics';
import { useColors } from './theme';

/** `share` runs from 0 to 1. `label` is for screen readers. */
export function Progress(props: { label: string; share: number; color?: ColorName }): ReactNode {
  const colors = useColors();
  const percent = Math.round(Math.min(1, Math.max(0, props.share)) * 100);
  const backgroundColor = colors[props.color ?? 'accent'];
  return (
    <View
      role="progressbar"
      aria-label={props.label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.fill }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: space.s, borderRadius: radius.round } });
