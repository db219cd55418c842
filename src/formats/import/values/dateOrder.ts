import type { Steps } from '@/domain/pacer';
import { DAY } from '@/domain/time';
import { DATE_ORDERS, type DateOrder, wallClockOf, type Written } from './dates';

export interface Dated {
  written: Written;
  /** NaN without a reading. */
  odometer: number;
}

interface Reading {
  order: DateOrder;
  times: (number | null)[];
}

/** The orders that fit all the dates of a column. With more than one, the owner has to say. */
export function* fittingOrders(all: readonly Dated[], now: number): Steps<DateOrder[]> {
  const open = all.filter(({ written }) => written.orders.length > 1);
  const readings: Reading[] = [];
  for (const order of DATE_ORDERS) {
    if (!open.some(({ written }) => written.orders.includes(order))) continue;
    const times = open.map(({ written }) => {
      const time = wallClockOf(written, order);
      return time !== null && time < now + 366 * DAY ? time : null;
    });
    readings.push({ order, times });
    yield;
  }
  const onlyIn = (a: Reading, b: Reading): number =>
    a.times.filter((time, row) => time !== null && b.times[row] === null).length;
  // One stray date is a typo. Several that only the other order can read mean a mixed column.
  const isBeaten = (a: Reading, b: Reading): boolean =>
    onlyIn(b, a) > onlyIn(a, b) && onlyIn(a, b) <= Math.max(1, onlyIn(b, a) / 10);
  let fitting = readings.filter((one) => !readings.some((other) => isBeaten(one, other)));
  fitting = fitting.filter(
    (one, index) =>
      !fitting
        .slice(0, index)
        .some(({ times }) => times.every((time, row) => time === one.times[row])),
  );
  // Nobody writes the month first with dots.
  if (fitting.length > 1 && open.every(({ written }) => written.isDotted)) return ['dmy'];

  // An odometer only rises.
  const byOdometer = open
    .map(({ odometer }, row) => ({ odometer, row }))
    .filter(({ odometer }) => odometer > 0)
    .sort((a, b) => a.odometer - b.odometer);
  const stepsBack = fitting.map(
    ({ times }) =>
      byOdometer.filter(
        ({ row }, index) =>
          (times[row] ?? NaN) < (times[byOdometer[index - 1]?.row ?? -1] ?? NaN) - DAY,
      ).length,
  );
  if (stepsBack.includes(0)) fitting = fitting.filter((_, index) => (stepsBack[index] ?? 0) < 2);
  return fitting.length > 0 ? fitting.map(({ order }) => order) : ['dmy'];
}
