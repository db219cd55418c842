import { type DrivingFuel, ENTRY_TYPES, type EntryType } from './entry';
import type { Day } from './time';
import type { DistanceUnit } from './units';

export const POWERTRAINS = ['petrol', 'diesel', 'electric', 'hybrid'] as const;
export const DRIVING_FUELS = ['petrol', 'diesel', 'lpg', 'cng'] as const satisfies DrivingFuel[];

export type Powertrain = (typeof POWERTRAINS)[number];

export interface Tires {
  summerSize: string | null;
  winterSize: string | null;
  allSeasonSize: string | null;
  pressureBar: number | null;
  /** Where winter tyres take another pressure. */
  winterPressureBar: number | null;
}

/** A lease's or insurance's allowance over its whole term. Distances are metres. */
export interface MileageBudget {
  startsOn: Day;
  months: number;
  startOdometerKm: number;
  allowanceKm: number;
  /** In the scale of a unit price. */
  pricePerExtraKm: number | null;
}

export interface Vehicle {
  id: string;
  name: string;
  powertrain: Powertrain;
  /** Null only for an electric vehicle. */
  fuelType: DrivingFuel | null;
  make: string | null;
  model: string | null;
  variant: string | null;
  catalogMakeId: number | null;
  catalogModelId: number | null;
  plate: string | null;
  firstRegistration: Day | null;
  acquired: Day | null;
  /** Thousandths, like every quantity. */
  tankL: number | null;
  batteryKWh: number | null;
  tires: Tires;
  /** Null follows the settings. */
  distanceUnit: DistanceUnit | null;
  /** Cents. `currentValue` is the sale price once `soldOn` is set. */
  purchasePrice: number | null;
  currentValue: number | null;
  /** A sold vehicle is archived with its history. */
  soldOn: Day | null;
  mileageBudget: MileageBudget | null;
  createdAt: number;
  updatedAt: number;
}

export interface VehiclePhoto {
  id: string;
  vehicleId: string;
  filePath: string;
  sortOrder: number;
  updatedAt: number;
}

export type VehicleInput = Pick<Vehicle, 'id' | 'name' | 'powertrain' | 'createdAt'> &
  Partial<Vehicle>;

export function burnsFuel({ powertrain }: Pick<Vehicle, 'powertrain'>): boolean {
  return powertrain !== 'electric';
}

export function takesCharge({ powertrain }: Pick<Vehicle, 'powertrain'>): boolean {
  return powertrain === 'electric' || powertrain === 'hybrid';
}

export function buildVehicle(input: VehicleInput): Vehicle {
  const usualFuel = input.powertrain === 'diesel' ? 'diesel' : 'petrol';
  return {
    make: null,
    model: null,
    variant: null,
    catalogMakeId: null,
    catalogModelId: null,
    plate: null,
    firstRegistration: null,
    acquired: null,
    tankL: null,
    batteryKWh: null,
    tires: {
      summerSize: null,
      winterSize: null,
      allSeasonSize: null,
      pressureBar: null,
      winterPressureBar: null,
    },
    distanceUnit: null,
    purchasePrice: null,
    currentValue: null,
    soldOn: null,
    mileageBudget: null,
    updatedAt: input.createdAt,
    ...input,
    fuelType: burnsFuel(input) ? (input.fuelType ?? usualFuel) : null,
  };
}

export function entryTypesOf(vehicle: Vehicle): EntryType[] {
  return ENTRY_TYPES.filter(
    (type) =>
      (type !== 'fuel' || burnsFuel(vehicle)) && (type !== 'charge' || takesCharge(vehicle)),
  );
}
