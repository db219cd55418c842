import fc from 'fast-check';
import { anEntry, aVehicle, fills, NEW_YEAR } from '@test/records';
import type { Entry } from '../entry';
import { ALL_TIME, DAY } from '../time';
import { analyseLog } from './analysis';
import { consumptionOf } from './consumption';
import { markedReadings } from './readings';

function figures(entries: Entry[], vehicle = aVehicle()) {
  const { energies, log } = analyseLog(vehicle, entries);
  const consumption = energies[0] && consumptionOf(energies[0], ALL_TIME);
  return {
    per100Km: consumption ? Number(consumption.per100Km.toFixed(3)) : null,
    marked: markedReadings(log).map(({ entry }) => entry.odometerKm! / 1000),
  };
}

describe('fuel', () => {
  test.each([
    ['10000 40 F; 10500 35 F', 7, []],
    ['10000 40 F; 10100 10 F; 11000 45 F', 5.5, []],
    ['10000 40 F; 10300 10 P; 10800 46 F', 7, []],
    ['10000 40 F; 10500 35 F; 11000 10 P', 7, []],
    ['10000 40 F; 10500 35 F; 11000 2 P', 7, []],
    ['10000 10 P; 10100 45 F; 10600 35 F', 7, []],
    ['10000 40 F; 10500 35 F; 11500 35 FM; 12000 35 F', 7, []],
    ['10000 40 F; 10500 35 F; 11300 10 PM; 11500 39 F', 7, []],
    ['10000 40 F; 10500 35 F; 30000 35 FM', 7, []],
    ['10000 40 F; 10500 20 P; 10500 15 F', 7, []],
    ['10000 40 F; 10500 30 F; 10500 5 F; 11000 35 F', 7, []],
    ['10000 40 F; - 35 F; 11000 35 F', 7, []],
    ['- 40 F; 10000 35 F; 10500 35 F', 7, []],
    ['0 40 F; 10000 35 F; 10500 35 F', 7, []],
    ['10000 40 F; 10300 - P; 10800 36 F', null, []],
    ['10000 40 F; 10500 35 F; 1100 35 F; 11500 35 F', 7, [1100]],
    ['10000 40 F; 1050 35 F; 11000 35 F', 7, [1050]],
    ['10000 40 F; 10500 35 F; 110000 35 F', 7, [110000]],
    ['1000 40 F; 10500 35 F; 11000 35 F', 7, [1000]],
  ])('%s gives %s', (script, per100Km, marked) => {
    expect(figures(fills(script))).toEqual({ per100Km, marked });
  });

  test('a fill dated a year early spoils no figure', () => {
    const log = fills('10000 35 F; 10500 35 F; 11000 35 F; 11500 35 F');
    log[2]!.dateTime -= 365 * DAY;
    expect(figures(log)).toEqual({ per100Km: 7, marked: [11000] });
  });

  test('a confirmed reading is trusted however far it reaches', () => {
    const log = fills('10000 40 F; 10500 35 F; 20000 35 F', { confirmed: ['odometer'] });
    expect(figures(log)).toEqual({ per100Km: 0.7, marked: [] });
  });

  test('a fill outweighs the rounded invoice of the next day, which is not marked', () => {
    const log = [
      anEntry({ day: '2026-03-01', km: 84210, amount: 40 }),
      anEntry({ day: '2026-03-02', km: 84000, type: 'repair' }),
    ];
    expect(analyseLog(aVehicle(), log).log.map(({ trusted }) => trusted)).toEqual([true, false]);
    expect(figures(log).marked).toEqual([]);
  });

  test('within a day, readings set the order', () => {
    const log = fills('10000 40 F; 11000 35 F; 10500 35 F');
    log[2]!.dateTime = log[1]!.dateTime + 60_000;
    expect(figures(log)).toEqual({ per100Km: 7, marked: [] });
  });

  test('AdBlue is no consumption', () => {
    const adBlue = anEntry({ day: '2026-01-03', km: 10200, amount: 10, fuelType: 'adblue' });
    expect(figures([...fills('10000 40 F; 10500 35 F'), adBlue]).per100Km).toBe(7);
  });

  test('distance carries on across a replaced odometer', () => {
    const swap = anEntry({
      day: '2026-01-03',
      type: 'reading',
      km: 0,
      replacedOdometerKm: 120_200_000,
    });
    expect(figures([...fills('120000 40 F; 300 35 F'), swap])).toEqual({ per100Km: 7, marked: [] });
  });
});

describe('electricity', () => {
  const car = aVehicle({ powertrain: 'electric', batteryKWh: 60_000 });
  const charges = (script: string, ends: (number | null)[] = []) =>
    fills(script, { type: 'charge' }).map((entry, index) => ({
      ...entry,
      socEnd: ends[index] ?? null,
    }));

  test.each([
    ['10000 30 P; 10200 18 P', [80, 60]],
    ['10000 30 F; 10200 24 P; 10200 6 F', []],
    ['10000 30 F; 10200 30 F', [null, 100]],
    ['10000 30 F; 10200 18 F', [100, 80]],
    ['10000 30 P; 10200 18 P; 10200 12 P', [80, 60, 80]],
    ['9000 30 F; 10000 30 P; 10200 18 P', [null, 80, 60]],
  ])('%s ending at %j percent gives 15', (script, ends) => {
    expect(figures(charges(script, ends), car).per100Km).toBe(15);
  });

  test('percentages mean nothing without a battery size', () => {
    const log = charges('10000 30 P; 10200 18 P', [80, 60]);
    expect(figures(log, aVehicle({ powertrain: 'electric' })).per100Km).toBeNull();
  });

  test('a fill and a charge at the same reading are both valid', () => {
    const log = [...fills('10000 40 F; 10500 35 F'), ...charges('10000 9 F; 10500 10 F')];
    const { energies } = analyseLog(aVehicle({ powertrain: 'hybrid' }), log);
    const found = energies.map((energy) => consumptionOf(energy, ALL_TIME)!.per100Km.toFixed(1));
    expect(found.sort()).toEqual(['2.0', '7.0']);
  });
});

test('the order of typing never changes a figure', () => {
  const shorthand = fc.record({
    type: fc.constantFrom('fuel', 'fuel', 'charge', 'repair', 'reading'),
    dateTime: fc.nat(8).map((days) => NEW_YEAR + days * DAY),
    km: fc.nat(12).map((steps) => steps * 250),
    amount: fc.integer({ min: 1, max: 60 }),
    fullFill: fc.boolean(),
    missedPrevious: fc.nat(5).map((value) => value === 0),
  });
  const twoOrders = fc
    .array(shorthand, { maxLength: 16 })
    .chain((log) =>
      fc.tuple(fc.constant(log), fc.shuffledSubarray(log, { minLength: log.length })),
    );
  const all = (log: Entry[]) =>
    analyseLog(aVehicle(), log).energies.map((energy) => consumptionOf(energy, ALL_TIME));

  fc.assert(
    fc.property(twoOrders, ([first, second]) => {
      expect(all(second.map(anEntry))).toEqual(all(first.map(anEntry)));
    }),
    { seed: 1, numRuns: 500 },
  );
});
