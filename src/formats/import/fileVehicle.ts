import type { DrivingFuel } from '@/domain/entry';
import { LIMITS } from '@/domain/limits';
import { parseTypedNumber } from '@/domain/numberText';
import { eachPaced, type Pace } from '@/domain/pacer';
import { dayOf, localTimeOf } from '@/domain/time';
import { storeQuantity, type VolumeUnit } from '@/domain/units';
import type { Vehicle } from '@/domain/vehicle';
import type { FileEntry } from './interpret';
import type { VehicleFacts } from './source';

export type Details = Partial<
  Pick<
    Vehicle,
    | 'make'
    | 'model'
    | 'variant'
    | 'plate'
    | 'tankL'
    | 'acquired'
    | 'purchasePrice'
    | 'soldOn'
    | 'currentValue'
  >
>;

/** What the file says about the vehicle of these rows. Fields that it leaves open are absent. */
export function detailsOf(
  facts: VehicleFacts | undefined,
  rows: readonly FileEntry[],
  unit: VolumeUnit,
  isGas: boolean,
): Details {
  const details: Details = {};
  for (const field of ['make', 'model', 'variant', 'plate'] as const) {
    if (facts?.[field]) details[field] = facts[field].slice(0, LIMITS.nameLength);
  }
  const tank = parseTypedNumber(facts?.tank ?? '', 'decimals');
  const tankL = tank && storeQuantity(tank, isGas ? 'kg' : unit);
  if (tankL && tankL > 0 && tankL <= LIMITS.quantity) details.tankL = tankL;
  for (const { deal, entry } of rows) {
    if (!deal || entry.totalCost === null) continue;
    const [day, price] = [dayOf(localTimeOf(entry)), Math.abs(entry.totalCost)];
    Object.assign(
      details,
      deal === 'purchase'
        ? { acquired: day, purchasePrice: price + (details.purchasePrice ?? 0) }
        : { soldOn: day, currentValue: price },
    );
  }
  return details;
}

/** Null if the rows hold no fills. */
export async function driveOf(
  rows: readonly FileEntry[],
  pace: Pace,
): Promise<Pick<Vehicle, 'powertrain' | 'fuelType'> | null> {
  const fills = new Map<DrivingFuel, number>();
  let charges = false;
  await eachPaced(rows, pace, ({ entry }) => {
    charges ||= entry.type === 'charge';
    const fuel = entry.fuelType ?? 'petrol';
    if (entry.type === 'fuel' && fuel !== 'adblue') fills.set(fuel, (fills.get(fuel) ?? 0) + 1);
  });
  const [fuelType] = [...fills].sort((a, b) => b[1] - a[1])[0] ?? [];
  if (!fuelType) return charges ? { powertrain: 'electric', fuelType: null } : null;
  return { powertrain: charges ? 'hybrid' : fuelType === 'diesel' ? 'diesel' : 'petrol', fuelType };
}
