import type { ReactNode } from 'react';
import type { Analysis } from '@/domain/figures/analysis';
import { budgetStanding } from '@/domain/figures/mileageBudget';
import type { MileageBudget } from '@/domain/vehicle';
import { useTexts } from '@/i18n/context';
import type { Format } from '@/i18n/format';
import { planningTexts } from '@/i18n/texts/planning';
import { useNavigate } from '@/state/routes';
import { Card, Section } from '@/ui/Card';
import { Progress } from '@/ui/Progress';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

export function BudgetCard(props: {
  analysis: Analysis;
  budget: MileageBudget;
  today: number;
  format: Format;
}): ReactNode {
  const { analysis, budget, today, format } = props;
  const texts = useTexts(planningTexts);
  const navigation = useNavigate();
  const { driven, allowedToday, projectedExcess, projectedCost, endsAt, readAt } = budgetStanding(
    analysis,
    budget,
    today,
  );
  const isOver = driven > allowedToday;
  const projection =
    projectedExcess !== null &&
    (projectedExcess > 0 ? texts.projectedExcess : texts.projectedSpare)(
      format.distance(Math.abs(projectedExcess)),
      format.date(endsAt),
    );
  return (
    <Section title={texts.budget} note={texts.lastReading(format.date(readAt))}>
      <Touchable testID="budget" onPress={() => navigation.navigate('BudgetEditor')}>
        <Card>
          <Text variant="heading">
            {texts.drivenOf(format.distance(driven), format.distance(budget.allowanceKm))}
          </Text>
          <Progress
            label={texts.budget}
            share={driven / budget.allowanceKm}
            color={isOver ? 'warning' : 'accent'}
          />
          <Text color={isOver ? 'warning' : 'text'}>
            {(isOver ? texts.over : texts.under)(format.distance(Math.abs(driven - allowedToday)))}
          </Text>
          {projection && (
            <Text variant="caption" color="muted">
              {projectedCost ? `${projection}, ${format.money(projectedCost)}` : projection}
            </Text>
          )}
        </Card>
      </Touchable>
    </Section>
  );
}
