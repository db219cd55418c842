import { str } from 'crc-32';
import { SCALE } from '@/domain/exact';

export const BACKUP_FORMAT = 'vehicle-expense-log';
export const BACKUP_VERSION = 1;

/** A backup shows decimals where the database holds integers. A field's name gives its scale. */
const SCALES = {
  totalCost: SCALE.money,
  foreignTotal: SCALE.money,
  fee: SCALE.money,
  purchasePrice: SCALE.money,
  currentValue: SCALE.money,
  unitPrice: SCALE.unitPrice,
  pricePerKWh: SCALE.unitPrice,
  pricePerExtraKm: SCALE.unitPrice,
  quantity: SCALE.quantity,
  tankL: SCALE.quantity,
  batteryKWh: SCALE.quantity,
  co2Kg: SCALE.quantity,
  odometerKm: SCALE.distance,
  replacedOdometerKm: SCALE.distance,
  dueOdometerKm: SCALE.distance,
  repeatKm: SCALE.distance,
  startOdometerKm: SCALE.distance,
  allowanceKm: SCALE.distance,
  exchangeRate: SCALE.rate,
};
const SCALE_BY_FIELD = new Map(Object.entries(SCALES));

function converted(
  value: unknown,
  convert: (amount: number, scale: number) => number,
  field = '',
): unknown {
  if (typeof value === 'number') {
    const scale = SCALE_BY_FIELD.get(field);
    return scale ? convert(value, scale) : value;
  }
  if (typeof value !== 'object' || value === null) return value;
  if (Array.isArray(value)) return value.map((item) => converted(item, convert));
  const row: Record<string, unknown> = {};
  for (const name in value) {
    const inner = (value as typeof row)[name];
    if (inner !== null && name !== '__proto__') row[name] = converted(inner, convert, name);
  }
  return row;
}

/** With decimals, and without empty fields. */
export function toBackupRow(row: object): unknown {
  return converted(row, (amount, scale) => amount / scale);
}

export function fromBackupRow(row: unknown): unknown {
  return converted(row, (amount, scale) => Math.round(amount * scale));
}

/** Over each value and its place, not over the bytes: other spacing or line ends do no harm. */
export class Checksum {
  value = 0;

  add(place: string, json: string): void {
    this.value = str(json, str(place, this.value));
  }
}
