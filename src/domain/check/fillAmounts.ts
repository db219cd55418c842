import type { Energy, LogEntry } from '../entry';
import { median } from '../figures/median';
import type { Placed } from '../figures/order';
import type { Vehicle } from '../vehicle';
import { likelyAmounts, paidPrice } from './amountSlips';
import { type Cause, disparity, type Finding, findingAt } from './finding';

const NEIGHBOURS = 4;
const ENOUGH_FILLS = 4;
/** A filler neck holds a little more, and a charger loses some. */
const OVER_CAPACITY = { fuel: 1.15, charge: 1.3 };
const OVER_LARGEST = { fuel: 2, charge: 4 };
/** Motorways and borders change a fuel price by less than this. */
const FUEL_PRICE_SPREAD = Math.log(1.4);
const SAME_GRADE = Math.log(1.12);
const GRADE_NEIGHBOURS = 15;
const CHARGE_PRICE_SPREAD = 3;
/** Below 2 litres or kWh, rounding and minimum fees set the price. */
const LEAST_PRICED = 2000;

interface Priced {
  placed: Placed;
  price: number;
}

/** Fills of one energy with more than fits, or with a price far from their neighbours'. */
export function checkAmounts(vehicle: Vehicle, energy: Energy, fills: Placed[]): Finding[] {
  const single = fills.filter(({ entry }) => entry.quantity && !entry.monthlyTotal);
  const quantities = single.map(({ entry }) => entry.quantity ?? 0);
  const type = energy === 'electricity' ? 'charge' : 'fuel';
  const limit = quantityLimit(type, capacityFor(vehicle, energy), quantities);
  const usualFill = { quantity: median(quantities), mostQuantity: limit?.most ?? Infinity };

  const findings: Finding[] = [];
  for (const group of byChargeKind(single)) {
    const prices = group.map(({ price }) => price).filter((price) => price > 0);
    const dearest = nearlyHighest(prices);
    let seen = 0;
    for (const { placed, price } of group) {
      const own = price > 0 ? seen++ : seen;
      const isOver = limit && (placed.entry.quantity ?? 0) > limit.most;
      if (!isOver && isNear(price, prices[own - 1]) && isNear(price, prices[seen])) continue;
      const neighbours = [
        ...prices.slice(Math.max(0, own - NEIGHBOURS), own),
        ...prices.slice(seen, seen + NEIGHBOURS),
      ];
      // Power may cost anything from nothing upwards, so only a high price is odd.
      const isOdd =
        type === 'charge'
          ? price > CHARGE_PRICE_SPREAD * dearest
          : isApart(price, neighbours) && !isOtherGrade(price, prices, own);
      if (!isOver && !isOdd) continue;
      const usual = median(neighbours);
      const fixes = [likelyAmounts(placed.entry, { ...usualFill, price: usual })];
      findings.push(
        isOver
          ? findingAt(placed, 'quantity', limit.cause, fixes)
          : findingAt(placed, 'price', { is: 'unusualPrice', price, usual }, fixes),
      );
    }
  }
  return findings;
}

function capacityFor(vehicle: Vehicle, energy: Energy): number | null {
  if (energy === 'electricity') return vehicle.batteryKWh;
  return energy === vehicle.fuelType && energy !== 'cng' ? vehicle.tankL : null;
}

function quantityLimit(
  type: 'fuel' | 'charge',
  capacity: number | null,
  quantities: number[],
): { most: number; cause: Cause } | null {
  if (capacity) {
    const most = capacity * OVER_CAPACITY[type];
    const over = quantities.filter((quantity) => quantity > most).length;
    // Where many fills exceed it, the vehicle's size is what is wrong.
    if (over <= Math.max(2, quantities.length / 10)) {
      return { most, cause: { is: 'overCapacity', capacity } };
    }
  }
  const largest = nearlyHighest(quantities);
  if (Number.isNaN(largest)) return null;
  return { most: largest * OVER_LARGEST[type], cause: { is: 'overLargest', largest } };
}

/** The highest, but for the few that may be typos. NaN for too few values. */
function nearlyHighest(values: number[]): number {
  if (values.length < ENOUGH_FILLS) return NaN;
  const sorted = Float64Array.from(values).sort();
  return sorted[sorted.length - 1 - Math.ceil(sorted.length / 30)] ?? NaN;
}

function byChargeKind(fills: Placed[]): Priced[][] {
  const groups = new Map<LogEntry['chargeKind'], Priced[]>();
  for (const placed of fills) {
    const { quantity, totalCost, fee, solarShare } = placed.entry;
    const chargeKind = (solarShare ?? 0) >= 50 ? 'solar' : placed.entry.chargeKind;
    const isPriced = totalCost !== null && quantity !== null && quantity >= LEAST_PRICED;
    const group = groups.get(chargeKind) ?? [];
    group.push({ placed, price: isPriced ? paidPrice(quantity, totalCost - (fee ?? 0)) : NaN });
    groups.set(chargeKind, group);
  }
  return [...groups.values()];
}

function isNear(price: number, other: number | undefined): boolean {
  return other !== undefined && disparity(price, other) <= FUEL_PRICE_SPREAD;
}

/** Apart from the prices on both sides, so that a lasting change is no fault. */
function isApart(price: number, neighbours: number[]): boolean {
  if (!(price > 0) || neighbours.length < 2) return false;
  const near = neighbours.filter((other) => isNear(price, other)).length;
  return near <= (neighbours.length > NEIGHBOURS ? 1 : 0) && !isNear(price, median(neighbours));
}

/** A price that keeps coming back is another grade's or another country's. */
function isOtherGrade(price: number, prices: number[], own: number): boolean {
  const around = prices.slice(Math.max(0, own - GRADE_NEIGHBOURS), own + GRADE_NEIGHBOURS);
  const alike = around.filter((other) => disparity(price, other) < SAME_GRADE);
  return alike.length >= 3 && disparity(price, median(around)) < 2 * FUEL_PRICE_SPREAD;
}
