interface Run<Item> {
  item: Item;
  before: Run<Item> | undefined;
  weight: number;
  first: number;
  last: number;
}

/**
 * The heaviest subsequence whose values never go down and, among those, the one that rises least.
 * A Fenwick tree over the values' ranks keeps it at n log n.
 */
export function heaviestRisingRun<Item>(
  items: readonly Item[],
  valueOf: (item: Item) => number,
  weightOf: (item: Item) => number,
): readonly Item[] {
  const values = items.map(valueOf);
  if (values.every((value, index) => value >= (values[index - 1] ?? value))) return items;

  const ranks = new Map<number, number>();
  for (const value of Float64Array.from(values).sort()) {
    if (!ranks.has(value)) ranks.set(value, ranks.size + 1);
  }
  const tree = new Array<Run<Item> | undefined>(ranks.size + 1).fill(undefined);
  let best: Run<Item> | undefined;

  for (const item of items) {
    const last = valueOf(item);
    const rank = ranks.get(last) ?? 1;
    let before: Run<Item> | undefined;
    for (let node = rank; node > 0; node -= node & -node) before = betterStart(before, tree[node]);

    const weight = (before?.weight ?? 0) + weightOf(item);
    const run = { item, before, weight, first: before?.first ?? last, last };
    for (let node = rank; node < tree.length; node += node & -node) {
      tree[node] = betterStart(tree[node], run);
    }
    if (!best || (weight - best.weight || best.last - best.first - (last - run.first)) > 0) {
      best = run;
    }
  }

  const kept: Item[] = [];
  for (let run = best; run; run = run.before) kept.push(run.item);
  return kept.reverse();
}

function betterStart<Item>(a?: Run<Item>, b?: Run<Item>): Run<Item> | undefined {
  if (!a || !b) return a ?? b;
  return (b.weight - a.weight || b.first - a.first) > 0 ? b : a;
}
