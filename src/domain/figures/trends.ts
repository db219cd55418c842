import { paidPrice } from '../check/amountSlips';
import type { Energy } from '../entry';
import { monthOf, monthRange, type TimeRange } from '../time';
import type { Analysis } from './analysis';
import { consumptionOf } from './consumption';
import type { Placed } from './order';
import { within, withOpener } from './range';
import { isTrusted } from './readings';
import { MONTHS_IN, type PeriodKind, periodsOver } from './spending';
import { costOf, quantityOf } from './summary';

/** Per 100 km, as a stored unit price, or in metres. Null where a period has no value. */
export type Trend = ({ of: 'consumption' | 'price'; energy: Energy } | { of: 'distance' }) & {
  values: (number | null)[];
};

/** What was paid per unit, fees included, over the fills that have both a cost and a quantity. */
export function averagePrice(fills: readonly Placed[]): number | null {
  const priced = fills.filter(({ entry }) => entry.totalCost !== null && entry.quantity);
  return priced.length > 0 ? paidPrice(quantityOf(priced), costOf(priced)) : null;
}

export function trendsOf(
  analysis: Analysis,
  kind: PeriodKind,
  range: TimeRange,
): { firstMonths: number[]; trends: Trend[] } {
  const firstMonths = periodsOver(
    new Set(within(analysis.log, range).map(({ localTime }) => monthOf(localTime))),
    kind,
  );
  const periods = firstMonths
    .map((month) => monthRange(month, MONTHS_IN[kind]))
    .map(({ from, to }) => ({ from: Math.max(from, range.from), to: Math.min(to, range.to) }));
  const readings = analysis.log.filter(isTrusted);
  const distanceIn = (period: TimeRange): number | null => {
    const used = withOpener(readings, period);
    return used.length > 1 ? (used.at(-1)?.reading ?? 0) - (used[0]?.reading ?? 0) : null;
  };
  const trends: Trend[] = [
    ...analysis.energies.flatMap((part): Trend[] => [
      {
        of: 'consumption',
        energy: part.energy,
        values: periods.map((period) => consumptionOf(part, period)?.per100Km ?? null),
      },
      {
        of: 'price',
        energy: part.energy,
        values: periods.map((period) => averagePrice(within(part.fills, period))),
      },
    ]),
    { of: 'distance', values: periods.map(distanceIn) },
  ];
  return {
    firstMonths,
    trends: trends.filter(({ values }) => values.some((value) => value !== null)),
  };
}
