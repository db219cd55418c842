import { sql } from 'kysely';
import { emissionOf, type EmissionFactors, type FuelFactor } from '@/domain/emissions';
import type { Tariff } from '@/domain/tariff';
import type { Db } from './database';
import { deleteRecords, saveRecords, upsertRows } from './records';
import type { Store } from './store';

export async function readFactors(db: Db): Promise<EmissionFactors> {
  const [tariffs, fuelFactors] = await Promise.all([
    db
      .selectFrom('Tariff')
      .selectAll()
      .orderBy(sql`name collate nocase`)
      .orderBy('id')
      .execute(),
    db.selectFrom('FuelFactor').selectAll().execute(),
  ]);
  return { tariffs, fuelFactors };
}

export async function saveTariff({ db, now }: Store, tariff: Tariff): Promise<void> {
  await db.transaction().execute((trx) => saveRecords(trx, 'Tariff', [tariff], now()));
}

export async function deleteTariff({ db, now }: Store, id: string): Promise<void> {
  await db.transaction().execute(async (trx) => {
    const factors = await readFactors(trx);
    const charges = await trx
      .selectFrom('Entry')
      .selectAll()
      .where((eb) => eb('tariffId', '=', id).or('solarShare', '>', 0))
      .execute();
    // They keep their last CO₂ figure. That is no edit of the owner's, so `updatedAt` stays.
    const frozen = charges.map((charge) => ({ ...charge, co2Kg: emissionOf(charge, factors) }));
    await upsertRows(trx, 'Entry', frozen);
    await deleteRecords(trx, 'Tariff', [id], now());
  });
}

export function saveFuelFactors(
  { db, now }: Store,
  factors: Omit<FuelFactor, 'updatedAt'>[],
): Promise<void> {
  return upsertRows(
    db,
    'FuelFactor',
    factors.map((factor) => ({ ...factor, updatedAt: now() })),
  );
}

export async function unpricedChargeIds(db: Db, vehicleId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('Entry')
    .select('id')
    .where('vehicleId', '=', vehicleId)
    .where('type', '=', 'charge')
    .where('totalCost', 'is', null)
    .where('quantity', 'is not', null)
    .execute();
  return rows.map(({ id }) => id);
}
