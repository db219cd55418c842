import { type ReactNode, useEffect, useRef, useState } from 'react';
import { discardDraft } from '@/data/drafts';
import { readNeighbours, saveEntry } from '@/data/entries';
import { countFromReading } from '@/data/reminders';
import { type Entry, type EntryType, isFill, TIRE_SETS } from '@/domain/entry';
import { warningsFor } from '@/domain/entryWarnings';
import type { EntryContext, EntryForm } from '@/domain/forms/entryFields';
import { changeType, entryToForm, odometerOf, parseEntryForm } from '@/domain/forms/entryForm';
import { momentOfLocalTime, parseLocalTime } from '@/domain/time';
import { entryTypesOf, type Vehicle } from '@/domain/vehicle';
import { useTexts } from '@/i18n/context';
import { commonTexts } from '@/i18n/texts/common';
import { entryTexts } from '@/i18n/texts/entries';
import { termTexts } from '@/i18n/texts/terms';
import { useAttachments } from '@/state/attachments';
import { useDeleteEntries } from '@/state/entryDeletion';
import { type Form, useTextForm } from '@/state/form';
import { useVehicleFormat } from '@/state/session';
import { useRead, useStore, useWrite } from '@/state/store';
import { Attachments } from '@/ui/attachments/Attachments';
import { Button } from '@/ui/Button';
import { Group, Section } from '@/ui/Card';
import { Columns } from '@/ui/Columns';
import { DateField } from '@/ui/DateField';
import { useDialogs } from '@/ui/dialogs';
import { Field, type FieldHandle } from '@/ui/Field';
import { FormScreen } from '@/ui/FormScreen';
import { choicesOf, Segmented } from '@/ui/Segmented';
import { Select } from '@/ui/Select';
import { Toggle } from '@/ui/Toggle';
import { AmountFields } from './AmountFields';
import { RareFields } from './RareFields';
import { useDraft } from './useDraft';

export interface Opened extends Pick<
  EntryContext,
  'base' | 'tariffs' | 'receipts' | 'lastReading'
> {
  draft: EntryForm | undefined;
  isNew: boolean;
  nextReminderId: string | undefined;
}

