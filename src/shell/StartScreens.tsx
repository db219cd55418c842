import AppWindow from 'lucide-react-native/icons/app-window';
import type { ReactNode } from 'react';
import { useTexts } from '@/i18n/context';
import { startTexts } from '@/i18n/texts/start';
import { EmptyState } from '@/ui/EmptyState';
import { Pending } from '@/ui/Pending';
import { Screen } from '@/ui/Screen';

export function OpenElsewhere(): ReactNode {
  const texts = useTexts(startTexts);
  return (
    <Screen>
      <EmptyState glyph={AppWindow} title={texts.openElsewhere} message={texts.takesOver} />
    </Screen>
  );
}

export function StartFailure(props: { error: unknown; onRetry: () => unknown }): ReactNode {
  return (
    <Screen>
      <Pending read={{ error: props.error, refetch: props.onRetry }} />
    </Screen>
  );
}
