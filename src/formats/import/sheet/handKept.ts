import type { Part, Row, Source } from '../source';
import { readWritten } from '../values/dates';
import { splitNumber } from '../values/numbers';
import { readQuantityUnit, unitsNamedIn } from '../values/words';
import { headerName, mapHeaders } from './headers';
import { settleColumns } from './inference';

const HEADER_WITHIN = 30;

const filled = ({ cells }: Row): string[] => cells.filter(Boolean);
const isData = (row: Row): boolean =>
  filled(row).length > 1 &&
  row.cells.some((cell) => readWritten(cell)) &&
  row.cells.some((cell) => splitNumber(cell));

/** The early row that names the most columns; else the one above the data. -1 if there is none. */
function headerIndex(rows: Row[]): number {
  const early = rows.slice(0, HEADER_WITHIN);
  const scores = early.map((row) =>
    filled(row).length < 2 || isData(row) ? 0 : Object.keys(mapHeaders(row.cells)).length,
  );
  const best = Math.max(...scores);
  const firstData = early.findIndex(isData);
  if (best > 1 && (best > 2 || firstData < 0 || scores.indexOf(best) < firstData))
    return scores.indexOf(best);
  const above = early[firstData - 1];
  return above && filled(above).length > 1 && !above.cells.some((cell) => splitNumber(cell))
    ? firstData - 1
    : -1;
}

export const handKept: Source = {
  id: 'sheet',
  name: '',
  read(all) {
    const index = headerIndex(all);
    const start = index < 0 ? all.slice(0, HEADER_WITHIN).findIndex(isData) : index + 1;
    const rows = all.slice(start);
    if (start < 0 || rows.length === 0) return null;
    const widths = rows
      .slice(0, 100)
      .map(({ cells }) => cells.length)
      .sort((a, b) => a - b);
    const headers =
      all[index]?.cells ?? Array.from({ length: widths[widths.length >> 1] ?? 0 }, () => '');
    const columns = mapHeaders(headers);
    const isInferred = settleColumns({ headers, rows }, columns);
    return { parts: [{ headers, rows, columns, isInferred }] };
  },
};

/** What the headers of the chosen columns say about units. */
export function withHeaderUnits(part: Part): Part {
  const name = (column = -1): string => headerName(part.headers[column] ?? '');
  const { odometer, trip, quantity, unitPrice } = part.columns;
  const amounts = `${name(quantity)} ${name(unitPrice)}`;
  const unit = readQuantityUnit(name(quantity)) ?? readQuantityUnit(name(unitPrice));

  const units = unitsNamedIn(`${name(odometer)} ${name(trip)}`, unit ?? amounts);
  const isOwnUnit = (unit === 'kWh' || unit === 'kg') && !/\bl\b|lit/.test(name(quantity));
  return {
    ...part,
    ...units,
    mayHoldFractions: true,
    refine: isOwnUnit ? (cell) => ({ unit: cell('unit') || unit }) : undefined,
  };
}
