import type { Mapping, Role, Table } from '../source';
import { roughValues } from '../values/numbers';
import { headerName, mapHeaders } from './headers';

const SAMPLE_ROWS = 300;
const MOST_COLUMNS = 24;
const NET = /\bnet(to)?\b|\b(ex(cl)?|ohne)\.? (vat|mwst)/;
const EARLIER = /\b(alte?r?|old|prev\w*|last|letzter|start|anfang)\b/;

/**
 * Maps the headers, but passes over columns that only sound right: running sums, a summary box,
 * amounts before tax, the previous reading, and an electricity meter.
 */
export function mapOwnColumns({ headers, rows }: Table): { columns: Mapping; workedOut: number[] } {
  const sample = rows.slice(0, SAMPLE_ROWS);
  const values = headers.slice(0, MOST_COLUMNS).map((_, column) =>
    roughValues(
      sample.map(({ cells }) => cells[column] ?? ''),
      'thousands',
    ),
  );
  const count = (column: number): number => values[column]?.filter(Boolean).length ?? 0;
  const addsUp = (column: number, other = -1): boolean => {
    const [sums = [], parts = []] = [values[column], values[other]];
    const steps = sums.slice(1).map((sum, row) => Math.abs(sum - (sums[row] ?? NaN)));
    const fitting = steps.filter(
      (step, row) =>
        step && [row, row + 1].some((at) => Math.abs(step - (parts[at] ?? NaN)) < 0.02),
    );
    return other !== column && fitting.length >= Math.max(2, 0.7 * steps.filter(Boolean).length);
  };

  const workedOut: number[] = [];
  const without = (...left: number[]): Mapping =>
    mapHeaders(headers.map((header, column) => (left.includes(column) ? '' : header)));
  const isWorkedOut = (role: Role, column: number): boolean => {
    const name = headerName(headers[column] ?? '');
    const others = without(...workedOut, column);
    const rival = others[role];
    if (role === 'odometer')
      return addsUp(column, others.quantity) || (rival !== undefined && EARLIER.test(name));
    return (
      rival !== undefined &&
      (NET.test(name) || addsUp(column, rival) || (count(column) < 2 && count(rival) > 2))
    );
  };
  for (const role of ['quantity', 'total', 'odometer'] as const)
    for (let column; (column = without(...workedOut)[role]) !== undefined; workedOut.push(column))
      if (!isWorkedOut(role, column)) break;
  const { total } = without(...workedOut);
  if (total !== undefined)
    for (const column of values.keys())
      if (column !== total && NET.test(headerName(headers[column] ?? ''))) workedOut.push(column);
  return { columns: without(...workedOut), workedOut };
}
