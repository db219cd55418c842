import SvgChart, { SVGRenderer } from '@wuba/react-native-echarts/svgChart';
import { LineChart } from 'echarts/charts';
import { GridComponent } from 'echarts/components';
import { init, use as register } from 'echarts/core';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { useColors } from '../theme';

register([SVGRenderer, LineChart, GridComponent]);

const HEIGHT = 220;
const MOST_DOTS = 48;

interface Props {
  label: string;
  periods: string[];
  values: (number | null)[];
  formatValue: (value: number) => string;
  startsAtZero: boolean;
}

/** All periods at once, however many. A table beside it gives the values. */
export function TrendLine({ label, periods, values, formatValue, startsAtZero }: Props): ReactNode {
  const canvas = useRef<HTMLElement>(null);
  const { accent, muted, separator } = useColors();
  const [width, setWidth] = useState(0);
  useEffect(() => {
    if (width === 0) return;
    const chart = init(canvas.current, null, { renderer: 'svg', width, height: HEIGHT });
    const lineStyle = { color: separator };
    chart.setOption({
      animation: false,
      grid: { left: 0, right: 8, top: 12, bottom: 0 },
      xAxis: {
        type: 'category',
        data: periods,
        axisLine: { lineStyle },
        axisLabel: { color: muted, hideOverlap: true },
      },
      yAxis: {
        scale: !startsAtZero,
        splitNumber: 4,
        splitLine: { lineStyle },
        axisLabel: { color: muted, formatter: formatValue },
      },
      series: {
        type: 'line',
        data: values,
        color: accent,
        silent: true,
        connectNulls: true,
        symbol: 'circle',
        showSymbol: values.length <= MOST_DOTS,
      },
    });
    return () => chart.dispose();
  }, [periods, values, formatValue, startsAtZero, width, accent, muted, separator]);
  return (
    <View
      role="img"
      aria-label={label}
      style={{ height: HEIGHT }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <SvgChart ref={canvas as never} handleGesture={false} />
    </View>
  );
}
