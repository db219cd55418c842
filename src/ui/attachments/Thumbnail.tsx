import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PAPER } from '@/theme/colors';
import { radius } from '@/theme/metrics';
import { type Glyph, Icon } from '../Icon';
import { useColors } from '../theme';

/** The glyph stands in where there is no picture. */
export function Thumbnail(props: {
  address?: string | null;
  glyph: Glyph;
  side: number;
}): ReactNode {
  const { address, glyph, side } = props;
  const box = { width: side, height: side, backgroundColor: useColors().fill };
  return (
    <View aria-hidden style={[styles.frame, box]}>
      {address ? (
        <Image
          source={address}
          recyclingKey={address}
          cachePolicy="memory"
          accessibilityLabel=""
          style={[StyleSheet.absoluteFill, { backgroundColor: PAPER }]}
        />
      ) : (
        <Icon glyph={glyph} color="muted" size={28} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    borderRadius: radius.s,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
