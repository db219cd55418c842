import type { Attachment } from '@/domain/attachment';
import type { Vehicle, VehiclePhoto } from '@/domain/vehicle';
import type { Db } from './database';
import { deviceValue } from './deviceState';
import { dropDrafts } from './drafts';
import { deleteRecords, saveRecords } from './records';
import type { Store } from './store';
import { pathsOf, removeUnusedFiles } from './storedFiles';

export const activeVehicleId = deviceValue<string>('activeVehicleId');

export interface Garage {
  /** Oldest first, sold ones last. */
  vehicles: Vehicle[];
  active: Vehicle | null;
}

export function listVehicles(db: Db): Promise<Vehicle[]> {
  return db
    .selectFrom('Vehicle')
    .selectAll()
    .orderBy((eb) => eb('soldOn', 'is not', null))
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
}

export async function readGarage(db: Db): Promise<Garage> {
  const [vehicles, activeId] = await Promise.all([listVehicles(db), activeVehicleId.read(db)]);
  return { vehicles, active: vehicles.find(({ id }) => id === activeId) ?? vehicles[0] ?? null };
}

export function readPhotos(db: Db): Promise<VehiclePhoto[]> {
  return db.selectFrom('VehiclePhoto').selectAll().orderBy('sortOrder').orderBy('id').execute();
}

/** With `photos`, the vehicle has exactly those afterwards, in that order. */
export async function saveVehicle(
  store: Store,
  vehicle: Vehicle,
  photos?: readonly Attachment[],
): Promise<void> {
  const now = store.now();
  const unused = await store.db.transaction().execute(async (trx) => {
    await saveRecords(trx, 'Vehicle', [vehicle], now);
    if (!photos) return [];
    const stored = (await readPhotos(trx)).filter(({ vehicleId }) => vehicleId === vehicle.id);
    const removed = stored.filter(({ id }) => !photos.some((kept) => kept.id === id));
    const moved = photos
      .map(({ id, filePath }, sortOrder) => ({
        id,
        filePath,
        sortOrder,
        vehicleId: vehicle.id,
        updatedAt: 0,
      }))
      .filter(
        ({ id, sortOrder }) => stored.find((photo) => photo.id === id)?.sortOrder !== sortOrder,
      );
    await deleteRecords(
      trx,
      'VehiclePhoto',
      removed.map(({ id }) => id),
      now,
    );
    await saveRecords(trx, 'VehiclePhoto', moved, now);
    return pathsOf(removed);
  });
  await removeUnusedFiles(store, unused);
}

export interface Belongings {
  entries: number;
  reminders: number;
  files: string[];
}

/** What goes when the vehicle is deleted. */
export async function readBelongings(db: Db, id: string): Promise<Belongings> {
  const count = async (table: 'Entry' | 'Reminder'): Promise<number> => {
    const counted = db.selectFrom(table).select((eb) => eb.fn.countAll<number>().as('rows'));
    return (await counted.where('vehicleId', '=', id).executeTakeFirstOrThrow()).rows;
  };
  const receipts = db
    .selectFrom('Receipt')
    .innerJoin('Entry', 'Entry.id', 'entryId')
    .select('filePath')
    .where('vehicleId', '=', id);
  const files = await db
    .selectFrom('VehiclePhoto')
    .select('filePath')
    .where('vehicleId', '=', id)
    .unionAll(receipts)
    .execute();
  return {
    entries: await count('Entry'),
    reminders: await count('Reminder'),
    files: pathsOf(files),
  };
}

export async function deleteVehicle(store: Store, id: string): Promise<void> {
  const unused = await store.db.transaction().execute(async (trx) => {
    const { files } = await readBelongings(trx, id);
    await deleteRecords(trx, 'Vehicle', [id], store.now());
    return [...files, ...(await dropDrafts(trx, ({ vehicleId }) => vehicleId === id))];
  });
  await removeUnusedFiles(store, unused);
}
