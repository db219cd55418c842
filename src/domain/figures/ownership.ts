import { DAY, parseLocalTime, type TimeRange } from '../time';
import type { Analysis } from './analysis';
import { perKm, type Summary } from './summary';

/** Cents, except the figure per km, which is in whole currency units. */
export interface Ownership {
  period: TimeRange;
  perMonth: number;
  /** Null without a purchase price and a current or sale value. */
  trueCost: { depreciation: number; perMonth: number; perKm: number | null } | null;
}

const MONTH = (365.25 / 12) * DAY;
/** A log that starts this soon after the purchase covers the ownership from its first day. */
const SOON = 2 * MONTH;

/** At least one, so that a young log does not give a monthly cost above its total. */
export function monthsIn({ from, to }: TimeRange): number {
  return Math.max(1, (to - from) / MONTH);
}

/** Over the part of the range that the log covers. The loss of value is spread evenly over time. */
export function ownershipOf(
  { vehicle, log }: Analysis,
  summary: Summary,
  range: TimeRange,
  localNow: number,
): Ownership {
  const firstEntry = log[0]?.localTime ?? localNow;
  const acquired = Math.min(firstEntry, parseLocalTime(vehicle.acquired ?? '') ?? firstEntry);
  const end = Math.max(
    log.at(-1)?.localTime ?? 0,
    parseLocalTime(vehicle.soldOn ?? '') ?? localNow,
  );
  const start = firstEntry - acquired <= SOON ? acquired : firstEntry;
  const period = { from: Math.max(start, range.from), to: Math.min(end, range.to) };
  const covered = Math.max(0, period.to - period.from);
  const months = monthsIn(period);
  const { purchasePrice, currentValue } = vehicle;
  const running = { period, perMonth: summary.totalCost / months };
  if (purchasePrice === null || currentValue === null) return { ...running, trueCost: null };
  const depreciation = Math.round(
    (purchasePrice - currentValue) * (end > acquired ? covered / (end - acquired) : 1),
  );
  const total = summary.totalCost + depreciation;
  return {
    ...running,
    trueCost: { depreciation, perMonth: total / months, perKm: perKm(total, summary.distance) },
  };
}
