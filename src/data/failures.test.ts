import { sql } from 'kysely';
import { APP_EXPORTS } from '@test/appExports';
import { backUp, contentsOf, HOUSEHOLD, openHousehold, restore } from '@test/household';
import { importFile } from '@test/importing';
import { anEntry, aVehicle } from '@test/records';
import { emptyConnection, openTestStore, type TestStore } from '@test/store';
import { PLAIN_MERGE } from '@/domain/merge/merge';
import { saveEntry } from './entries';
import { MIGRATIONS, migrate } from './migrations/migrate';
import { returnToCopy } from './returnToCopy';
import { listSafetyCopies, withSafetyCopy } from './safetyCopies';
import { storeFile } from './storedFiles';
import { deleteVehicle } from './vehicles';

/** A household whose nth database or file operation fails. With `staysDown`, so do all after it. */
async function failingAt(n: number, staysDown: boolean) {
  const state = { isArmed: false, count: 0 };
  const failing = <Run extends (...args: any[]) => Promise<any>>(run: Run) =>
    (async (...args: any[]) => {
      if (
        state.isArmed &&
        args[0] !== 'rollback' &&
        (++state.count === n || (staysDown && state.count > n))
      )
        throw new Error('disk I/O error');
      return run(...args);
    }) as Run;
  const store = await openHousehold({ execute: failing(emptyConnection().execute) });
  await withSafetyCopy(
    store,
    'merge',
    async (trx) => void (await trx.deleteFrom('Reminder').execute()),
  );
  let ids = 0;
  const { write, read, remove, list } = store.files;
  Object.assign(store, {
    newId: () => `generated-${ids++}-000000`,
    files: {
      write: failing(write),
      read: failing(read),
      remove: failing(remove),
      list: failing(list),
    },
  });
  return { store, state };
}

let otherBackup: Buffer;
beforeAll(async () => {
  const other = await openTestStore({ Vehicle: [aVehicle({ id: 'other' })] });
  const filePath = await storeFile(other, Uint8Array.of(7), 'jpg');
  await saveEntry(other, anEntry({ id: 'theirs', vehicleId: 'other' }), [
    { id: 'slip', filePath, mime: 'image/jpeg' },
  ]);
  otherBackup = await backUp(other);
});

const OPERATIONS: Record<string, (store: TestStore) => Promise<unknown>> = {
  save: async (store) =>
    saveEntry(store, { ...HOUSEHOLD.Entry[0]!, note: 'new' }, [
      { id: 'slip', mime: 'image/jpeg', filePath: await storeFile(store, Uint8Array.of(1), 'jpg') },
    ]),
  import: (store) => importFile(APP_EXPORTS.fuelio, { targets: { Caddy: 'new' } }, store),
  restore: (store) => restore(store, otherBackup, 'replace'),
  merge: (store) => restore(store, otherBackup, PLAIN_MERGE),
  'vehicle deletion': (store) => deleteVehicle(store, 'car'),
  migration: (store) =>
    migrate(store, [
      ...MIGRATIONS,
      ['alter table Entry add column tag text', "update Entry set tag = 'new'"],
    ]),
  'return to a safety copy': async (store) =>
    returnToCopy(store, (await listSafetyCopies(store.db))[0]!),
};

describe.each([false, true])('when the device stays down: %s', (staysDown) => {
  test.each(Object.keys(OPERATIONS))('%s is all or nothing, whichever step fails', async (name) => {
    const sound = await failingAt(Infinity, false);
    const before = await contentsOf(sound.store);
    sound.state.isArmed = true;
    await OPERATIONS[name]!(sound.store);
    sound.state.isArmed = false;
    const after = await contentsOf(sound.store);
    expect(after).not.toEqual(before);

    for (let n = 1; n <= sound.state.count; n++) {
      const { store, state } = await failingAt(n, staysDown);
      state.isArmed = true;
      const hasWorked = await OPERATIONS[name]!(store).then(
        () => true,
        () => false,
      );
      state.isArmed = false;
      expect(hasWorked ? [after] : [before, after]).toContainEqual(await contentsOf(store));
      expect((await sql`pragma integrity_check`.execute(store.db)).rows).toEqual([
        { integrity_check: 'ok' },
      ]);
      expect((await sql`pragma foreign_key_check`.execute(store.db)).rows).toEqual([]);
      for (const copy of await listSafetyCopies(store.db))
        for (const file of [copy.dump, ...copy.files]) await store.files.read(file);
    }
  });
});
