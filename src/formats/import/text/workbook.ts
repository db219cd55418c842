// read-excel-file's own entry point parses in one go, which holds up the screen for seconds, and
// unpacks with workers, which phones lack.
import parseSpreadsheetContents, {
  type ParseXml,
} from '@workbook-reader/xlsx/parseSpreadsheetContents';
import parseXmlStream from '@workbook-reader/xml/parseXmlStream';
import { eachPaced, eachSlice, type Pace } from '@/domain/pacer';
import { Refusal } from '../refusal';
import type { Row, Sheet } from '../source';

const PARSING_SHARE = 0.85;

function cellText(value: unknown): string {
  if (typeof value === 'number') {
    // A trailing zero keeps three decimals from reading as thousands.
    return String(Number(value.toPrecision(13))).replace(/\.\d{3}$/, '$&0');
  }
  if (!(value instanceof Date))
    return typeof value === 'string' || typeof value === 'boolean' ? String(value).trim() : '';
  if (Number.isNaN(value.getTime())) return '?';
  const [day = '', clock = ''] = new Date(Math.round(value.getTime() / 1000) * 1000)
    .toISOString()
    .split(/[T.]/);
  if (day < '1905') return clock;
  return clock === '00:00:00' ? day : `${day} ${clock}`;
}

export async function workbookSheets(
  members: Record<string, Uint8Array>,
  pace: Pace,
): Promise<Sheet[]> {
  const parseXml: ParseXml = async (xml, state, onOpen, onClose, onText, onProgress) => {
    const parser = parseXmlStream(state, onOpen, onClose, onText);
    await eachSlice(xml, (share) => pace(share * PARSING_SHARE), parser.write);
    parser.end();
    onProgress?.(true);
  };
  let parsed;
  try {
    parsed = await parseSpreadsheetContents(undefined, inTurn(parseXml), members);
  } catch {
    throw new Refusal('damaged');
  }
  const sheets: Sheet[] = [];
  for (const { sheet, data } of parsed) {
    const rows: Row[] = [];
    const add = (values: unknown[], index: number): void => {
      const cells = values.map(cellText);
      if (cells.some(Boolean)) rows.push({ line: index + 1, cells });
    };
    await eachPaced(data, pace, add, [PARSING_SHARE, 1]);
    sheets.push({ name: sheet, rows });
  }
  return sheets;
}

/** The library starts on all sheets at once, and their progress would jump to and fro. */
function inTurn(parseXml: ParseXml): ParseXml {
  let last = Promise.resolve();
  return (...job) => (last = last.then(() => parseXml(...job)));
}
