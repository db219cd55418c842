import type { EmissionFactors } from '@/domain/emissions';
import type { Analysis } from '@/domain/figures/analysis';
import { periodKindFor, spendingBy, totalsByType } from '@/domain/figures/spending';
import { summarise } from '@/domain/figures/summary';
import type { TimeRange } from '@/domain/time';
import type { ReportFigures } from '@/formats/report/vehicleReport';
import { figureCards } from '@/i18n/figureCards';
import type { Format } from '@/i18n/format';
import { periodLabel } from '@/i18n/periods';

const MOST_BARS = 36;

export function reportFigures(
  analysis: Analysis,
  factors: EmissionFactors,
  range: TimeRange,
  format: Format,
): ReportFigures {
  const summary = summarise(analysis, factors, range);
  const kind = periodKindFor(summary.entries, MOST_BARS);
  const totals = totalsByType(summary.entries);
  return {
    cards: figureCards(summary, analysis.vehicle, format),
    bars: spendingBy(summary.entries, kind).map(({ firstMonth, cents }) => ({
      label: periodLabel(firstMonth, kind, format),
      parts: totals.filter(([type]) => cents[type]).map(([type]) => [type, cents[type] ?? 0]),
    })),
    totals,
  };
}
