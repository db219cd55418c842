import {
  keepPreviousData,
  type Query,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { createContext, use, useCallback } from 'react';
import type { Store } from '@/data/store';

export const StoreContext = createContext<Store | null>(null);

export function useStore(): Store {
  const store = use(StoreContext);
  if (!store) throw new Error('The database is not open yet.');
  return store;
}

/**
 * Reads through the cache, and again after every write. `key` names all that `read` depends on.
 * With `once` it is read when the screen opens and never again, as a form's starting point is.
 */
export function useRead<Data>(
  key: readonly unknown[],
  read: (store: Store) => Promise<Data>,
  options: { enabled?: boolean; gcTime?: number; keepsPrevious?: boolean; once?: true } = {},
): UseQueryResult<Data> {
  const store = useStore();
  const { keepsPrevious, once, ...rest } = options;
  return useQuery({
    queryKey: key,
    queryFn: () => read(store),
    ...(keepsPrevious && { placeholderData: keepPreviousData }),
    ...(once && { gcTime: 0, staleTime: 'static' }),
    ...rest,
  });
}

/** Keys that start with this read a whole log. They wait until the quick reads are on screen. */
export const WHOLE_LOG = 'wholeLog';
export const PAINT_MS = 60;

/** Unlike `query.isStatic()`, this also holds for one that has not answered yet, and may never. */
function isReadOnce({ observers }: Query): boolean {
  return observers.some(({ options }) => options.staleTime === 'static');
}

export type Write = <Result>(
  operation: (store: Store) => Promise<Result>,
  options?: { leavesLog: true },
) => Promise<Result>;

/**
 * Runs an operation, and resolves once the screens have reread. With `leavesLog`, which promises
 * that no entry or vehicle changed, whole logs are not read again.
 */
export function useWrite(): Write {
  const store = useStore();
  const client = useQueryClient();
  return useCallback(
    async (operation, options) => {
      const result = await operation(store);
      const wholeLogs = { queryKey: [WHOLE_LOG] };
      if (!options?.leavesLog) {
        await client.cancelQueries(wholeLogs);
        await client.invalidateQueries({ ...wholeLogs, refetchType: 'none' });
      }
      const quickReads = {
        predicate: (query: Query) => query.queryKey[0] !== WHOLE_LOG && !isReadOnce(query),
      };
      // A first read that began before the write would otherwise be taken for fresh.
      await client.cancelQueries(quickReads);
      await client.invalidateQueries(quickReads);
      const stale = { ...wholeLogs, type: 'active', stale: true } as const;
      setTimeout(() => void client.refetchQueries(stale, { cancelRefetch: false }), PAINT_MS);
      return result;
    },
    [store, client],
  );
}
