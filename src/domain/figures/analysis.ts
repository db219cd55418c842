import { type Energy, energyOf, type LogEntry } from '../entry';
import { runAtOnce, type Steps } from '../pacer';
import type { Vehicle } from '../vehicle';
import { orderLog, type Placed } from './order';
import { trustReadings } from './readings';
import { findSpans, type Span } from './spans';

export interface EnergyLog {
  energy: Energy;
  fills: Placed[];
  spans: Span[];
}

/** A vehicle's whole log, ordered and judged. Every figure starts from this. */
export interface Analysis {
  vehicle: Vehicle;
  log: Placed[];
  energies: EnergyLog[];
}

export function analyseLog(vehicle: Vehicle, entries: readonly LogEntry[]): Analysis {
  return runAtOnce(analyseInSteps(vehicle, entries));
}

export function* analyseInSteps(vehicle: Vehicle, entries: readonly LogEntry[]): Steps<Analysis> {
  const log = orderLog(entries);
  yield;

  const fillsByEnergy = new Map<Energy, Placed[]>();
  for (const placed of log) {
    const energy = energyOf(placed.entry);
    if (energy === null) continue;
    const fills = fillsByEnergy.get(energy);
    if (fills) fills.push(placed);
    else fillsByEnergy.set(energy, [placed]);
  }
  yield* trustReadings(log, fillsByEnergy);
  yield;

  const energies = [...fillsByEnergy].map(([energy, fills]) => ({
    energy,
    fills,
    spans: findSpans(fills, energy === 'electricity' ? vehicle.batteryKWh : null),
  }));
  yield;

  return { vehicle, log, energies };
}
