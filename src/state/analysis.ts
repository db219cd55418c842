import {
  type QueryClient,
  type QueryFunctionContext,
  QueryObserver,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';
import { readAnalysis } from '@/data/log';
import type { Store } from '@/data/store';
import { readFactors } from '@/data/tariffs';
import type { EmissionFactors } from '@/domain/emissions';
import type { Analysis } from '@/domain/figures/analysis';
import type { Vehicle } from '@/domain/vehicle';
import { PAINT_MS, useRead, useStore, WHOLE_LOG } from './store';

interface LogQuery<Data> {
  queryKey: unknown[];
  queryFn: (context: QueryFunctionContext) => Promise<Data>;
  structuralSharing: false;
}

/** A longer log stays in memory only while a screen shows its figures. */
const MOST_KEPT_ENTRIES = 20_000;

/** For `useQueries`, which then shares one analysis with every screen. */
export function analysisQuery({ db }: Store, vehicle: Vehicle): LogQuery<Analysis> {
  return {
    queryKey: [WHOLE_LOG, vehicle.id, vehicle.updatedAt],
    queryFn: ({ signal }) => readAnalysis(db, vehicle, signal),
    structuralSharing: false,
  };
}

/** Reads the whole log. Keep it disabled until what the owner waits for is on screen. */
export function useAnalysis(vehicle: Vehicle, enabled = true): UseQueryResult<Analysis> {
  return useQuery({ ...analysisQuery(useStore(), vehicle), enabled, subscribed: enabled });
}

/** For a document: it has no data until the last write before its screen opened is in. */
export function useFreshAnalysis(
  vehicle: Vehicle,
): Pick<UseQueryResult<Analysis>, 'data' | 'error' | 'refetch'> {
  const { data, error, refetch, isStale } = useAnalysis(vehicle);
  const [hasCaughtUp, setCaughtUp] = useState(!isStale);
  if (!isStale && !hasCaughtUp) setCaughtUp(true);
  return { data: hasCaughtUp ? data : undefined, error, refetch };
}

/** Lends the current analysis to `work`. */
export async function withAnalysis<Result>(
  client: QueryClient,
  query: LogQuery<Analysis>,
  work: (analysis: Analysis) => Result | Promise<Result>,
): Promise<Result> {
  // Without an observer, a screen that closes meanwhile would cancel the read.
  const release = new QueryObserver(client, query).subscribe(() => undefined);
  try {
    return await work(await client.fetchQuery(query));
  } finally {
    release();
    const { queryKey } = query;
    if ((client.getQueryData<Analysis>(queryKey)?.log.length ?? 0) > MOST_KEPT_ENTRIES)
      client.removeQueries({ queryKey, exact: true, type: 'inactive' });
  }
}

/** Something small that takes the whole log to work out. It lets the screen paint first. */
export function digestQuery<Digest>(
  store: Store,
  vehicle: Vehicle,
  name: string,
  digest: (analysis: Analysis) => Digest | Promise<Digest>,
): LogQuery<Digest> {
  const source = analysisQuery(store, vehicle);
  return {
    queryKey: [...source.queryKey, name],
    async queryFn({ client, signal }) {
      await new Promise((resume) => setTimeout(resume, PAINT_MS));
      if (signal.aborted) throw new Error('No screen needs it any more.');
      return withAnalysis(client, source, digest);
    },
    structuralSharing: false,
  };
}

export function useFactors(): UseQueryResult<EmissionFactors> {
  return useRead(['factors'], ({ db }) => readFactors(db));
}
