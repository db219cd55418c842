import type { ReactNode } from 'react';
import type { VehicleForm } from '@/domain/forms/vehicleForm';
import { DISTANCE_UNITS, pressureUnit } from '@/domain/units';
import { useFormat, useTexts } from '@/i18n/context';
import { termTexts } from '@/i18n/texts/terms';
import { vehicleTexts } from '@/i18n/texts/vehicles';
import type { Form } from '@/state/form';
import { Group, Section } from '@/ui/Card';
import { Columns } from '@/ui/Columns';
import { DateField } from '@/ui/DateField';
import { Field } from '@/ui/Field';
import { More } from '@/ui/More';
import { choicesOf } from '@/ui/Segmented';
import { Select } from '@/ui/Select';

const FIELDS = [
  'firstRegistration',
  'acquired',
  'summerSize',
  'winterSize',
  'allSeasonSize',
  'pressure',
  'winterPressure',
  'purchasePrice',
  'currentValue',
  'soldOn',
];

/** The rarer fields of the Vehicle Editor. */
export function VehicleDetails(props: { form: Form<VehicleForm>; startsOpen: boolean }): ReactNode {
  const { bind, values, errorOf } = props.form;
  const texts = useTexts(vehicleTexts);
  const terms = useTexts(termTexts);
  const format = useFormat();
  const currency = format.currencySymbol();
  const pressure = pressureUnit(format.locale.units).symbol;
  const units = [
    { value: null, label: texts.asInSettings },
    ...choicesOf(DISTANCE_UNITS, terms.unit),
  ];

  return (
    <More startsOpen={props.startsOpen} mustShow={FIELDS.some(errorOf)}>
      <Columns>
        <DateField label={texts.firstRegistration} optional {...bind('firstRegistration')} />
        <DateField label={texts.acquired} optional {...bind('acquired')} />
      </Columns>
      <Group>
        <Select label={texts.odometerUnit} choices={units} {...bind('distanceUnit')} />
      </Group>
      <Section title={texts.tires}>
        <Columns>
          <Field label={texts.summerSize} {...bind('summerSize')} />
          <Field label={texts.pressure} unit={pressure} {...bind('pressure')} />
        </Columns>
        <Columns>
          <Field label={texts.winterSize} {...bind('winterSize')} />
          <Field label={texts.winterPressure} unit={pressure} {...bind('winterPressure')} />
        </Columns>
        <Field label={texts.allSeasonSize} {...bind('allSeasonSize')} />
      </Section>
      <Section title={texts.value} note={texts.valueNote}>
        <Columns>
          <Field label={texts.purchasePrice} unit={currency} {...bind('purchasePrice')} />
          <Field
            label={values.soldOn ? texts.salePrice : texts.currentValue}
            unit={currency}
            {...bind('currentValue')}
          />
        </Columns>
        <DateField label={texts.soldOn} optional {...bind('soldOn')} />
      </Section>
    </More>
  );
}
