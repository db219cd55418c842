import { storedFile } from './files.web';
import type * as Phone from './localFiles';

// The type is ours, never the file's, so that nothing from a backup can open as a page.
const typeOf = (name: string): string =>
  name.endsWith('.pdf') ? 'application/pdf' : name.endsWith('.png') ? 'image/png' : 'image/jpeg';

export const addressOf: typeof Phone.addressOf = (name) =>
  storedFile(name).then(
    (file) => URL.createObjectURL(file.slice(0, file.size, typeOf(name))),
    () => null,
  );

export const openPdf: typeof Phone.openPdf = async (name) => {
  const address = await addressOf(name);
  if (address) window.open(address, '_blank');
};

export const takeBytes: typeof Phone.takeBytes = async (uri) => {
  const bytes = new Uint8Array(await (await fetch(uri)).arrayBuffer());
  release(uri);
  return bytes;
};

export const release: typeof Phone.release = (uri) => URL.revokeObjectURL(uri);
