import { openAsync } from '@op-engineering/op-sqlite';
import { File } from 'expo-file-system';

/** The database as it lies on the disk, also when SQLite cannot read it. */
export async function readDatabaseFile(name: string): Promise<Uint8Array<ArrayBuffer>> {
  const database = await openAsync({ name });
  const path = database.getDbPath();
  database.close();
  return new File(`file://${encodeURI(path)}`).bytes();
}
