import { createDb } from '@/data/database';
import { migrate } from '@/data/migrations/migrate';
import { ensureSettings } from '@/data/settings';
import type { Store } from '@/data/store';
import { regionalSettings } from '@/domain/settings';
import type { Connection } from '@/platform/database.types';
import type { FileStore } from '@/platform/files.types';
import { randomUUID } from 'node:crypto';
import { memoryConnection } from '../scripts/memoryConnection';
import { type Seed, seed } from './seed';

export function emptyConnection(): Connection {
  return memoryConnection((globalThis as any).sqlite3);
}

export function memoryFiles(): FileStore {
  const stored = new Map<string, Uint8Array<ArrayBuffer>>();
  return {
    write: async (name, bytes) => void stored.set(name, bytes.slice()),
    read: async (name) => stored.get(name) ?? Promise.reject(new Error(`No file ${name}`)),
    remove: async (name) => void stored.delete(name),
    list: async () => [...stored].map(([name, { length }]) => ({ name, size: length })),
  };
}

export type TestStore = Store & { clock: { now: number } };

/** A migrated database on real SQLite, with a clock that the test moves. */
export async function openTestStore(
  rows: Seed = {},
  connection = emptyConnection(),
): Promise<TestStore> {
  const db = createDb(connection);
  const clock = { now: Date.UTC(2026, 5, 15, 10) };
  const store = { db, files: memoryFiles(), clock, now: () => clock.now, newId: randomUUID };
  await migrate(store);
  await ensureSettings(db, regionalSettings('DE', 'EUR'));
  await seed(db, rows);
  return store;
}
