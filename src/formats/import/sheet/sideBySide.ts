import { ENTRY_TYPES, type EntryType, isFill } from '@/domain/entry';
import { eachPaced, type Pace } from '@/domain/pacer';
import type { Part, Refinement, Role, Row, Table } from '../source';
import { roughValues } from '../values/numbers';
import { readCategory, readQuantityUnit } from '../values/words';
import { headerName, isDerived, mapHeaders } from './headers';

const MOST_COLUMNS = 100;
/** "Tyre pressure" and "Battery %" name a category too. */
const NO_MONEY =
  /%|\/|\b(km|mi|l|nr|no)\b|mile|kwh|lit(er|re)|gal|menge|druck|pressure|stand|level|due|fallig|batter|pump|zeit|time|dauer|duration|leistung|power|rate/;
/** "Fuel" and "Werkstatt" head either words or amounts. */
const MAY_BE_MONEY = ['total', 'fuel', 'place'];

/** The columns whose header names a kind of cost, as "Insurance" does. */
export function costColumnsOf({ headers }: Table): { column: number; type: EntryType }[] {
  return headers.slice(0, MOST_COLUMNS).flatMap((header, column) => {
    const type = ENTRY_TYPES.find((known) => known === readCategory(header));
    const [role = 'total'] = Object.keys(mapHeaders([header]));
    const isMoney =
      MAY_BE_MONEY.includes(role) && !isDerived(header) && !NO_MONEY.test(headerName(header));
    return type && type !== 'reading' && isMoney ? { column, type } : [];
  });
}

/** The columns of one energy, where a sheet has some for litres and others for kWh. */
function columnOf({ headers }: Table, role: Role, type: 'fuel' | 'charge'): number {
  return headers.slice(0, MOST_COLUMNS).findIndex((header) => {
    const unit = role in mapHeaders([header]) && readQuantityUnit(headerName(header));
    return unit && (unit === 'kWh') === (type === 'charge');
  });
}

/**
 * Some sheets keep fuel and power, or each kind of cost, in columns of their own.
 * This makes one row of each that a line holds.
 */
export async function unfoldColumns(part: Part, pace: Pace): Promise<Part> {
  const { headers, columns } = part;
  const named = costColumnsOf(part).filter(
    ({ column }) =>
      !Object.entries(columns).some(
        ([role, taken]) => taken === column && !MAY_BE_MONEY.includes(role),
      ) &&
      roughValues(
        part.rows.slice(0, 1000).map(({ cells }) => cells[column] ?? ''),
        'thousands',
      ).some(Boolean),
  );
  const costs = new Set(named.map(({ type }) => type)).size > 1 ? named : [];
  const energies = (['fuel', 'charge'] as const).map((type) => ({
    type,
    quantity: columnOf(part, 'quantity', type),
    unitPrice: columnOf(part, 'unitPrice', type),
  }));
  const hasBoth =
    energies.every(({ quantity }) => quantity >= 0) &&
    energies.some(({ quantity }) => quantity === columns.quantity);
  if (costs.length === 0 && !hasBoth) return part;

  const sumColumn = costs.some(({ column }) => column === columns.total) ? -1 : columns.total;
  const sharedPrice = energies.some(({ unitPrice }) => unitPrice === columns.unitPrice)
    ? -1
    : columns.unitPrice;

  const piecesOf = ({ cells }: Row): Refinement[] => {
    const cell = (column = -1): string => cells[column] ?? '';
    const amount = (column?: number): number => roughValues([cell(column)], 'thousands')[0] || 0;
    const fills = hasBoth
      ? energies
          .filter(({ quantity }) => amount(quantity))
          .map(({ type, quantity, unitPrice }, index): Refinement => ({
            type,
            quantity: cell(quantity),
            unit: headers[quantity],
            unitPrice: cell(unitPrice) || (index === 0 ? cell(sharedPrice) : ''),
          }))
      : amount(columns.quantity)
        ? [{ quantity: cell(columns.quantity), unitPrice: cell(columns.unitPrice) }]
        : [];
    const paid = costs.filter(({ column }) => amount(column));
    const sum = paid.reduce((all, { column }) => all + amount(column), 0);
    // Beside a total, the others are its parts only if they add up to it.
    if (paid.length === 0 || (amount(sumColumn) && Math.abs(sum - amount(sumColumn)) > 0.011))
      return hasBoth
        ? fills.map((fill, index) => ({ ...fill, total: index === 0 ? cell(sumColumn) : '' }))
        : [];

    const pieces: Refinement[] = fills.map((fill) => ({ ...fill, total: '' }));
    for (const { column, type } of paid) {
      const fill = pieces.find((one) => isFill(type) && !one.total && (one.type ?? type) === type);
      const cost = { type: headers[column], total: cell(column) };
      if (fill) Object.assign(fill, cost);
      else pieces.push({ ...cost, quantity: '', unitPrice: '' });
    }
    return pieces;
  };

  const rows: Row[] = [];
  await eachPaced(part.rows, pace, (row) => {
    const pieces = piecesOf(row);
    if (pieces.length === 0) rows.push(row);
    // The line's trip was driven once.
    pieces.forEach((texts, index) =>
      rows.push({
        ...row,
        texts: index === 0 ? texts : { ...texts, trip: row.cells[columns.trip ?? -1] && '0' },
      }),
    );
  });
  const kept = Object.fromEntries(
    Object.entries(columns).filter(([, taken]) => !costs.some(({ column }) => column === taken)),
  );
  return {
    ...part,
    rows,
    columns: { ...kept, total: sumColumn ?? -1, unitPrice: columns.unitPrice ?? -1 },
  };
}
