import fc from 'fast-check';
import { anEntry, aTariff, NEW_YEAR } from '@test/records';
import { warningsFor } from '../entryWarnings';
import { regionalSettings } from '../settings';
import { DAY } from '../time';
import { DISTANCE_UNITS, economyIn, VOLUME_UNITS } from '../units';
import type { EntryContext, EntryForm } from './entryFields';
import { changeAmount, entryToForm, parseEntryForm } from './entryForm';
import { fieldText } from './fieldText';

const units = regionalSettings('DE', 'EUR');
const usual: EntryContext = {
  base: anEntry(),
  vehicle: { fuelType: 'petrol', batteryKWh: 60_000 },
  receipts: [],
  lastReading: 10_000_000,
  units,
  currency: 'EUR',
  tariffs: [aTariff()],
  write: fieldText('.'),
};

function save(typed: Partial<EntryForm>, changes: Partial<EntryContext> = {}) {
  const context = { ...usual, ...changes };
  const parsed = parseEntryForm({ ...entryToForm(context), ...typed }, context);
  if (parsed.problems) throw new Error(JSON.stringify(parsed.problems));
  return parsed.value.entry;
}

test.each<[Partial<EntryForm>, object]>([
  [{ quantity: '40,5', unitPrice: '1,799' }, { totalCost: 7286 }],
  [{ quantity: '25', unitPrice: '1.509' }, { totalCost: 3773 }],
  [{ totalCost: '72', unitPrice: '1.8' }, { quantity: 40_000 }],
  [
    { quantity: '40', unitPrice: '1.8', totalCost: '70' },
    { unitPrice: 18_000, totalCost: 7000 },
  ],
  [
    { type: 'repair', odometer: '10.500', totalCost: '1.250' },
    { odometerKm: 10_500_000, totalCost: 125_000 },
  ],
  [{ type: 'charge', tariffId: 'home', quantity: '22' }, { totalCost: 660 }],
  [{ type: 'charge', tariffId: 'home', quantity: '22', totalCost: '0' }, { totalCost: 0 }],
])('%j is stored as %j', (typed, stored) => {
  expect(save(typed)).toMatchObject(stored);
});

test.each<[Partial<EntryForm>, Partial<EntryForm>, object]>([
  [{ quantity: '53', totalCost: '63' }, { quantity: '35' }, { totalCost: 6300, unitPrice: 18_000 }],
  [{ quantity: '53', unitPrice: '1.8' }, { quantity: '35' }, { totalCost: 6300 }],
  [
    { unitPrice: '1.5', totalCost: '63' },
    { unitPrice: '1.8' },
    { totalCost: 6300, quantity: 35_000 },
  ],
  [{ type: 'charge', quantity: '2', totalCost: '12' }, { quantity: '20' }, { totalCost: 1200 }],
  [{ type: 'charge', tariffId: 'home', quantity: '2' }, { quantity: '20' }, { totalCost: 600 }],
  [
    { quantity: '41.37', unitPrice: '17.94', foreignCurrency: 'SEK', rate: '0.0913' },
    { quantity: '45' },
    { foreignTotal: 80_730 },
  ],
])('%j, corrected to %j, keeps what else was typed', (typed, correction, stored) => {
  expect(save(correction, { base: save(typed) })).toMatchObject(stored);
});

test('typing over a worked-out amount lets another follow, and a rebate keeps its price in view', () => {
  const context = { ...usual, base: save({ quantity: '20', totalCost: '6' }) };
  const typed = changeAmount(entryToForm(context), 'unitPrice', '0.35', context);
  expect(save(typed, context)).toMatchObject({ unitPrice: 3500, totalCost: 700 });
  const base = save({ quantity: '40', unitPrice: '1.8', totalCost: '70' });
  expect(Number(entryToForm({ ...usual, base }).unitPrice)).toBe(1.8);
});

test('with pounds, 139.9 a litre is pence', () => {
  expect(save({ quantity: '22.44', unitPrice: '139.9' }, { currency: 'GBP' }).totalCost).toBe(3139);
});

test('mpg follows its gallon', () => {
  expect(economyIn(4546 / (400 * 1.609344), 'mpgUk')).toBeCloseTo(40, 2);
  expect(economyIn(3785.41 / (300 * 1.609344), 'mpgUs')).toBeCloseTo(30, 2);
});

