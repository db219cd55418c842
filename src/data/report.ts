import { fromByteArray } from 'base64-js';
import type { Receipt } from '@/domain/entry';
import type { ReceiptImage } from '@/formats/report/vehicleReport';
import type { Db } from './database';
import { listOf } from './records';
import type { Store } from './store';

/** What the owner typed beside the numbers, by entry. */
export async function readEntryTexts(db: Db, ids: readonly string[]): Promise<Map<string, string>> {
  const rows = await db
    .selectFrom('Entry')
    .select(['id', 'place', 'note'])
    .where('id', 'in', listOf(ids))
    .execute();
  return new Map(
    rows.map(({ id, place, note }) => [id, [place, note].filter(Boolean).join(' · ')]),
  );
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
