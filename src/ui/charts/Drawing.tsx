import SvgChart, { SVGRenderer } from '@wuba/react-native-echarts/svgChart';
import { type EChartsCoreOption, type EChartsType, init, use as register } from 'echarts/core';
// Metro keeps all that "echarts/charts" and "echarts/components" export, which is twice as much.
import { install as bars } from 'echarts/lib/chart/bar/install.js';
import { install as lines } from 'echarts/lib/chart/line/install.js';
import { install as grid } from 'echarts/lib/component/grid/installSimple.js';
import { type ReactNode, useEffect, useRef } from 'react';

register([SVGRenderer, bars, lines, grid]);

export interface DrawingProps {
  option: EChartsCoreOption;
  width: number;
  height: number;
}

export function Drawing({ option, width, height }: DrawingProps): ReactNode {
  const canvas = useRef<HTMLElement>(null);
  const chart = useRef<EChartsType>(null);
  useEffect(() => {
    const created = init(canvas.current, null, { renderer: 'svg', width, height });
    chart.current = created;
    return () => created.dispose();
  }, [width, height]);
  useEffect(() => {
    chart.current?.setOption({ animation: false, ...option }, { notMerge: true });
  }, [option, width, height]);
  return <SvgChart ref={canvas as never} handleGesture={false} />;
}
