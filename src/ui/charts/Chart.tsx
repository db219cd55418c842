import type { ReactNode } from 'react';
import { lazyModule } from '../lazyModule';
import type { DrawingProps } from './Drawing';

/** A screen calls this before it has its figures, so that both load at the same time. */
export const useChartLibrary = lazyModule(() => import('./Drawing'));

export function Chart(props: DrawingProps): ReactNode {
  const library = useChartLibrary();
  return library && <library.Drawing {...props} />;
}
