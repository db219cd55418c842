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
export function changesBetween(before: Snapshot, after: Snapshot): TableChanges[] {
  return RECORD_TABLES.map((table) => {
    const left = new Map<string, AnyRecord>(before[table].map((row) => [row.id, row]));
    const changes: Omit<TableChanges, 'deleted'> = { table, added: [], changed: [], restamped: [] };
    for (const row of after[table]) {
      const old = left.get(row.id);
      left.delete(row.id);
      if (!old) changes.added.push(row);
      else if (old !== row && !isSameContent(old, row)) changes.changed.push(row);
      else if (old.updatedAt !== row.updatedAt) changes.restamped.push(row);
    }
    return { ...changes, deleted: [...left.values()] };
  });
}
