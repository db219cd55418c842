import type { DrivingFuel } from '../entry';
import { approximate } from '../exact';
import { LIMITS } from '../limits';
import type { Tariff, TariffKind } from '../tariff';
import { storeUnitPrice } from '../units';
import { DRIVING_FUELS } from '../vehicle';
import { FieldReader } from './FieldReader';
import type { Parsed } from './problem';

/** Grams per litre, or per kg of CNG: UK government conversion factors 2024. */
export const SUGGESTED_FUEL_FACTORS = { petrol: 2340, diesel: 2628, lpg: 1555, cng: 2563 };
/** Grams per kWh: Ember, 2024. */
export const SUGGESTED_GRID_FACTORS = [
  ['DE', 342],
  ['UK', 216],
  ['US', 384],
  ['EU', 213],
] as const;

export interface TariffForm extends Record<'name' | 'price' | 'factor', string> {
  kind: TariffKind;
}

function readFactor<Name extends string>(read: FieldReader<Name>, name: Name): number | null {
  const factor = read.number(name, { whenBothFit: 'thousands', most: LIMITS.emissionFactor });
  return factor && approximate(factor);
}

/** `base.name` stands in for an empty name. */
export function parseTariffForm(form: TariffForm, base: Tariff, currency: string): Parsed<Tariff> {
  const read = new FieldReader<'name' | 'price' | 'factor'>(form);
  read.require('price');
  const price = read.unitPrice('price', 'kWh', currency);
  const name = read.text('name') ?? base.name;
  const gCO2PerKWh = readFactor(read, 'factor');
  return read.finish(() => ({
    ...base,
    kind: form.kind,
    name,
    gCO2PerKWh,
    pricePerKWh: price ? storeUnitPrice(price, 'kWh') : 0,
  }));
}

export function parseFuelFactors(
  form: Record<DrivingFuel, string>,
): Parsed<{ fuelType: DrivingFuel; gCO2PerL: number | null }[]> {
  const read = new FieldReader(form);
  const factors = DRIVING_FUELS.map((fuelType) => ({
    fuelType,
    gCO2PerL: readFactor(read, fuelType),
  }));
  return read.finish(() => factors);
}
