import { File } from 'expo-file-system';

export const shared: { name: string; mimeType?: string; bytes: Uint8Array }[] = [];

beforeEach(() => void (shared.length = 0));

export async function shareAsync(uri: string, { mimeType }: { mimeType?: string } = {}) {
  if (!/^file:\/\/\/(cache|documents)\//.test(uri))
    throw new Error('Only local files can be shared.');
  const file = new File(uri);
  shared.push({ name: file.name, mimeType, bytes: await file.bytes() });
}
