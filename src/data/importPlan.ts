import { sql } from 'kysely';
import { compact } from '@/domain/catalog';
import { type Entry, unitOf } from '@/domain/entry';
import { analyseInSteps } from '@/domain/figures/analysis';
import { summarise, type Summary } from '@/domain/figures/summary';
import { fold } from '@/domain/fold';
import { type Comparable, duplicateDetector } from '@/domain/importDuplicates';
import { eachPaced, type Pace, runPaced, stage } from '@/domain/pacer';
import { SAMPLE } from '@/domain/sample';
import { buildVehicle, burnsFuel, takesCharge, type Vehicle } from '@/domain/vehicle';
import { type Details, detailsOf, driveOf } from '@/formats/import/fileVehicle';
import {
  type Answers,
  type FileEntry,
  interpret,
  type Interpretation,
  type Skipped,
} from '@/formats/import/interpret';
import type { ImportFile } from '@/formats/import/readFile';
import type { Db } from './database';
import { readNeighbours } from './entries';
import { hasAmounts, readSettings } from './settings';
import type { Store } from './store';
import { readFactors } from './tariffs';
import { readGarage } from './vehicles';

/** A vehicle's id, or one of these. */
export const NEW_VEHICLE = 'new';
export const NO_VEHICLE = 'none';

export interface ImportChoices extends Answers {
  /** By the vehicle's name in the file. */
  targets?: Record<string, string>;
  /** For a new vehicle that the file gives no name. */
  defaultName: string;
}

/** The rows of one vehicle in the file, and where they go. */
export interface Share {
  nameInFile: string;
  /** What a vehicle created from these rows is called. */
  newName: string;
  target: string;
  /** As it will be stored. A new one has no id yet. */
  vehicle: Vehicle;
  /** What the file adds to a vehicle that exists. */
  filled: Details;
  entries: Entry[];
  /** The figures that these entries give by themselves. */
  summary: Summary;
}

export interface ImportPlan extends Omit<Interpretation, 'rows'> {
  source: ImportFile['source'];
  shares: Share[];
}

async function readComparables(db: Db, vehicleId: string): Promise<Comparable[]> {
  const { packed } = await db
    .selectFrom('Entry')
    .select(
      sql<string>`json_group_array(json_array(dateTime, utcOffset, odometerKm, totalCost, quantity, importKey))`.as(
        'packed',
      ),
    )
    .where('vehicleId', '=', vehicleId)
    .executeTakeFirstOrThrow();
  const rows = JSON.parse(packed) as [
    number,
    number,
    number | null,
    number | null,
    number | null,
    string | null,
  ][];
  return rows.map(([dateTime, utcOffset, odometerKm, totalCost, quantity, importKey]) => ({
    dateTime,
    utcOffset,
    odometerKm,
    totalCost,
    quantity,
    importKey,
  }));
}

/** The one of that name or plate. A file's only vehicle may also be any that takes its energy. */
function likelyTarget(
  vehicles: Vehicle[],
  found: Vehicle,
  isOnlyOne: boolean,
  hasFills: boolean,
): Vehicle | undefined {
  const isSame = ({ name, plate }: Vehicle): boolean =>
    fold(name) === fold(found.name) ||
    (Boolean(plate) && compact(plate ?? '') === compact(found.plate ?? found.name));
  const takesEnergy = (vehicle: Vehicle): boolean =>
    !hasFills || (burnsFuel(found) ? burnsFuel(vehicle) : takesCharge(vehicle));
  return vehicles.find(isSame) ?? (isOnlyOne ? vehicles.find(takesEnergy) : undefined);
}

/** Whether the vehicle stood at quite another reading when the middle one of these rows was made. */
async function contradicts(db: Db, vehicleId: string, rows: FileEntry[]): Promise<boolean> {
  const read = rows.filter(({ entry }) => entry.odometerKm);
  const middle = read[read.length >> 1]?.entry;
  if (!middle?.odometerKm) return false;
  const { previous, next } = await readNeighbours(db, { ...middle, vehicleId });
  return (
    (previous?.odometerKm ?? 0) > middle.odometerKm * 1.1 ||
    (next?.odometerKm ?? Infinity) < middle.odometerKm / 1.1
  );
}

