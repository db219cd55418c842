import { type ReactNode, useState } from 'react';
import type { ImportChoices, ImportPlan } from '@/data/importPlan';
import { isZero } from '@/domain/exact';
import { FieldReader } from '@/domain/forms/FieldReader';
import { LIMITS } from '@/domain/limits';
import { useFormat, useTexts } from '@/i18n/context';
import { describeProblem } from '@/i18n/problems';
import { importTexts } from '@/i18n/texts/import';
import { termTexts } from '@/i18n/texts/terms';
import { Section } from '@/ui/Card';
import { Field } from '@/ui/Field';
import { choicesOf, Segmented } from '@/ui/Segmented';

interface Props {
  plan: ImportPlan;
  choices: ImportChoices;
  onChoose: (change: Partial<ImportChoices>) => void;
}

export function OpenQuestions({ plan, choices, onChoose }: Props): ReactNode {
  const { distanceUnit, volumeUnit, dateOrder, latestReading, currencies } = plan.questions;
  const texts = useTexts(importTexts);
  const terms = useTexts(termTexts);
  const format = useFormat();
  const [typed, setTyped] = useState<Record<string, string>>({});
  const [errors, setErrors] = useState<Record<string, string | undefined>>({});

  const bind = (
    name: string,
    answer: (read: FieldReader<'text'>) => Partial<ImportChoices>,
  ): { value: string; error?: string; onChange: (text: string) => void } => ({
    value: typed[name] ?? '',
    error: errors[name],
    onChange(text) {
      const read = new FieldReader({ text });
      onChoose(answer(read));
      const problem = read.finish(() => null).problems?.text;
      setTyped({ ...typed, [name]: text });
      setErrors({ ...errors, [name]: problem && describeProblem(problem, format) });
    },
  });

  return (
    <>
      {dateOrder && (
        <Section title={texts.dateOrder}>
          <Segmented
            label={texts.dateOrder}
            choices={choicesOf(dateOrder.choices, texts.orders)}
            value={choices.dateOrder}
            onChange={(value) => onChoose({ dateOrder: value })}
          />
        </Section>
      )}
      {distanceUnit && (
        <Section title={texts.distance}>
          <Segmented
            label={texts.distance}
            choices={choicesOf(distanceUnit.choices, terms.unit)}
            value={distanceUnit.value}
            onChange={(value) => onChoose({ distanceUnit: value })}
          />
        </Section>
      )}
      {volumeUnit && (
        <Section title={texts.volume}>
          <Segmented
            label={texts.volume}
            choices={choicesOf(volumeUnit.choices, terms.unit)}
            value={volumeUnit.value}
            onChange={(value) => onChoose({ volumeUnit: value })}
          />
        </Section>
      )}
      {latestReading !== undefined && (
        <Field
          label={texts.latestReading}
          hint={texts.latestHint}
          unit={plan.distanceUnit}
          suggested={format.field.distance(latestReading, plan.distanceUnit)}
          {...bind('latest', (read) => ({
            latestReading: read.distance('text', plan.distanceUnit) ?? undefined,
          }))}
        />
      )}
      {currencies.map((code) => (
        <Field
          key={code}
          label={texts.rate(code)}
          unit={plan.currency}
          {...bind(code, (read) => {
            const rate = read.number('text', {
              whenBothFit: 'decimals',
              most: LIMITS.exchangeRate,
            });
            return {
              rates: { ...choices.rates, [code]: rate && !isZero(rate) ? rate : undefined },
            };
          })}
        />
      ))}
    </>
  );
}
