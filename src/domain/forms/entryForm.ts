import type { Attachment } from '../attachment';
import { buildEntry, type Entry, type EntryType, isExpense, isFill } from '../entry';
import { SCALE } from '../exact';
import { LIMITS } from '../limits';
import type { Tariff } from '../tariff';
import {
  clockOf,
  DAY,
  dayOf,
  dayOfMonth,
  localTimeOf,
  momentOfLocalTime,
  parseLocalTime,
} from '../time';
import { shownUnit } from '../units';
import { amountsOf, homeAmountsOf } from './entryAmounts';
import { type EntryContext, type EntryForm, type EntryTextName, tariffOf } from './entryFields';
import { FieldReader } from './FieldReader';
import type { Parsed } from './problem';

const AMOUNT_FIELDS = [
  'type',
  'fuelType',
  'tariffId',
  'quantity',
  'unitPrice',
  'totalCost',
  'fee',
  'socStart',
  'socEnd',
  'solarShare',
  'monthlyTotal',
  'foreignCurrency',
  'rate',
] as const;

export function entryToForm(context: EntryContext): EntryForm {
  const { base, write, units } = context;
  const unit = shownUnit(base.unit ?? 'l', units);
  const asTyped = (amount: number | null): number | null =>
    amount && Math.round((amount * SCALE.rate) / (base.exchangeRate ?? SCALE.rate));
  const totalCost = base.foreignTotal ?? base.totalCost;
  const form: EntryForm = {
    type: base.type,
    fuelType: base.fuelType ?? context.vehicle.fuelType ?? 'petrol',
    tariffId: base.tariffId,
    fullFill: base.fullFill,
    missedPrevious: base.missedPrevious,
    monthlyTotal: base.monthlyTotal,
    tireSet: base.tireSet,
    foreignCurrency: base.foreignCurrency,
    receipts: context.receipts,
    day: dayOf(localTimeOf(base)),
    clock: clockOf(localTimeOf(base)),
    odometer: write.distance(base.odometerKm, units.distanceUnit),
    trip: '',
    oldOdometer: write.distance(base.replacedOdometerKm, units.distanceUnit),
    quantity: base.quantityEstimated ? '' : write.quantity(base.quantity, unit),
    unitPrice: write.unitPrice(asTyped(base.unitPrice), unit),
    totalCost: write.money(totalCost),
    fee: write.money(asTyped(base.fee)),
    socStart: write.number(base.socStart),
    socEnd: write.number(base.socEnd),
    solarShare: write.number(base.solarShare),
    rate: write.rate(base.exchangeRate),
    coversMonths: write.number(base.coversMonths),
    place: base.place ?? '',
    note: base.note ?? '',
  };
  if (!isFill(base.type) || totalCost === null) return form;
  // The amounts that follow from the others are left empty, so that they follow an edit too.
  const left = base.workedOut && { ...form, [base.workedOut]: '' };
  const givesTheSame = (candidate: EntryForm): boolean => {
    const amounts = amountsOf(candidate, context);
    return amounts.totalCost === totalCost && amounts.quantity === base.quantity;
  };
  // A foreign price comes back from the stored one only roughly.
  const prices = (base.exchangeRate ? [1000, 100, 10, 1] : [1]).map((step) =>
    write.unitPrice(Math.round((asTyped(base.unitPrice) ?? 0) / step) * step, unit),
  );
  const shorter =
    left && ['', ...prices].map((unitPrice) => ({ ...left, unitPrice })).find(givesTheSame);
  if (shorter) return shorter;
  const atItsPrice = amountsOf({ ...form, totalCost: '' }, context).totalCost ?? totalCost;
  const agrees = Math.abs(atItsPrice - totalCost) <= 1 + Math.abs(totalCost) / 200;
  return { ...form, unitPrice: base.quantity && agrees ? '' : form.unitPrice };
}

export type AmountName = 'quantity' | 'unitPrice' | 'totalCost';

/** Typing over the amount that a stored entry worked out lets another one follow instead. */
export function changeAmount(
  form: EntryForm,
  name: AmountName,
  text: string,
  { base }: EntryContext,
): Partial<EntryForm> {
  const typed = [form.quantity, form.unitPrice, form.totalCost].filter(Boolean).length;
  const isThird = base.totalCost !== null && typed === 2 && !form[name];
  return {
    [name]: text,
    ...(isThird && { [name === 'unitPrice' ? 'totalCost' : 'unitPrice']: '' }),
  };
}

