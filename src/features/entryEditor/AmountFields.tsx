import { type ReactNode, type Ref, useRef } from 'react';
import { isFill } from '@/domain/entry';
import {
  amountsOf,
  type EntryContext,
  type EntryForm,
  storedUnitOf,
} from '@/domain/forms/entryForm';
import { shownUnit } from '@/domain/units';
import { useFormat, useTexts } from '@/i18n/context';
import { entryTexts } from '@/i18n/texts/entries';
import { termTexts } from '@/i18n/texts/terms';
import type { Form } from '@/state/form';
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
  const format = useFormat();
  const priceField = useRef<FieldHandle>(null);
  const totalField = useRef<FieldHandle>(null);
  const { quantity, unitPrice, totalCost } = amountsOf(values, context);
  const currency = format.currencySymbol();
  const totalHint =
    totalCost === null
      ? null
      : values.totalCost
        ? `= ${format.money(totalCost)}`
        : texts.calculated;

  if (!isFill(values.type)) {
    return (
      <Field
        ref={firstField}
        label={texts.amount}
        unit={currency}
        hint={totalHint}
        {...bind('totalCost')}
      />
    );
  }
  const unit = storedUnitOf(values);
  const typedIn = shownUnit(unit, context.units);
  const { tariffs } = context;
  return (
    <>
      {values.type === 'charge' && tariffs.length > 0 && (
        <Group>
          <Select
            label={texts.tariff}
            choices={[
              ...tariffs.map(({ id, name }) => ({ value: id, label: name })),
              { value: null, label: texts.ownPrice },
            ]}
            value={values.tariffId}
            onChange={(tariffId) =>
              form.change({
                tariffId,
                ...(tariffId && {
                  unitPrice: '',
                  fullFill: tariffs.find(({ id }) => id === tariffId)?.kind !== 'public',
                }),
              })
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
          onNext={() => priceField.current?.focus()}
          {...bind('quantity')}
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
          {...bind('unitPrice')}
        />
      </Columns>
      <Field
        ref={totalField}
        label={terms.total}
        unit={currency}
        suggested={format.field.money(totalCost)}
        hint={totalHint}
        {...bind('totalCost')}
      />
    </>
  );
}
