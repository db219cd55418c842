import { useQuery } from '@tanstack/react-query';
import type { Finding } from '@/domain/check/finding';
import type { Analysis } from '@/domain/figures/analysis';
import type { Vehicle } from '@/domain/vehicle';
import { useAnalysis } from './analysis';
import { WHOLE_LOG } from './store';

export interface Findings {
  /** Undefined until the log is first checked. After a change, the last ones stay until then. */
  findings: Finding[] | undefined;
  entryCount: number;
  read: { error: unknown; refetch: () => unknown };
}

const FRAME_MS = 16;
const checks = new WeakMap<Analysis, Finding[]>();

async function check(analysis: Analysis): Promise<Finding[]> {
  const known = checks.get(analysis);
  if (known) return known;
  // The rules are not needed for the first screen, so they stay out of the start bundle.
  const steps = (await import('@/domain/check/checkLog')).checkInSteps(analysis);
  for (let pausedAt = Date.now(); ;) {
    const step = steps.next();
    if (step.done) {
      checks.set(analysis, step.value);
      return step.value;
    }
    if (Date.now() - pausedAt < FRAME_MS) continue;
    await new Promise((resume) => setTimeout(resume));
    pausedAt = Date.now();
  }
}

/** The log check's findings, worked out once per analysis however many screens ask. */
export function useFindings(vehicle: Vehicle): Findings {
  const read = useAnalysis(vehicle);
  const analysis = read.data;
  const checked = useQuery<Finding[]>({
    queryKey: [WHOLE_LOG, vehicle.id, 'findings', read.dataUpdatedAt],
    queryFn: () => (analysis ? check(analysis) : []),
    enabled: analysis !== undefined,
    placeholderData: (last, query) => (query?.queryKey[1] === vehicle.id ? last : undefined),
    structuralSharing: false,
    gcTime: 0,
  });
  return {
    findings: checked.data,
    entryCount: analysis?.log.length ?? 0,
    read: read.error ? read : checked,
  };
}
