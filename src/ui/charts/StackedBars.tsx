import SvgChart, { SVGRenderer } from '@wuba/react-native-echarts/svgChart';
import { BarChart } from 'echarts/charts';
import { GridComponent } from 'echarts/components';
import { init, use as register } from 'echarts/core';
import { type ReactNode, useEffect, useRef } from 'react';
import { type EntryColorName, entryColors } from '@/theme/colors';
import { useColors, useScheme } from '../theme';

register([SVGRenderer, BarChart, GridComponent]);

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
  const canvas = useRef<HTMLElement>(null);
  const scheme = useScheme();
  const { separator } = useColors();
  useEffect(() => {
    const chart = init(canvas.current, null, { renderer: 'svg', width, height });
    chart.setOption({
      animation: false,
      grid: { left: 0, right: 0, top: 1, bottom: 1, outerBoundsMode: 'none' },
      xAxis: { type: 'category', show: false, data: stacks.map((_, index) => index) },
      yAxis: {
        min,
        max,
        interval: step,
        axisLabel: { show: false },
        splitLine: { lineStyle: { color: separator } },
      },
      series: categories.map((category) => ({
        type: 'bar',
        stack: 'cost',
        silent: true,
        barWidth: 24,
        color: entryColors[category][scheme],
        data: stacks.map((stack) => stack[category] ?? null),
      })),
    });
    return () => chart.dispose();
  }, [stacks, categories, min, max, step, width, height, scheme, separator]);
  return <SvgChart ref={canvas as never} handleGesture={false} />;
}
