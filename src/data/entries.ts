import type { Attachment } from '@/domain/attachment';
import { emissionOf } from '@/domain/emissions';
import type { Neighbours } from '@/domain/entryWarnings';
import { type Entry, isFill, type Receipt } from '@/domain/entry';
import type { Db } from './database';
import { dropDrafts } from './drafts';
import { batches, deleteRecords, listOf, saveRecords } from './records';
import { readEntries } from './snapshot';
import type { Store } from './store';
import { pathsOf, removeUnusedFiles } from './storedFiles';
import { readFactors } from './tariffs';

export async function readEntry(db: Db, id: string): Promise<Entry | null> {
  return (await db.selectFrom('Entry').selectAll().where('id', '=', id).executeTakeFirst()) ?? null;
}

export function readReceipts(db: Db, entryIds: readonly string[]): Promise<Receipt[]> {
  return db
    .selectFrom('Receipt')
    .selectAll()
    .where('entryId', 'in', listOf(entryIds))
    .orderBy('updatedAt')
    .orderBy('id')
    .execute();
}

/** Stores the owner's entries within a transaction, each with its CO₂ as known today. */
export async function writeEntries(trx: Db, entries: readonly Entry[], now: number): Promise<void> {
  const factors = await readFactors(trx);
  const withEmissions = entries.map((entry) =>
    isFill(entry.type) ? { ...entry, co2Kg: emissionOf(entry, factors) } : entry,
  );
  await saveRecords(trx, 'Entry', withEmissions, now);
}

/** Applies one change to several entries, all or nothing, and returns them as they were. */
export function changeEntries(
  { db, now }: Store,
  ids: readonly string[],
  change: (entry: Entry) => Entry,
): Promise<FormerEntries> {
  return db.transaction().execute(async (trx) => {
    const entries = await readEntries(trx, ids);
    for (const some of batches(entries)) await writeEntries(trx, some.map(change), now());
    return { entries, receipts: [] };
  });
}

/** What it takes to bring changed or deleted entries back. */
export interface FormerEntries {
  entries: Entry[];
  receipts: Receipt[];
}

/** Leaves the receipts' files, so that the deletion can be undone. */
export function deleteEntries({ db, now }: Store, ids: readonly string[]): Promise<FormerEntries> {
  return db.transaction().execute(async (trx) => {
    const deleted = {
      entries: await readEntries(trx, ids),
      receipts: await readReceipts(trx, ids),
    };
    await deleteRecords(trx, 'Entry', ids, now());
    return deleted;
  });
}

export async function restoreEntries({ db, now }: Store, deleted: FormerEntries): Promise<void> {
  await db.transaction().execute(async (trx) => {
    for (const some of batches(deleted.entries)) await saveRecords(trx, 'Entry', some, now());
    await saveRecords(trx, 'Receipt', deleted.receipts, now());
  });
}

/** Stores the form's entry with exactly these receipts, and drops its draft. */
export async function saveEntry(
  store: Store,
  entry: Entry,
  receipts: readonly Attachment[] = [],
): Promise<void> {
  const now = store.now();
  const unused = await store.db.transaction().execute(async (trx) => {
    const stored = await readReceipts(trx, [entry.id]);
    const removed = stored.filter(({ id }) => !receipts.some((kept) => kept.id === id));
    const added = receipts.filter(({ id }) => !stored.some((kept) => kept.id === id));
    await writeEntries(trx, [entry], now);
    await deleteRecords(
      trx,
      'Receipt',
      removed.map(({ id }) => id),
      now,
    );
    for (const [index, { id, filePath, mime }] of added.entries()) {
      // A millisecond apart, since they are shown in this order.
      await saveRecords(
        trx,
        'Receipt',
        [{ id, filePath, mime, entryId: entry.id, updatedAt: 0 }],
        now + index,
      );
    }
    return [...pathsOf(removed), ...(await dropDrafts(trx, ({ id }) => id === entry.id))];
  });
  await removeUnusedFiles(store, unused);
}

/** The nearest other entries with a reading, by time. */
export async function readNeighbours(
  db: Db,
  entry: Pick<Entry, 'id' | 'vehicleId' | 'dateTime'>,
): Promise<Neighbours> {
  const others = db
    .selectFrom('Entry')
    .selectAll()
    .where('vehicleId', '=', entry.vehicleId)
    .where('id', '!=', entry.id)
    .where('odometerKm', 'is not', null)
    .limit(1);
  return {
    previous: await others
      .where('dateTime', '<=', entry.dateTime)
      .orderBy('dateTime', 'desc')
      .orderBy('odometerKm', 'desc')
      .executeTakeFirst(),
    next: await others
      .where('dateTime', '>', entry.dateTime)
      .orderBy('dateTime')
      .orderBy('odometerKm')
      .executeTakeFirst(),
  };
}

export async function readLastTariffId(db: Db, vehicleId: string): Promise<string | null> {
  const last = await db
    .selectFrom('Entry')
    .select('tariffId')
    .where('vehicleId', '=', vehicleId)
    .where('tariffId', 'is not', null)
    .orderBy('dateTime', 'desc')
    .limit(1)
    .executeTakeFirst();
  return last?.tariffId ?? null;
}

/** The rate last typed for each foreign currency, the most recent first. */
export function readLastRates(db: Db): Promise<Pick<Entry, 'foreignCurrency' | 'exchangeRate'>[]> {
  return db
    .selectFrom('Entry')
    .select((eb) => ['foreignCurrency', 'exchangeRate', eb.fn.max('updatedAt').as('latest')])
    .where('foreignCurrency', 'is not', null)
    .groupBy('foreignCurrency')
    .orderBy('latest', 'desc')
    .execute();
}
