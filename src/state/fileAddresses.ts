import { useQueries } from '@tanstack/react-query';
import { addressOf } from '@/platform/localFiles';

/** For each stored file: undefined while it is being looked up, and null if it is missing. */
export function useAddresses(
  names: readonly (string | undefined)[],
): (string | null | undefined)[] {
  const queries = names.map((name, index) => ({
    queryKey: ['address', name ?? index],
    queryFn: () => (name ? addressOf(name) : null),
    staleTime: 'static' as const,
  }));
  return useQueries({ queries }).map(({ data }) => data);
}
