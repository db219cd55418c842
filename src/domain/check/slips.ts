import { approximate, SCALE } from '../exact';
import type { Placed } from '../figures/order';
import { DAY, dayNumberOf } from '../time';
import { UNIT_SIZE } from '../units';

/** Where a value should lie, and its likeliest place there. */
export interface Target {
  least: number;
  most: number;
  expected: number;
}

const MILE = approximate(UNIT_SIZE.mi) * SCALE.distance;
/** Metres per last digit, in the order in which they are tried. */
const DIGIT_SIZES = [SCALE.distance, MILE, SCALE.distance / 10, MILE / 10];

/** The odometer value, one slip of the finger away, whose reading best meets the target. */
export function likelyOdometer({ entry, reading }: Placed, target: Target): number | null {
  const shown = entry.odometerKm ?? 0;
  const carried = (reading ?? 0) - shown;
  // Digits were typed in km or miles, and only one of the two gives a round number.
  const isRoundIn = (size: number): boolean =>
    Math.abs(shown - Math.round(shown / size) * size) <= 0.5;
  const size = DIGIT_SIZES.find(isRoundIn) ?? SCALE.distance;
  const readings = digitSlips(Math.round(shown / size)).map((typed) => typed * size + carried);
  const best = nearest(readings, target);
  return best === null ? null : Math.round(best - carried);
}

/** Every number with one digit changed, left out, added, or swapped with the next. */
function digitSlips(typed: number): number[] {
  const slips: number[] = [];
  for (let place = 1; place <= typed * 10; place *= 10) {
    const low = typed % place;
    const high = Math.floor(typed / place);
    const [digit, next] = [high % 10, Math.floor(high / 10) % 10];
    slips.push(Math.floor(high / 10) * place + low, typed + 9 * (digit - next) * place);
    for (let other = 0; other <= 9; other++) {
      slips.push(typed + (other - digit) * place, (high * 10 + other) * place + low);
    }
  }
  return slips.filter((slip) => slip !== typed && slip > 0);
}

/** The local time with another year or month, or day and month swapped, that best meets it. */
export function likelyTime(localTime: number, target: Target, yearsOff: number): number | null {
  const date = new Date(localTime);
  const [year, month, day] = [date.getUTCFullYear(), date.getUTCMonth(), date.getUTCDate()];
  const likelyYear = new Date(target.expected).getUTCFullYear();
  const slips: [year: number, month: number, day: number][] = [];
  if (day <= 12) slips.push([year, day - 1, month + 1]);
  for (let other = 0; other < 12; other++) slips.push([year, other, day]);
  for (const other of [likelyYear - 1, likelyYear, likelyYear + 1]) {
    if (Math.abs(other - year) <= yearsOff) slips.push([other, month, day]);
  }
  const clock = localTime - dayNumberOf(localTime) * DAY;
  const times = slips
    .filter((slip) => new Date(Date.UTC(...slip)).getUTCDate() === slip[2])
    .map((slip) => Date.UTC(...slip) + clock)
    .filter((time) => time !== localTime);
  return nearest(times, target);
}

function nearest(values: number[], { least, most, expected }: Target): number | null {
  let best: number | null = null;
  for (const value of values) {
    if (!(value >= least && value <= most)) continue;
    if (best === null || Math.abs(value - expected) < Math.abs(best - expected)) best = value;
  }
  return best;
}
