import { pause } from './pause';

const SLICE_MS = 20;
const ITEMS_AT_ONCE = 500;

/** Call the result often during long work. Now and then it reports progress and lets input through. */
export function pacer(onProgress?: (share: number) => void): (share: number) => Promise<void> {
  let resumedAt = Date.now();
  return async (share) => {
    if (Date.now() - resumedAt < SLICE_MS) return;
    onProgress?.(share);
    await pause();
    resumedAt = Date.now();
  };
}

export type Pace = ReturnType<typeof pacer>;

/** For a part of the work, which takes the progress from `from` to `to`. */
export function stage(pace: Pace, from: number, to: number): Pace {
  return (share) => pace(from + (to - from) * share);
}

/** For one of `count` equal parts of the work. */
export function nthStage(pace: Pace, index: number, count: number): Pace {
  return stage(pace, index / count, (index + 1) / count);
}

/** `Array.forEach` for long lists. */
export async function eachPaced<Item>(
  items: readonly Item[],
  pace: Pace,
  visit: (item: Item, index: number) => void,
): Promise<void> {
  for (let start = 0; start < items.length; start += ITEMS_AT_ONCE) {
    await pace(start / items.length);
    items
      .slice(start, start + ITEMS_AT_ONCE)
      .forEach((item, offset) => visit(item, start + offset));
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
