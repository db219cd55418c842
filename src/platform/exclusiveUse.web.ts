import type * as Phone from './exclusiveUse';

/** After a reload the old page may hold the lock for a moment more. */
const PATIENCE_MS = 400;

/**
 * Resolves once no other tab has the log open, and holds it until this tab closes. A second tab
 * must not even try to open the database: sqlite-wasm would then delete its storage.
 */
export const claimExclusiveUse: typeof Phone.claimExclusiveUse = (onWaiting) =>
  new Promise((resolve, reject) => {
    const waiting = setTimeout(onWaiting, PATIENCE_MS);
    navigator.locks
      .request('vehicle-expense-log', () => {
        clearTimeout(waiting);
        resolve();
        return new Promise<never>(() => {});
      })
      .catch(reject);
  });
