import { type EmissionFactors, emissionOf } from '../emissions';
import { type Energy, isFill } from '../entry';
import { SCALE } from '../exact';
import { ALL_TIME } from '../time';
import type { Analysis } from './analysis';
import { type Consumption, consumptionOf } from './consumption';
import { isTrusted } from './readings';

export interface Summary {
  /** Cents. */
  totalCost: number;
  unpriced: number;
  /** Metres between the lowest and the highest trusted reading. */
  distance: number | null;
  /** Whole currency units. */
  costPerKm: number | null;
  /** Between the first and last reading, without the opening fill. Only where it differs by over 10%. */
  costPerKmBetweenReadings: number | null;
  energies: { energy: Energy; consumption: Consumption | null }[];
  /** Grams. Null if no fill has a factor. */
  co2: number | null;
  missingFactor: number;
}

export function summarise({ log, energies }: Analysis, factors: EmissionFactors): Summary {
  const readings = log.filter(isTrusted);
  const [first, last] = [readings[0], readings.at(-1)];
  const distance = (first && last && last.reading - first.reading) || null;
  const perKm = (cents: number): number | null =>
    distance && cents / SCALE.money / (distance / SCALE.distance);
  const costOf = (part: typeof log): number =>
    part.reduce((sum, { entry }) => sum + (entry.totalCost ?? 0), 0);

  const totalCost = costOf(log);
  const between =
    first && last
      ? costOf(
          log.slice(log.indexOf(first) + Number(isFill(first.entry.type)), log.indexOf(last) + 1),
        )
      : totalCost;
  const emissions = energies.flatMap(({ fills }) =>
    fills.map(({ entry }) => emissionOf(entry, factors)),
  );
  const known = emissions.filter((grams) => grams !== null);
  return {
    totalCost,
    unpriced: log.filter(({ entry }) => entry.totalCost === null && entry.type !== 'reading')
      .length,
    distance,
    costPerKm: perKm(totalCost),
    costPerKmBetweenReadings:
      Math.abs(totalCost - between) > Math.abs(between) / 10 ? perKm(between) : null,
    energies: energies.map((part) => ({
      energy: part.energy,
      consumption: consumptionOf(part, ALL_TIME),
    })),
    co2: known.length > 0 ? known.reduce((sum, grams) => sum + grams, 0) : null,
    missingFactor: emissions.length - known.length,
  };
}
