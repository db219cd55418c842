import type { EntryType } from '@/domain/entry';
import { eachPaced, type Pace } from '@/domain/pacer';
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

function cells<Row>(columns: Column<Row>[], content: (column: Column<Row>) => Content): Html[] {
  return columns.map((column) => markup`<td class="${column.look}">${content(column)}</td>`);
}

function line<Row>(columns: Column<Row>[], row: Row): Html {
  return markup`<tr>${cells(columns, ({ cell }) => cell(row))}</tr>\n`;
}

/** The header repeats on each page. The sums do not, so they are no footer. */
function framed<Row>(columns: Column<Row>[], lines: Html[]): Html {
  const titles = columns.map(({ title, look }) => markup`<th class="${look}">${title}</th>`);
  const sums =
    columns.some(({ sum }) => sum) &&
    markup`<tr class="sum">${cells(columns, ({ sum }) => sum)}</tr>`;
  return markup`<table><thead><tr>${titles}</tr></thead><tbody>${lines}${sums}</tbody></table>`;
}

export function table<Row>(columns: Column<Row>[], rows: readonly Row[]): Html {
  return framed(
    columns,
    rows.map((row) => line(columns, row)),
  );
}

export async function longTable<Row>(
  columns: Column<Row>[],
  rows: readonly Row[],
  pace: Pace,
): Promise<Html> {
  const lines: Html[] = [];
  await eachPaced(rows, pace, (row) => lines.push(line(columns, row)));
  return framed(columns, lines);
}

export function remark(text: string | false): Content {
  return text && markup`<p class="quiet remark">${text}</p>`;
}

export function withSwatch(type: EntryType, label: string): Html {
  return markup`<span class="swatch" style="background:${entryColors[type].light}"></span>${label}`;
}
