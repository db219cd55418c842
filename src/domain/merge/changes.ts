import { eachPaced, pacer } from '../pacer';
import { type AnyRecord, RECORD_TABLES, type RecordTable, type Snapshot } from '../records';
import { isSameContent } from './content';

export interface TableChanges {
  table: RecordTable;
  added: AnyRecord[];
  changed: AnyRecord[];
  /** The same content under a later stamp. */
  restamped: AnyRecord[];
  deleted: AnyRecord[];
}

/** What it takes to get from one state to the other, parents first. */
export async function changesBetween(before: Snapshot, after: Snapshot): Promise<TableChanges[]> {
  const pace = pacer();
  const all: TableChanges[] = [];
  for (const table of RECORD_TABLES) {
    const left = new Map<string, AnyRecord>();
    await eachPaced<AnyRecord>(before[table], pace, (row) => left.set(row.id, row));
    const changes: Omit<TableChanges, 'deleted'> = { table, added: [], changed: [], restamped: [] };
    await eachPaced<AnyRecord>(after[table], pace, (row) => {
      const old = left.get(row.id);
      left.delete(row.id);
      if (!old) changes.added.push(row);
      else if (old !== row && !isSameContent(old, row)) changes.changed.push(row);
      else if (old.updatedAt !== row.updatedAt) changes.restamped.push(row);
    });
    all.push({ ...changes, deleted: [...left.values()] });
  }
  return all;
}
