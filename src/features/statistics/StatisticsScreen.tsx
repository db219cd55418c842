import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactNode } from 'react';
import { useTexts } from '@/i18n/context';
import { entryTexts } from '@/i18n/texts/entries';
import { statisticsTexts } from '@/i18n/texts/statistics';
import { useAnalysis, useFactors } from '@/state/analysis';
import type { SlotProps } from '@/state/feature';
import { useActiveVehicle } from '@/state/session';
import { useVehicleSwitcher } from '@/state/vehicleSwitcher';
import { EmptyState } from '@/ui/EmptyState';
import { Pending } from '@/ui/Pending';
import { Screen } from '@/ui/Screen';
import { VehicleSwitcher } from '@/ui/VehicleSwitcher';
import { FigureCards } from './FigureCards';
import { Spending } from './Spending';

export function StatisticsScreen({ notices }: SlotProps): ReactNode {
  const texts = useTexts(statisticsTexts);
  const { empty } = useTexts(entryTexts);
  const vehicle = useActiveVehicle();
  const analysis = useAnalysis(vehicle);
  const factors = useFactors();
  return (
    <Screen isTab wide title={<VehicleSwitcher {...useVehicleSwitcher()} />}>
      {!analysis.data || !factors.data ? (
        <Pending read={analysis.data ? factors : analysis} />
      ) : analysis.data.log.length === 0 ? (
        <EmptyState glyph={ChartColumn} title={empty} message={texts.empty} />
      ) : (
        <>
          {notices}
          <Spending key={vehicle.id} log={analysis.data.log} />
          <FigureCards analysis={analysis.data} factors={factors.data} />
        </>
      )}
    </Screen>
  );
}
