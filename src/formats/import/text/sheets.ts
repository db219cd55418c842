import { type Unzipped, unzipSync } from 'fflate';
import type { Pace } from '@/domain/pacer';
import { checkSize, Refusal } from '../refusal';
import type { Sheet } from '../source';
import { textRows } from './rows';
import { workbookSheets } from './workbook';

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

/** A text file is one sheet. A workbook or a zip file can hold several. */
export async function readSheets(bytes: Uint8Array, pace: Pace): Promise<Sheet[]> {
  checkSize(bytes.length);
  const startsWith = (signature: number[]): boolean =>
    signature.every((byte, index) => bytes[index] === byte);
  if (startsWith(OLD_EXCEL)) throw new Refusal('oldExcel');
  if (!startsWith(ZIP)) return [{ name: '', rows: await textRows(bytes, pace) }];
  const members = unzip(bytes);
  await pace(0);
  if ('xl/workbook.xml' in members) return workbookSheets(members, pace);
  if (Object.keys(members).length === 0) throw new Refusal('notText');
  const sheets: Sheet[] = [];
  for (const [name, member] of Object.entries(members))
    sheets.push({ name, rows: await textRows(member, pace) });
  return sheets;
}
