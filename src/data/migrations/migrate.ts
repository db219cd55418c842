import { sql } from 'kysely';
import type { Db } from '../database';
import { schemaVersionOf } from '../rawDump';
import { withSafetyCopy } from '../safetyCopies';
import type { Store } from '../store';
import { initial } from './001-initial';

/** Forward only. A released migration never changes. */
export const MIGRATIONS = [initial];

export class NewerDatabaseError extends Error {}

export async function runMigrations(trx: Db, migrations: string[][], from: number): Promise<void> {
  for (const statement of migrations.slice(from).flat()) await sql.raw(statement).execute(trx);
  await sql`pragma user_version = ${sql.lit(migrations.length)}`.execute(trx);
}

export async function migrate(store: Store, migrations = MIGRATIONS): Promise<void> {
  const version = await schemaVersionOf(store.db);
  if (version > migrations.length) throw new NewerDatabaseError(`Schema version ${version}`);
  if (version === migrations.length) return;
  const run = (trx: Db): Promise<void> => runMigrations(trx, migrations, version);
  await (version === 0
    ? store.db.transaction().execute(run)
    : withSafetyCopy(store, 'migration', run));
}
