import { anEntry, aTariff, aVehicle, fills, type Shorthand } from '@test/records';
import { type Habits, simulate } from '@test/simulator';
import { pricedCharge } from '../chargePricing';
import type { Entry } from '../entry';
import { ALL_TIME } from '../time';
import { analyseLog } from './analysis';
import { batteryFigures, powerSources } from './charging';
import { householdOf } from './household';
import { ownershipOf } from './ownership';
import { aYearEarlier, rangeOf } from './range';
import { spendingBy } from './spending';
import { summarise } from './summary';
import { trendsOf } from './trends';

const NO_FACTORS = { tariffs: [], fuelFactors: [] };
const SEEDS = Array.from({ length: 12 }, (_, seed) => seed);
const summaryOf = (entries: Entry[], vehicle = aVehicle(), range = ALL_TIME) =>
  summarise(analyseLog(vehicle, entries), NO_FACTORS, range);
const charge = (day: string, fields: Shorthand) =>
  anEntry({ type: 'charge', fullFill: false, day, ...fields });

test.each<Omit<Habits, 'seed'>>([
  { partialShare: 0.3, gapShare: 0.03 },
  { car: 'electric', partialShare: 0.5 },
  { car: 'electric', percentages: false },
  // A plug-in fills up seldom, so its open ends need a longer drive to weigh as little.
  { car: 'hybrid', days: 3650 },
])('a simulated %j gives its true consumption within 2%%', (habits) => {
  for (const seed of SEEDS) {
    const { vehicle, entries, truth } = simulate({ ...habits, seed });
    for (const { energy, consumption } of summaryOf(entries, vehicle).energies) {
      expect(
        Math.abs(consumption!.per100Km / truth[energy as keyof typeof truth] - 1),
      ).toBeLessThan(0.02);
    }
  }
});

test.each<Omit<Habits, 'seed'>>([
  { days: 400 },
  { days: 1460 },
  { car: 'electric', percentages: false, days: 200 },
])('the estimate of a never-full %j holds the truth', (habits) => {
  for (const seed of SEEDS) {
    const { vehicle, entries, truth } = simulate({ ...habits, partialShare: 1, seed });
    const { energy, consumption, estimate } = summaryOf(entries, vehicle).energies[0]!;
    expect(consumption).toBeNull();
    expect(Math.abs(estimate!.per100Km - truth[energy as keyof typeof truth])).toBeLessThan(
      estimate!.plusMinus,
    );
  }
});

test('an estimate leaves out gaps, and shows only when it is within 20%', () => {
  const script =
    '1000 30 P; 1500 30 P; 2000 30 P; 4000 30 PM; 4500 30 P; 5000 30 P; 5500 30 P; 6000 30 P';
  expect(summaryOf(fills(script)).energies[0]!.estimate).toMatchObject({
    per100Km: 6,
    plusMinus: 1,
    distance: 3e6,
  });
  expect(summaryOf(fills(script).slice(0, -1)).energies[0]!.estimate).toBeNull();
});

test('monthly totals with their readings give an estimate', () => {
  const months = ['01-31', '02-28', '03-31', '04-30'].map((day, index) =>
    charge(`2026-${day}`, { km: 1000 * (index + 1), amount: 150, monthlyTotal: true }),
  );
  const between = charge('2026-01-10', { km: 300, amount: 30 });
  expect(
    summaryOf([between, ...months], aVehicle({ powertrain: 'electric', batteryKWh: 60_000 }))
      .energies[0]!.estimate,
  ).toMatchObject({ per100Km: 15, plusMinus: 2 });
});

test('ranges add up, and a year earlier is the same stretch', () => {
  const entries = [
    ['2025-02-01', 1000],
    ['2025-12-20', 2000],
    ['2026-01-10', 2500],
    ['2026-03-01', 3000],
  ].map(([day, km]) => anEntry({ day: `${day}`, km: Number(km), amount: 35, cost: 50 }));
  const thisYear = rangeOf('thisYear', Date.UTC(2026, 1, 28, 12));
  expect(summaryOf(entries, aVehicle(), thisYear)).toMatchObject({
    totalCost: 5000,
    distance: 500_000,
    costPerKm: 0.1,
    energies: [{ costPerKm: 0.1 }],
  });
  expect(aYearEarlier(thisYear)).toEqual(rangeOf('2025-01-01_2025-02-28', 0));
  expect(
    trendsOf(analyseLog(aVehicle(), entries), 'year', ALL_TIME).trends.map(({ values }) => values),
  ).toEqual([
    [expect.closeTo(3.5), expect.closeTo(7)],
    [expect.closeTo(14_285.71), expect.closeTo(14_285.71)],
    [1e6, 1e6],
  ]);
});

