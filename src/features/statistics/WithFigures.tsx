import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { EmissionFactors } from '@/domain/emissions';
import type { Analysis } from '@/domain/figures/analysis';
import type { Format } from '@/i18n/format';
import { useAnalysis, useFactors } from '@/state/analysis';
import { useActiveVehicle, useVehicleFormat } from '@/state/session';
import { Pending } from '@/ui/Pending';

export interface Figures {
  analysis: Analysis;
  factors: EmissionFactors;
  format: Format;
}

/** Waits for the active vehicle's log. While its screen is hidden, it keeps what it last showed. */
export function WithFigures({
  children,
}: {
  children: (figures: Figures) => ReactNode;
}): ReactNode {
  const vehicle = useActiveVehicle();
  const format = useVehicleFormat(vehicle);
  const analysis = useAnalysis(vehicle, useIsFocused());
  const factors = useFactors();
  if (!analysis.data || !factors.data) return <Pending read={analysis.data ? factors : analysis} />;
  return children({ analysis: analysis.data, factors: factors.data, format });
}
