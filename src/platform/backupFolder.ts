import { Directory } from 'expo-file-system';
import { Platform } from 'react-native';
import { writeInto } from './documents';
import type { OutgoingDocument } from './documents.types';

export interface BackupFolder {
  /** Null if the owner cancels. */
  pick: () => Promise<string | null>;
  /** Writes the document, then deletes all but the newest `kept` files that start with `prefix`. */
  add: (folder: string, document: OutgoingDocument, prefix: string, kept: number) => Promise<void>;
}

const android: BackupFolder = {
  pick: () =>
    Directory.pickDirectoryAsync().then(
      ({ uri }) => uri,
      () => null,
    ),
  async add(uri, document, prefix, kept) {
    const folder = new Directory(uri);
    const file = folder.createFile(document.name, document.mime);
    try {
      await writeInto(file, document);
    } catch (error) {
      file.delete();
      throw error;
    }
    // A provider's address holds the whole path in its last, encoded segment.
    const nameOf = (item: { uri: string }): string =>
      decodeURIComponent(item.uri).split(/[/:]/).at(-1) ?? '';
    const ours = folder.list().filter((item) => nameOf(item).startsWith(prefix));
    ours.sort((a, b) => (nameOf(a) < nameOf(b) ? 1 : -1));
    for (const old of ours.slice(kept)) old.delete();
  },
};

/** Only Android keeps access to a picked folder after a restart. */
export const backupFolder: BackupFolder | null = Platform.OS === 'android' ? android : null;
