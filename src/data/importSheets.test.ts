import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { APP_EXPORTS } from '@test/appExports';
import { importFile } from '@test/importing';
import { anEntry, aVehicle } from '@test/records';
import { openTestStore } from '@test/store';
import { workbook } from '@test/workbook';
import { undoImport } from './import';
import { readSnapshot } from './snapshot';
import { fraction } from '@/domain/exact';
import { Refusal } from '@/formats/import/refusal';
import { readSheets } from '@/formats/import/text/sheets';

const linesOf = async (...args: Parameters<typeof importFile>) => (await importFile(...args)).lines;
const TWO_FILLS = ['2026-03-14 petrol 10500 40.5 72.86 F', '2026-03-28 petrol 11100 30 54 F'];

test.each([
  ['no header', '2026-03-14,10500,40.5,1.799,72.86\n2026-03-28,11100,30,1.8,54'],
  [
    'headers that mean nothing',
    'A;B;C;D;E\n14.03.26;72,86;1,799;40,5;10.500\n28.03.26;54;1,80;30;11.100',
  ],
  [
    'units in cells',
    'Date\tOdo\tFuel\tPaid\n3/14/26\t10,500 km\t40.5 l\t€72.86\n3/28/26\t11,100 km\t30 l\t€ 54.00',
  ],
  [
    'pence and no total',
    'Date,Mileage,Litres,PPL\n14/03/2026,10500,40.5,179.9\n28/03/2026,11100,30,180',
  ],
  [
    'a unit price called Price',
    'Date,km,Litres,Price\n2026-03-14,10500,40.5,1.799\n2026-03-28,11100,30,1.80',
  ],
  ['split dates', 'Tag;Monat;Jahr;km;l;€\n14;März;2026;10500;40,5;72,86\n28;3;26;11100;30;54,-'],
  [
    'rows quoted whole',
    '"Date,Odometer,Litres,Total"\n"2026-03-14,10500,40.5,""72.86"""\n"2026-03-28,11100,30,54"',
  ],
  [
    'a stray quote',
    'Date,Odometer,Litres,Total,Note\n2026-03-14,10500,40.5,72.86,"open\n2026-03-28,11100,30,54,',
  ],
  [
    'French headers',
    'Date;Compteur;Quantité;Montant\n14/03/2026;10 500;40,5;72,86\n28/03/2026;11 100;30;54',
  ],
])('reads a sheet with %s', async (_, text) => expect(await linesOf(text)).toEqual(TWO_FILLS));

test.each([
  '14. März 2026',
  '"Sat, Mar 14th, 2026"',
  '14-Mar-26',
  '46095',
  '20260314',
  '14-03-2026',
  '2026/3/14',
  '3/14/26 12:00:00 PM CST',
  '14.03.26-12:00',
  '2026-03-14T12:00:00.000+0100',
])('reads the date %s', async (date) =>
  expect(await linesOf(`Date,Litres,Total\n${date},40,72`)).toEqual([
    '2026-03-14 petrol - 40 72 F',
  ]),
);

test('a workbook is read sheet by sheet', async () => {
  const head = ['Datum', 'km-Stand', 'Liter', 'Betrag'];
  const read = await importFile(
    workbook({
      März: [
        ['Tankbuch'],
        head,
        [new Date('2026-03-14'), 10_500, 40.5, 72.8595],
        ['Summe', '', 40.5, 72.86],
      ],
      Später: [head, [new Date('2026-03-28'), 11_100, 30, 54.001]],
      Notizen: [['Nichts']],
    }),
  );
  expect([read.lines, read.skipped]).toEqual([
    TWO_FILLS,
    [{ sheet: 'März', line: 4, reason: 'sum' }],
  ]);
});

test('a workbook that is parsed in many slices loses no cell at their edges', async () => {
  const rows = Array.from({ length: 6000 }, (_, row) => [
    new Date(Date.UTC(2000, 0, 1 + row)),
    row + 1.25,
    `Süd &amp; Nord ${row}`,
  ]);
  const head = ['Date', 'Total', 'Note'];
  const { entries } = await importFile(
    workbook({ One: [head, ...rows.slice(0, 3000)], Two: [head, ...rows.slice(3000)] }),
  );
  expect(entries.map(({ totalCost, note }) => [totalCost, note])).toEqual(
    rows.map((_, row) => [row * 100 + 125, `Süd & Nord ${row}`]),
  );
});

