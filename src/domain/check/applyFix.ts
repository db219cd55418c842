import { buildEntry, type Entry, type FindingKind } from '../entry';
import { SCALE } from '../exact';
import { LIMITS } from '../limits';
import { MINUTE } from '../time';
import { paidPrice } from './amountSlips';
import type { Fix } from './finding';

/** The fixes that change their entry and nothing else. */
export type EntryFix = Exclude<Fix, { action: 'mergeInto' | 'recordReplacement' }>;

export function fixedEntry(entry: Entry, fix: EntryFix): Entry {
  return buildEntry({ ...entry, ...changesOf(entry, fix) });
}

function changesOf(entry: Entry, fix: EntryFix): Partial<Entry> {
  switch (fix.action) {
    case 'setOdometer':
      return { odometerKm: fix.odometerKm };
    case 'setDate':
      return { dateTime: fix.localTime - entry.utcOffset * MINUTE };
    case 'setMissed':
      return { missedPrevious: fix.missedPrevious };
    case 'setPartial':
      return { fullFill: false };
    case 'setAmounts':
      return amountChanges(entry, fix.quantity, fix.totalCost);
  }
}

function amountChanges(
  entry: Entry,
  quantity: number | null,
  totalCost: number | null,
): Partial<Entry> {
  const { unitPrice, exchangeRate, foreignTotal } = entry;
  const paid = quantity && totalCost ? paidPrice(quantity, totalCost - (entry.fee ?? 0)) : null;
  // The price as typed stays where it agrees, since one worked out from cents has stray digits.
  const agrees = paid !== null && unitPrice !== null && Math.abs(paid - unitPrice) < paid / 500;
  const isConverted = exchangeRate && totalCost !== null && totalCost !== entry.totalCost;
  return {
    quantity,
    totalCost,
    unitPrice: agrees ? unitPrice : paid && Math.round(paid),
    foreignTotal: isConverted ? Math.round((totalCost * SCALE.rate) / exchangeRate) : foreignTotal,
  };
}

/** The entry that stays, with what only its duplicate knew. */
export function mergedEntry(kept: Entry, duplicate: Entry): Entry {
  const notes = new Set([kept.note, duplicate.note].filter((note) => note !== null));
  return buildEntry({
    ...kept,
    odometerKm: kept.odometerKm ?? duplicate.odometerKm,
    quantity: kept.quantity ?? duplicate.quantity,
    unitPrice: kept.unitPrice ?? duplicate.unitPrice,
    totalCost: kept.totalCost ?? duplicate.totalCost,
    socStart: kept.socStart ?? duplicate.socStart,
    socEnd: kept.socEnd ?? duplicate.socEnd,
    place: kept.place ?? duplicate.place,
    note: [...notes].join('\n').slice(0, LIMITS.noteLength),
  });
}

export function confirmedEntry(entry: Entry, kind: FindingKind): Entry {
  return { ...entry, confirmed: [...new Set([...(entry.confirmed ?? []), kind])] };
}
