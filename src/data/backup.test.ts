import { backUp, bytesOf, contentsOf, HOUSEHOLD, openHousehold, restore } from '@test/household';
import { importFile } from '@test/importing';
import { anEntry, aTariff, aVehicle } from '@test/records';
import { openTestStore } from '@test/store';
import { PLAIN_MERGE } from '@/domain/merge/merge';
import { regionalSettings } from '@/domain/settings';
import { DAY } from '@/domain/time';
import { BackupRefusal } from '@/formats/backup/refusal';
import { isBackupDue, lastBackupAt } from './backupNeed';
import { csvDocument } from './csvExport';
import { saveEntry } from './entries';
import { MIGRATIONS, migrate, NewerDatabaseError } from './migrations/migrate';
import { CurrencyMismatch } from './restore';
import { returnToCopy } from './returnToCopy';
import { deleteSafetyCopies, listSafetyCopies } from './safetyCopies';
import { changeSettings } from './settings';

test('a restore into a clean install gives equal rows and identical files', async () => {
  const [old, clean] = [await openHousehold(), await openTestStore()];
  const backup = await backUp(old);
  const json = JSON.parse(backup.toString());
  expect(json).toMatchObject({
    version: 1,
    tables: { Entry: { 0: { totalCost: 37.73, quantity: 25.125 } } },
  });
  await restore(
    clean,
    Buffer.from(`\uFEFF${JSON.stringify(json, null, 2).replaceAll('\n', '\r\n')}`),
    'replace',
  );
  expect(await contentsOf(clean)).toEqual(await contentsOf(old));
  expect(
    (await clean.files.list())
      .map(({ name }) => name)
      .sort((a, b) => a.slice(-3).localeCompare(b.slice(-3))),
  ).toEqual([expect.stringMatching(/^[\w-]{36}\.jpg$/), expect.stringMatching(/^[\w-]{36}\.pdf$/)]);
});

test('a backup of notes with invisible characters can be restored', async () => {
  const Entry = ['a\uFEFFb', 'a\u2028\u001Fb', 'a\n\uFEFF[b]'].map((note) => anEntry({ note }));
  const [old, clean] = [
    await openTestStore({ Vehicle: [aVehicle()], Entry }),
    await openTestStore(),
  ];
  await restore(clean, await backUp(old), 'replace');
  expect((await contentsOf(clean)).Entry).toEqual(Entry);
});

test('a backup without files keeps the files that are here, and adds no row without one', async () => {
  const [old, clean] = [await openHousehold(), await openTestStore()];
  const before = await contentsOf(old);
  const small = await backUp(old, false);
  for (const store of [old, clean]) await restore(store, small, 'replace');
  expect([await contentsOf(old), await contentsOf(clean)]).toEqual([
    before,
    { ...before, VehiclePhoto: [], Receipt: [] },
  ]);
});

test.each<[string, (text: string) => string]>([
  ['newer', (text) => text.replace('"version":1', '"version":2')],
  ['truncated', (text) => text.slice(0, -200)],
  ['damaged', (text) => text.replace('37.73', '37.74')],
  ['foreign', () => '{"version":1,"tables":{}}'],
  ['foreign', () => 'Date,Total\n'],
  ['foreign', () => ''],
  ['tooDeep', (text) => text.replace('"tables"', `"x":${'['.repeat(20)}`)],
])('a %s file is refused and changes nothing', async (reason, spoil) => {
  const store = await openHousehold();
  const before = await contentsOf(store);
  await expect(
    restore(store, Buffer.from(spoil((await backUp(store)).toString())), 'replace'),
  ).rejects.toMatchObject({ reason });
  expect([await contentsOf(store), await listSafetyCopies(store.db)]).toEqual([before, []]);
});

test('a backup damaged at any byte is restored exactly or refused', async () => {
  const old = await openHousehold();
  const [backup, wanted] = [await backUp(old), await contentsOf(old)];
  let clean = await openTestStore();
  for (let at = 0; at < backup.length; at++) {
    const damaged = Buffer.from(backup);
    damaged[at]! ^= 1 << (at % 8);
    const refusal = await restore(clean, damaged, 'replace').catch((error) => error);
    if (refusal) expect(refusal).toBeInstanceOf(BackupRefusal);
    else {
      expect(await contentsOf(clean)).toEqual(wanted);
      clean = await openTestStore();
    }
  }
});

