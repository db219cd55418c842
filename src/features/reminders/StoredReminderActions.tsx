import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { deleteReminder, saveReminder } from '@/data/reminders';
import type { Due } from '@/domain/reminderDue';
import type { Vehicle } from '@/domain/vehicle';
import { calendarFile } from '@/formats/calendar';
import { useTexts } from '@/i18n/context';
import { commonTexts } from '@/i18n/texts/common';
import { reminderTexts } from '@/i18n/texts/reminders';
import { shareDocument } from '@/platform/documents';
import type { Routes } from '@/state/routes';
import { useStore, useWrite } from '@/state/store';
import { Button } from '@/ui/Button';
import { Group } from '@/ui/Card';
import { useDialogs } from '@/ui/dialogs';
import { ListRow } from '@/ui/ListRow';
import { useReminderActions } from './useReminderActions';

interface Props {
  due: Due;
  vehicle: Vehicle;
  /** The actions would pass over unsaved changes, so they wait until those are saved. */
  isEdited: boolean;
  onFinished: (costToLog?: Routes['EntryEditor']) => void;
}

export function StoredReminderActions({ due, vehicle, isEdited, onFinished }: Props): ReactNode {
  const { reminder, status } = due;
  const texts = useTexts(reminderTexts);
  const common = useTexts(commonTexts);
  const store = useStore();
  const write = useWrite();
  const { confirmDelete, notify } = useDialogs();
  const { markDone, snooze } = useReminderActions(vehicle);

  const addToCalendar = (): Promise<void> => {
    const event = {
      ...reminder,
      title: `${reminder.title} · ${vehicle.name}`,
      at: due.at ?? store.now(),
      createdAt: store.now(),
    };
    return shareDocument({
      name: `${event.title}.ics`,
      mime: 'text/calendar',
      write: (append) => append(calendarFile(event)),
    });
  };
  const remove = async (): Promise<void> => {
    if (!(await confirmDelete(texts.deleteTitle))) return;
    await write(() => deleteReminder(store, reminder.id), { leavesLog: true });
    onFinished();
    const onPress = (): Promise<void> =>
      write(() => saveReminder(store, reminder), { leavesLog: true });
    notify({ message: texts.deleted, action: { label: common.undo, onPress } });
  };
  return (
    <>
      {status !== 'done' && !isEdited && (
        <Group>
          <ListRow
            glyph={Check}
            title={texts.markDone}
            onPress={async () => onFinished(await markDone(reminder))}
          />
          {status !== 'upcoming' && (
            <ListRow
              glyph={Clock}
              title={texts.snooze}
              onPress={async () => (await snooze(reminder)) && onFinished()}
            />
          )}
          <ListRow glyph={CalendarPlus} title={texts.addToCalendar} onPress={addToCalendar} />
        </Group>
      )}
      <Button kind="danger" label={common.delete} onPress={remove} />
    </>
  );
}
