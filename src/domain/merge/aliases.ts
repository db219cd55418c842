import type { Entry } from '../entry';
import { eachPaced, type Pace, pacer } from '../pacer';
import {
  type AnyRecord,
  RECORD_TABLES,
  type RecordTable,
  type Snapshot,
  type Tombstone,
} from '../records';
import { isSameContent } from './content';

type Tombstones = ReadonlyMap<string, Tombstone>;

/** Makes two records one. The greater id gives way, so there is no circle and both devices agree. */
export function aliasOf(tableName: RecordTable, one: string, other: string): Tombstone {
  const [mergedInto, id] = one < other ? [one, other] : [other, one];
  return { id, tableName, deletedAt: 0, mergedInto };
}

export function followAliases<Row extends AnyRecord>(row: Row, tombstones: Tombstones): Row {
  let followed = row;
  for (const field of ['id', 'vehicleId', 'tariffId', 'entryId']) {
    let id = Reflect.get(row, field) as string | null | undefined;
    for (let next; id && (next = tombstones.get(id)?.mergedInto) && next < id; id = next) {
      followed = { ...followed, [field]: next };
    }
  }
  return followed;
}

/** `before` under the ids that a merge gave, so that a joined record does not count as deleted. */
export async function renamedAsIn(merged: Snapshot, before: Snapshot): Promise<Snapshot> {
  const tombstones = new Map(merged.Tombstone.map((tombstone) => [tombstone.id, tombstone]));
  const renamed = { ...before };
  const pace = pacer();
  for (const table of RECORD_TABLES) {
    const rows: AnyRecord[] = (renamed[table] = []);
    await eachPaced<AnyRecord>(before[table], pace, (row) =>
      rows.push(followAliases(row, tombstones)),
    );
  }
  return renamed;
}

/** Joins the entries that each device imported from the same file. An edited one stays apart. */
export async function importedOnBoth(
  mine: Snapshot,
  theirs: Snapshot,
  tombstones: Tombstones,
  pace: Pace,
): Promise<Tombstone[]> {
  const isOpen = ({ id, importKey }: Entry): boolean => importKey !== null && !tombstones.has(id);
  const onlyMine = new Map<string, Entry>();
  await eachPaced(mine.Entry, pace, (entry) => isOpen(entry) && onlyMine.set(entry.id, entry));
  const onlyTheirs = new Map<string | null, Entry[]>();
  await eachPaced(theirs.Entry, pace, (entry) => {
    if (!isOpen(entry) || onlyMine.delete(entry.id)) return;
    const alike = onlyTheirs.get(entry.importKey) ?? [];
    alike.push(followAliases(entry, tombstones));
    onlyTheirs.set(entry.importKey, alike);
  });

  const aliases: Tombstone[] = [];
  await eachPaced([...onlyMine.values()], pace, (original) => {
    const alike = onlyTheirs.get(original.importKey) ?? [];
    const entry = followAliases(original, tombstones);
    const index = alike.findIndex((other) => isSameContent(entry, { ...other, id: entry.id }));
    const [twin] = index < 0 ? [] : alike.splice(index, 1);
    if (twin) aliases.push(aliasOf('Entry', entry.id, twin.id));
  });
  return aliases;
}
