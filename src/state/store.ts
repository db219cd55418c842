import {
  keepPreviousData,
  type Query,
  type QueryClient,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { createContext, use, useCallback } from 'react';
import type { Store } from '@/data/store';
import { watchWrite } from './longWrites';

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

async function readAgain(client: QueryClient, leavesLog = false): Promise<void> {
  const wholeLogs = { queryKey: [WHOLE_LOG] };
  if (!leavesLog) {
    await client.cancelQueries(wholeLogs);
    await client.invalidateQueries({ ...wholeLogs, refetchType: 'none' });
  }
  const isQuick = (query: Query): boolean => query.queryKey[0] !== WHOLE_LOG && !isReadOnce(query);
  // A first read that began before the write would otherwise be taken for fresh.
  await client.cancelQueries({ predicate: isQuick });
  // What no screen shows would come back for a moment as it was, deleted rows included.
  client.removeQueries({ predicate: (query) => isQuick(query) && query.getObserversCount() === 0 });
  await client.invalidateQueries({ predicate: isQuick });
  const stale = { ...wholeLogs, type: 'active', stale: true } as const;
  setTimeout(() => void client.refetchQueries(stale, { cancelRefetch: false }), PAINT_MS);
}

/**
 * Runs an operation, and resolves once the screens have reread. With `leavesLog`, which promises
 * that no entry or vehicle changed, whole logs are not read again.
 */
export function useWrite(): Write {
  const store = useStore();
  const client = useQueryClient();
  return useCallback(
    (operation, options) => {
      const write = operation(store).then(async (result) => {
        await readAgain(client, options?.leavesLog);
        return result;
      });
      return options?.leavesLog ? write : watchWrite(write);
    },
    [store, client],
  );
}