test('a workbook with broken XML is refused as damaged', async () => {
  await expect(importFile(workbook({ One: [['</c>']], Two: [['Date']] }))).rejects.toMatchObject({
    reason: 'damaged',
  });
});

test('dates that fit two orders are asked about, unless the odometer tells', async () => {
  const open = await importFile('Date,Total\n03/04/2026,5\n05/06/2026,6');
  expect([open.lacks, open.questions.dateOrder?.choices, open.entries]).toEqual([
    'dateOrder',
    ['dmy', 'mdy'],
    [],
  ]);
  const told = await linesOf(
    'Date,Odometer,Total\n01/11/2026,100,5\n02/07/2026,200,5\n03/02/2026,300,5',
  );
  expect(told.map((line) => line.slice(0, 10))).toEqual(['2026-01-11', '2026-02-07', '2026-03-02']);
  expect(await linesOf('Date,Total\n190528,5\n190631,5\n190730,6')).toEqual([
    '2019-05-28 other - - 5',
    '2019-07-30 other - - 6',
  ]);
});

test('trips are counted back from the latest reading, and match again under another', async () => {
  const text =
    'Date,Trip,Litres,Total\n2026-01-01,400,30,50\n2026-01-11,500,35,60\n2026-01-21,450,31,55';
  const { entries, store } = await importFile(text, { latestReading: fraction(20_000) });
  expect(entries.map(({ odometerKm }) => odometerKm)).toEqual([19_050_000, 19_550_000, 20_000_000]);
  expect((await importFile(text, {}, store)).entries).toHaveLength(3);
});

test('a second currency needs a rate, and keeps both amounts', async () => {
  const text =
    'Date,Litres,Total,Currency\n2026-01-01,30,50,EUR\n2026-01-05,30,50,EUR\n2026-01-11,35,70,CHF';
  expect(await importFile(text)).toMatchObject({
    lacks: 'rate',
    questions: { currencies: ['CHF'] },
  });
  expect((await importFile(text, { rates: { CHF: fraction(105, 100) } })).entries[2]).toMatchObject(
    { totalCost: 7350, foreignTotal: 7000, foreignCurrency: 'CHF' },
  );
});

test('every row is imported or listed with its line', async () => {
  const { skipped, lines } = await importFile(
    'Date,Type,Litres,Total,Full,SoC start,SoC end\n2026-01-01,Parking,,2,,,\n2026-01-01,Parking,,2,,,\n\n2026-02-30,,9,9,y,,\n2026-01-02,,lots,9,y,,\n2026-01-03,,9,9,maybe,,\n2026-01-04,,-9,9,y,,\n2026-01-05,,,,,,\n2026-01-06,,9,9,y,,,x\n2026-01-07,Charging,20,6,,20,120',
  );
  expect(lines).toHaveLength(2);
  expect(skipped.map(({ line, reason }) => `${line} ${reason}`)).toEqual([
    '5 date',
    '6 number',
    '7 flag',
    '8 limit',
    '9 noValues',
    '10 extraCells',
    '11 limit',
  ]);
});

test('undoing an import leaves the log as it was', async () => {
  const store = await openTestStore({ Vehicle: [aVehicle()], Entry: [anEntry({ cost: 9 })] });
  const before = await readSnapshot(store.db);
  for (const text of [APP_EXPORTS.spritmonitorCosts, APP_EXPORTS.acar])
    await undoImport(store, (await importFile(text, { rates: { USD: fraction(1) } }, store)).past!);
  const after = await readSnapshot(store.db);
  expect([after.Entry, after.Vehicle]).toEqual([
    before.Entry,
    [{ ...before.Vehicle[0], updatedAt: expect.any(Number) }],
  ]);
});

test('past a limit the file is refused, also when it is zipped', async () => {
  const rows = (count: number) => `Date,Total\n${'2026-01-01,1\n'.repeat(count)}`;
  await expect(importFile(rows(250_001))).rejects.toMatchObject({ reason: 'tooManyRows' });
  await expect(
    importFile(zipSync({ 'log.csv': new Uint8Array(50_000_001) }, { level: 1 })),
  ).rejects.toMatchObject({ reason: 'tooLarge' });
});

