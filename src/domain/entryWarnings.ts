import type { Entry } from './entry';
import { DAY, dayNumberOf, localTimeOf, momentAt } from './time';

export type Neighbours = Partial<Record<'previous' | 'next', Entry>>;
export type EntryWarning =
  { kind: 'future' } | { kind: 'belowPrevious' | 'aboveNext' | 'jump'; reading: number };

/** In metres: a very long day's drive, and what a heavy driver adds each day after it. */
const LONGEST_DAY = 2_500_000;
const HEAVY_DAY = 500_000;

export function warningsFor(
  entry: Entry,
  { previous, next }: Neighbours,
  now: number,
): EntryWarning[] {
  const warnings: EntryWarning[] = [];
  if (
    dayNumberOf(localTimeOf(entry)) > dayNumberOf(localTimeOf(momentAt(now))) &&
    entry.dateTime > now
  ) {
    warnings.push({ kind: 'future' });
  }
  if (entry.odometerKm === null) return warnings;
  const before = previous?.odometerKm ?? null;
  const after = next?.replacedOdometerKm ?? next?.odometerKm ?? null;
  const reached = entry.replacedOdometerKm ?? entry.odometerKm;
  if (after !== null && entry.odometerKm > after)
    warnings.push({ kind: 'aboveNext', reading: after });
  if (!previous || before === null) return warnings;
  if (reached < before) warnings.push({ kind: 'belowPrevious', reading: before });
  const plausible = LONGEST_DAY + (HEAVY_DAY * (entry.dateTime - previous.dateTime)) / DAY;
  if (!next && reached - before > plausible) warnings.push({ kind: 'jump', reading: before });
  return warnings;
}
