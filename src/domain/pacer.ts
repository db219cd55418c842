const SLICE_MS = 30;

/** Call the result often during long work. Now and then it reports progress and lets input through. */
export function pacer(onProgress?: (share: number) => void): (share: number) => Promise<void> {
  let resumedAt = Date.now();
  return async (share) => {
    if (Date.now() - resumedAt < SLICE_MS) return;
    onProgress?.(share);
    await new Promise((resume) => setTimeout(resume));
    resumedAt = Date.now();
  };
}

export type Pace = ReturnType<typeof pacer>;

/** `Array.map` for long lists. It reports progress from `from` to `to`. */
export async function mapPaced<Item, Result>(
  items: readonly Item[],
  pace: Pace,
  map: (item: Item, index: number) => Result,
  [from, to] = [0, 1],
): Promise<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    if (results.length % 500 === 0)
      await pace(from + ((to - from) * results.length) / items.length);
    results.push(map(item, results.length));
  }
  return results;
}
