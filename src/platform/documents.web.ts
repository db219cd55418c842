import { getDocumentAsync } from 'expo-document-picker';
import type * as Phone from './documents';
import { safeFileName } from './fileName';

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
  const encoder = new TextEncoder();
  await write((chunk) => {
    parts.push(new Blob([typeof chunk === 'string' ? encoder.encode(chunk) : chunk]));
    return Promise.resolve();
  });
  const href = URL.createObjectURL(new Blob(parts, { type: mime }));
  Object.assign(document.createElement('a'), { href, download: safeFileName(name) }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_MS);
};
