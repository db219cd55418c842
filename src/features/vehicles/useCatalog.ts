import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { bundledCatalog } from '@/data/bundledCatalog';
import { loadCatalog, searchCatalog } from '@/data/catalog';
import type { CatalogRecord } from '@/domain/catalog';
import { useRead, useStore } from '@/state/store';

/** Whoever asks first loads the catalog, and the others wait for that. */
function useLoadedCatalog(): UseQueryResult<true> {
  const { db } = useStore();
  const queryFn = (): Promise<true> => loadCatalog(db, bundledCatalog).then(() => true);
  return useQuery({ queryKey: ['catalog'], queryFn, staleTime: 'static', gcTime: 0 });
}

/** Undefined until there is an answer. A catalog that cannot be loaded has no hits. */
export function useCatalogHits(query: string): CatalogRecord[] | undefined {
  const { isPending } = useLoadedCatalog();
  const options = { enabled: !isPending, keepsPrevious: true, gcTime: 0 };
  return useRead(['catalogHits', query], ({ db }) => searchCatalog(db, query), options).data;
}