test('a zip file that was cut off, changed or understates a size is refused', async () => {
  const log = strToU8('Date,Total\n2026-01-01,71.5\n');
  const zip = () =>
    Buffer.from(zipSync({ 'log.csv': log, 'empty.txt': log.slice(0, 0) }, { level: 0 }));
  expect((await importFile(zip())).entries).toMatchObject([{ totalCost: 7150 }]);
  const [changed, understated] = [zip(), zip()];
  changed.write('72.5', changed.indexOf('71.5'));
  understated.writeUInt32LE(5, understated.indexOf('PK\x01\x02') + 24);
  for (const bytes of [zip().subarray(0, -30), changed, understated])
    await expect(importFile(bytes)).rejects.toMatchObject({ reason: 'damaged' });
});

test('a long workbook is read in many steps, its progress only rises, and no letter is split', async () => {
  const note = 'ö€😀'.repeat(40);
  const rows = Array.from({ length: 2000 }, (_, index) => [index, note]);
  const shares: number[] = [];
  const sheets = await readSheets(workbook({ A: rows, B: rows }), async (share) => {
    shares.push(share);
  });
  expect(sheets.map((sheet) => sheet.rows.map(({ cells }) => cells))).toEqual(
    Array(2).fill(rows.map((cells) => cells.map(String))),
  );
  expect(shares.filter((share) => share < 0.1).length).toBeGreaterThan(20);
  expect(shares).toEqual([...shares].sort((a, b) => a - b));
});

test('a log gives the same entries in any dialect', async () => {
  const fill = fc.record({
    trip: fc.integer({ min: 300, max: 900 }),
    amount: fc.integer({ min: 1500, max: 6000 }),
    cents: fc.integer({ min: 3000, max: 150_000 }),
    isFull: fc.boolean(),
    note: fc.constantFrom('', 'Süd; "Ost", 5 €', 'zwei\nZeilen'),
  });
  const dialect = fc.record({
    delimiter: fc.constantFrom(',', ';', '\t', '|'),
    lineEnd: fc.constantFrom('\n', '\r\n', '\r'),
    locale: fc.constantFrom('de', 'en', 'fr', 'de-CH'),
    date: fc.constantFrom('Y-M-D', 'D.M.Y', 'M/D/Y', 'D/M/Y', 'D-M-Y'),
    flags: fc.constantFrom(['no', 'yes'], ['nein', 'Ja'], ['', 'x'], ['FALSE', 'TRUE']),
    headers: fc.constantFrom(
      'Date Odometer Litres Total Full Note',
      'DATUM KM-STAND MENGE KOSTEN VOLL BEMERKUNG',
    ),
    order: fc.shuffledSubarray([0, 1, 2, 3, 4, 5], { minLength: 6 }),
    title: fc.constantFrom('', 'My car, 2026\n\n'),
    encoding: fc.constantFrom<BufferEncoding>('utf8', 'utf16le'),
    isNewestFirst: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(fill, { minLength: 2, maxLength: 12 }),
      dialect,
      async (drawn, how) => {
        let km = 9000;
        const log = drawn.map((one, index) => ({
          ...one,
          isFull: one.isFull || index === 0,
          km: (km += one.trip),
          day: String(13 + index),
        }));
        const number = (value: number, decimals: number) =>
          value.toLocaleString(how.locale, { minimumFractionDigits: decimals });
        const rows = log.map(({ day, km: reading, amount, cents, isFull, note }) => [
          how.date.replace('Y', '2026').replace('M', '03').replace('D', day),
          number(reading, 0),
          number(amount / 100, 2),
          number(cents / 100, 2),
          how.flags[Number(isFull)]!,
          note,
        ]);
        const quoted = (cell: string) =>
          /["\n]/.test(cell) || cell.includes(how.delimiter)
            ? `"${cell.replaceAll('"', '""')}"`
            : cell;
        const table = [how.headers.split(' '), ...(how.isNewestFirst ? rows.reverse() : rows)].map(
          (cells) => how.order.map((column) => quoted(cells[column]!)).join(how.delimiter),
        );
        const { entries } = await importFile(
          Buffer.from(
            `\uFEFF${how.title}${table.join('\n')}`.replaceAll('\n', how.lineEnd),
            how.encoding,
          ),
        );
        expect(entries).toMatchObject(
          log.map(({ day, km: reading, amount, cents, isFull, note }) => ({
            dateTime: Date.parse(`2026-03-${day}T11:00Z`),
            odometerKm: reading * 1000,
            quantity: amount * 10,
            totalCost: cents,
            fullFill: isFull,
            note: note || null,
          })),
        );
      },
    ),
    { seed: 1, numRuns: 150 },
  );
});

test('a damaged file is read or refused, and never throws anything else', async () => {
  const files = [
    ...Object.values(APP_EXPORTS).map((text) => Buffer.from(text)),
    workbook({
      Log: [
        ['Date', 'Total'],
        [new Date(0), 5],
      ],
    }),
  ];
  const damage = fc.array(
    fc.tuple(fc.nat(), fc.oneof(fc.nat(255), fc.constantFrom(10, 34, 44, 45, 57, 59))),
    { maxLength: 12 },
  );
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...files), damage, fc.nat(200), async (file, changes, cut) => {
      const bytes = Uint8Array.from(file).slice(0, Math.max(1, file.length - cut));
      for (const [at, byte] of changes) bytes[at % bytes.length] = byte;
      await importFile(bytes).catch((error) => expect(error).toBeInstanceOf(Refusal));
    }),
    { seed: 2, numRuns: 400 },
  );
});

