import type * as Phone from './databaseFile';

/** sqlite-wasm keeps each database in a pool file, after a header that starts with its name. */
const HEADER_BYTES = 4096;

async function findIn(folder: FileSystemDirectoryHandle, name: string): Promise<Blob | null> {
  for await (const handle of folder.values()) {
    if (handle instanceof FileSystemFileHandle) {
      const file = await handle.getFile();
      if ((await file.slice(0, 512).text()).includes(`${name}\0`)) return file.slice(HEADER_BYTES);
    } else if (handle instanceof FileSystemDirectoryHandle && handle.name !== 'files') {
      const found = await findIn(handle, name);
      if (found) return found;
    }
  }
  return null;
}

export const readDatabaseFile: typeof Phone.readDatabaseFile = async (name) => {
  const file = await findIn(await navigator.storage.getDirectory(), name);
  if (!file) throw new Error('No database is stored.');
  return new Uint8Array(await file.arrayBuffer());
};
