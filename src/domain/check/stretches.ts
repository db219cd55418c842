import type { EnergyLog } from '../figures/analysis';
import { median } from '../figures/median';
import type { Placed } from '../figures/order';
import { isTrusted, type Trusted } from '../figures/readings';

/** A part of the way whose energy is known well enough to compare it with its neighbours. */
export interface Stretch {
  opener: Trusted;
  closer: Trusted;
  distance: number;
  quantity: number;
  /** The farthest that it went without a fill. */
  longestLeg: number;
  /** Its fill that is marked as coming after a missed one. */
  marked: Placed | undefined;
}

export interface Compared extends Stretch {
  /** Quantity per metre in the stretches around it. NaN without any. */
  usual: number;
  /** The lower of that before and after it: a trailer or winter on one side is no yardstick. */
  thrifty: number;
}

export interface Comparison {
  stretches: Compared[];
  /** How much this log's consumption scatters, as a standard deviation of its logarithm. */
  scatter: number;
  /** Spans bound the quantity. Between partial fills it is only habit that does. */
  basis: 'spans' | 'habit' | 'twoEnergies';
}

const NEIGHBOURS = 5;
/** What a unit of one energy may be worth in another, from kWh in litres to the reverse. */
const EXCHANGE_RATES = [0.2, 0.25, 0.3, 0.36, 0.44, 0.55, 0.7, 0.85, 1, 1.2, 1.5, 2.2, 3, 4];
const DEVIATIONS_PER_MEDIAN = 1.48;

export function compareStretches(energies: readonly EnergyLog[]): Comparison | null {
  const [rarest, other, third] = [...energies].sort((a, b) => a.fills.length - b.fills.length);
  if (!rarest || third) return null;
  const spans = stretchesOfSpans(rarest);
  if (other) {
    // The rarer energy's spans are long, so the other's fills even out within them.
    const added = addedWithin(spans, other.fills);
    const known = spans.flatMap((span, at) => {
      const quantity = added[at] ?? NaN;
      return Number.isNaN(quantity) ? [] : [{ span, quantity }];
    });
    const at = (rate: number): Stretch[] =>
      known.map(({ span, quantity }) => ({ ...span, quantity: span.quantity + rate * quantity }));
    return steadiest(EXCHANGE_RATES.map(at), 'twoEnergies');
  }
  if (rarest.spans.length * 5 >= rarest.fills.length) return compare(spans, 'spans');
  // Some refuel when the tank is low, and some up to a level.
  return steadiest([legs(rarest.fills, 'opener'), legs(rarest.fills, 'closer')], 'habit');
}

function stretchesOfSpans({ fills, spans }: EnergyLog): Stretch[] {
  const stretches: Stretch[] = [];
  let index = 0;
  for (const span of spans) {
    while (index < fills.length && fills[index] !== span.opener) index++;
    const { opener, closer, distance, quantity, leftOut } = span;
    let marked: Placed | undefined;
    let isKnown = leftOut === null || leftOut === 'missedFill';
    let longestLeg = 0;
    for (let from, to; (from = fills[index]) !== closer && (to = fills[index + 1]); index++) {
      if (to.entry.missedPrevious) marked ??= to;
      if (to.entry.quantity === null) isKnown = false;
      const leg = from && isTrusted(from) && isTrusted(to) ? to.reading - from.reading : 0;
      longestLeg = Math.max(longestLeg, leg);
    }
    if (isKnown && quantity > 0) {
      stretches.push({ opener, closer, distance, quantity, longestLeg, marked });
    }
  }
  return stretches;
}

/** NaN for a stretch in which the quantity is not known. */
function addedWithin(stretches: Stretch[], fills: readonly Placed[]): number[] {
  let index = 0;
  return stretches.map(({ opener, closer }) => {
    let added = 0;
    for (let fill; (fill = fills[index]) && fill.localTime <= closer.localTime; index++) {
      const { quantity, missedPrevious, monthlyTotal } = fill.entry;
      if (fill.localTime <= opener.localTime) continue;
      added += missedPrevious || monthlyTotal ? NaN : (quantity ?? NaN);
    }
    return added;
  });
}

function legs(fills: readonly Placed[], paidBy: 'opener' | 'closer'): Stretch[] {
  return fills.flatMap((closer, index) => {
    const opener = fills[index - 1];
    if (!opener || !isTrusted(opener) || !isTrusted(closer)) return [];
    const { quantity } = (paidBy === 'opener' ? opener : closer).entry;
    const distance = closer.reading - opener.reading;
    if (!quantity || distance <= 0 || closer.entry.missedPrevious) return [];
    return { opener, closer, distance, quantity, longestLeg: distance, marked: undefined };
  });
}

function steadiest(choices: Stretch[][], basis: Comparison['basis']): Comparison | null {
  const sampled = choices.map((stretches) => ({
    stretches,
    scatter: compare(stretches.slice(-500), basis).scatter,
  }));
  const best = sampled.sort((a, b) => a.scatter - b.scatter)[0];
  return best && best.stretches.length >= 2 * NEIGHBOURS ? compare(best.stretches, basis) : null;
}

function compare(stretches: Stretch[], basis: Comparison['basis']): Comparison {
  const rates = stretches.filter(({ marked }) => !marked).map((one) => one.quantity / one.distance);
  const sides = runningMedians(rates);
  const deviations: number[] = [];
  let seen = 0;
  const compared = stretches.map(({ opener, closer, distance, quantity, longestLeg, marked }) => {
    const own = marked ? seen : seen++;
    const [before, after] = [sides[own - NEIGHBOURS], sides[seen]];
    const hasSides = before !== undefined && after !== undefined;
    const usual = hasSides
      ? (before + after) / 2
      : median([
          ...rates.slice(Math.max(0, own - NEIGHBOURS), own),
          ...rates.slice(seen, seen + NEIGHBOURS),
        ]);
    const thrifty = hasSides ? Math.min(before, after) : usual;
    if (!marked) deviations.push(Math.abs(Math.log(quantity / distance / usual)));
    return { opener, closer, distance, quantity, longestLeg, marked, usual, thrifty };
  });
  // A young log has not yet shown how much it scatters.
  const least = 0.03 + 0.25 / rates.length;
  const scatter = Math.max(least, DEVIATIONS_PER_MEDIAN * median(deviations) || 0);
  return { stretches: compared, scatter, basis };
}

/** The median of each run of `NEIGHBOURS` values. One sorted window slides along, for speed. */
function runningMedians(values: number[]): number[] {
  const window: number[] = [];
  const medians: number[] = [];
  values.forEach((value, index) => {
    const leaving = values[index - NEIGHBOURS];
    let at = leaving === undefined ? window.length : window.indexOf(leaving);
    for (; (window[at + 1] ?? Infinity) < value; at++) window[at] = window[at + 1] ?? value;
    for (; (window[at - 1] ?? -Infinity) > value; at--) window[at] = window[at - 1] ?? value;
    window[at] = value;
    if (window.length === NEIGHBOURS) medians.push(window[NEIGHBOURS >> 1] ?? value);
  });
  return medians;
}
