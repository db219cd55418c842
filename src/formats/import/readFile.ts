import type { Pace } from '@/domain/pacer';
import { MOST_ROWS, Refusal } from './refusal';
import { handKept } from './sheet/handKept';
import type { Part, Source, VehicleFacts } from './source';
import { acar } from './sources/acar';
import { drivvo } from './sources/drivvo';
import { evcc } from './sources/evcc';
import { fuelio } from './sources/fuelio';
import { fuelly } from './sources/fuelly';
import { lubeLogger } from './sources/lubeLogger';
import { ownExport } from './sources/ownExport';
import { roadTrip } from './sources/roadTrip';
import { simplyAuto } from './sources/simplyAuto';
import { spritmonitor } from './sources/spritmonitor';
import { tesla } from './sources/tesla';
import { wallbox } from './sources/wallbox';
import { readSheets } from './text/sheets';

/** The first that knows the rows reads them. */
const SOURCES = [
  ownExport,
  fuelio,
  spritmonitor,
  drivvo,
  fuelly,
  acar,
  roadTrip,
  lubeLogger,
  simplyAuto,
  evcc,
  tesla,
  wallbox,
  handKept,
];

export interface ImportFile {
  source: Source;
  parts: (Part & { sheet: string; source: Source })[];
  vehicles: VehicleFacts[];
  /** Sheets of a workbook or zip file that hold no log. */
  unusedSheets: string[];
}

export async function readImportFile(bytes: Uint8Array, pace: Pace): Promise<ImportFile> {
  const sheets = await readSheets(bytes, pace);
  const file: Omit<ImportFile, 'source'> = { parts: [], vehicles: [], unusedSheets: [] };
  for (const { name, rows } of sheets) {
    const sheet = sheets.length > 1 ? name : '';
    const before = file.parts.length;
    for (const source of SOURCES) {
      await pace(1);
      const content = source.read(rows, sheet);
      if (!content) continue;
      const isLog = ({ columns }: Part): boolean =>
        source !== handKept ||
        sheets.length === 1 ||
        ((columns.date ?? columns.day) !== undefined && Object.keys(columns).length > 1);
      file.parts.push(
        ...content.parts
          .filter((part) => part.rows.length > 0 && isLog(part))
          .map((part) => ({ ...part, sheet, source })),
      );
      file.vehicles.push(...(content.vehicles ?? []));
      break;
    }
    if (file.parts.length === before && rows.length > 0) file.unusedSheets.push(name);
  }
  const source = (file.parts.find((part) => part.source !== handKept) ?? file.parts[0])?.source;
  if (!source) throw new Refusal('noTable');
  if (file.parts.reduce((sum, { rows }) => sum + rows.length, 0) > MOST_ROWS)
    throw new Refusal('tooManyRows');
  return { ...file, source };
}
