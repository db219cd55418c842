import HousePlug from 'lucide-react-native/icons/house-plug';
import type { ReactNode } from 'react';
import { approximate, SCALE } from '@/domain/exact';
import { batteryFigures, powerSources } from '@/domain/figures/charging';
import { perKm, summarise } from '@/domain/figures/summary';
import { UNIT_SIZE } from '@/domain/units';
import { useTexts } from '@/i18n/context';
import { statementTexts } from '@/i18n/texts/statement';
import { statisticsTexts } from '@/i18n/texts/statistics';
import { termTexts } from '@/i18n/texts/terms';
import { type RouteProps, type SlotProps, useNavigate } from '@/state/routes';
import { Group, Section } from '@/ui/Card';
import { ListRow } from '@/ui/ListRow';
import { Screen } from '@/ui/Screen';
import { RangePicker } from './RangePicker';
import { type ChosenRange, useRange } from './useRange';
import { type Figures, WithFigures } from './WithFigures';

export function PowerScreen({ route, notices }: RouteProps<'Power'> & SlotProps): ReactNode {
  const chosen = useRange(route.params?.range);
  const statement = useTexts(statementTexts);
  const navigation = useNavigate();
  return (
    <Screen title={useTexts(statisticsTexts).power}>
      <RangePicker {...chosen} />
      {notices}
      <WithFigures>{(figures) => <Power {...figures} {...chosen} />}</WithFigures>
      <Group>
        <ListRow
          glyph={HousePlug}
          title={statement.title}
          detail={statement.purpose}
          onPress={() => navigation.navigate('ChargingStatement')}
        />
      </Group>
    </Screen>
  );
}

function Power({ analysis, factors, format, range }: Figures & ChosenRange): ReactNode {
  const texts = useTexts(statisticsTexts);
  const terms = useTexts(termTexts);
  const sources = powerSources(analysis, factors, range);
  const battery = batteryFigures(analysis, range);
  const { energies, distance } = summarise(analysis, factors, range);
  const hundred = 100 * approximate(UNIT_SIZE[format.locale.units.distanceUnit]);
  // Closed spans where there are any, since they leave out the opening fill.
  const shares = energies.map(({ energy, cost, costPerKm }) => ({
    energy,
    cents: Math.round((costPerKm ?? perKm(cost ?? 0, distance) ?? 0) * hundred * SCALE.money),
  }));
  const sum = shares.reduce((all, { cents }) => all + cents, 0);
  const allPower = sources.reduce((all, { quantity }) => all + quantity, 0);

  return (
    <>
      {shares.length > 1 && sum > 0 && energies.every(({ cost }) => cost !== null) && (
        <Section title={texts.shares(`100 ${format.distanceSymbol()}`)} note={texts.sharesHint}>
          <Group>
            {shares.map(({ energy, cents }) => (
              <ListRow
                key={energy}
                title={terms.energy[energy]}
                detail={format.percent(cents / sum)}
                value={format.money(cents)}
              />
            ))}
            <ListRow title={texts.sum} value={format.money(sum)} />
          </Group>
        </Section>
      )}
      <Section title={texts.sources}>
        <Group>
          {sources.length === 0 && <ListRow title={texts.emptyRange} color="muted" />}
          {sources.map(({ kind, quantity, cost, averagePrice, co2 }) => (
            <ListRow
              key={kind ?? 'none'}
              testID="power-source"
              title={`${kind ? terms.tariffKind[kind] : texts.noTariff} · ${format.percent(quantity / (allPower || 1))}`}
              detail={[
                format.quantity(quantity, 'kWh', 1),
                averagePrice !== null && `Ø ${format.unitPrice(averagePrice, 'kWh')}`,
                co2 === null ? `CO₂: ${terms.missingFactor}` : `${format.co2(co2)} CO₂`,
              ]
                .filter(Boolean)
                .join(' · ')}
              value={cost === null ? '–' : format.money(cost)}
            />
          ))}
        </Group>
      </Section>
      <Section title={texts.battery} note={texts.batteryHint}>
        <Group>
          <ListRow
            title={texts.loss}
            detail={texts.lossDetail}
            value={battery.loss === null ? texts.notEnough : format.percent(battery.loss)}
          />
          {analysis.vehicle.powertrain === 'electric' && (
            <ListRow
              title={texts.realRange}
              detail={texts.rangeDetail}
              value={battery.range === null ? texts.notEnough : format.distance(battery.range)}
            />
          )}
        </Group>
      </Section>
    </>
  );
}
