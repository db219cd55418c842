import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ChartLine from 'lucide-react-native/icons/chart-line';
import FileText from 'lucide-react-native/icons/file-text';
import Scale from 'lucide-react-native/icons/scale';
import { type ReactNode, useState } from 'react';
import { spansAYear } from '@/domain/figures/spending';
import { takesCharge } from '@/domain/vehicle';
import { useTexts } from '@/i18n/context';
import { entryTexts } from '@/i18n/texts/entries';
import { statisticsTexts } from '@/i18n/texts/statistics';
import { type SlotProps, useNavigate } from '@/state/routes';
import { useSession } from '@/state/session';
import { useVehicleSwitcher } from '@/state/vehicleSwitcher';
import { Button } from '@/ui/Button';
import { Group } from '@/ui/Card';
import { useChartLibrary } from '@/ui/charts/Chart';
import { EmptyState } from '@/ui/EmptyState';
import { ListRow } from '@/ui/ListRow';
import { Screen } from '@/ui/Screen';
import { Toggle } from '@/ui/Toggle';
import { VehicleSwitcher } from '@/ui/VehicleSwitcher';
import { FigureCards } from './FigureCards';
import { RangePicker } from './RangePicker';
import { Spending } from './Spending';
import { useRange } from './useRange';
import { type Figures, WithFigures } from './WithFigures';

export function StatisticsScreen({ notices }: SlotProps): ReactNode {
  const texts = useTexts(statisticsTexts);
  const { empty } = useTexts(entryTexts);
  const navigation = useNavigate();
  const { vehicles } = useSession();
  useChartLibrary();
  const chosen = useRange();
  const { choice: range } = chosen;
  const [compares, setCompares] = useState(false);
  const [spreads, setSpreads] = useState(false);
  const compare = (isOn: boolean): void => {
    setCompares(isOn);
    if (isOn && range === 'all') chosen.choose('last12Months');
  };

  const content = (figures: Figures): ReactNode => {
    const { log, vehicle } = figures.analysis;
    if (log.length === 0)
      return <EmptyState glyph={ChartColumn} title={empty} message={texts.empty} />;
    return (
      <>
        {notices}
        <Spending key={`${vehicle.id} ${range}`} log={log} {...chosen} spreads={spreads} />
        <RangePicker {...chosen} />
        <FigureCards {...figures} {...chosen} compares={compares && range !== 'all'} />
        <Group>
          {spansAYear(log) && (
            <Toggle
              label={texts.againstLastYear}
              value={compares && range !== 'all'}
              onChange={compare}
            />
          )}
          {log.some(({ entry }) => entry.coversMonths) && (
            <Toggle label={texts.spreadBills} value={spreads} onChange={setSpreads} />
          )}
          <ListRow
            glyph={ChartLine}
            title={texts.trends}
            onPress={() => navigation.navigate('Trends', { range })}
          />
          {takesCharge(vehicle) && (
            <ListRow
              glyph={BatteryCharging}
              title={texts.power}
              onPress={() => navigation.navigate('Power', { range })}
            />
          )}
          {vehicles.length > 1 && (
            <ListRow
              glyph={Scale}
              title={texts.compare}
              onPress={() => navigation.navigate('Compare', { range })}
            />
          )}
        </Group>
        <Button
          kind="secondary"
          glyph={FileText}
          label={texts.exportPdf}
          onPress={() => navigation.navigate('Report', { range })}
        />
      </>
    );
  };
  return (
    <Screen isTab wide title={<VehicleSwitcher {...useVehicleSwitcher()} />}>
      <WithFigures>{content}</WithFigures>
    </Screen>
  );
}
