import { type DrivingFuel, energyOf, type LogEntry } from './entry';
import { SCALE } from './exact';
import { solarTariffOf, type Tariff } from './tariff';

export interface FuelFactor {
  fuelType: DrivingFuel;
  /** Per kg for CNG. Null is a missing factor; zero is valid. */
  gCO2PerL: number | null;
  updatedAt: number;
}

export interface EmissionFactors {
  tariffs: readonly Tariff[];
  fuelFactors: readonly FuelFactor[];
}

type Emitter = Pick<
  LogEntry,
  'type' | 'fuelType' | 'quantity' | 'tariffId' | 'solarShare' | 'co2Kg'
>;

/**
 * Grams of CO₂ by the current factors, or null where one is missing. A charge whose tariff was
 * deleted keeps its last figure. What is no energy emits nothing.
 */
export function emissionOf(entry: Emitter, factors: EmissionFactors): number | null {
  const energy = energyOf(entry);
  if (energy === null) return 0;
  if (entry.quantity === null) return null;
  const perUnit =
    energy === 'electricity'
      ? chargeFactor(entry, factors.tariffs)
      : (factors.fuelFactors.find((factor) => factor.fuelType === energy)?.gCO2PerL ?? null);
  if (perUnit === 'tariffGone') return entry.co2Kg;
  return perUnit === null ? null : Math.round((entry.quantity * perUnit) / SCALE.quantity);
}

function chargeFactor(entry: Emitter, tariffs: readonly Tariff[]): number | null | 'tariffGone' {
  const tariff = tariffs.find(({ id }) => id === entry.tariffId);
  const share = (entry.solarShare ?? 0) / 100;
  const solar = share > 0 ? solarTariffOf(tariffs) : tariff;
  if (!tariff || !solar) return 'tariffGone';
  if (share === 1) return solar.gCO2PerKWh;
  if (tariff.gCO2PerKWh === null || solar.gCO2PerKWh === null) return null;
  return tariff.gCO2PerKWh * (1 - share) + solar.gCO2PerKWh * share;
}
