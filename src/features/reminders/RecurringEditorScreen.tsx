import { type ReactNode, useState } from 'react';
import { deleteRecurringCost, listRecurringCosts, saveRecurringCost } from '@/data/recurringCosts';
import { EXPENSE_TYPES } from '@/domain/entry';
import { parseRecurringForm, type RecurringForm } from '@/domain/forms/recurringForm';
import { INTERVALS, type RecurringCost } from '@/domain/recurringCost';
import { today } from '@/domain/time';
import { useFormat, useTexts } from '@/i18n/context';
import { commonTexts } from '@/i18n/texts/common';
import { planningTexts } from '@/i18n/texts/planning';
import { termTexts } from '@/i18n/texts/terms';
import { useTextForm } from '@/state/form';
import type { RouteProps } from '@/state/routes';
import { useActiveVehicle } from '@/state/session';
import { useRead, useStore, useWrite } from '@/state/store';
import { Button } from '@/ui/Button';
import { Group, Section } from '@/ui/Card';
import { Columns } from '@/ui/Columns';
import { DateField } from '@/ui/DateField';
import { useDialogs } from '@/ui/dialogs';
import { Field } from '@/ui/Field';
import { FormScreen } from '@/ui/FormScreen';
import { PendingScreen } from '@/ui/PendingScreen';
import { choicesOf } from '@/ui/Segmented';
import { Select } from '@/ui/Select';

export function RecurringEditorScreen({ route }: RouteProps<'RecurringEditor'>): ReactNode {
  const read = useRead(['recurringEditor', route.key], ({ db }) => listRecurringCosts(db), {
    once: true,
  });
  return read.data ? (
    <RecurringEditor stored={read.data.find(({ id }) => id === route.params?.costId)} />
  ) : (
    <PendingScreen read={read} />
  );
}

function RecurringEditor({ stored }: { stored: RecurringCost | undefined }): ReactNode {
  const texts = useTexts(planningTexts);
  const terms = useTexts(termTexts);
  const common = useTexts(commonTexts);
  const format = useFormat();
  const store = useStore();
  const write = useWrite();
  const { confirmDelete } = useDialogs();
  const [blank] = useState({ id: store.newId(), vehicleId: useActiveVehicle().id });
  const day = today(store.now());
  const form = useTextForm<RecurringForm, RecurringCost>({
    initial: {
      type: stored?.type ?? 'insurance',
      amount: format.field.money(stored?.totalCost ?? null),
      everyMonths: stored?.everyMonths ?? 1,
      startsOn: stored?.startsOn ?? day,
      endsOn: stored?.endsOn ?? '',
      note: stored?.note ?? '',
    },
    parse: (values) =>
      parseRecurringForm(values, stored ?? blank, stored && stored.startsOn <= day ? day : null),
    save: (cost) => write(() => saveRecurringCost(store, cost)),
  });
  const remove = async ({ id }: RecurringCost): Promise<void> => {
    if (!(await confirmDelete(texts.deleteTitle, texts.deleteMessage))) return;
    await write(() => deleteRecurringCost(store, id), { leavesLog: true });
    form.finish();
  };
  return (
    <FormScreen title={stored ? texts.editRecurring : texts.addRecurring} form={form}>
      <Field
        label={texts.amount}
        unit={format.currencySymbol()}
        autoFocus={!stored}
        {...form.bind('amount')}
      />
      <Group>
        <Select
          label={texts.type}
          choices={choicesOf(EXPENSE_TYPES, terms.entryType)}
          {...form.bind('type')}
        />
        <Select<number>
          label={texts.interval}
          choices={INTERVALS.map((value) => ({ value, label: texts.intervals[value] ?? '' }))}
          {...form.bind('everyMonths')}
        />
      </Group>
      <Section note={stored ? texts.editNote : texts.newNote}>
        <Columns>
          <DateField label={texts.startsOn} {...form.bind('startsOn')} />
          <DateField label={texts.endsOn} optional {...form.bind('endsOn')} />
        </Columns>
      </Section>
      <Field label={terms.note} {...form.bind('note')} />
      {stored && <Button kind="danger" label={common.delete} onPress={() => remove(stored)} />}
    </FormScreen>
  );
}
