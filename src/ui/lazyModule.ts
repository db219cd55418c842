import { useEffect, useState } from 'react';

/**
 * A hook that loads a module on first use, and gives undefined until then. Unlike `React.lazy` it
 * needs no Suspense, which would hold the result back for 300 ms.
 */
export function lazyModule<Module>(load: () => Promise<Module>): () => Module | undefined {
  let loaded: Module | undefined;

  return function useModule() {
    const [outcome, setOutcome] = useState<{ module?: Module; error?: unknown }>({
      module: loaded,
    });
    useEffect(() => {
      if (outcome.module) return;
      load().then(
        (module) => setOutcome({ module: (loaded = module) }),
        (error: unknown) => setOutcome({ error }),
      );
    }, [outcome]);
    if (outcome.error instanceof Error) throw outcome.error;
    return outcome.module;
  };
}
