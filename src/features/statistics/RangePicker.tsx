import type { ReactNode } from 'react';
import { NAMED_RANGES } from '@/domain/figures/range';
import { addMonths, dayOf } from '@/domain/time';
import { useTexts } from '@/i18n/context';
import { statisticsTexts } from '@/i18n/texts/statistics';
import { Group } from '@/ui/Card';
import { Columns } from '@/ui/Columns';
import { DateField } from '@/ui/DateField';
import { choicesOf } from '@/ui/Segmented';
import { Select } from '@/ui/Select';
import type { ChosenRange } from './useRange';

export function RangePicker({ choice, choose, today }: ChosenRange): ReactNode {
  const texts = useTexts(statisticsTexts);
  const named = NAMED_RANGES.find((name) => name === choice);
  const [from = '', to = ''] = choice.split('_');
  return (
    <>
      <Group>
        <Select<keyof typeof texts.ranges>
          label={texts.range}
          choices={choicesOf([...NAMED_RANGES, 'custom'], texts.ranges)}
          value={named ?? 'custom'}
          onChange={(chosen) =>
            choose(chosen === 'custom' ? `${dayOf(addMonths(today, -3))}_${dayOf(today)}` : chosen)
          }
        />
      </Group>
      {!named && (
        <Columns>
          <DateField label={texts.from} value={from} onChange={(day) => choose(`${day}_${to}`)} />
          <DateField
            label={texts.to}
            value={to}
            error={to && to < from ? texts.endsBeforeStart : undefined}
            onChange={(day) => choose(`${from}_${day}`)}
          />
        </Columns>
      )}
    </>
  );
}
