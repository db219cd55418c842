import { isFill } from '../entry';
import type { Analysis } from '../figures/analysis';
import type { Placed } from '../figures/order';
import { isSetAside, markedReadings } from '../figures/readings';
import { Course, nearestStop, type Stop } from './course';
import { disparity, type Finding, findingAt, type Fix } from './finding';
import { likelyOdometer } from './slips';
import { type Redating, redate } from './wrongDates';

const FITTING_ENERGY = Math.log(1.35);
const FITTING_PACE = Math.log(3);

/**
 * Explains each reading that is out of order, as a typo or as a wrong date. Where it is the
 * neighbour that is wrong, this moves `trusted` in `log`, which must be the check's own copy.
 */
export function checkOrder(log: Placed[], analysis: Analysis): Finding[] {
  if (!log.some(isSetAside)) return [];
  const course = new Course(log, analysis);
  const doubted = (): Stop[] => {
    const marked = new Set(markedReadings(log));
    return course.stops.filter(({ placed }) => marked.has(placed));
  };
  for (const stop of doubted()) shiftBlame(course, stop);
  course.link();
  return doubted().map((stop) => afterPause(course, stop) ?? explain(course, stop));
}

/** Of two neighbours in the wrong order either may be the typo, and the order cannot tell. */
function shiftBlame(course: Course, stop: Stop): void {
  const rival = stop.before && stop.reading < stop.before.reading ? stop.before : stop.after;
  if (!rival?.placed.trusted || (rival === stop.after && stop.reading <= rival.reading)) return;
  const { before, after } = rival;
  if (stop.reading < (before?.reading ?? 0) || stop.reading > (after?.reading ?? Infinity)) return;

  const misfit = (right: Stop, wrong: Stop): number => {
    const isFirst = (right === rival) === (rival === stop.before);
    const room = isFirst ? course.target(wrong, right, after) : course.target(wrong, before, right);
    const off = Math.abs(right.reading - course.target(right, before, after).expected);
    const isSlip = likelyOdometer(wrong.placed, room) !== null;
    return isSlip ? off : off + Math.abs(stop.reading - rival.reading) + (room.most - room.least);
  };
  if (!(misfit(stop, rival) < misfit(rival, stop))) return;
  stop.placed.trusted = true;
  rival.placed.trusted = false;
}

/** A first or last reading far from the rest is right if as much time lies between them. */
function afterPause(course: Course, stop: Stop): Finding | null {
  const neighbour = stop.before ?? stop.after;
  if (!neighbour || (stop.before && stop.after)) return null;
  const [from, to] = stop.before ? [neighbour, stop] : [stop, neighbour];
  const distance = to.reading - from.reading;
  const pace = distance / (to.placed.localTime - from.placed.localTime);
  if (!isFill(to.placed.entry.type) || !(disparity(pace, course.pace) < FITTING_PACE)) return null;
  const fix: Fix = { action: 'setMissed', missedPrevious: true };
  return findingAt(to.placed, 'missedFill', { is: 'longGap', distance }, [fix]);
}

function explain(course: Course, stop: Stop): Finding {
  const { placed, before, after } = stop;
  const odometerKm = likelyOdometer(placed, course.target(stop, before, after));
  const energyFit = course.energyFit(stop);
  const redating = disparity(energyFit, 1) < FITTING_ENERGY ? null : redate(course, stop);

  const cause = {
    is: 'outOfOrder',
    before: before?.placed ?? null,
    after: after?.placed ?? null,
  } as const;
  const newReading: Fix = { action: 'setOdometer', odometerKm };
  if (!redating) return findingAt(placed, 'odometer', cause, [newReading]);
  const newDate: Fix = { action: 'setDate', localTime: redating.localTime };
  if (odometerKm === null) return findingAt(placed, 'date', cause, [newDate]);
  if ((redating.isSlip || energyFit < 1) && hasMoreRoom(course, stop, redating, odometerKm)) {
    return findingAt(placed, 'date', cause, [newDate, newReading]);
  }
  return findingAt(placed, 'odometer', cause, [newReading, redating.isSlip ? newDate : null]);
}

/** An entry leaves a hole among those of its type in the place where it belongs. */
function hasMoreRoom(course: Course, stop: Stop, there: Redating, odometerKm: number): boolean {
  const { entry, localTime } = stop.placed;
  const neighbour = stop.before ?? stop.after;
  if (neighbour && !(stop.before && stop.after)) {
    const distance = odometerKm - (neighbour.placed.entry.odometerKm ?? 0);
    const pace = distance / (localTime - neighbour.placed.localTime);
    return pace * Math.exp(FITTING_PACE) < course.pace;
  }
  const isAlike = (other: Stop): boolean => other.placed.entry.type === entry.type;
  const room = ({ before, after }: Pick<Stop, 'before' | 'after'>): number =>
    (nearestStop(after, 'after', isAlike) ?? after ?? stop).reading -
    (nearestStop(before, 'before', isAlike) ?? before ?? stop).reading;
  return room(there) > room(stop);
}
