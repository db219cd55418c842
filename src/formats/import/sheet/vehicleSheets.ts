import { isFill } from '@/domain/entry';
import type { RowEntry } from '../rowEntry';
import { readCategory, readFuel } from '../values/words';

const NO_VEHICLE = /\d{4}|^(sheet|tabelle|blatt|feuil)|home|haus|public|unterwegs|wallbox/i;

/** Sheets whose fills run side by side in time, under names of their own, are different vehicles. */
export function splitBySheet(rows: readonly (RowEntry & { sheet?: string })[]): void {
  const spans = new Map<string, { from: number; to: number }>();
  for (const { sheet, vehicle, entry } of rows) {
    if (!sheet || vehicle || !isFill(entry.type)) continue;
    const { from = Infinity, to = -Infinity } = spans.get(sheet) ?? {};
    spans.set(sheet, { from: Math.min(from, entry.dateTime), to: Math.max(to, entry.dateTime) });
  }
  for (const sheet of spans.keys())
    if (
      NO_VEHICLE.test(sheet) ||
      (!sheet.includes(' ') && (readCategory(sheet) ?? readFuel(sheet)))
    )
      spans.delete(sheet);
  const all = [...spans.values()];
  if (!all.some((a) => all.some((b) => a !== b && a.from < b.to && b.from < a.to))) return;
  for (const row of rows) if (row.sheet && spans.has(row.sheet)) row.vehicle ||= row.sheet;
}
