import type { Entry } from './entry';
import { dayNumberOf, localTimeOf } from './time';

export type Comparable = Pick<
  Entry,
  'dateTime' | 'utcOffset' | 'odometerKm' | 'totalCost' | 'quantity' | 'importKey'
>;

export function importKeyOf(entry: Comparable): string {
  return `${dayNumberOf(localTimeOf(entry))} ${entry.odometerKm} ${entry.totalCost ?? `q${entry.quantity}`}`;
}

/** Call the result once per row, in file order. Each existing entry absorbs one row. */
export function duplicateDetector(existing: readonly Comparable[]): (row: Entry) => boolean {
  const seenInFile = new Set<string>();
  const absorbed = new Set<Comparable>();
  const byKey = new Map<string, Comparable[]>();
  for (const entry of existing) {
    // It also matches by the values it came with, so fixing a typo does not let the row back in.
    for (const key of new Set([importKeyOf(entry), entry.importKey ?? importKeyOf(entry)])) {
      const sharing = byKey.get(key) ?? [];
      sharing.push(entry);
      byKey.set(key, sharing);
    }
  }
  return (row) => {
    if (row.odometerKm !== null) {
      const whole = [
        row.dateTime,
        row.odometerKm,
        row.totalCost,
        row.type,
        row.quantity,
        row.note,
      ].join();
      if (seenInFile.has(whole)) return true;
      seenInFile.add(whole);
    }
    if (existing.length === 0) return false;
    for (const key of [row.importKey ?? '', importKeyOf(row)]) {
      const candidates = byKey.get(key) ?? [];
      let match = candidates.pop();
      while (match && absorbed.has(match)) match = candidates.pop();
      if (match) return Boolean(absorbed.add(match));
    }
    return false;
  };
}
