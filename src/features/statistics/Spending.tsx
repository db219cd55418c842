import { type ReactNode, useMemo, useState } from 'react';
import { ENTRY_TYPES, type EntryType } from '@/domain/entry';
import type { Placed } from '@/domain/figures/order';
import { type Period, type PeriodKind, spansAYear, spendingBy } from '@/domain/figures/spending';
import { monthRange } from '@/domain/time';
import { useFormat, useTexts } from '@/i18n/context';
import { statisticsTexts } from '@/i18n/texts/statistics';
import { termTexts } from '@/i18n/texts/terms';
import { Card } from '@/ui/Card';
import { ScrollingBars } from '@/ui/charts/ScrollingBars';
import { Chip, ChipWrap } from '@/ui/Chip';
import { choicesOf, Segmented } from '@/ui/Segmented';
import { Row } from '@/ui/Stack';
import { Text } from '@/ui/Text';

export function Spending({ log }: { log: Placed[] }): ReactNode {
  const texts = useTexts(statisticsTexts);
  const { entryType } = useTexts(termTexts);
  const format = useFormat();
  const [chosenKind, setKind] = useState<PeriodKind>('month');
  const [hidden, setHidden] = useState<EntryType[]>([]);
  const [tapped, setTapped] = useState(Infinity);

  const kinds: PeriodKind[] = spansAYear(log) ? ['month', 'quarter', 'year'] : ['month', 'quarter'];
  const kind = kinds.includes(chosenKind) ? chosenKind : 'month';
  const periods = useMemo(() => spendingBy(log, kind), [log, kind]);
  const stacks = useMemo(() => periods.map(({ cents }) => cents), [periods]);
  const used = useMemo(
    () => ENTRY_TYPES.filter((type) => stacks.some((stack) => type in stack)),
    [stacks],
  );
  const shown = useMemo(() => used.filter((type) => !hidden.includes(type)), [used, hidden]);
  const selected = Math.min(tapped, periods.length - 1);

  const describe = (
    index: number,
  ): { label: string; name: string; total: string; spoken: string } => {
    const { firstMonth, cents }: Period = periods[index] ?? { firstMonth: 0, cents: {} };
    const part = {
      month: format.date(monthRange(firstMonth).from, 'shortMonth'),
      quarter: `Q${(firstMonth % 12) / 3 + 1}`,
      year: '',
    }[kind];
    const label = `${part}\n${Math.floor(firstMonth / 12)}`.trim();
    const name = kind === 'month' ? format.month(firstMonth) : label.replace('\n', ' ');
    const total = format.money(shown.reduce((sum, type) => sum + (cents[type] ?? 0), 0));
    return { label, name, total, spoken: `${name}: ${total}` };
  };

  return (
    <>
      <Segmented
        label={texts.period}
        choices={choicesOf(kinds, texts.periods)}
        value={kind}
        onChange={(next) => {
          setKind(next);
          setTapped(Infinity);
        }}
      />
      <Card>
        <Row spread>
          <Text bold>{describe(selected).name}</Text>
          <Text variant="heading" testID="period-total">
            {describe(selected).total}
          </Text>
        </Row>
        <ScrollingBars
          key={kind}
          stacks={stacks}
          categories={shown}
          describe={describe}
          selected={selected}
          onSelect={setTapped}
        />
        <ChipWrap>
          {used.map((type) => {
            const cents = stacks[selected]?.[type];
            const others = hidden.filter((other) => other !== type);
            return (
              <Chip
                key={type}
                swatch={type}
                label={cents ? `${entryType[type]} ${format.money(cents)}` : entryType[type]}
                selected={shown.includes(type)}
                onPress={() => setHidden(hidden.includes(type) ? others : [...others, type])}
              />
            );
          })}
        </ChipWrap>
      </Card>
    </>
  );
}
