import { readdirSync, readFileSync } from 'node:fs';
import { sql } from 'kysely';
import { createDb } from '@/data/database';
import { migrate, MIGRATIONS } from '@/data/migrations/migrate';
import { BACKUP_VERSION } from '@/formats/backup/layout';
import { memoryConnection } from '../scripts/memoryConnection';
import { contentsOf, restore } from './household';
import { memoryFiles, openTestStore } from './store';

// The files in frozen/ never change. A new format version adds its own beside them.
const frozen = (name: string) => readFileSync(`${__dirname}/frozen/${name}`);
const versions = (latest: number) => Array.from({ length: latest }, (_, index) => index + 1);
const expected = (name: string) => JSON.parse(frozen(`${name}.expected.json`).toString());

test.each(versions(MIGRATIONS.length))('a database of schema %i opens whole', async (version) => {
  const connection = memoryConnection(
    (globalThis as any).sqlite3,
    frozen(`database-${version}.sqlite`),
  );
  const store = { ...(await openTestStore()), db: createDb(connection), files: memoryFiles() };
  for (const name of readdirSync(`${__dirname}/frozen/files`)) {
    await store.files.write(name, Uint8Array.from(frozen(`files/${name}`)));
  }
  await migrate(store);
  expect(await contentsOf(store)).toMatchObject(expected(`database-${version}`));
  expect((await sql`pragma integrity_check`.execute(store.db)).rows).toEqual([
    { integrity_check: 'ok' },
  ]);
  expect(await schemaOf(store.db)).toEqual(await schemaOf((await openTestStore()).db));
});

test.each(versions(BACKUP_VERSION))('a backup of format %i restores whole', async (version) => {
  const store = await openTestStore();
  await restore(store, frozen(`backup-${version}.json`), 'replace');
  expect(await contentsOf(store)).toMatchObject(expected(`database-${version}`));
});

/** A released migration that was edited shows as a difference from a fresh database. */
async function schemaOf(db: ReturnType<typeof createDb>) {
  return (await sql`select name, sql from sqlite_schema order by name`.execute(db)).rows;
}
