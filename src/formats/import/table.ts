import { detect } from 'jschardet';
import Papa from 'papaparse';
import { mapHeaders } from './columns';
import { checkSize, MOST_ROWS, Refusal } from './refusal';

export interface Table {
  headers: string[];
  rows: { line: number; cells: string[] }[];
}

const ENCODINGS = ['ascii', 'utf-8', 'utf-8-sig', 'utf-16', 'utf-16le', 'utf-16be', 'windows-1252'];
const DELIMITERS = [';', '\t', ',', '|'];
const HEADER_WITHIN = 30;

function isFilled(cells: string[]): boolean {
  return cells.some((cell) => cell.trim() !== '');
}

/** The header is the early row that names the most columns, and failing that the widest. */
function findHeader(text: string): { delimiter: string; index: number } {
  let best = { delimiter: ',', index: -1, score: 1 };
  for (const delimiter of DELIMITERS) {
    Papa.parse<string[]>(text.slice(0, 20_000), { delimiter, preview: HEADER_WITHIN }).data.forEach(
      (cells, index) => {
        const filled = cells.map((cell) => cell.trim()).filter(Boolean);
        if (filled.length < 2 || filled.some((cell) => /^\d+([.,/-]\d+)+$/.test(cell))) return;
        const score = Object.keys(mapHeaders(filled)).length * 1000 + filled.length;
        if (score > best.score) best = { delimiter, index, score };
      },
    );
  }
  if (best.index < 0) throw new Refusal('noTable');
  return best;
}

export function readTable(bytes: Uint8Array): Table {
  checkSize(bytes.length);
  const encoding = detect(bytes, { detectEncodings: ENCODINGS })
    .encoding?.replace(/-sig$/i, '')
    .replace(/^ascii$/i, 'utf-8');
  const label = /^utf-16$/i.test(encoding ?? '') && bytes[0] === 0xfe ? 'utf-16be' : encoding;
  const text = new TextDecoder(label ?? 'utf-8').decode(bytes).replace(/\r\n?/g, '\n');
  if (text.includes('\0')) throw new Refusal('notText');
  // Other apps stack tables with different columns, which one mapping would misread.
  if (/^("?#+ ?(Log|Refuell?ing)\b|Fill-Up Records|FUEL RECORDS)/m.test(text))
    throw new Refusal('severalTables');

  const { delimiter, index } = findHeader(text);
  const escapeChar = /\w\\"[^;,\n]|\s\\"/.test(text) ? '\\' : '"';
  let nextLine = 1;
  const all = Papa.parse<string[]>(text, { delimiter, escapeChar }).data.map((cells) => {
    const line = nextLine;
    nextLine += cells.join('').split('\n').length;
    return { line, cells: cells.map((cell) => cell.trim()) };
  });
  const rows = all.slice(index + 1).filter(({ cells }) => isFilled(cells));
  if (rows.length === 0) throw new Refusal('noTable');
  if (rows.length > MOST_ROWS) throw new Refusal('tooManyRows');
  return { headers: all[index]?.cells ?? [], rows };
}

export function columnOf({ rows }: Table, column: number | undefined): string[] {
  return rows.map(({ cells }) => cells[column ?? -1] ?? '');
}
