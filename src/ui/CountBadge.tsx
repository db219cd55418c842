import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '@/theme/metrics';
import { Text } from './Text';
import { useColors } from './theme';

/** Sits on the corner of an icon, and shows nothing for 0. */
export function CountBadge({ count }: { count: number }): ReactNode {
  const { danger } = useColors();
  if (count === 0) return null;
  return (
    <View testID="badge" style={[styles.badge, { backgroundColor: danger }]}>
      <Text variant="caption" color="onAccent" bold align="center" maxFontSizeMultiplier={1.2}>
        {count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -space.xs,
    left: space.l,
    minWidth: 18,
    paddingHorizontal: space.xs,
    borderRadius: radius.round,
  },
});
