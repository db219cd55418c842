import { fromByteArray } from 'base64-js';
import { sql } from 'kysely';
import type { Receipt } from '@/domain/entry';
import type { ReceiptImage } from '@/formats/report/vehicleReport';
import type { Db } from './database';
import { listOf } from './records';
import type { Store } from './store';

/** What the owner typed beside the numbers, by entry. */
export async function readEntryTexts(db: Db, ids: readonly string[]): Promise<Map<string, string>> {
  const { packed } = await db
    .selectFrom('Entry')
    .select(sql<string>`json_group_array(json_array(id, place, note))`.as('packed'))
    .where('id', 'in', listOf(ids))
    .executeTakeFirstOrThrow();
  const rows = JSON.parse(packed) as [id: string, ...texts: (string | null)[]][];
  return new Map(rows.map(([id, ...texts]) => [id, texts.filter(Boolean).join(' · ')]));
}

export function isImage({ mime }: Receipt): boolean {
  return mime.startsWith('image/');
}

/** As data addresses, since iOS prints no local file. One whose file is gone is passed over. */
export async function readReceiptImages(
  { files }: Store,
  receipts: readonly Receipt[],
  onProgress: (share: number) => void,
): Promise<ReceiptImage[]> {
  const stored = new Set((await files.list()).map(({ name }) => name));
  const present = receipts.filter((receipt) => isImage(receipt) && stored.has(receipt.filePath));
  const images: ReceiptImage[] = [];
  for (const { entryId, filePath, mime } of present) {
    images.push({
      entryId,
      address: `data:${mime};base64,${fromByteArray(await files.read(filePath))}`,
    });
    onProgress(images.length / present.length);
  }
  return images;
}
