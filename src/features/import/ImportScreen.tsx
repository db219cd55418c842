import FileDown from 'lucide-react-native/icons/file-down';
import { type ReactNode, useEffect, useState } from 'react';
import { listImports } from '@/data/import';
import { pacer } from '@/domain/pacer';
import { localTimeAt } from '@/domain/time';
import { type ImportFile, readImportFile } from '@/formats/import/readFile';
import { checkSize, Refusal } from '@/formats/import/refusal';
import { prepareDecoding } from '@/formats/import/text/encoding';
import { useFormat, useTexts } from '@/i18n/context';
import { importTexts } from '@/i18n/texts/import';
import { termTexts } from '@/i18n/texts/terms';
import { pickDocument } from '@/platform/documents';
import { release } from '@/platform/localFiles';
import type { SlotProps } from '@/state/routes';
import { useRead } from '@/state/store';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Group, Section } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { ListRow } from '@/ui/ListRow';
import { useProgress } from '@/ui/Progress';
import { Screen } from '@/ui/Screen';
import { ImportResult, type Stored } from './ImportResult';
import { ImportReview } from './ImportReview';
import { useUndoImport } from './useUndoImport';

export function ImportScreen({ notices }: SlotProps): ReactNode {
  const texts = useTexts(importTexts);
  const terms = useTexts(termTexts);
  const format = useFormat();
  const undo = useUndoImport();
  const earlier = useRead(['imports'], ({ db }) => listImports(db)).data ?? [];
  const [picked, setPicked] = useState<{ name: string; file: ImportFile } | null>(null);
  const [bar, track] = useProgress();
  const [refusal, setRefusal] = useState<Refusal | null>(null);
  const [stored, setStored] = useState<Stored | null>(null);

  // If it fails, reading the file fails too and says so.
  useEffect(() => void prepareDecoding().catch(() => undefined), []);

  const pick = async (): Promise<void> => {
    const document = await pickDocument();
    if (!document) return;
    try {
      setRefusal(null);
      checkSize(document.size);
      const bytes = await document.read(0, document.size);
      const file = await track(texts.reading, (report) => readImportFile(bytes, pacer(report)));
      setPicked({ name: document.name, file });
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      setRefusal(error);
    } finally {
      release(document.uri);
    }
  };
  const finish = (result: Stored): void => {
    setPicked(null);
    setStored(result);
  };

  if (stored)
    return <ImportResult {...stored} notices={notices} onUndone={() => setStored(null)} />;
  if (picked) return <ImportReview {...picked} onStored={finish} />;
  return (
    <Screen title={texts.title}>
      <EmptyState glyph={FileDown} title={texts.pickTitle} message={texts.pickHint}>
        {refusal && <Banner tone="danger" message={texts.refusal[refusal.reason]} />}
        {bar}
        <Button label={texts.pick} onPress={pick} />
      </EmptyState>
      {earlier.length > 0 && (
        <Section title={texts.earlier}>
          <Group>
            {earlier.map((past) => (
              <ListRow
                key={past.id}
                title={past.fileName}
                detail={`${format.date(localTimeAt(past.at))} · ${terms.entries(past.entries)}`}
                onPress={() => undo(past)}
              />
            ))}
          </Group>
        </Section>
      )}
    </Screen>
  );
}
