import { buildEntry, energyOf, type FindingKind } from '../entry';
import { analyseLog, type Analysis, type EnergyLog } from '../figures/analysis';
import type { Placed } from '../figures/order';
import { findSpans } from '../figures/spans';
import { runAtOnce, type Steps } from '../pacer';
import { checkDistances } from './distances';
import { findDuplicates } from './duplicates';
import { checkAmounts } from './fillAmounts';
import type { Finding } from './finding';
import { checkOrder } from './misplaced';
import { findRestarts, replacementFields } from './restarts';
import { checkOuterDates } from './wrongDates';

/** What is probably wrong in a log, oldest first and at most one finding an entry. */
export function checkLog(analysis: Analysis): Finding[] {
  return runAtOnce(checkInSteps(analysis));
}

/**
 * Pauses between its steps, so that a screen can stay responsive. Each step leaves out what the
 * ones before it doubt, so that one typo does not cast doubt on its neighbours.
 */
export function* checkInSteps(asLogged: Analysis): Steps<Finding[]> {
  const restarts = findRestarts(asLogged.log);
  const analysis = restarts.length > 0 ? withReplacements(asLogged, restarts) : asLogged;
  const { vehicle } = analysis;
  yield;

  const duplicates = findDuplicates(analysis.log);
  const repeated = new Set(duplicates.map(({ entry }) => entry));
  const log = analysis.log.filter(({ entry }) => !repeated.has(entry)).map((one) => ({ ...one }));
  yield;

  const amounts = analysis.energies.flatMap(({ energy }) =>
    checkAmounts(vehicle, energy, fillsOf(log, energy)),
  );
  forgetDoubtedQuantities(log, amounts.filter(isOpen));
  yield;

  const misplaced = checkOrder(log, analysis);
  yield;

  const energies = analysis.energies.map(({ energy }): EnergyLog => {
    const fills = fillsOf(log, energy);
    const battery = energy === 'electricity' ? vehicle.batteryKWh : null;
    return { energy, fills, spans: findSpans(fills, battery) };
  });
  yield;

  const all = [
    ...restarts,
    ...duplicates,
    ...amounts,
    ...misplaced,
    ...checkOuterDates(log),
    ...checkDistances(vehicle, energies),
  ];
  return firstOfEachEntry(all.filter(isOpen)).sort((a, b) => a.localTime - b.localTime);
}

function fillsOf(log: Placed[], energy: EnergyLog['energy']): Placed[] {
  return log.filter(({ entry }) => energyOf(entry) === energy);
}

/** The log as it will be once the replaced odometers are recorded. */
function withReplacements({ vehicle, log }: Analysis, restarts: Finding[]): Analysis {
  const replacements = restarts.flatMap(({ entry, fixes }) =>
    fixes
      .filter((fix) => fix.action === 'recordReplacement')
      .map((fix) => replacementFields(entry, fix))
      .map((fields) => buildEntry({ ...fields, id: '', vehicleId: vehicle.id, updatedAt: 0 })),
  );
  return analyseLog(vehicle, [...log.map(({ entry }) => entry), ...replacements]);
}

function forgetDoubtedQuantities(log: Placed[], amounts: Finding[]): void {
  const changesQuantity = ({ entry, fixes: [fix] }: Finding): boolean =>
    fix?.action === 'setAmounts' && fix.quantity !== entry.quantity;
  const doubted = new Set(amounts.filter(changesQuantity).map(({ entry }) => entry));
  for (const placed of log) {
    if (doubted.has(placed.entry)) placed.entry = { ...placed.entry, quantity: null };
  }
}

/** Reading and date are doubted together, so "this is right" answers for both. */
function isOpen({ kind, entry, cause }: Finding): boolean {
  const answers: FindingKind[] = cause.is === 'outOfOrder' ? ['odometer', 'date'] : [kind];
  return entry.id !== '' && !answers.some((answer) => entry.confirmed?.includes(answer));
}

function firstOfEachEntry(findings: Finding[]): Finding[] {
  const byEntry = new Map<string, Finding>();
  for (const finding of findings) {
    if (!byEntry.has(finding.entry.id)) byEntry.set(finding.entry.id, finding);
  }
  return [...byEntry.values()];
}
