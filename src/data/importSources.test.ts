import { strToU8, zipSync } from 'fflate';
import { APP_EXPORTS } from '@test/appExports';
import { importFile } from '@test/importing';
import { anEntry, aVehicle } from '@test/records';
import { openTestStore } from '@test/store';

const EXPECTED: Record<
  keyof typeof APP_EXPORTS,
  [source: string, lines: string[], skipped?: string[]]
> = {
  fuelio: [
    'fuelio',
    [
      '2026-03-01 cng 40500 20.125 - F',
      '2026-03-02 insurance - - 410.5',
      '2026-03-03 tires - - -80',
      '2026-03-12 petrol 40800 9 16.2 M',
      '2026-03-20T08:10 cng 41000 21.5 27.95 F',
    ],
    ['template'],
  ],
  spritmonitor: [
    'spritmonitor',
    [
      '2026-03-01 diesel 8000 44.1 70.56 FM',
      '2026-03-14 diesel 8500 20.5 -',
      '2026-03-21 adblue 8900 9 11.7',
    ],
  ],
  spritmonitorCosts: [
    'spritmonitor',
    ['2026-02-05 service - - 139', '2026-02-06 other - - -45.5'],
    ['purchase'],
  ],
  drivvo: [
    'drivvo',
    [
      '2026-02-11T09:30 petrol 5400 30 45 F',
      '2026-02-11T09:30 lpg 5400 20 16',
      '2026-02-12T10:00 service - - 25',
      '2026-02-12T10:00 oil - - 25',
    ],
  ],
  fuelly: [
    'fuelly',
    ['2026-02-01 petrol 1609 18.927 - F', '2026-02-09 petrol 2092 37.854 34.59 M'],
  ],
  fuellyServices: ['fuelly', ['2026-01-20 wash 900 - 9'], ['purchase']],
  acar: [
    'acar',
    [
      '2026-02-03T07:45 petrol 16093 37.854 31',
      '2026-02-04 petrol 2100 5 7.5 F',
      '2026-02-05 insurance - - -1020.4',
    ],
  ],
  roadtrip: [
    'roadtrip',
    [
      '2026-02-03T08:05 petrol 700 38.5 65.45 FM',
      '2026-02-09 petrol 900 12 21',
      '2026-02-10 service 950 - -',
    ],
  ],
  lubelogger: ['lubelogger', ['2026-01-28 petrol 3000 30.5 52.1 F', '2026-02-06 petrol - 12 21 M']],
  lubeloggerTax: ['lubelogger', ['2026-01-15 tax - - 1104']],
  simplyauto: [
    'simplyauto',
    ['2026-02-04 petrol 700 20 35', '2026-02-05 oil 750 - 99', '2026-02-06 reading 800 - -'],
  ],
  evcc: ['evcc', ['2026-04-02T18:00 charge - 12.25 2.34']],
  tesla: ['tesla', ['2026-05-01T10:00 charge - 40 18', '2026-05-02T10:00 charge - 30 0']],
  wallbox: ['wallbox', ['2026-06-01T21:00 charge - 33.47 -']],
};

test.each(Object.keys(EXPECTED) as (keyof typeof EXPECTED)[])(
  'reads %s, and a second time adds nothing',
  async (name) => {
    const [source, lines, skipped = []] = EXPECTED[name];
    const first = await importFile(APP_EXPORTS[name]);
    expect([first.source.id, first.lines, first.skipped.map(({ reason }) => reason)]).toEqual([
      source,
      lines,
      skipped,
    ]);
    expect((await importFile(APP_EXPORTS[name], {}, first.store)).lines).toEqual(lines);
  },
);

test('the vehicle comes from the file, also from a zipped one', async () => {
  const { vehicles, entries, questions } = await importFile(
    zipSync({ 'vehicle-1-sync.csv': strToU8(APP_EXPORTS.fuelio) }),
  );
  expect(vehicles).toMatchObject([
    { name: 'Caddy', plate: 'KS-C 44', make: 'VW', fuelType: 'cng', tankL: 26_000 },
  ]);
  expect(entries.at(-1)).toMatchObject({ place: 'Kassel', unit: 'kg', unitPrice: 13_000 });
  expect(questions).toEqual({ currencies: [] });
});

test('details land where they belong', async () => {
  expect((await importFile(APP_EXPORTS.spritmonitor)).entries[1]!.note).toBe('18" Felgen,\nneu');
  expect((await importFile(APP_EXPORTS.spritmonitorCosts)).vehicles).toMatchObject([
    { purchasePrice: 1_850_000, acquired: '2026-01-02' },
  ]);
  expect((await importFile(APP_EXPORTS.evcc)).entries).toMatchObject([
    { socStart: 41, socEnd: 65, solarShare: 50, chargeKind: 'home', co2Kg: 2450 },
  ]);
  expect(JSON.stringify((await importFile(APP_EXPORTS.tesla)).entries)).not.toContain('Owner');
  expect((await importFile(APP_EXPORTS.roadtrip)).currency).toBe('CHF');
  expect((await importFile(APP_EXPORTS.fuelly)).questions).toEqual({
    currencies: [],
    volumeUnit: { choices: ['usgal', 'ukgal'], value: 'usgal' },
  });
  const acar = await importFile(APP_EXPORTS.acar);
  expect([acar.vehicles.map(({ name }) => name), acar.entries[2]!.note]).toEqual([
    ['Van', 'Scooter'],
    'Money back',
  ]);
});

test('a Spritmonitor file keeps its partial fills when its columns are rearranged', async () => {
  const reversed = APP_EXPORTS.spritmonitor
    .replace(/"18[^;]*/, '')
    .split('\n')
    .map((line) => line.split(';').reverse().join(';'));
  expect((await importFile(reversed.join('\n'))).lines).toEqual(EXPECTED.spritmonitor[1]);
});

test.each([
  [50_000, 'car'],
  [9_000, 'new'],
])('a file of another name, before a log that starts at %i km, goes to %s', async (km, target) => {
  const store = await openTestStore({
    Vehicle: [aVehicle()],
    Entry: [anEntry({ day: '2026-06-01', km })],
  });
  expect((await importFile(APP_EXPORTS.fuelio, {}, store)).shares).toMatchObject([{ target }]);
});

test.each([
  ['fuelio', /"(\d+)"/g, '"$1,00"'],
  ['spritmonitor', /(?<=;)(\d+)(?=;)/g, '$1,00'],
  ['spritmonitor', /(?<=;)(\d+)(?=;)/g, '$1E+00'],
  ['simplyauto', /(?<=,)(\d+)(?=,)/g, '$1.0'],
] as const)('the codes of %s mean the same once saved as decimals', async (name, code, saved) => {
  const resaved = APP_EXPORTS[name].replace(code, saved);
  expect(resaved).not.toBe(APP_EXPORTS[name]);
  expect((await importFile(resaved)).lines).toEqual((await importFile(APP_EXPORTS[name])).lines);
});
