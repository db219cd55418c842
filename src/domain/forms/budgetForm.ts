import { over, round, SCALE } from '../exact';
import { LIMITS } from '../limits';
import { type DistanceUnit, UNIT_SIZE } from '../units';
import type { MileageBudget } from '../vehicle';
import { FieldReader } from './FieldReader';
import type { Parsed } from './problem';

export type BudgetForm = Record<
  'startsOn' | 'months' | 'startOdometer' | 'allowance' | 'price',
  string
>;

export function parseBudgetForm(form: BudgetForm, unit: DistanceUnit): Parsed<MileageBudget> {
  const read = new FieldReader(form);
  read.require('startsOn', 'months', 'allowance', 'startOdometer');
  const positive = (name: keyof BudgetForm, value: number | null): number =>
    value || (read.reject(name, { code: 'notPositive' }) ?? 0);
  const price = read.number('price', {
    whenBothFit: 'decimals',
    most: LIMITS.unitPrice / SCALE.unitPrice,
  });
  const budget = {
    startsOn: read.day('startsOn') ?? '',
    months: positive('months', read.whole('months', LIMITS.months)),
    startOdometerKm: read.metres('startOdometer', unit) ?? 0,
    allowanceKm: positive('allowance', read.metres('allowance', unit)),
    pricePerExtraKm: price && round(over(price, UNIT_SIZE[unit]), SCALE.unitPrice),
  };
  return read.finish(() => budget);
}
