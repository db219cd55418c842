import { LIMITS } from '../limits';
import type { Reminder, ReminderKind } from '../reminder';
import { REMINDER_HOUR } from '../reminderDue';
import { addMonths, clockOf, DAY, dayOf, localTimeAt, momentOfLocalTime } from '../time';
import type { DistanceUnit } from '../units';
import { FieldReader } from './FieldReader';
import type { FieldText } from './fieldText';
import type { Parsed } from './problem';

type TextName =
  | 'title'
  | 'day'
  | 'clock'
  | 'odometer'
  | 'repeatMonths'
  | 'repeatDistance'
  | 'noticeDays'
  | 'note';

export interface ReminderForm extends Record<TextName, string> {
  kind: ReminderKind;
  repeatFrom: Reminder['repeatFrom'];
}

export interface ReminderContext {
  /** The stored reminder, or a blank one. Its title stands in for an empty one. */
  base: Reminder;
  unit: DistanceUnit;
  write: FieldText;
  now: number;
}

export function reminderToForm({ base, unit, write }: ReminderContext): ReminderForm {
  const time = base.fireAt === null ? null : localTimeAt(base.fireAt);
  return {
    kind: base.kind,
    title: base.title,
    day: time === null ? '' : dayOf(time),
    clock: clockOf(time ?? REMINDER_HOUR),
    odometer: write.distance(base.dueOdometerKm, unit),
    repeatMonths: write.number(base.repeatMonths),
    repeatDistance: write.distance(base.repeatKm, unit),
    repeatFrom: base.repeatFrom,
    noticeDays: write.number(base.noticeDays),
    note: base.note ?? '',
  };
}

export function parseReminderForm(form: ReminderForm, context: ReminderContext): Parsed<Reminder> {
  const { base, unit, now } = context;
  const read = new FieldReader<TextName>(form);
  const opened = reminderToForm(context);
  const keepsTime = form.day === opened.day && form.clock === opened.clock;
  const time = read.isEmpty('day') ? null : read.localTime('day', 'clock');
  const fireAt = keepsTime ? base.fireAt : time && momentOfLocalTime(time).dateTime;
  if (!keepsTime && fireAt !== null && fireAt <= now) read.reject('day', { code: 'notFuture' });
  if (read.isEmpty('day') && read.isEmpty('odometer'))
    read.reject('day', { code: 'needsDateOrDistance' });
  const dueOdometerKm = read.metres('odometer', unit);
  const isMoved = !keepsTime || form.odometer !== opened.odometer;
  const reminder: Reminder = {
    ...base,
    kind: form.kind,
    title: read.text('title') ?? base.title,
    fireAt,
    dueOdometerKm,
    repeatMonths: read.whole('repeatMonths', LIMITS.months) || null,
    repeatKm: read.metres('repeatDistance', unit) || null,
    repeatFrom: form.repeatFrom,
    noticeDays: read.whole('noticeDays', LIMITS.noticeDays) || null,
    note: read.text('note', LIMITS.noteLength),
    ...(isMoved && { anchorDay: null, snoozedUntil: null, state: 'notScheduled' }),
  };
  return read.finish(() => reminder);
}

export const PRESETS = ['inspection', 'oil', 'tires'] as const;
/** 15,000 km, or 10,000 miles. */
export const OIL_INTERVAL = { km: 15_000_000, mi: 16_093_440 };
const [APRIL, OCTOBER] = [3, 9];

/** The fields of a usual reminder, counted from today and the last reading. */
export function presetFields(
  preset: (typeof PRESETS)[number],
  { now, unit, write }: ReminderContext,
  odometer: number | null,
): Partial<ReminderForm> {
  const today = localTimeAt(now);
  const plain = { kind: preset, odometer: '', repeatDistance: '', repeatFrom: 'done' } as const;
  switch (preset) {
    case 'inspection':
      return { ...plain, day: dayOf(addMonths(today, 24)), repeatMonths: '24', noticeDays: '30' };
    case 'oil':
      return {
        ...plain,
        day: dayOf(addMonths(today, 12)),
        odometer: write.distance(odometer && odometer + OIL_INTERVAL[unit], unit),
        repeatMonths: '12',
        repeatDistance: write.distance(OIL_INTERVAL[unit], unit),
        noticeDays: '14',
      };
    case 'tires': {
      const year = new Date(today).getUTCFullYear();
      const changes = [APRIL, OCTOBER, APRIL + 12].map((month) => Date.UTC(year, month, 15));
      const next = changes.find((day) => day > today) ?? today + DAY;
      return { ...plain, day: dayOf(next), repeatMonths: '6', repeatFrom: 'due', noticeDays: '14' };
    }
  }
}
