import type { ExpenseType } from '../entry';
import type { RecurringCost } from '../recurringCost';
import { DAY, dayOf, parseLocalTime, type Day } from '../time';
import { FieldReader } from './FieldReader';
import type { Parsed } from './problem';

type TextName = 'amount' | 'startsOn' | 'endsOn' | 'note';

export interface RecurringForm extends Record<TextName, string> {
  type: ExpenseType;
  everyMonths: number;
}

/** An edit of a `stored` cost counts from tomorrow, so what has been posted stays as it is. */
export function parseRecurringForm(
  form: RecurringForm,
  base: Pick<RecurringCost, 'id' | 'vehicleId'>,
  editedOn: Day | null,
): Parsed<RecurringCost> {
  const read = new FieldReader<TextName>(form);
  read.require('amount', 'startsOn');
  const startsOn = read.day('startsOn') ?? '';
  const endsOn = read.day('endsOn');
  if (endsOn && endsOn < startsOn) read.reject('endsOn', { code: 'beforeStart' });
  const cost: RecurringCost = {
    id: base.id,
    vehicleId: base.vehicleId,
    type: form.type,
    note: read.text('note'),
    totalCost: read.cents('amount', { allowsNegative: true }) ?? 0,
    everyMonths: form.everyMonths,
    startsOn,
    endsOn,
    postsFrom: editedOn ? dayOf((parseLocalTime(editedOn) ?? 0) + DAY) : startsOn,
    updatedAt: 0,
  };
  return read.finish(() => cost);
}
