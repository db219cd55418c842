import type { ReactNode } from 'react';
import { readLastRates } from '@/data/entries';
import { CURRENCIES } from '@/domain/currencies';
import { FUEL_TYPES, isExpense } from '@/domain/entry';
import { type EntryContext, type EntryForm, tariffOf } from '@/domain/forms/entryFields';
import { asMonthlyTotal } from '@/domain/forms/entryForm';
import { monthOf, parseLocalTime } from '@/domain/time';
import { useTexts } from '@/i18n/context';
import type { Format } from '@/i18n/format';
import { entryTexts } from '@/i18n/texts/entries';
import { termTexts } from '@/i18n/texts/terms';
import type { Form } from '@/state/form';
import { useRead } from '@/state/store';
import { Group } from '@/ui/Card';
import { Columns } from '@/ui/Columns';
import { Field } from '@/ui/Field';
import { More } from '@/ui/More';
import { choicesOf } from '@/ui/Segmented';
import { Select } from '@/ui/Select';
import { Toggle } from '@/ui/Toggle';

const FIELDS = ['place', 'trip', 'solarShare', 'fee', 'rate', 'coversMonths'] as const;

export function RareFields(props: {
  form: Form<EntryForm>;
  context: EntryContext;
  format: Format;
}): ReactNode {
  const { form, context, format } = props;
  const { values, bind } = form;
  const texts = useTexts(entryTexts);
  const terms = useTexts(termTexts);
  const rates = useRead(['lastRates'], ({ db }) => readLastRates(db), { once: true }).data ?? [];
  const isCharge = values.type === 'charge';
  const kind = tariffOf(values, context)?.kind;
  const recent = rates.flatMap(({ foreignCurrency }) => foreignCurrency ?? []);
  const foreign = [...new Set([...recent, ...CURRENCIES])].filter(
    (code) => code !== context.currency,
  );
  const chooseCurrency = (foreignCurrency: string | null): void => {
    const last = rates.find((rate) => rate.foreignCurrency === foreignCurrency);
    form.change({ foreignCurrency, rate: format.field.rate(last?.exchangeRate ?? null) });
  };
  const isUsed =
    values.monthlyTotal || FIELDS.some((name) => name !== 'fee' && values[name] !== '');

  return (
    <More startsOpen={isUsed} mustShow={FIELDS.some(form.errorOf)}>
      <Field label={texts.place} {...bind('place')} />
      <Field
        label={texts.trip}
        hint={texts.tripHint}
        unit={format.distanceSymbol()}
        {...bind('trip')}
        onChange={(trip) => form.change({ trip, odometer: '' })}
      />
      {isCharge && (
        <Columns>
          {(kind === 'home' || values.solarShare !== '') && (
            <Field
              label={texts.solarShare}
              hint={texts.solarHint}
              unit="%"
              {...bind('solarShare')}
            />
          )}
          <Field
            label={texts.fee}
            unit={format.currencySymbol(values.foreignCurrency ?? undefined)}
            {...bind('fee')}
          />
        </Columns>
      )}
      {isExpense(values.type) && (
        <Field
          label={texts.covers}
          hint={texts.coversHint}
          unit={terms.months}
          {...bind('coversMonths')}
        />
      )}
      <Group>
        {isCharge && kind !== 'public' && (
          <Toggle
            label={texts.monthlyTotal}
            detail={
              values.monthlyTotal
                ? texts.monthlyHint(format.month(monthOf(parseLocalTime(values.day) ?? 0)))
                : undefined
            }
            value={values.monthlyTotal}
            onChange={(isTotal) =>
              form.change(isTotal ? asMonthlyTotal(values) : { monthlyTotal: false })
            }
          />
        )}
        {values.type === 'fuel' && (
          <Select
            label={texts.fuel}
            choices={choicesOf(FUEL_TYPES, terms.energy)}
            {...bind('fuelType')}
          />
        )}
        {values.type !== 'reading' && (
          <Select
            label={texts.paidIn}
            choices={[
              { value: null, label: context.currency },
              ...foreign.map((code) => ({ value: code, label: code })),
            ]}
            value={values.foreignCurrency}
            onChange={chooseCurrency}
          />
        )}
      </Group>
      {values.foreignCurrency && values.type !== 'reading' && (
        <Field
          label={texts.rate(values.foreignCurrency)}
          unit={context.currency}
          {...bind('rate')}
        />
      )}
    </More>
  );
}
