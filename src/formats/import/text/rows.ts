import Papa from 'papaparse';
import type { Pace } from '@/domain/pacer';
import { BACKUP_FORMAT } from '../../backup/layout';
import { MOST_ROWS, Refusal } from '../refusal';
import type { Row } from '../source';
import { decodeText } from './encoding';

/** The comma comes last, since it also marks decimals. */
const DELIMITERS = ['\t', ';', '|', ','];
const ROWS_AT_ONCE = 2000;
/** Headers, titles and lists of categories come on top of the data rows. */
const SPARE_ROWS = 1000;

function delimiterOf(text: string): string | undefined {
  const splits = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(text.slice(0, 50_000), {
      delimiter,
      newline: '\n',
      preview: 200,
    });
    return data.reduce((sum, cells) => sum + Math.min(cells.length - 1, 8), 0);
  });
  return DELIMITERS.find((_, index) => (splits[index] ?? 0) > Math.max(...splits) * 0.6);
}

/** The filled rows of a text file, with trimmed cells. */
export async function textRows(bytes: Uint8Array, pace: Pace): Promise<Row[]> {
  const text = (await decodeText(bytes)).replace(/\r\n?/g, '\n');
  if (text.includes('\0')) throw new Refusal('notText');
  if (text.slice(0, 80).includes(`"${BACKUP_FORMAT}"`)) throw new Refusal('backup');
  await pace(0);
  const delimiter = delimiterOf(text);
  if (delimiter) return split(text, delimiter, pace);
  // Excel quotes each row whole when it saves a file that it could not split.
  const unwrapped = Papa.parse<string[]>(text, { delimiter: '\u0001', newline: '\n' }).data.join(
    '\n',
  );
  return split(unwrapped, delimiterOf(unwrapped) ?? ' ', pace);
}

async function split(original: string, delimiter: string, pace: Pace): Promise<Row[]> {
  // Padding before a quote would make the quote part of the cell.
  const isPadded =
    delimiter !== ' ' &&
    original.includes(`"${delimiter} `) &&
    original.slice(0, 5000).includes(`${delimiter} `);
  const text = isPadded
    ? original.replace(new RegExp(`(?<=[^"]"\\${delimiter}) +"(?!")`, 'g'), '"')
    : original;
  const escapeChar = /\\"[^"\n;,\t]/.test(text) && !/\\""[^;,\t\n]/.test(text) ? '\\' : '"';
  const config = { delimiter, escapeChar, newline: '\n', fastMode: false } as const;
  const rows: Row[] = [];
  const add = (line: number, cells: string[]): void => {
    const trimmed = cells.map((cell) => cell.trim());
    if (trimmed.some(Boolean))
      rows.push({ line, cells: delimiter === ' ' ? trimmed.filter(Boolean) : trimmed });
  };

  await pace(0);
  let line = 1;
  for (let cursor = 0; cursor < text.length;) {
    const { data, errors, meta } = Papa.parse<string[]>(text.slice(cursor), {
      ...config,
      preview: ROWS_AT_ONCE,
    });
    const broken = new Set(errors.map(({ row }) => row));
    const firstLine = line;
    let sourceLines: string[] | undefined;
    data.forEach((cells, index) => {
      const span = cells.reduce(
        (lines, cell) => (cell.includes('\n') ? lines + cell.split('\n').length - 1 : lines),
        1,
      );
      if (span > 1 && broken.has(index)) {
        // A stray quote has swallowed the lines after it, so each is read by itself.
        sourceLines ??= text.slice(cursor, cursor + meta.cursor).split('\n');
        sourceLines.slice(line - firstLine, line - firstLine + span).forEach((one, offset) => {
          const alone = Papa.parse<string[]>(one, config);
          add(
            line + offset,
            alone.errors.length > 0
              ? one.split(delimiter).map((cell) => cell.replace(/^"|"$/g, ''))
              : (alone.data[0] ?? []),
          );
        });
      } else add(line, cells);
      line += span;
    });
    if (rows.length > MOST_ROWS + SPARE_ROWS) throw new Refusal('tooManyRows');
    if (data.length < ROWS_AT_ONCE) break;
    cursor += meta.cursor;
    await pace(cursor / text.length);
  }
  return rows;
}
