import { type Fault, plant } from '@test/faults';
import { anEntry, aVehicle, fills } from '@test/records';
import { simulate } from '@test/simulator';
import { openTestStore, type TestStore } from '@test/store';
import { checkLog } from '@/domain/check/checkLog';
import type { Entry } from '@/domain/entry';
import { MINUTE } from '@/domain/time';
import { readAnalysis } from './log';
import { answerFinding, undoAnswer } from './logFixes';

const { vehicle, entries: sound } = simulate({ seed: 3, days: 400 });
const findingsIn = async ({ db }: TestStore) => checkLog(await readAnalysis(db, vehicle));

async function rowsOf({ db }: TestStore, table: 'Entry' | 'Receipt') {
  const rows = await db.selectFrom(table).selectAll().orderBy('id').execute();
  return rows.map(({ updatedAt, ...row }) => row);
}

describe.each<Fault>(['digit', 'missedFill', 'year', 'decimal', 'duplicate'])('%s', (fault) => {
  const { entries } = plant(fault, sound, { seed: 3, every: 30 });

  test.each(['fixed', 'confirmed'])('is gone once %s, and back after undo', async (answer) => {
    const store = await openTestStore({ Vehicle: [vehicle], Entry: entries });
    const before = await rowsOf(store, 'Entry');
    const [finding, ...others] = await findingsIn(store);
    expect(others).toEqual([]);

    const fix = answer === 'fixed' ? finding!.fixes[0]! : null;
    const undo = await answerFinding(store, finding!, fix);
    expect(await findingsIn(store)).toEqual([]);

    await undoAnswer(store, undo);
    expect(await rowsOf(store, 'Entry')).toEqual(before);
  });
});

test('merging a duplicate keeps its note and receipt, and undo hands them back', async () => {
  const fill = { km: 10_000, amount: 40, cost: 72 };
  const first = anEntry({ ...fill, id: 'a', note: 'Holiday' });
  const dateTime = first.dateTime + 9 * MINUTE;
  const second = anEntry({ ...fill, id: 'b', dateTime, note: 'Paid by card', place: 'Kassel' });
  const receipt = { id: 'r', entryId: 'b', filePath: 'r.jpg', mime: 'image/jpeg', updatedAt: 1 };
  const store = await openTestStore({
    Vehicle: [aVehicle()],
    Entry: [first, second],
    Receipt: [receipt],
  });
  const [finding] = await findingsIn(store);

  const undo = await answerFinding(store, finding!, finding!.fixes[0]!);
  expect(await rowsOf(store, 'Entry')).toMatchObject([
    { id: 'a', note: 'Holiday\nPaid by card', place: 'Kassel', totalCost: 7200 },
  ]);
  expect(await rowsOf(store, 'Receipt')).toMatchObject([{ id: 'r', entryId: 'a' }]);

  await undoAnswer(store, undo);
  expect(await rowsOf(store, 'Entry')).toMatchObject([{ note: 'Holiday' }, { id: 'b' }]);
  expect(await rowsOf(store, 'Receipt')).toMatchObject([{ id: 'r', entryId: 'b' }]);
});

test('a recorded replacement carries the distance across, until it is undone', async () => {
  const Entry = fills('119000 35 F; 119500 35 F; 120000 35 F; 300 35 F; 800 35 F');
  const store = await openTestStore({ Vehicle: [vehicle], Entry });
  const [finding] = await findingsIn(store);

  const undo = await answerFinding(store, finding!, finding!.fixes[0]!);
  const { log } = await readAnalysis(store.db, vehicle);
  expect(log.at(-1)).toMatchObject({ reading: 121_000_000, trusted: true });
  expect(await findingsIn(store)).toEqual([]);

  await undoAnswer(store, undo);
  expect(await rowsOf(store, 'Entry')).toHaveLength(5);
});

test('a corrected total brings the price and the foreign total along', async () => {
  const abroad = { foreignCurrency: 'CZK', foreignTotal: 1_575_000, exchangeRate: 40_000 };
  const Entry = fills('10000 35 F; 10500 35 F; 11000 35 F; 11500 35 F', { cost: 63 }).map(
    (entry, index): Entry =>
      index === 2 ? { ...entry, ...abroad, totalCost: 63_000, unitPrice: 180_000 } : entry,
  );
  const store = await openTestStore({ Vehicle: [vehicle], Entry });
  const [finding] = await findingsIn(store);
  await answerFinding(store, finding!, finding!.fixes[0]!);
  expect(await rowsOf(store, 'Entry')).toContainEqual(
    expect.objectContaining({ totalCost: 6300, unitPrice: 18_000, foreignTotal: 157_500 }),
  );
});
