import { EXPENSE_TYPES } from '@/domain/entry';
import { stage } from '@/domain/pacer';
import { readPart } from '../readPart';
import type { Part, Refinement, Row, Source } from '../source';
import { readWritten } from '../values/dates';
import { splitNumber } from '../values/numbers';
import { readCategory, readFuel, readQuantityUnit, unitsNamedIn } from '../values/words';
import { withoutHabits } from './habits';
import { headerName, mapHeaders } from './headers';
import { settleColumns } from './inference';
import { unfoldColumns } from './sideBySide';
import { mapOwnColumns } from './workedOut';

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
  read(all, sheetName) {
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
    const part = { headers, rows, ...mapOwnColumns({ headers, rows }) };
    const isInferred = settleColumns(part);
    const named = part.columns.quantity === undefined && readCategory(sheetName);
    return {
      parts: [
        {
          ...part,
          isInferred,
          holds: EXPENSE_TYPES.find((type) => type === named && type !== 'other'),
        },
      ],
    };
  },
};

/** What the headers of the chosen columns say about units and fuel. */
function withHeaderUnits(part: Part): Part {
  const name = (column = -1): string => headerName(part.headers[column] ?? '');
  const { odometer, trip, quantity, unitPrice, total } = part.columns;
  const amounts = `${name(quantity)} ${name(unitPrice)}`;
  const unit = readQuantityUnit(name(quantity)) ?? readQuantityUnit(name(unitPrice));

  const units = unitsNamedIn(`${name(odometer)} ${name(trip)}`, unit ?? amounts);
  const isOwnUnit = (unit === 'kWh' || unit === 'kg') && !/\bl\b|lit/.test(name(quantity));
  const fuel = readFuel(`${name(quantity)} ${name(total)}`);
  const isGerman = /stoff|sorte/.test(name(part.columns.fuel));
  return {
    ...part,
    ...units,
    refine(cell) {
      const texts: Refinement = isOwnUnit ? { unit: cell('unit') || unit } : {};
      const words = cell('note') || cell('title') || cell('type');
      if (fuel && fuel !== 'electricity' && !isOwnUnit && !cell('fuel')) texts.fuel = fuel;
      if (isGerman && /^gas$/i.test(cell('fuel'))) texts.fuel = 'lpg';
      if (/^ad ?blue/i.test(words)) texts.fuel = 'adblue';
      return texts;
    },
  };
}

export const readHandKept: typeof readPart = async (part, context, pace) => {
  const unfolded = await unfoldColumns(withHeaderUnits(part), stage(pace, 0, 0));
  return withoutHabits(await readPart(unfolded, context, pace));
};
