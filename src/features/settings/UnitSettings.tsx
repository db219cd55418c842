import type { ReactNode } from 'react';
import { hasAmounts } from '@/data/settings';
import { CURRENCIES } from '@/domain/currencies';
import {
  DISTANCE_UNITS,
  FUEL_ECONOMY_UNITS,
  POWER_ECONOMY_UNITS,
  VOLUME_UNITS,
} from '@/domain/units';
import { takesCharge } from '@/domain/vehicle';
import { useFormat, useTexts } from '@/i18n/context';
import { settingsTexts } from '@/i18n/texts/settings';
import { termTexts } from '@/i18n/texts/terms';
import { useSession } from '@/state/session';
import { useChangeSettings } from '@/state/settings';
import { useStore } from '@/state/store';
import { Group } from '@/ui/Card';
import { useDialogs } from '@/ui/dialogs';
import { choicesOf } from '@/ui/Segmented';
import { Select } from '@/ui/Select';

const EXAMPLE_CENTS = 5000;

export function UnitSettings(): ReactNode {
  const texts = useTexts(settingsTexts);
  const terms = useTexts(termTexts);
  const format = useFormat();
  const { settings, vehicles } = useSession();
  const { db } = useStore();
  const { confirm } = useDialogs();
  const change = useChangeSettings();

  const changeCurrency = async (currency: string): Promise<void> => {
    if (currency === settings.currency) return;
    const question = {
      title: texts.changeCurrency(currency),
      message: texts.notConverted(
        format.money(EXAMPLE_CENTS),
        format.money(EXAMPLE_CENTS, currency),
      ),
      action: texts.changeAnyway,
    };
    if (!(await hasAmounts(db)) || (await confirm(question))) await change({ currency });
  };
  const currencies = [...new Set([...CURRENCIES, settings.currency])];

  return (
    <Group>
      <Select
        label={texts.currency}
        choices={currencies.map((code) => ({ value: code, label: code }))}
        value={settings.currency}
        onChange={changeCurrency}
      />
      <Select
        label={texts.distance}
        choices={choicesOf(DISTANCE_UNITS, terms.unit)}
        value={settings.distanceUnit}
        onChange={(distanceUnit) => change({ distanceUnit })}
      />
      <Select
        label={texts.volume}
        choices={choicesOf(VOLUME_UNITS, terms.unit)}
        value={settings.volumeUnit}
        onChange={(volumeUnit) => change({ volumeUnit })}
      />
      <Select
        label={texts.fuelEconomy}
        choices={choicesOf(FUEL_ECONOMY_UNITS, texts.economyUnit)}
        value={settings.fuelEconomyUnit}
        onChange={(fuelEconomyUnit) => change({ fuelEconomyUnit })}
      />
      {vehicles.some(takesCharge) && (
        <Select
          label={texts.powerEconomy}
          choices={choicesOf(POWER_ECONOMY_UNITS, texts.economyUnit)}
          value={settings.powerEconomyUnit}
          onChange={(powerEconomyUnit) => change({ powerEconomyUnit })}
        />
      )}
    </Group>
  );
}
