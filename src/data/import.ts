import { eachPaced, type Pace, stage } from '@/domain/pacer';
import type { Details } from '@/formats/import/fileVehicle';
import type { Db } from './database';
import { deviceValue } from './deviceState';
import { readReceipts } from './entries';
import { entryCountOf, type ImportPlan, NEW_VEHICLE, NO_VEHICLE } from './importPlan';
import { deleteRecords, saveRecords, upsertRows } from './records';
import type { Store } from './store';
import { pathsOf, removeUnusedFiles } from './storedFiles';
import { activeVehicleId, listVehicles, readBelongings } from './vehicles';

/** What it takes to undo an import. */
export interface PastImport {
  id: string;
  fileName: string;
  at: number;
  entries: number;
  createdVehicles: string[];
  filled: Record<string, Details>;
}

const KEPT = 20;
const pastImports = deviceValue<PastImport[]>('pastImports');

/** Newest first. */
export async function listImports(db: Db): Promise<PastImport[]> {
  return (await pastImports.read(db)) ?? [];
}

export async function storeImport(
  { db, now, newId }: Omit<Store, 'files'>,
  plan: ImportPlan,
  fileName: string,
  pace: Pace,
): Promise<PastImport> {
  const past: PastImport = {
    id: newId(),
    fileName,
    at: now(),
    entries: entryCountOf(plan),
    createdVehicles: [],
    filled: {},
  };
  const shares = plan.shares.filter(({ target }) => target !== NO_VEHICLE);
  await db.transaction().execute(async (trx) => {
    let count = 0;
    for (const [index, { target, vehicle, filled, entries }] of shares.entries()) {
      const isNew = target === NEW_VEHICLE;
      const vehicleId = isNew ? newId() : target;
      if (isNew) past.createdVehicles.push(vehicleId);
      else past.filled[vehicleId] = filled;
      if (isNew || Object.keys(filled).length > 0)
        await saveRecords(trx, 'Vehicle', [{ ...vehicle, id: vehicleId }], past.at);
      if (index === 0) await activeVehicleId.write(trx, vehicleId);
      // The import's UUID with a counter at its end: rising ids keep the index quick to fill.
      await eachPaced(entries, stage(pace, 0, 0), (entry) => {
        entry.id = past.id.slice(0, -6) + (count++).toString(16).padStart(6, '0');
        entry.vehicleId = vehicleId;
        entry.importId = past.id;
        entry.updatedAt = past.at;
      });
      await upsertRows(trx, 'Entry', entries, (left) => pace((count - left) / past.entries));
    }
    await trx.updateTable('Settings').set({ currency: plan.currency }).execute();
    if (past.entries > 0)
      await pastImports.write(trx, [past, ...(await listImports(trx))].slice(0, KEPT));
  });
  return past;
}

/** Deletes its entries, and the vehicles that it created unless they have been used since. */
export async function undoImport(store: Store, past: PastImport): Promise<void> {
  const now = store.now();
  const unused = await store.db.transaction().execute(async (trx) => {
    const ids = (
      await trx.selectFrom('Entry').select('id').where('importId', '=', past.id).execute()
    ).map(({ id }) => id);
    const receipts = await readReceipts(trx, ids);
    await deleteRecords(trx, 'Entry', ids, now);
    for (const vehicle of await listVehicles(trx)) {
      const { entries, reminders, files } = await readBelongings(trx, vehicle.id);
      const asFilled = Object.entries(past.filled[vehicle.id] ?? {}).filter(
        ([field, value]) => vehicle[field as keyof Details] === value,
      );
      if (past.createdVehicles.includes(vehicle.id) && entries + reminders + files.length === 0) {
        await deleteRecords(trx, 'Vehicle', [vehicle.id], now);
      } else if (asFilled.length > 0) {
        await saveRecords(
          trx,
          'Vehicle',
          [{ ...vehicle, ...Object.fromEntries(asFilled.map(([field]) => [field, null])) }],
          now,
        );
      }
    }
    await pastImports.write(
      trx,
      (await listImports(trx)).filter(({ id }) => id !== past.id),
    );
    return pathsOf(receipts);
  });
  await removeUnusedFiles(store, unused);
}
