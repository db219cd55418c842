// One chunk for both: Expo would move the chart library into the start bundle if two chunks shared it.
export { StatisticsScreen } from './StatisticsScreen';
export { TrendsScreen } from './TrendsScreen';
