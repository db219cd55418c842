import { sql } from 'kysely';
import { fileTypeOf } from '@/domain/attachment';
import { changesBetween, type TableChanges } from '@/domain/merge/changes';
import { type MergeChoices, mergeSnapshots } from '@/domain/merge/merge';
import { type Pace, pacer, stage } from '@/domain/pacer';
import type { Snapshot } from '@/domain/records';
import { type Backup, type BackupFile, readBackup } from '@/formats/backup/readBackup';
import type { Db } from './database';
import { dropDrafts } from './drafts';
import { listOf, upsertRows } from './records';
import { catchUpNeedsConsent } from './recurringCosts';
import { withSafetyCopy } from './safetyCopies';
import { readSnapshot } from './snapshot';
import type { Store } from './store';
import { removeUnusedFiles, storeFile } from './storedFiles';

export type RestoreMode = 'replace' | MergeChoices;

const FILES_SHARE = 0.8;

type WithFile = { id: string; filePath: string };
const withFiles = (rows: Snapshot): WithFile[] => [...rows.VehiclePhoto, ...rows.Receipt];

export class CurrencyMismatch extends Error {}

export function currenciesDiffer(mine: Snapshot, theirs: Snapshot): boolean {
  return mine.Settings[0]?.currency !== theirs.Settings[0]?.currency;
}

/** The data after a restore. A photo or receipt stays out if neither side has its file. */
export async function restoredRows(
  mine: Snapshot,
  backup: Backup,
  mode: RestoreMode,
): Promise<Snapshot> {
  const here = new Set(withFiles(mine).map(({ id }) => id));
  const hasFile = ({ id, filePath }: WithFile): boolean =>
    here.has(id) || backup.fileNames.has(filePath);
  const { rows } = backup;
  const theirs = {
    ...rows,
    VehiclePhoto: rows.VehiclePhoto.filter(hasFile),
    Receipt: rows.Receipt.filter(hasFile),
  };
  if (mode === 'replace') return theirs;
  if (currenciesDiffer(mine, theirs)) throw new CurrencyMismatch();
  return mergeSnapshots(mine, theirs, mode);
}

/** Files first, under new names; then all rows in one transaction, after a safety copy. */
export async function restoreBackup(
  store: Store,
  { file, backup }: { file: BackupFile; backup: Backup },
  mode: RestoreMode,
  onProgress?: (share: number) => void,
): Promise<void> {
  const written: string[] = [];
  try {
    const present = new Set((await store.files.list()).map(({ name }) => name));
    const { rows: mine } = await sql<WithFile>`
      select id, filePath from VehiclePhoto union all select id, filePath from Receipt`.execute(
      store.db,
    );
    const paths = new Map(mine.map(({ id, filePath }) => [id, filePath]));
    const wanted = withFiles(backup.rows).filter(
      ({ id, filePath }) => backup.fileNames.has(filePath) && !present.has(paths.get(id) ?? ''),
    );
    const onFile = async (name: string, bytes: () => Uint8Array<ArrayBuffer>): Promise<void> => {
      for (const { id } of wanted.filter(({ filePath }) => filePath === name)) {
        const content = bytes();
        const path = await storeFile(store, content, fileTypeOf(content).extension);
        written.push(path);
        paths.set(id, path);
      }
    };
    const filesShare = wanted.length > 0 ? FILES_SHARE : 0;
    if (wanted.length > 0)
      await readBackup(file, { onFile, onProgress: (share) => onProgress?.(share * filesShare) });

    const storing = stage(pacer(onProgress), filesShare, 1);
    await withSafetyCopy(store, mode === 'replace' ? mode : 'merge', async (trx) => {
      const before = await readSnapshot(trx);
      const after = await restoredRows(before, backup, mode);
      await applyChanges(trx, await changesBetween(before, after), paths, storing);
      // A file that had gone missing here is mended from the backup.
      for (const { id } of wanted) {
        const filePath = paths.get(id);
        for (const table of ['VehiclePhoto', 'Receipt'] as const) {
          if (mine.some((row) => row.id === id))
            await trx.updateTable(table).set({ filePath }).where('id', '=', id).execute();
        }
      }
      await trx.deleteFrom('Tombstone').execute();
      await trx.deleteFrom('FuelFactor').execute();
      await upsertRows(trx, 'Tombstone', after.Tombstone);
      await upsertRows(trx, 'FuelFactor', after.FuelFactor);
      await upsertRows(
        trx,
        'Settings',
        after.Settings.map((settings) => ({ ...settings, id: 1 as const })),
      );
      await catchUpNeedsConsent.write(trx, true);
      written.push(
        ...(await dropDrafts(
          trx,
          ({ vehicleId }) => !after.Vehicle.some(({ id }) => id === vehicleId),
        )),
      );
    });
  } finally {
    await removeUnusedFiles(store, written);
  }
}

async function applyChanges(
  trx: Db,
  changes: TableChanges[],
  paths: Map<string, string>,
  pace: Pace,
): Promise<void> {
  for (const { table, added, changed, restamped } of changes) {
    const rows = [...added, ...changed, ...restamped].map((row) => {
      if (!('filePath' in row)) return row;
      const filePath = paths.get(row.id);
      if (!filePath) throw new Error('The backup changed while it was being read.');
      return { ...row, filePath };
    });
    await upsertRows(trx, table, rows, (left) => pace(1 - left / rows.length));
  }
  // Last, so that rows which moved to another parent are not deleted with the old one.
  for (const { table, deleted } of changes) {
    if (deleted.length > 0)
      await trx
        .deleteFrom(table)
        .where('id', 'in', listOf(deleted.map(({ id }) => id)))
        .execute();
  }
}
