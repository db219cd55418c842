import type { EntryType } from '@/domain/entry';
import { SCALE } from '@/domain/exact';
import type { Format } from '@/i18n/format';
import { valueAxis } from '@/theme/axis';
import { entryColors } from '@/theme/colors';
import { type Html, markup } from './html';

export interface Bar {
  label: string;
  /** Cents. Refunds hang below the axis. */
  parts: [type: EntryType, cents: number][];
}

const MOST_LABELS = 9;

/** Plain boxes, since nothing shows that both phones print SVG. */
export function stackedChart(bars: Bar[], format: Format): Html {
  const {
    min,
    max,
    levels: amounts,
  } = valueAxis(
    bars.map(({ parts }) => parts.map(([, cents]) => cents)),
    SCALE.money,
  );
  const percent = (cents: number): string => ((cents / (max - min)) * 100).toFixed(2);

  const levels = amounts.map(
    (cents) =>
      markup`<div class="level" style="bottom:${percent(cents - min)}%"><span class="quiet">${format.wholeMoney(cents)}</span></div>`,
  );
  const width = 100 / bars.length;
  const labelEvery = Math.ceil(bars.length / MOST_LABELS);
  const periods = bars.map(({ label, parts }, index) => {
    let [top, bottom] = [-min, -min];
    const boxes = parts.map(([type, cents]) => {
      if (cents < 0) bottom += cents;
      else top += cents;
      const from = cents < 0 ? bottom : top - cents;
      return markup`<i style="bottom:${percent(from)}%;height:${percent(Math.abs(cents))}%;background:${entryColors[type].light}"></i>`;
    });
    const name = index % labelEvery === 0 && markup`<span class="quiet">${label}</span>`;
    return markup`<div class="period" style="left:${(index * width).toFixed(2)}%;width:${width.toFixed(2)}%">${boxes}${name}</div>`;
  });
  return markup`<div class="chart">${levels}${periods}</div>`;
}
