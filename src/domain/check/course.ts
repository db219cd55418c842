import { energyOf } from '../entry';
import type { Analysis } from '../figures/analysis';
import { firstWhere } from '../figures/firstWhere';
import { median } from '../figures/median';
import type { Placed } from '../figures/order';
import { DAY } from '../time';
import type { Target } from './slips';

/** An entry with a reading, between the nearest trusted ones. */
export interface Stop {
  placed: Placed;
  reading: number;
  /** All that was used up to here, or NaN where the level in tank or battery is unknown. */
  used: number;
  /** The gaps in the record so far. `used` compares only where they are equal. */
  gaps: number;
  before?: Stop;
  after?: Stop;
}

export type Side = 'before' | 'after';

const LOOK_AROUND = 8;

/** Where the vehicle was when, to tell what a doubtful reading should have been. */
export class Course {
  readonly stops: Stop[] = [];
  trusted: Stop[] = [];
  /** Metres per millisecond, and per stored unit of energy. NaN where unknown. */
  readonly pace: number;
  private readonly reach: number;

  constructor(log: readonly Placed[], { vehicle, energies }: Analysis) {
    const only = energies.length === 1 ? energies[0] : undefined;
    let [added, gaps] = [0, 0];
    for (const placed of log) {
      const { entry, reading } = placed;
      let used = NaN;
      if (only && energyOf(entry) !== null) {
        added += entry.quantity ?? 0;
        if (entry.missedPrevious || entry.quantity === null || entry.monthlyTotal) gaps++;
        if (entry.socEnd !== null && vehicle.batteryKWh) {
          used = added + (1 - entry.socEnd / 100) * vehicle.batteryKWh;
        } else if (entry.fullFill) used = added;
      }
      if (reading !== null) this.stops.push({ placed, reading, used, gaps });
    }
    this.link();

    const spans = only?.spans.filter((span) => !span.leftOut && span.quantity > 0) ?? [];
    this.reach = median(spans.map(({ distance, quantity }) => distance / quantity));
    const [first, last] = [this.trusted[0], this.trusted.at(-1)];
    const time = first && last ? last.placed.localTime - first.placed.localTime : 0;
    this.pace = first && last && time >= DAY ? (last.reading - first.reading) / time : NaN;
  }

  /** To be called again once `trusted` has changed on an entry. */
  link(): void {
    this.trusted = [];
    for (const stop of this.stops) {
      stop.before = this.trusted.at(-1);
      if (stop.placed.trusted) this.trusted.push(stop);
    }
    let passed = 0;
    for (const stop of this.stops) {
      if (stop.placed.trusted) passed++;
      stop.after = this.trusted[passed];
    }
  }

  /** Where the stop's reading should lie, going by the energy used or else by time. */
  target(stop: Stop, before: Stop | undefined, after: Stop | undefined): Target {
    const [from, to] = [levelled(stop, before, 'before'), levelled(stop, after, 'after')];
    const { localTime } = stop.placed;
    if (before && after) {
      const expected =
        from && to && to.used > from.used
          ? between(from, to, (stop.used - from.used) / (to.used - from.used))
          : between(before, after, shareOfTime(before, localTime, after));
      return { least: before.reading, most: after.reading, expected };
    }
    const [known, neighbour] = [from ?? to, before ?? after ?? stop];
    const byEnergy = known ? known.reading + (stop.used - known.used) * this.reach : NaN;
    const byTime = neighbour.reading + (localTime - neighbour.placed.localTime) * this.pace;
    const expected = byEnergy || byTime;
    const leeway = Math.abs(expected - neighbour.reading) * (byEnergy ? 0.5 : 2) + 100_000;
    return {
      least: before?.reading ?? expected - leeway,
      most: after?.reading ?? expected + leeway,
      expected,
    };
  }

  /** The distance around a fill over what its energy lasts: near 1 if it belongs there, or NaN. */
  energyFit(stop: Stop): number {
    const [from, to] = [levelled(stop, stop.before, 'before'), levelled(stop, stop.after, 'after')];
    return from && to ? (to.reading - from.reading) / ((to.used - from.used) * this.reach) : NaN;
  }

  /** The trusted stops between which a reading would be in order. */
  around(reading: number): [before: Stop | undefined, after: Stop | undefined] {
    const low = firstWhere(this.trusted, (stop) => stop.reading >= reading);
    return [this.trusted[low - 1], this.trusted[low]];
  }
}

/** The nearest trusted stop from `start` on that passes the test. */
export function nearestStop(
  start: Stop | undefined,
  side: Side,
  test: (stop: Stop) => boolean,
): Stop | undefined {
  let stop = start;
  for (let step = 0; stop && step < LOOK_AROUND; step++, stop = stop[side]) {
    if (test(stop)) return stop;
  }
  return undefined;
}

function levelled(stop: Stop, start: Stop | undefined, side: Side): Stop | undefined {
  if (Number.isNaN(stop.used)) return undefined;
  return nearestStop(start, side, ({ used, gaps }) => !Number.isNaN(used) && gaps === stop.gaps);
}

function between(from: Stop, to: Stop, share: number): number {
  return from.reading + (to.reading - from.reading) * share;
}

function shareOfTime({ placed: from }: Stop, localTime: number, { placed: to }: Stop): number {
  const time = to.localTime - from.localTime;
  return time > 0 ? (localTime - from.localTime) / time : 0.5;
}
