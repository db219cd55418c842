import { type ComponentType, type ReactNode, useEffect, useState } from 'react';
import type { Load } from '@/state/feature';

export type LazyScreen<Props> = ComponentType<Props> & { preload: () => Promise<unknown> };

/** Like `React.lazy`, whose Suspense would hold each new screen back for 300 ms. */
export function lazyScreen<Props extends object>(load: Load<Props>): LazyScreen<Props> {
  let Loaded: ComponentType<Props> | undefined;
  const preload = async (): Promise<void> => {
    Loaded ??= await load();
  };

  function Lazy(props: Props): ReactNode {
    const [outcome, setOutcome] = useState<{ error?: unknown } | null>(Loaded ? {} : null);
    useEffect(() => {
      if (outcome) return;
      preload().then(
        () => setOutcome({}),
        (error: unknown) => setOutcome({ error }),
      );
    }, [outcome]);
    if (outcome?.error instanceof Error) throw outcome.error;
    return outcome && Loaded ? <Loaded {...props} /> : null;
  }
  return Object.assign(Lazy, { preload });
}
