import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useMemo } from 'react';
import { ownershipOf } from '@/domain/figures/ownership';
import { aYearEarlier } from '@/domain/figures/range';
import { summarise } from '@/domain/figures/summary';
import { useTexts } from '@/i18n/context';
import { type FigureCard, figureCards } from '@/i18n/figureCards';
import { statisticsTexts } from '@/i18n/texts/statistics';
import { useNavigate } from '@/state/routes';
import { Card, Section } from '@/ui/Card';
import { Columns } from '@/ui/Columns';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/Stack';
import { Table } from '@/ui/Table';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import type { ChosenRange } from './useRange';
import type { Figures } from './WithFigures';

/** A long unit is set smaller, and can move to a line of its own. */
function Figure({ value, amount }: FigureCard): ReactNode {
  const [, number, unit] = /^(.*?\d)\s(\S+\/100\skm)$/.exec(value) ?? [];
  return (
    <Text variant={amount === null ? 'body' : 'heading'}>
      {number ? `${number} ` : value}
      {unit ? (
        <Text variant="caption" bold>
          {unit}
        </Text>
      ) : null}
    </Text>
  );
}

export function FigureCards(props: Figures & ChosenRange & { compares: boolean }): ReactNode {
  const { analysis, factors, format, range, today, compares } = props;
  const texts = useTexts(statisticsTexts);
  const navigation = useNavigate();
  const summary = useMemo(() => summarise(analysis, factors, range), [analysis, factors, range]);
  const earlier = useMemo(
    () => (compares ? summarise(analysis, factors, aYearEarlier(range)) : null),
    [analysis, factors, range, compares],
  );
  const { perMonth, trueCost } = ownershipOf(analysis, summary, range, today);
  const earlierCards = earlier?.entries.length
    ? figureCards(earlier, analysis.vehicle, format)
    : [];
  const perDistance = (cost: number | null): string =>
    cost === null ? '–' : format.costPerDistance(cost);

  const changeOf = ({ name, amount }: FigureCard): string => {
    const before = earlierCards.find((card) => card.name === name);
    if (amount === null || !before?.amount) return texts.noYearEarlier;
    const change = (amount - before.amount) / Math.abs(before.amount);
    return texts.yearEarlier(
      `${change < 0 ? '−' : '+'}${format.percent(Math.abs(change))}`,
      before.value,
    );
  };

  return (
    <>
      <Columns least={150}>
        {figureCards(summary, analysis.vehicle, format).map((card) => (
          <Touchable
            key={card.name}
            testID={`figure-${card.name}`}
            accessibilityHint={texts.showWorking}
            onPress={() =>
              navigation.navigate('Working', { figure: card.name, range: props.choice })
            }
            style={{ flexGrow: 1 }}
          >
            <Card style={{ flexGrow: 1 }}>
              <Row spread>
                <Text variant="caption" color="muted" bold>
                  {card.label}
                </Text>
                <Icon glyph={ChevronRight} color="outline" size={16} />
              </Row>
              <Figure {...card} />
              {compares && (
                <Text variant="caption" color="accent" bold>
                  {changeOf(card)}
                </Text>
              )}
              <Text variant="caption" color="muted">
                {[
                  ...(card.name === 'total' && summary.isCostKnown
                    ? [texts.aMonth(format.wholeMoney(perMonth))]
                    : []),
                  ...card.details,
                ].join('\n')}
              </Text>
            </Card>
          </Touchable>
        ))}
      </Columns>
      {trueCost && (
        <Section title={texts.trueCost}>
          <Table
            label={texts.trueCost}
            head={[texts.cost, texts.runningCost, `+ ${texts.depreciation}`]}
            rows={[
              [
                texts.sum,
                format.money(summary.totalCost),
                format.money(summary.totalCost + trueCost.depreciation),
              ],
              [texts.perMonth, format.money(perMonth), format.money(trueCost.perMonth)],
              [
                texts.costPer(format.distanceSymbol()),
                perDistance(summary.costPerKm),
                perDistance(trueCost.perKm),
              ],
            ]}
          />
        </Section>
      )}
    </>
  );
}
