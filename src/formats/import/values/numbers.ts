import { approximate, type Exact, times } from '@/domain/exact';
import { type DecimalMark, parseNumber, parseTypedNumber } from '@/domain/numberText';
import { type Cell, NOTHING } from './words';

const PLAIN = /^-?[\d.,]*$/;
const AFFIXED =
  /^(\(?)([-−–]?)\s*([^\d\s.,+−–-]{0,4}\.?)\s*([+−–-]?[\d.,](?:[\d.,'’\s]*\d)?[.,]?)(?:e([+-]?\d\d?))?(?:(?<=[.,])[-–]+)?\s*([^\d]{0,16}?)(-?)\)?$/i;
const KNOWN_AFFIX =
  /^(|[€£$¥₹₽%p]|[a-z]{1,2}\$|[a-z]{3}|euro|k[cč]|z[lł]|kr|s?fr|ft|ct|km|mi|miles|meilen|l|lit(er|re)s?|kg|((us|uk|imp) ?)?gal(lons?)?|л|км)\.?( ?\/ ?\p{L}{1,6})?$|^\/ ?\p{L}{1,6}$/iu;
/** No mark, or one with three digits after it. */
const FITS_BOTH = /^[^.,]*$|^[^\d.,]*[1-9]\d{0,2}[.,]\d{3}[^\d.,]*$/;

interface Split {
  digits: string;
  /** A unit or a currency. */
  affix: string;
  exponent?: number;
}

/** Takes units and signs off a number. Undefined if the rest is something else. */
export function splitNumber(text: string): Cell<Split> {
  if (text.length > 1 && PLAIN.test(text)) return { digits: text, affix: '' };
  if (NOTHING.test(text)) return null;
  const match =
    text.length > 60 ? null : AFFIXED.exec(text.normalize('NFKC').replace(/^['=]"?|"$/g, ''));
  const [, bracket, sign, before = '', digits = '', exponent, after = '', trailingSign] =
    match ?? [];
  if (!match || !KNOWN_AFFIX.test(before) || !KNOWN_AFFIX.test(after)) return undefined;
  const isNegative = Boolean(bracket || sign || trailingSign);
  return {
    digits: (isNegative ? '-' : '') + digits.replace(/[−–]/, '-'),
    affix: `${before} ${after}`.trim(),
    exponent: Number(exponent ?? 0),
  };
}

/** The mark that most of the values can only be read with. */
export function markOf(texts: readonly string[]): DecimalMark | null {
  let [lead, looked] = [0, 0];
  for (const text of texts) {
    if (FITS_BOTH.test(text)) continue;
    const digits = splitNumber(text)?.digits ?? '';
    lead += Number(parseNumber(digits, '.') !== null) - Number(parseNumber(digits, ',') !== null);
    if (++looked > 200) break;
  }
  return lead === 0 ? null : lead > 0 ? '.' : ',';
}

export type NumberReader = (text: string) => Cell<Exact>;

/** `whenBothFit` reads "1.250" where the column has no mark of its own. */
export function numberReader(
  mark: DecimalMark | null,
  whenBothFit: 'thousands' | 'decimals',
): NumberReader {
  return (text) => {
    const split = text === '' ? null : splitNumber(text);
    if (!split) return split;
    const value =
      (mark && parseNumber(split.digits, mark)) ?? parseTypedNumber(split.digits, whenBothFit);
    if (!value || !split.exponent) return value ?? undefined;
    const power = 10n ** BigInt(Math.abs(split.exponent));
    return times(
      value,
      split.exponent > 0
        ? { numerator: power, denominator: 1n }
        : { numerator: 1n, denominator: power },
    );
  };
}

/** A code or a part of a date, which a spreadsheet may have saved as "2.0", "2,00" or "2E+00". */
export function codeOf(text = ''): string {
  const code = /[.,e]/i.test(text) ? Number(text.replace(',', '.')) : NaN;
  return Number.isInteger(code) ? String(code) : text;
}

/** For judging a column. NaN where there is no number. */
export function roughValues(
  texts: readonly string[],
  whenBothFit: 'thousands' | 'decimals',
): number[] {
  const read = numberReader(markOf(texts), whenBothFit);
  return texts.map((text) => {
    const value = read(text);
    return value ? approximate(value) : NaN;
  });
}
