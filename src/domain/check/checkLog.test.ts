import { anEntry, aVehicle, fills, NEW_YEAR } from '@test/records';
import type { Entry } from '../entry';
import { analyseLog } from '../figures/analysis';
import { DAY, dayOf, MINUTE } from '../time';
import type { Vehicle } from '../vehicle';
import { checkLog } from './checkLog';

const check = (entries: Entry[], vehicle: Partial<Vehicle> = {}) =>
  checkLog(analyseLog(aVehicle(vehicle), entries)).map((one) => ({ ...one, fix: one.fixes[0] }));

/** A full fill of 35 l for 63.00 every week and 500 km, with changes by index. */
function steady(changes: Record<number, Parameters<typeof anEntry>[0] | null> = {}, count = 14) {
  return Array.from({ length: count }, (_, index) => index)
    .filter((index) => changes[index] !== null)
    .map((index) =>
      anEntry({
        id: `fill-${index}`,
        dateTime: NEW_YEAR + index * 7 * DAY,
        km: 84_230 + index * 500,
        amount: 35,
        cost: 63,
        ...changes[index],
      }),
    );
}

const only = (id: string, kind: string, fix: object) => [{ kind, entry: { id }, fix }];

test('finds nothing in an empty, a young or a steady log', () => {
  for (const count of [0, 1, 2, 3, 14]) expect(check(steady({}, count))).toEqual([]);
});

describe('odometer', () => {
  test.each([
    ['a digit left out', 6, 8730],
    ['a digit doubled', 6, 877_230],
    ['two digits swapped', 6, 78_230],
    ['a wrong digit that passes only the next reading', 6, 88_230],
    ['a wrong digit that falls behind only the last reading', 6, 86_230],
    ['a wrong digit that is still in order', 6, 87_530],
    ['a digit added to the newest', 13, 907_730],
    ['a wrong digit in the newest', 13, 91_730],
    ['a digit left out of the first', 0, 8430],
  ])('gives the likely value for %s', (_, index, km) => {
    const odometerKm = (84_230 + index * 500) * 1000;
    const findings = check(steady({ [index]: { km } }));
    expect(findings).toMatchObject(only(`fill-${index}`, 'odometer', { odometerKm }));
  });

  test('looks for the slip in the digits of miles where those were typed', () => {
    const miles = (value: number) => Math.round(value * 1609.344);
    const entries = steady().map((entry, index) => ({
      ...entry,
      odometerKm: miles(index === 6 ? 35_917 : 52_117 + index * 300),
    }));
    expect(check(entries)).toMatchObject(only('fill-6', 'odometer', { odometerKm: miles(53_917) }));
  });

  test.each([
    ['10000 40 F; 10500 35 F; 1100 35 F; 11500 35 F'],
    ['10000 40 F; 10500 35 F; 110000 35 F'],
  ])('needs only a few fills: %s', (script) => {
    const entries = fills(script);
    const likely = { odometerKm: 11_000_000 };
    expect(check(entries)).toMatchObject(only(entries[2]!.id, 'odometer', likely));
  });

  test('lets an invoice round, but not lose a digit', () => {
    const invoice = (km: number) => anEntry({ id: 'bill', type: 'repair', day: '2026-01-23', km });
    expect(check([...steady(), invoice(85_000)])).toEqual([]);
    expect(check([...steady(), invoice(8580)])).toMatchObject([
      { kind: 'odometer', entry: { id: 'bill' } },
    ]);
  });

  test.each([3, 10])('makes one finding of readings that restart at fill %i', (first) => {
    const entries = steady().map((entry, index) =>
      index < first ? entry : { ...entry, odometerKm: (300 + (index - first) * 500) * 1000 },
    );
    const oldReading = (84_230 + first * 500 - 300) * 1000;
    expect(check(entries)).toMatchObject(
      only(`fill-${first}`, 'odometer', { action: 'recordReplacement', oldReading, newReading: 0 }),
    );
  });
});

describe('date', () => {
  test.each([
    ['a year early', 6, '2025-02-12', '2026-02-12'],
    ['a year late', 6, '2027-02-12', '2026-02-12'],
    ['day and month swapped', 6, '2026-12-02', '2026-02-12'],
    ['a year early on the newest', 13, '2025-04-02', '2026-04-02'],
    ['a year late on the newest', 13, '2027-04-02', '2026-04-02'],
    ['a year early on the first', 0, '2025-01-01', '2026-01-01'],
  ])('questions %s', (_, index, day, likely) => {
    const findings = check(steady({ [index]: { dateTime: Date.parse(`${day}T12:00Z`) } }));
    const localTime = Date.parse(`${likely}T12:00Z`);
    expect(findings).toMatchObject(only(`fill-${index}`, 'date', { localTime }));
    expect(dayOf(findings[0]!.localTime)).toBe(day);
  });

  test('questions the third of four fills dated a year early', () => {
    const entries = fills('10000 35 F; 10500 35 F; 11000 35 F; 11500 35 F');
    const { id, dateTime } = entries[2]!;
    entries[2]!.dateTime -= 365 * DAY;
    expect(check(entries)).toMatchObject(only(id, 'date', { localTime: dateTime }));
  });

  test('takes no run of entries with the old year for a replaced odometer', () => {
    const early = (index: number) => ({ dateTime: NEW_YEAR + (index * 7 - 365) * DAY });
    const findings = check(steady({ 60: early(60), 61: early(61), 62: early(62) }, 70));
    expect(findings.map(({ kind }) => kind)).toEqual(['date', 'date', 'date']);
  });
});

