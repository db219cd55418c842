import type { Due } from '@/domain/reminderDue';
import { localTimeAt } from '@/domain/time';
import type { Format } from '@/i18n/format';
import { reminderTexts } from '@/i18n/texts/reminders';

/** "15 Oct 2027, 09:00 · in 1,200 km, about 3 Mar 2027" */
export function whenOf(
  { reminder, at, isPredicted, metresLeft, status }: Due,
  format: Format,
): string {
  const texts = reminderTexts[format.locale.language];
  const { fireAt, dueOdometerKm } = reminder;
  const distance = (): string | false => {
    if (dueOdometerKm === null) return false;
    if (!metresLeft || status === 'done') return texts.at(format.distance(dueOdometerKm));
    if (metresLeft < 0) return texts.overdue(format.distance(-metresLeft));
    const expected =
      isPredicted && at !== null ? `, ${texts.expected(format.date(localTimeAt(at)))}` : '';
    return texts.left(format.distance(metresLeft)) + expected;
  };
  return [fireAt !== null && format.dateAndTime(localTimeAt(fireAt)), distance()]
    .filter(Boolean)
    .join(' · ');
}
