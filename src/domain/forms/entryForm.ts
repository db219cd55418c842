import { type Amounts, storeAmounts } from '../amounts';
import {
  buildEntry,
  type Entry,
  type EntryType,
  type FuelType,
  isExpense,
  isFill,
  unitOf,
} from '../entry';
import { fraction, SCALE } from '../exact';
import { LIMITS } from '../limits';
import { priceOn, type Tariff } from '../tariff';
import { clockOf, dayOf, localTimeOf, momentOfLocalTime } from '../time';
import { shownUnit, type StoredUnit, type Units } from '../units';
import { FieldReader } from './FieldReader';
import type { FieldText } from './fieldText';
import type { Parsed } from './problem';

type TextName =
  'day' | 'clock' | 'odometer' | 'oldOdometer' | keyof Amounts<string> | 'place' | 'note';

/** Holds only what was typed. An amount that follows from the other two stays empty. */
export interface EntryForm extends Record<TextName, string> {
  type: EntryType;
  fuelType: FuelType;
  tariffId: string | null;
  fullFill: boolean;
  missedPrevious: boolean;
}

export interface EntryContext {
  /** The stored entry, or a blank one. */
  base: Entry;
  usualFuel: FuelType;
  units: Units;
  currency: string;
  tariffs: readonly Tariff[];
  write: FieldText;
}

export function storedUnitOf({ type, fuelType }: Pick<EntryForm, 'type' | 'fuelType'>): StoredUnit {
  return unitOf(type === 'charge' ? 'electricity' : fuelType);
}

export function entryToForm(context: EntryContext): EntryForm {
  const { base, write, units } = context;
  const unit = shownUnit(base.unit ?? 'l', units);
  const form: EntryForm = {
    type: base.type,
    fuelType: base.fuelType ?? context.usualFuel,
    tariffId: base.tariffId,
    fullFill: base.fullFill,
    missedPrevious: base.missedPrevious,
    day: dayOf(localTimeOf(base)),
    clock: clockOf(localTimeOf(base)),
    odometer: write.distance(base.odometerKm, units.distanceUnit),
    oldOdometer: write.distance(base.replacedOdometerKm, units.distanceUnit),
    quantity: write.quantity(base.quantity, unit),
    unitPrice: write.unitPrice(base.unitPrice, unit),
    totalCost: write.money(base.totalCost),
    place: base.place ?? '',
    note: base.note ?? '',
  };
  if (!isFill(base.type) || base.totalCost === null) return form;
  // The amount that follows from the others is left empty, so that it follows an edit too.
  const withoutTotal = { ...form, totalCost: '' };
  const totalFollows = amountsOf(withoutTotal, context).totalCost === base.totalCost;
  return totalFollows ? withoutTotal : { ...form, unitPrice: base.quantity ? '' : form.unitPrice };
}

export function amountsOf(
  form: EntryForm,
  context: EntryContext,
  read = new FieldReader<TextName>(form),
): Amounts<number> {
  if (!isFill(form.type)) {
    const totalCost = isExpense(form.type)
      ? read.cents('totalCost', { allowsNegative: true })
      : null;
    return { quantity: null, unitPrice: null, totalCost };
  }
  const unit = shownUnit(storedUnitOf(form), context.units);
  const quantity = read.quantity('quantity', unit);
  const totalCost = read.money('totalCost', { allowsNegative: true });
  const tariff = form.type === 'charge' && context.tariffs.find(({ id }) => id === form.tariffId);
  const tariffPrice =
    tariff && !(quantity && totalCost)
      ? fraction(priceOn(tariff, form.day), SCALE.unitPrice)
      : null;
  const unitPrice = read.unitPrice('unitPrice', unit, context.currency) ?? tariffPrice;
  return storeAmounts({ quantity, unitPrice, totalCost }, unit);
}

export function parseEntryForm(form: EntryForm, context: EntryContext): Parsed<Entry> {
  const { base } = context;
  const read = new FieldReader<TextName>(form);
  // What was not touched keeps its stored value, which may be finer than the field shows.
  const opened = entryToForm(context);
  const isUntouched = (...names: (keyof EntryForm)[]): boolean =>
    names.every((name) => form[name] === opened[name]);

  const localTime = read.localTime('day', 'clock');
  const odometerKm = isUntouched('odometer')
    ? base.odometerKm
    : read.metres('odometer', context.units.distanceUnit);
  const replacedOdometerKm =
    form.type === 'reading' ? read.metres('oldOdometer', context.units.distanceUnit) : null;
  const isStored = base.totalCost !== null || base.quantity !== null;
  const keepsAmounts =
    isStored && isUntouched('type', 'fuelType', 'tariffId', 'quantity', 'unitPrice', 'totalCost');
  const { quantity, unitPrice, totalCost } = keepsAmounts ? base : amountsOf(form, context, read);
  if (form.type === 'reading') read.require('odometer');
  else if (totalCost === null && !keepsAmounts) {
    read.reject('totalCost', { code: isFill(form.type) ? 'needsTwoAmounts' : 'required' });
  } else if (Math.abs(totalCost ?? 0) > LIMITS.money) {
    read.reject('totalCost', { code: 'tooLarge', limit: LIMITS.money / SCALE.money });
  }
  const [place, note] = [read.text('place'), read.text('note', LIMITS.noteLength)];
  const tariff = context.tariffs.find(({ id }) => id === form.tariffId);

  return read.finish(() =>
    buildEntry({
      ...base,
      ...form,
      ...(localTime !== null && !isUntouched('day', 'clock') && momentOfLocalTime(localTime)),
      ...(!isUntouched('tariffId', 'type') && { co2Kg: null, chargeKind: null }),
      ...(tariff && { chargeKind: tariff.kind }),
      odometerKm,
      replacedOdometerKm,
      quantity,
      unitPrice,
      totalCost,
      place,
      note,
    }),
  );
}

/** Keeps the common fields and the cost, and drops what belongs to the old type. */
export function changeType(form: EntryForm, type: EntryType, context: EntryContext): EntryForm {
  const totalCost = form.totalCost || context.write.money(amountsOf(form, context).totalCost);
  return {
    ...form,
    type,
    totalCost,
    quantity: '',
    unitPrice: '',
    tariffId: null,
    fullFill: isFill(type),
    missedPrevious: false,
  };
}
