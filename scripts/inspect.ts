// Prints what the app makes of CSV files, with the app's own import and statistics code.
import { randomUUID } from 'node:crypto';
import { readFileSync, statSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { createDb } from '@/data/database';
import { type ImportPlan, planImport, storeImport } from '@/data/import';
import { migrate } from '@/data/migrations/migrate';
import { upsertRows } from '@/data/records';
import { checkLog } from '@/domain/check/checkLog';
import { SCALE } from '@/domain/exact';
import { analyseLog } from '@/domain/figures/analysis';
import { summarise } from '@/domain/figures/summary';
import { clockOf, dayOf } from '@/domain/time';
import { DISTANCE_UNITS, VOLUME_UNITS } from '@/domain/units';
import { buildVehicle } from '@/domain/vehicle';
import { dateOrderOf } from '@/formats/import/dates';
import { proposeMapping, proposeUnits } from '@/formats/import/mapping';
import { checkSize, Refusal } from '@/formats/import/refusal';
import { columnOf, readTable } from '@/formats/import/table';
import { importTexts } from '@/i18n/texts/import';
import { memoryConnection } from './memoryConnection';

function oneOf<const Value>(
  allowed: readonly Value[],
  given: string | undefined,
  option: string,
): Value {
  const value = allowed.find((candidate) => candidate === given);
  if (value === undefined) throw new Error(`--${option} must be one of ${allowed.join(', ')}.`);
  return value;
}

const whole = (stored: number | null, scale: number): number | null => stored && stored / scale;
const rounded = (value: number | null): number | null => value && Number(value.toFixed(3));
const wallClock = (localTime: number): string => `${dayOf(localTime)}T${clockOf(localTime)}`;

async function inspect(): Promise<object> {
  const { values: options, positionals: files } = parseArgs({
    allowPositionals: true,
    options: {
      distance: { type: 'string' },
      volume: { type: 'string' },
      dates: { type: 'string' },
      battery: { type: 'string' },
    },
  });
  if (files.length === 0) throw new Error('Name at least one file.');
  const { default: startSqlite } = await import('@sqlite.org/sqlite-wasm');
  const db = createDb(memoryConnection(await startSqlite()));
  await migrate(db);
  const batteryKWh = Math.round(Number(options.battery) * SCALE.quantity) || null;
  const vehicle = buildVehicle({
    id: 'car',
    name: 'Car',
    powertrain: 'hybrid',
    batteryKWh,
    createdAt: 0,
  });
  await upsertRows(db, 'Vehicle', [vehicle]);

  let plan: ImportPlan = { entries: [], skipped: [] };
  for (const file of files) {
    checkSize(statSync(file).size);
    const table = readTable(readFileSync(file));
    const mapping = proposeMapping(table);
    if (mapping.date === undefined) throw new Error('No header names a date column.');
    const order = dateOrderOf(columnOf(table, mapping.date)) ?? options.dates;
    if (!order)
      throw new Error('Day and month could be swapped in every date; pass --dates dmy or mdy.');
    const proposed = proposeUnits(table, mapping, { distanceUnit: 'km', volumeUnit: 'l' });
    const choices = {
      mapping,
      dateOrder: oneOf(['dmy', 'mdy'], order, 'dates'),
      distanceUnit: oneOf(DISTANCE_UNITS, options.distance ?? proposed.distanceUnit, 'distance'),
      volumeUnit: oneOf(VOLUME_UNITS, options.volume ?? proposed.volumeUnit, 'volume'),
    };
    plan = await planImport(db, table, choices, vehicle);
    await storeImport({ db, now: () => 0, newId: randomUUID }, plan);
  }

  const entries = await db.selectFrom('Entry').selectAll().execute();
  const byId = new Map(entries.map((entry) => [entry.id, entry]));
  const analysis = analyseLog(vehicle, entries);
  const summary = summarise(analysis, { tariffs: [], fuelFactors: [] });
  return {
    format: 'csv',
    imported: plan.entries.length,
    skipped: plan.skipped,
    totalCost: whole(summary.totalCost, SCALE.money),
    distanceKm: summary.distance && Math.round(summary.distance / SCALE.distance),
    costPerKm: rounded(summary.costPerKm),
    consumption: summary.energies.flatMap(({ energy, consumption }) =>
      consumption
        ? { energy, per100Km: rounded(consumption.per100Km), method: consumption.method }
        : [],
    ),
    findings: checkLog(analysis).map(({ kind, localTime }) => ({
      kind,
      dateTime: wallClock(localTime),
    })),
    entries: analysis.log.map(({ entry, localTime }) => ({
      type: entry.type,
      dateTime: wallClock(localTime),
      odometerKm: whole(entry.odometerKm, SCALE.distance),
      quantity: whole(entry.quantity, SCALE.quantity),
      unit: byId.get(entry.id)?.unit,
      totalCost: whole(entry.totalCost, SCALE.money),
      fullFill: entry.fullFill,
      note: byId.get(entry.id)?.note,
    })),
  };
}

inspect().then(
  (report) => console.log(JSON.stringify(report, null, 2)),
  (error: Error) => {
    console.error(error instanceof Refusal ? importTexts.en.refusal[error.reason] : error.message);
    process.exitCode = 2;
  },
);
