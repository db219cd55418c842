import { DAY, MINUTE } from '../time';
import type { Analysis } from './analysis';
import { isTrusted } from './readings';

/** Where a vehicle stands and how quickly that moves, from trusted readings alone. */
export interface Driving {
  /** Metres, as the odometer shows them. */
  odometer: number;
  /** Epoch milliseconds of that reading. */
  readAt: number;
  /** Null until readings lie a week apart. */
  metresPerDay: number | null;
  /** When an odometer was replaced, and how many metres less the new one showed. */
  replacements: { at: number; drop: number }[];
}

const RECENT = 120 * DAY;
const SHORTEST = 7 * DAY;

export function drivingOf({ log }: Analysis): Driving | null {
  const readings = log.filter(isTrusted);
  const last = readings.at(-1);
  if (!last) return null;
  const older = readings.filter(({ localTime }) => localTime <= last.localTime - RECENT);
  const from = older.at(-1) ?? readings[0] ?? last;
  const elapsed = last.localTime - from.localTime;
  return {
    odometer: last.entry.odometerKm ?? 0,
    readAt: last.entry.dateTime,
    metresPerDay: (elapsed >= SHORTEST && ((last.reading - from.reading) * DAY) / elapsed) || null,
    replacements: log
      .filter(({ entry }) => entry.replacedOdometerKm !== null)
      .map(({ entry }) => ({
        at: entry.dateTime,
        drop: (entry.replacedOdometerKm ?? 0) - (entry.odometerKm ?? 0),
      })),
  };
}

/** When the odometer is expected to show `metres`. */
export function expectedAt(
  { odometer, readAt, metresPerDay }: Driving,
  metres: number,
): number | null {
  return (
    metresPerDay &&
    readAt + Math.round((((metres - odometer) / metresPerDay) * DAY) / MINUTE) * MINUTE
  );
}
