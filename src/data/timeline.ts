import { type RawBuilder, sql } from 'kysely';
import { type Entry, ENTRY_TYPES, type EntryType } from '@/domain/entry';
import { DAY, localTimeOf, monthOf, monthRange } from '@/domain/time';
import type { Db } from './database';
import { listOf } from './records';

export interface TimelineFilter {
  vehicleId: string;
  types: EntryType[];
  search: string;
  /** The types whose name holds the search text. */
  namedTypes: EntryType[];
}

// prettier-ignore
const SHOWN = [
  'id', 'type', 'dateTime', 'utcOffset', 'odometerKm', 'quantity', 'quantityEstimated', 'unit',
  'totalCost', 'fuelType', 'fullFill', 'monthlyTotal', 'tireSet', 'foreignCurrency', 'foreignTotal',
  'missedPrevious', 'replacedOdometerKm', 'place', 'note',
] as const;

export type TimelineEntry = Pick<Entry, (typeof SHOWN)[number]>;

export interface TimelinePage {
  entries: TimelineEntry[];
  /** Cents by month, of all that the filter matches. Null where nothing has a price. */
  monthTotals: Record<number, number | null>;
}

/** The first page is short, to show soon. Later ones are longer, since a write rereads them all. */
export function pageSizeAt(offset: number): number {
  return offset === 0 ? 50 : 200;
}

function holds(column: 'note' | 'place', text: string): RawBuilder<boolean> {
  // GLOB with a class per letter, since LIKE ignores case only in ASCII.
  const letters = [...text].map((letter) => {
    const cases = new Set([letter, letter.toLowerCase(), letter.toUpperCase()]);
    return letter === '^'
      ? letter
      : `[${[...cases].filter((one) => one.length === letter.length).join('')}]`;
  });
  // LIKE is about twice as quick, so it sifts first.
  const roughly = `%${text.replace(/[^a-zA-Z0-9]/gu, '_')}%`;
  return sql`(${sql.id(column)} like ${roughly} and ${sql.id(column)} glob ${`*${letters.join('')}*`})`;
}

function matches({ vehicleId, types, search, namedTypes }: TimelineFilter): RawBuilder<boolean> {
  const spellings = new Set([search, search.replace(/ss/gi, 'ß'), search.replace(/ß/g, 'ss')]);
  const hits = [...spellings].flatMap((text) => [holds('note', text), holds('place', text)]);
  const ofType = types.length > 0 ? sql`and type in (${sql.join(types)})` : sql``;
  const withText = search
    ? sql`and (${sql.join(hits, sql` or `)} or type in (${sql.join(namedTypes)}))`
    : sql``;
  return sql`vehicleId = ${vehicleId} ${ofType} ${withText}`;
}

export async function readTimelinePage(
  db: Db,
  filter: TimelineFilter,
  offset: number,
): Promise<TimelinePage> {
  const matching = db.selectFrom('Entry').where(matches(filter));
  const entries = await matching
    .select(SHOWN)
    .orderBy('dateTime', 'desc')
    .orderBy('odometerKm', 'desc')
    .limit(pageSizeAt(offset))
    .offset(offset)
    .execute();
  const months = entries.map((entry) => monthOf(localTimeOf(entry)));
  if (months.length === 0) return { entries, monthTotals: {} };

  const totals = await matching
    .select([
      sql<string>`strftime('%Y-%m', dateTime / 1000.0 + utcOffset * 60, 'unixepoch')`.as('month'),
      sql<number | null>`sum(totalCost)`.as('cents'),
    ])
    .where('dateTime', '>', monthRange(Math.min(...months)).from - DAY)
    .where('dateTime', '<', monthRange(Math.max(...months)).to + DAY)
    .groupBy('month')
    .execute();
  const byMonth = totals.map(
    ({ month, cents }) => [monthOf(Date.parse(`${month}-01`)), cents] as const,
  );
  return {
    entries,
    monthTotals: Object.fromEntries(byMonth.filter(([month]) => months.includes(month))),
  };
}

/** One index lookup per type, however long the log. */
export async function readUsedTypes(db: Db, vehicleId: string): Promise<EntryType[]> {
  const { rows } = await sql<{ value: EntryType }>`
    select value from ${listOf(ENTRY_TYPES)}
    where exists (select 1 from Entry where vehicleId = ${vehicleId} and type = value)`.execute(db);
  return rows.map(({ value }) => value);
}

export async function readMatchingIds(db: Db, filter: TimelineFilter): Promise<string[]> {
  const { packed } = await db
    .selectFrom('Entry')
    .where(matches(filter))
    .select(sql<string>`json_group_array(id)`.as('packed'))
    .executeTakeFirstOrThrow();
  return JSON.parse(packed) as string[];
}
