// read-excel-file's own entry point parses in one go, which holds up the screen for seconds, and
// unpacks with workers, which phones lack.
import parseSpreadsheetContents, {
  type ParseXml,
} from '@workbook-reader/xlsx/parseSpreadsheetContents';
import parseXmlStream from '@workbook-reader/xml/parseXmlStream';
import { eachPaced, nthStage, type Pace, stage } from '@/domain/pacer';
import { Refusal } from '../refusal';
import type { Row, Sheet } from '../source';

const PARSING_SHARE = 0.85;
const BYTES_AT_ONCE = 50_000;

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

function parseWorkbook(
  members: Map<string, Uint8Array>,
  pace: Pace,
): ReturnType<typeof parseSpreadsheetContents> {
  const size = [...members.values()].reduce((sum, { length }) => sum + length, 0);
  let done = 0;
  const parseXml: ParseXml = async (name, state, onOpen, onClose, onText, onProgress) => {
    const xml = members.get(name) ?? new Uint8Array();
    const parser = parseXmlStream(state, onOpen, onClose, onText);
    const decoder = new TextDecoder();
    for (let start = 0; start < xml.length; start += BYTES_AT_ONCE) {
      const slice = xml.subarray(start, start + BYTES_AT_ONCE);
      parser.write(decoder.decode(slice, { stream: true }));
      await pace((done += slice.length) / size);
    }
    parser.end();
    onProgress?.(true);
  };
  // The library would decode each member in one go before it hands it over, so it gets the names.
  const names = [...members.keys()].map((name) => [name, new TextEncoder().encode(name)] as const);
  return parseSpreadsheetContents(undefined, inTurn(parseXml), Object.fromEntries(names));
}

export async function workbookSheets(
  members: Map<string, Uint8Array>,
  pace: Pace,
): Promise<Sheet[]> {
  let parsed;
  try {
    parsed = await parseWorkbook(members, stage(pace, 0, PARSING_SHARE));
  } catch {
    throw new Refusal('damaged');
  }
  const converting = stage(pace, PARSING_SHARE, 1);
  const sheets: Sheet[] = [];
  for (const { sheet, data } of parsed) {
    const rows: Row[] = [];
    const own = nthStage(converting, sheets.length, parsed.length);
    await eachPaced(data, own, (values, index) => {
      const cells = values.map(cellText);
      if (cells.some(Boolean)) rows.push({ line: index + 1, cells });
    });
    sheets.push({ name: sheet, rows });
  }
  return sheets;
}

/** The library starts on all sheets at once, and their progress would jump to and fro. */
function inTurn(parseXml: ParseXml): ParseXml {
  let last = Promise.resolve();
  return (...job) => (last = last.then(() => parseXml(...job)));
}
