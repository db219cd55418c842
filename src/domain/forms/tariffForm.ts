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

export interface TariffForm extends Record<'name' | 'price' | 'fee' | 'factor', string> {
  kind: TariffKind;
  /** Their problems are named `from 0`, `price 0` and so on. */
  changes: { from: string; price: string }[];
}

function readFactor<Name extends string>(read: FieldReader<Name>, name: Name): number | null {
  const factor = read.number(name, { whenBothFit: 'thousands', most: LIMITS.emissionFactor });
  return factor && approximate(factor);
}

/** `base.name` stands in for an empty name. */
export function parseTariffForm(form: TariffForm, base: Tariff, currency: string): Parsed<Tariff> {
  const { changes, ...texts } = form;
  const ofChanges = changes.flatMap(({ from, price }, index): [string, string][] => [
    [`from ${index}`, from],
    [`price ${index}`, price],
  ]);
  const read = new FieldReader<string>({ ...texts, ...Object.fromEntries(ofChanges) });
  const readPrice = (name: string): number => {
    read.require(name);
    const price = read.unitPrice(name, 'kWh', currency);
    return price ? storeUnitPrice(price, 'kWh') : 0;
  };
  const priceChanges = changes.map(({ from }, index) => {
    read.require(`from ${index}`);
    if (changes.slice(0, index).some((earlier) => earlier.from === from))
      read.reject(`from ${index}`, { code: 'samePriceDate' });
    return { from: read.day(`from ${index}`) ?? '', pricePerKWh: readPrice(`price ${index}`) };
  });
  const tariff: Tariff = {
    ...base,
    kind: form.kind,
    name: read.text('name') ?? base.name,
    pricePerKWh: readPrice('price'),
    priceChanges: priceChanges.sort((a, b) => (a.from < b.from ? -1 : 1)),
    fee: read.cents('fee') || null,
    gCO2PerKWh: readFactor(read, 'factor'),
  };
  return read.finish(() => tariff);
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
