import { type Amounts, storeAmounts } from '../amounts';
import { type Entry, isExpense, isFill } from '../entry';
import { type Exact, fraction, isZero, plus, round, SCALE, times } from '../exact';
import { LIMITS } from '../limits';
import { mixedPrice, solarTariffOf } from '../tariff';
import { shownUnit } from '../units';
import {
  type EntryContext,
  type EntryForm,
  type EntryTextName,
  storedUnitOf,
  tariffOf,
} from './entryFields';
import { FieldReader } from './FieldReader';

type Reader = FieldReader<EntryTextName>;
type Charge = Pick<Entry, 'fee' | 'socStart' | 'socEnd' | 'solarShare'>;

/** In the currency typed. */
export type TypedAmounts = Amounts<number> &
  Charge &
  Pick<Entry, 'quantityEstimated' | 'workedOut'>;

const NO_CHARGE: Charge = { fee: null, socStart: null, socEnd: null, solarShare: null };

function readCharge(form: EntryForm, context: EntryContext, read: Reader): Charge {
  if (form.type !== 'charge') return NO_CHARGE;
  const [socStart, socEnd] = form.monthlyTotal
    ? [null, null]
    : [read.percent('socStart'), read.percent('socEnd')];
  if (socStart !== null && socEnd !== null && socEnd < socStart)
    read.reject('socEnd', { code: 'belowStartPercent' });
  const solarShare = read.percent('solarShare');
  if (solarShare && solarShare !== context.base.solarShare && !solarTariffOf(context.tariffs)) {
    read.reject('solarShare', { code: 'needsSolarTariff' });
  }
  return { fee: read.cents('fee') || null, socStart, socEnd, solarShare };
}

/** Per kWh on the form's day. A tariff is in the log's currency, so it prices nothing abroad. */
function tariffPriceOf(form: EntryForm, context: EntryContext): Exact | null {
  const tariff = tariffOf(form, context);
  if (!tariff || form.foreignCurrency) return null;
  const share =
    tariff.kind === 'home' ? new FieldReader<'solarShare'>(form).percent('solarShare') : 0;
  return mixedPrice(tariff, solarTariffOf(context.tariffs), share ?? 0, form.day);
}

export function amountsOf(
  form: EntryForm,
  context: EntryContext,
  read: Reader = new FieldReader<EntryTextName>(form),
): TypedAmounts {
  const charge = readCharge(form, context, read);
  if (!isFill(form.type)) {
    const totalCost = isExpense(form.type)
      ? read.cents('totalCost', { allowsNegative: true })
      : null;
    return {
      ...charge,
      quantity: null,
      unitPrice: null,
      totalCost,
      quantityEstimated: false,
      workedOut: null,
    };
  }
  const unit = shownUnit(storedUnitOf(form), context.units);
  const fee = charge.fee ?? 0;
  const total = read.money('totalCost', { allowsNegative: true });
  const typedPrice = read.unitPrice('unitPrice', unit, form.foreignCurrency ?? context.currency);
  const typedQuantity = read.quantity('quantity', unit);
  const estimate =
    typedQuantity || (total && typedPrice)
      ? null
      : quantityFromPercent(charge, context.vehicle.batteryKWh);
  const quantity = typedQuantity ?? estimate;
  const unitPrice = typedPrice ?? (quantity && total ? null : tariffPriceOf(form, context));
  // The fee is no part of the price per kWh. A total below it, as of a free charge, holds none.
  const holdsFee = total === null || round(total, SCALE.money) >= fee;
  const forEnergy = total && holdsFee ? plus(total, fraction(-fee, SCALE.money)) : total;
  const amounts = storeAmounts({ quantity, unitPrice, totalCost: forEnergy }, unit);
  return {
    ...charge,
    ...amounts,
    fee: holdsFee ? charge.fee : null,
    totalCost: amounts.totalCost === null ? null : amounts.totalCost + (holdsFee ? fee : 0),
    quantityEstimated: estimate !== null,
    workedOut: total ? (quantity ? null : 'quantity') : 'totalCost',
  };
}

function quantityFromPercent({ socStart, socEnd }: Charge, battery: number | null): Exact | null {
  if (!battery || socStart === null || socEnd === null || socEnd <= socStart) return null;
  return fraction((socEnd - socStart) * battery, 100 * SCALE.quantity);
}

type HomeAmounts = TypedAmounts & Pick<Entry, 'foreignCurrency' | 'foreignTotal' | 'exchangeRate'>;

/** As they are stored: in the log's currency, with the foreign total beside them. */
export function homeAmountsOf(
  form: EntryForm,
  context: EntryContext,
  read: Reader = new FieldReader<EntryTextName>(form),
): HomeAmounts {
  const typed = amountsOf(form, context, read);
  const { foreignCurrency } = form;
  const atHome = { ...typed, foreignCurrency: null, foreignTotal: null, exchangeRate: null };
  if (!foreignCurrency || form.type === 'reading') return atHome;
  read.require('rate');
  const rate = read.number('rate', { whenBothFit: 'decimals', most: LIMITS.exchangeRate });
  if (rate && isZero(rate)) read.reject('rate', { code: 'notPositive' });
  const convert = (amount: number | null): number | null =>
    rate && amount && round(times(fraction(amount), rate), 1);
  return {
    ...typed,
    unitPrice: convert(typed.unitPrice),
    totalCost: convert(typed.totalCost),
    fee: convert(typed.fee),
    foreignCurrency,
    foreignTotal: typed.totalCost,
    exchangeRate: rate && round(rate, SCALE.rate),
  };
}
