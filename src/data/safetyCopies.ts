import { sql } from 'kysely';
import type { Db } from './database';
import { deviceValue } from './deviceState';
import { dumpTables } from './rawDump';
import type { Store } from './store';
import { pathsOf, removeUnusedFiles, storeFile } from './storedFiles';

/** All rows in one file. Photos and receipts never change, so naming them here keeps them. */
export interface SafetyCopy {
  dump: string;
  files: string[];
  takenAt: number;
  before: 'replace' | 'merge' | 'migration' | 'return';
}

const KEPT = 3;
const copies = deviceValue<SafetyCopy[]>('safetyCopies');

/** Newest first. */
export async function listSafetyCopies(db: Db): Promise<SafetyCopy[]> {
  return (await copies.read(db)) ?? [];
}

async function usedFiles(db: Db): Promise<string[]> {
  const { rows } = await sql<{
    filePath: string;
  }>`select filePath from VehiclePhoto union select filePath from Receipt`.execute(db);
  return pathsOf(rows);
}

const filesOf = (copy: SafetyCopy): string[] => [copy.dump, ...copy.files];

/** Takes a safety copy and makes the change, both in one transaction. An empty log needs no copy. */
export async function withSafetyCopy(
  store: Store,
  before: SafetyCopy['before'],
  change: (trx: Db) => Promise<void>,
): Promise<void> {
  const perhapsUnused: string[] = [];
  try {
    await store.db.transaction().execute(async (trx) => {
      const { rows } =
        await sql`select 1 from Vehicle union all select 1 from Tariff limit 1`.execute(trx);
      if (rows.length > 0) {
        const dump = await storeFile(store, await dumpTables(trx), 'json');
        perhapsUnused.push(dump);
        const all = [
          { dump, files: await usedFiles(trx), takenAt: store.now(), before },
          ...(await listSafetyCopies(trx)),
        ];
        for (const old of all.slice(KEPT)) perhapsUnused.push(...filesOf(old));
        await copies.write(trx, all.slice(0, KEPT));
      }
      await change(trx);
    });
  } finally {
    await removeUnusedFiles(store, perhapsUnused);
  }
}

export async function deleteSafetyCopies(store: Store): Promise<void> {
  const all = await listSafetyCopies(store.db);
  await copies.clear(store.db);
  await removeUnusedFiles(store, all.flatMap(filesOf));
}

/** The bytes that deleting the copies would free. */
export async function safetyCopyBytes({ db, files }: Store): Promise<number> {
  const held = new Set((await listSafetyCopies(db)).flatMap(filesOf));
  for (const name of await usedFiles(db)) held.delete(name);
  if (held.size === 0) return 0;
  return (await files.list()).reduce((sum, { name, size }) => sum + (held.has(name) ? size : 0), 0);
}
