import { aVehicle } from '@test/records';
import { openTestStore, type TestStore } from '@test/store';
import { dateOrderOf } from '@/formats/import/dates';
import { proposeMapping, proposeUnits } from '@/formats/import/mapping';
import { readTable } from '@/formats/import/table';
import { planImport, storeImport } from './import';

async function importText(text: string, encoding: BufferEncoding = 'utf8', into?: TestStore) {
  const store = into ?? (await openTestStore({ Vehicle: [aVehicle()] }));
  const table = readTable(Buffer.from(text, encoding));
  const choices = {
    mapping: proposeMapping(table),
    distanceUnit: 'km',
    volumeUnit: 'l',
    dateOrder: 'dmy',
  } as const;
  const plan = await planImport(store.db, table, choices, aVehicle());
  await storeImport(store, plan);
  return { ...plan, store };
}

test.each<[string, BufferEncoding]>([
  ['Date,Odometer,Litres,Total,Note\n2026-03-01,10500,40.5,72.86,Süd', 'utf8'],
  [
    'Mein Auto\r\n\r\nDATUM;KM-STAND;MENGE;KOSTEN;NOTIZ\r\n01.03.2026;10.500;40,5 l;72,86;Süd\r\n;;;;',
    'latin1',
  ],
  [
    '\uFEFFDatum\tKilometerstand\tLiter\tPreis/l\tBemerkung\r1.3.26\t10500\t40,5\t1,799 €\tSüd',
    'utf16le',
  ],
])('reads %j', async (text, encoding) => {
  const { entries, skipped } = await importText(text, encoding);
  expect(skipped).toEqual([]);
  expect(entries).toMatchObject([
    {
      type: 'fuel',
      dateTime: Date.UTC(2026, 2, 1, 11),
      odometerKm: 10_500_000,
      quantity: 40_500,
      totalCost: 7286,
      fullFill: true,
      note: 'Süd',
    },
  ]);
});

test('the values tell a unit price from a total, and a partial column is no full one', async () => {
  const { entries } = await importText(
    'date,litres,price,partial\n2026-01-01,40,1.50,0\n2026-01-09,20,1.55,1\n2026-01-19,30,1.60,0',
  );
  expect(entries.map(({ totalCost, fullFill }) => [totalCost, fullFill])).toEqual([
    [6000, true],
    [3100, false],
    [4800, true],
  ]);
});

test('two equal parking fees both survive, and importing twice adds nothing', async () => {
  const text = 'date,type,cost\n2026-01-01,parking,2\n2026-01-01,parking,2';
  const first = await importText(text);
  expect(first.entries).toHaveLength(2);
  expect((await importText(text, 'utf8', first.store)).skipped).toEqual([
    { line: 2, reason: 'duplicate' },
    { line: 3, reason: 'duplicate' },
  ]);
});

test('dates that fit both orders leave the question open', () => {
  expect(dateOrderOf(['03/04/2026', '05/06/2026'])).toBeNull();
  expect(dateOrderOf(['03/04/2026', '05/26/2026'])).toBe('mdy');
});

test('units named in the header win over the usual ones', () => {
  const table = readTable(Buffer.from('Date,Odometer (mi),Gallons\n2026-01-01,100,10'));
  expect(
    proposeUnits(table, proposeMapping(table), { distanceUnit: 'km', volumeUnit: 'l' }),
  ).toEqual({ distanceUnit: 'mi', volumeUnit: 'usgal' });
});

test.each(['1. März 2026', '"Mar 1, 2026"', '01-Mar-2026', '46082'])(
  'reads the date %s',
  async (date) => {
    const { entries } = await importText(`Date,Litres,Total,Full\n${date},40,72,`);
    expect(entries).toMatchObject([{ dateTime: Date.UTC(2026, 2, 1, 11), fullFill: true }]);
  },
);
