import { sql } from 'kysely';
import type { Entry } from '@/domain/entry';
import { instalmentsUpTo, type RecurringCost } from '@/domain/recurringCost';
import { today } from '@/domain/time';
import type { Db } from './database';
import { deviceValue } from './deviceState';
import { deleteRecords, listOf, saveRecords, upsertRows } from './records';
import type { Store } from './store';

/** Set by a restore: the backup may be old, and its costs may have ended since. */
export const catchUpNeedsConsent = deviceValue<true>('catchUpNeedsConsent');

export function listRecurringCosts(db: Db): Promise<RecurringCost[]> {
  return db.selectFrom('RecurringCost').selectAll().orderBy('startsOn').orderBy('id').execute();
}

/** Those that are due and have been neither posted nor deleted. */
export async function missingInstalments(db: Db, now: number): Promise<Entry[]> {
  const costs = await db
    .selectFrom('RecurringCost')
    .innerJoin('Vehicle', 'Vehicle.id', 'RecurringCost.vehicleId')
    .selectAll('RecurringCost')
    .select('soldOn')
    .execute();
  const day = today(now);
  const due = costs.flatMap(({ soldOn, ...cost }) =>
    instalmentsUpTo(cost, soldOn && soldOn < day ? soldOn : day),
  );
  if (due.length === 0) return [];
  const ids = listOf(due.map(({ id }) => id));
  const { rows } = await sql<{ id: string }>`
    select id from Entry where id in ${ids} union all select id from Tombstone where id in ${ids}`.execute(
    db,
  );
  const known = new Set(rows.map(({ id }) => id));
  return due.filter(({ id }) => !known.has(id));
}

async function post(trx: Db, now: number): Promise<number> {
  const missing = await missingInstalments(trx, now);
  if (missing.length > 0 && (await catchUpNeedsConsent.read(trx))) return 0;
  await catchUpNeedsConsent.clear(trx);
  await upsertRows(trx, 'Entry', missing);
  return missing.length;
}

/** Returns how many it posted. */
export async function postInstalments({ db, now }: Store): Promise<number> {
  // Most starts have nothing to post, and must not fail on a full disk.
  const isIdle =
    (await missingInstalments(db, now())).length === 0 && !(await catchUpNeedsConsent.read(db));
  return isIdle ? 0 : db.transaction().execute((trx) => post(trx, now()));
}

/** The owner's answer after a restore. Declined instalments count as deleted. */
export async function answerCatchUp({ db, now }: Store, posts: boolean): Promise<void> {
  await db.transaction().execute(async (trx) => {
    const missing = await missingInstalments(trx, now());
    await catchUpNeedsConsent.clear(trx);
    await upsertRows(trx, 'Entry', missing);
    // As of their due time, so that an instalment which the owner edited elsewhere survives a merge.
    if (!posts)
      await deleteRecords(
        trx,
        'Entry',
        missing.map(({ id }) => id),
        0,
      );
  });
}

export async function saveRecurringCost({ db, now }: Store, cost: RecurringCost): Promise<void> {
  await db.transaction().execute(async (trx) => {
    // What fell due before the edit is posted at the old amount.
    await post(trx, now());
    await saveRecords(trx, 'RecurringCost', [cost], now());
    await post(trx, now());
  });
}

/** Its posted instalments stay. */
export async function deleteRecurringCost({ db, now }: Store, id: string): Promise<void> {
  await db.transaction().execute((trx) => deleteRecords(trx, 'RecurringCost', [id], now()));
}