export function EntryEditor({ vehicle, opened }: { vehicle: Vehicle; opened: Opened }): ReactNode {
  const { base, isNew, nextReminderId } = opened;
  const texts = useTexts(entryTexts);
  const terms = useTexts(termTexts);
  const common = useTexts(commonTexts);
  const format = useVehicleFormat(vehicle);
  const store = useStore();
  const write = useWrite();
  const deleteEntries = useDeleteEntries();
  const { confirm, confirmDelete, notify, showFailure } = useDialogs();
  const firstAmount = useRef<FieldHandle>(null);
  const [lastReading, setLastReading] = useState(opened.lastReading);
  const context: EntryContext = {
    ...opened,
    ...format.locale,
    vehicle,
    lastReading,
    write: format.field,
  };

  const acceptsWarnings = async (entry: Entry): Promise<boolean> => {
    if (!isNew && entry.dateTime === base.dateTime && entry.odometerKm === base.odometerKm)
      return true;
    const message = warningsFor(entry, await readNeighbours(store.db, entry), store.now())
      .map((warning) =>
        warning.kind === 'future'
          ? texts.future
          : texts[warning.kind](format.distance(warning.reading)),
      )
      .join('\n');
    return (
      !message ||
      confirm({
        title: texts.isThisRight,
        message,
        action: texts.saveAnyway,
        dismiss: common.keepEditing,
      })
    );
  };
  const form: Form<EntryForm> = useTextForm({
    initial: entryToForm(context),
    resumed: opened.draft,
    parse: (values) => parseEntryForm(values, context),
    async save({ entry, receipts }) {
      if (!(await acceptsWarnings(entry))) return false;
      await draft.closeWith(() =>
        write(async () => {
          await saveEntry(store, entry, receipts);
          if (nextReminderId && entry.odometerKm)
            await countFromReading(store, nextReminderId, entry.odometerKm);
        }),
      );
      return true;
    },
  });
  const { values, bind } = form;
  const draft = useDraft(base, form);
  const receipts = useAttachments({
    kind: 'receipts',
    ...bind('receipts'),
    beforePicking: draft.keepNow,
  });
  const [takePendingPhoto] = useState(
    () => () => opened.draft && receipts.onAdd('pendingCamera').catch(showFailure),
  );
  useEffect(() => void takePendingPhoto(), [takePendingPhoto]);

  // The last reading is the one before the date in the form.
  const time = parseLocalTime(values.day, values.clock);
  const before = useRead(
    ['neighbours', base.id, time],
    ({ db }) =>
      readNeighbours(db, {
        ...base,
        dateTime: time === null ? base.dateTime : momentOfLocalTime(time + 59_999).dateTime,
      }),
    { once: true },
  ).data;
  const readingBefore = before ? (before.previous?.odometerKm ?? null) : lastReading;
  if (readingBefore !== lastReading && !form.isFinished) setLastReading(readingBefore);

  const chooseType = async (type: EntryType): Promise<void> => {
    const question = {
      title: texts.changeType,
      message: texts.changeTypeWarning,
      action: texts.changeType,
    };
    if (type !== values.type && (await confirm(question)))
      form.change(changeType(values, type, context));
  };
  const remove = async (): Promise<void> => {
    if (!(await confirmDelete(texts.deleteTitle))) return;
    await draft.closeWith(async () => {
      await discardDraft(store, base.id);
      notify(await deleteEntries([base.id]));
    });
    form.finish();
  };

  const odometer = odometerOf(values, context);
  const odometerHint = [
    odometer !== null && /\D/.test(values.odometer) && `= ${format.distance(odometer)}`,
    lastReading !== null && texts.last(format.distance(lastReading)),
  ];

  return (
    <FormScreen
      title={isNew ? terms.entryType[values.type] : texts.edit}
      form={form}
      onDiscard={draft.discard}
    >
      <Field
        label={terms.odometer}
        unit={format.distanceSymbol()}
        suggested={format.field.distance(odometer, context.units.distanceUnit)}
        hint={odometerHint.filter(Boolean).join(' · ')}
        autoFocus={isNew}
        onNext={() => firstAmount.current?.focus()}
        {...bind('odometer')}
      />
      {values.type === 'reading' ? (
        <Field
          label={texts.oldOdometer}
          hint={texts.oldOdometerHint}
          unit={format.distanceSymbol()}
          {...bind('oldOdometer')}
        />
      ) : (
        <AmountFields form={form} context={context} firstField={firstAmount} />
      )}
      {values.type === 'tires' && (
        <Section title={texts.tireSet}>
          <Segmented
            label={texts.tireSet}
            choices={choicesOf(TIRE_SETS, terms.tireSet)}
            {...bind('tireSet')}
          />
        </Section>
      )}
      <Columns>
        <DateField label={terms.date} {...bind('day')} />
        <DateField label={terms.time} mode="time" {...bind('clock')} />
      </Columns>
      <Group>
        {isFill(values.type) && !values.monthlyTotal && (
          <Toggle label={texts.full[values.type]} {...bind('fullFill')} />
        )}
        {isFill(values.type) && <Toggle label={texts.missed} {...bind('missedPrevious')} />}
        <Select
          label={texts.type}
          choices={choicesOf([...new Set([...entryTypesOf(vehicle), base.type])], terms.entryType)}
          value={values.type}
          onChange={chooseType}
        />
      </Group>
      <Field label={terms.note} {...bind('note')} multiline />
      <Attachments {...receipts} />
      <RareFields form={form} context={context} format={format} />
      {!isNew && <Button kind="danger" label={common.delete} onPress={remove} />}
    </FormScreen>
  );
}
