import { sql } from 'kysely';
import { listOf } from './records';
import type { Store } from './store';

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

/** Only at start: later, an open form may hold files that have no row yet. */
export async function sweepUnusedFiles(store: Store): Promise<void> {
  await removeUnusedFiles(
    store,
    (await store.files.list()).map(({ name }) => name),
  );
}
