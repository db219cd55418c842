import type { PeriodKind } from '@/domain/figures/spending';
import { monthRange } from '@/domain/time';
import type { Format } from './format';

/** Two short lines, for an axis. */
export function periodLabel(firstMonth: number, kind: PeriodKind, format: Format): string {
  const part = {
    month: format.date(monthRange(firstMonth).from, 'shortMonth'),
    quarter: `Q${(firstMonth % 12) / 3 + 1}`,
    year: '',
  }[kind];
  return `${part}\n${Math.floor(firstMonth / 12)}`.trim();
}

export function periodName(firstMonth: number, kind: PeriodKind, format: Format): string {
  return kind === 'month'
    ? format.month(firstMonth)
    : periodLabel(firstMonth, kind, format).replace('\n', ' ');
}
