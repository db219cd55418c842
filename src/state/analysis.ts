import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { readAnalysis } from '@/data/log';
import type { Store } from '@/data/store';
import { readFactors } from '@/data/tariffs';
import type { EmissionFactors } from '@/domain/emissions';
import type { Analysis } from '@/domain/figures/analysis';
import type { Vehicle } from '@/domain/vehicle';
import { useRead, useStore, WHOLE_LOG } from './store';

interface AnalysisQuery {
  queryKey: unknown[];
  queryFn: (context: { signal: AbortSignal }) => Promise<Analysis>;
  structuralSharing: false;
}

/** For `useQueries` and `fetchQuery`, which then share one analysis with every screen. */
export function analysisQuery({ db }: Store, vehicle: Vehicle): AnalysisQuery {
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

export function useFactors(): UseQueryResult<EmissionFactors> {
  return useRead(['factors'], ({ db }) => readFactors(db));
}
