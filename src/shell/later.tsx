import { type ComponentType, type ReactNode, useEffect, useState } from 'react';
import type { SlotProps } from '@/state/routes';
import { lazyModule } from '@/ui/lazyModule';
import { CrashGuard } from './CrashGuard';
import type { screens } from './laterScreens';
import { Notices } from './Notices';

/** Long enough for the first screen's reads to go first. */
const HEAD_START_MS = 300;

const useLater = lazyModule(() => import('./laterScreens'));

export function laterScreen(name: keyof typeof screens): ComponentType {
  const notices = <Notices slot={name} />;
  return function LaterScreen(props) {
    const Screen = useLater()?.screens[name] as ComponentType<SlotProps> | undefined;
    return Screen && <Screen {...props} notices={notices} />;
  };
}

export function AfterStart({ children }: { children: ReactNode }): ReactNode {
  const [hasStarted, setStarted] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setStarted(true), HEAD_START_MS);
    return () => clearTimeout(timer);
  }, []);
  return hasStarted && <CrashGuard fallback={() => null}>{children}</CrashGuard>;
}

export function BackgroundJobs(): ReactNode {
  return useLater()?.backgroundJobs.map((Job, index) => (
    <CrashGuard key={index} fallback={() => null}>
      <Job />
    </CrashGuard>
  ));
}
