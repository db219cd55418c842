import { anEntry, aVehicle } from '@test/records';
import { openTestStore } from '@test/store';
import { readTimelinePage } from './timeline';

const NOTES = ['Ölhafen', 'Olhafen', '5% off', '5x off', 'a_b', 'Straße 🚗 Süd', 'why? *'];

test.each([
  ['öLH', ['Ölhafen']],
  ['HAFEN', ['Olhafen', 'Ölhafen']],
  ['5%', ['5% off']],
  ['_', ['a_b']],
  ['ße 🚗 sÜ', ['Straße 🚗 Süd']],
  ['? *', ['why? *']],
  ['STRASSE', ['Straße 🚗 Süd']],
  ['ßü', []],
  ['zebra', []],
])('a search for "%s" ignores case and takes each sign as written', async (search, found) => {
  const Entry = NOTES.map((note) => anEntry({ note }));
  const { db } = await openTestStore({ Vehicle: [aVehicle()], Entry });
  const filter = { vehicleId: 'car', types: [], search, namedTypes: [] };
  const { entries } = await readTimelinePage(db, filter, 0);
  expect(entries.map(({ note }) => note).sort()).toEqual(found);
});
