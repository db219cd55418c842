import { monthOf, monthRange } from '../time';
import { firstWhere } from './firstWhere';
import type { Placed } from './order';
import { isSetAside, isTrusted, type Trusted } from './readings';

export type SpanMethod = 'fullToFull' | 'stateOfCharge';
export type LeftOutReason = 'missedFill' | 'unknownQuantity' | 'setAside' | 'monthlyTotal';

/** From one fill to a later one at a comparable level. */
export interface Span {
  opener: Trusted;
  closer: Trusted;
  method: SpanMethod;
  /** Metres. */
  distance: number;
  /** What was added after the opener, up to and including the closer. */
  added: number;
  /** What was used: `added`, corrected by the change in battery level. */
  quantity: number;
  /** Cents paid for `added`, or null if a fill has no price. */
  cost: number | null;
  leftOut: LeftOutReason | null;
  /** The fill that it was left out for. */
  culprit?: Placed;
}

/** The spans of one energy's fills, oldest first, including those left out. */
export function findSpans(fills: readonly Placed[], batteryKWh: number | null): Span[] {
  const spans: Span[] = [];
  // An opener that nothing later is comparable with must not hide the spans after it.
  for (let from = 0; from < fills.length;) from = walk(fills, from, batteryKWh, spans);
  leaveOutMonthlyTotals(spans, fills);
  leaveOutSetAside(spans, fills.filter(isSetAside));
  return spans;
}

/** Appends the spans from `from` on, and returns the index after the opener that stayed open. */
function walk(
  fills: readonly Placed[],
  from: number,
  battery: number | null,
  spans: Span[],
): number {
  let opener: Trusted | undefined;
  let openedAt = fills.length;
  let pending: Placed[] = [];

  for (let index = from; index < fills.length; index++) {
    const fill = fills[index];
    if (!fill) break;
    const bounds = canBound(fill, battery);
    if (opener && isTrusted(fill) && fill.reading === opener.reading) {
      const closed = spans.at(-1);
      const isTakenIn = closed?.closer === opener && topUp(closed, fill, battery);
      if (!bounds) {
        if (!isTakenIn && !opener.entry.fullFill) pending.push(fill);
        continue;
      }
    } else if (opener) {
      pending.push(fill);
      const method = bounds ? methodBetween(opener, fill, battery) : null;
      if (!bounds || !method) continue;
      spans.push(closeSpan(opener, fill, method, pending, battery));
    }
    if (!bounds) continue;
    opener = fill;
    openedAt = index;
    pending = [];
  }
  const laterKindDiffers = pending.some((fill) => canBound(fill, battery));
  return laterKindDiffers ? openedAt + 1 : fills.length;
}

function canBound(fill: Placed, battery: number | null): fill is Trusted {
  const { fullFill, socEnd, monthlyTotal } = fill.entry;
  return fill.trusted && !monthlyTotal && (fullFill || (Boolean(battery) && socEnd !== null));
}

function methodBetween(a: Placed, b: Placed, battery: number | null): SpanMethod | null {
  const bothHavePercent = a.entry.socEnd !== null && b.entry.socEnd !== null;
  if (bothHavePercent && battery) return 'stateOfCharge';
  return a.entry.fullFill && b.entry.fullFill ? 'fullToFull' : null;
}

function closeSpan(
  opener: Trusted,
  closer: Trusted,
  method: SpanMethod,
  fills: Placed[],
  battery: number | null,
): Span {
  const distance = closer.reading - opener.reading;
  const span: Span = {
    opener,
    closer,
    method,
    distance,
    added: 0,
    quantity: 0,
    cost: 0,
    leftOut: null,
  };
  for (const fill of fills) takeIn(span, fill, battery);
  return span;
}

function takeIn(span: Span, fill: Placed, battery: number | null): void {
  const { entry } = fill;
  span.added += entry.quantity ?? 0;
  span.cost = span.cost === null || entry.totalCost === null ? null : span.cost + entry.totalCost;
  const drop = (span.opener.entry.socEnd ?? 0) - (span.closer.entry.socEnd ?? 0);
  span.quantity =
    span.added + (span.method === 'stateOfCharge' ? (drop * (battery ?? 0)) / 100 : 0);
  if (entry.missedPrevious) span.leftOut = 'missedFill';
  else if (entry.quantity === null) span.leftOut = 'unknownQuantity';
  else if (isSetAside(fill)) span.leftOut ??= 'setAside';
  if (span.leftOut) span.culprit ??= fill;
}

/** A further fill at the closing reading belongs to the span just closed, if it is comparable. */
function topUp(span: Span, fill: Trusted, battery: number | null): boolean {
  if (canBound(fill, battery)) {
    const method = methodBetween(span.opener, fill, battery);
    if (!method) return false;
    span.closer = fill;
    span.method = method;
  } else if (span.method === 'stateOfCharge') return false;
  takeIn(span, fill, battery);
  return true;
}

/** A month's total belongs to no single day, so only a span over the whole month can hold it. */
function leaveOutMonthlyTotals(spans: Span[], fills: readonly Placed[]): void {
  const months = new Set(
    fills.filter(({ entry }) => entry.monthlyTotal).map(({ localTime }) => monthOf(localTime)),
  );
  if (months.size === 0) return;
  const cutsAMonth = ({ localTime }: Placed): boolean =>
    months.has(monthOf(localTime)) && localTime > monthRange(monthOf(localTime)).from;
  for (const span of spans) {
    if (cutsAMonth(span.opener) || cutsAMonth(span.closer)) span.leftOut = 'monthlyTotal';
  }
}

/** Either the reading or the date of such a fill is wrong, so neither place can be relied on. */
function leaveOutSetAside(spans: Span[], setAside: Placed[]): void {
  for (const fill of setAside) {
    const span = spanHolding(spans, fill.reading ?? 0);
    if (span && !span.leftOut) Object.assign(span, { leftOut: 'setAside', culprit: fill });
  }
  if (spans.some((span) => span.leftOut === null)) return;
  for (const span of spans) if (span.leftOut === 'setAside') span.leftOut = null;
}

function spanHolding(spans: Span[], reading: number): Span | undefined {
  const span = spans[firstWhere(spans, ({ closer }) => closer.reading >= reading)];
  return span && span.opener.reading < reading ? span : undefined;
}
