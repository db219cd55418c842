import { useQueries } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import type { EmissionFactors } from '@/domain/emissions';
import { unitOf } from '@/domain/entry';
import type { Analysis } from '@/domain/figures/analysis';
import { type Comparable, householdOf } from '@/domain/figures/household';
import { ownershipOf } from '@/domain/figures/ownership';
import { summarise } from '@/domain/figures/summary';
import { useFormat, useTexts } from '@/i18n/context';
import { statisticsTexts } from '@/i18n/texts/statistics';
import { analysisQuery, useFactors } from '@/state/analysis';
import type { RouteProps } from '@/state/routes';
import { useSession } from '@/state/session';
import { useStore } from '@/state/store';
import { Group, Section } from '@/ui/Card';
import { ListRow } from '@/ui/ListRow';
import { Pending } from '@/ui/Pending';
import { Screen } from '@/ui/Screen';
import { Table } from '@/ui/Table';
import { RangePicker } from './RangePicker';
import { type ChosenRange, useRange } from './useRange';

export function CompareScreen({ route }: RouteProps<'Compare'>): ReactNode {
  const chosen = useRange(route.params?.range);
  const store = useStore();
  const reads = useQueries({
    queries: useSession().vehicles.map((vehicle) => analysisQuery(store, vehicle)),
  });
  const factors = useFactors();
  const waiting = [...reads, factors].find(({ data }) => !data);
  return (
    <Screen wide title={useTexts(statisticsTexts).compare}>
      <RangePicker {...chosen} />
      {waiting || !factors.data ? (
        <Pending read={waiting} />
      ) : (
        <Comparison
          {...chosen}
          analyses={reads.flatMap(({ data }) => data ?? [])}
          factors={factors.data}
        />
      )}
    </Screen>
  );
}

function Comparison({
  analyses,
  factors,
  range,
  today,
}: ChosenRange & { analyses: Analysis[]; factors: EmissionFactors }): ReactNode {
  const texts = useTexts(statisticsTexts);
  const format = useFormat();
  const cars = analyses.map((analysis) => {
    const summary = summarise(analysis, factors, range);
    return {
      ...summary,
      ...ownershipOf(analysis, summary, range, today),
      name: analysis.vehicle.name,
    };
  });
  const or = (value: number | null, show: (value: number) => string): string =>
    value === null ? '–' : show(value);
  const lines: [string, (one: Comparable) => string][] = [
    [texts.totalCost, (one) => (one.isCostKnown ? format.money(one.totalCost) : '–')],
    [texts.distance, (one) => or(one.distance, (metres) => format.distance(metres))],
    [
      texts.costPer(format.distanceSymbol()),
      (one) => or(one.costPerKm, (cost) => format.costPerDistance(cost)),
    ],
    [texts.perMonth, (one) => (one.isCostKnown ? format.money(one.perMonth) : '–')],
    ['CO₂', (one) => or(one.co2, (grams) => format.co2(grams))],
  ];
  const consumptions = cars.map(({ energies }) =>
    energies
      .flatMap(({ energy, consumption, estimate }) => {
        const figure = consumption ?? estimate;
        return figure
          ? `${estimate ? '≈ ' : ''}${format.economyNumber(figure.per100Km, unitOf(energy))} ${format.economySymbol(unitOf(energy))}`
          : [];
      })
      .join('\n'),
  );
  const trueCosts = cars.map(({ trueCost }) =>
    or(trueCost && trueCost.perMonth, (cents) => texts.aMonth(format.wholeMoney(cents))),
  );

  return (
    <>
      <Table
        label={texts.compare}
        head={[texts.values, ...cars.map(({ name }) => name)]}
        rows={[
          ...lines.map(([label, show]) => [label, ...cars.map(show)]),
          [texts.consumption, ...consumptions.map((text) => text || '–')],
          ...(cars.some(({ trueCost }) => trueCost) ? [[texts.trueCost, ...trueCosts]] : []),
        ]}
      />
      <Section title={texts.household}>
        <Group testID="household">
          {lines.map(([label, show]) => (
            <ListRow key={label} title={label} value={show(householdOf(cars))} />
          ))}
        </Group>
      </Section>
    </>
  );
}
