import type { Energy } from '../entry';
import type { TimeRange } from '../time';
import type { EnergyLog } from './analysis';
import { firstWhere } from './firstWhere';
import type { Span, SpanMethod } from './spans';

export interface Consumption {
  energy: Energy;
  /** Litres, kg or kWh. */
  per100Km: number;
  method: SpanMethod;
  /** The metres that the figure rests on. */
  distance: number;
}

/** Quantities and distances share their scale, so it cancels. */
export function per100Km({ quantity, distance }: Pick<Span, 'quantity' | 'distance'>): number {
  return (quantity / distance) * 100;
}

/** A span belongs to the period in which it closes. */
export function spansIn(spans: readonly Span[], { from, to }: TimeRange): Span[] {
  const firstFrom = (time: number): number =>
    firstWhere(spans, ({ closer }) => closer.localTime >= time);
  return spans.slice(firstFrom(from), firstFrom(to));
}

/** Summed quantity over summed distance, never a mean of ratios. Null without a span. */
export function consumptionOf({ energy, spans }: EnergyLog, range: TimeRange): Consumption | null {
  const used = spansIn(spans, range).filter(({ leftOut }) => leftOut === null);
  const quantity = used.reduce((sum, span) => sum + span.quantity, 0);
  const distance = used.reduce((sum, span) => sum + span.distance, 0);
  if (distance <= 0 || quantity <= 0) return null;
  const byPercent = used.some(({ method }) => method === 'stateOfCharge');
  return {
    energy,
    per100Km: per100Km({ quantity, distance }),
    method: byPercent ? 'stateOfCharge' : 'fullToFull',
    distance,
  };
}
