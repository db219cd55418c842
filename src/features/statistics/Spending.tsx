import ChartColumn from 'lucide-react-native/icons/chart-column';
import Rows from 'lucide-react-native/icons/rows-3';
import { type ReactNode, useMemo, useState } from 'react';
import { ENTRY_TYPES, type EntryType } from '@/domain/entry';
import type { Placed } from '@/domain/figures/order';
import { type Period, type PeriodKind, spansAYear, spendingBy } from '@/domain/figures/spending';
import { monthOf, monthRange } from '@/domain/time';
import { useFormat, useTexts } from '@/i18n/context';
import { periodLabel, periodName } from '@/i18n/periods';
import { statisticsTexts } from '@/i18n/texts/statistics';
import { termTexts } from '@/i18n/texts/terms';
import { IconButton } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { ScrollingBars } from '@/ui/charts/ScrollingBars';
import { Chip, ChipWrap } from '@/ui/Chip';
import { Paged } from '@/ui/Paged';
import { choicesOf, Segmented } from '@/ui/Segmented';
import { Row, Stack } from '@/ui/Stack';
import { Table } from '@/ui/Table';
import { Text } from '@/ui/Text';
import type { ChosenRange } from './useRange';

export function Spending({
  log,
  range,
  today,
  spreads,
}: ChosenRange & { log: Placed[]; spreads: boolean }): ReactNode {
  const texts = useTexts(statisticsTexts);
  const { entryType } = useTexts(termTexts);
  const format = useFormat();
  const [chosenKind, setKind] = useState<PeriodKind>('month');
  const [hidden, setHidden] = useState<EntryType[]>([]);
  const [showsTable, setShowsTable] = useState(false);
  const [tapped, setTapped] = useState(Infinity);

  const kinds: PeriodKind[] = spansAYear(log) ? ['month', 'quarter', 'year'] : ['month', 'quarter'];
  const kind = kinds.includes(chosenKind) ? chosenKind : 'month';
  const periods = useMemo(() => {
    // The months that a bill has yet to cover are not drawn.
    const to = Math.min(
      range.to,
      monthRange(monthOf(Math.max(today, log.at(-1)?.localTime ?? 0))).to,
    );
    return spendingBy(log, kind, { ...range, to }, spreads);
  }, [log, kind, range, today, spreads]);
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
    const [label, name] = [
      periodLabel(firstMonth, kind, format),
      periodName(firstMonth, kind, format),
    ];
    const total = format.money(shown.reduce((sum, type) => sum + (cents[type] ?? 0), 0));
    return { label, name, total, spoken: `${name}: ${total}` };
  };

  if (periods.length === 0) return <Text color="muted">{texts.emptyRange}</Text>;
  return (
    <>
      <Row>
        <Stack grow>
          <Segmented
            label={texts.period}
            choices={choicesOf(kinds, texts.periods)}
            value={kind}
            onChange={(next) => {
              setKind(next);
              setTapped(Infinity);
            }}
          />
        </Stack>
        <IconButton
          label={showsTable ? texts.spending : texts.values}
          glyph={showsTable ? ChartColumn : Rows}
          onPress={() => setShowsTable(!showsTable)}
        />
      </Row>
      <Card>
        <Row spread>
          <Text bold>{describe(selected).name}</Text>
          <Text variant="heading" testID="period-total">
            {describe(selected).total}
          </Text>
        </Row>
        {showsTable ? (
          <Paged items={periods.map((_, index) => periods.length - 1 - index)}>
            {(indexes) => (
              <Table
                label={texts.values}
                head={[texts.periods[kind], texts.sum, ...shown.map((type) => entryType[type])]}
                rows={indexes.map((index) => [
                  describe(index).name,
                  describe(index).total,
                  ...shown.map((type) => format.money(stacks[index]?.[type] ?? 0)),
                ])}
              />
            )}
          </Paged>
        ) : (
          <ScrollingBars
            key={kind}
            stacks={stacks}
            categories={shown}
            describe={describe}
            selected={selected}
            onSelect={setTapped}
          />
        )}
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