test('logs in different currencies are not merged', async () => {
  const other = await openTestStore({ Vehicle: [aVehicle({ id: 'other' })] });
  await changeSettings(other, { currency: 'CHF' });
  await expect(
    restore(other, await backUp(await openHousehold()), PLAIN_MERGE),
  ).rejects.toBeInstanceOf(CurrencyMismatch);
});

test('a safety copy brings back rows and files, three are kept, and deleting them frees their files', async () => {
  const store = await openHousehold();
  const before = await contentsOf(store);
  const other = await backUp(await openTestStore({ Vehicle: [aVehicle({ id: 'other' })] }));
  await restore(store, other, 'replace');
  await returnToCopy(store, (await listSafetyCopies(store.db))[0]!);
  expect(await contentsOf(store)).toEqual(before);

  for (let round = 0; round < 3; round++) await restore(store, other, 'replace');
  expect(await listSafetyCopies(store.db)).toHaveLength(3);
  await deleteSafetyCopies(store);
  expect(await store.files.list()).toEqual([]);
});

test.each([2000, 4001])(
  'a backup and a safety copy hold all pages of %i entries',
  async (length) => {
    const Entry = Array.from({ length }, (_, index) => anEntry({ note: `Süd ${index}` }));
    const store = await openTestStore({ Vehicle: [aVehicle()], Entry });
    const [before, backup] = [await contentsOf(store), await backUp(store)];
    await restore(store, await backUp(await openTestStore()), 'replace');
    await returnToCopy(store, (await listSafetyCopies(store.db))[0]!);
    expect(await contentsOf(store)).toEqual(before);

    const clean = await openTestStore();
    await restore(clean, backup, 'replace');
    expect(await contentsOf(clean)).toEqual(before);
  },
);

test('a migration takes a copy that the new version can restore, and an older app refuses the result', async () => {
  const store = await openHousehold();
  const next = [
    ...MIGRATIONS,
    ["alter table Tariff add column colour text not null default 'blue'"],
  ];
  await migrate(store, next);
  await store.db.deleteFrom('Tariff').execute();
  await returnToCopy(store, (await listSafetyCopies(store.db))[0]!, next);
  expect((await contentsOf(store)).Tariff).toEqual([{ ...HOUSEHOLD.Tariff[0], colour: 'blue' }]);
  await expect(migrate(store)).rejects.toBeInstanceOf(NewerDatabaseError);
});

test.each([
  ['de', 'DE', ';37,73;'],
  ['en', 'US', ',37.73,'],
] as const)('a CSV export in %s imports back with no loss', async (language, region, total) => {
  const store = await openHousehold();
  const csv = await bytesOf(
    csvDocument(
      store,
      HOUSEHOLD.Vehicle,
      { language, currency: 'EUR', units: regionalSettings(region, 'EUR') },
      'log',
    ),
  );
  expect(csv.toString()).toMatch(new RegExp(`^\uFEFF.*${total}.*'-Ost.*'=1\\+1`, 's'));
  const { entries, vehicles } = await importFile(
    csv,
    {},
    await openTestStore({ Tariff: [aTariff()] }),
  );
  expect(entries).toMatchObject(
    HOUSEHOLD.Entry.map(
      ({ id, vehicleId, updatedAt, importedFrom, importId, importKey, recurringId, ...rest }) =>
        rest,
    ),
  );
  expect(vehicles).toMatchObject([{ name: HOUSEHOLD.Vehicle[0]!.name, powertrain: 'hybrid' }]);
});

test('a backup is due after a first import, many entries, or a long time', async () => {
  const store = await openTestStore({ Vehicle: [aVehicle()] });
  const isDue = () => isBackupDue(store.db, store.now());
  const answers = [await isDue()];
  await importFile('Date,Total\n2026-01-01,5', {}, store);
  answers.push(await isDue());
  await lastBackupAt.write(store.db, store.clock.now++);
  await saveEntry(store, anEntry());
  answers.push(await isDue(), await isBackupDue(store.db, store.now() + 91 * DAY));
  for (let count = 1; count < 25; count++) await saveEntry(store, anEntry());
  expect([...answers, await isDue()]).toEqual([false, true, false, true, true]);
});
