const LEVELS = 4;

/** Round levels that hold all stacks, refunds below zero. `least` is the smallest step. */
export function valueAxis(
  stacks: readonly (readonly number[])[],
  least: number,
): { min: number; max: number; step: number; levels: number[] } {
  const reach = (sign: number): number =>
    stacks.reduce(
      (most, parts) =>
        Math.max(
          most,
          parts.reduce((sum, part) => sum + Math.max(0, part * sign), 0),
        ),
      0,
    );
  const rough = Math.max(least, (reach(1) + reach(-1)) / LEVELS);
  const power = 10 ** Math.floor(Math.log10(rough));
  const step = ([1, 2, 5].find((factor) => factor * power >= rough) ?? 10) * power;
  const [above, below] = [Math.ceil(reach(1) / step) || 1, Math.ceil(reach(-1) / step)];
  const levels = Array.from({ length: above + below + 1 }, (_, index) => (index - below) * step);
  return { min: 0 - below * step, max: above * step, step, levels };
}
