import { ENTRY_TYPES, type EntryType } from '../entry';
import {
  addMonths,
  ALL_TIME,
  DAY,
  dayNumberOf,
  isWithin,
  monthOf,
  monthRange,
  type TimeRange,
} from '../time';
import type { Placed } from './order';

export const MONTHS_IN = { month: 1, quarter: 3, year: 12 };
export type PeriodKind = keyof typeof MONTHS_IN;

export interface Period {
  firstMonth: number;
  cents: Partial<Record<EntryType, number>>;
}

/** A longer stretch without entries shows as one empty period, so a stray date costs one bar. */
const LONGEST_GAP = 24;

/** The first month of each period from the earliest to the latest of `months`. */
export function periodsOver(months: Iterable<number>, kind: PeriodKind): number[] {
  const length = MONTHS_IN[kind];
  const used = [...new Set([...months].map((month) => month - (month % length)))].sort(
    (a, b) => a - b,
  );
  return used.flatMap((month, index) => {
    const steps = ((used[index + 1] ?? month + length) - month) / length;
    return Array.from(
      { length: steps > LONGEST_GAP ? 2 : steps },
      (_, step) => month + step * length,
    );
  });
}

/** Oldest first, empty periods included. With `spreads`, a bill counts in each month that it covers. */
export function spendingBy(
  log: readonly Placed[],
  kind: PeriodKind,
  range: TimeRange = ALL_TIME,
  spreads = false,
): Period[] {
  const length = MONTHS_IN[kind];
  const sums = new Map<number, Period['cents']>();
  // The log is in order, so an entry mostly lies in the period of the one before it.
  let period: Period['cents'] = {};
  let covered: TimeRange = { from: 0, to: 0 };
  const add = (time: number, type: EntryType, cents: number): void => {
    if (!isWithin(time, range)) return;
    if (!isWithin(time, covered)) {
      const first = monthOf(time) - (monthOf(time) % length);
      period = sums.get(first) ?? {};
      covered = monthRange(first, length);
      sums.set(first, period);
    }
    if (cents) period[type] = (period[type] ?? 0) + cents;
  };
  for (const { entry, localTime } of log) {
    const parts = (spreads && entry.coversMonths) || 1;
    const upTo = (part: number): number => Math.round(((entry.totalCost ?? 0) * part) / parts);
    for (let part = 0; part < parts; part++) {
      add(
        part === 0 ? localTime : addMonths(localTime, part),
        entry.type,
        upTo(part + 1) - upTo(part),
      );
    }
  }
  return periodsOver(sums.keys(), kind).map((firstMonth) => ({
    firstMonth,
    cents: sums.get(firstMonth) ?? {},
  }));
}

/** In the order of the types, leaving out those without a cost. */
export function totalsByType(entries: readonly Placed[]): [EntryType, number][] {
  const sums = new Map<EntryType, number>();
  for (const { entry } of entries)
    if (entry.totalCost) sums.set(entry.type, (sums.get(entry.type) ?? 0) + entry.totalCost);
  return ENTRY_TYPES.filter((type) => sums.has(type)).map((type) => [type, sums.get(type) ?? 0]);
}

export function spansAYear(log: readonly Placed[]): boolean {
  const [first, last] = [log[0], log.at(-1)];
  return (
    first !== undefined &&
    last !== undefined &&
    addMonths(dayNumberOf(first.localTime) * DAY, 12) <= last.localTime
  );
}

/** The finest that gives at most `most` periods. */
export function periodKindFor(entries: readonly Placed[], most: number): PeriodKind {
  const months = monthOf(entries.at(-1)?.localTime ?? 0) - monthOf(entries[0]?.localTime ?? 0) + 1;
  return months <= most ? 'month' : months <= 3 * most ? 'quarter' : 'year';
}
