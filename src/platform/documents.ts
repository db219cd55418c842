import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { PickedDocument } from './documents.types';

/** Any type may be picked, since Android's providers label CSV files inconsistently. */
export async function pickDocument(): Promise<PickedDocument | null> {
  const asset = (await getDocumentAsync({ type: '*/*' })).assets?.[0];
  if (!asset) return null;
  const file = new File(asset.uri);
  return { name: asset.name, size: file.size, bytes: () => file.bytes() };
}