test('an umlaut that first comes late in a long Windows file is read', async () => {
  const early = Array.from({ length: 300 }, (_, row) => `01.03.2026;${row + 1};${'a'.repeat(999)}`);
  const text = ['Datum;Kosten;Notiz', ...early, '02.03.2026;5 \x80;Süd \x80'].join('\n');
  expect((await importFile(Buffer.from(text, 'latin1'))).entries.at(-1)).toMatchObject({
    totalCost: 500,
    note: 'Süd €',
  });
});

test.each<[string, string[], string[]]>([
  [
    'litres beside kWh',
    [
      'Datum;km-Stand;kWh;Liter;Betrag',
      '1.3.26;1000;;30;54',
      '3.3.26;1050;10;;3',
      '20.3.26;2000;90;31;56',
    ],
    ['petrol 1000 30 54 F', 'charge 1050 10 3', 'petrol 2000 31 56 F', 'charge 2000 90 -'],
  ],
  [
    'a price and a cost for each energy',
    [
      'Datum;km-Stand;Liter;€/l;kWh;€/kWh;Benzinkosten;Stromkosten',
      '1.3.26;1000;30;1,8;10;0,3;54;3',
    ],
    ['petrol 1000 30 54 F', 'charge 1000 10 3'],
  ],
  [
    'a column for each kind of cost',
    ['Datum;km-Stand;Diesel;Steuer;Werkstatt', '1.3.26;1000;95,00;;', '3.3.26;;;120;380,50'],
    ['diesel 1000 - 95 F', 'tax - - 120', 'service - - 380.5'],
  ],
  [
    'kinds of cost and their sum',
    ['Date,Odometer,Litres,Fuel,Car wash,Total', '2026-03-01,1000,30,54,8,62'],
    ['petrol 1000 30 54 F', 'wash 1000 - 8'],
  ],
  [
    'a tax and a fee within the total',
    [
      'Date,Odometer,Litres,Tax,Service charge,Tyre pressure,Total',
      '2026-03-01,1000,30,9,1,2.4,54',
    ],
    ['petrol 1000 30 54 F'],
  ],
  [
    'an old and a new reading, net and gross',
    ['Datum;km alt;km neu;Liter;Betrag netto;Betrag brutto', '1.3.26;500;1000;40;60,50;72'],
    ['petrol 1000 40 72 F'],
  ],
  [
    'pieces in the quantity column',
    [
      'date,quantity,cost,type',
      '2026-03-01,40,72,Gas',
      '2026-03-02,2,30,Wipers',
      '2026-03-09,35,70,V-Power',
    ],
    ['petrol - 40 72 F', 'other - - 30', 'petrol - 35 70 F'],
  ],
  [
    'an unreadable fill, newest first',
    [
      'Datum;km-Stand;Liter;Betrag',
      '12.4.26;2000;35;63',
      '31.2.26;1500;35;63',
      '15.2.26;1000;35;63',
    ],
    ['petrol 1000 35 63 F', 'petrol 2000 35 63 FM'],
  ],
  [
    'another cost beside the fill’s',
    ['Datum;Liter;Betrag;Wäsche', '1.3.26;40;72;8'],
    ['petrol - 40 72 F', 'wash - - 8'],
  ],
  [
    'only costs',
    ['Date,Gas,Parking/Tolls,Car Payment', '2026-03-01,134.80,20,350'],
    ['petrol - - 134.8 F', 'parking - - 20', 'finance - - 350'],
  ],
  [
    'the parts of one invoice',
    ['Date,Service,Parts,Labor,Tax,Total', '2026-03-01,Brakes,80,100,14,194'],
    ['service - - 194'],
  ],
  [
    'two fuels',
    ['Datum;LPG Liter;LPG €;Benzin Liter;Benzin €', '1.3.26;38;39;20;35'],
    ['lpg - 38 39 F', 'petrol - 20 35 F'],
  ],
  [
    'the fuel as its quantity’s header',
    ['Datum;Diesel;Betrag', '1.3.26;40;66'],
    ['diesel - 40 66 F'],
  ],
  [
    'a price that names its unit',
    ['Datum;kWh-Preis;kWh;Kosten', '1.3.26;0,3;40;12'],
    ['charge - 40 12'],
  ],
  [
    'a meter and a running total',
    [
      'Datum;Zählerstand;Verbrauch kWh;Betrag;Gesamt',
      '1.3.26;1240;40;12;12',
      '2.3.26;1270;30;9;21',
      '3.3.26;1290;20;6;27',
    ],
    ['charge - 40 12', 'charge - 30 9', 'charge - 20 6'],
  ],
  [
    'negative amounts and a dated subtotal',
    [
      'Datum;km-Stand;Liter;Betrag',
      '1.3.26;1000;40;-72',
      '9.3.26;1500;35;-63',
      '31.3.26;;75;-135',
      '2.4.26;2000;30;-54',
    ],
    ['petrol 1000 40 72 F', 'petrol 1500 35 63 F', 'petrol 2000 30 54 F'],
  ],
  [
    'type words that hold another',
    [
      'Datum;Art;kWh;Kosten',
      '1.3.26;Parkhaus;8;4',
      '2.3.26;Ladekabel;;199',
      '3.3.26;Congestion charge;;15',
    ],
    ['charge - 8 4', 'other - - 199', 'toll - - 15'],
  ],
])('a sheet with %s', async (_, sheet, expected) => {
  const { lines } = await importFile(sheet.join('\n'));
  expect(lines.map((line) => line.slice('2026-03-01 '.length))).toEqual(expected);
});

