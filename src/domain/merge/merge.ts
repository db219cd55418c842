import { eachPaced, type Pace, pacer } from '../pacer';
import {
  type AnyRecord,
  emptySnapshot,
  parentIdOf,
  RECORD_TABLES,
  type RecordTable,
  type Snapshot,
  type Tombstone,
} from '../records';
import { isAsPosted } from '../recurringCost';
import { aliasOf, followAliases, importedOnBoth } from './aliases';
import { newerOf } from './content';
import type { Twin } from './twins';

export interface MergeChoices {
  /** The twins that the owner says are the same. */
  same: readonly Twin[];
  keepDeletedThere: boolean;
  bringBackDeletedHere: boolean;
}

export const PLAIN_MERGE: MergeChoices = {
  same: [],
  keepDeletedThere: false,
  bringBackDeletedHere: false,
};

interface Candidate {
  table: RecordTable;
  row: AnyRecord;
  /** The owner wants it, whatever a tombstone says. */
  isKept: boolean;
}

/** The newer row or deletion wins. Both directions give the same result, and so does a repeat. */
export async function mergeSnapshots(
  mine: Snapshot,
  theirs: Snapshot,
  choices: MergeChoices,
): Promise<Snapshot> {
  const pace = pacer();
  const tombstones = mergeTombstones([
    ...mine.Tombstone,
    ...theirs.Tombstone,
    ...choices.same.map((twin) => aliasOf(twin.table, twin.mine, twin.theirs)),
  ]);
  for (const alias of await importedOnBoth(mine, theirs, tombstones, pace))
    tombstones.set(alias.id, alias);
  const candidates = new Map<string, Candidate>();
  const sides = [
    [mine, choices.keepDeletedThere],
    [theirs, choices.bringBackDeletedHere],
  ] as const;
  for (const table of RECORD_TABLES) {
    for (const [side, isKept] of sides) {
      await eachPaced<AnyRecord>(side[table], pace, (original) => {
        const row = followAliases(original, tombstones);
        const rival = candidates.get(row.id);
        const isTwin =
          table === 'Vehicle' && choices.same.some((twin) => twin.theirs === original.id);
        const winner = !rival ? row : isTwin ? combined(rival.row, row) : newerOf(rival.row, row);
        candidates.set(row.id, {
          table,
          row: withImportOf(rival?.row, winner),
          isKept: isKept || Boolean(rival?.isKept),
        });
      });
    }
  }

  const lastActivity = await activityOf([...candidates.values()], tombstones, pace);
  const merged = { ...emptySnapshot(), Settings: mine.Settings };
  const alive = new Set<string | null>([null]);
  await eachPaced([...candidates.values()], pace, ({ table, row, isKept }) => {
    const deletedAt = tombstones.get(row.id)?.deletedAt ?? -Infinity;
    const survives = isKept || (lastActivity.get(row.id) ?? 0) > deletedAt;
    if (!survives || !alive.has(parentIdOf(row))) return;
    alive.add(row.id);
    tombstones.delete(row.id);
    // Stamped past its deletion, so that it also returns on the device that deleted it.
    (merged[table] as AnyRecord[]).push(
      row.updatedAt > deletedAt ? row : { ...row, updatedAt: deletedAt + 1 },
    );
  });
  merged.Tombstone = [...tombstones.values()];

  const factors = new Map(mine.FuelFactor.map((factor) => [factor.fuelType, factor]));
  for (const factor of theirs.FuelFactor) {
    factors.set(factor.fuelType, newerOf(factors.get(factor.fuelType) ?? factor, factor));
  }
  merged.FuelFactor = [...factors.values()];
  return merged;
}

/** When the owner last touched each row or anything that belongs to it. `candidates` has parents first. */
async function activityOf(
  candidates: Candidate[],
  tombstones: Map<string, Tombstone>,
  pace: Pace,
): Promise<Map<string, number>> {
  const latest = new Map<string, number>();
  await eachPaced(candidates.reverse(), pace, ({ row }) => {
    const ofChildren = latest.get(row.id) ?? 0;
    const time = Math.max(row.updatedAt, ofChildren);
    latest.set(row.id, time);
    const parentId = parentIdOf(row);
    if (parentId === null || time <= (tombstones.get(row.id)?.deletedAt ?? -Infinity)) return;
    const byOwner = 'recurringId' in row && isAsPosted(row) ? ofChildren : time;
    latest.set(parentId, Math.max(latest.get(parentId) ?? 0, byOwner));
  });
  return latest;
}

function mergeTombstones(all: Tombstone[]): Map<string, Tombstone> {
  const merged = new Map<string, Tombstone>();
  for (const tombstone of all) {
    const rival = merged.get(tombstone.id) ?? tombstone;
    const [mergedInto = null] = [rival, tombstone].flatMap((one) => one.mergedInto ?? []).sort();
    merged.set(tombstone.id, {
      ...tombstone,
      mergedInto,
      deletedAt: Math.max(rival.deletedAt, tombstone.deletedAt),
    });
  }
  return merged;
}

/** The newer of two records of one vehicle, with its gaps filled from the other. */
function combined(a: AnyRecord, b: AnyRecord): AnyRecord {
  const newer = newerOf(a, b);
  const filled = Object.entries(newer).filter(([, value]) => value !== null);
  return {
    ...(newer === a ? b : a),
    ...Object.fromEntries(filled),
    updatedAt: newer.updatedAt + 1,
  };
}

/** An entry that both devices imported stays part of this one's import, which can then undo it. */
function withImportOf(mine: AnyRecord | undefined, row: AnyRecord): AnyRecord {
  return mine && 'importId' in mine && 'importId' in row && mine.importId !== row.importId
    ? { ...row, importId: mine.importId }
    : row;
}
