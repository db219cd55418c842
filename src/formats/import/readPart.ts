import type { Amounts } from '@/domain/amounts';
import { approximate, type Exact, fraction, times } from '@/domain/exact';
import { median } from '@/domain/figures/median';
import { fold } from '@/domain/fold';
import type { DecimalMark } from '@/domain/numberText';
import { eachPaced, type Pace, runPaced, stage, type Steps } from '@/domain/pacer';
import { headerName } from './sheet/headers';
import type { Part, Refinement, Role, Row, SkipReason } from './source';
import { fittingOrders } from './values/dateOrder';
import { type DateOrder, monthNamed, readWritten, type Written } from './values/dates';
import { codeOf, markOf, type NumberReader, numberReader } from './values/numbers';
import { NOTHING, readCategory } from './values/words';

const DISTANCES = ['odometer', 'trip', 'oldOdometer'] as const;
const MONEY = ['total', 'fee', 'foreignTotal'] as const;
const DECIMALS = [
  'quantity',
  'unitPrice',
  'rate',
  'socStart',
  'socEnd',
  'solarShare',
  'co2',
  'co2PerUnit',
  'coversMonths',
  'utcOffset',
] as const;
const NUMBERS = [...DISTANCES, ...MONEY, ...DECIMALS];
export type NumberRole = (typeof NUMBERS)[number];

/** A row whose date and numbers are read, still in the file's units. */
export interface ReadRow {
  line: number;
  texts: Refinement;
  written: Written;
  numbers: Partial<Record<NumberRole, Exact>>;
}

export interface ReadPart {
  part: Part;
  rows: ReadRow[];
  skipped: { line: number; reason: SkipReason; texts: Refinement }[];
  /** More than one leaves a question. */
  dateOrders: DateOrder[];
  /** It has trip distances and next to no readings. */
  countsTrips: boolean;
  /** Its type column has a word for fills, so a row with another word need not be one. */
  namesFills: boolean;
}

const SUM =
  /^(sum|summe|total|gesamt|average|avg|mittel|durchschnitt|ø|zwischensumme|subtotal|grand total)/;

function textsOf({ cells, texts: own }: Row, part: Part, roles: [Role, number][]): Refinement {
  const texts: Refinement = {};
  for (const [role, column] of roles) if (cells[column]) texts[role] = cells[column];
  if (cells.length > part.headers.length && cells.slice(part.headers.length).some(Boolean))
    return { ...texts, skip: 'extraCells' };
  return Object.assign(
    texts,
    part.refine?.((column) => (typeof column === 'number' ? cells[column] : texts[column]) ?? ''),
    own,
  );
}

function dayTextOf(texts: Refinement): string {
  const [year = '', month = '', day] = [texts.year, texts.month, texts.day].map((text) =>
    codeOf(text),
  );
  return `${year.length === 2 ? '20' : ''}${year}-${Number(month) || monthNamed(month)}-${Number(day)}`;
}

function dateTextOf(texts: Refinement): string {
  const calendar = texts.date ?? dayTextOf(texts);
  const [hour, minute] = [codeOf(texts.hour), codeOf(texts.minute)];
  const clock = /^\d/.test(hour)
    ? `${hour}:${/^\d/.test(minute) ? minute.padStart(2, '0') : '00'}`
    : texts.time;
  return clock && !NOTHING.test(clock) && !calendar.includes(':')
    ? `${calendar} ${clock}`
    : calendar;
}

/** Each column's decimal mark comes from all its values. */
function* readersOf(all: Refinement[], part: Part): Steps<[NumberRole, NumberReader][]> {
  const marks = new Map<NumberRole, DecimalMark | null>();
  for (const role of NUMBERS.filter((number) => number in part.columns)) {
    const texts = all.map((row) => row[role] ?? '').filter(Boolean);
    yield;
    if (texts.length > 0) marks.set(role, markOf(texts));
    yield;
  }
  const ofFile = marks.get('total') ?? marks.get('quantity') ?? marks.get('unitPrice') ?? null;
  return [...marks].map(([role, mark]) => {
    if (part.isExact) return [role, numberReader(mark, 'decimals')];
    if (MONEY.some((money) => money === role))
      return [role, numberReader(mark ?? ofFile, 'thousands')];
    if (DISTANCES.some((distance) => distance === role))
      return [role, numberReader(mark, role === 'trip' && ofFile ? 'decimals' : 'thousands')];
    // No fill has thousands of litres, and a price in thousands shows against the total.
    return [role, numberReader(null, 'decimals')];
  });
}

