import type { Vehicle } from '@/domain/vehicle';
import type { Db } from './database';
import { deviceValue } from './deviceState';
import { deleteRecords, saveRecords } from './records';
import type { Store } from './store';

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

export async function saveVehicle({ db, now }: Store, vehicle: Vehicle): Promise<void> {
  await db.transaction().execute((trx) => saveRecords(trx, 'Vehicle', [vehicle], now()));
}

export async function deleteVehicle({ db, now }: Store, id: string): Promise<void> {
  await db.transaction().execute((trx) => deleteRecords(trx, 'Vehicle', [id], now()));
}
