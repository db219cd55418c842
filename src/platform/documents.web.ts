import { getDocumentAsync } from 'expo-document-picker';
import type * as Phone from './documents';
import type { Chunk } from './documents.types';
import { safeFileName } from './fileName';

const BLOB_LENGTH = 4e6;
const DOWNLOAD_MS = 60_000;

export const pickDocument: typeof Phone.pickDocument = async (type = ['*/*']) => {
  const { file, uri } = (await getDocumentAsync({ type, base64: false })).assets?.[0] ?? {};
  if (!file || !uri) return null;
  return {
    name: file.name,
    size: file.size,
    uri,
    read: async (offset, length) =>
      new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
  };
};

export const shareDocument: typeof Phone.shareDocument = async ({ name, mime, write }) => {
  // The browser keeps blobs outside the page's memory, and on disk once they are large.
  const parts: Blob[] = [];
  let pending: Chunk[] = [];
  let length = 0;
  await write((chunk) => {
    // A blob would encode all of the text at the end, and more slowly.
    pending.push(typeof chunk === 'string' ? new TextEncoder().encode(chunk) : chunk);
    // Each blob costs a call to another process.
    if ((length += chunk.length) > BLOB_LENGTH) {
      parts.push(new Blob(pending));
      [pending, length] = [[], 0];
    }
    return Promise.resolve();
  });
  const href = URL.createObjectURL(new Blob([...parts, ...pending], { type: mime }));
  Object.assign(document.createElement('a'), { href, download: safeFileName(name) }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_MS);
};
