import { toByteArray } from 'base64-js';
import { eachPaced, pacer } from '@/domain/pacer';
import {
  emptySnapshot,
  OWN_TABLES,
  parentIdOf,
  RECORD_TABLES,
  type Snapshot,
} from '@/domain/records';
import { JsonValues } from './jsonValues';
import { BACKUP_FORMAT, BACKUP_VERSION, Checksum, fromBackupRow } from './layout';
import { BACKUP_LIMITS, BackupRefusal } from './refusal';
import type * as Schemas from './schemas';

export interface BackupFile {
  size: number;
  read: (offset: number, length: number) => Promise<Uint8Array>;
}

export interface Backup {
  createdAt: number;
  rows: Snapshot;
  /** Keys into the backup, and never paths. */
  fileNames: Set<string>;
}

interface Listeners {
  onProgress?: (share: number) => void;
  onFile?: (name: string, bytes: () => Uint8Array<ArrayBuffer>) => Promise<void>;
}

const CHUNK_BYTES = 128 * 1024;
const PATHS = ['$.format', '$.version', '$.createdAt', '$.tables.*.*', '$.files.*', '$.checksum'];

/** Takes the values of a backup in the order of the file. */
class Collector {
  readonly backup: Backup = { createdAt: 0, rows: emptySnapshot(), fileNames: new Set() };
  readonly files: { name: string; data: string }[] = [];
  isOurs = false;
  isVerified = false;
  private rowCount = 0;
  private readonly checksum = new Checksum();

  constructor(private readonly schemas: typeof Schemas) {}

  take(place: string, value: unknown): void {
    this.isOurs ||= place === 'format' && value === BACKUP_FORMAT;
    if (!this.isOurs) throw new BackupRefusal('foreign');
    this.isVerified = place === 'checksum' && value === this.checksum.value;
    this.checksum.add(place, JSON.stringify(value));

    const table = OWN_TABLES.find((name) => name === place);
    if (table) {
      if (++this.rowCount > BACKUP_LIMITS.rows) throw new BackupRefusal('tooManyRows');
      (this.backup.rows[table] as object[]).push(
        this.schemas.ROW_SCHEMAS[table].parse(fromBackupRow(value)),
      );
    } else if (place === 'files') {
      const file = this.schemas.FILE_SCHEMA.parse(value);
      this.backup.fileNames.add(file.name);
      this.files.push(file);
    } else if (place === 'version' && Number(value) > BACKUP_VERSION) {
      throw new BackupRefusal('newer');
    } else if (place === 'createdAt') {
      this.backup.createdAt = Date.parse(String(value)) || 0;
    }
  }
}

/** Reads and checks a whole backup, holding one attachment at a time. */
export async function readBackup(
  file: BackupFile,
  { onProgress, onFile }: Listeners = {},
): Promise<Backup> {
  if (file.size > BACKUP_LIMITS.gigabytes * 1e9) throw new BackupRefusal('tooLarge');
  // Loaded only now, since zod is large.
  const collector = new Collector(await import('./schemas'));
  const parser = new JsonValues(PATHS, (place, value) => collector.take(place, value));

  for (let offset = 0; offset < file.size; offset += CHUNK_BYTES) {
    const chunk = await file.read(offset, CHUNK_BYTES);
    try {
      parser.write(chunk);
    } catch (error) {
      if (!collector.isOurs) throw new BackupRefusal('foreign');
      throw error instanceof BackupRefusal ? error : new BackupRefusal('damaged');
    }
    if (!collector.isOurs) break;
    for (const { name, data } of collector.files.splice(0)) {
      await onFile?.(name, () => toByteArray(data) as Uint8Array<ArrayBuffer>);
    }
    onProgress?.((offset + chunk.length) / file.size);
  }
  if (!collector.isOurs) throw new BackupRefusal('foreign');
  if (!parser.isEnded) throw new BackupRefusal('truncated');
  if (!collector.isVerified || !(await isWhole(collector.backup.rows)))
    throw new BackupRefusal('damaged');
  return collector.backup;
}

async function isWhole(rows: Snapshot): Promise<boolean> {
  const ids = new Set<string | null>([null]);
  let isLinked = true;
  const pace = pacer();
  for (const table of RECORD_TABLES) {
    await eachPaced<Snapshot[typeof table][number]>(rows[table], pace, (row) => {
      isLinked &&= !ids.has(row.id) && ids.has(parentIdOf(row));
      ids.add(row.id);
    });
  }
  return isLinked && rows.Settings.length === 1;
}
