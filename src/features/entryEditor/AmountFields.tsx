import { type ReactNode, type Ref, useRef } from 'react';
import { isFill } from '@/domain/entry';
import { amountsOf, homeAmountsOf } from '@/domain/forms/entryAmounts';
import { type EntryContext, type EntryForm, storedUnitOf } from '@/domain/forms/entryFields';
import { type AmountName, changeAmount, changeTariff } from '@/domain/forms/entryForm';
import { shownUnit } from '@/domain/units';
import { useFormat, useTexts } from '@/i18n/context';
import { Format } from '@/i18n/format';
import { entryTexts } from '@/i18n/texts/entries';
import { termTexts } from '@/i18n/texts/terms';
import type { Binding, Form } from '@/state/form';
import { Group } from '@/ui/Card';
import { Columns } from '@/ui/Columns';
import { Field, type FieldHandle } from '@/ui/Field';
import { Select } from '@/ui/Select';

interface Props {
  form: Form<EntryForm>;
  context: EntryContext;
  firstField: Ref<FieldHandle>;
}

export function AmountFields({ form, context, firstField }: Props): ReactNode {
  const { values, bind } = form;
  const texts = useTexts(entryTexts);
  const terms = useTexts(termTexts);
  const home = useFormat();
  const format = values.foreignCurrency
    ? new Format({ ...home.locale, currency: values.foreignCurrency })
    : home;
  const priceField = useRef<FieldHandle>(null);
  const totalField = useRef<FieldHandle>(null);
  const { quantity, unitPrice, totalCost, fee, quantityEstimated } = amountsOf(values, context);
  const unit = storedUnitOf(values);
  const currency = format.currencySymbol();

  const converted = values.foreignCurrency ? homeAmountsOf(values, context).totalCost : null;
  const working =
    quantity !== null &&
    unitPrice !== null &&
    `${format.quantity(quantity, unit, 3)} × ${format.unitPrice(unitPrice, unit)}${fee ? ` + ${format.money(fee)}` : ''}`;
  const totalHint = [
    totalCost !== null && (values.totalCost ? `= ${format.money(totalCost)}` : working),
    converted !== null && `= ${home.money(converted)}`,
  ]
    .filter(Boolean)
    .join(' ');

  if (!isFill(values.type))
    return (
      <Field
        ref={firstField}
        label={texts.amount}
        unit={currency}
        hint={totalHint}
        {...bind('totalCost')}
      />
    );
  const typedIn = shownUnit(unit, context.units);
  const { tariffs } = context;
  const bindAmount = (name: AmountName): Binding<string> => ({
    ...bind(name),
    onChange: (text) => form.change(changeAmount(values, name, text, context)),
  });
  const isCharge = values.type === 'charge';
  return (
    <>
      {isCharge && tariffs.length > 0 && (
        <Group>
          <Select
            label={texts.tariff}
            choices={[
              ...tariffs.map(({ id, name }) => ({ value: id, label: name })),
              { value: null, label: texts.ownPrice },
            ]}
            value={tariffs.some(({ id }) => id === values.tariffId) ? values.tariffId : null}
            onChange={(tariffId) =>
              form.change(
                changeTariff(
                  tariffs.find(({ id }) => id === tariffId),
                  context,
                ),
              )
            }
          />
        </Group>
      )}
      <Columns>
        <Field
          ref={firstField}
          label={texts.quantity}
          unit={format.quantitySymbol(unit)}
          suggested={format.field.quantity(quantity, typedIn)}
          hint={quantityEstimated ? texts.estimatedHint : null}
          onNext={() => priceField.current?.focus()}
          {...bindAmount('quantity')}
        />
        <Field
          ref={priceField}
          label={texts.unitPrice}
          unit={`${currency}/${format.quantitySymbol(unit)}`}
          suggested={format.field.unitPrice(unitPrice, typedIn)}
          hint={
            unitPrice !== null && values.unitPrice ? `= ${format.unitPrice(unitPrice, unit)}` : null
          }
          onNext={() => totalField.current?.focus()}
          {...bindAmount('unitPrice')}
        />
      </Columns>
      <Field
        ref={totalField}
        label={terms.total}
        unit={currency}
        suggested={format.field.money(totalCost)}
        hint={totalHint}
        {...bindAmount('totalCost')}
      />
      {isCharge && !values.monthlyTotal && (
        <Columns>
          <Field label={texts.socStart} unit="%" {...bind('socStart')} />
          <Field label={texts.socEnd} unit="%" {...bind('socEnd')} />
        </Columns>
      )}
    </>
  );
}
