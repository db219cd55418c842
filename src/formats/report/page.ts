import type { Format } from '@/i18n/format';
import { colors } from '@/theme/colors';
import { type Content, Html, markup } from './html';

export interface PrintedDocument {
  name: string;
  html: string;
  /** Points. */
  paper: { width: number; height: number; margin: number };
}

const MARGIN = 42;
const A4 = { size: 'A4', width: 595, height: 842 };
const LETTER = { size: 'letter', width: 612, height: 792 };
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

const { text, muted, separator, background, accent } = colors.light;
const STYLE = new Html(`
* { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact }
body { margin: 0; color: ${text}; font: 9.5pt/1.35 -apple-system, "Segoe UI", Roboto, Helvetica, Arial, sans-serif; font-variant-numeric: tabular-nums; overflow-wrap: anywhere }
h1 { margin: 2pt 0; font-size: 22pt; line-height: 1.15 }
h2 { margin: 18pt 0 6pt; font-size: 12pt; break-after: avoid }
p { margin: 0 }
header { padding-bottom: 10pt; margin-bottom: 12pt; border-bottom: 1.5pt solid ${text} }
.kind { color: ${accent}; font-weight: 600 }
.quiet { color: ${muted}; font-size: 8.5pt }
.remark { margin-top: 6pt }
.typed { white-space: pre-wrap }
.whole { break-inside: avoid }
.facts { display: flex; flex-wrap: wrap; margin-bottom: 6pt }
.facts > div { width: 25%; padding: 0 8pt 6pt 0 }
.figures { display: flex; flex-wrap: wrap; margin: -3pt }
.figures > div { flex: 1 1 22%; margin: 3pt; padding: 8pt 10pt; border-radius: 6pt; background: ${background} }
.figures b { display: block; font-size: 13pt }
table { width: 100%; border-collapse: collapse }
thead { display: table-header-group }
tr { break-inside: avoid }
th, td { padding: 3pt 0 3pt 10pt; text-align: left; vertical-align: top; border-bottom: 0.5pt solid ${separator} }
th:first-child, td:first-child { padding-left: 0 }
th { color: ${muted}; font-size: 8.5pt; font-weight: 600; white-space: nowrap; border-bottom-color: ${muted} }
.number { padding-left: 18pt; text-align: right; white-space: nowrap }
.short { white-space: nowrap }
.wide { width: 100% }
.sum { break-before: avoid }
.sum td { font-weight: 700; border-top: 1pt solid ${text}; border-bottom: 0 }
.swatch { display: inline-block; width: 7pt; height: 7pt; margin-right: 5pt; border-radius: 2pt }
.chart { position: relative; height: 150pt; margin: 14pt 0 36pt 52pt }
.level { position: absolute; left: 0; right: 0; border-top: 0.5pt solid ${separator} }
.level span { position: absolute; right: 100%; top: -6pt; padding-right: 6pt; white-space: nowrap }
.period { position: absolute; top: 0; bottom: 0 }
.period i { position: absolute; left: 16%; width: 68% }
.period span { position: absolute; top: 100%; left: 50%; width: 60pt; margin: 3pt 0 0 -30pt; text-align: center }
.receipts { break-before: page }
figure { display: inline-block; width: 50%; margin: 0; padding: 0 10pt 12pt 0; vertical-align: top; break-inside: avoid }
figure img { display: block; max-width: 100%; max-height: 290pt; margin-top: 3pt; border: 0.5pt solid ${separator} }
.signature { width: 55%; margin-top: 44pt; padding-top: 3pt; border-top: 0.5pt solid ${text} }
`);

/** A whole document on the region's paper. It is static, since Android prints without scripts. */
export function printedDocument(name: string, body: Content, format: Format): PrintedDocument {
  const { region, language } = format.locale;
  const { size, width, height } = LETTER_REGIONS.includes(region ?? '') ? LETTER : A4;
  const page = markup`<!doctype html>
<html lang="${language}"><head><meta charset="utf-8"><title>${name}</title><style>
@page { size: ${size}; margin: ${MARGIN}pt; @bottom-right { content: counter(page) " / " counter(pages); color: ${muted}; font: 8pt sans-serif } }
${STYLE}</style></head><body>${body}</body></html>`;
  return { name, html: page.markup, paper: { width, height, margin: MARGIN } };
}
