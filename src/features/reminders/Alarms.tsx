import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';
import { reconcileReminders } from '@/data/reminders';

import { type Alarm, alarmsOf, reminderIdOf } from '@/domain/reminderDue';
import { useFormat, useTexts } from '@/i18n/context';
import { termTexts } from '@/i18n/texts/terms';
import { notifier } from '@/platform/notifications';
import { useReturns } from '@/state/clock';
import { useNavigate } from '@/state/routes';
import { useSession } from '@/state/session';
import { useStore } from '@/state/store';

import { useDues } from './useDues';
import { useInstalments } from './useInstalments';
import { usePermission } from './usePermission';
import { whenOf } from './wording';

/** Keeps the system's notifications in step with the reminders, and opens a tapped one. */
function useAlarms(): void {
  const store = useStore();
  const client = useQueryClient();
  const navigation = useNavigate();
  const format = useFormat();
  const { tab } = useTexts(termTexts);
  const { vehicles } = useSession();
  const { dues } = useDues();
  const queue = useRef(Promise.resolve());

  const describe = ({ due }: Alarm): { title: string; body: string } => {
    const { title, note, vehicleId } = due.reminder;
    const vehicle = vehicles.find(({ id }) => id === vehicleId) ?? null;
    // The distance left would be out of date by the time it rings.
    const when = whenOf({ ...due, metresLeft: null }, format.forVehicle(vehicle));
    return { title, body: [vehicle?.name, when, note].filter(Boolean).join(' · ') };
  };
  const reconcile = useEffectEvent(() => {
    if (!dues) return;
    queue.current = queue.current
      .then(async () => {
        const hasChanged = await reconcileReminders(store, notifier, dues, {
          channel: tab.Reminders,
          describe,
        });
        if (hasChanged) await client.invalidateQueries({ queryKey: ['reminders'] });
      })
      // The reminders then show as not scheduled, and the next return tries again.
      .catch(() => undefined);
  });
  const wanted = JSON.stringify([
    usePermission(),
    useReturns(),
    format.locale,
    vehicles.map(({ updatedAt }) => updatedAt),
    dues?.map((due) => [
      due.reminder.id,
      due.reminder.updatedAt,
      due.reminder.state,
      due.status,
      alarmsOf(due).map(({ at }) => at),
    ]),
  ]);
  useEffect(() => reconcile(), [wanted]);
  const open = useEffectEvent((id: string) => {
    if (vehicles.length > 0)
      navigation.navigate('ReminderEditor', { reminderId: reminderIdOf(id) });
  });
  useEffect(() => notifier.onTap((id) => open(id)), []);
}

export function Alarms(): null {
  useAlarms();
  useInstalments();
  return null;
}
