import { sql } from 'kysely';
import { RECORD_TABLES } from '@/domain/records';
import { today } from '@/domain/time';
import type { BackupFolder } from '@/platform/backupFolder';
import { BACKUP_PREFIX, backupDocument } from './backup';
import { automaticBackups, lastBackupAt } from './backupNeed';
import type { Store } from './store';

const PREFIX = `${BACKUP_PREFIX}auto-`;
const KEPT = 5;

/** At most once a day, and only after a change. It tells whether it tried. */
export async function backUpAutomatically(store: Store, { add }: BackupFolder): Promise<boolean> {
  const { db } = store;
  const now = store.now();
  const state = await automaticBackups.read(db);
  if (!state || state.hasFailed || today(state.lastAt) === today(now)) return false;
  const changes = RECORD_TABLES.map(
    (table) => sql`select 1 from ${sql.id(table)} where updatedAt > ${state.lastAt}`,
  );
  const { rows } = await sql`${sql.join(changes, sql` union all `)}
    union all select 1 from Tombstone where deletedAt > ${state.lastAt} limit 1`.execute(db);
  if (rows.length === 0) return false;
  const hasFailed = await add(
    state.folder,
    backupDocument(store, { withFiles: true, prefix: PREFIX }),
    PREFIX,
    KEPT,
  ).then(
    () => false,
    () => true,
  );
  await automaticBackups.write(db, { ...state, lastAt: now, hasFailed });
  if (!hasFailed) await lastBackupAt.write(db, now);
  return true;
}
