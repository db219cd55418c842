import Bell from 'lucide-react-native/icons/bell';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import type { Due } from '@/domain/reminderDue';
import { localTimeAt } from '@/domain/time';
import type { Vehicle } from '@/domain/vehicle';
import { useTexts } from '@/i18n/context';
import { commonTexts } from '@/i18n/texts/common';
import { reminderTexts } from '@/i18n/texts/reminders';
import { useNavigate } from '@/state/routes';
import { useSession, useVehicleFormat } from '@/state/session';
import { space } from '@/theme/metrics';
import { Button } from '@/ui/Button';
import { entryGlyphs } from '@/ui/EntryIcon';
import { ListRow } from '@/ui/ListRow';
import { Row, Stack } from '@/ui/Stack';
import { useReminderActions } from './useReminderActions';
import { whenOf } from './wording';

const GLYPHS = {
  inspection: entryGlyphs.service,
  tires: entryGlyphs.tires,
  oil: entryGlyphs.oil,
  custom: Bell,
};

export function ReminderRow({ due, vehicle }: { due: Due; vehicle: Vehicle }): ReactNode {
  const { reminder, status } = due;
  const texts = useTexts(reminderTexts);
  const format = useVehicleFormat(vehicle);
  const navigation = useNavigate();
  const { markDone, snooze } = useReminderActions(vehicle);
  const isOtherVehicle = useSession().active?.id !== vehicle.id;
  const isUnscheduled = reminder.state === 'notScheduled' && due.at !== null;
  const { sold } = useTexts(commonTexts);
  const hasEndedBySale = status === 'done' && reminder.state !== 'done';
  const label =
    status === 'upcoming'
      ? isUnscheduled && texts.status.notScheduled
      : hasEndedBySale
        ? sold
        : texts.status[status];
  const snoozed =
    status === 'snoozed' && texts.until(format.date(localTimeAt(reminder.snoozedUntil ?? 0)));
  const when = status === 'done' ? texts.wasDue(whenOf(due, format)) : whenOf(due, format);
  const complete = async (): Promise<void> => {
    const entry = await markDone(reminder);
    if (entry) navigation.navigate('EntryEditor', entry);
  };
  return (
    <Stack testID="reminder">
      <ListRow
        glyph={status === 'done' ? Check : GLYPHS[reminder.kind]}
        color={status === 'due' ? 'warning' : status === 'done' ? 'muted' : undefined}
        title={isOtherVehicle ? `${reminder.title} · ${vehicle.name}` : reminder.title}
        detail={[[label, snoozed].filter(Boolean).join(' '), when].filter(Boolean).join(' · ')}
        onPress={() => navigation.navigate('ReminderEditor', { reminderId: reminder.id })}
      />
      {(status === 'due' || status === 'soon') && (
        <Row wrap style={{ padding: space.m, paddingTop: 0 }}>
          <Button
            kind="secondary"
            label={texts.markDone}
            onPress={complete}
            style={{ flexGrow: 1 }}
          />
          <Button
            kind="plain"
            label={texts.snooze}
            onPress={() => snooze(reminder)}
            style={{ flexGrow: 1 }}
          />
        </Row>
      )}
    </Stack>
  );
}
