const SLICE_MS = 20;
const ITEMS_AT_ONCE = 500;
const CHARACTERS_AT_ONCE = 50_000;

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

/** `Array.forEach` for long lists. It reports progress from `from` to `to`. */
export async function eachPaced<Item>(
  items: readonly Item[],
  pace: Pace,
  visit: (item: Item, index: number) => void,
  [from, to] = [0, 1],
): Promise<void> {
  for (let start = 0; start < items.length; start += ITEMS_AT_ONCE) {
    await pace(from + ((to - from) * start) / items.length);
    items
      .slice(start, start + ITEMS_AT_ONCE)
      .forEach((item, offset) => visit(item, start + offset));
  }
}

/** Hands a long text to a streaming parser. */
export async function eachSlice(
  text: string,
  pace: Pace,
  write: (slice: string) => void,
): Promise<void> {
  for (let start = 0; start < text.length; start += CHARACTERS_AT_ONCE) {
    await pace(start / text.length);
    write(text.slice(start, start + CHARACTERS_AT_ONCE));
  }
}

/** Work that can pause wherever it yields. */
export type Steps<Result> = Generator<void, Result, void>;

export function runAtOnce<Result>(steps: Steps<Result>): Result {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

export async function runPaced<Result>(
  steps: Steps<Result>,
  pace: Pace = pacer(),
): Promise<Result> {
  for (let step = steps.next(); ; step = steps.next()) {
    if (step.done) return step.value;
    await pace(0);
  }
}
