import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useColors } from '../theme';
import { Chart } from './Chart';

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
  const { accent, muted, separator } = useColors();
  const [width, setWidth] = useState(0);
  const lineStyle = { color: separator };
  const option = {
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
  };
  return (
    <View
      role="img"
      aria-label={label}
      style={{ height: HEIGHT }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && <Chart option={option} width={width} height={HEIGHT} />}
    </View>
  );
}
