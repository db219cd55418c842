import { File, Paths } from 'expo-file-system';

/** What the owner picks next. With nothing here, they cancel. */
export const nextPicks: { name: string; bytes: Uint8Array }[] = [];

export async function getDocumentAsync() {
  const pick = nextPicks.shift();
  if (!pick) return { canceled: true, assets: null };
  const copy = new File(Paths.cache, pick.name);
  await copy.write(pick.bytes);
  return { canceled: false, assets: [{ name: pick.name, uri: copy.uri }] };
}
