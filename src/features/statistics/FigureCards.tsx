import { type ReactNode, useMemo } from 'react';
import type { EmissionFactors } from '@/domain/emissions';
import { unitOf } from '@/domain/entry';
import type { Analysis } from '@/domain/figures/analysis';
import { summarise } from '@/domain/figures/summary';
import { useTexts } from '@/i18n/context';
import { statisticsTexts } from '@/i18n/texts/statistics';
import { termTexts } from '@/i18n/texts/terms';
import { useNavigate } from '@/state/routes';
import { useVehicleFormat } from '@/state/session';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Columns } from '@/ui/Columns';
import { Text } from '@/ui/Text';

export function FigureCards({
  analysis,
  factors,
}: {
  analysis: Analysis;
  factors: EmissionFactors;
}): ReactNode {
  const texts = useTexts(statisticsTexts);
  const terms = useTexts(termTexts);
  const navigation = useNavigate();
  const { vehicle, log } = analysis;
  const format = useVehicleFormat(vehicle);
  const summary = useMemo(() => summarise(analysis, factors), [analysis, factors]);
  const {
    distance,
    costPerKm,
    costPerKmBetweenReadings: between,
    unpriced,
    missingFactor,
    co2,
  } = summary;
  const range = [
    ...new Set([log[0], log.at(-1)].map((placed) => format.date(placed?.localTime ?? 0))),
  ].join(' – ');
  const withoutPrice = unpriced > 0 && texts.unpriced(terms.entries(unpriced));
  const energies =
    summary.energies.length > 0
      ? summary.energies
      : [{ energy: vehicle.fuelType ?? ('electricity' as const), consumption: null }];

  const card = (
    title: string,
    figure: string | null,
    notes: (string | false)[],
    action?: ReactNode,
  ): ReactNode => (
    <Card key={title} style={{ flexGrow: 1 }}>
      <Text role="heading" aria-level={2} variant="caption" color="muted" bold>
        {title}
      </Text>
      <Text variant={figure ? 'heading' : 'body'}>{figure ?? texts.notEnough}</Text>
      <Text variant="caption" color="muted">
        {[...notes, range].filter(Boolean).join('\n')}
      </Text>
      {action}
    </Card>
  );

  return (
    <Columns least={160}>
      {card(texts.totalCost, format.money(summary.totalCost), [withoutPrice])}
      {card(
        texts.costPer(format.distanceSymbol()),
        costPerKm === null ? null : format.costPerDistance(costPerKm),
        [
          distance === null ? texts.needsReadings : texts.over(format.distance(distance)),
          between !== null && texts.betweenReadings(format.costPerDistance(between)),
          withoutPrice,
        ],
      )}
      {energies.map(({ energy, consumption }) =>
        card(
          energies.length > 1 ? terms.energy[energy] : texts.consumption,
          consumption && format.economy(consumption.per100Km, unitOf(energy)),
          [consumption ? texts.over(format.distance(consumption.distance)) : texts.needsFullFills],
        ),
      )}
      {card(
        'CO₂',
        co2 === null ? null : format.co2(co2),
        [missingFactor > 0 && `${terms.entries(missingFactor)}: ${terms.missingFactor}`],
        missingFactor > 0 && (
          <Button
            kind="secondary"
            label={texts.setFactors}
            onPress={() => navigation.navigate('Tariffs')}
          />
        ),
      )}
    </Columns>
  );
}
