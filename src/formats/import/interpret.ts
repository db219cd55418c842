import { isFill } from '@/domain/entry';
import { type Exact, fraction, round, SCALE, times } from '@/domain/exact';
import { importKeyOf } from '@/domain/importDuplicates';
import { eachPaced, nthStage, type Pace, stage } from '@/domain/pacer';
import {
  DISTANCE_UNITS,
  type DistanceUnit,
  storeDistance,
  VOLUME_UNITS,
  type VolumeUnit,
} from '@/domain/units';
import { markGaps } from './lostFills';
import type { ImportFile } from './readFile';
import { type ReadPart, readPart, type ReadRow } from './readPart';
import { distanceUnitOf, quantityUnitOf, type RowEntry, rowEntry } from './rowEntry';
import { handKept, readHandKept } from './sheet/handKept';
import { splitBySheet } from './sheet/vehicleSheets';
import type { Mapping, SkipReason } from './source';
import type { DateOrder } from './values/dates';

export interface Answers {
  /** By the index of the part. */
  mappings?: Record<number, Mapping>;
  distanceUnit?: DistanceUnit;
  volumeUnit?: VolumeUnit;
  dateOrder?: DateOrder;
  /** In the file's distance unit, so that it follows a later answer about that. */
  latestReading?: Exact;
  /** The log's currency per unit of each other one. */
  rates?: Record<string, Exact | undefined>;
}

/** What the owner usually has, and so the likely answers. */
export interface Usual {
  distanceUnit: DistanceUnit;
  volumeUnit: VolumeUnit;
  isElectric: boolean;
  currency: string;
  /** The log holds no amounts yet, so it can take the file's currency. */
  takesAnyCurrency: boolean;
  now: number;
}

interface Question<Value> {
  choices: readonly Value[];
  /** Undefined while there is neither an answer nor a safe guess. */
  value: Value | undefined;
}

/** Only what the file cannot tell. */
export interface Questions {
  distanceUnit?: Question<DistanceUnit>;
  volumeUnit?: Question<VolumeUnit>;
  dateOrder?: Question<DateOrder>;
  /** Metres, for a file of trip distances. */
  latestReading?: number;
  currencies: string[];
}

export interface Skipped {
  sheet?: string;
  line: number;
  reason: SkipReason;
}

export type FileEntry = RowEntry & { sheet?: string };

export interface Interpretation {
  questions: Questions;
  /** What must be answered before anything is stored. */
  lacks: 'dateColumn' | 'dateOrder' | 'rate' | null;
  currency: string;
  distanceUnit: DistanceUnit;
  volumeUnit: VolumeUnit;
  rows: FileEntry[];
  skipped: Skipped[];
  /** The headers of columns whose numbers are left out. */
  unreadColumns: string[];
}

async function unitQuestions(
  parts: ReadPart[],
  answers: Answers,
  usual: Usual,
  pace: Pace,
): Promise<Pick<Questions, 'distanceUnit' | 'volumeUnit'>> {
  const open = new Set<string | undefined>();
  const distanceUnits = new Set<DistanceUnit | undefined>();
  for (const { part, rows } of parts) {
    const look = (row: ReadRow): void => {
      if (row.numbers.quantity?.numerator) open.add(quantityUnitOf(row, part));
      if ((row.numbers.odometer ?? row.numbers.trip)?.numerator)
        distanceUnits.add(distanceUnitOf(row, part));
    };
    await eachPaced(rows, stage(pace, 0.5, 0.5), look);
  }
  const choices =
    open.has(undefined) && !usual.isElectric
      ? VOLUME_UNITS
      : open.has('gallon')
        ? (['usgal', 'ukgal'] as const)
        : null;
  const volumeUnit = choices && {
    choices,
    value: [answers.volumeUnit, usual.volumeUnit, 'usgal' as const].find((unit) =>
      choices.some((choice) => choice === unit),
    ),
  };
  // Where fuel comes in gallons, roads come in miles.
  const likely = open.has('gallon') || open.has('usgal') ? 'mi' : usual.distanceUnit;
  return {
    ...(distanceUnits.has(undefined) && {
      distanceUnit: { choices: DISTANCE_UNITS, value: answers.distanceUnit ?? likely },
    }),
    ...(volumeUnit && { volumeUnit }),
  };
}

