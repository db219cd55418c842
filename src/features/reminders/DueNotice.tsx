import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { answerCatchUp, catchUpNeedsConsent, missingInstalments } from '@/data/recurringCosts';
import { useFormat, useTexts } from '@/i18n/context';
import { planningTexts } from '@/i18n/texts/planning';
import { reminderTexts } from '@/i18n/texts/reminders';
import { termTexts } from '@/i18n/texts/terms';
import { useNavigate } from '@/state/routes';
import { useActiveVehicle, useVehicleFormat } from '@/state/session';
import { useRead, useWrite } from '@/state/store';
import { Banner } from '@/ui/Banner';
import { useDialogs } from '@/ui/dialogs';
import { useDues } from './useDues';
import { whenOf } from './wording';

function DueReminders(): ReactNode {
  const texts = useTexts(reminderTexts);
  const navigation = useNavigate();
  const vehicle = useActiveVehicle();
  const format = useVehicleFormat(vehicle);
  const pressing =
    useDues().dues?.filter(
      ({ status, reminder }) =>
        reminder.vehicleId === vehicle.id && (status === 'due' || status === 'soon'),
    ) ?? [];
  const [first] = pressing;
  if (!first) return null;
  const isDue = pressing.some(({ status }) => status === 'due');
  const one = `${texts.status[isDue ? 'due' : 'soon']}: ${first.reminder.title}, ${whenOf(first, format)}`;
  return (
    <Banner
      glyph={Bell}
      tone={isDue ? 'warning' : 'accent'}
      message={pressing.length > 1 ? texts.severalDue(pressing.length) : one}
      onPress={() => navigation.navigate('Home', { screen: 'Reminders' })}
    />
  );
}

function CatchUp(): ReactNode {
  const texts = useTexts(planningTexts);
  const terms = useTexts(termTexts);
  const format = useFormat();
  const write = useWrite();
  const { ask } = useDialogs();
  const missing = useRead(['catchUp'], async ({ db, now }) =>
    (await catchUpNeedsConsent.read(db)) ? missingInstalments(db, now()) : [],
  ).data;
  if (!missing?.length) return null;
  const message = texts.catchUp(
    terms.entries(missing.length),
    format.money(missing.reduce((sum, { totalCost }) => sum + (totalCost ?? 0), 0)),
  );
  const decide = async (): Promise<void> => {
    const answers = [
      { label: texts.post, value: true },
      { label: texts.skip, value: false },
    ];
    const posts = await ask({ title: texts.catchUpTitle, message, answers });
    if (posts !== null) await write((store) => answerCatchUp(store, posts));
  };
  return <Banner tone="warning" message={message} action={texts.catchUpAction} onPress={decide} />;
}

export function DueNotice(): ReactNode {
  return (
    <>
      <DueReminders />
      <CatchUp />
    </>
  );
}
