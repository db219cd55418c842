// Plain arithmetic instead of luxon: these run per entry, and the phone's engine has no JIT.

export const MINUTE = 60_000;
export const HOUR = 3_600_000;
export const DAY = 86_400_000;

/** A calendar day as YYYY-MM-DD. */
export type Day = string;

/** An instant in epoch milliseconds, and the UTC offset in minutes of the place it happened. */
export interface Moment {
  dateTime: number;
  utcOffset: number;
}

/** Local times from `from` up to, but not including, `to`. */
export interface TimeRange {
  from: number;
  to: number;
}

export const ALL_TIME: TimeRange = { from: -Infinity, to: Infinity };

/** The wall clock where it happened, as milliseconds to be read in UTC. */
export function localTimeOf({ dateTime, utcOffset }: Moment): number {
  return dateTime + utcOffset * MINUTE;
}

export function isWithin(localTime: number, { from, to }: TimeRange): boolean {
  return localTime >= from && localTime < to;
}

export function dayNumberOf(localTime: number): number {
  return Math.floor(localTime / DAY);
}

/** Months since January of year 0. */
export function monthOf(localTime: number): number {
  const date = new Date(localTime);
  return date.getUTCFullYear() * 12 + date.getUTCMonth();
}

export function monthRange(month: number, count = 1): TimeRange {
  const year = Math.floor(month / 12);
  return { from: Date.UTC(year, month % 12), to: Date.UTC(year, (month % 12) + count) };
}

export function dayOf(localTime: number): Day {
  return new Date(localTime).toISOString().slice(0, 10);
}

/** HH:mm */
export function clockOf(localTime: number): string {
  return new Date(localTime).toISOString().slice(11, 16);
}

/** The local time of a day and an HH:mm clock, or null if there is none, as on 30 February. */
export function parseLocalTime(day: Day, clock = '00:00'): number | null {
  if (!/^\d{4}-\d\d-\d\d$/.test(day) || !/^\d\d:\d\d$/.test(clock)) return null;
  const localTime = Date.parse(`${day}T${clock}:00Z`);
  return !Number.isNaN(localTime) && dayOf(localTime) === day ? localTime : null;
}

/** An instant as seen in the device's time zone. */
export function momentAt(instant: number): Moment {
  return { dateTime: instant, utcOffset: 0 - Math.round(new Date(instant).getTimezoneOffset()) };
}

/** A wall clock in the device's time zone. It reads back unchanged even in a skipped hour. */
export function momentOfLocalTime(localTime: number): Moment {
  const nearby = localTime - momentAt(localTime).utcOffset * MINUTE;
  const { utcOffset } = momentAt(nearby);
  return { dateTime: localTime - utcOffset * MINUTE, utcOffset };
}

export function today(now: number): Day {
  return dayOf(localTimeAt(now));
}

/** The wall clock of an instant in the device's time zone. */
export function localTimeAt(instant: number): number {
  return localTimeOf(momentAt(instant));
}

export function dayOfMonth(localTime: number): number {
  return new Date(localTime).getUTCDate();
}

/** On `day` of that month, or on its last day if it is shorter. */
export function addMonths(localTime: number, months: number, day = dayOfMonth(localTime)): number {
  const { from, to } = monthRange(monthOf(localTime) + months);
  return Math.min(from + (day - 1) * DAY, to - DAY) + localTime - dayNumberOf(localTime) * DAY;
}
