import type { FileStore, StoredFile } from './files.types';

async function folder(): Promise<FileSystemDirectoryHandle> {
  const root = await navigator.storage.getDirectory();
  return root.getDirectoryHandle('files', { create: true });
}

export async function storedFile(name: string): Promise<File> {
  return (await (await folder()).getFileHandle(name)).getFile();
}

export const files: FileStore = {
  async write(name, bytes) {
    const handle = await (await folder()).getFileHandle(name, { create: true });
    const writable = await handle.createWritable();
    await writable.write(bytes);
    await writable.close();
  },
  read: async (name) => new Uint8Array(await (await storedFile(name)).arrayBuffer()),
  async remove(name) {
    await (await folder()).removeEntry(name).catch((error: unknown) => {
      if (!(error instanceof DOMException && error.name === 'NotFoundError')) throw error;
    });
  },
  async list() {
    const found: StoredFile[] = [];
    for await (const handle of (await folder()).values()) {
      if (!(handle instanceof FileSystemFileHandle)) continue;
      found.push({ name: handle.name, size: (await handle.getFile()).size });
    }
    return found;
  },
};
