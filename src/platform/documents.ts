import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { OutgoingDocument, PickedDocument } from './documents.types';
import { safeFileName } from './fileName';

/** By default any type may be picked, since Android's providers label CSV files inconsistently. */
export async function pickDocument(type: string[] = ['*/*']): Promise<PickedDocument | null> {
  const asset = (await getDocumentAsync({ type })).assets?.[0];
  if (!asset) return null;
  const file = new File(asset.uri);
  const { size } = file;
  return {
    name: asset.name,
    size,
    uri: asset.uri,
    async read(offset, length) {
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return await handle.readBytes(Math.min(length, size - offset));
      } finally {
        handle.close();
      }
    },
  };
}

/** The file must exist: iOS opens no missing one. */
export async function writeInto(file: File, { write }: OutgoingDocument): Promise<void> {
  const encoder = new TextEncoder();
  const handle = file.open(FileMode.Truncate);
  try {
    await write((chunk) =>
      handle.writeBytes(typeof chunk === 'string' ? encoder.encode(chunk) : chunk),
    );
  } finally {
    handle.close();
  }
}

/** Resolves on cancel too, so nobody can tell whether the file was kept. */
export async function shareDocument(document: OutgoingDocument): Promise<void> {
  // The receiving app may read the file later, so it stays until the next one is shared.
  const outbox = new Directory(Paths.cache, 'outbox');
  if (outbox.exists) outbox.delete();
  outbox.create();
  const file = new File(outbox, safeFileName(document.name));
  file.create();
  await writeInto(file, document);
  await shareAsync(file.uri, { mimeType: document.mime });
}
