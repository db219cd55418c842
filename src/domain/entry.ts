import type { TariffKind } from './tariff';
import type { Moment } from './time';
import type { StoredUnit } from './units';

export const EXPENSE_TYPES = [
  'insurance',
  'tax',
  'repair',
  'parking',
  'oil',
  'tires',
  'other',
  'service',
  'wash',
  'toll',
  'finance',
] as const;
export const ENTRY_TYPES = ['fuel', 'charge', ...EXPENSE_TYPES, 'reading'] as const;
export const FUEL_TYPES = ['petrol', 'diesel', 'lpg', 'cng', 'adblue'] as const;
export const WORKED_OUT = ['quantity', 'totalCost'] as const;
export const TIRE_SETS = ['summer', 'winter', 'allSeason'] as const;
export const FINDING_KINDS = [
  'odometer',
  'date',
  'missedFill',
  'quantity',
  'price',
  'duplicate',
] as const;

export type ExpenseType = (typeof EXPENSE_TYPES)[number];
export type EntryType = (typeof ENTRY_TYPES)[number];
export type FuelType = (typeof FUEL_TYPES)[number];
/** A fuel that moves the vehicle. AdBlue is a cost, never consumption. */
export type DrivingFuel = Exclude<FuelType, 'adblue'>;
export type Energy = DrivingFuel | 'electricity';
export type TireSet = (typeof TIRE_SETS)[number];
export type FindingKind = (typeof FINDING_KINDS)[number];

/** Amounts are integers in the scales of `SCALE`. */
export interface Entry extends Moment {
  id: string;
  vehicleId: string;
  type: EntryType;
  /** Metres. 0 is no reading, except as the new reading of a replaced odometer. */
  odometerKm: number | null;
  /** Set on the `reading` entry that records a replacement: the old odometer's last value. */
  replacedOdometerKm: number | null;
  quantity: number | null;
  /** The quantity was worked out from battery percentages, not measured. */
  quantityEstimated: boolean;
  unit: StoredUnit | null;
  unitPrice: number | null;
  /** Cents. Null on a reading, and on an imported row without a price. */
  totalCost: number | null;
  /** The amount that followed from the other two, and so follows an edit. Null is the unit price. */
  workedOut: (typeof WORKED_OUT)[number] | null;
  fuelType: FuelType | null;
  fullFill: boolean;
  missedPrevious: boolean;
  /** May name a tariff that has since been deleted. */
  tariffId: string | null;
  /** Where the power came from. It outlives the tariff. */
  chargeKind: TariffKind | null;
  /** Cents of the total that are a fee per charge. */
  fee: number | null;
  /** Percent of a home charge that came from the owner's solar panels. */
  solarShare: number | null;
  /** Battery percent before and after a charge. */
  socStart: number | null;
  socEnd: number | null;
  /** Stands for all home charging in its calendar month. */
  monthlyTotal: boolean;
  /** Grams, as last known. Figures use it only where no current factor applies. */
  co2Kg: number | null;
  tireSet: TireSet | null;
  /** Paid abroad: the currency, its cents, and home currency per foreign unit. */
  foreignCurrency: string | null;
  foreignTotal: number | null;
  exchangeRate: number | null;
  /** The repeating cost that posted this entry. */
  recurringId: string | null;
  /** The months that a bill pays for. */
  coversMonths: number | null;
  /** Log check findings that the owner answered with "this is right". */
  confirmed: FindingKind[] | null;
  place: string | null;
  note: string | null;
  /** The format it was imported from, the import it came with, and the values it had then. */
  importedFrom: string | null;
  importId: string | null;
  importKey: string | null;
  updatedAt: number;
}

export interface Receipt {
  id: string;
  entryId: string;
  filePath: string;
  mime: string;
  updatedAt: number;
}

/** What figures are computed from: an entry without its texts and bookkeeping. */
export type LogEntry = Omit<
  Entry,
  | 'vehicleId'
  | 'unit'
  | 'workedOut'
  | 'foreignCurrency'
  | 'foreignTotal'
  | 'exchangeRate'
  | 'recurringId'
  | 'place'
  | 'note'
  | 'importedFrom'
  | 'importId'
  | 'importKey'
  | 'updatedAt'
>;

type EntryCore = Pick<Entry, 'id' | 'vehicleId' | 'type' | 'dateTime' | 'utcOffset' | 'updatedAt'>;
export type EntryInput = EntryCore & Partial<Omit<Entry, 'unit'>>;

export function isFill(type: EntryType): type is 'fuel' | 'charge' {
  return type === 'fuel' || type === 'charge';
}

export function isExpense(type: EntryType): type is ExpenseType {
  return !isFill(type) && type !== 'reading';
}

export function energyOf({ type, fuelType }: Pick<Entry, 'type' | 'fuelType'>): Energy | null {
  if (type === 'charge') return 'electricity';
  return type === 'fuel' && fuelType !== 'adblue' ? fuelType : null;
}

export function unitOf(energy: Energy | FuelType): StoredUnit {
  if (energy === 'electricity') return 'kWh';
  return energy === 'cng' ? 'kg' : 'l';
}

/** The one way to make an entry. It drops whatever does not apply to the type. */
export function buildEntry(input: EntryInput): Entry {
  const { type } = input;
  const none: Partial<Entry> = {};
  const fill = isFill(type) ? input : none;
  const charge = type === 'charge' ? input : none;
  const cost = type === 'reading' ? none : input;
  const fuelType = type === 'fuel' ? (input.fuelType ?? 'petrol') : null;
  const replacedOdometerKm = type === 'reading' ? (input.replacedOdometerKm ?? null) : null;
  return {
    id: input.id,
    vehicleId: input.vehicleId,
    type,
    dateTime: input.dateTime,
    utcOffset: input.utcOffset,
    odometerKm: input.odometerKm || (replacedOdometerKm === null ? null : 0),
    replacedOdometerKm,
    quantity: fill.quantity ?? null,
    quantityEstimated: charge.quantityEstimated ?? false,
    unit: isFill(type) ? unitOf(fuelType ?? 'electricity') : null,
    unitPrice: fill.unitPrice ?? null,
    totalCost: cost.totalCost ?? null,
    workedOut: fill.workedOut ?? null,
    fuelType,
    fullFill: fill.fullFill ?? false,
    missedPrevious: fill.missedPrevious ?? false,
    tariffId: charge.tariffId ?? null,
    chargeKind: charge.chargeKind ?? null,
    fee: charge.fee ?? null,
    solarShare: charge.solarShare ?? null,
    socStart: charge.socStart ?? null,
    socEnd: charge.socEnd ?? null,
    monthlyTotal: charge.monthlyTotal ?? false,
    co2Kg: fill.co2Kg ?? null,
    tireSet: type === 'tires' ? (input.tireSet ?? null) : null,
    foreignCurrency: cost.foreignCurrency ?? null,
    foreignTotal: cost.foreignTotal ?? null,
    exchangeRate: cost.exchangeRate ?? null,
    recurringId: input.recurringId ?? null,
    coversMonths: isExpense(type) ? (input.coversMonths ?? null) : null,
    confirmed: input.confirmed?.length ? input.confirmed : null,
    place: input.place || null,
    note: input.note || null,
    importedFrom: input.importedFrom ?? null,
    importId: input.importId ?? null,
    importKey: input.importKey ?? null,
    updatedAt: input.updatedAt,
  };
}
