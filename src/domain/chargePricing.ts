import { storeAmounts } from './amounts';
import type { Entry } from './entry';
import { mixedPrice, solarTariffOf, type Tariff } from './tariff';
import { dayOf, localTimeOf } from './time';
import { quantityIn } from './units';

/** A charge that came without a cost, at the tariff's price of its day. */
export function pricedCharge(entry: Entry, tariff: Tariff, tariffs: readonly Tariff[]): Entry {
  const share = tariff.kind === 'home' ? (entry.solarShare ?? 0) : 0;
  const price = mixedPrice(tariff, solarTariffOf(tariffs), share, dayOf(localTimeOf(entry)));
  const quantity = quantityIn(entry.quantity ?? 0, 'kWh');
  const { unitPrice, totalCost } = storeAmounts(
    { quantity, unitPrice: price, totalCost: null },
    'kWh',
  );
  const fee = entry.monthlyTotal ? null : tariff.fee;
  return {
    ...entry,
    tariffId: tariff.id,
    chargeKind: tariff.kind,
    unitPrice,
    fee,
    workedOut: 'totalCost',
    totalCost: (totalCost ?? 0) + (fee ?? 0),
  };
}
