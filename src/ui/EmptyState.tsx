import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, size, space } from '@/theme/metrics';
import { type Glyph, Icon } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';
import { useColors } from './theme';

interface Props {
  glyph: Glyph;
  title: string;
  message?: string;
  /** The buttons that lead on. */
  children?: ReactNode;
}

export function EmptyState({ glyph, title, message, children }: Props): ReactNode {
  const colors = useColors();
  return (
    <Stack gap="m" style={styles.state}>
      <View style={[styles.disc, { backgroundColor: colors.accentSoft }]}>
        <Icon glyph={glyph} color="accent" size={32} />
      </View>
      <Text role="heading" aria-level={2} variant="heading" align="center" style={styles.text}>
        {title}
      </Text>
      {message ? (
        <Text color="muted" align="center" style={styles.text}>
          {message}
        </Text>
      ) : null}
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: size.dialog,
    padding: space.xl,
  },
  disc: { alignSelf: 'center', padding: space.l, borderRadius: radius.round },
  text: { flexShrink: 0 },
});
