import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { unitOf } from '@/domain/entry';
import { DRIVING_FUELS } from '@/domain/vehicle';
import { useFormat, useTexts } from '@/i18n/context';
import { tariffTexts } from '@/i18n/texts/tariffs';
import { termTexts } from '@/i18n/texts/terms';
import { useFactors } from '@/state/analysis';
import type { RouteProps } from '@/state/routes';
import { Group, Section } from '@/ui/Card';
import { ListRow } from '@/ui/ListRow';
import { Pending } from '@/ui/Pending';
import { Screen } from '@/ui/Screen';

export function TariffsScreen({ navigation }: RouteProps<'Tariffs'>): ReactNode {
  const texts = useTexts(tariffTexts);
  const terms = useTexts(termTexts);
  const format = useFormat();
  const factors = useFactors();
  if (!factors.data)
    return (
      <Screen title={texts.title}>
        <Pending read={factors} />
      </Screen>
    );
  const { tariffs, fuelFactors } = factors.data;
  const grams = (factor: number | null, unit: string): string =>
    factor === null ? terms.missingFactor : `${format.number(factor, 1)} g/${unit}`;

  return (
    <Screen title={texts.title}>
      <Section title={texts.tariffs} note={texts.tariffsNote}>
        <Group>
          {tariffs.map(({ id, name, kind, pricePerKWh, gCO2PerKWh }) => (
            <ListRow
              key={id}
              title={name}
              detail={`${terms.tariffKind[kind]} · ${grams(gCO2PerKWh, 'kWh')}`}
              value={format.unitPrice(pricePerKWh, 'kWh')}
              onPress={() => navigation.navigate('TariffEditor', { tariffId: id })}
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
