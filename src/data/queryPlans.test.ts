import { anEntry, aVehicle } from '@test/records';
import { emptyConnection, openTestStore } from '@test/store';
import { DAY } from '@/domain/time';
import type { Connection } from '@/platform/database.types';
import { isBackupDue } from './backupNeed';
import { readLastRates, readNeighbours, readReceipts, saveEntry } from './entries';
import { readAnalysis } from './log';
import type { Store } from './store';
import { unpricedChargeIds } from './tariffs';
import { pageSizeAt, readTimelinePage, readUsedTypes, type TimelineFilter } from './timeline';

// Three at a time, so that equal times lie on the edges of pages.
const Entry = Array.from({ length: 9000 }, (_, index) =>
  anEntry({ type: index % 2 ? 'fuel' : 'parking', dateTime: Math.floor(index / 3) * DAY, cost: 5 }),
);
const all: TimelineFilter = { vehicleId: 'car', types: [], search: '', namedTypes: [] };
const seen = { plans: [] as string[], rows: 0 };
let store: Store;

beforeAll(async () => {
  const real = emptyConnection();
  const watched: Connection = {
    async execute(sql, parameters) {
      const { rows: steps } = await real.execute(`explain query plan ${sql}`, parameters);
      const result = await real.execute(sql, parameters);
      seen.plans.push(...steps.map(({ detail }) => String(detail)));
      seen.rows += result.rows.length;
      return result;
    },
  };
  store = await openTestStore({ Vehicle: [aVehicle()], Entry }, watched);
});
beforeEach(() => Object.assign(seen, { plans: [], rows: 0 }));

test.each<[string, () => Promise<unknown>]>([
  ['the Timeline', () => readTimelinePage(store.db, all, 0)],
  ['a chip', () => readTimelinePage(store.db, { ...all, types: ['parking'] }, 0)],
  ['the used types', () => readUsedTypes(store.db, 'car')],
  ['the neighbours of an entry', () => readNeighbours(store.db, Entry[500]!)],
  ['receipts', () => readReceipts(store.db, ['one'])],
  ['the last exchange rates', () => readLastRates(store.db)],
  ['charges without a price', () => unpricedChargeIds(store.db, 'car')],
  ['the backup prompt', () => isBackupDue(store.db, 0)],
  ['saving', () => saveEntry(store, Entry[0]!)],
])('%s neither scans nor sorts the whole log', async (_, action) => {
  await action();
  expect(seen.plans).toContainEqual(expect.stringMatching(/USING (COVERING )?INDEX/));
  const isWhole = (step: string) => /^SCAN (Entry|Receipt)(?!.*EntryAbroad)/.test(step);
  expect(seen.plans.filter(isWhole)).toEqual([]);
  expect(seen.rows).toBeLessThan(2 * pageSizeAt(0));
});

test('the Timeline comes in the order of its index', async () => {
  await readTimelinePage(store.db, all, 0);
  expect(seen.plans.join()).not.toContain('TEMP B-TREE FOR ORDER BY');
});

test('a log that is read in pages has each entry once', async () => {
  const { log } = await readAnalysis(store.db, aVehicle());
  expect(log.map(({ entry }) => entry.id).sort()).toEqual(Entry.map(({ id }) => id).sort());
});
