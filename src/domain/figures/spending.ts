import type { EntryType } from '../entry';
import { monthOf } from '../time';
import type { Placed } from './order';

export const MONTHS_IN = { month: 1, quarter: 3, year: 12 };
export type PeriodKind = keyof typeof MONTHS_IN;

export interface Period {
  firstMonth: number;
  cents: Partial<Record<EntryType, number>>;
}

/** Oldest first, empty periods included. Quarters follow the calendar year. */
export function spendingBy(log: readonly Placed[], kind: PeriodKind): Period[] {
  const months = MONTHS_IN[kind];
  const periods: Period[] = [];
  for (const { entry, localTime } of log) {
    const month = monthOf(localTime);
    const firstMonth = month - (month % months);
    let period = periods.at(-1);
    while (!period || period.firstMonth < firstMonth) {
      period = { firstMonth: period ? period.firstMonth + months : firstMonth, cents: {} };
      periods.push(period);
    }
    if (entry.totalCost)
      period.cents[entry.type] = (period.cents[entry.type] ?? 0) + entry.totalCost;
  }
  return periods;
}

export function spansAYear(log: readonly Placed[]): boolean {
  const [first, last] = [log[0], log.at(-1)];
  if (!first || !last) return false;
  const aYearOn = new Date(first.localTime);
  aYearOn.setUTCFullYear(aYearOn.getUTCFullYear() + 1);
  return aYearOn.setUTCHours(0, 0, 0, 0) <= last.localTime;
}
