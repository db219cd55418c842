import { compact } from '../catalog';
import { fold } from '../fold';
import type { Snapshot } from '../records';

/** A vehicle or tariff that both devices seem to have created on their own. */
export interface Twin {
  table: 'Vehicle' | 'Tariff';
  mine: string;
  theirs: string;
  name: string;
}

type Named = { id: string; name: string; plate?: string | null };

function isAlike(a: Named, b: Named): boolean {
  const plates = [a, b].map(({ plate }) => compact(plate ?? ''));
  return plates.every(Boolean) ? plates[0] === plates[1] : fold(a.name) === fold(b.name);
}

export function findTwins(mine: Snapshot, theirs: Snapshot): Twin[] {
  return (['Vehicle', 'Tariff'] as const).flatMap((table) => {
    const unknownTo = (other: Snapshot, rows: Named[]): Named[] => {
      const known = new Set([...other[table], ...other.Tombstone].map(({ id }) => id));
      return rows.filter(({ id }) => !known.has(id));
    };
    const candidates = unknownTo(theirs, mine[table]);
    return unknownTo(mine, theirs[table]).flatMap((row) => {
      const index = candidates.findIndex((candidate) => isAlike(candidate, row));
      const [twin] = index < 0 ? [] : candidates.splice(index, 1);
      return twin ? { table, mine: twin.id, theirs: row.id, name: twin.name } : [];
    });
  });
}
