import type { EntryForm } from '@/domain/forms/entryFields';
import type { Db } from './database';
import { deviceValue } from './deviceState';
import type { Store } from './store';
import { pathsOf, removeUnusedFiles } from './storedFiles';

/** A half-typed entry. `id` is the entry's, stored or not. */
export interface Draft {
  id: string;
  vehicleId: string;
  form: EntryForm;
}

const drafts = deviceValue<Draft[]>('drafts');

export async function readDrafts(db: Db): Promise<Draft[]> {
  return (await drafts.read(db)) ?? [];
}

export async function keepDraft(db: Db, draft: Draft): Promise<void> {
  await db.transaction().execute(async (trx) => {
    const others = (await readDrafts(trx)).filter(({ id }) => id !== draft.id);
    await drafts.write(trx, [...others, draft]);
  });
}

/** Returns the files that they held, to be removed after the commit. */
export async function dropDrafts(trx: Db, isDropped: (draft: Draft) => boolean): Promise<string[]> {
  const all = await readDrafts(trx);
  const dropped = all.filter(isDropped);
  if (dropped.length > 0)
    await drafts.write(
      trx,
      all.filter((draft) => !dropped.includes(draft)),
    );
  return dropped.flatMap(({ form }) => pathsOf(form.receipts));
}

export async function discardDraft(store: Store, id: string): Promise<void> {
  const files = await store.db
    .transaction()
    .execute((trx) => dropDrafts(trx, (draft) => draft.id === id));
  await removeUnusedFiles(store, files);
}
