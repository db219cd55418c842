import { type ReactNode, useMemo } from 'react';
import { type EntryColorName, entryColors } from '@/theme/colors';
import { useColors, useScheme } from '../theme';
import { Chart } from './Chart';

export type Stack = Partial<Record<EntryColorName, number>>;

interface Props {
  stacks: Stack[];
  categories: EntryColorName[];
  axis: { min: number; max: number; step: number };
  width: number;
  height: number;
}

/** Only the bars. Labels and taps are ordinary controls, so that screen readers reach them. */
export function StackedBars({ stacks, categories, axis, width, height }: Props): ReactNode {
  const { min, max, step } = axis;
  const scheme = useScheme();
  const { separator } = useColors();
  const option = useMemo(
    () => ({
      grid: { left: 0, right: 0, top: 1, bottom: 1, outerBoundsMode: 'none' },
      xAxis: { type: 'category', show: false, data: stacks.map((_, index) => index) },
      yAxis: {
        min,
        max,
        interval: step,
        axisLabel: { show: false },
        splitLine: { lineStyle: { color: separator } },
      },
      series: categories
        .filter((category) => stacks.some((stack) => category in stack))
        .map((category) => ({
          type: 'bar',
          stack: 'cost',
          silent: true,
          barWidth: 24,
          color: entryColors[category][scheme],
          data: stacks.map((stack) => stack[category] ?? null),
        })),
    }),
    [stacks, categories, min, max, step, scheme, separator],
  );
  return <Chart option={option} width={width} height={height} />;
}
