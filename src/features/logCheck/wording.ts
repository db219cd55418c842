import type { Finding, Fix } from '@/domain/check/finding';
import { type LogEntry, unitOf } from '@/domain/entry';
import type { Placed } from '@/domain/figures/order';
import type { StoredUnit } from '@/domain/units';
import type { Format } from '@/i18n/format';
import { logCheckTexts } from '@/i18n/texts/logCheck';

function unitOfFill({ fuelType }: LogEntry): StoredUnit {
  return unitOf(fuelType ?? 'electricity');
}

export function headingOf({ kind, cause, entry }: Finding, format: Format): string {
  const texts = logCheckTexts[format.locale.language];
  if (cause.is === 'restart') return texts.restartHeading;
  if (cause.is === 'needlessMark') return texts.needlessMarkHeading;
  if (cause.is === 'uneven' && kind === 'quantity') return texts.partialHeading;
  if (kind === 'missedFill' && entry.type === 'charge') return texts.missedCharge;
  return texts.heading[kind];
}

export function explanationOf({ cause, entry }: Finding, format: Format): string {
  const texts = logCheckTexts[format.locale.language];
  const unit = unitOfFill(entry);
  const reading = format.distance(entry.odometerKm ?? 0);
  const quantity = (stored: number | null): string => format.quantity(stored ?? 0, unit);
  const economy = (per100Km: number): string => format.economy(per100Km, unit);
  const readingOf = (other: Placed): string =>
    texts.readingOn(format.distance(other.entry.odometerKm ?? 0), format.date(other.localTime));

  switch (cause.is) {
    case 'outOfOrder': {
      const [before, after] = [cause.before, cause.after].map((one) => one && readingOf(one));
      if (before && after) return texts.notBetween(reading, before, after);
      return before ? texts.notAfter(reading, before) : texts.notBefore(reading, after ?? '');
    }
    case 'farOff':
      return texts.farOff(readingOf(cause.neighbour));
    case 'restart':
      return texts.restart(readingOf(cause.before), reading);
    case 'uneven':
      return texts.uneven(economy(cause.upTo), economy(cause.onward), economy(cause.usual));
    case 'unusualConsumption': {
      const distance = format.distance(cause.distance);
      return texts.unusualConsumption(distance, economy(cause.consumption), economy(cause.usual));
    }
    case 'longGap':
      return texts.longGap(format.distance(cause.distance));
    case 'needlessMark':
      return texts.needlessMark(economy(cause.consumption), economy(cause.usual));
    case 'overCapacity': {
      const over = entry.type === 'charge' ? texts.overBattery : texts.overTank;
      return over(quantity(entry.quantity), quantity(cause.capacity));
    }
    case 'overLargest':
      return texts.overLargest(quantity(entry.quantity), format.quantity(cause.largest, unit, 0));
    case 'unusualPrice': {
      const usual = format.unitPrice(cause.usual, unit);
      return texts.unusualPrice(format.unitPrice(cause.price, unit), usual);
    }
    case 'twin':
      return texts.twin;
  }
}

/** Says exactly what the tap will store. */
export function labelOf(fix: Fix, entry: LogEntry, format: Format): string {
  const texts = logCheckTexts[format.locale.language];
  switch (fix.action) {
    case 'setOdometer':
      if (fix.odometerKm === null) return texts.removeReading;
      return texts.changeTo(format.distance(fix.odometerKm));
    case 'setDate':
      return texts.changeTo(format.date(fix.localTime));
    case 'setMissed':
      return fix.missedPrevious ? texts.markMissed : texts.unmarkMissed;
    case 'setPartial':
      return texts.markPartial;
    case 'setAmounts': {
      if (fix.quantity === null) return texts.removeQuantity;
      const quantity = format.quantity(fix.quantity, unitOfFill(entry));
      if (fix.totalCost === null) return texts.changeTo(quantity);
      return texts.changeTo(texts.quantityFor(quantity, format.money(fix.totalCost)));
    }
    case 'mergeInto':
      return texts.merge;
    case 'recordReplacement':
      return texts.replacedAt(format.distance(fix.oldReading));
  }
}
