import { isFill, type LogEntry } from '../entry';
import type { Placed } from '../figures/order';
import { DAY } from '../time';
import { type Finding, findingAt } from './finding';

/** Entries of the same type. */
const LOOK_BACK = 6;
/** The second person may type it the next morning. */
const LONGEST_APART = 1.5 * DAY;
/** Metres: the second person may read the odometer only at home. */
const SAME_PLACE = 10_000;
/** 2 kWh. */
const BRIEF_CHARGE = 2000;

/** The later of two entries that seem to record the same thing, as typed on two phones. */
export function findDuplicates(log: readonly Placed[]): Finding[] {
  const findings: Finding[] = [];
  const keptByType: Partial<Record<LogEntry['type'], Placed[]>> = {};
  for (const placed of log) {
    const kept = (keptByType[placed.entry.type] ??= []);
    const twin = recentTwin(kept, placed);
    if (twin) {
      const fix = { action: 'mergeInto', entryId: twin.entry.id } as const;
      findings.push(findingAt(placed, 'duplicate', { is: 'twin', twin }, [fix]));
    } else kept.push(placed);
  }
  return findings;
}

function recentTwin(earlier: readonly Placed[], placed: Placed): Placed | undefined {
  const { reading, entry } = placed;
  const fills = isFill(entry.type);
  const farthest = 2 * Math.max(SAME_PLACE, entry.quantity ?? 0);
  for (let back = 1; back <= LOOK_BACK; back++) {
    const other = earlier[earlier.length - back];
    if (!other || placed.localTime - other.localTime > LONGEST_APART) break;
    // This rules out nearly all, so that a dense log costs no more an entry than a sparse one.
    const isApart = fills
      ? reading && other.reading && reading - other.reading > farthest
      : other.entry.totalCost !== entry.totalCost;
    if (!isApart && areTwins(other, placed)) return other;
  }
  return undefined;
}

function areTwins(first: Placed, second: Placed): boolean {
  const [a, b] = [first.entry, second.entry];
  if (a.fuelType !== b.fuelType || a.monthlyTotal !== b.monthlyTotal) {
    return false;
  }
  if (a.confirmed?.includes('duplicate') || b.confirmed?.includes('duplicate')) return false;
  const time = Math.abs(a.dateTime - b.dateTime);
  const distance = first.reading && second.reading && Math.abs(first.reading - second.reading);
  if (isFill(a.type)) return areSameFill(a, b, time, distance);
  if (!a.totalCost || a.totalCost !== b.totalCost || time >= DAY) return false;
  // People park twice a day, and pay the same toll there and back.
  if (a.type === 'parking' || a.type === 'toll') return distance === 0;
  return (distance ?? 0) <= SAME_PLACE;
}

function areSameFill(a: LogEntry, b: LogEntry, time: number, distance: number | null): boolean {
  if (distance === null) {
    // A commuter charges the same amount at work and at home, and a wallbox logs brief retries.
    const longest = (a.quantity ?? 0) < BRIEF_CHARGE ? 0 : DAY / 8;
    if (a.type === 'charge') return time <= longest && areClose(a.quantity, b.quantity, 0.01);
    return time < DAY && amountsAgree(a, b, 0.02);
  }
  // No vehicle uses a litre or kWh per km, so the second cannot have been needed yet.
  const tooSoon = Math.max(a.type === 'fuel' ? SAME_PLACE : 0, a.quantity ?? 0);
  return distance <= tooSoon && amountsAgree(a, b, 0.05);
}

function amountsAgree(a: LogEntry, b: LogEntry, share: number): boolean {
  return areClose(a.quantity, b.quantity, share) || areClose(a.totalCost, b.totalCost, share);
}

function areClose(a: number | null, b: number | null, share: number): boolean {
  return a !== null && b !== null && a > 0 && Math.abs(a - b) <= share * Math.max(a, b);
}
