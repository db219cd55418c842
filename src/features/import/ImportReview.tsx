import { keepPreviousData, useQuery } from '@tanstack/react-query';
import FileCheck from 'lucide-react-native/icons/file-check';
import { type ReactNode, useId, useState } from 'react';
import { storeImport } from '@/data/import';
import { entryCountOf, type ImportChoices, type ImportPlan, planImport } from '@/data/importPlan';
import { pacer } from '@/domain/pacer';
import type { ImportFile } from '@/formats/import/readFile';
import { useFormat, useTexts } from '@/i18n/context';
import { Format } from '@/i18n/format';
import { importTexts } from '@/i18n/texts/import';
import { termTexts } from '@/i18n/texts/terms';
import { useStore, useWrite } from '@/state/store';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Pending } from '@/ui/Pending';
import { useProgress } from '@/ui/Progress';
import { Screen } from '@/ui/Screen';
import { ColumnMapping } from './ColumnMapping';
import type { Stored } from './ImportResult';
import { OpenQuestions } from './OpenQuestions';
import { Preview } from './Preview';
import { ShareSummary } from './ShareSummary';
import { SkippedRows } from './SkippedRows';

export function ImportReview({
  name,
  file,
  onStored,
}: {
  name: string;
  file: ImportFile;
  onStored: (stored: Stored) => void;
}): ReactNode {
  const texts = useTexts(importTexts);
  const terms = useTexts(termTexts);
  const usual = useFormat();
  const store = useStore();
  const write = useWrite();
  const [choices, setChoices] = useState<ImportChoices>({ defaultName: terms.vehicle });
  const [revision, setRevision] = useState(0);
  const [bar, track] = useProgress();
  const choose = (change: Partial<ImportChoices>): void => {
    setChoices({ ...choices, ...change });
    setRevision(revision + 1);
  };
  const planned = useQuery({
    queryKey: ['importPlan', useId(), revision],
    queryFn: ({ signal }) =>
      track(texts.reading, (report) => {
        // A further answer makes this plan out of date, so it stops.
        const pace = pacer((share) => {
          if (signal.aborted) throw new Error('Superseded');
          report(share);
        });
        return planImport(store, file, choices, pace);
      }),
    placeholderData: keepPreviousData,
    structuralSharing: false,
    staleTime: 'static',
    gcTime: 0,
  });
  const plan = planned.data;
  const start = async (confirmed: ImportPlan): Promise<void> => {
    const past = await track(texts.storing, (report) =>
      write(() => storeImport(store, confirmed, name, pacer(report))),
    );
    onStored({ past, skipped: confirmed.skipped });
  };

  if (!plan)
    return (
      <Screen title={texts.title} footer={bar}>
        <Pending read={planned} />
      </Screen>
    );
  const format = new Format({ ...usual.locale, currency: plan.currency });
  const footer = (
    <>
      {bar}
      {plan.lacks && <Banner tone="warning" message={texts.lacks[plan.lacks]} />}
      <Button
        label={texts.start(terms.entries(entryCountOf(plan)))}
        disabled={plan.lacks !== null || planned.isPlaceholderData}
        onPress={() => start(plan)}
      />
    </>
  );
  return (
    <Screen title={texts.title} footer={footer}>
      <Banner
        glyph={FileCheck}
        message={`${file.source.name ? texts.recognised(file.source.name) : texts.ownSheet} · ${name}`}
      />
      {file.parts.some(({ isInferred }) => isInferred) && (
        <Banner tone="warning" message={texts.inferred} />
      )}
      {file.unusedSheets.length > 0 && (
        <Banner tone="warning" message={texts.unusedSheets(file.unusedSheets.join(', '))} />
      )}
      {plan.unreadColumns.length > 0 && (
        <Banner tone="warning" message={texts.unreadColumns(plan.unreadColumns.join(', '))} />
      )}
      {plan.currency !== usual.locale.currency && (
        <Banner message={texts.newCurrency(plan.currency)} />
      )}
      <OpenQuestions plan={plan} choices={choices} onChoose={choose} />
      {plan.shares.map((share) => (
        <ShareSummary
          key={share.nameInFile}
          share={share}
          format={format}
          onTarget={(target) =>
            choose({ targets: { ...choices.targets, [share.nameInFile]: target } })
          }
        />
      ))}
      <ColumnMapping
        file={file}
        mappings={choices.mappings ?? {}}
        onChange={(mappings) => choose({ mappings })}
      />
      <Preview shares={plan.shares} format={format} />
      <SkippedRows skipped={plan.skipped} />
    </Screen>
  );
}
