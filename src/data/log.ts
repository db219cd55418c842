import { sql } from 'kysely';
import type { LogEntry } from '@/domain/entry';
import { analyseInSteps, type Analysis } from '@/domain/figures/analysis';
import { runPaced } from '@/domain/pacer';
import type { Vehicle } from '@/domain/vehicle';
import { type Db, started } from './database';

type Flag = 0 | 1;
// prettier-ignore
type Packed = [
  LogEntry['id'], LogEntry['type'], number, number, LogEntry['odometerKm'],
  LogEntry['replacedOdometerKm'], LogEntry['quantity'], Flag, LogEntry['unitPrice'],
  LogEntry['totalCost'], LogEntry['fuelType'], Flag, Flag, LogEntry['tariffId'],
  LogEntry['chargeKind'], LogEntry['fee'], LogEntry['solarShare'], LogEntry['socStart'],
  LogEntry['socEnd'], Flag, LogEntry['co2Kg'], LogEntry['tireSet'], LogEntry['coversMonths'],
  LogEntry['confirmed'],
];

const PACKED = sql`json_array(
  id, type, dateTime, utcOffset, odometerKm,
  replacedOdometerKm, quantity, quantityEstimated, unitPrice,
  totalCost, fuelType, fullFill, missedPrevious, tariffId,
  chargeKind, fee, solarShare, socStart,
  socEnd, monthlyTotal, co2Kg, tireSet, coversMonths,
  json(confirmed))`;

function unpack(row: Packed): LogEntry {
  return {
    id: row[0],
    type: row[1],
    dateTime: row[2],
    utcOffset: row[3],
    odometerKm: row[4],
    replacedOdometerKm: row[5],
    quantity: row[6],
    quantityEstimated: row[7] === 1,
    unitPrice: row[8],
    totalCost: row[9],
    fuelType: row[10],
    fullFill: row[11] === 1,
    missedPrevious: row[12] === 1,
    tariffId: row[13],
    chargeKind: row[14],
    fee: row[15],
    solarShare: row[16],
    socStart: row[17],
    socEnd: row[18],
    monthlyTotal: row[19] === 1,
    co2Kg: row[20],
    tireSet: row[21],
    coversMonths: row[22],
    confirmed: row[23],
  };
}

const PAGE_ROWS = 4000;

/**
 * A vehicle's whole log. It comes in pages, so that other reads and the owner's input get their
 * turn, and each page as one JSON text, which is many times quicker than row by row.
 */
async function readLog(db: Db, vehicleId: string, signal?: AbortSignal): Promise<LogEntry[]> {
  const own = db.selectFrom('Entry').where('vehicleId', '=', vehicleId);
  const readPage = (after: number): Promise<{ packed: string; last: number | null }> => {
    const later = own.where('dateTime', '>', after);
    const end = later.select('dateTime').orderBy('dateTime').limit(1).offset(PAGE_ROWS);
    return later
      .where('dateTime', '<=', sql<number>`coalesce(${end}, ${Number.MAX_SAFE_INTEGER})`)
      .select([
        sql<string>`json_group_array(${PACKED})`.as('packed'),
        sql<number | null>`${end}`.as('last'),
      ])
      .executeTakeFirstOrThrow();
  };
  const log: LogEntry[] = [];
  for (let next = readPage(Number.MIN_SAFE_INTEGER); ;) {
    const { packed, last } = await next;
    if (signal?.aborted) throw new Error('The log has changed.');
    // SQLite reads the next page while this one is unpacked.
    if (last !== null) await started((next = readPage(last)));
    for (const row of JSON.parse(packed) as Packed[]) log.push(unpack(row));
    if (last === null) return log;
  }
}

/** A write between two pages must abort `signal`. */
export async function readAnalysis(
  db: Db,
  vehicle: Vehicle,
  signal?: AbortSignal,
): Promise<Analysis> {
  return runPaced(analyseInSteps(vehicle, await readLog(db, vehicle.id, signal)));
}