test('an entry from another time zone and an older tariff price is saved unchanged', () => {
  const base = anEntry({
    type: 'charge',
    tariffId: 'home',
    chargeKind: 'home',
    amount: 20,
    unitPrice: 2500,
    cost: 5,
    dateTime: Date.UTC(2026, 6, 1, 4, 30, 7),
    utcOffset: -240,
  });
  expect(save({}, { base })).toEqual(base);
  expect(entryToForm({ ...usual, base })).toMatchObject({ day: '2026-07-01', clock: '00:30' });
});

test('847,000 a week after 84,200 gets a warning', () => {
  const entry = anEntry({ km: 847_000, dateTime: NEW_YEAR + 7 * DAY });
  expect(warningsFor(entry, { previous: anEntry({ km: 84_200 }) }, entry.dateTime)).toMatchObject([
    { kind: 'jump' },
  ]);
});

test('typed amounts read back unchanged in every unit', () => {
  const decimal = (max: number, scale: number) =>
    fc.integer({ min: 1, max }).map((value) => String(value / scale));
  fc.assert(
    fc.property(
      fc.constantFrom(...DISTANCE_UNITS),
      fc.constantFrom(...VOLUME_UNITS),
      decimal(9e6, 10),
      decimal(2e5, 1000),
      decimal(9999, 1000),
      (distanceUnit, volumeUnit, odometer, quantity, unitPrice) => {
        const context = { ...usual, units: { ...units, distanceUnit, volumeUnit } };
        const base = save({ odometer, quantity, unitPrice }, context);
        const form = entryToForm({ ...context, base });
        expect([form.odometer, form.quantity, Number(form.unitPrice)]).toEqual([
          odometer,
          quantity,
          Number(unitPrice),
        ]);
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});

describe('with tariffs', () => {
  const tariffs = [
    aTariff({ priceChanges: [{ from: '2026-06-01', pricePerKWh: 3500 }] }),
    aTariff({ id: 'sun', kind: 'solar', pricePerKWh: 800 }),
  ];
  const charge = { type: 'charge', tariffId: 'home' } as const;

  test.each<[Partial<EntryForm>, object]>([
    [
      { quantity: '10', solarShare: '50' },
      { unitPrice: 1900, totalCost: 190 },
    ],
    [{ quantity: '10', day: '2026-05-31' }, { totalCost: 300 }],
    [
      { quantity: '10', day: '2026-06-01', fee: '0,5' },
      { unitPrice: 3500, totalCost: 400 },
    ],
    [
      { quantity: '10', fee: '1', totalCost: '5' },
      { unitPrice: 4000, totalCost: 500 },
    ],
    [
      { quantity: '10', fee: '1', totalCost: '0' },
      { unitPrice: 0, totalCost: 0, fee: null },
    ],
    [
      { quantity: '22', socStart: '30', socEnd: '63' },
      { totalCost: 660, quantityEstimated: false },
    ],
    [
      { socStart: '20', socEnd: '70' },
      { quantity: 30_000, totalCost: 900, quantityEstimated: true },
    ],
    [{ quantity: '10', trip: '120,5' }, { odometerKm: 10_120_500 }],
    [
      { quantity: '10', totalCost: '8', foreignCurrency: 'CHF', rate: '1,055' },
      { totalCost: 844, foreignTotal: 800, exchangeRate: 1_055_000 },
    ],
  ])('%j gives %j, and opens and saves unchanged', (typed, stored) => {
    const base = save({ ...charge, ...typed }, { tariffs });
    expect(base).toMatchObject(stored);
    expect(save({ note: 'later' }, { base, tariffs: [aTariff({ pricePerKWh: 9900 })] })).toEqual({
      ...base,
      note: 'later',
    });
  });

  test.each<[Partial<EntryForm>, object]>([
    [{ socEnd: '120' }, { socEnd: { code: 'notPercent' } }],
    [{ socStart: '80', socEnd: '20' }, { socEnd: { code: 'belowStartPercent' } }],
    [{ monthlyTotal: true }, { odometer: { code: 'required' } }],
    [{ foreignCurrency: 'CHF', totalCost: '5' }, { rate: { code: 'required' } }],
    [{ day: '0025-01-01' }, { day: { code: 'yearOutOfRange' } }],
    [{ day: '2205-01-01' }, { day: { code: 'yearOutOfRange' } }],
  ])('%j is refused beside its field', (typed, problems) => {
    expect(
      parseEntryForm({ ...entryToForm(usual), ...charge, quantity: '10', ...typed }, usual)
        .problems,
    ).toMatchObject(problems);
  });
});
