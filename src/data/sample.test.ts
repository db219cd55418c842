import { aReminder } from '@test/records';
import { openTestStore } from '@test/store';
import { sampleHousehold } from '@/domain/sampleHousehold';
import { saveReminder } from './reminders';
import { addSample, isSampleChanged } from './sample';
import { saveVehicle } from './vehicles';

const NAMES = { diesel: 'A', electric: 'B', home: 'C', public: 'D', inspection: 'E', oil: 'F' };

test.each(['name', 'reminder'])('an own %s makes the example worth a question', async (change) => {
  const store = await openTestStore();
  const rows = sampleHousehold(store.now(), NAMES);
  const vehicle = rows.Vehicle[0]!;
  await addSample(store, rows);
  expect(await isSampleChanged(store.db)).toBe(false);
  if (change === 'name') await saveVehicle(store, { ...vehicle, name: 'Mine' });
  else await saveReminder(store, aReminder({ vehicleId: vehicle.id }));
  expect(await isSampleChanged(store.db)).toBe(true);
});