/** Gives each row its reading, counted back from the latest, and returns that. A trip ends at its row. */
function countBack(rows: FileEntry[], latest: number | undefined): number {
  const isNewestFirst = (rows[0]?.entry.dateTime ?? 0) > (rows.at(-1)?.entry.dateTime ?? 0);
  const ordered = (isNewestFirst ? [...rows].reverse() : [...rows]).sort(
    (a, b) => a.entry.dateTime - b.entry.dateTime,
  );
  let driven = 0;
  const reached = ordered.map(({ trip }) => (driven += Math.max(0, trip ?? 0)));
  const read = ordered.findIndex(({ entry }) => entry.odometerKm);
  const start = Math.max(
    0,
    latest === undefined
      ? (ordered[read]?.entry.odometerKm ?? 0) - (reached[read] ?? 0)
      : latest - driven,
  );
  ordered.forEach(({ entry, trip }, index) => {
    const opens = index === 0 && isFill(entry.type);
    // A metre keeps the first fill's 0 from meaning "no reading".
    if (trip !== null || opens) entry.odometerKm = start + (reached[index] ?? 0) || 1;
    else if (isFill(entry.type)) entry.missedPrevious = true;
  });
  return start + driven;
}

function convertCurrencies(
  rows: FileEntry[],
  answers: Answers,
  usual: Usual,
): { currency: string; currencies: string[] } {
  const counts = new Map<string, number>();
  for (const { currency } of rows)
    if (currency) counts.set(currency, (counts.get(currency) ?? 0) + 1);
  const [commonest] = [...counts].sort((a, b) => b[1] - a[1])[0] ?? [];
  const dollar = /^(USD|CAD|AUD|NZD|SGD|MXN|ARS|CLP|COP)$/.test(usual.currency)
    ? usual.currency
    : 'USD';
  const codeOf = (sign: string): string => (sign === '$' ? dollar : sign);
  // Rows that name no currency are in the log's own.
  const isAllNamed = rows.every(({ currency, entry }) => currency || !entry.totalCost);
  const currency =
    usual.takesAnyCurrency && commonest && isAllNamed ? codeOf(commonest) : usual.currency;
  const foreign = new Set<string>();
  for (const { entry, currency: sign } of rows) {
    if (!sign || codeOf(sign) === currency || entry.totalCost === null) continue;
    foreign.add(codeOf(sign));
    const rate = answers.rates?.[codeOf(sign)];
    if (!rate) continue;
    const converted = (amount: number | null): number | null =>
      amount && round(times(fraction(amount), rate), 1);
    const abroad = {
      foreignCurrency: codeOf(sign),
      foreignTotal: entry.totalCost,
      exchangeRate: round(rate, SCALE.rate),
    };
    Object.assign(entry, abroad, {
      totalCost: converted(entry.totalCost),
      unitPrice: converted(entry.unitPrice),
      fee: converted(entry.fee),
    });
  }
  return { currency, currencies: [...foreign] };
}

