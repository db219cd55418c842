import { type Exact, isZero, over, round, SCALE, times } from './exact';
import { type QuantityUnit, storeQuantity, storeUnitPrice } from './units';

export interface Amounts<Value> {
  quantity: Value | null;
  unitPrice: Value | null;
  totalCost: Value | null;
}

/** Any two of the three give the third. What was given is never changed. */
function completeAmounts(given: Amounts<Exact>): Amounts<Exact> {
  const { quantity, unitPrice, totalCost } = given;
  if (quantity && unitPrice && !totalCost)
    return { ...given, totalCost: times(quantity, unitPrice) };
  if (totalCost && quantity && !unitPrice && !isZero(quantity)) {
    return { ...given, unitPrice: over(totalCost, quantity) };
  }
  if (totalCost && unitPrice && !quantity && !isZero(unitPrice)) {
    return { ...given, quantity: over(totalCost, unitPrice) };
  }
  return given;
}

/** Completes amounts in the unit they were typed in, then converts and rounds each once. */
export function storeAmounts(given: Amounts<Exact>, unit: QuantityUnit): Amounts<number> {
  const { quantity, unitPrice, totalCost } = completeAmounts(given);
  return {
    quantity: quantity && storeQuantity(quantity, unit),
    unitPrice: unitPrice && storeUnitPrice(unitPrice, unit),
    totalCost: totalCost && round(totalCost, SCALE.money),
  };
}
