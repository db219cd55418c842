import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { unitOf } from '@/domain/entry';
import { priceOn } from '@/domain/tariff';
import { today } from '@/domain/time';
import { DRIVING_FUELS } from '@/domain/vehicle';
import { useFormat, useTexts } from '@/i18n/context';
import { tariffTexts } from '@/i18n/texts/tariffs';
import { termTexts } from '@/i18n/texts/terms';
import { useFactors } from '@/state/analysis';
import type { RouteProps } from '@/state/routes';
import { useStore } from '@/state/store';
import { Group, Section } from '@/ui/Card';
import { ListRow } from '@/ui/ListRow';
import { PendingScreen } from '@/ui/PendingScreen';
import { Screen } from '@/ui/Screen';

export function TariffsScreen({ navigation }: RouteProps<'Tariffs'>): ReactNode {
  const texts = useTexts(tariffTexts);
  const terms = useTexts(termTexts);
  const format = useFormat();
  const factors = useFactors();
  const day = today(useStore().now());
  if (!factors.data) return <PendingScreen title={texts.title} read={factors} />;
  const { tariffs, fuelFactors } = factors.data;
  const grams = (factor: number | null, unit: string): string =>
    factor === null ? terms.missingFactor : `${format.number(factor, 1)} g/${unit}`;

  return (
    <Screen title={texts.title}>
      <Section title={texts.tariffs} note={texts.tariffsNote}>
        <Group>
          {tariffs.map((tariff) => (
            <ListRow
              key={tariff.id}
              title={tariff.name}
              detail={`${terms.tariffKind[tariff.kind]} · ${grams(tariff.gCO2PerKWh, 'kWh')}`}
              value={format.unitPrice(priceOn(tariff, day), 'kWh')}
              onPress={() => navigation.navigate('TariffEditor', { tariffId: tariff.id })}
            />
          ))}
          <ListRow
            glyph={Plus}
            title={texts.add}
            onPress={() => navigation.navigate('TariffEditor')}
          />
        </Group>
      </Section>
      <Section title={texts.fuelFactors}>
        <Group>
          {DRIVING_FUELS.map((fuel) => (
            <ListRow
              key={fuel}
              title={terms.energy[fuel]}
              value={grams(
                fuelFactors.find(({ fuelType }) => fuelType === fuel)?.gCO2PerL ?? null,
                unitOf(fuel),
              )}
              onPress={() => navigation.navigate('FuelFactors')}
            />
          ))}
        </Group>
      </Section>
    </Screen>
  );
}
