import { buildEntry, type Entry, type ExpenseType } from './entry';
import { addMonths, type Day, dayOf, HOUR, parseLocalTime } from './time';

export const INTERVALS = [1, 3, 6, 12] as const;

export interface RecurringCost {
  id: string;
  vehicleId: string;
  type: ExpenseType;
  note: string | null;
  /** Cents. */
  totalCost: number;
  everyMonths: number;
  startsOn: Day;
  endsOn: Day | null;
  /** Instalments due before this day are never posted, so an edit leaves the past alone. */
  postsFrom: Day;
  updatedAt: number;
}

/** The local noon of each due day, without end unless the cost has one. */
function* dueTimes({ startsOn, endsOn, postsFrom, everyMonths }: RecurringCost): Generator<number> {
  const first = (parseLocalTime(startsOn) ?? 0) + 12 * HOUR;
  for (let months = 0; ; months += everyMonths) {
    const time = addMonths(first, months);
    if (endsOn && dayOf(time) > endsOn) return;
    if (dayOf(time) >= postsFrom) yield time;
  }
}

export function nextDueDay(cost: RecurringCost, after: Day): Day | null {
  for (const time of dueTimes(cost)) if (dayOf(time) > after) return dayOf(time);
  return null;
}

/** Id, time and stamp follow from the cost alone, so every phone in every zone posts the same row. */
export function instalmentsUpTo(cost: RecurringCost, last: Day): Entry[] {
  const { id, vehicleId, type, note, totalCost, everyMonths } = cost;
  const instalments: Entry[] = [];
  for (const dateTime of dueTimes(cost)) {
    const day = dayOf(dateTime);
    if (day > last) break;
    instalments.push(
      buildEntry({
        // By month, so that moving the due day does not post a month twice.
        id: `${id}@${day.slice(0, 7)}`,
        vehicleId,
        type,
        dateTime,
        utcOffset: 0,
        totalCost,
        note,
        recurringId: id,
        coversMonths: everyMonths > 1 ? everyMonths : null,
        updatedAt: dateTime,
      }),
    );
  }
  return instalments;
}

/** Whether the owner has never touched a posted instalment. */
export function isAsPosted({ recurringId, dateTime, updatedAt }: Entry): boolean {
  return recurringId !== null && updatedAt === dateTime;
}
