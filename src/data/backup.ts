import { sql } from 'kysely';
import { today } from '@/domain/time';
import { writeBackup } from '@/formats/backup/writeBackup';
import type { OutgoingDocument } from '@/platform/documents.types';
import { eachRowPage } from './snapshot';
import type { Store } from './store';

export const BACKUP_PREFIX = 'vehicle-expense-log-';

interface Options {
  withFiles: boolean;
  prefix?: string;
  onProgress?: (share: number) => void;
}

/** A file weighs about as much as this many rows. */
const FILE_WEIGHT = 1000;

export function backupDocument({ db, files, now }: Store, options: Options): OutgoingDocument {
  const { withFiles, prefix = BACKUP_PREFIX, onProgress } = options;
  // One transaction, so that the tables fit together and no file goes while it is being read.
  const write: OutgoingDocument['write'] = (append) =>
    db.transaction().execute(async (trx) => {
      const present = new Set(withFiles ? (await files.list()).map(({ name }) => name) : []);
      const paths = await trx
        .selectFrom('VehiclePhoto')
        .select('filePath')
        .union(trx.selectFrom('Receipt').select('filePath'))
        .execute();
      const names = paths.map(({ filePath }) => filePath).filter((name) => present.has(name));
      const { entries } = await trx
        .selectFrom('Entry')
        .select(sql<number>`count(*)`.as('entries'))
        .executeTakeFirstOrThrow();
      let done = 0;
      const advance = (work: number): void =>
        onProgress?.((done += work) / (1 + entries + names.length * FILE_WEIGHT));
      await writeBackup(
        {
          createdAt: now(),
          eachPage: (table, take) =>
            eachRowPage(trx, table, 'leftOut', (rows) =>
              take(rows).then(() => advance(rows.length)),
            ),
          async eachFile(take) {
            for (const name of names) {
              await take(name, await files.read(name));
              advance(FILE_WEIGHT);
            }
          },
        },
        append,
      );
    });
  return { name: `${prefix}${today(now())}.json`, mime: 'application/json', write };
}
