import { backUp, contentsOf, openHousehold, restore } from '@test/household';
import { importFile } from '@test/importing';
import { Random } from '@test/random';
import { anEntry, aRecurringCost, aReminder, aTariff, aVehicle, fills } from '@test/records';
import { openTestStore, type TestStore } from '@test/store';
import { checkLog } from '@/domain/check/checkLog';
import { renamedAsIn } from '@/domain/merge/aliases';
import { changesBetween } from '@/domain/merge/changes';
import { type MergeChoices, PLAIN_MERGE } from '@/domain/merge/merge';
import { findTwins } from '@/domain/merge/twins';
import { deleteEntries, readReceipts, saveEntry } from './entries';
import { readAnalysis } from './log';
import { postInstalments } from './recurringCosts';
import { deleteReminder, saveReminder } from './reminders';
import { readSnapshot } from './snapshot';
import { storeFile } from './storedFiles';
import { deleteTariff, saveTariff } from './tariffs';
import { deleteVehicle, saveVehicle } from './vehicles';

const merge = async (from: TestStore, into: TestStore, choices: Partial<MergeChoices> = {}) =>
  restore(into, await backUp(from), { ...PLAIN_MERGE, ...choices });
const idsOf = async (store: TestStore) => (await contentsOf(store)).Entry!.map(({ id }) => id);

async function edit(store: TestStore, random: Random): Promise<void> {
  const rows = await readSnapshot(store.db);
  const any = <Row>(list: Row[]) => list[random.below(list.length)];
  const [vehicle, entry, reminder, tariff] = [
    any(rows.Vehicle),
    any(rows.Entry),
    any(rows.Reminder),
    any(rows.Tariff),
  ];
  const id = `${random.below(1e9)}`;
  // Clocks differ, tie and go back.
  store.clock.now += random.below(5) - 1;
  const receipt = async () => ({
    id,
    mime: 'image/jpeg',
    filePath: await storeFile(store, Uint8Array.of(random.below(256)), 'jpg'),
  });
  const steps = [
    () => saveVehicle(store, aVehicle({ id, name: id })),
    async () => vehicle && saveVehicle(store, { ...vehicle, plate: id }, [await receipt()]),
    () => vehicle && random.chance(0.4) && deleteVehicle(store, vehicle.id),
    () => vehicle && saveEntry(store, anEntry({ id, vehicleId: vehicle.id })),
    async () =>
      entry &&
      saveEntry(store, { ...entry, note: id }, [
        ...(await readReceipts(store.db, [entry.id])),
        await receipt(),
      ]),
    () => entry && vehicle && saveEntry(store, { ...entry, vehicleId: vehicle.id }),
    () => entry && deleteEntries(store, [entry.id]),
    () =>
      vehicle &&
      saveReminder(
        store,
        reminder ? { ...reminder, state: 'done' } : aReminder({ id, vehicleId: vehicle.id }),
      ),
    () => reminder && deleteReminder(store, reminder.id),
    () =>
      tariff && random.chance(0.5)
        ? deleteTariff(store, tariff.id)
        : saveTariff(store, aTariff({ id: tariff?.id ?? id, name: id })),
  ];
  await any(steps)!();
}

test.each(Array.from({ length: 25 }, (_, seed) => seed))(
  'random edits on two or three devices converge (seed %i)',
  async (seed) => {
    const random = new Random(seed);
    const devices = await Promise.all(
      Array.from({ length: 2 + (seed % 2) }, () => openHousehold()),
    );
    const any = () => devices[random.below(devices.length)]!;
    for (let step = 0; step < 40; step++)
      await (random.chance(0.15) ? merge(any(), any()) : edit(any(), random));

    const [hub, ...others] = devices.sort(() => random.next() - 0.5) as [TestStore, ...TestStore[]];
    for (let round = 0; round < others.length; round++) {
      for (const other of others) await merge(other, hub);
      for (const other of others) await merge(hub, other);
    }
    const settled = await contentsOf(hub);
    for (const other of others) {
      expect(await contentsOf(other)).toEqual(settled);
      await merge(other, hub);
    }
    expect(await contentsOf(hub)).toEqual(settled);
  },
);

