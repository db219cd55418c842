import type { ReactNode } from 'react';
import { saveFuelFactors } from '@/data/tariffs';
import type { FuelFactor } from '@/domain/emissions';
import { type DrivingFuel, unitOf } from '@/domain/entry';
import { parseFuelFactors, SUGGESTED_FUEL_FACTORS } from '@/domain/forms/tariffForm';
import { DRIVING_FUELS } from '@/domain/vehicle';
import { useFormat, useTexts } from '@/i18n/context';
import { tariffTexts } from '@/i18n/texts/tariffs';
import { termTexts } from '@/i18n/texts/terms';
import { useFactors } from '@/state/analysis';
import { useTextForm } from '@/state/form';
import { useWrite } from '@/state/store';
import { Section } from '@/ui/Card';
import { Chip } from '@/ui/Chip';
import { Columns } from '@/ui/Columns';
import { Field } from '@/ui/Field';
import { FormScreen } from '@/ui/FormScreen';
import { PendingScreen } from '@/ui/PendingScreen';

export function FuelFactorsScreen(): ReactNode {
  const read = useFactors();
  return read.data ? <FuelFactors stored={read.data.fuelFactors} /> : <PendingScreen read={read} />;
}

function FuelFactors({ stored }: { stored: readonly FuelFactor[] }): ReactNode {
  const texts = useTexts(tariffTexts);
  const terms = useTexts(termTexts);
  const format = useFormat();
  const write = useWrite();

  const textOf = (fuel: DrivingFuel): string =>
    format.field.number(stored.find(({ fuelType }) => fuelType === fuel)?.gCO2PerL ?? null);
  const form = useTextForm({
    initial: {
      petrol: textOf('petrol'),
      diesel: textOf('diesel'),
      lpg: textOf('lpg'),
      cng: textOf('cng'),
    },
    parse: parseFuelFactors,
    save: (factors) => write((store) => saveFuelFactors(store, factors), { leavesLog: true }),
  });
  return (
    <FormScreen title={texts.fuelFactors} form={form}>
      <Section note={texts.fuelSource}>
        {DRIVING_FUELS.map((fuel) => (
          <Columns key={fuel}>
            <Field label={terms.energy[fuel]} unit={`g/${unitOf(fuel)}`} {...form.bind(fuel)} />
            <Chip
              label={texts.use(format.number(SUGGESTED_FUEL_FACTORS[fuel]))}
              onPress={() => form.bind(fuel).onChange(String(SUGGESTED_FUEL_FACTORS[fuel]))}
            />
          </Columns>
        ))}
      </Section>
    </FormScreen>
  );
}
