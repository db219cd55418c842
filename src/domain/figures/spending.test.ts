import fc from 'fast-check';
import { anEntry, aVehicle, NEW_YEAR } from '@test/records';
import { ENTRY_TYPES } from '../entry';
import { DAY } from '../time';
import { analyseLog } from './analysis';
import { orderLog } from './order';
import { spendingBy } from './spending';
import { summarise } from './summary';

test('1 July at 00:30 in UTC+2 is in the third quarter, and empty periods show', () => {
  const log = orderLog([
    anEntry({ cost: 1 }),
    anEntry({ dateTime: Date.UTC(2026, 5, 30, 22, 30), utcOffset: 120, cost: 2 }),
  ]);
  expect(spendingBy(log, 'quarter').map(({ cents }) => cents)).toEqual([
    { fuel: 100 },
    {},
    { fuel: 200 },
  ]);
});

test('the stacks add up to the total', () => {
  const entry = fc.record({
    type: fc.constantFrom(...ENTRY_TYPES),
    dateTime: fc.nat(900).map((days) => NEW_YEAR + days * DAY),
    totalCost: fc.integer({ min: -9999, max: 99_999 }),
  });
  fc.assert(
    fc.property(fc.array(entry), fc.constantFrom('month', 'quarter', 'year'), (entries, kind) => {
      const analysis = analyseLog(aVehicle(), entries.map(anEntry));
      const parts = spendingBy(analysis.log, kind).flatMap(({ cents }) => Object.values(cents));
      expect(parts.reduce((sum, cents) => sum + cents, 0)).toBe(
        summarise(analysis, { tariffs: [], fuelFactors: [] }).totalCost,
      );
    }),
    { seed: 1 },
  );
});