/** Reads the file's rows with the answers so far, and says which questions it leaves. */
export async function interpret(
  file: ImportFile,
  answers: Answers,
  usual: Usual,
  pace: Pace,
): Promise<Interpretation> {
  const parts: ReadPart[] = [];
  for (const [index, original] of file.parts.entries()) {
    const part = { ...original, columns: answers.mappings?.[index] ?? original.columns };
    const own = nthStage(stage(pace, 0, 0.5), index, file.parts.length);
    parts.push(await (original.source === handKept ? readHandKept : readPart)(part, usual, own));
  }
  // One table of a file settles the order for the others.
  const settled = parts.find(({ dateOrders }) => dateOrders.length === 1)?.dateOrders[0];
  const openOrders = parts.find(
    ({ dateOrders }) => dateOrders.length > 1 && !(settled && dateOrders.includes(settled)),
  )?.dateOrders;
  const questions: Questions = {
    ...(await unitQuestions(parts, answers, usual, pace)),
    ...(openOrders && { dateOrder: { choices: openOrders, value: answers.dateOrder } }),
    currencies: [],
  };
  const first = parts.flatMap(({ part, rows }) =>
    rows
      .slice(0, 1)
      .map((row) => ({ distance: distanceUnitOf(row, part), volume: quantityUnitOf(row, part) })),
  )[0];
  const distanceUnit = questions.distanceUnit?.value ?? first?.distance ?? usual.distanceUnit;
  const volumeUnit =
    questions.volumeUnit?.value ??
    VOLUME_UNITS.find((unit) => unit === first?.volume) ??
    usual.volumeUnit;

  const rows: FileEntry[] = [];
  const withTrips: FileEntry[] = [];
  const skipped: Skipped[] = [];
  for (const [index, { part, dateOrders, countsTrips, namesFills, ...read }] of parts.entries()) {
    const { sheet: name, source } = file.parts[index] ?? { sheet: '', source: handKept };
    const sheet = name ? { sheet: name } : undefined;
    const dateOrder =
      dateOrders.length === 1
        ? dateOrders[0]
        : openOrders
          ? (answers.dateOrder ?? openOrders[0])
          : settled;
    const defaults = {
      distanceUnit,
      volumeUnit,
      dateOrder: dateOrder ?? 'dmy',
      isElectric: usual.isElectric,
      namesFills,
      now: usual.now,
    };
    const [lost, firstRow] = [read.skipped, rows.length];
    await eachPaced(read.rows, stage(pace, 0.5, 1), (row) => {
      const result = rowEntry(row, part, defaults);
      if (typeof result === 'string')
        return void lost.push({ line: row.line, reason: result, texts: row.texts });
      // Before readings are counted back or amounts converted, so that other answers still match.
      Object.assign(result.entry, {
        importedFrom: source.id,
        importKey: importKeyOf(result.entry),
      });
      rows.push(Object.assign(result, sheet));
      if (countsTrips) withTrips.push(result);
    });
    markGaps(rows.slice(firstRow), lost);
    // A line that holds several entries is listed once.
    for (const [line, reason] of new Map(lost.map((one) => [one.line, one.reason])))
      skipped.push({ line, reason, ...sheet });
  }
  if (file.source === handKept) splitBySheet(rows);
  const trips = new Map<string, FileEntry[]>();
  for (const row of withTrips)
    if (!trips.get(row.vehicle)?.push(row)) trips.set(row.vehicle, [row]);
  for (const own of trips.values()) {
    const answered = trips.size === 1 ? answers.latestReading : undefined;
    const latest = countBack(own, answered && storeDistance(answered, distanceUnit));
    if (trips.size === 1) questions.latestReading = latest;
  }
  await pace(1);
  const { currency, currencies } = convertCurrencies(rows, answers, usual);

  const hasNoDates = parts.every(
    ({ part }) => (part.columns.date ?? part.columns.day) === undefined,
  );
  const lacksRate = currencies.some((code) => !answers.rates?.[code]);
  const lacks = hasNoDates
    ? 'dateColumn'
    : openOrders && !answers.dateOrder
      ? 'dateOrder'
      : lacksRate
        ? 'rate'
        : null;
  return {
    questions: { ...questions, currencies },
    lacks,
    currency,
    distanceUnit,
    volumeUnit,
    rows,
    skipped,
    unreadColumns: [
      ...new Set(
        parts.flatMap(
          ({ part }) =>
            part.unread?.flatMap((column) => part.headers[column]?.slice(0, 60) || []) ?? [],
        ),
      ),
    ],
  };
}
