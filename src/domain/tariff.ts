import { type Exact, fraction, SCALE } from './exact';
import type { Day } from './time';

export const TARIFF_KINDS = ['home', 'solar', 'public', 'custom'] as const;
export type TariffKind = (typeof TARIFF_KINDS)[number];

export interface PriceChange {
  from: Day;
  pricePerKWh: number;
}

export interface Tariff {
  id: string;
  kind: TariffKind;
  name: string;
  /** The price before the first change, in the scale of a unit price. */
  pricePerKWh: number;
  /** Oldest first. */
  priceChanges: PriceChange[];
  /** Cents per charge. */
  fee: number | null;
  /** Null is a missing factor; zero is valid. */
  gCO2PerKWh: number | null;
  updatedAt: number;
}

export function priceOn(tariff: Tariff, day: Day): number {
  const latest = tariff.priceChanges.filter((change) => change.from <= day).at(-1);
  return (latest ?? tariff).pricePerKWh;
}

/** The tariff that prices the solar share of a home charge. */
export function solarTariffOf(tariffs: readonly Tariff[]): Tariff | undefined {
  return tariffs.find((tariff) => tariff.kind === 'solar');
}

/** The price per kWh on a day, with `solarShare` percent at the solar tariff. */
export function mixedPrice(
  tariff: Tariff,
  solar: Tariff | undefined,
  share: number,
  day: Day,
): Exact {
  const weighted = priceOn(tariff, day) * (100 - share) + priceOn(solar ?? tariff, day) * share;
  return fraction(weighted, 100 * SCALE.unitPrice);
}
