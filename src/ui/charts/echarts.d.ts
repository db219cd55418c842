declare module 'echarts/lib/*.js' {
  import type { BarChart } from 'echarts/charts';

  export const install: typeof BarChart;
}