/** The typed reading, else the last one plus the typed trip. */
export function odometerOf(
  form: EntryForm,
  context: EntryContext,
  read = new FieldReader<EntryTextName>(form),
): number | null {
  const { lastReading, units } = context;
  const trip = read.isEmpty('odometer') ? read.metres('trip', units.distanceUnit) : null;
  if (trip === null) return read.metres('odometer', units.distanceUnit);
  return lastReading === null
    ? read.reject('trip', { code: 'needsLastReading' })
    : lastReading + trip;
}

export function parseEntryForm(
  form: EntryForm,
  context: EntryContext,
): Parsed<{ entry: Entry; receipts: Attachment[] }> {
  const { base } = context;
  const read = new FieldReader<EntryTextName>(form);
  // What was not touched keeps its stored value, which may be finer than the field shows.
  const opened = entryToForm(context);
  const isUntouched = (...names: (keyof EntryForm)[]): boolean =>
    names.every((name) => form[name] === opened[name]);

  const localTime = read.localTime('day', 'clock');
  const odometerKm = isUntouched('odometer', 'trip')
    ? base.odometerKm
    : odometerOf(form, context, read);
  const replacedOdometerKm =
    form.type === 'reading' ? read.metres('oldOdometer', context.units.distanceUnit) : null;
  const tariff = tariffOf(form, context);
  const followsTariff =
    tariff !== undefined && base.totalCost !== null && !form.unitPrice && !form.totalCost;
  const isStored = base.totalCost !== null || base.quantity !== null;
  const keepsAmounts =
    isStored && isUntouched(...AMOUNT_FIELDS) && (isUntouched('day') || !followsTariff);
  const amounts = keepsAmounts ? base : homeAmountsOf(form, context, read);
  const wasUnpriced = isStored && base.totalCost === null && amounts.quantity !== null;
  if ((form.type === 'reading' || form.monthlyTotal) && odometerKm === null)
    read.require('odometer');
  if (
    form.type !== 'reading' &&
    amounts.totalCost === null &&
    !keepsAmounts &&
    !wasUnpriced &&
    !read.hasProblem('rate')
  ) {
    read.reject('totalCost', { code: isFill(form.type) ? 'needsTwoAmounts' : 'required' });
  } else if (Math.abs(amounts.totalCost ?? 0) > LIMITS.money) {
    read.reject('totalCost', { code: 'tooLarge', limit: LIMITS.money / SCALE.money });
  }
  const entry = buildEntry({
    ...base,
    ...amounts,
    ...(localTime !== null && !isUntouched('day', 'clock') && momentOfLocalTime(localTime)),
    ...(!isUntouched('tariffId', 'type') && { co2Kg: null, chargeKind: null }),
    ...(form.monthlyTotal && { chargeKind: 'home' }),
    ...(tariff && { chargeKind: tariff.kind }),
    type: form.type,
    fuelType: form.fuelType,
    tariffId: form.tariffId,
    fullFill: form.fullFill && !form.monthlyTotal,
    missedPrevious: form.missedPrevious,
    monthlyTotal: form.monthlyTotal,
    tireSet: form.tireSet,
    odometerKm,
    replacedOdometerKm,
    coversMonths: isExpense(form.type) ? read.whole('coversMonths', LIMITS.months) || null : null,
    place: read.text('place'),
    note: read.text('note', LIMITS.noteLength),
  });
  return read.finish(() => ({ entry, receipts: form.receipts }));
}

/** Keeps the common fields and the cost, and drops what belongs to the old type. */
export function changeType(form: EntryForm, type: EntryType, context: EntryContext): EntryForm {
  return {
    ...form,
    type,
    totalCost: form.totalCost || context.write.money(amountsOf(form, context).totalCost),
    quantity: '',
    unitPrice: '',
    fee: '',
    socStart: '',
    socEnd: '',
    solarShare: '',
    tariffId: null,
    tireSet: null,
    fullFill: isFill(type),
    missedPrevious: false,
    monthlyTotal: false,
  };
}

export function changeTariff(
  tariff: Tariff | undefined,
  { write }: EntryContext,
): Partial<EntryForm> {
  if (!tariff) return { tariffId: null, fee: '' };
  return {
    tariffId: tariff.id,
    unitPrice: '',
    fee: write.money(tariff.fee),
    fullFill: tariff.kind !== 'public',
    ...(tariff.kind !== 'home' && { solarShare: '' }),
    ...(tariff.kind === 'public' && { monthlyTotal: false }),
  };
}

const FIRST_WEEK = 7;

/** A total typed in a month's first week is the last month's. */
export function asMonthlyTotal({ day }: EntryForm): Partial<EntryForm> {
  const time = parseLocalTime(day);
  const isEarly = time !== null && dayOfMonth(time) <= FIRST_WEEK;
  return {
    monthlyTotal: true,
    fee: '',
    ...(isEarly && { day: dayOf(time - dayOfMonth(time) * DAY), clock: '23:59' }),
  };
}
