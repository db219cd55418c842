import { type Energy, isExpense } from '../entry';
import type { Steps } from '../pacer';
import { median } from './median';
import type { Placed } from './order';
import { heaviestRisingRun } from './risingRun';

export type Trusted = Placed & { reading: number; trusted: true };

const IMPLAUSIBLE_REACH = 5;
/** Invoices round: 84,210 km becomes 84,000. */
const INVOICE_ROUNDING = 1_000_000;

export function isTrusted(placed: Placed): placed is Trusted {
  return placed.trusted;
}

export function isSetAside({ reading, trusted }: Placed): boolean {
  return reading !== null && !trusted;
}

/** Sets `trusted` on the readings that figures may rest on. */
export function* trustReadings(log: Placed[], fillsByEnergy: Map<Energy, Placed[]>): Steps<void> {
  const candidates = log.filter(({ reading }) => reading !== null);
  trustRisingRun(candidates);
  yield;

  const [fills, secondEnergy] = fillsByEnergy.values();
  if (!fills || secondEnergy) return;
  const run = candidates.filter(isTrusted);
  const wild = implausibleEnds(fills).filter((end) => end === run[0] || end === run.at(-1));
  if (wild.length === 0) return;
  for (const placed of candidates) placed.trusted = false;
  // Once more, since a wild reading may have pushed sound ones out of the run.
  trustRisingRun(candidates.filter((placed) => !wild.includes(placed)));
}

function trustRisingRun(candidates: Placed[]): void {
  const outweighsAllExpenses = candidates.length + 1;
  const run = heaviestRisingRun(
    candidates,
    ({ reading }) => reading ?? 0,
    ({ entry }) => (isExpense(entry.type) ? 1 : outweighsAllExpenses),
  );
  for (const placed of run) placed.trusted = true;
}

/** A typo in the first or last reading still rises; only the distance per unit gives it away. */
function implausibleEnds(fills: Placed[]): Placed[] {
  const tank = fills.reduce((most, { entry }) => Math.max(most, entry.quantity ?? 0), 0);
  const legs: { from: Trusted; to: Trusted; reach: number; leastReach: number }[] = [];
  let from: Trusted | undefined;
  let added = 0;
  for (const fill of fills) {
    added += fill.entry.missedPrevious ? NaN : (fill.entry.quantity ?? NaN);
    if (!isTrusted(fill)) continue;
    const distance = fill.reading - (from ?? fill).reading;
    if (from && distance > 0 && added > 0) {
      // A splash of fuel says little about the distance: up to a tank more may have been used.
      const mostUsed = fill.entry.fullFill ? added : Math.max(added, tank);
      legs.push({ from, to: fill, reach: distance / added, leastReach: distance / mostUsed });
    }
    from = fill;
    added = 0;
  }

  // From a partial fill to a full one, more is added than was used.
  const comparable = legs.filter((leg) => leg.from.entry.fullFill === leg.to.entry.fullFill);
  const isWild = (leg: (typeof legs)[number]): boolean =>
    leg.leastReach >
    IMPLAUSIBLE_REACH *
      median(comparable.filter((other) => other !== leg).map(({ reach }) => reach));
  const [first, last] = [legs[0], legs.at(-1)];
  if (!first || !last) return [];
  return [...(isWild(first) ? [first.from] : []), ...(isWild(last) ? [last.to] : [])].filter(
    ({ entry }) => !entry.confirmed?.includes('odometer'),
  );
}

/** The entries to mark for a reading that was set aside. */
export function markedReadings(log: readonly Placed[]): Placed[] {
  const marked: Placed[] = [];
  let waiting: Placed[] = [];
  let below = -Infinity;
  const settle = (above: number): void => {
    for (const placed of waiting) {
      const reading = placed.reading ?? 0;
      const isRounded = Math.max(below - reading, reading - above) <= INVOICE_ROUNDING;
      if (!(isExpense(placed.entry.type) && isRounded)) marked.push(placed);
    }
    waiting = [];
  };
  for (const placed of log) {
    if (isSetAside(placed)) waiting.push(placed);
    if (!isTrusted(placed)) continue;
    if (waiting.length > 0) settle(placed.reading);
    below = placed.reading;
  }
  settle(Infinity);
  return marked;
}
