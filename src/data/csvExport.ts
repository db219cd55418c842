import type { Entry } from '@/domain/entry';
import { pacer } from '@/domain/pacer';
import { today } from '@/domain/time';
import type { Vehicle } from '@/domain/vehicle';
import { exportHeader, type ExportLocale, exportRow } from '@/formats/csvExport';
import { BYTE_ORDER_MARK, csvLines } from '@/formats/csvText';

import type { OutgoingDocument } from '@/platform/documents.types';
import { batches } from './records';
import { eachPage } from './snapshot';
import type { Store } from './store';
import { readFactors } from './tariffs';

/** Each vehicle's entries, oldest first. */
export function csvDocument(
  { db, now }: Store,
  vehicles: readonly Vehicle[],
  locale: ExportLocale,
  title: string,
  onProgress?: (share: number) => void,
): OutgoingDocument {
  const write: OutgoingDocument['write'] = async (append) => {
    const pace = pacer(onProgress);
    const factors = await readFactors(db);
    const logs = new Map(vehicles.map(({ id }): [string, Entry[]] => [id, []]));
    await db
      .transaction()
      .execute((trx) =>
        eachPage(trx, 'Entry', (entries) =>
          entries.forEach((entry) => logs.get(entry.vehicleId)?.push(entry)),
        ),
      );
    const count = [...logs.values()].reduce((sum, { length }) => sum + length, 0);
    let done = 0;
    await append(BYTE_ORDER_MARK + csvLines([exportHeader(locale)], locale.language));
    for (const [index, vehicle] of vehicles.entries()) {
      // Two vehicles of one name would otherwise import as one.
      const namesakes = vehicles.slice(0, index).filter(({ name }) => name === vehicle.name).length;
      const named =
        namesakes > 0 ? { ...vehicle, name: `${vehicle.name} (${namesakes + 1})` } : vehicle;
      for (const batch of batches(
        logs.get(vehicle.id)?.sort((a, b) => a.dateTime - b.dateTime) ?? [],
      )) {
        await append(
          csvLines(
            batch.map((entry) => exportRow(entry, named, factors, locale)),
            locale.language,
          ),
        );
        await pace((done += batch.length) / count);
      }
    }
  };
  return { name: `${title} ${today(now())}.csv`, mime: 'text/csv', write };
}
