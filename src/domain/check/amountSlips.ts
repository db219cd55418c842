import type { LogEntry } from '../entry';
import { approximate, SCALE } from '../exact';
import { UNIT_SIZE, VOLUME_UNITS } from '../units';
import { disparity, type Fix } from './finding';

/** What the fills around an entry are like. `price` is NaN where none has one. */
export interface UsualFill {
  price: number;
  quantity: number;
  mostQuantity: number;
}

type Pair = [quantity: number, totalCost: number];

const PRICE_FACTOR = (SCALE.unitPrice * SCALE.quantity) / SCALE.money;
const FITTING_PRICE = Math.log(1.25);

/** The price that was really paid per unit, in the scale of a unit price. */
export function paidPrice(quantity: number, totalCost: number): number {
  return (totalCost / quantity) * PRICE_FACTOR;
}

/** The amounts before the likeliest slip: a shifted decimal mark, or swapped fields. */
export function likelyAmounts(entry: LogEntry, usual: UsualFill): Fix {
  const quantity = entry.quantity ?? 0;
  const fee = entry.fee ?? 0;
  const total = (entry.totalCost ?? 0) - fee;
  const isPriced = total > 0 && usual.price > 0;
  const priceMisfit = (pair: Pair): number =>
    isPriced ? disparity(paidPrice(...pair), usual.price) : 0;
  const misfit = (pair: Pair): number => priceMisfit(pair) + disparity(pair[0], usual.quantity) / 4;

  const slips = shiftedPairs(quantity, total, isPriced);
  if (isPriced) slips.push(...mixedUpPairs(quantity, total, entry));
  const guesses: Pair[] = [
    [quantity, (quantity * usual.price) / PRICE_FACTOR],
    [(total * PRICE_FACTOR) / usual.price, total],
  ];
  const fits = (pair: Pair): boolean =>
    pair[0] > 0 && pair[0] <= usual.mostQuantity && priceMisfit(pair) < FITTING_PRICE;
  const best =
    slips.filter(fits).sort((a, b) => misfit(a) - misfit(b))[0] ??
    (isPriced ? guesses.find(fits) : undefined);

  if (!best) return { action: 'setAmounts', quantity: null, totalCost: entry.totalCost };
  const totalCost = total > 0 ? Math.round(best[1]) + fee : entry.totalCost;
  return { action: 'setAmounts', quantity: Math.round(best[0]), totalCost };
}

function shiftedPairs(quantity: number, total: number, isPriced: boolean): Pair[] {
  return [0.001, 0.01, 0.1, 10, 100].flatMap((shift): Pair[] => {
    // Where the total was worked out from the quantity, it has slipped too.
    const both: Pair = [quantity * shift, total * shift];
    return isPriced ? [[quantity * shift, total], [quantity, total * shift], both] : [both];
  });
}

function mixedUpPairs(quantity: number, total: number, { type, unitPrice }: LogEntry): Pair[] {
  const units = type === 'fuel' ? VOLUME_UNITS : (['kWh'] as const);
  const pairs = units.map((unit): Pair => {
    const perCent = (approximate(UNIT_SIZE[unit]) * SCALE.quantity) / SCALE.money;
    return [total * perCent, quantity / perCent];
  });
  if (unitPrice) {
    pairs.push([quantity, (quantity * unitPrice) / PRICE_FACTOR]);
    pairs.push([(total * PRICE_FACTOR) / unitPrice, total]);
  }
  return pairs;
}
