import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useFormat, useTexts } from '@/i18n/context';
import { describeFailure } from '@/i18n/failure';
import { commonTexts } from '@/i18n/texts/common';
import { space } from '@/theme/metrics';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { useColors } from './theme';

interface Props {
  read?: { error: unknown; refetch: () => unknown };
}

/** Stands in for data that is still being read, or says why reading it failed. */
export function Pending({ read }: Props): ReactNode {
  const texts = useTexts(commonTexts);
  const { language } = useFormat().locale;
  const { muted } = useColors();
  if (read?.error) {
    const message = describeFailure(read.error, language);
    return (
      <EmptyState glyph={TriangleAlert} title={texts.failedTitle} message={message}>
        <Button label={texts.retry} onPress={() => read.refetch()} />
      </EmptyState>
    );
  }
  return (
    <View style={styles.waiting}>
      <ActivityIndicator aria-label={texts.loading} color={muted} />
    </View>
  );
}

const styles = StyleSheet.create({
  waiting: { flexGrow: 1, justifyContent: 'center', padding: space.xxl },
});
