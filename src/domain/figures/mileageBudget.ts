import { SCALE } from '../exact';
import { addMonths, parseLocalTime } from '../time';
import type { MileageBudget } from '../vehicle';
import type { Analysis } from './analysis';
import { isTrusted } from './readings';

/** Distances are metres. */
export interface BudgetStanding {
  endsAt: number;
  driven: number;
  /** The local time of the reading that `driven` rests on. */
  readAt: number;
  allowedToday: number;
  /** At the end of the term, at the pace up to that reading. Negative is distance to spare. */
  projectedExcess: number | null;
  /** Cents. */
  projectedCost: number | null;
}

export function budgetStanding(
  { log }: Analysis,
  budget: MileageBudget,
  localNow: number,
): BudgetStanding {
  const startsAt = parseLocalTime(budget.startsOn) ?? 0;
  const endsAt = addMonths(startsAt, budget.months);
  const shareAt = (time: number): number =>
    Math.min(1, Math.max(0, (time - startsAt) / (endsAt - startsAt)));
  const readings = log.filter(isTrusted).filter(({ localTime }) => localTime < endsAt);
  const last = readings.filter(({ localTime }) => localTime >= startsAt).at(-1);
  // The start reading is as the odometer showed it then, which may have been a replaced one.
  const before = readings.filter(({ localTime }) => localTime < startsAt).at(-1);
  const carried = before ? before.reading - (before.entry.odometerKm ?? 0) : 0;
  const driven = last ? Math.max(0, last.reading - carried - budget.startOdometerKm) : 0;
  const readAt = last?.localTime ?? startsAt;
  const projectedExcess =
    driven > 0 && shareAt(readAt) > 0 ? driven / shareAt(readAt) - budget.allowanceKm : null;
  const price = budget.pricePerExtraKm;
  return {
    endsAt,
    driven,
    readAt,
    allowedToday: budget.allowanceKm * shareAt(localNow),
    projectedExcess,
    projectedCost:
      projectedExcess === null || price === null
        ? null
        : Math.round(
            Math.round(Math.max(0, projectedExcess) / SCALE.distance) *
              (price / SCALE.unitPrice) *
              SCALE.money,
          ),
  };
}
