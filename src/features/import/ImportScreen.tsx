import { FlashList } from '@shopify/flash-list';
import Check from 'lucide-react-native/icons/check';
import FileDown from 'lucide-react-native/icons/file-down';
import { type ReactNode, useState } from 'react';
import type { ImportPlan } from '@/data/import';
import { checkSize, Refusal } from '@/formats/import/refusal';
import { readTable, type Table } from '@/formats/import/table';
import { useFormat, useTexts } from '@/i18n/context';
import { importTexts } from '@/i18n/texts/import';
import { pickDocument } from '@/platform/documents';
import type { RouteProps } from '@/state/routes';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { ListRow } from '@/ui/ListRow';
import { Screen } from '@/ui/Screen';
import { ImportReview } from './ImportReview';

export function ImportScreen({ navigation }: RouteProps<'Import'>): ReactNode {
  const texts = useTexts(importTexts);
  const format = useFormat();
  const [table, setTable] = useState<Table | null>(null);
  const [refusal, setRefusal] = useState<Refusal | null>(null);
  const [stored, setStored] = useState<ImportPlan | null>(null);

  const pick = async (): Promise<void> => {
    const file = await pickDocument();
    if (!file) return;
    try {
      checkSize(file.size);
      setTable(readTable(await file.bytes()));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      setRefusal(error);
    }
  };

  if (stored) {
    const counts = texts.counts(
      format.number(stored.entries.length),
      format.number(stored.skipped.length),
    );
    return (
      <Screen
        title={texts.title}
        fixed
        footer={
          <Button
            label={texts.done}
            onPress={() => navigation.popTo('Home', { screen: 'Timeline' })}
          />
        }
      >
        <FlashList
          data={stored.skipped}
          ListHeaderComponent={<EmptyState glyph={Check} title={counts} />}
          renderItem={({ item }) => (
            <ListRow title={texts.line(item.line)} value={texts.reason[item.reason]} />
          )}
        />
      </Screen>
    );
  }
  if (table) return <ImportReview table={table} onStored={setStored} />;
  return (
    <Screen title={texts.title}>
      <EmptyState glyph={FileDown} title={texts.pickTitle} message={texts.pickHint}>
        {refusal && <Banner tone="danger" message={texts.refusal[refusal.reason]} />}
        <Button label={texts.pick} onPress={pick} />
      </EmptyState>
    </Screen>
  );
}
