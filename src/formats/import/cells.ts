import type { EntryType } from '@/domain/entry';
import type { Exact } from '@/domain/exact';
import { type DecimalMark, parseNumber, parseTypedNumber } from '@/domain/numberText';

const NOTHING = /^(|na|n\/a|-|–|null)$/i;
const UNITS = /[€$£]|\b(eur|usd|gbp|chf)\b|(?<=[\d\s])(km|mi|l|kwh|kg|gal|eur|kč)$/gi;

/** Null for an empty cell, undefined for one that cannot be read. */
export type Cell<Value> = Value | null | undefined;

/** Takes the decimal mark from the whole column. `whenBothFit` decides where no value tells. */
export function readNumbers(
  texts: readonly string[],
  whenBothFit: 'thousands' | 'decimals',
): Cell<Exact>[] {
  const bare = texts.map((text) => text.replace(UNITS, '').trim());
  const fitting = (mark: DecimalMark): number =>
    bare.filter((text) => /[.,]/.test(text) && parseNumber(text, mark)).length;
  const lead = fitting('.') - fitting(',');
  return bare.map((text) => {
    if (NOTHING.test(text)) return null;
    return (
      (lead === 0 ? null : parseNumber(text, lead > 0 ? '.' : ',')) ??
      parseTypedNumber(text, whenBothFit) ??
      undefined
    );
  });
}

export function readFlag(text: string): Cell<boolean> {
  if (/^(1|1\.0|y|yes|j|ja|x|true|wahr|full|voll)$/i.test(text)) return true;
  if (/^(0|0\.0|n|no|nein|false|falsch|partial|teil\w*)$/i.test(text)) return false;
  return NOTHING.test(text) ? null : undefined;
}

const TYPE_WORDS: [EntryType, RegExp][] = [
  ['insurance', /insur|versich/i],
  ['tax', /\btax\b|steuer/i],
  ['repair', /repa[ir]/i],
  ['parking', /park/i],
  ['oil', /\boil|öl|oel/i],
  ['tires', /t[iy]re|reifen/i],
  ['service', /service|wartung|inspe[ck]tion|maint/i],
  ['wash', /wash|wäsche|wasch/i],
  ['toll', /toll|maut|vignette/i],
  ['finance', /financ|finanz|leas|loan|kredit/i],
  ['charge', /charg|lade|strom|electr/i],
  ['fuel', /fuel|tank|petrol|diesel|benzin|^gas|kraftstoff|sprit|super|adblue/i],
  ['reading', /reading|stand$/i],
];

export function readType(text: string): EntryType | undefined {
  return TYPE_WORDS.find(([, pattern]) => pattern.test(text))?.[0];
}
