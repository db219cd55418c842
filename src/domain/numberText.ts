import type { Exact } from './exact';

export type DecimalMark = '.' | ',';

const NUMBER_WITH = {
  '.': /^([+-]?)(\d*|[1-9]\d{0,2}(?:,\d{2,3})*,\d{3})(?:\.(\d*))?$/,
  ',': /^([+-]?)(\d*|[1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/,
};
const LONGEST_NUMBER = 40;

/** Reads a number whose decimal mark is known. The other mark, spaces or ' may group thousands. */
export function parseNumber(text: string, mark: DecimalMark): Exact | null {
  if (text.length > LONGEST_NUMBER) return null;
  const [, sign = '', whole = '', decimals = ''] =
    NUMBER_WITH[mark].exec(text) ??
    NUMBER_WITH[mark].exec(
      text
        .trim()
        .replace(/(\d)[\s'’](?=\d{3}(?!\d))/g, '$1')
        .replace('−', '-'),
    ) ??
    [];
  if (whole === '' && decimals === '') return null;
  const digits = BigInt(whole.replace(/[.,]/g, '') + decimals);
  return {
    numerator: sign === '-' ? -digits : digits,
    denominator: 10n ** BigInt(decimals.length),
  };
}

/**
 * Reads a typed number with either mark. Only "1.250" and "1,799" fit both readings; the field
 * says which it expects: thousands for a total or an odometer, decimals for a price or quantity.
 */
export function parseTypedNumber(
  text: string,
  whenBothFit: 'thousands' | 'decimals',
): Exact | null {
  if (!/[.,]/.test(text)) return parseNumber(text, '.');
  const withPoint = parseNumber(text, '.');
  const withComma = parseNumber(text, ',');
  if (!withPoint || !withComma) return withPoint ?? withComma;
  return text.includes('.') === (whenBothFit === 'decimals') ? withPoint : withComma;
}
