import { paidPrice } from '../check/amountSlips';
import { type EmissionFactors, emissionOf } from '../emissions';
import type { LogEntry } from '../entry';
import { SCALE } from '../exact';
import { priceOn, solarTariffOf, TARIFF_KINDS, type TariffKind } from '../tariff';
import { dayOf, isWithin, type TimeRange } from '../time';
import type { Analysis } from './analysis';
import type { Placed } from './order';
import { within } from './range';
import { isTrusted } from './readings';

export interface PowerSource {
  /** Null for charges that name no tariff. */
  kind: TariffKind | null;
  quantity: number;
  /** Cents, of the charges that have a price. */
  cost: number | null;
  averagePrice: number | null;
  /** Grams, of the charges that have a factor. */
  co2: number | null;
}

interface Part {
  kind: PowerSource['kind'];
  quantity: number;
  cost: number | null;
  co2: number | null;
}

function chargesOf({ energies }: Analysis): Placed[] {
  return energies.find(({ energy }) => energy === 'electricity')?.fills ?? [];
}

/** A charge's solar share counts as solar, at the solar tariff's price of that day. */
function partsOf({ entry, localTime }: Placed, factors: EmissionFactors): Part[] {
  const { chargeKind: kind, totalCost } = entry;
  const quantity = entry.quantity ?? 0;
  const co2 = emissionOf(entry, factors);
  if (!entry.solarShare || kind === 'solar') return [{ kind, quantity, cost: totalCost, co2 }];
  const tariff = entry.tariffId === null ? undefined : solarTariffOf(factors.tariffs);
  const share = entry.solarShare / 100;
  const atTariff =
    tariff &&
    (quantity * share * priceOn(tariff, dayOf(localTime)) * SCALE.money) /
      (SCALE.quantity * SCALE.unitPrice);
  const solar = {
    quantity: quantity * share,
    cost: totalCost && Math.min(totalCost, atTariff ?? totalCost * share),
    co2:
      co2 &&
      Math.min(
        co2,
        tariff ? (quantity * share * (tariff.gCO2PerKWh ?? 0)) / SCALE.quantity : co2 * share,
      ),
  };
  return [
    { kind: 'solar', ...solar },
    {
      kind,
      quantity: quantity - solar.quantity,
      cost: totalCost && totalCost - (solar.cost ?? 0),
      co2: co2 && co2 - (solar.co2 ?? 0),
    },
  ];
}

export function powerSources(
  analysis: Analysis,
  factors: EmissionFactors,
  range: TimeRange,
): PowerSource[] {
  const parts = within(chargesOf(analysis), range).flatMap((charge) => partsOf(charge, factors));
  const sum = (some: Part[], field: 'quantity' | 'cost' | 'co2'): number =>
    Math.round(some.reduce((all, part) => all + (part[field] ?? 0), 0));
  return [...TARIFF_KINDS, null].flatMap((kind) => {
    const own = parts.filter((part) => part.kind === kind && (part.quantity > 0 || part.cost));
    const priced = own.filter(({ cost, quantity }) => cost !== null && quantity > 0);
    if (own.length === 0) return [];
    return {
      kind,
      quantity: sum(own, 'quantity'),
      cost: own.some(({ cost }) => cost !== null) ? sum(own, 'cost') : null,
      averagePrice:
        priced.length > 0 ? paidPrice(sum(priced, 'quantity'), sum(priced, 'cost')) : null,
      co2: own.some(({ co2 }) => co2 !== null) ? sum(own, 'co2') : null,
    };
  });
}

export interface BatteryFigures {
  /** The share of the metered energy that did not reach the battery. */
  loss: number | null;
  /** Metres from 100% to empty. A hybrid has none, since fuel drives part of the way. */
  range: number | null;
}

export function batteryFigures(analysis: Analysis, range: TimeRange): BatteryFigures {
  const { batteryKWh, powertrain } = analysis.vehicle;
  let [metered, gained, driven, spent] = [0, 0, 0, 0];
  let before: Placed | undefined;
  for (const charge of chargesOf(analysis)) {
    const { entry } = charge;
    if (isWithin(charge.localTime, range)) {
      if (isMeasured(entry)) {
        metered += entry.quantity ?? 0;
        gained += (entry.socEnd ?? 0) - (entry.socStart ?? 0);
      }
      const drop = (before?.entry.socEnd ?? NaN) - (entry.socStart ?? NaN);
      if (before && isTrusted(before) && isTrusted(charge) && drop > 0 && !entry.missedPrevious) {
        driven += charge.reading - before.reading;
        spent += drop;
      }
    }
    before = charge;
  }
  const hasEveryCharge = !chargesOf(analysis).some(({ entry }) => entry.monthlyTotal);
  return {
    loss: batteryKWh && metered > 0 ? 1 - (gained * batteryKWh) / 100 / metered : null,
    range:
      powertrain === 'electric' && hasEveryCharge && driven > 0 ? (driven * 100) / spent : null,
  };
}

function isMeasured({ quantity, quantityEstimated, socStart, socEnd }: LogEntry): boolean {
  return Boolean(quantity) && !quantityEstimated && socStart !== null && socEnd !== null;
}
