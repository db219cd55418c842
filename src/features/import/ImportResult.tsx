import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import type { PastImport } from '@/data/import';
import type { Skipped } from '@/formats/import/interpret';
import { useFormat, useTexts } from '@/i18n/context';
import { commonTexts } from '@/i18n/texts/common';
import { importTexts } from '@/i18n/texts/import';
import { type SlotProps, useNavigate } from '@/state/routes';
import { useSession } from '@/state/session';
import { Button } from '@/ui/Button';
import { Columns } from '@/ui/Columns';
import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/Screen';
import { SkippedRows } from './SkippedRows';
import { useUndoImport } from './useUndoImport';

export interface Stored {
  past: PastImport;
  skipped: Skipped[];
}

export function ImportResult({
  past,
  skipped,
  notices,
  onUndone,
}: Stored & SlotProps & { onUndone: () => void }): ReactNode {
  const texts = useTexts(importTexts);
  const { done } = useTexts(commonTexts);
  const format = useFormat();
  const navigation = useNavigate();
  const undo = useUndoImport();
  const { active } = useSession();
  const footer = (
    <Columns>
      <Button
        kind="secondary"
        label={done}
        onPress={() => navigation.popTo('Home', { screen: 'Timeline' })}
      />
      <Button
        label={texts.showStatistics}
        onPress={() => navigation.popTo('Home', { screen: 'Statistics' })}
      />
    </Columns>
  );
  return (
    <Screen title={texts.title} footer={footer}>
      <EmptyState
        glyph={Check}
        title={texts.counts(format.number(past.entries), format.number(skipped.length))}
      >
        {active && notices}
        {past.entries > 0 && (
          <Button
            kind="plain"
            label={texts.undo}
            onPress={async () => (await undo(past)) && onUndone()}
          />
        )}
      </EmptyState>
      <SkippedRows skipped={skipped} />
    </Screen>
  );
}
