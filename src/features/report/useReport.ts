import { type ReactNode, useMemo } from 'react';
import { readReceipts } from '@/data/entries';
import { isImage, readEntryTexts, readReceiptImages } from '@/data/report';
import type { EmissionFactors } from '@/domain/emissions';
import type { Analysis } from '@/domain/figures/analysis';
import { within } from '@/domain/figures/range';
import { pacer } from '@/domain/pacer';
import { DAY, type Day, parseLocalTime, today } from '@/domain/time';
import { vehicleReport } from '@/formats/report/vehicleReport';
import { useTexts } from '@/i18n/context';
import { reportTexts } from '@/i18n/texts/report';
import { printPdf } from '@/platform/print';
import { useVehicleFormat } from '@/state/session';
import { useRead, useStore } from '@/state/store';
import { useProgress } from '@/ui/Progress';
import { reportFigures } from './reportFigures';

export interface ReportChoices {
  from: Day;
  to: Day;
  withEntries: boolean;
  withNotes: boolean;
  withReceipts: boolean;
}

interface Report {
  entryCount: number;
  imageCount: number;
  errors: { from?: string; to?: string };
  /** Why these choices give no report. */
  refusal: string | null;
  progress: ReactNode;
  create: () => Promise<void>;
}

/** The whole document is one text that a phone must hold and lay out. */
const MOST_ENTRIES = 10_000;
const MOST_IMAGES = 100;

export function useReport(
  analysis: Analysis,
  factors: EmissionFactors,
  choices: ReportChoices,
): Report {
  const texts = useTexts(reportTexts);
  const format = useVehicleFormat(analysis.vehicle);
  const store = useStore();
  const [progress, track] = useProgress();
  const { from, to, withEntries, withNotes, withReceipts } = choices;
  const [first, last] = [parseLocalTime(from), parseLocalTime(to)];
  const range = useMemo(() => ({ from: first ?? NaN, to: (last ?? NaN) + DAY }), [first, last]);
  const entries = useMemo(() => within(analysis.log, range), [analysis, range]);
  const ids = (): string[] => entries.map(({ entry }) => entry.id);
  const counted = useRead(
    ['reportImages', analysis.vehicle.id, from, to, entries.length],
    async ({ db }) => (await readReceipts(db, ids())).filter(isImage).length,
    { keepsPrevious: true },
  );
  const imageCount = counted.data ?? 0;

  const errors: Report['errors'] = {};
  if (first === null) errors.from = texts.notADay;
  if (last === null) errors.to = texts.notADay;
  else if (to < from) errors.to = texts.endsBeforeStart;
  const refusal = (): string | null => {
    if (entries.length === 0) return texts.nothingInPeriod;
    if (withEntries && entries.length > MOST_ENTRIES) {
      return texts.tooManyEntries(format.number(MOST_ENTRIES));
    }
    const isTooHeavy = withReceipts && imageCount > MOST_IMAGES;
    return isTooHeavy ? texts.tooManyReceipts(format.number(MOST_IMAGES)) : null;
  };

  const create = async (): Promise<void> => {
    const receipts = withReceipts ? await readReceipts(store.db, ids()) : [];
    const images = await track(texts.readingReceipts, (report) =>
      readReceiptImages(store, receipts, report),
    );
    const report = {
      ...reportFigures(analysis, factors, range, format),
      analysis,
      period: { from, to },
      today: today(store.now()),
      entries,
      listsEntries: withEntries,
      entryTexts: await readEntryTexts(store.db, withEntries && withNotes ? ids() : []),
      images,
      receiptsLeftOut: receipts.length - images.length,
    };
    await track(texts.create, async (onProgress) =>
      printPdf(await vehicleReport(report, format, pacer(onProgress))),
    );
  };
  return { entryCount: entries.length, imageCount, errors, refusal: refusal(), progress, create };
}
