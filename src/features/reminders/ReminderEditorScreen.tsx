import { type ReactNode, useState } from 'react';
import { saveReminder } from '@/data/reminders';
import { drivingOf } from '@/domain/figures/driving';
import {
  OIL_INTERVAL,
  parseReminderForm,
  presetFields,
  PRESETS,
  type ReminderContext,
  reminderToForm,
} from '@/domain/forms/reminderForm';
import { blankReminder, REMINDER_KINDS, type ReminderKind } from '@/domain/reminder';
import type { Due } from '@/domain/reminderDue';
import { useTexts } from '@/i18n/context';
import { reminderTexts } from '@/i18n/texts/reminders';
import { termTexts } from '@/i18n/texts/terms';
import { notifier } from '@/platform/notifications';
import { useAnalysis } from '@/state/analysis';
import { useTextForm } from '@/state/form';
import { type RouteProps, type Routes, useNavigate } from '@/state/routes';
import { useActiveVehicle, useSession, useVehicleFormat } from '@/state/session';
import { useStore, useWrite } from '@/state/store';
import { Group, Section } from '@/ui/Card';
import { Chip, ChipWrap } from '@/ui/Chip';
import { Columns } from '@/ui/Columns';
import { DateField } from '@/ui/DateField';
import { Field } from '@/ui/Field';
import { FormScreen } from '@/ui/FormScreen';
import { More } from '@/ui/More';
import { PendingScreen } from '@/ui/PendingScreen';
import { choicesOf } from '@/ui/Segmented';
import { Select } from '@/ui/Select';
import { StoredReminderActions } from './StoredReminderActions';
import { useDues } from './useDues';

const RARE_FIELDS = ['odometer', 'repeatMonths', 'repeatDistance', 'noticeDays'] as const;

export function ReminderEditorScreen({ route }: RouteProps<'ReminderEditor'>): ReactNode {
  const { dues, read } = useDues();
  // The form goes on with what it opened, whatever is written meanwhile.
  const [opened, setOpened] = useState(dues);
  if (dues && !opened) setOpened(dues);
  const id = route.params?.reminderId;
  return opened ? (
    <ReminderEditor
      key={id}
      stored={[...opened, ...(dues ?? [])].find(({ reminder }) => reminder.id === id)}
    />
  ) : (
    <PendingScreen read={read} />
  );
}

function ReminderEditor({ stored }: { stored: Due | undefined }): ReactNode {
  const texts = useTexts(reminderTexts);
  const terms = useTexts(termTexts);
  const navigation = useNavigate();
  const store = useStore();
  const write = useWrite();
  const active = useActiveVehicle();
  const vehicle =
    useSession().vehicles.find(({ id }) => id === stored?.reminder.vehicleId) ?? active;
  const format = useVehicleFormat(vehicle);
  const analysis = useAnalysis(vehicle).data;
  const [base] = useState(() => stored?.reminder ?? blankReminder(store.newId(), vehicle.id));
  const [costToLog, setCostToLog] = useState<Routes['EntryEditor']>();
  const unit = format.locale.units.distanceUnit;
  const context = (title = base.title): ReminderContext => ({
    base: { ...base, title },
    unit,
    write: format.field,
    now: store.now(),
  });
  const titleOf = (kind: ReminderKind): string =>
    kind === 'custom' ? texts.untitled : texts.kinds[kind];

  const form = useTextForm({
    initial: reminderToForm(context()),
    parse: (values) => parseReminderForm(values, context(titleOf(values.kind))),
    async save(reminder) {
      await write(() => saveReminder(store, reminder), { leavesLog: true });
      // The reminder is safe already, however long the owner takes over the system's question.
      write(() => notifier.requestPermission(terms.tab.Reminders), { leavesLog: true }).catch(
        () => undefined,
      );
    },
  });
  const { values, bind } = form;
  const odometer = (analysis && drivingOf(analysis)?.odometer) ?? null;
  const presetNames = {
    ...texts.presets,
    oil: texts.oilPreset(format.distance(OIL_INTERVAL[unit])),
  };

  return (
    <FormScreen
      title={stored ? texts.edit : texts.add}
      form={form}
      onFinished={costToLog && (() => navigation.replace('EntryEditor', costToLog))}
    >
      {!stored && (
        <ChipWrap>
          {PRESETS.map((preset) => (
            <Chip
              key={preset}
              label={presetNames[preset]}
              onPress={() => form.change(presetFields(preset, context(), odometer))}
            />
          ))}
        </ChipWrap>
      )}
      <Group>
        <Select
          label={texts.type}
          choices={choicesOf(REMINDER_KINDS, texts.kinds)}
          {...bind('kind')}
        />
      </Group>
      <Field label={texts.title} placeholder={titleOf(values.kind)} {...bind('title')} />
      <Columns>
        <DateField label={terms.date} optional {...bind('day')} />
        <DateField label={terms.time} mode="time" {...bind('clock')} />
      </Columns>
      <Field label={terms.note} multiline {...bind('note')} />
      <More label={texts.moreOptions} mustShow={RARE_FIELDS.some((name) => values[name] !== '')}>
        <Field
          label={texts.dueAt}
          hint={texts.dueAtHint}
          unit={format.distanceSymbol()}
          {...bind('odometer')}
        />
        <Section title={texts.repeat}>
          <Columns>
            <Field label={texts.everyMonths} unit={terms.months} {...bind('repeatMonths')} />
            <Field
              label={texts.everyDistance}
              unit={format.distanceSymbol()}
              {...bind('repeatDistance')}
            />
          </Columns>
          <Group>
            <Select
              label={texts.repeatFrom}
              choices={choicesOf(['done', 'due'], texts.repeatFroms)}
              {...bind('repeatFrom')}
            />
          </Group>
        </Section>
        <Field label={texts.notice} unit={terms.days} {...bind('noticeDays')} />
      </More>
      {stored && (
        <StoredReminderActions
          due={stored}
          vehicle={vehicle}
          isEdited={form.isChanged}
          onFinished={(entry) => {
            setCostToLog(entry);
            form.finish();
          }}
        />
      )}
    </FormScreen>
  );
}
