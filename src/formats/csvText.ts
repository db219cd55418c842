import Papa from 'papaparse';
import type { Language } from '@/domain/settings';

export type CsvCell = string | number | null;

/** Excel takes a file without it for the system's old encoding. */
export const BYTE_ORDER_MARK = '\uFEFF';
/** A leading apostrophe is guarded too, so that taking one off gives the text back. */
const NEEDS_GUARD = /^[=+\-@\t\r']/;

/** Lines as Excel expects them in that language. Text that looks like a formula stays text. */
export function csvLines(rows: readonly CsvCell[][], language: Language): string {
  const cellOf = (cell: CsvCell): string => {
    if (typeof cell === 'number')
      return language === 'de' ? String(cell).replace('.', ',') : String(cell);
    return cell && NEEDS_GUARD.test(cell) ? `'${cell}` : (cell ?? '');
  };
  const lines = Papa.unparse(
    rows.map((row) => row.map(cellOf)),
    { delimiter: language === 'de' ? ';' : ',' },
  );
  return rows.length > 0 ? `${lines}\r\n` : '';
}

export function withoutGuard(text: string): string {
  return text.startsWith("'") && NEEDS_GUARD.test(text.slice(1)) ? text.slice(1) : text;
}
