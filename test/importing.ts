import { storeImport } from '@/data/import';
import { type ImportChoices, planImport } from '@/data/importPlan';
import { readSnapshot } from '@/data/snapshot';
import { pacer } from '@/domain/pacer';
import { clockOf, dayOf, localTimeOf } from '@/domain/time';
import { readImportFile } from '@/formats/import/readFile';
import { openTestStore, type TestStore } from './store';

/** Imports as the screen does with its preselections, and stores unless a question is open. */
export async function importFile(
  content: string | Uint8Array,
  choices: Partial<ImportChoices> = {},
  into?: TestStore,
) {
  const store = into ?? (await openTestStore());
  const file = await readImportFile(
    typeof content === 'string' ? Buffer.from(content) : content,
    pacer(),
  );
  const plan = await planImport(store, file, { defaultName: 'Vehicle', ...choices }, pacer());
  const past = plan.lacks ? null : await storeImport(store, plan, 'log.csv', pacer());
  const { Entry, Vehicle } = await readSnapshot(store.db);
  const entries = Entry.sort((a, b) => a.dateTime - b.dateTime);
  return { ...plan, store, past, entries, vehicles: Vehicle, lines: entries.map(lineOf) };
}

/** "2026-03-01 petrol 10500 40.5 72.86 F": day, kind, km, quantity, total, then full and missed. */
function lineOf(entry: Awaited<ReturnType<typeof readSnapshot>>['Entry'][number]): string {
  const time = localTimeOf(entry);
  const whole = (value: number | null, scale: number) => (value === null ? '-' : value / scale);
  return [
    clockOf(time) === '12:00' ? dayOf(time) : `${dayOf(time)}T${clockOf(time)}`,
    entry.fuelType ?? entry.type,
    whole(entry.odometerKm && Math.round(entry.odometerKm / 1000), 1),
    whole(entry.quantity, 1000),
    whole(entry.totalCost, 100),
    (entry.fullFill ? 'F' : '') + (entry.missedPrevious ? 'M' : ''),
  ]
    .join(' ')
    .trim();
}
