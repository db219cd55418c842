import * as z from 'zod/mini';
import { JPEG, PDF, PNG } from '@/domain/attachment';
import {
  ENTRY_TYPES,
  EXPENSE_TYPES,
  FINDING_KINDS,
  FUEL_TYPES,
  TIRE_SETS,
  WORKED_OUT,
} from '@/domain/entry';
import { LIMITS } from '@/domain/limits';
import { type OwnTable, type OwnTables, RECORD_TABLES } from '@/domain/records';
import { REMINDER_KINDS, REMINDER_STATES } from '@/domain/reminder';
import { LANGUAGES, THEMES } from '@/domain/settings';
import { TARIFF_KINDS } from '@/domain/tariff';
import { parseLocalTime } from '@/domain/time';
import {
  DISTANCE_UNITS,
  FUEL_ECONOMY_UNITS,
  POWER_ECONOMY_UNITS,
  STORED_UNITS,
  VOLUME_UNITS,
} from '@/domain/units';
import { DRIVING_FUELS, POWERTRAINS } from '@/domain/vehicle';

const maybe = <Value>(schema: z.ZodMiniType<Value>): z.ZodMiniType<Value | null> =>
  z._default(z.nullable(schema), null);
const between = (least: number, most: number): z.ZodMiniType<number> =>
  z.int().check(z.gte(least), z.lte(most));

const text = z.string().check(z.maxLength(10 * LIMITS.noteLength));
const id = z.string().check(z.minLength(1), z.maxLength(LIMITS.nameLength));
const whole = z.int();
const flag = z.boolean();
const time = between(Date.UTC(1900, 0), Date.UTC(2400, 0));
const day = z.string().check(z.refine((value) => parseLocalTime(value) !== null));
const months = between(1, LIMITS.months);
const currency = z.string().check(z.regex(/^[A-Z]{3}$/));
const record = { id, updatedAt: whole };
const ofVehicle = { ...record, vehicleId: id };

/** Rows in stored units. These are wider than the forms' rules: a restore drops nothing over those. */
export const ROW_SCHEMAS: { [Table in OwnTable]: z.ZodMiniType<OwnTables[Table]> } = {
  Settings: z.object({
    theme: z.enum(THEMES),
    language: maybe(z.enum(LANGUAGES)),
    currency,
    distanceUnit: z.enum(DISTANCE_UNITS),
    volumeUnit: z.enum(VOLUME_UNITS),
    fuelEconomyUnit: z.enum(FUEL_ECONOMY_UNITS),
    powerEconomyUnit: z.enum(POWER_ECONOMY_UNITS),
    updatedAt: whole,
  }),
  FuelFactor: z.object({
    fuelType: z.enum(DRIVING_FUELS),
    gCO2PerL: maybe(z.number()),
    updatedAt: whole,
  }),
  Vehicle: z.object({
    ...record,
    name: text,
    powertrain: z.enum(POWERTRAINS),
    fuelType: maybe(z.enum(DRIVING_FUELS)),
    make: maybe(text),
    model: maybe(text),
    variant: maybe(text),
    catalogMakeId: maybe(whole),
    catalogModelId: maybe(whole),
    plate: maybe(text),
    firstRegistration: maybe(day),
    acquired: maybe(day),
    tankL: maybe(whole),
    batteryKWh: maybe(whole),
    tires: z.object({
      summerSize: maybe(text),
      winterSize: maybe(text),
      allSeasonSize: maybe(text),
      pressureBar: maybe(z.number()),
      winterPressureBar: maybe(z.number()),
    }),
    distanceUnit: maybe(z.enum(DISTANCE_UNITS)),
    purchasePrice: maybe(whole),
    currentValue: maybe(whole),
    soldOn: maybe(day),
    mileageBudget: maybe(
      z.object({
        startsOn: day,
        months,
        startOdometerKm: whole,
        allowanceKm: whole,
        pricePerExtraKm: maybe(whole),
      }),
    ),
    createdAt: whole,
  }),
  Tariff: z.object({
    ...record,
    kind: z.enum(TARIFF_KINDS),
    name: text,
    pricePerKWh: whole,
    priceChanges: z.array(z.object({ from: day, pricePerKWh: whole })),
    fee: maybe(whole),
    gCO2PerKWh: maybe(z.number()),
  }),
  VehiclePhoto: z.object({ ...ofVehicle, filePath: text, sortOrder: whole }),
  Entry: z.object({
    ...ofVehicle,
    type: z.enum(ENTRY_TYPES),
    dateTime: time,
    utcOffset: between(-1440, 1440),
    odometerKm: maybe(whole),
    replacedOdometerKm: maybe(whole),
    quantity: maybe(whole),
    quantityEstimated: flag,
    unit: maybe(z.enum(STORED_UNITS)),
    unitPrice: maybe(whole),
    totalCost: maybe(whole),
    workedOut: maybe(z.enum(WORKED_OUT)),
    fuelType: maybe(z.enum(FUEL_TYPES)),
    fullFill: flag,
    missedPrevious: flag,
    tariffId: maybe(id),
    chargeKind: maybe(z.enum(TARIFF_KINDS)),
    fee: maybe(whole),
    solarShare: maybe(whole),
    socStart: maybe(whole),
    socEnd: maybe(whole),
    monthlyTotal: flag,
    co2Kg: maybe(whole),
    tireSet: maybe(z.enum(TIRE_SETS)),
    foreignCurrency: maybe(currency),
    foreignTotal: maybe(whole),
    exchangeRate: maybe(whole),
    recurringId: maybe(id),
    coversMonths: maybe(months),
    confirmed: maybe(z.array(z.enum(FINDING_KINDS))),
    place: maybe(text),
    note: maybe(text),
    importedFrom: maybe(text),
    importId: maybe(id),
    importKey: maybe(text),
  }),
  Receipt: z.object({ ...record, entryId: id, filePath: text, mime: z.enum([JPEG, PNG, PDF]) }),
  Reminder: z.object({
    ...ofVehicle,
    kind: z.enum(REMINDER_KINDS),
    title: text,
    fireAt: maybe(time),
    dueOdometerKm: maybe(whole),
    repeatMonths: maybe(months),
    repeatKm: maybe(whole),
    repeatFrom: z.enum(['done', 'due']),
    anchorDay: maybe(between(1, 31)),
    noticeDays: maybe(between(0, LIMITS.noticeDays)),
    snoozedUntil: maybe(time),
    note: maybe(text),
    notificationId: maybe(text),
    state: z.enum(REMINDER_STATES),
  }),
  RecurringCost: z.object({
    ...ofVehicle,
    type: z.enum(EXPENSE_TYPES),
    note: maybe(text),
    totalCost: whole,
    everyMonths: months,
    startsOn: day,
    endsOn: maybe(day),
    postsFrom: day,
  }),
  Tombstone: z.object({
    id,
    tableName: z.enum(RECORD_TABLES),
    deletedAt: whole,
    mergedInto: maybe(id),
  }),
};

export const FILE_SCHEMA = z.object({
  name: text,
  data: z.string().check(z.refine((data) => data.length % 4 === 0)),
});