describe('missed fill', () => {
  test('marks the fill after the gap, also if it is the newest', () => {
    const mark = { action: 'setMissed', missedPrevious: true };
    expect(check(steady({ 6: null }))).toMatchObject(only('fill-7', 'missedFill', mark));
    expect(check(steady({ 12: null }))).toMatchObject(only('fill-13', 'missedFill', mark));
  });

  test('takes a fill after months without entries for a gap, not a typo', () => {
    const later = { dateTime: NEW_YEAR + 43 * 7 * DAY, km: 105_730 };
    expect(check(steady({ 13: later }))).toMatchObject(
      only('fill-13', 'missedFill', { missedPrevious: true }),
    );
  });

  test('questions the mark only once the missing fill has arrived', () => {
    const marked = { 7: { missedPrevious: true } };
    expect(check(steady({ ...marked, 6: null }))).toEqual([]);
    expect(check(steady(marked))).toMatchObject(
      only('fill-7', 'missedFill', { missedPrevious: false }),
    );
  });

  test('suggests that a small fill was not full', () => {
    const entries = steady({ 6: { amount: 15, cost: 27 }, 7: { amount: 55, cost: 99 } });
    expect(check(entries)[0]!.fixes).toContainEqual({ action: 'setPartial' });
  });

  test("leaves a hybrid's unlogged electric weeks alone", () => {
    const thrifty = { amount: 12, cost: 21.6 };
    const entries = steady({ 4: thrifty, 5: thrifty, 10: thrifty });
    expect(check(entries, { powertrain: 'hybrid' })).toEqual([]);
  });
});

describe('amounts', () => {
  const right = { quantity: 35_000, totalCost: 6300 };

  test.each([
    ['a decimal mark lost in the quantity', { amount: 350 }, 'quantity'],
    ['a total worked out from such a quantity', { amount: 350, cost: 630 }, 'quantity'],
    ['quantity and total swapped', { amount: 63, cost: 35 }, 'quantity'],
    ['a decimal mark lost in the total', { cost: 6300 }, 'price'],
    ['a tenth of the quantity', { amount: 3.5 }, 'price'],
    ['the quantity typed as the total', { cost: 35, unitPrice: 18_000 }, 'price'],
  ])('mends %s', (_, slip, kind) => {
    const findings = check(steady({ 6: slip }), { tankL: 50_000 });
    expect(findings).toMatchObject(only('fill-6', kind, right));
  });

  test('judges by the other fills where the size of the tank is unknown or wrong', () => {
    const entries = steady({ 6: { amount: 350 } });
    for (const tankL of [null, 5000]) {
      expect(check(entries, { tankL })).toMatchObject(only('fill-6', 'quantity', right));
    }
  });

  test('accepts a motorway price, a lasting rise and a free fill', () => {
    const dearer = Object.fromEntries([9, 10, 11, 12, 13].map((at) => [at, { cost: 95 }]));
    expect(check(steady({ 2: { cost: 80 }, 4: { cost: 0 }, ...dearer }))).toEqual([]);
  });

  test("accepts solar beside public power, and a month's total beyond the battery", () => {
    const charge = { type: 'charge', chargeKind: 'solar', cost: 2.8 } as const;
    const changes = Object.fromEntries(steady().map((_, index) => [index, charge]));
    const entries = steady({
      ...changes,
      5: { ...charge, chargeKind: 'public', cost: 28 },
      9: { ...charge, amount: 300, cost: 24, monthlyTotal: true },
    });
    expect(check(entries, { powertrain: 'electric', batteryKWh: 60_000 })).toEqual([]);
  });
});

describe('duplicate', () => {
  const again = (fields: Parameters<typeof anEntry>[0]) => {
    const dateTime = NEW_YEAR + 42 * DAY + 200 * MINUTE;
    return anEntry({ id: 'again', dateTime, km: 87_230, amount: 35, cost: 63, ...fields });
  };

  test.each([
    ['unchanged', {}],
    ['rounded, and read off at home', { km: 87_244, amount: 35.4, cost: 64 }],
    ['without a reading', { km: undefined }],
    ['with only its total', { km: undefined, amount: undefined }],
    ['the next morning', { dateTime: NEW_YEAR + 43 * DAY - 240 * MINUTE }],
  ])('finds the same fill typed again %s', (_, fields) => {
    expect(check([...steady(), again(fields)])).toMatchObject(
      only('again', 'duplicate', { action: 'mergeInto', entryId: 'fill-6' }),
    );
  });

  test('accepts a top-up, a second tank on a long day, and parking twice', () => {
    const parking = () => anEntry({ type: 'parking', cost: 3 });
    expect(check([...steady(), again({ amount: 3, cost: 5.4 }), parking(), parking()])).toEqual([]);
    expect(check([...steady({}, 7), again({ km: 87_730 })])).toEqual([]);
  });

  test('finds a bill typed twice', () => {
    const bill = () => anEntry({ type: 'repair', cost: 412.5 });
    expect(check([bill(), bill()])).toMatchObject([{ kind: 'duplicate' }]);
  });
});

test('a cheaper grade that keeps coming back, and grid power among solar, are no price faults', () => {
  const grades = Array.from({ length: 20 }, (_, week) =>
    anEntry({ dateTime: NEW_YEAR + week * 7 * DAY, amount: 10, cost: week % 6 === 3 ? 44 : 66 }),
  );
  expect(checkLog(analyseLog(aVehicle(), grades))).toEqual([]);
  const charges = [100, 95, 0, 100, 90].map((solarShare, day) =>
    anEntry({
      type: 'charge',
      dateTime: NEW_YEAR + day * DAY,
      amount: 10 + day,
      cost: solarShare ? 0.8 : 3.6,
      solarShare,
    }),
  );
  expect(checkLog(analyseLog(aVehicle({ powertrain: 'electric' }), charges))).toEqual([]);
});
