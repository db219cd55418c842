import { useMemo, useState } from 'react';
import { type RangeChoice, rangeOf } from '@/domain/figures/range';
import type { TimeRange } from '@/domain/time';
import { useLocalToday } from '@/state/clock';

export interface ChosenRange {
  choice: RangeChoice;
  choose: (choice: RangeChoice) => void;
  range: TimeRange;
  today: number;
}

export function useRange(initial: RangeChoice = 'all'): ChosenRange {
  const today = useLocalToday();
  const [choice, choose] = useState(initial);
  return { choice, choose, today, range: useMemo(() => rangeOf(choice, today), [choice, today]) };
}
