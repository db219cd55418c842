import { sql } from 'kysely';
import type { Db } from '../database';
import { initial } from './001-initial';

/** Forward only. A released migration never changes. */
const MIGRATIONS = [initial];

export class NewerDatabaseError extends Error {}

export async function migrate(db: Db, migrations = MIGRATIONS): Promise<void> {
  const { rows } = await sql<{ user_version: number }>`pragma user_version`.execute(db);
  const version = rows[0]?.user_version ?? 0;
  if (version > migrations.length) throw new NewerDatabaseError(`Schema version ${version}`);
  if (version === migrations.length) return;

  await db.transaction().execute(async (trx) => {
    for (const statement of migrations.slice(version).flat()) await sql.raw(statement).execute(trx);
    await sql`pragma user_version = ${sql.lit(migrations.length)}`.execute(trx);
  });
}
