import { emissionOf } from '@/domain/emissions';
import type { Neighbours } from '@/domain/entryWarnings';
import type { Entry, Receipt } from '@/domain/entry';
import { isFill } from '@/domain/entry';
import type { Db } from './database';
import { deleteRecords, listOf, saveRecords } from './records';
import type { Store } from './store';
import { readFactors } from './tariffs';

export function readEntries(db: Db, ids: readonly string[]): Promise<Entry[]> {
  return db.selectFrom('Entry').selectAll().where('id', 'in', listOf(ids)).execute();
}

export async function readEntry(db: Db, id: string): Promise<Entry | null> {
  return (await readEntries(db, [id]))[0] ?? null;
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

/** Applies one change to several entries, all or nothing. */
export async function changeEntries(
  { db, now }: Store,
  ids: readonly string[],
  change: (entry: Entry) => Entry,
): Promise<void> {
  await db.transaction().execute(async (trx) => {
    await writeEntries(trx, (await readEntries(trx, ids)).map(change), now());
  });
}

/** What it takes to bring deleted entries back. */
export interface DeletedEntries {
  entries: Entry[];
  receipts: Receipt[];
}

/** Leaves the receipts' files, so that the deletion can be undone. */
export function deleteEntries({ db, now }: Store, ids: readonly string[]): Promise<DeletedEntries> {
  return db.transaction().execute(async (trx) => {
    const deleted = {
      entries: await readEntries(trx, ids),
      receipts: await readReceipts(trx, ids),
    };
    await deleteRecords(trx, 'Entry', ids, now());
    return deleted;
  });
}

export async function restoreEntries({ db, now }: Store, deleted: DeletedEntries): Promise<void> {
  await db.transaction().execute(async (trx) => {
    await saveRecords(trx, 'Entry', deleted.entries, now());
    await saveRecords(trx, 'Receipt', deleted.receipts, now());
  });
}

export async function saveEntry({ db, now }: Store, entry: Entry): Promise<void> {
  await db.transaction().execute((trx) => writeEntries(trx, [entry], now()));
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
