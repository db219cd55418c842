import { addMonths, ALL_TIME, DAY, dayNumberOf, parseLocalTime, type TimeRange } from '../time';
import { firstWhere } from './firstWhere';
import type { Placed } from './order';

export const NAMED_RANGES = ['all', 'thisYear', 'last12Months'] as const;

/** One of the named ranges, or two days joined by "_", both included. It fits into an address. */
export type RangeChoice = (typeof NAMED_RANGES)[number] | `${string}_${string}`;

export function rangeOf(choice: RangeChoice, localNow: number): TimeRange {
  const to = (dayNumberOf(localNow) + 1) * DAY;
  if (choice === 'thisYear') return { from: Date.UTC(new Date(localNow).getUTCFullYear(), 0), to };
  if (choice === 'last12Months') return { from: addMonths(to, -12), to };
  const [first, last] = choice.split('_').map((day) => parseLocalTime(day));
  return { from: first ?? ALL_TIME.from, to: (last ?? ALL_TIME.to) + DAY };
}

export function aYearEarlier({ from, to }: TimeRange): TimeRange {
  // By the last day, so that a range which ends on 28 February does not gain a leap day.
  return { from: addMonths(from, -12), to: addMonths(to - DAY, -12) + DAY };
}

function firstFrom(log: readonly Placed[], time: number): number {
  return firstWhere(log, ({ localTime }) => localTime >= time);
}

/** Ranges hold whole days, by which the log is ordered. */
export function within<Item extends Placed>(log: readonly Item[], { from, to }: TimeRange): Item[] {
  return log.slice(firstFrom(log, from), firstFrom(log, to));
}

/** The last one before the range, then those within it. So the distances of all ranges add up. */
export function withOpener<Item extends Placed>(
  readings: readonly Item[],
  { from, to }: TimeRange,
): Item[] {
  return readings.slice(Math.max(0, firstFrom(readings, from) - 1), firstFrom(readings, to));
}
