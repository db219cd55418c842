import { median } from '@/domain/figures/median';
import type { Part, Role } from '../source';
import { readWritten } from '../values/dates';
import { roughValues } from '../values/numbers';
import { readFlag } from '../values/words';
import { costTypeOf } from './costHeaders';
import { headerName, isDerived, isSumName } from './headers';

const SAMPLE_ROWS = 300;
const MOST_COLUMNS = 24;

const positive = (values: number[]): number[] =>
  values.filter((value) => value > 0 && value < Infinity);

function scatter(values: number[]): number {
  const middle = median(positive(values));
  return median(positive(values).map((value) => Math.abs(value / middle - 1)));
}

/** An odometer runs one way; trip distances go up and down. */
function runsOneWay(values: number[]): boolean {
  const readings = positive(values);
  const steps = readings.slice(1).map((value, row) => Math.sign(value - (readings[row] ?? 0)));
  const [rises, falls] = [1, -1].map((sign) => steps.filter((step) => step === sign).length);
  return Math.min(rises ?? 0, falls ?? 0) <= steps.length / 5;
}

/** Lets the values settle what the headers leave open. It tells whether it had to choose columns. */
export function settleColumns({ headers, rows, columns: mapping, workedOut }: Part): boolean {
  const sample = rows.slice(0, SAMPLE_ROWS);
  const textsOf = (column = -1): string[] => sample.map(({ cells }) => cells[column] ?? '');
  const amountsOf = (column?: number): number[] => roughValues(textsOf(column), 'decimals');
  const readingsOf = (column?: number): number[] => roughValues(textsOf(column), 'thousands');
  const isNamed = (role: Role, name: RegExp): boolean =>
    name.test(headerName(headers[mapping[role] ?? -1] ?? ''));
  const mostly = (column: number, fits: (text: string) => unknown): boolean =>
    textsOf(column).filter(fits).length > sample.length / 2;
  const move = (from: Role, to: Role): void => {
    mapping[to] ??= mapping[from];
    delete mapping[from];
  };
  const namesCosts =
    new Set(headers.slice(0, MOST_COLUMNS).flatMap((header) => costTypeOf(header) ?? [])).size > 1;
  const free = (): number[] =>
    headers
      .slice(0, MOST_COLUMNS)
      .flatMap((header, column) =>
        Object.values(mapping).includes(column) ||
        workedOut?.includes(column) ||
        isDerived(header) ||
        (namesCosts && costTypeOf(header))
          ? []
          : column,
      );

  for (const role of ['full', 'partial'] as const)
    if (!rows.some(({ cells }) => cells[mapping[role] ?? -1])) delete mapping[role];
  if (
    mapping.quantity === undefined &&
    // Beside "Tax" and "Insurance", and with no amount of its own, "Fuel" is money too.
    (!namesCosts || (mapping.total !== undefined && !isSumName(headers[mapping.total]))) &&
    positive(amountsOf(mapping.fuel)).length > sample.length / 2
  )
    move('fuel', 'quantity');
  const known = Object.keys(mapping).length;
  const saysLittle =
    !namesCosts &&
    mapping.quantity === undefined &&
    mapping.total === undefined &&
    mapping.odometer === undefined;
  if (mapping.date === undefined && mapping.year === undefined) {
    const dated = free().filter((column) => mostly(column, readWritten));
    const spelled = dated.find((column) =>
      mostly(column, (text) => /\d\D+\d+\D+\d|[a-z]{3}/i.test(text)),
    );
    if (dated.length > 0) mapping.date = spelled ?? dated[0];
  }

  const numeric = (): number[] =>
    free().filter(
      (column) =>
        positive(amountsOf(column)).length > sample.length / 2 &&
        !mostly(column, (text) => typeof readFlag(text) === 'boolean'),
    );
  if (
    mapping.odometer === undefined &&
    (saysLittle || mapping.trip !== undefined || mapping.quantity === undefined)
  ) {
    const rising = numeric().filter(
      (column) =>
        runsOneWay(readingsOf(column)) &&
        median(positive(amountsOf(column))) > 0 &&
        median(positive(readingsOf(column))) > 500,
    );
    const [highest] = rising
      .filter(
        (column) =>
          mostly(column, (text) => !/^\d[.,]\d{3}$/.test(text)) ||
          scatter(readingsOf(column)) > 0.15,
      )
      .sort((a, b) => median(positive(readingsOf(b))) - median(positive(readingsOf(a))));
    if (highest !== undefined && (saysLittle || mapping.trip === undefined))
      mapping.odometer = highest;
  }
  if (isNamed('odometer', /^(km|kms|kilomet\w+|mileage|miles|meilen)\b/)) {
    const readings = positive(readingsOf(mapping.odometer));
    if (!runsOneWay(readings) && median(readings) < 3000) move('odometer', 'trip');
  } else if (
    mapping.odometer === undefined &&
    runsOneWay(readingsOf(mapping.trip)) &&
    median(positive(readingsOf(mapping.trip))) > 3000
  ) {
    move('trip', 'odometer');
  }

  // Quantity × price = total, with the price perhaps in pence.
  const pool = [...new Set([mapping.quantity, mapping.unitPrice, mapping.total, ...numeric()])]
    .filter((column) => column !== undefined)
    .slice(0, 8);
  const values = new Map(pool.map((column) => [column, amountsOf(column)]));
  const at = (column: number): number[] => values.get(column) ?? [];
  const multiplies = (quantity: number, price: number, total: number): boolean => {
    const ratios = positive(
      at(quantity).map((value, row) => (value * (at(price)[row] ?? NaN)) / (at(total)[row] ?? NaN)),
    );
    return [1, 100].some(
      (scale) =>
        ratios.filter((ratio) => Math.abs(ratio / scale - 1) < 0.02).length > ratios.length * 0.7,
    );
  };
  const triples = (mapping.quantity === undefined ? pool : [mapping.quantity]).flatMap((quantity) =>
    pool.flatMap((price) =>
      pool
        .filter(
          (total) =>
            new Set([quantity, price, total]).size === 3 && multiplies(quantity, price, total),
        )
        .map((total) => ({ quantity, price, total })),
    ),
  );
  // Of two factors, the price is the one that moves less and, as a rule, the smaller.
  const unlikeness = ({ quantity, price }: (typeof triples)[number]): number =>
    Number(price !== mapping.unitPrice) * 10 +
    Math.sign(scatter(at(price)) - scatter(at(quantity))) +
    1.5 *
      Math.sign(
        Number(median(positive(at(price))) >= 5) - Number(median(positive(at(quantity))) >= 5),
      );
  const [product] = triples.sort((a, b) => unlikeness(a) - unlikeness(b));
  if (product)
    Object.assign(mapping, {
      quantity: product.quantity,
      unitPrice: product.price,
      total: product.total,
    });
  else if (saysLittle) {
    const [first, second] = numeric().filter(
      (column) =>
        mapping.odometer === undefined ||
        median(positive(amountsOf(column))) < 200 ||
        numeric().length < 3,
    );
    if (first !== undefined)
      Object.assign(
        mapping,
        second === undefined ? { total: first } : { quantity: first, total: second },
      );
  }
  // A total grows with the quantity; a unit price stays put.
  if (
    mapping.unitPrice === undefined &&
    (saysLittle || !isNamed('total', /total|gesamt|summe|cost|kosten|betrag|paid/))
  ) {
    const [prices, quantities] = [amountsOf(mapping.total), amountsOf(mapping.quantity)];
    const perUnit = prices.map((price, row) => price / (quantities[row] ?? NaN));
    const isSteadier =
      positive(perUnit).length > 3 &&
      scatter(prices) * 3 < scatter(perUnit) &&
      scatter(prices) * 2 < scatter(quantities);
    const cheapest = isNamed('quantity', /kwh/) ? 0.04 : 0.45;
    if (median(positive(perUnit)) < cheapest || (isSteadier && median(positive(prices)) > 100))
      move('total', 'unitPrice');
  }

  if (saysLittle) {
    const flags = free().find((column) =>
      mostly(column, (text) => (readFlag(text) ?? null) !== null),
    );
    const words = free().find(
      (column) => column !== flags && textsOf(column).some((text) => /\p{L}{3}/u.test(text)),
    );
    Object.assign(
      mapping,
      flags !== undefined && { full: flags },
      words !== undefined && mapping.note === undefined && { note: words },
    );
  }
  return Object.keys(mapping).length > known;
}
