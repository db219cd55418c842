import Bell from 'lucide-react-native/icons/bell';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import type { Due } from '@/domain/reminderDue';
import { useTexts } from '@/i18n/context';
import { reminderTexts } from '@/i18n/texts/reminders';
import { notifier } from '@/platform/notifications';
import { useNavigate } from '@/state/routes';
import { useActiveVehicle, useSession } from '@/state/session';
import { useVehicleSwitcher } from '@/state/vehicleSwitcher';
import { Button } from '@/ui/Button';
import { Group, Section } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { Paged } from '@/ui/Paged';
import { Pending } from '@/ui/Pending';
import { Screen } from '@/ui/Screen';
import { VehicleSwitcher } from '@/ui/VehicleSwitcher';
import { PermissionBanner } from './PermissionBanner';
import { Plans } from './Plans';
import { ReminderRow } from './ReminderRow';
import { useDues } from './useDues';

export function RemindersScreen(): ReactNode {
  const texts = useTexts(reminderTexts);
  const navigation = useNavigate();
  const active = useActiveVehicle();
  const { vehicles } = useSession();
  const { dues: all, read } = useDues();
  // What is due shows for every vehicle, since the badge counts it.
  const dues = all?.filter(
    ({ reminder, status }) => reminder.vehicleId === active.id || status === 'due',
  );

  const list = (title: string, statuses: Due['status'][], note?: string): ReactNode => {
    const some = dues?.filter(({ status }) => statuses.includes(status)) ?? [];
    if (some.length === 0) return null;
    return (
      <Section title={title} note={note}>
        <Paged items={statuses.includes('done') ? some.reverse() : some}>
          {(shown) => (
            <Group>
              {shown.map((due) => (
                <ReminderRow
                  key={due.reminder.id}
                  due={due}
                  vehicle={vehicles.find(({ id }) => id === due.reminder.vehicleId) ?? active}
                />
              ))}
            </Group>
          )}
        </Paged>
      </Section>
    );
  };

  return (
    <Screen
      isTab
      title={<VehicleSwitcher {...useVehicleSwitcher()} />}
      footer={
        <Button
          label={texts.add}
          glyph={Plus}
          onPress={() => navigation.navigate('ReminderEditor')}
        />
      }
    >
      {!dues && <Pending read={read} />}
      {dues?.length === 0 && (
        <EmptyState glyph={Bell} title={texts.empty} message={texts.emptyHint} />
      )}
      {dues?.some(({ status }) => status !== 'done') && <PermissionBanner />}
      {list(texts.status.due, ['due'])}
      {list(
        texts.upcoming,
        ['soon', 'snoozed', 'upcoming'],
        notifier.ringsWhenClosed ? undefined : texts.closedBrowser,
      )}
      <Plans vehicle={active} />
      {list(texts.past, ['done'])}
    </Screen>
  );
}
