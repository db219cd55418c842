import { fold } from '@/domain/fold';
import { LIMITS } from '@/domain/limits';
import { DAY, HOUR, MINUTE, type Moment, momentAt, momentOfLocalTime } from '@/domain/time';

export const DATE_ORDERS = ['dmy', 'mdy', 'ymd'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** A date whose order of day, month and year may still be open. */
export interface Written {
  fields: [number, number, number];
  /** The orders that its spelling allows. */
  orders: readonly DateOrder[];
  isDotted: boolean;
  /** Milliseconds into the day. Noon where there is no time. */
  clock: number;
  /** Minutes. `utc` is an instant that says nothing of the place. */
  offset?: number | 'utc';
}

const MONTHS = [
  /^(jan|gen|ene)/,
  /^f[eé][bv]/,
  /^(mar|mrz|maa|maer)/,
  /^(a[pbv]r)/,
  /^(ma[yiej]|mei|mag)/,
  /^(jun|juin|giu)/,
  /^(jul|juil|lug)/,
  /^(aug|ago|aou)/,
  /^se[pt]/,
  /^(o[ck]t|ott|out)/,
  /^nov/,
  /^d[ei][cz]/,
];
const NUMERIC = /^(\d{1,4}) ?([./-]|\s) ?(\d{1,2}) ?\2 ?(\d{4}|\d\d?)(?!\d)\.?(.*)$/;
const NAMED =
  /^(?:(\d{4}|\d\d?)(?:st|nd|rd|th)?[. /-]*(?:of )?)?([a-z]{3,10})[., /-]*(?:(\d\d?)(?:st|nd|rd|th)?[, /-]+(?=\d\d(?!:)))?(\d{4}|\d\d?)(?![\d:])(.*)$/;
const COMPACT = /^(\d{4}|\d\d)(\d\d)(\d\d)(?![\d.,])(.*)$/;
const CLOCK =
  /^(?:[t,@ -]|um|at)*(\d\d?)[:.h]?(\d\d)(?::?(\d\d)(?:[.,]\d+)?)? ?(?:([ap])\.?m\.?)? ?(?:uhr|h)? ?(?:(z|utc|gmt)?(?:([+-])(\d\d):?(\d\d)?)?|[a-z]{3,4})$/;
const WEEKDAY = /^(?:mon?|tue?|wed?|thu?|fri?|sat?|sun?|di|mi|do|so)[a-z]*[., ]+(?=\d|[a-z]{3})/;
const SERIAL_OF_1970 = 25_569;
const NOON = 12 * HOUR;

function fromTime(time: number, offset?: 'utc'): Written {
  const date = new Date(time);
  const fields: Written['fields'] = [
    date.getUTCFullYear(),
    date.getUTCMonth() + 1,
    date.getUTCDate(),
  ];
  return {
    fields,
    orders: ['ymd'],
    isDotted: false,
    clock: time % DAY || (offset ? 0 : NOON),
    offset,
  };
}

function withClock(
  texts: (string | number | undefined)[],
  orders: readonly DateOrder[],
  rest = '',
  isDotted = false,
): Written | null {
  const fields = texts.map(Number) as Written['fields'];
  if (rest.trim() === '') return { fields, orders, isDotted, clock: NOON };
  const [, hour, minute, second = 0, half, utc, sign, offsetHours, offsetMinutes = 0] =
    CLOCK.exec(rest) ?? [];
  if (!hour || Number(hour) > (half ? 12 : 23) || Number(minute) > 59) return null;
  const hours = half ? (Number(hour) % 12) + (half === 'p' ? 12 : 0) : Number(hour);
  const offset = sign
    ? Number(`${sign}1`) * (Number(offsetHours) * 60 + Number(offsetMinutes)) || 0
    : utc
      ? 'utc'
      : undefined;
  const clock = hours * HOUR + Number(minute) * MINUTE + Number(second) * 1000;
  return { fields, orders, isDotted, clock, offset };
}

export function monthNamed(name: string): number {
  return MONTHS.findIndex((pattern) => pattern.test(fold(name))) + 1;
}

export function readWritten(original: string): Written | null {
  if (original.length > 60) return null;
  const text = /^[\d .:/-]*$/.test(original)
    ? original
    : fold(original).replace(/^'/, '').replace(WEEKDAY, '').replace(/\s+/g, ' ');
  const [, a, separator, b, c = '', rest] = NUMERIC.exec(text) ?? [];
  if (a)
    return withClock(
      [a, b, c],
      a.length > 2 ? ['ymd'] : c.length > 2 || separator !== '-' ? ['dmy', 'mdy'] : DATE_ORDERS,
      rest,
      separator === '.',
    );
  // A spreadsheet's day number, then seconds or milliseconds since 1970.
  if (/^[2-7]\d{4}([.,]\d+)?$/.test(text))
    return fromTime(
      Math.round(((Number(text.replace(',', '.')) - SERIAL_OF_1970) * DAY) / 1000) * 1000,
    );
  if (/^1\d{9}(\d{3})?$/.test(text)) return fromTime(Number(text.padEnd(13, '0')), 'utc');
  const [, first, second, third, afterCompact] = COMPACT.exec(text) ?? [];
  if (first)
    return withClock(
      [first, second, third],
      first.length > 2 ? ['ymd'] : DATE_ORDERS,
      afterCompact,
    );
  const [, before, name = '', dayAfter, last, afterNamed] = NAMED.exec(text) ?? [];
  const month = monthNamed(name);
  if (!month || !(before ?? dayAfter)) return null;
  return withClock(
    before?.length === 4 ? [before, month, last] : [last, month, before ?? dayAfter],
    ['ymd'],
    afterNamed,
  );
}

/** The wall clock, or null if there is no such day. `order` counts only where the spelling leaves it open. */
export function wallClockOf({ fields, orders, clock }: Written, order: DateOrder): number | null {
  const used = orders.includes(order) ? order : orders[0];
  const [a, b, c] = fields;
  const [short, month, day] = used === 'ymd' ? fields : used === 'dmy' ? [c, b, a] : [c, a, b];
  const year = short >= 100 ? short : short + (short < 70 ? 2000 : 1900);
  if (year < LIMITS.firstEntryYear || year > LIMITS.lastYear || month < 1 || month > 12 || day < 1)
    return null;
  const midnight = Date.UTC(year, month - 1, day);
  return midnight < Date.UTC(year, month) ? midnight + clock : null;
}

export function momentOf(written: Written, order: DateOrder): Moment | null {
  const time = wallClockOf(written, order);
  const { offset } = written;
  if (time === null) return null;
  if (offset === undefined) return momentOfLocalTime(time);
  return offset === 'utc'
    ? momentAt(time)
    : { dateTime: time - offset * MINUTE, utcOffset: offset };
}