test('a deleted vehicle with a newer entry elsewhere returns whole, but not for a posted instalment', async () => {
  const [here, there] = [await openHousehold(), await openHousehold()];
  await deleteVehicle(here, 'car');
  there.clock.now++;
  await saveEntry(there, anEntry({ id: 'late' }));
  await merge(there, here);
  await merge(here, there);
  expect(await contentsOf(here)).toEqual(await contentsOf(there));
  expect(await contentsOf(here)).toMatchObject({
    Entry: { length: 6 },
    Receipt: { length: 1 },
    VehiclePhoto: { length: 1 },
  });

  const rows = { Vehicle: [aVehicle()], RecurringCost: [aRecurringCost()] };
  const [deleting, posting] = [await openTestStore(rows), await openTestStore(rows)];
  await deleteVehicle(deleting, 'car');
  posting.clock.now = Date.UTC(2026, 11);
  await postInstalments(posting);
  await merge(deleting, posting);
  expect((await contentsOf(posting)).Vehicle).toEqual([]);
});

test.each([
  [{}, ['month', 'swap', 'tires']],
  [{ keepDeletedThere: true }, ['charge', 'month', 'swap', 'tires']],
  [{ bringBackDeletedHere: true }, ['fill', 'month', 'swap', 'tires']],
])('deletions under %j reach both devices', async (choices, ids) => {
  const [here, there] = [await openHousehold(), await openHousehold()];
  await deleteEntries(here, ['fill']);
  await deleteEntries(there, ['charge']);
  await merge(there, here, choices);
  await merge(here, there);
  expect([await idsOf(here), await idsOf(there)]).toEqual([ids, ids]);
});

test('one car made on two phones becomes one, and the log check questions what was typed twice', async () => {
  const [opening, second, third, fourth, fifth] = fills(
    '10000 35 F; 10500 35 F; 11000 35 F; 11500 35 F; 12000 35 F',
    { cost: 63 },
  );
  const here = await openTestStore({
    Vehicle: [aVehicle({ plate: 'KS-A 1' })],
    Tariff: [aTariff()],
    Entry: [opening!, second!, { ...fourth!, missedPrevious: true }, fifth!],
  });
  const there = await openTestStore({
    Vehicle: [aVehicle({ id: 'auto', name: 'Auto', plate: 'ks a1', tankL: 50_000 })],
    Tariff: [aTariff({ id: 'box', name: 'WALLBOX' })],
    Entry: [
      { ...second!, id: 'again', vehicleId: 'auto' },
      { ...third!, vehicleId: 'auto' },
    ],
  });
  const same = findTwins(await readSnapshot(here.db), await readSnapshot(there.db));
  await merge(there, here, { same });
  await merge(here, there);
  const merged = await contentsOf(here);
  expect(await contentsOf(there)).toEqual(merged);
  expect(merged).toMatchObject({
    Vehicle: [{ tankL: 50_000 }],
    Tariff: { length: 1 },
    Entry: { length: 6 },
  });
  expect(
    checkLog(await readAnalysis(here.db, merged.Vehicle![0])).map(({ cause }) => cause.is),
  ).toEqual(['twin', 'needlessMark']);
});

test('a file that both phones imported counts once, and keeps a receipt that one added', async () => {
  const file = 'Date,Odometer,Litres,Total\n2026-03-01,1000,40,70\n2026-03-09,1500,35,63\n';
  const parking = 'Date,Type,Total\n2026-03-02,parking,2\n2026-03-02,parking,2';
  const [one, other] = [await openTestStore(), await openTestStore()];
  for (const store of [one, other])
    for (const text of [file, parking]) await importFile(text, {}, store);
  const filePath = await storeFile(other, Uint8Array.of(1), 'jpg');
  for (const entry of (await readSnapshot(other.db)).Entry)
    await saveEntry(other, entry, [{ id: `for ${entry.id}`, mime: 'image/jpeg', filePath }]);
  const before = await readSnapshot(one.db);
  await merge(other, one, { same: findTwins(before, await readSnapshot(other.db)) });
  await merge(one, other);

  const after = await readSnapshot(one.db);
  expect(after.Entry.map(({ totalCost }) => totalCost).sort()).toEqual([200, 200, 6300, 7000]);
  expect(after.Receipt).toHaveLength(4);
  expect(await idsOf(other)).toEqual(await idsOf(one));
  const importsOf = (rows: typeof after) => rows.Entry.map(({ importId }) => importId).sort();
  expect(importsOf(after)).toEqual(importsOf(before));
  const preview = await changesBetween(await renamedAsIn(after, before), after);
  expect(preview.flatMap(({ deleted }) => deleted)).toEqual([]);
});
