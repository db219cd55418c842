import { isExpense, type LogEntry } from '../entry';
import { SCALE } from '../exact';
import { median } from '../figures/median';
import type { Placed } from '../figures/order';
import { MINUTE } from '../time';
import { type Finding, findingAt, type Fix } from './finding';

type Replacement = Extract<Fix, { action: 'recordReplacement' }>;

const LEAST_DROP = 5000 * SCALE.distance;
const NEARBY = 6;
const LOOK_AROUND = 40;
/** More than this is no history of replaced odometers, but a column of something else. */
const MOST_RESTARTS = 5;

/** The places where readings start again low and keep rising. */
export function findRestarts(log: readonly Placed[]): Finding[] {
  if (log.every(({ reading, trusted }) => trusted || reading === null)) return [];
  // In order of time, since a day is sorted by reading and would put the new odometer first.
  const read = log
    .filter(({ reading, entry }) => reading !== null && !isExpense(entry.type))
    .sort((a, b) => a.localTime - b.localTime);
  const readings = read.map(({ reading }) => reading ?? 0);
  const steps = readings.map((reading, index) => reading - (readings[index - 1] ?? reading));
  const usualStep = median(steps.filter((step) => step > 0));

  const findings: Finding[] = [];
  read.forEach((placed, index) => {
    const before = read[index - 1];
    if (!before || !isRestart(steps, index, placed.reading ?? 0)) return;
    const fix = replacementBetween(before, placed, usualStep);
    findings.push(findingAt(placed, 'odometer', { is: 'restart', before }, [fix]));
  });
  return findings.length > MOST_RESTARTS ? [] : findings;
}

function isRestart(steps: number[], index: number, reading: number): boolean {
  const drop = -(steps[index] ?? 0);
  if (drop < LEAST_DROP || index < 2 || !((steps[index + 1] ?? 0) > 0)) return false;
  // Entries dated a year early gather at the start of a log.
  if (index < NEARBY && drop < reading) return false;
  // A typo or a wrong year also drops, but a leap makes up for it.
  const leapsWithin = (count: number): number[] =>
    steps
      .slice(Math.max(0, index - count), index + count)
      .filter((step) => Math.abs(step) > drop / 2);
  if (leapsWithin(NEARBY).some((leap) => leap > 0)) return false;
  return leapsWithin(LOOK_AROUND).reduce((sum, leap) => sum + leap) < -drop / 2;
}

/** Nobody noted the last value of the old odometer, so the usual distance is assumed. */
function replacementBetween(before: Placed, first: Placed, usual: number): Replacement {
  const [last, shown] = [before.entry.odometerKm ?? 0, first.entry.odometerKm ?? 0];
  const newReading = shown <= 2 * usual ? 0 : shown;
  const unseen = Math.max(0, usual - (shown - newReading));
  const oldReading = last + Math.round(unseen / SCALE.distance) * SCALE.distance;
  return { action: 'recordReplacement', oldReading, newReading };
}

/** The fields of the `reading` entry that records a replacement just before `first`. */
export function replacementFields(
  first: LogEntry,
  { oldReading, newReading }: Replacement,
): Pick<LogEntry, 'type' | 'dateTime' | 'utcOffset' | 'odometerKm' | 'replacedOdometerKm'> {
  return {
    type: 'reading',
    dateTime: first.dateTime - MINUTE,
    utcOffset: first.utcOffset,
    odometerKm: newReading,
    replacedOdometerKm: oldReading,
  };
}
