// Prints what the app makes of files, with the app's own import and statistics code.
import { randomUUID } from 'node:crypto';
import { readFileSync, statSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { createDb, type Db } from '@/data/database';
import { storeImport } from '@/data/import';
import {
  entryCountOf,
  type ImportChoices,
  type ImportPlan,
  NEW_VEHICLE,
  planImport,
} from '@/data/importPlan';
import { MIGRATIONS, runMigrations } from '@/data/migrations/migrate';
import { ensureSettings } from '@/data/settings';
import { readSnapshot } from '@/data/snapshot';
import { checkLog } from '@/domain/check/checkLog';
import type { Entry } from '@/domain/entry';
import { type Exact, round, SCALE } from '@/domain/exact';
import { analyseLog } from '@/domain/figures/analysis';
import { summarise } from '@/domain/figures/summary';
import { parseNumber } from '@/domain/numberText';
import { regionalSettings } from '@/domain/settings';
import { clockOf, dayOf } from '@/domain/time';
import { DISTANCE_UNITS, VOLUME_UNITS } from '@/domain/units';
import type { Vehicle } from '@/domain/vehicle';
import { readImportFile } from '@/formats/import/readFile';
import { checkSize, Refusal } from '@/formats/import/refusal';
import { DATE_ORDERS } from '@/formats/import/values/dates';
import { importTexts } from '@/i18n/texts/import';
import { memoryConnection } from './memoryConnection';

const text = { type: 'string' } as const;
const OPTIONS = {
  distance: text,
  volume: text,
  dates: text,
  battery: text,
  odometer: text,
  rate: { ...text, multiple: true },
} as const;
const unpaced = (): Promise<void> => Promise.resolve();

function oneOf<const Value>(
  allowed: readonly Value[],
  given: string | undefined,
  option: string,
): Value | undefined {
  const value = allowed.find((candidate) => candidate === given);
  if (given !== undefined && value === undefined)
    throw new Error(`--${option} must be one of ${allowed.join(', ')}.`);
  return value;
}

function positive(given: string | undefined, option: string): Exact | undefined {
  const value = given === undefined ? undefined : parseNumber(given, '.');
  if (value === null || (value && value.numerator <= 0n))
    throw new Error(`--${option} must be a number above 0.`);
  return value;
}

function checkAnswered({ lacks, questions, currency }: ImportPlan): void {
  if (lacks === 'dateColumn') throw new Error('No column holds dates.');
  if (lacks === 'dateOrder')
    throw new Error(
      `The dates fit more than one order of day and month; pass --dates ${questions.dateOrder?.choices.join(' or ')}.`,
    );
  if (lacks === 'rate')
    throw new Error(
      `The file has amounts in a second currency beside ${currency}; pass ${questions.currencies.map((code) => `--rate ${code}=RATE`).join(' ')}.`,
    );
}

const whole = (stored: number | null, scale: number): number | null => stored && stored / scale;
const rounded = (value: number | null): number | null => value && Number(value.toFixed(3));
const wallClock = (localTime: number): string => `${dayOf(localTime)}T${clockOf(localTime)}`;

function figuresOf(vehicle: Vehicle, entries: Entry[]): object {
  const byId = new Map(entries.map((entry) => [entry.id, entry]));
  const analysis = analyseLog(vehicle, entries);
  const summary = summarise(analysis, { tariffs: [], fuelFactors: [] });
  return {
    totalCost: whole(summary.totalCost, SCALE.money),
    distanceKm: summary.distance && Math.round(summary.distance / SCALE.distance),
    costPerKm: rounded(summary.costPerKm),
    consumption: summary.energies.flatMap(({ energy, consumption, estimate }): object[] => {
      if (consumption)
        return [{ energy, per100Km: rounded(consumption.per100Km), method: consumption.method }];
      return estimate
        ? [
            {
              energy,
              per100Km: rounded(estimate.per100Km),
              method: 'estimate',
              plusMinus: rounded(estimate.plusMinus),
            },
          ]
        : [];
    }),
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

async function emptyDb(): Promise<Db> {
  const { default: startSqlite } = await import('@sqlite.org/sqlite-wasm');
  const db = createDb(memoryConnection(await startSqlite()));
  await runMigrations(db, MIGRATIONS, 0);
  await ensureSettings(db, regionalSettings(null, 'EUR'));
  return db;
}

async function inspect(): Promise<object> {
  const { values: options, positionals: paths } = parseArgs({
    allowPositionals: true,
    options: OPTIONS,
  });
  if (paths.length === 0) throw new Error('Name at least one file.');
  const [battery, odometer] = [
    positive(options.battery, 'battery'),
    positive(options.odometer, 'odometer'),
  ];
  const distanceUnit = oneOf(DISTANCE_UNITS, options.distance, 'distance');
  const choices: ImportChoices = {
    defaultName: 'Vehicle',
    distanceUnit,
    volumeUnit: oneOf(VOLUME_UNITS, options.volume, 'volume'),
    dateOrder: oneOf(DATE_ORDERS, options.dates, 'dates'),
    latestReading: odometer,
    rates: Object.fromEntries(
      (options.rate ?? []).map((pair) => [
        pair.slice(0, 3).toUpperCase(),
        positive(pair.slice(4), 'rate'),
      ]),
    ),
  };
  const store = { db: await emptyDb(), now: Date.now, newId: randomUUID };

  let plan: ImportPlan | undefined;
  let firstVehicle: string | undefined;
  for (const path of paths) {
    checkSize(statSync(path).size);
    const file = await readImportFile(readFileSync(path), unpaced);
    plan = await planImport(store, file, choices, unpaced);
    const [only, another] = plan.shares;
    if (firstVehicle && only?.target === NEW_VEHICLE && !another) {
      plan = await planImport(
        store,
        file,
        { ...choices, targets: { [only.nameInFile]: firstVehicle } },
        unpaced,
      );
    }
    checkAnswered(plan);
    const { createdVehicles } = await storeImport(store, plan, '', unpaced);
    firstVehicle ??= createdVehicles[0];
  }

  const { Vehicle: vehicles, Entry: entries } = await readSnapshot(store.db);
  const [main, ...others] = vehicles
    .map((vehicle) => ({
      ...vehicle,
      batteryKWh: battery ? round(battery, SCALE.quantity) : null,
      own: entries.filter(({ vehicleId }) => vehicleId === vehicle.id),
    }))
    .sort((a, b) => b.own.length - a.own.length);
  return {
    format: plan?.source.id,
    imported: plan && entryCountOf(plan),
    skipped: plan?.skipped,
    ...(Boolean(plan?.unreadColumns.length) && { unreadColumns: plan?.unreadColumns }),
    ...(main
      ? figuresOf(main, main.own)
      : {
          totalCost: 0,
          distanceKm: null,
          costPerKm: null,
          consumption: [],
          findings: [],
          entries: [],
        }),
    ...(others.length > 0 && {
      otherVehicles: others.map((other) => ({ name: other.name, ...figuresOf(other, other.own) })),
    }),
  };
}

inspect().then(
  (report) => console.log(JSON.stringify(report, null, 2)),
  (error: Error) => {
    console.error(error instanceof Refusal ? importTexts.en.refusal[error.reason] : error.message);
    process.exitCode = 2;
  },
);