/** By what the unit prices must be multiplied: they may be in pence, or in thousands. */
function priceScaleOf(rows: ReadRow[], part: Part, currency: string): Exact {
  const rough = ({ numbers }: ReadRow): Amounts<number> => {
    const [quantity = NaN, unitPrice = NaN, totalCost = NaN] = [
      numbers.quantity,
      numbers.unitPrice,
      numbers.total,
    ].map((value) => value && approximate(value));
    return { quantity, unitPrice, totalCost };
  };
  const sample = rows.slice(0, 500).map(rough);
  const ratio = median(
    sample
      .map(
        ({ quantity, unitPrice, totalCost }) =>
          ((quantity ?? 0) * (unitPrice ?? 0)) / (totalCost ?? 0),
      )
      .filter((value) => value > 0 && value < Infinity),
  );
  if (Math.abs(ratio * 1000 - 1) < 0.1) return fraction(1000);
  const header = headerName(part.headers[part.columns.unitPrice ?? -1] ?? '');
  const usual = median(sample.flatMap(({ unitPrice }) => unitPrice || []));
  const saysPence = /\b(ppl|pence|p|ct|cents?)\b/.test(header)
    ? usual > 3
    : ['GBP', 'EUR'].includes(currency) && usual > 70 && usual < 300;
  return fraction(1, (Number.isNaN(ratio) ? saysPence : Math.abs(ratio / 100 - 1) < 0.1) ? 100 : 1);
}

export async function readPart(
  part: Part,
  context: { now: number; currency: string },
  pace: Pace,
): Promise<ReadPart> {
  const roles = Object.entries(part.columns).filter(([, column]) => column !== undefined) as [
    Role,
    number,
  ][];
  const all: Refinement[] = [];
  await eachPaced(part.rows, stage(pace, 0, 0.3), (row) => all.push(textsOf(row, part, roles)));
  const readers = await runPaced(readersOf(all, part), () => pace(0.3));
  const rows: ReadRow[] = [];
  const skipped: ReadPart['skipped'] = [];

  const read = ({ line, cells }: Row, texts: Refinement): ReadRow | SkipReason => {
    if (texts.skip) return texts.skip;
    const written = readWritten(dateTextOf(texts));
    if (!written) {
      if (cells.every((cell, column) => cell === (part.headers[column] ?? ''))) return 'header';
      return cells.some((cell) => SUM.test(fold(cell))) ? 'sum' : 'date';
    }
    const numbers: ReadRow['numbers'] = {};
    for (const [role, reader] of readers) {
      const value = reader(texts[role] ?? '');
      // A trip beside a reading is not used, so a broken formula there does no harm.
      if (value === undefined && !(role === 'trip' && numbers.odometer)) return 'number';
      if (value) numbers[role] = value;
    }
    return { line, texts, written, numbers };
  };
  await eachPaced(part.rows, stage(pace, 0.3, 1), (row, index) => {
    const texts = all[index] ?? {};
    const result = read(row, texts);
    if (typeof result === 'string') skipped.push({ line: row.line, reason: result, texts });
    else rows.push(result);
  });

  await pace(1);
  const scale = part.isExact ? fraction(1) : priceScaleOf(rows, part, context.currency);
  if (scale.numerator !== scale.denominator)
    for (const { numbers } of rows) numbers.unitPrice &&= times(numbers.unitPrice, scale);
  const count = (role: NumberRole): number =>
    rows.filter(({ numbers }) => numbers[role]?.numerator).length;
  const dated = rows
    .filter(({ written }) => written.orders.length > 1)
    .map(({ written, numbers }) => ({
      written,
      odometer: numbers.odometer ? approximate(numbers.odometer) : NaN,
    }));
  await pace(1);
  return {
    part,
    rows,
    skipped,
    dateOrders: part.dateOrder
      ? [part.dateOrder]
      : dated.length > 0
        ? await runPaced(fittingOrders(dated, context.now), () => pace(1))
        : [],
    namesFills: rows.some(({ texts }) =>
      /^(fuel|charge)$/.test((texts.type && readCategory(texts.type)) ?? ''),
    ),
    countsTrips: count('odometer') < 2 && count('trip') > count('odometer'),
  };
}
