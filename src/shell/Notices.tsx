import type { ReactNode } from 'react';
import type { Slot } from '@/state/feature';
import { CrashGuard } from './CrashGuard';
import { features } from './features';

export function Notices({ slot }: { slot: Slot }): ReactNode {
  return features.map(({ notices }, index) => {
    const Notice = notices?.[slot];
    return (
      Notice && (
        <CrashGuard key={index} fallback={() => null}>
          <Notice />
        </CrashGuard>
      )
    );
  });
}
