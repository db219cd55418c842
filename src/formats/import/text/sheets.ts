import { nthStage, type Pace, stage } from '@/domain/pacer';
import { checkSize, Refusal } from '../refusal';
import type { Sheet } from '../source';
import { textRows } from './rows';
import { workbookSheets } from './workbook';
import { unzip } from './zip';

const ZIP = [0x50, 0x4b, 0x03, 0x04];
const OLD_EXCEL = [0xd0, 0xcf, 0x11, 0xe0];
const TEXT_OR_WORKBOOK_PART = /^(?!__MACOSX).*\.(csv|tsv|txt)$|^xl\/.*\.(xml|rels)$/i;
const UNZIPPING_SHARE = 0.1;

/** A text file is one sheet. A workbook or a zip file can hold several. */
export async function readSheets(bytes: Uint8Array, pace: Pace): Promise<Sheet[]> {
  checkSize(bytes.length);
  const startsWith = (signature: number[]): boolean =>
    signature.every((byte, index) => bytes[index] === byte);
  if (startsWith(OLD_EXCEL)) throw new Refusal('oldExcel');
  if (!startsWith(ZIP)) return [{ name: '', rows: await textRows(bytes, pace) }];
  const members = await unzip(bytes, TEXT_OR_WORKBOOK_PART, stage(pace, 0, UNZIPPING_SHARE));
  const reading = stage(pace, UNZIPPING_SHARE, 1);
  if (members.has('xl/workbook.xml')) return workbookSheets(members, reading);
  if (members.size === 0) throw new Refusal('notText');
  const sheets: Sheet[] = [];
  for (const [name, member] of members) {
    const own = nthStage(reading, sheets.length, members.size);
    sheets.push({ name, rows: await textRows(member, own) });
  }
  return sheets;
}
