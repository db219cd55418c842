import { buildEntry, type Entry, type EntryInput } from '@/domain/entry';
import type { RecurringCost } from '@/domain/recurringCost';
import { blankReminder, type Reminder } from '@/domain/reminder';
import type { Tariff } from '@/domain/tariff';
import { DAY } from '@/domain/time';
import { buildVehicle, type Vehicle } from '@/domain/vehicle';

let count = 0;

export const NEW_YEAR = Date.UTC(2026, 0, 1, 12);

export function aVehicle(fields: Partial<Vehicle> = {}): Vehicle {
  return buildVehicle({ id: 'car', name: 'Golf', powertrain: 'petrol', createdAt: 1, ...fields });
}

export function aTariff(fields: Partial<Tariff> = {}): Tariff {
  const plain = { priceChanges: [], fee: null, gCO2PerKWh: null, updatedAt: 1 };
  return { id: 'home', kind: 'home', name: 'Wallbox', pricePerKWh: 3000, ...plain, ...fields };
}

export interface Shorthand extends Partial<EntryInput> {
  /** YYYY-MM-DD, at noon. */
  day?: string;
  km?: number;
  /** Litres, kg or kWh. */
  amount?: number;
  cost?: number;
}

/** A full fuel entry of `aVehicle()`, unless told otherwise. Shorthand is in whole units. */
export function anEntry({ day, km, amount, cost, ...fields }: Shorthand = {}): Entry {
  const scaled = (value: number | undefined, scale: number) =>
    value === undefined ? null : Math.round(value * scale);
  return buildEntry({
    id: `entry-${++count}`,
    vehicleId: 'car',
    type: 'fuel',
    dateTime: day ? Date.parse(`${day}T12:00Z`) : NEW_YEAR,
    utcOffset: 0,
    odometerKm: scaled(km, 1000),
    quantity: scaled(amount, 1000),
    totalCost: scaled(cost, 100),
    fullFill: true,
    updatedAt: 1,
    ...fields,
  });
}

/** "10000 40 F; - 35 P; 11000 - FM": km, quantity, then full, partial or missed; a week apart. */
export function fills(script: string, fields: Shorthand = {}): Entry[] {
  return script.split('; ').map((fill, index) => {
    const [km, amount, flags = ''] = fill.split(' ');
    return anEntry({
      dateTime: NEW_YEAR + index * 7 * DAY,
      km: km === '-' ? undefined : Number(km),
      amount: amount === '-' ? undefined : Number(amount),
      fullFill: flags.includes('F'),
      missedPrevious: flags.includes('M'),
      ...fields,
    });
  });
}

export function aReminder(fields: Partial<Reminder> = {}): Reminder {
  return { ...blankReminder('reminder', 'car'), title: 'Inspection', updatedAt: 1, ...fields };
}

export function aRecurringCost(fields: Partial<RecurringCost> = {}): RecurringCost {
  const { startsOn = '2026-01-01' } = fields;
  const plain = { note: null, everyMonths: 1, endsOn: null, postsFrom: startsOn, updatedAt: 1 };
  return {
    id: 'lease',
    vehicleId: 'car',
    type: 'finance',
    totalCost: 5000,
    startsOn,
    ...plain,
    ...fields,
  };
}
