import type { ReactNode } from 'react';
import { saveVehicle } from '@/data/vehicles';
import { approximate, SCALE } from '@/domain/exact';
import { parseBudgetForm } from '@/domain/forms/budgetForm';
import { UNIT_SIZE } from '@/domain/units';
import type { MileageBudget } from '@/domain/vehicle';
import { useTexts } from '@/i18n/context';
import { planningTexts } from '@/i18n/texts/planning';
import { termTexts } from '@/i18n/texts/terms';
import { useTextForm } from '@/state/form';
import { useActiveVehicle, useVehicleFormat } from '@/state/session';
import { useWrite } from '@/state/store';
import { Button } from '@/ui/Button';
import { Columns } from '@/ui/Columns';
import { DateField } from '@/ui/DateField';
import { Field } from '@/ui/Field';
import { FormScreen } from '@/ui/FormScreen';

export function BudgetEditorScreen(): ReactNode {
  const texts = useTexts(planningTexts);
  const terms = useTexts(termTexts);
  const vehicle = useActiveVehicle();
  const format = useVehicleFormat(vehicle);
  const write = useWrite();
  const budget = vehicle.mileageBudget;
  const unit = format.locale.units.distanceUnit;
  const price = budget?.pricePerExtraKm ?? null;
  const save = (mileageBudget: MileageBudget | null): Promise<void> =>
    write((store) => saveVehicle(store, { ...vehicle, mileageBudget }));
  const form = useTextForm({
    initial: {
      startsOn: budget?.startsOn ?? vehicle.acquired ?? '',
      months: format.field.number(budget?.months ?? null),
      startOdometer: format.field.distance(budget?.startOdometerKm ?? null, unit),
      allowance: format.field.distance(budget?.allowanceKm ?? null, unit),
      price: format.field.number(
        price &&
          Number(
            ((price / SCALE.unitPrice) * approximate(UNIT_SIZE[unit])).toFixed(
              unit === 'km' ? 4 : 3,
            ),
          ),
      ),
    },
    parse: (values) => parseBudgetForm(values, unit),
    save,
  });
  return (
    <FormScreen title={texts.budget} form={form}>
      <Columns>
        <DateField label={texts.budgetStart} {...form.bind('startsOn')} />
        <Field label={texts.term} unit={terms.months} {...form.bind('months')} />
      </Columns>
      <Field
        label={texts.startOdometer}
        unit={format.distanceSymbol()}
        {...form.bind('startOdometer')}
      />
      <Field label={texts.allowance} unit={format.distanceSymbol()} {...form.bind('allowance')} />
      <Field
        label={texts.extraPrice(format.distanceSymbol())}
        unit={format.currencySymbol()}
        {...form.bind('price')}
      />
      {budget && (
        <Button
          kind="danger"
          label={texts.removeBudget}
          onPress={() => save(null).then(form.finish)}
        />
      )}
    </FormScreen>
  );
}
