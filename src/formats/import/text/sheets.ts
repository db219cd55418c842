import { type Unzipped, unzipSync, zipSync } from 'fflate';
import readWorkbook from 'read-excel-file/universal';
import type { Pace } from '@/domain/pacer';
import { checkSize, Refusal } from '../refusal';
import type { Row } from '../source';
import { textRows } from './rows';

export interface Sheet {
  name: string;
  rows: Row[];
}

const ZIP = [0x50, 0x4b, 0x03, 0x04];
const OLD_EXCEL = [0xd0, 0xcf, 0x11, 0xe0];
const TEXT_MEMBER = /^(?!__MACOSX).*\.(csv|tsv|txt)$/i;
const WORKBOOK_MEMBER = /^(xl\/.*\.(xml|rels))$/;

function unzip(bytes: Uint8Array): Unzipped {
  let size = 0;
  const filter = ({ name, originalSize }: { name: string; originalSize: number }): boolean => {
    const isWanted = TEXT_MEMBER.test(name) || WORKBOOK_MEMBER.test(name);
    checkSize(isWanted ? (size += originalSize) : 0);
    return isWanted;
  };
  try {
    // The sizes are added up before anything is unpacked.
    unzipSync(bytes, { filter: (member) => filter(member) && false });
    size = 0;
    return unzipSync(bytes, { filter });
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('damaged');
  }
}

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

async function workbookSheets(members: Unzipped): Promise<Sheet[]> {
  // Stored without compression, or the library would start workers, which phones lack.
  const stored = zipSync(members, { level: 0 }).slice().buffer;
  const sheets = await readWorkbook(stored).catch(() => Promise.reject(new Refusal('damaged')));
  return sheets.map(({ sheet, data }) => ({
    name: sheet,
    rows: data
      .map((cells, index) => ({ line: index + 1, cells: cells.map(cellText) }))
      .filter(({ cells }) => cells.some(Boolean)),
  }));
}

/** A text file is one sheet. A workbook or a zip file can hold several. */
export async function readSheets(bytes: Uint8Array, pace: Pace): Promise<Sheet[]> {
  checkSize(bytes.length);
  const startsWith = (signature: number[]): boolean =>
    signature.every((byte, index) => bytes[index] === byte);
  if (startsWith(OLD_EXCEL)) throw new Refusal('oldExcel');
  if (!startsWith(ZIP)) return [{ name: '', rows: await textRows(bytes, pace) }];
  const members = unzip(bytes);
  if ('xl/workbook.xml' in members) return workbookSheets(members);
  if (Object.keys(members).length === 0) throw new Refusal('notText');
  const sheets: Sheet[] = [];
  for (const [name, member] of Object.entries(members))
    sheets.push({ name, rows: await textRows(member, pace) });
  return sheets;
}
