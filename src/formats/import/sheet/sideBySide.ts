import { isFill } from '@/domain/entry';
import { eachPaced, type Pace } from '@/domain/pacer';
import type { Part, Refinement, Row } from '../source';
import { roughValues } from '../values/numbers';
import { readQuantityUnit } from '../values/words';
import {
  type CostColumn,
  costColumns,
  energyColumns,
  numericColumns,
  typeOf,
} from './amountColumns';
import { isSumName } from './headers';

/** A "Tax" below this share of the amount beside it is that amount's VAT. */
const MOST_VAT = 0.3;

/**
 * Some sheets keep each energy, or each kind of cost, in columns of their own. This makes one row
 * of each that a line holds, and names the columns whose numbers it leaves out.
 */
export async function unfoldColumns(part: Part, pace: Pace): Promise<Part> {
  const { headers, columns } = part;
  const numeric = numericColumns(part);
  const energies = energyColumns(part, numeric);
  const costs = costColumns(part, numeric, energies);
  const isCost = (column?: number): boolean => costs.some((cost) => cost.column === column);
  const read = [columns, ...energies].flatMap((some) => Object.values<unknown>({ ...some }));
  const unread = new Set(numeric.filter((column) => !isCost(column) && !read.includes(column)));
  if (energies.length === 0 && costs.every(({ column }) => column === columns.total))
    return { ...part, unread: [...unread] };

  const total = isCost(columns.total) ? -1 : (columns.total ?? -1);
  const sharedPrice = energies.some(({ unitPrice }) => unitPrice === columns.unitPrice)
    ? -1
    : columns.unitPrice;

  const piecesOf = ({ cells }: Row): Refinement[] => {
    const cell = (column = -1): string => cells[column] ?? '';
    const amount = (column?: number): number =>
      (cell(column) && roughValues([cell(column)], 'thousands')[0]) || 0;
    const pieces = energies
      .filter(({ quantity }) => amount(quantity))
      .map(({ energy, quantity, unitPrice }, index): Refinement => ({
        type: typeOf(energy),
        ...(energy !== 'fuel' && { fuel: energy }),
        quantity: cell(quantity),
        unit: readQuantityUnit(headers[quantity] ?? '') ? headers[quantity] : '',
        unitPrice: cell(unitPrice) || (index === 0 ? cell(sharedPrice) : ''),
        total: '',
      }));
    if (energies.length === 0 && amount(columns.quantity)) pieces.push({ total: '' });

    let paid = costs.filter(({ column }) => amount(column));
    const sum = paid.reduce((all, { column }) => all + amount(column), 0);
    const isSum = isSumName(headers[total]);
    const isVat = ({ column, type }: CostColumn): boolean =>
      type === 'tax' && amount(column) < MOST_VAT * amount(total);
    const addsUp = Math.abs(sum - amount(total)) < 0.011;
    const isOneInvoice =
      paid.length > 1 && paid.every((cost) => cost.type === 'repair' || isVat(cost));
    if (addsUp && isOneInvoice) return [];
    const isPricedApart = isSum && pieces.length > 1 && pieces.every(({ unitPrice }) => unitPrice);
    if (amount(total) && !addsUp && !isPricedApart) {
      // The total is the line's own amount. A sum holds the others already, in no known shares.
      pieces[0] = { ...pieces[0], total: cell(total) };
      const isWithin = (cost: CostColumn): boolean => isSum || isFill(cost.type) || isVat(cost);
      for (const { column } of paid.filter(isWithin)) unread.add(column);
      paid = paid.filter((cost) => !isWithin(cost));
    }
    for (const { column, type, energy } of paid) {
      const open = pieces.filter(
        (one) => isFill(type) && !one.total && (one.type ?? type) === type,
      );
      const fill =
        open.find(({ fuel }) => fuel === energy) ??
        open.find(({ fuel }) => (!fuel || energy === 'fuel') && energy !== 'adblue');
      const cost = { type: headers[column], total: cell(column) };
      if (fill) Object.assign(fill, cost, fill.type && { type: fill.type });
      else pieces.push({ ...cost, fuel: '', quantity: '', unitPrice: '' });
    }
    return paid.length > 0 || energies.length > 0 ? pieces : [];
  };

  const rows: Row[] = [];
  await eachPaced(part.rows, pace, (row) => {
    const pieces = piecesOf(row);
    if (pieces.length === 0) rows.push(row);
    // The line's trip was driven once.
    const trip = row.cells[columns.trip ?? -1] && '0';
    pieces.forEach((texts, index) =>
      rows.push({ ...row, texts: index === 0 ? texts : { ...texts, trip } }),
    );
  });
  const kept = Object.fromEntries(Object.entries(columns).filter(([, taken]) => !isCost(taken)));
  return {
    ...part,
    rows,
    columns: { ...kept, total, unitPrice: columns.unitPrice ?? -1 },
    // What one quantity's header says does not hold for the others.
    refine: energies.length > 0 ? undefined : part.refine,
    unread: [...unread],
  };
}
