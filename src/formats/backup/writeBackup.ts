import { fromByteArray } from 'base64-js';
import { OWN_TABLES, type OwnTable } from '@/domain/records';
import { BACKUP_FORMAT, BACKUP_VERSION, Checksum, toBackupRow } from './layout';

export interface BackupContent {
  createdAt: number;
  /** Hands over a table's rows, a page at a time. */
  eachPage: (table: OwnTable, take: (rows: readonly object[]) => Promise<void>) => Promise<void>;
  eachFile: (take: (name: string, bytes: Uint8Array) => Promise<void>) => Promise<void>;
}

/** One JSON object with a row or file on each line. */
export async function writeBackup(
  content: BackupContent,
  append: (text: string) => Promise<void>,
): Promise<void> {
  const checksum = new Checksum();
  let separator = '';
  const lines = (place: string, values: readonly unknown[]): Promise<void> => {
    const texts = values.map((value) => JSON.stringify(value));
    for (const json of texts) checksum.add(place, json);
    if (texts.length === 0) return Promise.resolve();
    const text = `${separator}\n${texts.join(',\n')}`;
    separator = ',';
    return append(text);
  };
  const open = (text: string): Promise<void> => {
    separator = '';
    return append(text);
  };

  const head = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt: new Date(content.createdAt).toISOString(),
  };
  for (const [place, value] of Object.entries(head)) checksum.add(place, JSON.stringify(value));
  await append(`${JSON.stringify(head).slice(0, -1)},"tables":{`);
  for (const [index, table] of OWN_TABLES.entries()) {
    await open(`${index > 0 ? '],' : ''}\n"${table}":[`);
    await content.eachPage(table, (rows) => lines(table, rows.map(toBackupRow)));
  }
  await open(']},\n"files":[');
  await content.eachFile((name, bytes) => lines('files', [{ name, data: fromByteArray(bytes) }]));
  await append(`],\n"checksum":${checksum.value}}\n`);
}
