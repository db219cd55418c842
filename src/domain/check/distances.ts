import type { EnergyLog } from '../figures/analysis';
import { median } from '../figures/median';
import type { Vehicle } from '../vehicle';
import { type Finding, findingAt, type Fix } from './finding';
import { likelyOdometer } from './slips';
import { type Compared, compareStretches, type Comparison } from './stretches';

/** The least shortfall that counts as a missed fill, as a logarithm and in the log's scatter. */
const SHORTFALL = { spans: 0.22, habit: 0.4, twoEnergies: 0.3 };
const SHORTFALL_SCATTERS = 3;
/** Of a usual fill. Pumps cut off a little sooner or later, which sways a short span. */
const LEAST_MISSING = 0.2;
/** A trailer or winter raises consumption, but does not more than double it. */
const EXCESS = Math.log(2.2);

const BEYOND_TANK = 1.1;

interface Yardstick extends Comparison {
  usualQuantity: number;
  /** More than this cannot have been used between two fills. */
  mostUsed: number;
}

/** Stretches whose distance does not suit their energy: a missed fill, or a typo that still rises. */
export function checkDistances(vehicle: Vehicle, energies: readonly EnergyLog[]): Finding[] {
  const comparison = compareStretches(energies);
  if (!comparison) return [];
  const { stretches } = comparison;
  const usualQuantity = median(stretches.map(({ quantity }) => quantity));
  const yardstick = { ...comparison, usualQuantity, mostUsed: mostUsed(vehicle, energies) };

  const findings: Finding[] = [];
  for (let index = 0, stretch; (stretch = stretches[index]); index++) {
    const next = stretches[index + 1];
    const uneven = next?.opener === stretch.closer ? checkPair(stretch, next, yardstick) : null;
    const finding = uneven ?? checkStretch(stretch, yardstick);
    if (finding) findings.push(finding);
    if (uneven) index++;
  }
  // A hybrid or a second fuel may drive on energy that is never logged. That shows as a habit.
  const mayHaveUnlogged = vehicle.powertrain === 'hybrid' || energies.length > 1;
  const isHabit = mayHaveUnlogged && findings.length > stretches.length / 16;
  return isHabit ? findings.filter(({ cause }) => cause.is === 'needlessMark') : findings;
}

/** A tank and a little more, as a long trip is thriftier. A fill may prove the tank larger. */
function mostUsed(vehicle: Vehicle, [only, second]: readonly EnergyLog[]): number {
  if (!only || second || only.energy !== vehicle.fuelType || !vehicle.tankL) return Infinity;
  const tank = only.fills.reduce((most, { entry }) => Math.max(most, entry.quantity ?? 0), 0);
  return Math.max(vehicle.tankL, tank) * BEYOND_TANK;
}

function deviation({ quantity, distance }: Pick<Compared, 'quantity' | 'distance'>, from: number) {
  return Math.log(quantity / distance / from);
}

function per100(rate: number): number {
  return rate * 100;
}

/** A wrong reading lengthens one stretch by what it takes from the next. */
function checkPair(first: Compared, second: Compared, yardstick: Yardstick): Finding | null {
  const { scatter, usualQuantity, basis } = yardstick;
  if (first.marked || second.marked || basis === 'twoEnergies') return null;
  const usual = (first.usual + second.usual) / 2;
  const [a, b] = [deviation(first, usual), deviation(second, usual)];
  const lesser = Math.min(Math.abs(a), Math.abs(b));
  const isUneven =
    a * b < 0 &&
    lesser > Math.max(0.1, 2 * scatter) &&
    Math.abs(a - b) > Math.max(0.4, 6 * scatter);
  if (!isUneven) return null;
  const distance = first.distance + second.distance;
  const quantity = first.quantity + second.quantity;
  if (Math.abs(deviation({ quantity, distance }, usual)) > lesser / 8 + 1.5 * scatter) return null;

  const { closer } = first;
  const expected = first.opener.reading + (distance * first.quantity) / quantity;
  const off = Math.abs(closer.reading - expected);
  if (off * usual < LEAST_MISSING * usualQuantity) return null;
  const least = Math.max(first.opener.reading, expected - off / 2);
  const most = Math.min(second.closer.reading, expected + off / 2);
  const odometerKm = likelyOdometer(closer, { least, most, expected });
  const newReading: Fix | null = odometerKm === null ? null : { action: 'setOdometer', odometerKm };
  // A tank that was not quite filled looks just the same.
  const mayBePartial = a < 0 && closer.entry.fullFill && closer.entry.socEnd === null;
  const partial: Fix | null = mayBePartial ? { action: 'setPartial' } : null;
  const cause = {
    is: 'uneven',
    upTo: per100(first.quantity / first.distance),
    onward: per100(second.quantity / second.distance),
    usual: per100(usual),
  } as const;
  const isSmallFill = first.quantity < 0.7 * usualQuantity && second.quantity > first.quantity;
  if (partial && (!newReading || (isSmallFill && first.distance * usual < usualQuantity))) {
    return findingAt(closer, 'quantity', cause, [partial, newReading]);
  }
  const fixes = [newReading ?? ({ action: 'setOdometer', odometerKm: null } as const), partial];
  return findingAt(closer, 'odometer', cause, fixes);
}

