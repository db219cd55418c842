import type { ReactNode } from 'react';
import { TIRE_SETS } from '@/domain/entry';
import type { Analysis } from '@/domain/figures/analysis';
import { tireUseOf } from '@/domain/figures/tireSets';
import { pressureIn, pressureUnit } from '@/domain/units';
import { useFormat, useTexts } from '@/i18n/context';
import type { Format } from '@/i18n/format';
import { planningTexts } from '@/i18n/texts/planning';
import { termTexts } from '@/i18n/texts/terms';
import { Group, Section } from '@/ui/Card';
import { ListRow } from '@/ui/ListRow';

export function TireSets({ analysis, format }: { analysis: Analysis; format: Format }): ReactNode {
  const texts = useTexts(planningTexts);
  const terms = useTexts(termTexts);
  const { units } = useFormat().locale;
  const use = tireUseOf(analysis);
  if (!use) return null;
  const { tires } = analysis.vehicle;
  return (
    <Section title={texts.tires}>
      <Group>
        {TIRE_SETS.filter((set) => set in use.metres).map((set) => {
          const bar = (set === 'winter' ? tires.winterPressureBar : null) ?? tires.pressureBar;
          const isOn = set === use.current;
          return (
            <ListRow
              key={set}
              testID="tire-set"
              title={terms.tireSet[set]}
              color={isOn ? 'accent' : undefined}
              detail={[
                isOn && texts.fitted(format.date(use.since)),
                tires[`${set}Size`],
                bar &&
                  `${format.number(pressureIn(bar, units) ?? 0, 2)}\u00A0${pressureUnit(units).symbol}`,
              ]
                .filter(Boolean)
                .join(' · ')}
              value={format.distance(use.metres[set] ?? 0)}
            />
          );
        })}
      </Group>
    </Section>
  );
}
