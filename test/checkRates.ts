import { checkLog } from '@/domain/check/checkLog';
import { analyseLog } from '@/domain/figures/analysis';
import { type Fault, plant } from './faults';
import { type Habits, simulate, type Simulation } from './simulator';

export const OWNERS = {
  'always fills up': {},
  'stops short one time in four': { partialShare: 0.25 },
  'stops short and leaves gaps': { partialShare: 0.2, gapShare: 0.02 },
  'also tows a trailer': { partialShare: 0.2, gapShare: 0.02, trailer: true },
  'drives electric': { car: 'electric', partialShare: 0.3, trailer: true },
  'drives electric and notes no percentages': { car: 'electric', percentages: false },
  'drives a plug-in hybrid': { car: 'hybrid', partialShare: 0.1, trailer: true },
  'never fills up': { partialShare: 1 },
} satisfies Record<string, Omit<Habits, 'seed'>>;

export type Owner = keyof typeof OWNERS;

export function logsOf(owner: Owner, firstSeed: number, count: number): Simulation[] {
  return Array.from({ length: count }, (_, index) =>
    simulate({ ...OWNERS[owner], seed: firstSeed + index }),
  );
}

export function flaggedShare({ vehicle, entries }: Simulation): number {
  return checkLog(analyseLog(vehicle, entries)).length / entries.length;
}

export function foundShare(fault: Fault, logs: Simulation[]): number {
  const found = logs.flatMap(({ vehicle, entries: sound }, seed) => {
    const type = vehicle.powertrain === 'hybrid' && fault === 'missedFill' ? 'fuel' : undefined;
    const { entries, planted } = plant(fault, sound, { seed, type });
    const flagged = new Set(checkLog(analyseLog(vehicle, entries)).map(({ entry }) => entry.id));
    return planted.map(({ ids }) => ids.some((id) => flagged.has(id)));
  });
  if (found.length < 50) throw new Error(`Only ${found.length} faults were planted.`);
  return found.filter(Boolean).length / found.length;
}
