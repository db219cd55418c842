import { Directory, File, Paths } from 'expo-file-system';
import type { FileStore } from './files.types';

function folder(): Directory {
  const directory = new Directory(Paths.document, 'files');
  directory.create({ idempotent: true });
  return directory;
}

export const files: FileStore = {
  write: async (name, bytes) => new File(folder(), name).write(bytes),
  read: async (name) => new File(folder(), name).bytes(),
  remove: (name) =>
    Promise.resolve().then(() => {
      const file = new File(folder(), name);
      if (file.exists) file.delete();
    }),
  list: () =>
    Promise.resolve().then(() =>
      folder()
        .list()
        .map(({ name, size }) => ({ name, size: size ?? 0 })),
    ),
};
