import { type ReactNode, useMemo, useState } from 'react';
import { unitOf } from '@/domain/entry';
import { within } from '@/domain/figures/range';
import { type PeriodKind, periodKindFor } from '@/domain/figures/spending';
import { type Trend, trendsOf } from '@/domain/figures/trends';
import { economyIn, economyUnit, UNIT_SIZE, unitPriceIn } from '@/domain/units';
import { approximate, SCALE } from '@/domain/exact';
import { useTexts } from '@/i18n/context';
import type { Format } from '@/i18n/format';
import { periodLabel, periodName } from '@/i18n/periods';
import { statisticsTexts } from '@/i18n/texts/statistics';
import { termTexts } from '@/i18n/texts/terms';
import type { RouteProps } from '@/state/routes';
import { Card } from '@/ui/Card';
import { TrendLine } from '@/ui/charts/TrendLine';
import { Chip, ChipWrap } from '@/ui/Chip';
import { Paged } from '@/ui/Paged';
import { Screen } from '@/ui/Screen';
import { choicesOf, Segmented } from '@/ui/Segmented';
import { Table } from '@/ui/Table';
import { Text } from '@/ui/Text';
import { RangePicker } from './RangePicker';
import { type ChosenRange, useRange } from './useRange';
import { type Figures, WithFigures } from './WithFigures';

const MOST_POINTS = 36;

interface Wording {
  name: string;
  unit: string;
  /** In the owner's units. */
  plotted: (value: number) => number;
  text: (value: number) => string;
}

function wordingOf(trend: Trend, format: Format): Wording {
  const texts = statisticsTexts[format.locale.language];
  const { units } = format.locale;
  if (trend.of === 'distance') {
    const size = approximate(UNIT_SIZE[units.distanceUnit]) * SCALE.distance;
    return {
      name: texts.distance,
      unit: format.distanceSymbol(),
      plotted: (metres) => metres / size,
      text: (metres) => format.distance(metres),
    };
  }
  const energy = termTexts[format.locale.language].energy[trend.energy];
  const unit = unitOf(trend.energy);
  return trend.of === 'price'
    ? {
        name: texts.priceOf(energy),
        unit: `${format.currencySymbol()}/${format.quantitySymbol(unit)}`,
        plotted: (price) => approximate(unitPriceIn(price, unit === 'l' ? units.volumeUnit : unit)),
        text: (price) => format.unitPrice(price, unit),
      }
    : {
        name: texts.consumptionOf(energy),
        unit: format.economySymbol(unit),
        plotted: (per100Km) => economyIn(per100Km, economyUnit(unit, units)),
        text: (per100Km) => format.economy(per100Km, unit),
      };
}

export function TrendsScreen({ route }: RouteProps<'Trends'>): ReactNode {
  const chosen = useRange(route.params?.range);
  return (
    <Screen title={useTexts(statisticsTexts).trends}>
      <RangePicker {...chosen} />
      <WithFigures>{(figures) => <Trends {...figures} {...chosen} />}</WithFigures>
    </Screen>
  );
}

function Trends({ analysis, format, range }: Figures & ChosenRange): ReactNode {
  const texts = useTexts(statisticsTexts);
  const [kind = periodKindFor(within(analysis.log, range), MOST_POINTS), setKind] =
    useState<PeriodKind>();
  const [name, setName] = useState<string>();
  const { firstMonths, trends } = useMemo(
    () => trendsOf(analysis, kind, range),
    [analysis, kind, range],
  );
  const all = trends.map((trend) => ({ ...trend, ...wordingOf(trend, format) }));
  const shown = all.find((trend) => trend.name === name) ?? all[0];
  if (!shown) return <Text color="muted">{texts.notEnough}</Text>;
  const rows = firstMonths
    .map((month, index) => ({ month, value: shown.values[index] ?? null }))
    .reverse();

  return (
    <>
      <ChipWrap radioLabel={texts.trends}>
        {all.map((trend) => (
          <Chip
            key={trend.name}
            role="radio"
            label={trend.name}
            selected={trend === shown}
            onPress={() => setName(trend.name)}
          />
        ))}
      </ChipWrap>
      <Card>
        <Text variant="caption" color="muted" bold>
          {shown.unit}
        </Text>
        <TrendLine
          label={shown.name}
          periods={firstMonths.map((month) => periodLabel(month, kind, format).replace('\n', ' '))}
          values={shown.values.map((value) => value && shown.plotted(value))}
          formatValue={(value) => format.number(value, 2)}
          startsAtZero={shown.of === 'distance'}
        />
      </Card>
      <Segmented
        label={texts.period}
        choices={choicesOf(['month', 'quarter', 'year'], texts.periods)}
        value={kind}
        onChange={setKind}
      />
      <Paged items={rows}>
        {(some) => (
          <Table
            label={texts.values}
            head={[texts.periods[kind], shown.name]}
            rows={some.map(({ month, value }) => [
              periodName(month, kind, format),
              value === null ? '–' : shown.text(value),
            ])}
          />
        )}
      </Paged>
    </>
  );
}
