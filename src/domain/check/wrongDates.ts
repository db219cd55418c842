import { isExpense } from '../entry';
import { median } from '../figures/median';
import type { Placed } from '../figures/order';
import { DAY, dayNumberOf } from '../time';
import type { Course, Stop } from './course';
import { type Finding, findingAt } from './finding';
import { likelyTime } from './slips';

/** The time at which a reading would be in order, and its neighbours there. */
export interface Redating extends Pick<Stop, 'before' | 'after'> {
  localTime: number;
  /** A slip of the finger leads there. Otherwise it is estimated from the reading. */
  isSlip: boolean;
}

const PACE_SPREAD = 3;
const NEARLY_A_YEAR = 330 * DAY;
const STEPS_COMPARED = 10;

export function redate(course: Course, { placed, reading }: Stop): Redating | null {
  const [before, after] = course.around(reading);
  if (before && after) {
    const [from, to] = [before.placed.localTime, after.placed.localTime];
    const share = (reading - before.reading) / (after.reading - before.reading);
    const expected = from + (to - from) * share;
    const days = { least: dayNumberOf(from) * DAY, most: (dayNumberOf(to) + 1) * DAY - 1 };
    const slip = likelyTime(placed.localTime, { ...days, expected }, Infinity);
    const estimate =
      placed.localTime + (dayNumberOf(expected) - dayNumberOf(placed.localTime)) * DAY;
    return { before, after, localTime: slip ?? estimate, isSlip: slip !== null };
  }
  // Beyond the log's ends, only a date that suits the usual pace explains the reading.
  const end = before ?? after;
  if (!end) return null;
  const time = (reading - end.reading) / course.pace;
  if (!(Math.abs(time) < 2 * NEARLY_A_YEAR)) return null;
  const bounds = [time / PACE_SPREAD, time * PACE_SPREAD].map((off) => end.placed.localTime + off);
  const target = {
    least: Math.min(...bounds),
    most: Math.max(...bounds),
    expected: end.placed.localTime + time,
  };
  const localTime = likelyTime(placed.localTime, target, 1);
  return localTime === null ? null : { before, after, localTime, isSlip: true };
}

/** A wrong year on the first or last reading leaves it in order, but alone in time. */
export function checkOuterDates(log: readonly Placed[]): Finding[] {
  const read = log.filter(({ trusted, entry }) => trusted && !isExpense(entry.type));
  if (read.length < 4) return [];
  const ends = [read.slice(0, STEPS_COMPARED), read.slice(-STEPS_COMPARED).reverse()];
  return ends.flatMap(([end, neighbour, ...inner]) => {
    if (!end || !neighbour || end.entry.missedPrevious || neighbour.entry.missedPrevious) return [];
    const stepOf = (valueOf: (placed: Placed) => number): number =>
      median(inner.map((placed, at) => valueOf(inner[at - 1] ?? neighbour) - valueOf(placed)));
    const usualTime = stepOf(({ localTime }) => localTime);
    const time = Math.abs(end.localTime - neighbour.localTime);
    const distance = Math.abs((end.reading ?? 0) - (neighbour.reading ?? 0));
    const isAlone = time > Math.max(NEARLY_A_YEAR, 8 * Math.abs(usualTime));
    if (!isAlone || distance > 4 * Math.abs(stepOf(({ reading }) => reading ?? 0))) return [];

    const bounds = [neighbour.localTime, neighbour.localTime + 4 * usualTime];
    const target = {
      least: Math.min(...bounds),
      most: Math.max(...bounds),
      expected: neighbour.localTime + usualTime,
    };
    const localTime = likelyTime(end.localTime, target, Infinity);
    if (localTime === null) return [];
    return findingAt(end, 'date', { is: 'farOff', neighbour }, [{ action: 'setDate', localTime }]);
  });
}
