import type { Entry } from '@/domain/entry';
import { duplicateDetector, importKeyOf } from '@/domain/importDuplicates';
import type { Vehicle } from '@/domain/vehicle';
import { type ImportChoices, readEntries, type Skipped } from '@/formats/import/entries';
import type { Table } from '@/formats/import/table';
import type { Db } from './database';
import { upsertRows } from './records';
import type { Store } from './store';

export interface ImportPlan {
  entries: Entry[];
  skipped: Skipped[];
}

/** What an import would do. It stores nothing. */
export async function planImport(
  db: Db,
  table: Table,
  choices: ImportChoices,
  vehicle: Vehicle,
): Promise<ImportPlan> {
  const isDuplicate = duplicateDetector(
    await db
      .selectFrom('Entry')
      .select(['dateTime', 'utcOffset', 'odometerKm', 'totalCost', 'quantity', 'importKey'])
      .where('vehicleId', '=', vehicle.id)
      .execute(),
  );
  const plan: ImportPlan = { entries: [], skipped: [] };
  for (const row of readEntries(table, choices, vehicle)) {
    if ('reason' in row) plan.skipped.push(row);
    else if (isDuplicate(row.entry)) plan.skipped.push({ line: row.line, reason: 'duplicate' });
    else plan.entries.push(row.entry);
  }
  return plan;
}

export async function storeImport(
  { db, now, newId }: Omit<Store, 'files'>,
  { entries }: ImportPlan,
): Promise<void> {
  const stamp = { importId: newId(), updatedAt: now() };
  const rows = entries.map((entry) => ({
    ...entry,
    ...stamp,
    id: newId(),
    importKey: importKeyOf(entry),
  }));
  await db.transaction().execute((trx) => upsertRows(trx, 'Entry', rows));
}
