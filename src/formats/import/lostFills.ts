import { isFill } from '@/domain/entry';
import type { ReadPart } from './readPart';
import type { RowEntry } from './rowEntry';
import type { SkipReason } from './source';

type LostRow = ReadPart['skipped'][number];

const UNREADABLE: SkipReason[] = ['date', 'number', 'flag', 'unit', 'limit', 'extraCells'];

/** A sum has a quantity too, but neither a day nor a reading. */
function wasFill({ reason, texts }: LostRow): boolean {
  const hasDay = reason !== 'date' || /\d\D+\d+\D+\d/.test(texts.date ?? '') || 'day' in texts;
  return (
    UNREADABLE.includes(reason) &&
    (hasDay || Boolean(texts.odometer)) &&
    /[1-9a-z?]/i.test(texts.quantity ?? '')
  );
}

/** Marks the fill after one that could not be read, whose span would otherwise lack its fuel. */
export function markGaps(rows: readonly RowEntry[], lost: readonly LostRow[]): void {
  const gaps = lost.filter(wasFill).sort((a, b) => b.line - a.line);
  if (gaps.length === 0) return;
  const lastGap = new Map<string, number>();
  const lastFill = new Map<string, RowEntry>();
  for (const row of rows.filter(({ entry }) => isFill(entry.type))) {
    for (let gap; (gap = gaps.at(-1)) && gap.line < row.line; gaps.pop())
      lastGap.set(gap.texts.vehicle ?? '', gap.line);
    const series = `${row.entry.type} ${row.vehicle}`;
    const before = lastFill.get(series);
    // The file may run newest first.
    if (before && before.line < (lastGap.get(row.vehicle) ?? 0))
      (before.entry.dateTime > row.entry.dateTime ? before : row).entry.missedPrevious = true;
    lastFill.set(series, row);
  }
}
