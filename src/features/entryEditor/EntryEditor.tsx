import { type ReactNode, useRef, useState } from 'react';
import { deleteEntries, readNeighbours, restoreEntries, saveEntry } from '@/data/entries';
import { type Entry, type EntryType, FUEL_TYPES, isFill } from '@/domain/entry';
import { warningsFor } from '@/domain/entryWarnings';
import {
  changeType,
  type EntryContext,
  entryToForm,
  parseEntryForm,
} from '@/domain/forms/entryForm';
import { FieldReader } from '@/domain/forms/FieldReader';
import type { Tariff } from '@/domain/tariff';
import { entryTypesOf, type Vehicle } from '@/domain/vehicle';
import { useTexts } from '@/i18n/context';
import { commonTexts } from '@/i18n/texts/common';
import { entryTexts } from '@/i18n/texts/entries';
import { termTexts } from '@/i18n/texts/terms';
import { useTextForm } from '@/state/form';
import { useVehicleFormat } from '@/state/session';
import { useStore, useWrite } from '@/state/store';
import { Button } from '@/ui/Button';
import { Group } from '@/ui/Card';
import { Columns } from '@/ui/Columns';
import { DateField } from '@/ui/DateField';
import { useDialogs } from '@/ui/dialogs';
import { Field, type FieldHandle } from '@/ui/Field';
import { FormScreen } from '@/ui/FormScreen';
import { More } from '@/ui/More';
import { choicesOf } from '@/ui/Segmented';
import { Select } from '@/ui/Select';
import { Toggle } from '@/ui/Toggle';
import { AmountFields } from './AmountFields';

interface Props {
  vehicle: Vehicle;
  opened: { base: Entry; tariffs: readonly Tariff[]; isNew: boolean; lastReading: number | null };
}

export function EntryEditor({ vehicle, opened }: Props): ReactNode {
  // Every write reads again, but the form goes on with what it opened.
  const [{ base, tariffs, isNew, lastReading }] = useState(opened);
  const texts = useTexts(entryTexts);
  const terms = useTexts(termTexts);
  const common = useTexts(commonTexts);
  const format = useVehicleFormat(vehicle);
  const { db, now } = useStore();
  const write = useWrite();
  const { confirm, notify } = useDialogs();
  const firstAmount = useRef<FieldHandle>(null);
  const { units, currency } = format.locale;
  const context: EntryContext = {
    base,
    tariffs,
    units,
    currency,
    write: format.field,
    usualFuel: vehicle.fuelType ?? 'petrol',
  };

  const form = useTextForm({
    initial: entryToForm(context),
    parse: (values) => parseEntryForm(values, context),
    async save(entry) {
      const hasMoved =
        isNew || entry.dateTime !== base.dateTime || entry.odometerKm !== base.odometerKm;
      const message = (hasMoved ? warningsFor(entry, await readNeighbours(db, entry), now()) : [])
        .map((warning) =>
          warning.kind === 'future'
            ? texts.future
            : texts[warning.kind](format.distance(warning.reading)),
        )
        .join('\n');
      const question = {
        title: texts.isThisRight,
        action: texts.saveAnyway,
        dismiss: common.keepEditing,
      };
      if (message && !(await confirm({ ...question, message }))) return false;
      await write((store) => saveEntry(store, entry));
      return true;
    },
  });
  const { values, bind } = form;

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
    if (!(await confirm({ title: texts.deleteTitle, action: common.delete, danger: true }))) return;
    const deleted = await write((store) => deleteEntries(store, [base.id]));
    form.finish();
    const onPress = (): Promise<void> => write((store) => restoreEntries(store, deleted));
    notify({ message: texts.deleted, action: { label: common.undo, onPress } });
  };

  const typed = new FieldReader<'odometer'>(values).metres('odometer', units.distanceUnit);
  const odometerHint = [
    typed !== null && /\D/.test(values.odometer) && `= ${format.distance(typed)}`,
    lastReading !== null && texts.last(format.distance(lastReading)),
  ];

  return (
    <FormScreen title={isNew ? terms.entryType[values.type] : texts.edit} form={form}>
      <Field
        label={terms.odometer}
        unit={format.distanceSymbol()}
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
      <Columns>
        <DateField label={terms.date} {...bind('day')} />
        <DateField label={terms.time} mode="time" {...bind('clock')} />
      </Columns>
      <Group>
        {isFill(values.type) && <Toggle label={texts.full[values.type]} {...bind('fullFill')} />}
        {isFill(values.type) && <Toggle label={texts.missed} {...bind('missedPrevious')} />}
        <Select
          label={texts.type}
          choices={choicesOf([...new Set([...entryTypesOf(vehicle), base.type])], terms.entryType)}
          value={values.type}
          onChange={chooseType}
        />
      </Group>
      <Field label={terms.note} {...bind('note')} multiline />
      <More startsOpen={base.place !== null} mustShow={Boolean(form.errorOf('place'))}>
        <Field label={texts.place} {...bind('place')} />
        {values.type === 'fuel' && (
          <Group>
            <Select
              label={texts.fuel}
              choices={choicesOf(FUEL_TYPES, terms.energy)}
              {...bind('fuelType')}
            />
          </Group>
        )}
      </More>
      {!isNew && <Button kind="danger" label={common.delete} onPress={remove} />}
    </FormScreen>
  );
}