/** What an import would do. It stores nothing. */
export async function planImport(
  { db, now }: Pick<Store, 'db' | 'now'>,
  file: ImportFile,
  choices: ImportChoices,
  pace: Pace,
): Promise<ImportPlan> {
  const settings = await readSettings(db);
  const garage = await readGarage(db);
  // Real entries must not land in the example, which one tap removes.
  const vehicles = garage.vehicles.filter(({ id }) => !id.startsWith(SAMPLE));
  const active = vehicles.find((vehicle) => vehicle === garage.active);
  const { tariffs } = await readFactors(db);
  const chosen =
    vehicles.find(({ id }) => Object.values(choices.targets ?? {}).includes(id)) ?? active;
  const { rows, ...interpretation } = await interpret(
    file,
    choices,
    {
      distanceUnit: chosen?.distanceUnit ?? settings.distanceUnit,
      volumeUnit: settings.volumeUnit,
      isElectric: chosen?.powertrain === 'electric',
      currency: settings.currency,
      takesAnyCurrency: !(await hasAmounts(db)),
      now: now(),
    },
    pace,
  );
  const groups = new Map<string, FileEntry[]>();
  const group = (row: FileEntry): unknown =>
    groups.get(row.vehicle)?.push(row) ?? groups.set(row.vehicle, [row]);
  await eachPaced(rows, stage(pace, 1, 1), group);

  const { skipped, distanceUnit, volumeUnit } = interpretation;
  const skip = ({ line, sheet }: FileEntry, reason: Skipped['reason']): void =>
    void skipped.push({ line, reason, ...(sheet && { sheet }) });
  const detectors = new Map<string, ReturnType<typeof duplicateDetector>>();
  const shares: Share[] = [];
  for (const [nameInFile, own] of groups) {
    const drive = await driveOf(own, stage(pace, 1, 1));
    const facts = file.vehicles.find(({ name }) => name === nameInFile);
    const details = detailsOf(facts, own, volumeUnit, drive?.fuelType === 'cng');
    const name = /^\d*$/.test(nameInFile)
      ? `${choices.defaultName} ${nameInFile}`.trim()
      : nameInFile;
    const ownUnit = distanceUnit === settings.distanceUnit ? null : distanceUnit;
    const found = buildVehicle({
      id: '',
      name,
      powertrain: 'petrol',
      createdAt: now(),
      distanceUnit: ownUnit,
      ...drive,
      ...details,
    });
    const candidates = [...(active ? [active] : []), ...vehicles];
    const answered = Object.hasOwn(choices.targets ?? {}, nameInFile)
      ? choices.targets?.[nameInFile]
      : undefined;
    // The name that a nameless file gets says nothing about which vehicle it is.
    const likely = likelyTarget(
      candidates,
      { ...found, name: nameInFile && name },
      groups.size === 1,
      drive !== null,
    );
    const isOtherCar =
      likely &&
      nameInFile !== '' &&
      fold(likely.name) !== fold(name) &&
      (await contradicts(db, likely.id, own));
    const target = answered ?? (likely && !isOtherCar ? likely.id : NEW_VEHICLE);
    const existing = vehicles.find(({ id }) => id === target);
    // The owner's own values stand, and no file archives a vehicle that is in use.
    const gaps = Object.entries(details).filter(
      ([field]) => existing?.[field as keyof Details] === null && field !== 'soldOn',
    );
    const filled = Object.fromEntries(gaps) as Details;
    const vehicle = existing ? { ...existing, ...filled } : found;

    const isDuplicate =
      (existing && detectors.get(target)) ??
      duplicateDetector(existing ? await readComparables(db, target) : []);
    detectors.set(target, isDuplicate);
    const entries: Entry[] = [];
    await eachPaced(own, stage(pace, 1, 1), (row) => {
      const { entry, deal, tariff } = row;
      if (target === NO_VEHICLE) return skip(row, 'notChosen');
      if (deal) return skip(row, deal);
      if (isDuplicate(entry)) return skip(row, 'duplicate');
      if (entry.type === 'fuel')
        entry.unit = unitOf((entry.fuelType ??= vehicle.fuelType ?? 'petrol'));
      if (entry.type === 'charge')
        entry.tariffId = tariffs.find((known) => known.name === tariff)?.id ?? null;
      entries.push(entry);
    });
    const analysis = await runPaced(analyseInSteps(vehicle, entries), () => pace(1));
    await pace(1);
    const summary = summarise(analysis, { tariffs: [], fuelFactors: [] });
    shares.push({ nameInFile, newName: name, target, vehicle, filled, entries, summary });
  }
  skipped.sort((a, b) => (a.sheet ?? '').localeCompare(b.sheet ?? '') || a.line - b.line);
  return { ...interpretation, source: file.source, shares };
}

export function entryCountOf({ shares }: ImportPlan): number {
  return shares.reduce((sum, { entries }) => sum + entries.length, 0);
}