function checkStretch(stretch: Compared, yardstick: Yardstick): Finding | null {
  const { scatter, usualQuantity, basis, stretches } = yardstick;
  const { closer, marked, distance, quantity } = stretch;
  const values = { consumption: per100(quantity / distance), usual: per100(stretch.usual) };
  if (marked) {
    const isUsual =
      Math.abs(deviation(stretch, stretch.usual)) < Math.min(0.15, 0.05 + 2 * scatter);
    if (!isUsual || basis !== 'spans') return null;
    const unmark: Fix = { action: 'setMissed', missedPrevious: false };
    return findingAt(marked, 'missedFill', { is: 'needlessMark', ...values }, [unmark]);
  }

  // Chance evens out over a long stretch, and a missed fill is a smaller part of it.
  const steadiness = Math.sqrt(
    Math.min(2, Math.max(1, (distance * stretch.usual) / usualQuantity / 1.5)),
  );
  const limit = Math.max(SHORTFALL[basis], SHORTFALL_SCATTERS * scatter) / steadiness;
  const isShort = -deviation(stretch, stretch.thrifty) > limit;
  const isExcess = deviation(stretch, stretch.usual) > Math.max(EXCESS, limit);
  const missing = Math.abs(distance * stretch.usual - quantity);
  const markMissed: Fix = { action: 'setMissed', missedPrevious: true };
  if (!(isShort || isExcess) || missing < LEAST_MISSING * usualQuantity) {
    // A trailer's thirst or partial fills can hide the shortfall, but not a leg beyond the tank.
    const { longestLeg, thrifty } = stretch;
    if (!(longestLeg * thrifty > yardstick.mostUsed)) return null;
    return findingAt(closer, 'missedFill', { is: 'longGap', distance: longestLeg }, [markMissed]);
  }

  const cause =
    basis === 'spans'
      ? ({ is: 'unusualConsumption', distance, ...values } as const)
      : ({ is: 'longGap', distance } as const);
  const mark = isShort ? markMissed : null;
  // At the log's ends there is no second stretch to give a wrong reading away.
  const end = stretch === stretches.at(-1) ? 'closer' : stretch === stretches[0] ? 'opener' : null;
  const retyped = end && basis === 'spans' ? retypeEnd(stretch, end) : null;
  if (end && retyped && (isExcess || isTooFast(stretch, stretches))) {
    return findingAt(stretch[end], 'odometer', cause, [retyped, end === 'closer' ? mark : null]);
  }
  return mark && findingAt(closer, 'missedFill', cause, [mark, end === 'closer' ? retyped : null]);
}

function retypeEnd(stretch: Compared, end: 'opener' | 'closer'): Fix | null {
  const likely = stretch.quantity / stretch.usual;
  const expected =
    end === 'closer' ? stretch.opener.reading + likely : stretch.closer.reading - likely;
  const target = { least: expected - likely / 4, most: expected + likely / 4, expected };
  const odometerKm = likelyOdometer(stretch[end], target);
  return odometerKm === null ? null : { action: 'setOdometer', odometerKm };
}

/** A missed fill takes its time, and a typo does not. */
function isTooFast(stretch: Compared, all: Compared[]): boolean {
  const pace = ({ opener, closer, distance }: Compared): number =>
    distance / Math.max(1, closer.localTime - opener.localTime);
  return pace(stretch) > 2 * median(all.map(pace));
}
