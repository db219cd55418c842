import type { Placed } from './figures/order';
import { costOf, quantityOf } from './figures/summary';
import { averagePrice } from './figures/trends';
import { monthOf } from './time';

/** A month or quarter of charging at home. */
export interface Statement {
  /** As `monthOf` counts. */
  firstMonth: number;
  months: 1 | 3;
  charges: Placed[];
  quantity: number;
  totalCost: number;
  /** Over the charges that have a price and a quantity. */
  averagePrice: number | null;
  unpriced: number;
}

/** One for each period with a charge at home, newest first. */
export function homeStatements(
  log: readonly Placed[],
  months: Statement['months'],
  withSolar: boolean,
): Statement[] {
  const periods = new Map<number, Placed[]>();
  for (const placed of log) {
    const { chargeKind } = placed.entry;
    if (chargeKind !== 'home' && !(withSolar && chargeKind === 'solar')) continue;
    const firstMonth = Math.floor(monthOf(placed.localTime) / months) * months;
    const charges = periods.get(firstMonth) ?? [];
    charges.push(placed);
    periods.set(firstMonth, charges);
  }
  return [...periods].reverse().map(([firstMonth, charges]) => {
    return {
      firstMonth,
      months,
      charges: charges.sort((a, b) => a.localTime - b.localTime),
      quantity: quantityOf(charges),
      totalCost: costOf(charges),
      averagePrice: averagePrice(charges),
      unpriced: charges.filter(({ entry }) => entry.totalCost === null).length,
    };
  });
}
