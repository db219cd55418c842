import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const stored = (name: string): File => new File(Paths.document, 'files', name);

/** An address that shows a stored file, or null if the file is missing. */
export function addressOf(name: string): Promise<string | null> {
  const file = stored(name);
  return Promise.resolve(file.exists ? file.uri : null);
}

export async function openPdf(name: string): Promise<void> {
  const file = stored(name);
  const options = { mimeType: 'application/pdf' };
  await ((await file.canPreview(options)) ? file.preview(options) : shareAsync(file.uri, options));
}

/** Reads a temporary file and lets go of it. */
export async function takeBytes(uri: string): Promise<Uint8Array<ArrayBuffer>> {
  try {
    return await new File(uri).bytes();
  } finally {
    release(uri);
  }
}

/** Deletes a picker's copy, which still holds the photo's location. */
export function release(uri: string): void {
  const file = new File(uri);
  if (uri.startsWith(Paths.cache.uri) && file.exists) file.delete();
}
