import { energyOf } from '../entry';
import { dayNumberOf, monthOf, type TimeRange } from '../time';
import type { Analysis, EnergyLog } from './analysis';
import type { Placed } from './order';
import { isSetAside, isTrusted, type Trusted } from './readings';

/** For a log without two full fills. Quantities are per 100 km. */
export interface Estimate {
  per100Km: number;
  plusMinus: number;
  /** Metres. */
  distance: number;
  added: number;
  /** The most by which the level can differ between the two ends. */
  tank: number;
  from: Placed;
  to: Placed;
}

const WIDEST = 0.2;

export function estimateOf(
  { vehicle, log }: Analysis,
  { energy, fills }: EnergyLog,
  range: TimeRange,
): Estimate | null {
  const [firstDay, lastDay] = [fills[0], fills.at(-1)].map((fill) =>
    dayNumberOf(fill?.localTime ?? NaN),
  );
  const totalled = new Set(
    fills.filter(({ entry }) => entry.monthlyTotal).map(({ localTime }) => monthOf(localTime)),
  );
  let anchor: Trusted | undefined;
  let [from, to]: (Trusted | undefined)[] = [];
  let [pending, added, distance, largest] = [0, 0, 0, 0];

  for (const placed of log) {
    const { entry, localTime } = placed;
    if (localTime >= range.to) break;
    const day = dayNumberOf(localTime);
    const isOwn = energyOf(entry) === energy;
    if (isOwn) {
      const isDoubtful = entry.missedPrevious || isSetAside(placed);
      pending += isDoubtful ? NaN : (entry.quantity ?? NaN);
      if (!entry.monthlyTotal) largest = Math.max(largest, entry.quantity ?? 0);
    }
    const isAmongFills =
      entry.type === 'reading' && day >= (firstDay ?? NaN) && day <= (lastDay ?? NaN);
    // Part of a month's total was charged after any other reading in that month.
    const cutsAMonth = totalled.size > 0 && !entry.monthlyTotal && totalled.has(monthOf(localTime));
    if (!isTrusted(placed) || !(isOwn || isAmongFills) || cutsAMonth) continue;
    if (anchor && !Number.isNaN(pending) && localTime >= range.from) {
      added += pending;
      distance += placed.reading - anchor.reading;
      from ??= anchor;
      to = placed;
    }
    anchor = placed;
    pending = 0;
  }

  const capacity =
    energy === 'electricity'
      ? vehicle.batteryKWh
      : energy === vehicle.fuelType
        ? vehicle.tankL
        : null;
  const tank = capacity ?? (largest || Math.max(...fills.map(({ entry }) => entry.quantity ?? 0)));
  if (!from || !to || distance <= 0 || tank >= added * WIDEST) return null;
  return {
    per100Km: (added / distance) * 100,
    plusMinus: (tank / distance) * 100,
    distance,
    added,
    tank,
    from,
    to,
  };
}
