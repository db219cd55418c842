import type { ExpenseType } from '@/domain/entry';
import { fold } from '@/domain/fold';
import type { DistanceUnit, VolumeUnit } from '@/domain/units';
import type { Vehicle } from '@/domain/vehicle';

export interface Row {
  line: number;
  cells: string[];
  /** For one of several entries that a line holds. */
  texts?: Refinement;
}

export interface Sheet {
  name: string;
  rows: Row[];
}

/** What a column can mean. Every source comes down to texts under these names. */
export type Role =
  | 'date'
  | 'time'
  | 'day'
  | 'month'
  | 'year'
  | 'hour'
  | 'minute'
  | 'utcOffset'
  | 'odometer'
  | 'trip'
  | 'distanceUnit'
  | 'oldOdometer'
  | 'quantity'
  | 'unit'
  | 'unitPrice'
  | 'total'
  | 'fee'
  | 'currency'
  | 'foreignCurrency'
  | 'foreignTotal'
  | 'rate'
  | 'type'
  | 'fuel'
  | 'full'
  | 'partial'
  | 'missed'
  | 'title'
  | 'note'
  | 'place'
  | 'vehicle'
  | 'socStart'
  | 'socEnd'
  | 'solarShare'
  | 'chargeKind'
  | 'tariff'
  | 'monthlyTotal'
  | 'estimated'
  | 'co2'
  | 'co2PerUnit'
  | 'tireSet'
  | 'coversMonths'
  | 'confirmed';

export type Mapping = Partial<Record<Role, number>>;

export type SkipReason =
  | 'date'
  | 'number'
  | 'flag'
  | 'unit'
  | 'limit'
  | 'noValues'
  | 'extraCells'
  | 'sum'
  | 'header'
  | 'duplicate'
  | 'template'
  | 'trip'
  | 'notAnEntry'
  | 'purchase'
  | 'sale'
  | 'notChosen';

/** Texts that replace a row's cells, and what the source knows about the row besides. */
export type Refinement = Partial<Record<Role, string>> & { skip?: SkipReason; isIncome?: boolean };

/** A table within a file. */
export interface Part {
  headers: string[];
  rows: Row[];
  columns: Mapping;
  /** What its rows are. An expense type stands where the row names none. Without it, the values tell. */
  holds?: 'fuel' | 'charge' | ExpenseType;
  /** `cell` takes a role or a column. */
  refine?: (cell: (column: Role | number) => string) => Refinement;
  distanceUnit?: DistanceUnit;
  /** `gallon` leaves open which. */
  volumeUnit?: VolumeUnit | 'gallon';
  dateOrder?: 'dmy' | 'mdy';
  /** The source writes 0 for a fill without a price. */
  zeroIsNoPrice?: boolean;
  /** Our own export: nothing is worked out or tidied. */
  isExact?: boolean;
  /** Columns that only restate others. */
  workedOut?: number[];
  /** Columns of a hand-kept sheet whose numbers are left out. */
  unread?: number[];
  /** The headers said too little, so the values chose some columns. */
  isInferred?: boolean;
}

export type VehicleFacts = Partial<
  Pick<Vehicle, 'name' | 'make' | 'model' | 'variant' | 'plate'>
> & {
  /** In the file's volume unit. */
  tank?: string;
};

export interface Content {
  parts: Part[];
  vehicles?: VehicleFacts[];
}

export interface Source {
  id: string;
  name: string;
  /** Null if the rows are not this source's. */
  read: (rows: Row[], sheetName: string) => Content | null;
}

export type Table = Pick<Part, 'headers' | 'rows'>;

/** The tables under title rows. `titleOf` gives a name for a row that starts one. */
export function sectionsOf(
  rows: Row[],
  titleOf: (firstCell: string) => string | undefined,
): Map<string, Table> {
  const sections = new Map<string, Table>();
  let [current, needsHeader]: [Table | undefined, boolean] = [undefined, false];
  for (const row of rows) {
    const title = row.cells.some((cell, index) => index > 0 && cell)
      ? undefined
      : titleOf(row.cells[0] ?? '');
    if (title !== undefined) {
      current = sections.get(title) ?? { headers: [], rows: [] };
      sections.set(title, current);
    } else if (current && needsHeader) current.headers = row.cells;
    else current?.rows.push(row);
    needsHeader = title !== undefined;
  }
  return sections;
}

export const NO_TABLE: Table = { headers: [], rows: [] };
const HEADER_WITHIN = 30;

/** The table under the first early row whose cells, folded and joined by "|", match. */
export function tableUnder(rows: Row[], header: RegExp): Table | null {
  const index = rows
    .slice(0, HEADER_WITHIN)
    .findIndex(({ cells }) => header.test(fold(cells.join('|').slice(0, 2000))));
  return index < 0 ? null : { headers: rows[index]?.cells ?? [], rows: rows.slice(index + 1) };
}

export function columnNamed({ headers }: Table, name: RegExp): number {
  return headers.findIndex((header) => name.test(fold(header.slice(0, 100))));
}

/** Patterns are tried on lower-case headers without accents. */
export function named(
  table: Table,
  names: Partial<Record<Role, RegExp>>,
): Table & Pick<Part, 'columns'> {
  const found = Object.entries(names).map(
    ([role, name]) => [role, columnNamed(table, name)] as const,
  );
  return { ...table, columns: Object.fromEntries(found.filter(([, column]) => column >= 0)) };
}

/** Each row of a small table, as a way to look up its cells by header. */
export function recordsOf(table: Table = NO_TABLE): ((name: RegExp) => string | undefined)[] {
  return table.rows.slice(0, 1000).map(
    ({ cells }) =>
      (name) =>
        cells[columnNamed(table, name)] || undefined,
  );
}

/** Rows that are no entries, so that they are listed all the same. */
export function listedOnly(table: Table = NO_TABLE, skip: SkipReason): Part {
  return { ...table, columns: {}, refine: () => ({ skip }) };
}
