import { useQueryClient } from '@tanstack/react-query';
import { completeReminder, saveReminder } from '@/data/reminders';
import type { EntryType } from '@/domain/entry';
import { drivingOf } from '@/domain/figures/driving';
import type { Reminder, ReminderKind } from '@/domain/reminder';
import { daysLater, dueOf } from '@/domain/reminderDue';
import type { Vehicle } from '@/domain/vehicle';
import { useTexts } from '@/i18n/context';
import { reminderTexts } from '@/i18n/texts/reminders';
import { analysisQuery, withAnalysis } from '@/state/analysis';
import type { Routes } from '@/state/routes';
import { useVehicleFormat } from '@/state/session';
import { useStore, useWrite } from '@/state/store';
import { useDialogs } from '@/ui/dialogs';
import { whenOf } from './wording';

const COST_TYPE: Record<ReminderKind, EntryType> = {
  inspection: 'service',
  tires: 'tires',
  oil: 'oil',
  custom: 'other',
};

interface Actions {
  /** Gives the entry to open, if the owner wants to log the cost. */
  markDone: (reminder: Reminder) => Promise<Routes['EntryEditor']>;
  /** Tells whether it was snoozed. */
  snooze: (reminder: Reminder) => Promise<boolean>;
}

export function useReminderActions(vehicle: Vehicle): Actions {
  const texts = useTexts(reminderTexts);
  const format = useVehicleFormat(vehicle);
  const store = useStore();
  const write = useWrite();
  const client = useQueryClient();
  const { ask, confirm } = useDialogs();
  return {
    async markDone(reminder) {
      const driving = await withAnalysis(client, analysisQuery(store, vehicle), drivingOf);
      const done = { at: store.now(), odometer: driving?.odometer ?? null };
      const next = await write(() => completeReminder(store, reminder, done), { leavesLog: true });
      const logsCost = await confirm({
        title: texts.doneTitle(reminder.title),
        message: next ? texts.nextIs(whenOf(dueOf(next, null, done.at), format)) : undefined,
        action: texts.logCost,
        dismiss: texts.notNow,
      });
      return logsCost
        ? {
            type: COST_TYPE[reminder.kind],
            note: reminder.title,
            vehicleId: vehicle.id,
            ...(next && { nextReminderId: next.id }),
          }
        : undefined;
    },
    async snooze(reminder) {
      const answers = ([1, 7, 30] as const).map((value) => ({
        value,
        label: texts.snoozes[value],
      }));
      const days = await ask({ title: texts.snooze, answers });
      if (days)
        await write(
          () => saveReminder(store, { ...reminder, snoozedUntil: daysLater(store.now(), days) }),
          { leavesLog: true },
        );
      return days !== null;
    },
  };
}
