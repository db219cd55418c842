import type { Attachment } from '../attachment';
import { type Entry, type EntryType, type FuelType, type TireSet, unitOf } from '../entry';
import type { Tariff } from '../tariff';
import type { StoredUnit, Units } from '../units';
import type { Vehicle } from '../vehicle';
import type { FieldText } from './fieldText';

export type EntryTextName =
  | 'day'
  | 'clock'
  | 'odometer'
  | 'trip'
  | 'oldOdometer'
  | 'quantity'
  | 'unitPrice'
  | 'totalCost'
  | 'fee'
  | 'socStart'
  | 'socEnd'
  | 'solarShare'
  | 'rate'
  | 'coversMonths'
  | 'place'
  | 'note';

/** Holds only what was typed. An amount that follows from the others stays empty. */
export interface EntryForm extends Record<EntryTextName, string> {
  type: EntryType;
  fuelType: FuelType;
  tariffId: string | null;
  fullFill: boolean;
  missedPrevious: boolean;
  monthlyTotal: boolean;
  tireSet: TireSet | null;
  /** The currency that the amounts are typed in. Null is the log's own. */
  foreignCurrency: string | null;
  receipts: Attachment[];
}

export interface EntryContext {
  /** The stored entry, or a blank one. */
  base: Entry;
  receipts: Attachment[];
  vehicle: Pick<Vehicle, 'fuelType' | 'batteryKWh'>;
  /** Metres. A trip distance counts from here. */
  lastReading: number | null;
  units: Units;
  currency: string;
  tariffs: readonly Tariff[];
  write: FieldText;
}

export function storedUnitOf({ type, fuelType }: Pick<EntryForm, 'type' | 'fuelType'>): StoredUnit {
  return unitOf(type === 'charge' ? 'electricity' : fuelType);
}

export function tariffOf(form: EntryForm, { tariffs }: EntryContext): Tariff | undefined {
  return form.type === 'charge' ? tariffs.find(({ id }) => id === form.tariffId) : undefined;
}
