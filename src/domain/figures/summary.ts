import { type EmissionFactors, emissionOf } from '../emissions';
import { type Energy, isFill } from '../entry';
import { SCALE } from '../exact';
import { ALL_TIME, type TimeRange } from '../time';
import type { Analysis } from './analysis';
import { type Consumption, consumptionOf, spansIn } from './consumption';
import { type Estimate, estimateOf } from './estimate';
import type { Placed } from './order';
import { within, withOpener } from './range';
import { isTrusted, type Trusted } from './readings';

export interface EnergySummary {
  energy: Energy;
  consumption: Consumption | null;
  /** Only where there is no consumption. */
  estimate: Estimate | null;
  /** What the closed spans cost per km, in whole currency units. */
  costPerKm: number | null;
  /** Cents. Null if no fill has a price. */
  cost: number | null;
  /** Grams, and the quantity that has a factor. */
  co2: number;
  co2Quantity: number;
}

export interface Summary {
  entries: Placed[];
  /** Cents. */
  totalCost: number;
  /** False if prices are missing and no entry has one. The total of zero then says nothing. */
  isCostKnown: boolean;
  unpriced: Placed[];
  /** The readings that the distance lies between. */
  ends: [Trusted, Trusted] | null;
  /** Metres. */
  distance: number | null;
  /** Whole currency units. */
  costPerKm: number | null;
  /** Between the first and last reading, without the opening fill. Only where it differs by over 10%. */
  costPerKmBetweenReadings: number | null;
  energies: EnergySummary[];
  /** Grams. Null if no fill has a factor. */
  co2: number | null;
  missingFactor: Placed[];
}

export function perKm(cents: number, metres: number | null): number | null {
  return metres ? cents / SCALE.money / (metres / SCALE.distance) : null;
}

export function costOf(part: readonly Placed[]): number {
  return part.reduce((sum, { entry }) => sum + (entry.totalCost ?? 0), 0);
}

export function quantityOf(part: readonly Placed[]): number {
  return part.reduce((sum, { entry }) => sum + (entry.quantity ?? 0), 0);
}

const hasPrice = ({ entry }: Placed): boolean => entry.totalCost !== null;

export function summarise(
  analysis: Analysis,
  factors: EmissionFactors,
  range: TimeRange = ALL_TIME,
): Summary {
  const entries = within(analysis.log, range);
  const readings = withOpener(analysis.log.filter(isTrusted), range);
  const [first, last] = [readings[0], readings.at(-1)];
  const ends: Summary['ends'] =
    first && last && last.reading > first.reading ? [first, last] : null;
  const distance = ends && ends[1].reading - ends[0].reading;
  const totalCost = costOf(entries);
  const unpriced = entries.filter((placed) => !hasPrice(placed) && placed.entry.type !== 'reading');
  const isCostKnown = unpriced.length === 0 || entries.some(hasPrice);
  const between = ends
    ? costOf(
        entries.slice(
          Math.max(0, entries.indexOf(ends[0]) + Number(isFill(ends[0].entry.type))),
          entries.indexOf(ends[1]) + 1,
        ),
      )
    : totalCost;

  const missingFactor: Placed[] = [];
  let hasFactor = false;
  const energies = analysis.energies.map((part): EnergySummary => {
    const fills = within(part.fills, range);
    let [co2, co2Quantity] = [0, 0];
    for (const fill of fills) {
      const grams = emissionOf(fill.entry, factors);
      if (grams === null) missingFactor.push(fill);
      else co2Quantity += fill.entry.quantity ?? 0;
      hasFactor ||= grams !== null;
      co2 += grams ?? 0;
    }
    const consumption = consumptionOf(part, range);
    const priced = spansIn(part.spans, range).filter(
      ({ leftOut, cost }) => leftOut === null && cost !== null,
    );
    const sum = (field: 'cost' | 'distance'): number =>
      priced.reduce((all, span) => all + (span[field] ?? 0), 0);
    return {
      energy: part.energy,
      consumption,
      estimate: consumption ? null : estimateOf(analysis, part, range),
      costPerKm: perKm(sum('cost'), sum('distance')),
      cost: fills.length === 0 || fills.some(hasPrice) ? costOf(fills) : null,
      co2,
      co2Quantity,
    };
  });

  return {
    entries,
    totalCost,
    isCostKnown,
    unpriced,
    ends,
    distance,
    costPerKm: isCostKnown ? perKm(totalCost, distance) : null,
    costPerKmBetweenReadings:
      Math.abs(totalCost - between) > Math.abs(between) / 10 ? perKm(between, distance) : null,
    energies,
    co2: hasFactor ? energies.reduce((sum, { co2 }) => sum + co2, 0) : null,
    missingFactor,
  };
}
