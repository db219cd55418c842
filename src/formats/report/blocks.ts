import type { EntryType } from '@/domain/entry';
import { entryColors } from '@/theme/colors';
import { type Content, type Html, markup } from './html';

export interface Figure {
  label: string;
  value: string;
  details?: (string | false | null)[];
}

export interface Column<Row> {
  title: string;
  /** Only a wide column wraps, and it takes the room that the others leave. */
  look: 'short' | 'wide' | 'number';
  cell: (row: Row) => Content;
  sum?: string;
}

export function heading(kind: string, title: string, period: string): Html {
  return markup`<header><p class="kind">${kind}</p><h1>${title}</h1><p>${period}</p></header>`;
}

/** Leaves out those without a value. */
export function facts(pairs: [label: string, value: string | null][]): Html {
  const shown = pairs.map(
    ([label, value]) => value && markup`<div><p class="quiet">${label}</p>${value}</div>`,
  );
  return markup`<div class="facts">${shown}</div>`;
}

export function figures(cards: Figure[]): Html {
  const shown = cards.map(({ label, value, details = [] }) => {
    const lines = details.map((detail) => detail && markup`<p class="quiet">${detail}</p>`);
    return markup`<div><p class="quiet">${label}</p><b>${value}</b>${lines}</div>`;
  });
  return markup`<div class="figures">${shown}</div>`;
}

/** Its header repeats on each page. The sums do not, so they are no footer. */
export function table<Row>(columns: Column<Row>[], rows: readonly Row[]): Html {
  const cells = (content: (column: Column<Row>) => Content): Html[] =>
    columns.map((column) => markup`<td class="${column.look}">${content(column)}</td>`);
  const titles = columns.map(({ title, look }) => markup`<th class="${look}">${title}</th>`);
  const body = rows.map((row) => markup`<tr>${cells(({ cell }) => cell(row))}</tr>\n`);
  const sums =
    columns.some(({ sum }) => sum) && markup`<tr class="sum">${cells(({ sum }) => sum)}</tr>`;
  return markup`<table><thead><tr>${titles}</tr></thead><tbody>${body}${sums}</tbody></table>`;
}

export function remark(text: string | false): Content {
  return text && markup`<p class="quiet remark">${text}</p>`;
}

export function withSwatch(type: EntryType, label: string): Html {
  return markup`<span class="swatch" style="background:${entryColors[type].light}"></span>${label}`;
}
