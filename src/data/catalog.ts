import { sql } from 'kysely';
import {
  type CatalogRecord,
  type CatalogSource,
  searchTextOf,
  searchWordsOf,
} from '@/domain/catalog';
import { pacer } from '@/domain/pacer';
import type { Db } from './database';
import { deviceValue } from './deviceState';
import { upsertRows } from './records';
import type { CatalogModel } from './tables';

const MOST_HITS = 30;

export const loadedCatalog = deviceValue<string>('loadedCatalog');

/** Fills the table at first launch, and again when the source has changed. */
export async function loadCatalog(db: Db, source: CatalogSource): Promise<void> {
  if ((await loadedCatalog.read(db)) === source.version) return;
  const rows: CatalogModel[] = [];
  const pace = pacer();
  for (const make of await source.listMakes()) {
    await pace(0);
    (await source.listModels(make.makeId)).forEach((model, rank) => {
      const record = { ...make, ...model };
      rows.push({ ...record, searchText: searchTextOf(record), rank });
    });
  }
  await db.transaction().execute(async (trx) => {
    await trx.deleteFrom('CatalogModel').execute();
    await upsertRows(trx, 'CatalogModel', rows);
    await loadedCatalog.write(trx, source.version);
  });
}

/** Each typed word starts a word of the record. Whole words and well-known models come first. */
export async function searchCatalog(db: Db, query: string): Promise<CatalogRecord[]> {
  const words = searchWordsOf(query);
  if (words.length === 0) return [];
  const wholeWords = words.map((word) => sql`(searchText like ${`% ${word} %`})`);
  return db
    .selectFrom('CatalogModel')
    .select(['makeId', 'makeName', 'modelId', 'modelName'])
    .where((eb) => eb.and(words.map((word) => eb('searchText', 'like', `% ${word}%`))))
    .orderBy(sql.join(wholeWords, sql` + `), 'desc')
    .orderBy('rank')
    .orderBy('makeName')
    .limit(MOST_HITS)
    .execute();
}
