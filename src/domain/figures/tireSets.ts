import type { TireSet } from '../entry';
import type { Analysis } from './analysis';
import { isTrusted } from './readings';

export interface TireUse {
  current: TireSet;
  /** The local time at which it went on. */
  since: number;
  metres: Partial<Record<TireSet, number>>;
}

/** Null until a tyre change names a set. A change without a reading counts from the last one. */
export function tireUseOf({ log }: Analysis): TireUse | null {
  const metres: TireUse['metres'] = {};
  let fitted: Pick<TireUse, 'current' | 'since'> | undefined;
  let last: number | undefined;
  for (const placed of log) {
    if (isTrusted(placed)) {
      if (fitted)
        metres[fitted.current] =
          (metres[fitted.current] ?? 0) + placed.reading - (last ?? placed.reading);
      last = placed.reading;
    }
    const { tireSet } = placed.entry;
    if (tireSet === null) continue;
    fitted = { current: tireSet, since: placed.localTime };
    metres[tireSet] ??= 0;
  }
  return fitted ? { ...fitted, metres } : null;
}
