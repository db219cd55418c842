import { backupDocument } from '@/data/backup';
import { restoreBackup, type RestoreMode } from '@/data/restore';
import { readSnapshot } from '@/data/snapshot';
import type { Store } from '@/data/store';
import { readBackup } from '@/formats/backup/readBackup';
import type { OutgoingDocument } from '@/platform/documents.types';
import { anEntry, aRecurringCost, aReminder, aTariff, aVehicle } from './records';
import type { Seed } from './seed';
import { emptyConnection, openTestStore, type TestStore } from './store';

export const MARKUP = `=1+1 <b>"Öl"</b>, 'a'; \\ 😀`;

/** A value in every column of every table. */
export const HOUSEHOLD = {
  Vehicle: [
    aVehicle({
      powertrain: 'hybrid',
      name: MARKUP,
      make: 'VW',
      model: 'Golf',
      variant: 'GTE',
      catalogMakeId: 482,
      catalogModelId: 3133,
      plate: 'KS-G 7',
      firstRegistration: '2020-02-29',
      acquired: '2024-05-01',
      tankL: 40_000,
      batteryKWh: 13_000,
      distanceUnit: 'mi',
      purchasePrice: 2_100_050,
      currentValue: 1_700_000,
      soldOn: '2030-01-01',
      tires: {
        summerSize: '225/45 R17',
        winterSize: '205/55 R16',
        allSeasonSize: '-',
        pressureBar: 2.4,
        winterPressureBar: 2.6,
      },
      mileageBudget: {
        startsOn: '2024-05-01',
        months: 36,
        startOdometerKm: 1_000_500,
        allowanceKm: 45_000_000,
        pricePerExtraKm: 875,
      },
    }),
  ],
  Tariff: [
    aTariff({
      fee: 50,
      gCO2PerKWh: 342.5,
      priceChanges: [{ from: '2026-01-01', pricePerKWh: 3175 }],
    }),
  ],
  FuelFactor: [{ fuelType: 'petrol', gCO2PerL: 2340, updatedAt: 1 }],
  VehiclePhoto: [
    { id: 'photo', vehicleId: 'car', filePath: 'photo.jpg', sortOrder: 0, updatedAt: 1 },
  ],
  Entry: [
    anEntry({
      id: 'fill',
      day: '2026-01-02',
      km: 10_000.4,
      amount: 25.125,
      unitPrice: 15_091,
      cost: 37.73,
      co2Kg: 58_793,
      missedPrevious: true,
      confirmed: ['price'],
      note: `${MARKUP}\nzwei`,
      place: '-Ost',
      utcOffset: -240,
    }),
    anEntry({
      id: 'charge',
      day: '2026-01-03',
      type: 'charge',
      amount: 7.8,
      quantityEstimated: true,
      unitPrice: 3175,
      cost: 2.98,
      fee: 50,
      tariffId: 'home',
      chargeKind: 'home',
      solarShare: 0,
      socStart: 20,
      socEnd: 80,
      co2Kg: 2672,
    }),
    anEntry({
      id: 'month',
      day: '2026-02-28',
      type: 'charge',
      km: 11_000,
      amount: 120,
      monthlyTotal: true,
      fullFill: false,
      importedFrom: 'sheet',
      importId: 'import',
      importKey: 'key',
    }),
    anEntry({
      id: 'tires',
      day: '2026-03-04',
      type: 'tires',
      cost: -105.5,
      tireSet: 'allSeason',
      foreignCurrency: 'CHF',
      foreignTotal: -10_000,
      exchangeRate: 1_055_000,
      coversMonths: 12,
      recurringId: 'lease',
      note: "'quoted",
    }),
    anEntry({
      id: 'swap',
      day: '2026-03-05',
      type: 'reading',
      km: 0,
      replacedOdometerKm: 11_500_000,
    }),
  ],
  Receipt: [
    {
      id: 'receipt',
      entryId: 'fill',
      filePath: 'receipt.pdf',
      mime: 'application/pdf',
      updatedAt: 1,
    },
  ],
  Reminder: [
    aReminder({
      fireAt: Date.UTC(2031, 0, 31),
      dueOdometerKm: 30_000_000,
      repeatMonths: 12,
      repeatKm: 15_000_000,
      repeatFrom: 'due',
      anchorDay: 31,
      noticeDays: 14,
      snoozedUntil: Date.UTC(2026, 0),
      note: MARKUP,
    }),
  ],
  RecurringCost: [aRecurringCost({ startsOn: '2031-01-31', endsOn: '2032-01-31', note: MARKUP })],
  Tombstone: [{ id: 'gone', tableName: 'Vehicle', deletedAt: 5, mergedInto: 'car' }],
} satisfies Seed;

const HOUSEHOLD_FILES = {
  'photo.jpg': Uint8Array.from({ length: 257 }, (_, byte) => byte),
  'receipt.pdf': Uint8Array.from(Buffer.from('%PDF-1')),
};

export async function openHousehold(connection = emptyConnection()): Promise<TestStore> {
  const store = await openTestStore(HOUSEHOLD, connection);
  for (const [name, bytes] of Object.entries(HOUSEHOLD_FILES)) await store.files.write(name, bytes);
  return store;
}

export async function bytesOf({ write }: OutgoingDocument): Promise<Buffer> {
  const chunks: Buffer[] = [];
  await write(async (chunk) => void chunks.push(Buffer.from(chunk)));
  return Buffer.concat(chunks);
}

export const backUp = (store: Store, withFiles = true) =>
  bytesOf(backupDocument(store, { withFiles }));

export async function restore(store: Store, bytes: Uint8Array, mode: RestoreMode): Promise<void> {
  const file = {
    size: bytes.length,
    read: async (offset: number, length: number) =>
      Uint8Array.from(bytes.subarray(offset, offset + length)),
  };
  await restoreBackup(store, { file, backup: await readBackup(file) }, mode);
}

/** All rows in a fixed order, with each file's bytes in place of its name. It fails on a missing file. */
export async function contentsOf({ db, files }: Store): Promise<Record<string, any[]>> {
  const tables: Record<string, any[]> = await readSnapshot(db);
  for (const rows of Object.values(tables)) {
    rows.sort((a, b) => (JSON.stringify(a.id ?? a) < JSON.stringify(b.id ?? b) ? -1 : 1));
    for (const row of rows)
      row.filePath &&= Buffer.from(await files.read(row.filePath)).toString('hex');
  }
  return tables;
}
