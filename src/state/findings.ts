import { useQuery } from '@tanstack/react-query';
import type { Finding } from '@/domain/check/finding';
import type { Analysis } from '@/domain/figures/analysis';
import type { Vehicle } from '@/domain/vehicle';
import { useAnalysis } from './analysis';

export interface Findings {
  /** Undefined until the log is first checked. */
  findings: Finding[] | undefined;
  entryCount: number;
  read: { error: unknown; refetch: () => unknown };
}

const checked = new WeakMap<Analysis, Finding[]>();

/** The log check's findings, worked out once per analysis however many screens ask. */
export function useFindings(vehicle: Vehicle): Findings {
  const read = useAnalysis(vehicle);
  const analysis = read.data;
  // The rules are not needed for the first screen, so they stay out of the start bundle.
  const rules = useQuery({
    queryKey: ['logCheckRules'],
    queryFn: async () => (await import('@/domain/check/checkLog')).checkLog,
  });
  if (!analysis || !rules.data) {
    return { findings: undefined, entryCount: 0, read: rules.error ? rules : read };
  }
  const findings = checked.get(analysis) ?? rules.data(analysis);
  checked.set(analysis, findings);
  return { findings, entryCount: analysis.log.length, read };
}
