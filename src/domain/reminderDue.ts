import { type Driving, expectedAt } from './figures/driving';
import type { Reminder } from './reminder';
import {
  addMonths,
  DAY,
  dayNumberOf,
  dayOfMonth,
  HOUR,
  localTimeAt,
  momentOfLocalTime,
} from './time';

export interface Due {
  reminder: Reminder;
  /** The date, or the day on which the distance is expected, whichever comes first. */
  at: number | null;
  isPredicted: boolean;
  /** Negative once it is passed. */
  metresLeft: number | null;
  /** `soon` is within the advance notice, or past the expected day without a reading to prove it. */
  status: 'upcoming' | 'soon' | 'due' | 'snoozed' | 'done';
}

export interface Alarm {
  id: string;
  at: number;
  due: Due;
  isNotice: boolean;
}

export const REMINDER_HOUR = 9 * HOUR;
const FARTHEST_PREDICTION = 20 * 365 * DAY;
const NOTICE = ' notice';

const instantOf = (localTime: number): number => momentOfLocalTime(localTime).dateTime;

/** The same time on the clock, also across daylight saving. */
export function daysLater(instant: number, days: number): number {
  return instantOf(localTimeAt(instant) + days * DAY);
}

/** A reminder names a value of the odometer that was fitted when it was last saved. */
function onTodaysOdometer(reminder: Reminder, { replacements }: Driving, now: number): Reminder {
  const since = replacements.filter(({ at }) => at > reminder.updatedAt && at <= now);
  if (since.length === 0 || reminder.dueOdometerKm === null || reminder.state === 'done')
    return reminder;
  const drop = since.reduce((sum, replacement) => sum + replacement.drop, 0);
  return { ...reminder, dueOdometerKm: Math.max(0, reminder.dueOdometerKm - drop) };
}

export function dueOf(stored: Reminder, driving: Driving | null, now: number): Due {
  const reminder = driving ? onTodaysOdometer(stored, driving, now) : stored;
  const { fireAt, dueOdometerKm, noticeDays, snoozedUntil } = reminder;
  const byDistance = driving !== null && dueOdometerKm !== null;
  const metresLeft = byDistance ? dueOdometerKm - driving.odometer : null;
  const isReached = metresLeft !== null && metresLeft <= 0;
  const expected = byDistance && !isReached ? expectedAt(driving, dueOdometerKm) : null;
  const predicted =
    expected !== null && expected < now + FARTHEST_PREDICTION
      ? instantOf(dayNumberOf(localTimeAt(expected)) * DAY + REMINDER_HOUR)
      : null;
  const isPredicted = predicted !== null && predicted < (fireAt ?? Infinity);
  const at = isPredicted ? predicted : fireAt;

  const status = (): Due['status'] => {
    if (reminder.state === 'done') return 'done';
    if (snoozedUntil !== null && snoozedUntil > now) return 'snoozed';
    if (isReached || (fireAt !== null && fireAt <= now)) return 'due';
    return at !== null && daysLater(at, -(noticeDays ?? 0)) <= now ? 'soon' : 'upcoming';
  };
  return { reminder, at, isPredicted, metresLeft, status: status() };
}

/** Past ones too. A reminder's own alarm carries its id. */
export function alarmsOf(due: Due): Alarm[] {
  const { id, noticeDays, snoozedUntil, fireAt } = due.reminder;
  if (due.status === 'done') return [];
  const isReached = due.metresLeft !== null && due.metresLeft <= 0;
  const times = isReached ? [] : [due.at, due.isPredicted ? fireAt : null];
  const notice =
    !isReached && due.at !== null && noticeDays ? daysLater(due.at, -noticeDays) : null;
  const afterSnooze = (at: number | null): at is number => at !== null && at > (snoozedUntil ?? 0);
  const own = [snoozedUntil, ...times.filter(afterSnooze)].filter((at) => at !== null);
  return [
    ...own.map((at, index) => ({
      id: index === 0 ? id : `${id} ${index}`,
      at,
      due,
      isNotice: false,
    })),
    ...[notice].filter(afterSnooze).map((at) => ({ id: id + NOTICE, at, due, isNotice: true })),
  ];
}

export function reminderIdOf(alarmId: string): string {
  return alarmId.split(' ')[0] ?? alarmId;
}

/** What follows a repeating reminder once it is done. Null if it does not repeat. */
export function nextReminder(
  reminder: Reminder,
  done: { at: number; odometer: number | null },
): Reminder | null {
  const { fireAt, dueOdometerKm, repeatMonths, repeatKm, repeatFrom } = reminder;
  if (!repeatMonths && !repeatKm) return null;
  const dueTime = fireAt === null ? null : localTimeAt(fireAt);
  const keepsDate = repeatFrom === 'due' && dueTime !== null;
  const doneTime =
    dayNumberOf(localTimeAt(done.at)) * DAY + (dueTime === null ? REMINDER_HOUR : dueTime % DAY);
  const anchorDay = keepsDate ? (reminder.anchorDay ?? dayOfMonth(dueTime)) : null;
  let time = keepsDate ? dueTime : doneTime;
  if (repeatMonths) {
    do time = addMonths(time, repeatMonths, anchorDay ?? undefined);
    while (time <= doneTime);
  }
  const from =
    repeatFrom === 'due' ? (dueOdometerKm ?? done.odometer) : (done.odometer ?? dueOdometerKm);
  // The id follows from the last, so two phones that both mark it done set the same next one.
  const [series, count = '0'] = reminder.id.split('+');
  return {
    ...reminder,
    id: `${series}+${Number(count) + 1}`,
    fireAt: repeatMonths ? instantOf(time) : null,
    dueOdometerKm: repeatKm ? (from ?? 0) + repeatKm : null,
    anchorDay,
    snoozedUntil: null,
    notificationId: null,
    state: 'notScheduled',
  };
}
