import { buildEntry, type EntryInput } from './entry';
import { SUGGESTED_FUEL_FACTORS } from './forms/tariffForm';
import { emptySnapshot, type Snapshot } from './records';
import { blankReminder } from './reminder';
import { REMINDER_HOUR } from './reminderDue';
import { SAMPLE } from './sample';
import type { Tariff } from './tariff';
import { DAY, dayNumberOf, dayOf, HOUR, localTimeAt, momentOfLocalTime } from './time';
import { buildVehicle } from './vehicle';

const DAYS = 760;
const BATTERY_KWH = 58;

export type SampleNames = Record<
  'diesel' | 'electric' | 'home' | 'public' | 'inspection' | 'oil',
  string
>;

/** Two years of a diesel and an electric car, up to yesterday. Nothing in it is stamped as an edit. */
export function sampleHousehold(now: number, names: SampleNames): Snapshot {
  const today = dayNumberOf(localTimeAt(now)) * DAY;
  const rows = emptySnapshot();
  const [diesel, electric] = [`${SAMPLE}diesel`, `${SAMPLE}electric`];
  const acquired = dayOf(today - DAYS * DAY);
  const tires = {
    summerSize: '205/55 R16',
    winterSize: '195/65 R15',
    allSeasonSize: null,
    pressureBar: 2.3,
    winterPressureBar: 2.5,
  };
  rows.Vehicle = [
    buildVehicle({
      id: diesel,
      name: names.diesel,
      powertrain: 'diesel',
      make: 'Škoda',
      model: 'Octavia',
      tankL: 50_000,
      tires,
      acquired,
      purchasePrice: 1_890_000,
      currentValue: 1_420_000,
      createdAt: 0,
    }),
    buildVehicle({
      id: electric,
      name: names.electric,
      powertrain: 'electric',
      make: 'Volkswagen',
      model: 'ID.3',
      batteryKWh: BATTERY_KWH * 1000,
      acquired,
      createdAt: 1,
      updatedAt: 0,
    }),
  ];
  const tariff = (kind: 'home' | 'public', pricePerKWh: number): Tariff => ({
    id: SAMPLE + kind,
    kind,
    name: names[kind],
    pricePerKWh,
    priceChanges: [],
    fee: null,
    gCO2PerKWh: 342,
    updatedAt: 0,
  });
  const [home, away] = [tariff('home', 3100), tariff('public', 5900)];
  rows.Tariff = [home, away];
  rows.FuelFactor = [{ fuelType: 'diesel', gCO2PerL: SUGGESTED_FUEL_FACTORS.diesel, updatedAt: 0 }];

  let [dieselKm, electricKm, litres, kWh] = [61_200, 8400, 30, 25];
  for (let age = DAYS; age > 0; age--) {
    const time = today - age * DAY;
    const date = new Date(time);
    const add = (
      vehicleId: string,
      fields: Omit<EntryInput, 'id' | 'vehicleId' | 'dateTime' | 'utcOffset' | 'updatedAt'>,
    ): void => {
      const { length } = rows.Entry;
      rows.Entry.push(
        buildEntry({
          id: SAMPLE + length,
          vehicleId,
          updatedAt: 0,
          ...momentOfLocalTime(time + (8 + (length % 11)) * HOUR),
          ...fields,
        }),
      );
    };
    const fill = (
      km: number,
      amount: number,
      unitPrice: number,
    ): Pick<EntryInput, 'odometerKm' | 'quantity' | 'unitPrice' | 'totalCost' | 'workedOut'> => {
      const quantity = Math.round(amount * 100) * 10;
      return {
        odometerKm: km * 1000,
        quantity,
        unitPrice,
        totalCost: Math.round((quantity * unitPrice) / 100_000),
        workedOut: 'totalCost',
      };
    };
    const winter = Math.cos((date.getUTCMonth() * Math.PI) / 6);
    const [drivenByDiesel, drivenByPower] = [40 + ((age * 37) % 41), 18 + ((age * 53) % 37)];
    dieselKm += drivenByDiesel;
    electricKm += drivenByPower;
    litres += drivenByDiesel * (0.054 + 0.004 * winter + 0.002 * Math.sin(age / 9));
    kWh += drivenByPower * (0.158 + 0.024 * winter);
    if (litres > 39) {
      add(diesel, {
        type: 'fuel',
        fuelType: 'diesel',
        fullFill: true,
        ...fill(dieselKm, litres, Math.round(164 + 9 * Math.sin(age / 70) + (age % 5)) * 100 + 90),
      });
      litres = 0;
    }
    if (kWh > 32) {
      const { id, kind, pricePerKWh } = age % 7 === 0 ? away : home;
      const percent = { socStart: 80 - Math.round((kWh / BATTERY_KWH) * 100), socEnd: 80 };
      add(electric, {
        type: 'charge',
        tariffId: id,
        chargeKind: kind,
        fullFill: true,
        ...percent,
        ...fill(electricKm, kWh / 0.9, pricePerKWh),
      });
      kWh = 0;
    }
    const day = dayOf(time).slice(5);
    if (day === '02-01') add(diesel, { type: 'insurance', totalCost: 48_600, coversMonths: 12 });
    if (day === '03-01') add(electric, { type: 'insurance', totalCost: 53_200, coversMonths: 12 });
    if (day === '06-12') add(diesel, { type: 'tax', totalCost: 21_400, coversMonths: 12 });
    if (day === '08-20')
      add(diesel, { type: 'service', totalCost: 36_850, odometerKm: dieselKm * 1000 });
    if (day === '04-14' || day === '10-22')
      add(diesel, {
        type: 'tires',
        totalCost: 4500,
        odometerKm: dieselKm * 1000,
        tireSet: day === '04-14' ? 'summer' : 'winter',
      });
    if (age % 17 === 3)
      add(age % 2 ? diesel : electric, { type: 'parking', totalCost: 250 + (age % 7) * 100 });
    if (age % 45 === 9) add(diesel, { type: 'wash', totalCost: 1290 });
  }
  rows.Reminder = [
    {
      ...blankReminder(`${SAMPLE}inspection`, diesel),
      title: names.inspection,
      fireAt: momentOfLocalTime(today + 140 * DAY + REMINDER_HOUR).dateTime,
      repeatMonths: 24,
    },
    {
      ...blankReminder(`${SAMPLE}oil`, diesel),
      kind: 'oil',
      title: names.oil,
      dueOdometerKm: Math.ceil(dieselKm / 1000 + 2) * 1e6,
      repeatKm: 15_000_000,
    },
  ];
  return rows;
}
