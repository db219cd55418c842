import { type ReactNode, useMemo } from 'react';
import { unitOf } from '@/domain/entry';
import { within } from '@/domain/figures/range';
import { markedReadings } from '@/domain/figures/readings';
import { totalsByType } from '@/domain/figures/spending';
import { summarise } from '@/domain/figures/summary';
import type { TimeRange } from '@/domain/time';
import { useTexts } from '@/i18n/context';
import { figureCards, type FigureName } from '@/i18n/figureCards';
import { termTexts } from '@/i18n/texts/terms';
import { workingTexts } from '@/i18n/texts/working';
import { type RouteProps, useNavigate } from '@/state/routes';
import { Button } from '@/ui/Button';
import { Card, Group, Section } from '@/ui/Card';
import { EntryIcon } from '@/ui/EntryIcon';
import { ListRow } from '@/ui/ListRow';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { ConsumptionWorking } from './ConsumptionWorking';
import { EntryLinks } from './EntryLinks';
import { useRange } from './useRange';
import { type Figures, WithFigures } from './WithFigures';

export function WorkingScreen({ route }: RouteProps<'Working'>): ReactNode {
  const { range } = useRange(route.params?.range);
  return (
    <Screen title={useTexts(workingTexts).title}>
      <WithFigures>
        {(figures) => (
          <Working {...figures} range={range} figure={route.params?.figure ?? 'total'} />
        )}
      </WithFigures>
    </Screen>
  );
}

function Working(props: Figures & { figure: FigureName; range: TimeRange }): ReactNode {
  const { analysis, factors, format, range, figure } = props;
  const texts = useTexts(workingTexts);
  const terms = useTexts(termTexts);
  const navigation = useNavigate();
  const summary = useMemo(() => summarise(analysis, factors, range), [analysis, factors, range]);
  const { distance, costPerKm, energies } = summary;
  const card = figureCards(summary, analysis.vehicle, format).find(({ name }) => name === figure);
  const part = energies.find(({ energy }) => energy === figure);
  const closed = energies.filter((one) => one.costPerKm !== null);

  return (
    <>
      <Card>
        <Text role="heading" aria-level={2} variant="caption" color="muted" bold>
          {card?.label}
        </Text>
        <Text variant="title">{card?.value}</Text>
        <Text variant="caption" color="muted">
          {card?.details.join('\n')}
        </Text>
      </Card>
      {figure === 'total' && (
        <Section title={texts.byCategory}>
          <Group>
            {totalsByType(summary.entries).map(([type, cents]) => (
              <ListRow
                key={type}
                leading={<EntryIcon type={type} />}
                title={terms.entryType[type]}
                value={format.money(cents)}
              />
            ))}
          </Group>
        </Section>
      )}
      {figure === 'perDistance' && distance !== null && costPerKm !== null && (
        <>
          <Text
            bold
          >{`${format.money(summary.totalCost)} ÷ ${format.distance(distance)} = ${format.costPerDistance(costPerKm)}`}</Text>
          <EntryLinks title={texts.readings} entries={summary.ends ?? []} format={format} />
          {closed.length > 0 && (
            <Section title={texts.energyOnly} note={texts.energyOnlyNote}>
              <Group>
                {closed.map((one) => (
                  <ListRow
                    key={one.energy}
                    title={terms.energy[one.energy]}
                    value={format.costPerDistance(one.costPerKm ?? 0)}
                  />
                ))}
              </Group>
            </Section>
          )}
        </>
      )}
      {part && <ConsumptionWorking {...props} part={part} driven={distance} />}
      {(figure === 'total' || figure === 'perDistance') && (
        <EntryLinks title={texts.withoutPrice} entries={summary.unpriced} format={format} />
      )}
      {(part || figure === 'perDistance') && (
        <EntryLinks
          title={texts.setAside}
          note={texts.setAsideNote}
          entries={within(markedReadings(analysis.log), range)}
          format={format}
        />
      )}
      {figure === 'co2' && (
        <>
          <Section note={texts.co2Rule}>
            <Group>
              {energies.map(({ energy, co2, co2Quantity }) => (
                <ListRow
                  key={energy}
                  title={terms.energy[energy]}
                  detail={co2Quantity > 0 ? format.quantity(co2Quantity, unitOf(energy)) : null}
                  value={co2Quantity > 0 ? format.co2(co2) : '–'}
                />
              ))}
            </Group>
          </Section>
          <Button
            kind="secondary"
            label={texts.setFactors}
            onPress={() => navigation.navigate('Tariffs')}
          />
          <EntryLinks title={texts.missingFactor} entries={summary.missingFactor} format={format} />
        </>
      )}
    </>
  );
}
