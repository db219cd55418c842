import { type Exact, fraction, SCALE, toDecimalText } from '../exact';
import type { DecimalMark } from '../numberText';
import {
  distanceIn,
  type DistanceUnit,
  quantityIn,
  type QuantityUnit,
  unitPriceDecimals,
  unitPriceIn,
} from '../units';

/** Writes stored amounts as the owner would type them. Null is an empty field. */
export interface FieldText {
  number: (value: number | null) => string;
  money: (cents: number | null) => string;
  rate: (rate: number | null) => string;
  distance: (metres: number | null, unit: DistanceUnit) => string;
  quantity: (stored: number | null, unit: QuantityUnit) => string;
  unitPrice: (stored: number | null, unit: QuantityUnit) => string;
}

export function fieldText(mark: DecimalMark): FieldText {
  const write = (value: Exact, most: number, fewest = 0): string =>
    toDecimalText(value, most, fewest).replace('.', mark);
  return {
    number: (value) => (value === null ? '' : String(value).replace('.', mark)),
    money: (cents) => (cents === null ? '' : write(fraction(cents, SCALE.money), 2, 2)),
    rate: (rate) => (rate === null ? '' : write(fraction(rate, SCALE.rate), 6)),
    // Two decimals at most: three would read back as thousands.
    distance: (metres, unit) => (metres === null ? '' : write(distanceIn(metres, unit), 2)),
    quantity: (stored, unit) => (stored === null ? '' : write(quantityIn(stored, unit), 3)),
    unitPrice: (stored, unit) =>
      stored === null ? '' : write(unitPriceIn(stored, unit), unitPriceDecimals(unit), 2),
  };
}
