import { DateTime } from 'luxon';
import { LIMITS } from '@/domain/limits';
import {
  DAY,
  dayOf,
  localTimeOf,
  type Moment,
  momentOfLocalTime,
  parseLocalTime,
} from '@/domain/time';

export type DateOrder = 'dmy' | 'mdy';

const DATE =
  /^(\d{1,4})([./-])(\d{1,2})\2(\d{1,4})(?:[T, ]+(\d{1,2}):(\d\d)(?::\d\d(?:\.\d+)?)? ?([ap]m)?)?(?: Uhr)?$/i;
const WITH_OFFSET = /^\d{4}-\d\d-\d\dT[\d:.]+(Z|[+-]\d\d:?\d\d)$/;
const CENTURY_TURNS_AT = 70;

/** Decided once for the column. Null if day and month could be swapped in every value. */
export function dateOrderOf(texts: readonly string[]): DateOrder | null {
  let [dayFirst, monthFirst, unclear] = [0, 0, 0];
  for (const text of texts) {
    const [, first = '', separator, second = ''] = DATE.exec(text) ?? [];
    if (first === '' || first.length > 2 || Number(first) === Number(second)) continue;
    if (Number(second) > 12) monthFirst++;
    else if (Number(first) > 12 || separator === '.') dayFirst++;
    else unclear++;
  }
  if (dayFirst === monthFirst && dayFirst + unclear > 0) return null;
  return monthFirst > dayFirst ? 'mdy' : 'dmy';
}

/** A date without a time gets noon. */
export function readMoment(text: string, order: DateOrder): Moment | null {
  const moment = WITH_OFFSET.test(text) ? readInstant(text) : readWallClock(asDigits(text), order);
  const year = moment ? new Date(localTimeOf(moment)).getUTCFullYear() : NaN;
  return year >= LIMITS.firstEntryYear && year <= LIMITS.lastYear ? moment : null;
}

const MONTH_NAMES = 'jan|jän feb mar|mär|mrz apr may|mai jun jul aug sep oct|okt nov dec|dez'
  .split(' ')
  .map((names) => new RegExp(`^(${names})`, 'i'));
const NAMED = /^(?:(\d{1,2})[. -]+)?([a-zä]{3,9})[. -]+(?:(\d{1,2}),? )?(\d{4})(.*)$/i;
const SERIAL = /^[2-6]\d{4}$/;
const SERIAL_OF_1970 = 25_569;

/** Rewrites "1. März 2026", "Mar 1, 2026" and a spreadsheet's day number as year-month-day. */
function asDigits(text: string): string {
  if (SERIAL.test(text)) return dayOf((Number(text) - SERIAL_OF_1970) * DAY);
  const [, dayBefore, name, dayAfter, year, clock] = NAMED.exec(text) ?? [];
  if (!name) return text;
  const month = MONTH_NAMES.findIndex((names) => names.test(name)) + 1;
  return `${year}-${month}-${dayBefore ?? dayAfter}${clock}`;
}

function readInstant(text: string): Moment | null {
  const time = DateTime.fromISO(text, { setZone: !text.endsWith('Z') });
  return time.isValid ? { dateTime: time.toMillis(), utcOffset: time.offset } : null;
}

function readWallClock(text: string, order: DateOrder): Moment | null {
  const [, a = '', , b = '', c = '', hour = '12', minute = '00', half] = DATE.exec(text) ?? [];
  const [year, month, day] = a.length > 2 ? [a, b, c] : order === 'dmy' ? [c, b, a] : [c, a, b];
  const century = year.length === 2 ? (Number(year) < CENTURY_TURNS_AT ? '20' : '19') : '';
  const hours = half ? (Number(hour) % 12) + (/p/i.test(half) ? 12 : 0) : hour;
  const two = (part: string | number): string => String(part).padStart(2, '0');
  const localTime = parseLocalTime(
    `${century}${year}-${two(month)}-${two(day)}`,
    `${two(hours)}:${minute}`,
  );
  return localTime === null ? null : momentOfLocalTime(localTime);
}
