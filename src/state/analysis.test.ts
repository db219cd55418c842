import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { anEntry, aVehicle } from '@test/records';
import { openTestStore } from '@test/store';
import type { Store } from '@/data/store';
import { analysisQuery, digestQuery } from './analysis';

const [long, short] = [aVehicle(), aVehicle({ id: 'van' })];
const Entry = Array.from({ length: 20_001 }, (_, dateTime) => anEntry({ dateTime }));
const client = new QueryClient({ defaultOptions: { queries: { staleTime: Infinity } } });
let store: Store;

beforeAll(async () => {
  store = await openTestStore({ Vehicle: [long, short], Entry });
});
afterEach(() => client.clear());

const count = (vehicle = long) =>
  client.fetchQuery(digestQuery(store, vehicle, 'count', ({ log }) => log.length));
const isKept = (vehicle = long) =>
  client.getQueryData(analysisQuery(store, vehicle).queryKey) !== undefined;

test('a digest leaves a short log in memory, and not a long one', async () => {
  expect([await count(long), await count(short)]).toEqual([20_001, 0]);
  expect([isKept(long), isKept(short)]).toEqual([false, true]);
});

test('a long log stays while a screen shows it', async () => {
  const close = new QueryObserver(client, analysisQuery(store, long)).subscribe(() => undefined);
  await count();
  expect(isKept()).toBe(true);
  close();
});
