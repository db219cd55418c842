import { sql } from 'kysely';
import type { Settings } from '@/domain/settings';
import type { Db } from './database';
import { upsertRows } from './records';
import type { Store } from './store';

export async function readSettings(db: Db): Promise<Settings> {
  const { id, ...settings } = await db.selectFrom('Settings').selectAll().executeTakeFirstOrThrow();
  return settings;
}

/** Stores `initial` at first launch only. */
export async function ensureSettings(db: Db, initial: Settings): Promise<void> {
  const present = await db.selectFrom('Settings').select('id').executeTakeFirst();
  if (!present) await upsertRows(db, 'Settings', [{ id: 1, ...initial }]);
}

export async function changeSettings({ db, now }: Store, change: Partial<Settings>): Promise<void> {
  await db
    .updateTable('Settings')
    .set({ ...change, updatedAt: now() })
    .execute();
}

/** Whether any amount is stored that another currency would relabel. */
export async function hasAmounts(db: Db): Promise<boolean> {
  const { rows } = await sql<{ found: number }>`
    select exists (select 1 from Entry) or exists (select 1 from Tariff)
      or exists (select 1 from RecurringCost)
      or exists (select 1 from Vehicle where purchasePrice is not null) as found`.execute(db);
  return rows[0]?.found === 1;
}
