import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Finding } from '@/domain/check/finding';
import type { Analysis } from '@/domain/figures/analysis';
import { runPaced } from '@/domain/pacer';
import type { Vehicle } from '@/domain/vehicle';
import { digestQuery } from './analysis';
import { useStore } from './store';

interface Checked {
  findings: Finding[];
  entryCount: number;
}

const ENTRIES_SUMMED_PER_MS = 400;

async function check(analysis: Analysis): Promise<Checked> {
  // The rules are not needed for the first screen, so they stay out of the start bundle.
  const { checkInSteps } = await import('@/domain/check/checkLog');
  // The figures wait for the same analysis, and get about the time that they need to go first.
  await new Promise((resume) => setTimeout(resume, analysis.log.length / ENTRIES_SUMMED_PER_MS));
  return { findings: await runPaced(checkInSteps(analysis)), entryCount: analysis.log.length };
}

/** After a change, the last findings stay until the log is checked again. */
export function useLogCheck(vehicle: Vehicle): UseQueryResult<Checked> {
  return useQuery(digestQuery(useStore(), vehicle, 'findings', check));
}
