import { confirmedEntry, fixedEntry, mergedEntry } from '@/domain/check/applyFix';
import type { Finding, Fix } from '@/domain/check/finding';
import { replacementFields } from '@/domain/check/restarts';
import { buildEntry, type Entry, type Receipt } from '@/domain/entry';
import type { Db } from './database';
import { readEntry, readReceipts, writeEntries } from './entries';
import { deleteRecords, saveRecords } from './records';
import type { Store } from './store';

/** What it takes to undo an answer: the rows as they were, and the entries it added. */
export interface Undo {
  entries: Entry[];
  receipts: Receipt[];
  addedIds: string[];
}

const NOTHING: Undo = { entries: [], receipts: [], addedIds: [] };

/** Applies a fix, or with null remembers that the entry is right. All or nothing. */
export function answerFinding(store: Store, finding: Finding, fix: Fix | null): Promise<Undo> {
  const now = store.now();
  return store.db.transaction().execute(async (trx) => {
    const entry = await readEntry(trx, finding.entry.id);
    if (!entry) return NOTHING;
    if (fix?.action === 'mergeInto') return mergeDuplicate(trx, entry, fix.entryId, now);
    if (fix?.action === 'recordReplacement') {
      const record = { id: store.newId(), vehicleId: entry.vehicleId, updatedAt: now };
      await writeEntries(trx, [buildEntry({ ...record, ...replacementFields(entry, fix) })], now);
      return { ...NOTHING, addedIds: [record.id] };
    }
    const answered = fix ? fixedEntry(entry, fix) : confirmedEntry(entry, finding.kind);
    await writeEntries(trx, [answered], now);
    return { ...NOTHING, entries: [entry] };
  });
}

async function mergeDuplicate(trx: Db, entry: Entry, keptId: string, now: number): Promise<Undo> {
  const kept = await readEntry(trx, keptId);
  // Without its twin, the entry is the only record.
  if (!kept) return NOTHING;
  const receipts = await readReceipts(trx, [entry.id]);
  const moved = receipts.map((receipt) => ({ ...receipt, entryId: keptId }));
  await saveRecords(trx, 'Receipt', moved, now);
  await writeEntries(trx, [mergedEntry(kept, entry)], now);
  await deleteRecords(trx, 'Entry', [entry.id], now);
  return { ...NOTHING, entries: [kept, entry], receipts };
}

export async function undoAnswer({ db, now }: Store, undo: Undo): Promise<void> {
  await db.transaction().execute(async (trx) => {
    await saveRecords(trx, 'Entry', undo.entries, now());
    await saveRecords(trx, 'Receipt', undo.receipts, now());
    await deleteRecords(trx, 'Entry', undo.addedIds, now());
  });
}
