import { sql } from 'kysely';
import { DAY } from '@/domain/time';
import type { Db } from './database';
import { deviceValue } from './deviceState';

/** When a backup was last handed to the share sheet or written to the folder. */
export const lastBackupAt = deviceValue<number>('lastBackupAt');
export const backupPromptDismissedAt = deviceValue<number>('backupPromptDismissedAt');
export const automaticBackups = deviceValue<{ folder: string; lastAt: number; hasFailed: boolean }>(
  'automaticBackups',
);

const MANY_ENTRIES = 25;
const LONG_TIME = 90 * DAY;

async function unsavedSince(
  db: Db,
  since: number,
): Promise<{ entries: number; imported: number; oldest: number | null }> {
  const changed = db
    .selectFrom('Entry')
    .select(['importId', 'updatedAt'])
    .where('updatedAt', '>', since)
    .limit(MANY_ENTRIES);
  return db
    .selectFrom(changed.as('changed'))
    .select([
      sql<number>`count(*)`.as('entries'),
      sql<number>`count(importId)`.as('imported'),
      sql<number | null>`min(updatedAt)`.as('oldest'),
    ])
    .executeTakeFirstOrThrow();
}

/** After an import, after many entries, and when any entry has gone unsaved for long. */
export async function isBackupDue(db: Db, now: number): Promise<boolean> {
  const since = Math.max(
    (await lastBackupAt.read(db)) ?? 0,
    (await backupPromptDismissedAt.read(db)) ?? 0,
  );
  const { entries, imported, oldest } = await unsavedSince(db, since);
  return (
    entries >= MANY_ENTRIES || (imported > 0 && since === 0) || now - (oldest ?? now) > LONG_TIME
  );
}
