import { storeAmounts } from '@/domain/amounts';
import {
  buildEntry,
  type Entry,
  type EntryType,
  FINDING_KINDS,
  type FuelType,
  isExpense,
  isFill,
  TIRE_SETS,
} from '@/domain/entry';
import { approximate, type Exact, fraction, isZero, round, SCALE, times } from '@/domain/exact';
import { LIMITS } from '@/domain/limits';
import { TARIFF_KINDS } from '@/domain/tariff';
import {
  type DistanceUnit,
  type QuantityUnit,
  storeDistance,
  storeQuantity,
  storeUnitPrice,
  type VolumeUnit,
} from '@/domain/units';
import type { ReadPart, ReadRow } from './readPart';
import type { Part, Role, SkipReason } from './source';
import { type DateOrder, momentOf } from './values/dates';
import { splitNumber } from './values/numbers';
import {
  isPlainCategory,
  NOTHING,
  readCategory,
  readCurrency,
  readDistanceUnit,
  readFlag,
  readFuel,
  readQuantityUnit,
} from './values/words';

/** The answers that hold where the file is silent. */
export interface Defaults {
  distanceUnit: DistanceUnit;
  volumeUnit: VolumeUnit;
  dateOrder: DateOrder;
  /** Whether an amount without a unit is kWh. */
  isElectric: boolean;
  namesFills: ReadPart['namesFills'];
  now: number;
}

/** An entry in the file's currency, without a vehicle, and with a null fuel where the file names none. */
export interface RowEntry {
  line: number;
  entry: Entry;
  /** A price that belongs to the vehicle. */
  deal?: 'purchase' | 'sale';
  /** Metres. */
  trip: number | null;
  vehicle: string;
  currency: string | undefined;
  tariff: string | undefined;
}

const affixOf = (text = ''): string =>
  /[^\d.,-]/.test(text) ? (splitNumber(text)?.affix ?? '') : '';
const said = (text = ''): string => (NOTHING.test(text) ? '' : text);

export function distanceUnitOf({ texts }: ReadRow, part: Part): DistanceUnit | undefined {
  return (
    readDistanceUnit(texts.distanceUnit ?? affixOf(texts.odometer ?? texts.trip)) ??
    part.distanceUnit
  );
}

export function quantityUnitOf(
  { texts }: ReadRow,
  part: Part,
): QuantityUnit | 'gallon' | undefined {
  const own = readQuantityUnit(affixOf(texts.quantity) || (texts.unit ?? ''));
  const fuel = readFuel(texts.fuel ?? '') ?? (part.holds ? undefined : readFuel(texts.type ?? ''));
  if (
    part.holds === 'charge' ||
    fuel === 'electricity' ||
    readCategory(texts.type ?? '') === 'charge'
  )
    return 'kWh';
  if (fuel === 'cng') return 'kg';
  return own === 'gallon' && part.volumeUnit?.endsWith('gal')
    ? part.volumeUnit
    : (own ?? part.volumeUnit);
}

const MOST_PIECES = 9;

const isUnknownType = (text = ''): boolean =>
  (readCategory(text) ?? readFuel(text) ?? readFlag(text)) === undefined;

function typeOf({ texts, numbers }: ReadRow, { holds }: Part, isPower: boolean): EntryType {
  const fill = isPower ? 'charge' : 'fuel';
  if (holds === 'fuel' || holds === 'charge') return fill;
  const named = readCategory(texts.type ?? '');
  const type = named === 'purchase' || named === 'sale' || named === 'refund' ? 'other' : named;
  if (holds) return type && !isFill(type) ? type : holds;
  if (type === 'fuel' && texts.type !== 'fuel' && numbers.quantity) return fill;
  // Beside kWh, "Parkhaus" says where the charge was.
  if (isPower && texts.unit && numbers.quantity?.numerator) return fill;
  if (type) return type;
  if (numbers.quantity?.numerator || numbers.unitPrice?.numerator) return fill;
  if (!numbers.total) return 'reading';
  const described = readCategory(texts.title ?? texts.note ?? '');
  return described &&
    described !== 'reading' &&
    described !== 'purchase' &&
    described !== 'sale' &&
    described !== 'refund'
    ? described
    : 'other';
}

