import type { FindingKind, LogEntry } from '../entry';
import type { Placed } from '../figures/order';

/** One tap's change to a finding's entry. Amounts are stored integers. */
export type Fix =
  | { action: 'setOdometer'; odometerKm: number | null }
  | { action: 'setDate'; localTime: number }
  | { action: 'setMissed'; missedPrevious: boolean }
  | { action: 'setPartial' }
  | { action: 'setAmounts'; quantity: number | null; totalCost: number | null }
  | { action: 'mergeInto'; entryId: string }
  | { action: 'recordReplacement'; oldReading: number; newReading: number };

/** What was noticed, with the values that explain it. Consumptions are per 100 km. */
export type Cause =
  | { is: 'outOfOrder'; before: Placed | null; after: Placed | null }
  | { is: 'farOff'; neighbour: Placed }
  | { is: 'restart'; before: Placed }
  | { is: 'uneven'; upTo: number; onward: number; usual: number }
  | { is: 'unusualConsumption'; distance: number; consumption: number; usual: number }
  | { is: 'longGap'; distance: number }
  | { is: 'needlessMark'; consumption: number; usual: number }
  | { is: 'overCapacity'; capacity: number }
  | { is: 'overLargest'; largest: number }
  | { is: 'unusualPrice'; price: number; usual: number }
  | { is: 'twin'; twin: Placed };

export interface Finding {
  kind: FindingKind;
  entry: LogEntry;
  localTime: number;
  cause: Cause;
  /** The likeliest first. */
  fixes: Fix[];
}

export function findingAt(
  { entry, localTime }: Placed,
  kind: FindingKind,
  cause: Cause,
  fixes: (Fix | null)[],
): Finding {
  return { kind, entry, localTime, cause, fixes: fixes.filter((fix) => fix !== null) };
}

/** How far apart two positive values lie, alike in both directions: 0.69 for double or half. */
export function disparity(a: number, b: number): number {
  return Math.abs(Math.log(a / b));
}