test('a stray date far from the others adds one bar and one gap', () => {
  const { log } = analyseLog(
    aVehicle(),
    ['1950-01-01', '2026-01-01', '2026-03-01'].map((day) => anEntry({ day, cost: 1 })),
  );
  expect(spendingBy(log, 'month')).toHaveLength(5);
});

test('depreciation stands beside the running cost, in the share of the time', () => {
  const vehicle = aVehicle({
    acquired: '2024-01-01',
    soldOn: '2026-01-01',
    purchasePrice: 2_000_000,
    currentValue: 1_400_000,
  });
  const analysis = analyseLog(vehicle, [
    anEntry({ day: '2024-01-10', km: 1000, cost: 1000 }),
    anEntry({ day: '2025-12-01', km: 21_000, cost: 1000 }),
  ]);
  const over = (range: typeof ALL_TIME) =>
    ownershipOf(analysis, summarise(analysis, NO_FACTORS, range), range, Date.UTC(2027, 0));
  expect(over(ALL_TIME)).toMatchObject({
    perMonth: expect.closeTo(8328, -1),
    trueCost: { depreciation: 600_000, perKm: 0.4 },
  });
  expect(over(rangeOf('2025-01-01_2030-01-01', 0)).trueCost!.depreciation).toBeCloseTo(300_000, -3);
});

test('a solar share counts as solar, with loss and range from the percentages', () => {
  const tariffs = [
    aTariff({ gCO2PerKWh: 400, priceChanges: [{ from: '2026-02-01', pricePerKWh: 9000 }] }),
    aTariff({ id: 'sun', kind: 'solar', pricePerKWh: 800, gCO2PerKWh: 40 }),
  ];
  const mixed = pricedCharge(
    charge('2026-01-01', { km: 1000, amount: 20, solarShare: 50, socStart: 50, socEnd: 80 }),
    tariffs[0]!,
    tariffs,
  );
  expect(mixed).toMatchObject({ unitPrice: 1900, totalCost: 380 });
  const analysis = analyseLog(aVehicle({ powertrain: 'electric', batteryKWh: 60_000 }), [
    mixed,
    charge('2026-01-05', {
      km: 1200,
      amount: 20,
      cost: 12,
      chargeKind: 'public',
      socStart: 30,
      socEnd: 60,
    }),
  ]);
  expect(powerSources(analysis, { tariffs, fuelFactors: [] }, ALL_TIME)).toEqual([
    { kind: 'home', quantity: 10_000, cost: 300, averagePrice: 3000, co2: 4000 },
    { kind: 'solar', quantity: 10_000, cost: 80, averagePrice: 800, co2: 400 },
    { kind: 'public', quantity: 20_000, cost: 1200, averagePrice: 6000, co2: null },
  ]);
  expect(batteryFigures(analysis, ALL_TIME)).toEqual({ loss: expect.closeTo(0.1), range: 400_000 });
});

test('a log without prices has no cost per km, and does not thin out the household’s', () => {
  const [unpriced, free, paid] = [null, 0, 5000].map((totalCost) => {
    const entries = fills('1000 30; 2000 30').map((entry) => ({ ...entry, totalCost }));
    const analysis = analyseLog(aVehicle(), entries);
    const summary = summarise(analysis, NO_FACTORS);
    return { ...summary, ...ownershipOf(analysis, summary, ALL_TIME, 0) };
  });
  expect(unpriced).toMatchObject({ isCostKnown: false, costPerKm: null, distance: 1e6 });
  expect(free).toMatchObject({ isCostKnown: true, costPerKm: 0 });
  expect(householdOf([unpriced!, paid!])).toMatchObject({ costPerKm: 0.1, distance: 2e6 });
});
