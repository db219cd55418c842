import { useIsFocused } from '@react-navigation/native';
import { memo, type ReactNode, useDeferredValue, useState } from 'react';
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

interface Drawn {
  figures: Figures;
  draw: (figures: Figures) => ReactNode;
  isHidden: boolean;
}

const Content = memo(
  function Content({ figures, draw }: Drawn): ReactNode {
    return draw(figures);
  },
  (last, next) => next.isHidden || (last.figures === next.figures && last.draw === next.draw),
);

/** Waits for the active vehicle's log. While its screen is hidden, it keeps what it last showed. */
export function WithFigures({
  children,
}: {
  children: (figures: Figures) => ReactNode;
}): ReactNode {
  const vehicle = useActiveVehicle();
  const format = useVehicleFormat(vehicle);
  const isFocused = useIsFocused();
  const analysis = useAnalysis(vehicle, isFocused);
  const factors = useFactors();
  const current = analysis.data &&
    factors.data && { analysis: analysis.data, factors: factors.data, format };
  const [shown, setShown] = useState(current);
  const isBehind = (['analysis', 'factors', 'format'] as const).some(
    (part) => shown?.[part] !== current?.[part],
  );
  if (isFocused && isBehind) setShown(current);
  // Drawn in the background, so that input gets through between the sums of a long log.
  const drawn = useDeferredValue(shown);
  if (!drawn || drawn.analysis.vehicle.id !== shown?.analysis.vehicle.id)
    return <Pending read={analysis.data ? factors : analysis} />;
  return <Content figures={drawn} draw={children} isHidden={!isFocused} />;
}
