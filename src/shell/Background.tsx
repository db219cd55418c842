import { type ReactNode, useEffect, useState } from 'react';
import { CrashGuard } from './CrashGuard';
import { features } from './features';
import { lazyScreen } from './lazyScreen';

/** Long enough for the first screen's reads to go first. */
const HEAD_START_MS = 400;

const jobs = features.flatMap(({ background }) => (background ? lazyScreen(background) : []));

export function Background(): ReactNode {
  const [hasStarted, setStarted] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setStarted(true), HEAD_START_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    hasStarted &&
    jobs.map((Job, index) => (
      <CrashGuard key={index} fallback={() => null}>
        <Job />
      </CrashGuard>
    ))
  );
}
