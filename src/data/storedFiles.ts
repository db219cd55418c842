import { sql } from 'kysely';
import { listOf } from './records';
import type { Store } from './store';

/** An open form or a running restore holds files that have no row yet. */
const writtenSinceStart = new Set<string>();

/** Names are generated and never used twice, so a file never changes. */
export async function storeFile(
  { files, newId }: Pick<Store, 'files' | 'newId'>,
  bytes: Uint8Array<ArrayBuffer>,
  extension: 'jpg' | 'png' | 'pdf' | 'json',
): Promise<string> {
  const name = `${newId()}.${extension}`;
  writtenSinceStart.add(name);
  try {
    await files.write(name, bytes);
  } catch (error) {
    await files.remove(name).catch(() => undefined);
    throw error;
  }
  return name;
}

/**
 * Removes those of the files that nothing refers to: no photo, no receipt, and no text in a device
 * value such as a draft. Call it after the commit. What cannot be removed waits for the next sweep.
 */
export async function removeUnusedFiles(
  { db, files }: Store,
  names: readonly string[],
): Promise<void> {
  if (names.length === 0) return;
  try {
    const { rows } = await sql<{ value: string }>`
      select value from ${listOf(names)}
      except select filePath from VehiclePhoto
      except select filePath from Receipt
      except select atom from DeviceState, json_tree(DeviceState.value)`.execute(db);
    for (const { value } of rows) await files.remove(value);
  } catch {
    // The operation before this one succeeded, and must not be reported as failed.
  }
}

/** Removes what a crash left behind. */
export async function sweepUnusedFiles(store: Store): Promise<void> {
  const names = (await store.files.list()).map(({ name }) => name);
  await removeUnusedFiles(
    store,
    names.filter((name) => !writtenSinceStart.has(name)),
  );
}

export function pathsOf(rows: readonly { filePath: string }[]): string[] {
  return rows.map(({ filePath }) => filePath);
}