export function rowEntry(row: ReadRow, part: Part, defaults: Defaults): RowEntry | SkipReason {
  const { line, texts, numbers } = row;
  const offset = numbers.utcOffset && round(numbers.utcOffset, 1);
  const moment =
    Math.abs(offset ?? 0) > 1440
      ? null
      : momentOf(
          offset === undefined ? row.written : { ...row.written, offset },
          defaults.dateOrder,
        );
  if (!moment) return 'date';
  const flags = (['full', 'partial', 'missed', 'monthlyTotal', 'estimated'] satisfies Role[]).map(
    (role) => readFlag(texts[role] ?? ''),
  );
  const [full, partial, missed, monthlyTotal, estimated] = flags;

  const told = quantityUnitOf(row, part);
  const unit =
    told === 'gallon'
      ? defaults.volumeUnit === 'l'
        ? 'usgal'
        : defaults.volumeUnit
      : (told ?? (defaults.isElectric && !texts.fuel ? 'kWh' : defaults.volumeUnit));
  const hasFillColumns =
    !part.holds && !('type' in part.columns) && !texts.type && 'quantity' in part.columns;
  let type = typeOf(row, part, unit === 'kWh');
  const hasOwnName = defaults.namesFills && !part.holds && isUnknownType(texts.type);
  // "Wipers, 2" counts pieces, while "V-Power, 41.3" is a fill.
  if (hasOwnName && numbers.quantity && told !== 'kWh') {
    const count = approximate(numbers.quantity);
    if (Number.isInteger(count) && count <= MOST_PIECES) type = 'other';
  }
  // In a list of fills, a row that only lacks its quantity is still one.
  if (
    hasFillColumns &&
    (type === 'other' || type === 'reading') &&
    (full || (type === 'other' && !texts.note && !texts.title))
  )
    type = unit === 'kWh' ? 'charge' : 'fuel';
  if (isFill(type) && flags.includes(undefined)) return 'flag';
  if (texts.unit && isFill(type) && !told) return 'unit';
  const isEmpty =
    !numbers.odometer?.numerator &&
    !numbers.quantity &&
    !numbers.total &&
    !numbers.trip &&
    !numbers.oldOdometer;
  if (isEmpty && !(isExpense(type) && (texts.type ?? texts.title))) return 'noValues';

  const category = readCategory(texts.type ?? '');
  const known = (value: Exact | undefined, zeroIsNone: boolean): Exact | null =>
    value && !(zeroIsNone && isZero(value)) ? value : null;
  const hasNoPrice = Boolean(part.zeroIsNoPrice) && type === 'fuel';
  const total = known(numbers.total, hasNoPrice);
  const isIncome =
    (texts.isIncome || category === 'refund') && total !== null && total.numerator > 0n;
  const given = {
    quantity: known(numbers.quantity, type === 'fuel' && !part.isExact),

    unitPrice: known(numbers.unitPrice, hasNoPrice || Boolean(total?.numerator)),
    totalCost: total && isIncome ? times(total, fraction(-1)) : total,
  };
  const amounts = part.isExact
    ? {
        quantity: given.quantity && storeQuantity(given.quantity, unit),
        unitPrice: given.unitPrice && storeUnitPrice(given.unitPrice, unit),
        totalCost: total && round(total, SCALE.money),
      }
    : storeAmounts(given, unit);
  const metres = (value?: Exact): number | null =>
    value ? storeDistance(value, distanceUnitOf(row, part) ?? defaults.distanceUnit) : null;
  const scaled = (value: Exact | undefined, scale: number): number | null =>
    value ? round(value, scale) : null;
  const named = readFuel(texts.fuel ?? '') ?? (part.holds ? undefined : readFuel(texts.type ?? ''));
  const fuelType: FuelType | null =
    named && named !== 'electricity' ? named : unit === 'kg' ? 'cng' : null;
  const isFull =
    'full' in part.columns
      ? full === true || full === 'full'
      : 'partial' in part.columns
        ? !partial || partial === 'full'
        : type === 'fuel';
  const label =
    (isFill(type) && !hasOwnName) || isPlainCategory(texts.type ?? '') ? '' : texts.type;

  const entry = buildEntry({
    id: '',
    vehicleId: '',
    updatedAt: defaults.now,
    type,
    dateTime: moment.dateTime,
    utcOffset: moment.utcOffset,
    quantity: amounts.quantity,
    unitPrice: amounts.unitPrice,
    totalCost: amounts.totalCost,
    fuelType,
    odometerKm: metres(numbers.odometer),
    replacedOdometerKm: metres(numbers.oldOdometer),
    fullFill: isFull,
    missedPrevious: missed === true,
    monthlyTotal: monthlyTotal === true,
    quantityEstimated: estimated === true,
    fee: scaled(numbers.fee, SCALE.money),
    socStart: scaled(numbers.socStart, 1),
    socEnd: scaled(numbers.socEnd, 1),
    solarShare: scaled(numbers.solarShare, 1),
    chargeKind: TARIFF_KINDS.find((kind) => kind === texts.chargeKind),
    co2Kg:
      numbers.co2PerUnit && numbers.quantity
        ? round(times(numbers.co2PerUnit, numbers.quantity), 1)
        : scaled(numbers.co2, SCALE.quantity),
    tireSet: TIRE_SETS.find((set) => set === texts.tireSet),
    foreignCurrency:
      texts.foreignCurrency && /^[A-Z]{3}$/.test(texts.foreignCurrency)
        ? texts.foreignCurrency
        : null,
    foreignTotal: scaled(numbers.foreignTotal, SCALE.money),
    exchangeRate: scaled(numbers.rate, SCALE.rate) || null,
    coversMonths: scaled(numbers.coversMonths, 1) || null,
    confirmed: texts.confirmed
      ? FINDING_KINDS.filter((kind) => texts.confirmed?.includes(kind))
      : null,
    place: part.isExact ? texts.place : said(texts.place),
    note: part.isExact
      ? texts.note
      : [...new Set([label, texts.title, texts.note].map(said))].filter(Boolean).join(' · '),
  });
  entry.fuelType &&= fuelType;
  // Some apps write 0% to 0% where they know neither.
  if (entry.socEnd === 0 && !part.isExact) Object.assign(entry, { socStart: null, socEnd: null });
  if (
    !isWithinLimits(entry) ||
    (numbers.trip && Math.abs(approximate(numbers.trip)) * SCALE.distance > LIMITS.distance)
  )
    return 'limit';
  return {
    line,
    entry,
    deal: category === 'purchase' || category === 'sale' ? category : undefined,
    trip: metres(numbers.trip),
    vehicle: said(texts.vehicle).slice(0, LIMITS.nameLength),
    currency: readCurrency(texts.currency || affixOf(texts.total)),
    tariff: texts.tariff,
  };
}

function isWithinLimits(entry: Entry): boolean {
  const fits = (value: number | null | undefined, most: number): boolean =>
    (value ?? 0) >= 0 && (value ?? 0) <= most;
  return (
    [entry.odometerKm, entry.replacedOdometerKm].every((metres) => fits(metres, LIMITS.distance)) &&
    [entry.totalCost, entry.fee, entry.foreignTotal, entry.co2Kg, entry.exchangeRate].every(
      (amount) => fits(Math.abs(amount ?? 0), LIMITS.money),
    ) &&
    [entry.socStart, entry.socEnd, entry.solarShare].every((percent) => fits(percent, 100)) &&
    fits(entry.quantity, LIMITS.quantity) &&
    fits(Math.abs(entry.unitPrice ?? 0), LIMITS.unitPrice) &&
    fits(entry.coversMonths, LIMITS.months) &&
    fits(entry.note?.length, LIMITS.noteLength) &&
    fits(entry.place?.length, LIMITS.nameLength)
  );
}
