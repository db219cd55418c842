import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTexts } from '@/i18n/context';
import { commonTexts } from '@/i18n/texts/common';
import { useIsWritingLong } from '@/state/longWrites';
import { radius, space } from '@/theme/metrics';
import { Text } from '@/ui/Text';
import { useColors } from '@/ui/theme';

/** Floats over any screen during a long write, since the one that began it may have closed. */
export function SavingSign(): ReactNode {
  const { saving } = useTexts(commonTexts);
  const colors = useColors();
  const top = useSafeAreaInsets().top + space.s;
  return (
    useIsWritingLong() && (
      <View role="status" style={[styles.sign, { top, backgroundColor: colors.text }]}>
        <ActivityIndicator aria-hidden color={colors.background} />
        <Text color="background">{saving}</Text>
      </View>
    )
  );
}

const styles = StyleSheet.create({
  sign: {
    position: 'absolute',
    right: space.l,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    borderRadius: radius.round,
    pointerEvents: 'none',
  },
});