test('percent cells of a workbook are percentages', async () => {
  const head = ['Datum', 'kWh', 'SoC Start', 'SoC Ende', 'Solar'];
  const { entries } = await importFile(
    workbook({ Log: [head, [new Date('2026-03-01'), 30, 0.3, 1, 0.5]] }),
  );
  expect(entries).toMatchObject([{ socStart: 30, socEnd: 100, solarShare: 50 }]);
});

test('a nameless file goes to the vehicle that fits, not to one that an import named', async () => {
  const Vehicle = [
    aVehicle({ name: 'Vehicle' }),
    aVehicle({ id: 'zoe', name: 'Zoe', powertrain: 'electric' }),
  ];
  const { entries } = await importFile(
    'Date,kWh,Total\n2026-03-01,20,6',
    {},
    await openTestStore({ Vehicle }),
  );
  expect(entries).toMatchObject([{ vehicleId: 'zoe' }]);
});

test('numbers that are no costs are left out, and their columns are named', async () => {
  const { entries, unreadColumns } = await importFile(
    'Date,Oil (l),Gallons Filled,Fuel Cost,Next Oil Change,Tire PSI,MPG\n2026-03-01,1,10,35,55000,32,30',
  );
  expect(entries).toMatchObject([{ quantity: 37_854, totalCost: 3500, fullFill: true }]);
  expect(unreadColumns).toEqual(['Oil (l)', 'Next Oil Change', 'Tire PSI']);
});

test.each([
  ['Golf', 'Polo', ['Golf', 'Polo']],
  ['Benzin', 'LPG', ['Vehicle']],
])('the sheets %s and %s, over the same time, give %j', async (one, other, names) => {
  const log = (km: number) => [
    ['Datum', 'km-Stand', 'Liter'],
    [new Date('2026-03-01'), km, 40],
    [new Date('2026-03-20'), km + 500, 30],
  ];
  const { vehicles } = await importFile(workbook({ [one]: log(1000), [other]: log(90_000) }));
  expect(vehicles.map(({ name }) => name)).toEqual(names);
});

test.each([
  ['TankFull', false],
  ['Completely filled', false],
  ['Öl nachgefüllt', true],
])('a "no" under %s leaves the fill full: %s', async (header, fullFill) => {
  const { entries } = await importFile(`Date,Litres,Total,${header}\n2026-03-01,10,18,no`);
  expect(entries).toMatchObject([{ fullFill }]);
});
