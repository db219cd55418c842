import type { Reminder, ReminderState } from '@/domain/reminder';
import { type Alarm, alarmsOf, type Due, nextReminder } from '@/domain/reminderDue';
import { HOUR } from '@/domain/time';
import type { Notifier } from '@/platform/notifications.types';
import type { Db } from './database';
import { deleteRecords, saveRecords } from './records';
import type { Store } from './store';

/** iOS keeps 64 pending notifications, and not necessarily the soonest. */
const MOST_PENDING = 60;

export function listReminders(db: Db): Promise<Reminder[]> {
  return db.selectFrom('Reminder').selectAll().orderBy('id').execute();
}

export async function saveReminder({ db, now }: Store, reminder: Reminder): Promise<void> {
  await db.transaction().execute((trx) => saveRecords(trx, 'Reminder', [reminder], now()));
}

export async function deleteReminder({ db, now }: Store, id: string): Promise<void> {
  await db.transaction().execute((trx) => deleteRecords(trx, 'Reminder', [id], now()));
}

/** Marks it done and sets the next one, which it returns. */
export async function completeReminder(
  { db, now }: Store,
  reminder: Reminder,
  done: { at: number; odometer: number | null },
): Promise<Reminder | null> {
  const next = nextReminder(reminder, done);
  const rows = [
    { ...reminder, state: 'done' as const, snoozedUntil: null },
    ...(next ? [next] : []),
  ];
  await db.transaction().execute((trx) => saveRecords(trx, 'Reminder', rows, now()));
  return next;
}

/** The cost of a reminder that was done tells its reading better than the last fill did. */
export async function countFromReading(
  { db, now }: Store,
  id: string,
  odometer: number,
): Promise<void> {
  await db.transaction().execute(async (trx) => {
    const next = await trx
      .selectFrom('Reminder')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirst();
    if (next?.repeatKm && next.repeatFrom === 'done')
      await saveRecords(
        trx,
        'Reminder',
        [{ ...next, dueOdometerKm: odometer + next.repeatKm }],
        now(),
      );
  });
}

export interface AlarmWording {
  channel: string;
  describe: (alarm: Alarm) => { title: string; body: string };
}

/**
 * Makes the system's alarms and the rows' states match `dues`, and tells whether a row changed.
 * All are set anew each time, since Android's list of them can be out of date.
 */
export async function reconcileReminders(
  { db, now }: Store,
  notifier: Notifier,
  dues: readonly Due[],
  wording: AlarmWording,
): Promise<boolean> {
  const alarms = dues.flatMap(alarmsOf).sort((a, b) => a.at - b.at);
  // One that has just fallen due may still be on its way.
  const arriving = alarms.filter(({ at }) => at <= now() && at > now() - HOUR).map(({ id }) => id);
  for (const id of await notifier.pendingIds())
    if (!arriving.includes(id)) await notifier.cancel(id);

  const isAllowed = ['granted', 'inexact'].includes(await notifier.permission());
  const wanted = isAllowed ? alarms.filter(({ at }) => at > now()).slice(0, MOST_PENDING) : [];
  if (wanted.length > 0) await notifier.prepare(wording.channel);
  const scheduled = new Map<Due, string>();
  for (const alarm of wanted) {
    const { id, at, due, isNotice } = alarm;
    // A refused one stays "not scheduled", and must not stop the others.
    const given = await notifier.schedule({ id, at, ...wording.describe(alarm) }).catch(() => null);
    if (given && !(isNotice && scheduled.has(due))) scheduled.set(due, given);
  }

  let hasChanged = false;
  for (const due of dues) {
    const { id, updatedAt } = due.reminder;
    const notificationId = scheduled.get(due) ?? null;
    const state = stateOf(due, notificationId !== null);
    if (state === due.reminder.state && notificationId === due.reminder.notificationId) continue;
    hasChanged = true;
    // This is no edit of the owner's, so `updatedAt` stays, and an edit made meanwhile stands.
    await db
      .updateTable('Reminder')
      .set({ state, notificationId })
      .where('id', '=', id)
      .where('updatedAt', '=', updatedAt)
      .execute();
  }
  return hasChanged;
}

function stateOf({ status, reminder }: Due, isScheduled: boolean): ReminderState {
  if (reminder.state === 'done') return 'done';
  if (status === 'due') return 'fired';
  return isScheduled ? 'scheduled' : 'notScheduled';
}
