import type { EntryType } from '@/domain/entry';
import type { Part, Role } from '../source';
import { roughValues } from '../values/numbers';
import { readFuel, readQuantityUnit } from '../values/words';
import { costTypeOf, MAY_BE_MONEY } from './costHeaders';
import { isDerived, isSumName, roleOf } from './headers';

const MOST_COLUMNS = 100;
const SAMPLE_ROWS = 1000;
const DUE_AT_TIMES: EntryType[] = ['service', 'oil', 'tires'];

/** `energy` is "fuel" where the header does not say which. */
interface EnergyColumns {
  energy: string;
  quantity: number;
  unitPrice: number | undefined;
  total: number | undefined;
}

export interface CostColumn {
  column: number;
  type: EntryType;
  energy: string;
}

export const typeOf = (energy: string): EntryType => (energy === 'electricity' ? 'charge' : 'fuel');

/** Some of a column's filled cells. NaN where one holds no number. */
function valuesOf({ rows }: Part, column: number): number[] {
  const texts = rows.slice(0, SAMPLE_ROWS).flatMap(({ cells }) => cells[column] || []);
  return roughValues(texts.slice(0, 50), 'thousands');
}

export function numericColumns(part: Part): number[] {
  return [...part.headers.slice(0, MOST_COLUMNS).keys()].filter((column) => {
    if (isDerived(part.headers[column] ?? '') || part.workedOut?.includes(column)) return false;
    const values = valuesOf(part, column);
    return values.some(Boolean) && values.filter(Number.isNaN).length < 0.9 * values.length;
  });
}

/** None unless there are several, and the chosen quantity is among them. */
export function energyColumns({ headers, columns }: Part, numeric: number[]): EnergyColumns[] {
  const all = (role: Role): number[] =>
    numeric.filter((column) => roleOf(headers[column]) === role);
  const energyOf = (column: number): string | undefined =>
    readFuel(headers[column] ?? '') ?? (readQuantityUnit(headers[column] ?? '') && 'fuel');
  const quantities = all('quantity').filter(
    (column, _, others) =>
      energyOf(column) && others.find((other) => energyOf(other) === energyOf(column)) === column,
  );
  if (quantities.length < 2 || !quantities.includes(columns.quantity ?? -1)) return [];
  const beside = (candidates: number[]): (number | undefined)[] =>
    quantities.map((quantity, index) =>
      candidates.find(
        (column) => column > quantity && column < (quantities[index + 1] ?? Infinity),
      ),
    );
  const prices = beside(all('unitPrice'));
  const totals = beside(all('total').filter((column) => !isSumName(headers[column])));
  const energies = quantities.map((quantity, index) => ({
    energy: energyOf(quantity) ?? 'fuel',
    quantity,
    unitPrice: prices.includes(undefined)
      ? all('unitPrice').find((column) => energyOf(column) === energyOf(quantity))
      : prices[index],
    total: totals.includes(undefined) ? undefined : totals[index],
  }));
  // A line's only total goes to the first, and is more likely the pump's.
  return energies.sort(
    (a, b) => Number(a.energy === 'electricity') - Number(b.energy === 'electricity'),
  );
}

export function costColumns(
  part: Part,
  numeric: number[],
  energies: EnergyColumns[],
): CostColumn[] {
  const roles = Object.entries(part.columns);
  return numeric.flatMap((column) => {
    const header = part.headers[column] ?? '';
    const own = energies.find(({ total }) => total === column)?.energy;
    const isTaken = roles.some(([role, taken]) => taken === column && !MAY_BE_MONEY.includes(role));
    const type = own ? typeOf(own) : !isTaken && costTypeOf(header);
    const energy = own ?? readFuel(header) ?? (type === 'charge' ? 'electricity' : 'fuel');
    // Under "Service" may also stand a tick, or the year or reading at which it is due.
    const isNoAmount = (value: number): boolean =>
      !value ||
      value === 1 ||
      (DUE_AT_TIMES.includes(type || 'other') && Number.isInteger(value) && value > 1900);
    return type && !valuesOf(part, column).every(isNoAmount) ? { column, type, energy } : [];
  });
}
