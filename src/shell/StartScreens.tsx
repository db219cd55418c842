import AppWindow from 'lucide-react-native/icons/app-window';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { NewerDatabaseError } from '@/data/migrations/migrate';
import { useFormat, useTexts } from '@/i18n/context';
import { describeFailure } from '@/i18n/failure';
import { commonTexts } from '@/i18n/texts/common';
import { startTexts } from '@/i18n/texts/start';
import { Button } from '@/ui/Button';
import { useDialogs } from '@/ui/dialogs';
import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/Screen';
import { saveRawData, startBesideOldDatabase } from './openStore';

export function OpenElsewhere(): ReactNode {
  const texts = useTexts(startTexts);
  return (
    <Screen>
      <EmptyState glyph={AppWindow} title={texts.openElsewhere} message={texts.takesOver} />
    </Screen>
  );
}

interface Props {
  error: unknown;
  onRetry: () => unknown;
  children?: ReactNode;
}

/** Says what went wrong, and offers ways on that change nothing. */
export function Failure({
  title,
  error,
  onRetry,
  children,
}: Props & { title: 'cannotOpen' | 'crashed' }): ReactNode {
  const texts = useTexts(startTexts);
  const { retry } = useTexts(commonTexts);
  const { language } = useFormat().locale;
  const message =
    error instanceof NewerDatabaseError ? texts.newer : describeFailure(error, language);
  return (
    <Screen>
      <EmptyState glyph={TriangleAlert} title={texts[title]} message={message}>
        <Button label={retry} onPress={onRetry} />
        {children}
        <Button kind="plain" label={texts.saveRaw} onPress={saveRawData} />
      </EmptyState>
    </Screen>
  );
}

export function StartFailure({ error, onRetry }: Props): ReactNode {
  const texts = useTexts(startTexts);
  const { restore } = useTexts(commonTexts);
  const { confirm } = useDialogs();
  const startAnew = async (): Promise<void> => {
    if (
      !(await confirm({ title: texts.anewTitle, message: texts.anewMessage, action: texts.anew }))
    )
      return;
    await startBesideOldDatabase();
    await onRetry();
  };
  return (
    <Failure title="cannotOpen" error={error} onRetry={onRetry}>
      {!(error instanceof NewerDatabaseError) && (
        <Button kind="secondary" label={restore} onPress={startAnew} />
      )}
    </Failure>
  );
}
