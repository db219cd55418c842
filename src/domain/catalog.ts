import { fold } from './fold';

export interface CatalogRecord {
  makeId: number;
  makeName: string;
  modelId: number;
  modelName: string;
}

export interface CatalogSource {
  /** Changes with the records, so that the app can tell without reading them. */
  version: string;
  listMakes: () => Promise<Pick<CatalogRecord, 'makeId' | 'makeName'>[]>;
  /** The best known first. */
  listModels: (makeId: number) => Promise<Pick<CatalogRecord, 'modelId' | 'modelName'>[]>;
}

const NICKNAMES: [RegExp, string][] = [
  [/^volkswagen$/, 'vw'],
  [/^chevrolet$/, 'chevy'],
  [/^ram$/, 'dodge ram'],
  [/^(\d) series/, '$1er $1er reihe'],
  [/^(\w+)-class/, '$1-klasse'],
  [/^beetle$/, 'kafer kaefer'],
  [/^(transporter|multivan|caravelle)$/, 'bulli bus t4 t5 t6 t7'],
];

export function compact(text: string): string {
  return fold(text).replace(/[^a-z0-9]/g, '');
}

/** "ID.3" is found by "id", "3" and "id3". Each word has a space before it. */
export function searchTextOf({ makeName, modelName }: CatalogRecord): string {
  const names = [makeName, modelName]
    .map(fold)
    .flatMap((name) => [
      name,
      ...NICKNAMES.filter(([pattern]) => pattern.test(name)).map(([pattern, other]) =>
        name.replace(pattern, other),
      ),
    ]);
  const words = names.flatMap((name) => [
    compact(name),
    ...name.split(' ').map(compact),
    ...(name.match(/[a-z]+|\d+/g) ?? []),
  ]);
  return ` ${[...new Set([...words, compact(makeName + modelName)])].join(' ')} `;
}

export function searchWordsOf(query: string): string[] {
  return query.split(/\s+/).map(compact).filter(Boolean);
}
