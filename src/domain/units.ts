import { approximate, type Exact, fraction, over, round, SCALE, times } from './exact';

export const DISTANCE_UNITS = ['km', 'mi'] as const;
export const VOLUME_UNITS = ['l', 'usgal', 'ukgal'] as const;
export const FUEL_ECONOMY_UNITS = ['lPer100Km', 'kmPerL', 'mpgUs', 'mpgUk'] as const;
export const POWER_ECONOMY_UNITS = ['kWhPer100Km', 'miPerKWh'] as const;
export const STORED_UNITS = ['l', 'kg', 'kWh'] as const;

export type DistanceUnit = (typeof DISTANCE_UNITS)[number];
export type VolumeUnit = (typeof VOLUME_UNITS)[number];
export type FuelEconomyUnit = (typeof FUEL_ECONOMY_UNITS)[number];
export type PowerEconomyUnit = (typeof POWER_ECONOMY_UNITS)[number];
export type EconomyUnit = FuelEconomyUnit | PowerEconomyUnit | 'kgPer100Km';
export type StoredUnit = (typeof STORED_UNITS)[number];
export type QuantityUnit = VolumeUnit | StoredUnit;

/** The units in which the owner reads and types. */
export interface Units {
  distanceUnit: DistanceUnit;
  volumeUnit: VolumeUnit;
  fuelEconomyUnit: FuelEconomyUnit;
  powerEconomyUnit: PowerEconomyUnit;
}

/** Each unit in its stored unit: km, litres, kg or kWh. */
export const UNIT_SIZE: Record<DistanceUnit | QuantityUnit, Exact> = {
  km: fraction(1),
  mi: fraction(1_609_344, 1e6),
  l: fraction(1),
  usgal: fraction(3_785_411_784, 1e9),
  ukgal: fraction(454_609, 1e5),
  kg: fraction(1),
  kWh: fraction(1),
};

export function shownUnit(stored: StoredUnit, units: Units): QuantityUnit {
  return stored === 'l' ? units.volumeUnit : stored;
}

export function storeDistance(distance: Exact, unit: DistanceUnit): number {
  return round(times(distance, UNIT_SIZE[unit]), SCALE.distance);
}

export function storeQuantity(quantity: Exact, unit: QuantityUnit): number {
  return round(times(quantity, UNIT_SIZE[unit]), SCALE.quantity);
}

export function storeUnitPrice(price: Exact, unit: QuantityUnit): number {
  return round(over(price, UNIT_SIZE[unit]), SCALE.unitPrice);
}

export function distanceIn(metres: number, unit: DistanceUnit): Exact {
  return over(fraction(Math.round(metres), SCALE.distance), UNIT_SIZE[unit]);
}

export function quantityIn(stored: number, unit: QuantityUnit): Exact {
  return over(fraction(Math.round(stored), SCALE.quantity), UNIT_SIZE[unit]);
}

export function unitPriceIn(stored: number, unit: QuantityUnit): Exact {
  return times(fraction(Math.round(stored), SCALE.unitPrice), UNIT_SIZE[unit]);
}

/** A price is stored per litre, which holds only three decimals of a price per gallon. */
export function unitPriceDecimals(unit: QuantityUnit): number {
  return unit === 'usgal' || unit === 'ukgal' ? 3 : 4;
}

export function economyUnit(stored: StoredUnit, units: Units): EconomyUnit {
  if (stored === 'kg') return 'kgPer100Km';
  return stored === 'kWh' ? units.powerEconomyUnit : units.fuelEconomyUnit;
}

/** Converts litres, kg or kWh per 100 km. */
export function economyIn(per100Km: number, unit: EconomyUnit): number {
  const kmPerUnit = 100 / per100Km;
  const milesPerUnit = kmPerUnit / approximate(UNIT_SIZE.mi);
  switch (unit) {
    case 'kmPerL':
      return kmPerUnit;
    case 'miPerKWh':
      return milesPerUnit;
    case 'mpgUs':
      return milesPerUnit * approximate(UNIT_SIZE.usgal);
    case 'mpgUk':
      return milesPerUnit * approximate(UNIT_SIZE.ukgal);
    default:
      return per100Km;
  }
}

/** Those who drive miles read their tyres in psi. The size is in bar, which is what is stored. */
export function pressureUnit({ distanceUnit }: Units): { symbol: string; size: number } {
  return distanceUnit === 'mi' ? { symbol: 'psi', size: 0.0689475729 } : { symbol: 'bar', size: 1 };
}

export function pressureIn(bar: number | null, units: Units): number | null {
  return bar && Number((bar / pressureUnit(units).size).toFixed(2));
}
