/** Resolves with a way to switch once a new version is ready. On a phone the store does that. */
export function waitForUpdate(): Promise<(() => void) | null> {
  return Promise.resolve(null);
}
