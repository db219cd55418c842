import { type Energy, ENTRY_TYPES, type EntryType, type FuelType } from '@/domain/entry';
import { fold } from '@/domain/fold';
import type { DistanceUnit, QuantityUnit } from '@/domain/units';
import type { Part } from '../source';

/** Null for an empty cell, undefined for one that cannot be read. */
export type Cell<Value> = Value | null | undefined;

export const NOTHING = /^(|na|n\/a|n\.a\.|k\.a\.|[-–—?]+|null|none|nan|#.*[!?]|#n\/a|#nv)$/i;

/** A log repeats the same few words thousands of times. */
function remembered<Value>(read: (folded: string) => Value): (text: string) => Value {
  const known = new Map<string, Value>();
  return (text) => {
    if (known.size > 2000) known.clear();
    if (!known.has(text)) known.set(text, read(fold(text.slice(0, 200))));
    return known.get(text) as Value;
  };
}

function firstMatch<Value>(table: [Value, RegExp][]): (text: string) => Value | undefined {
  return remembered((word) => table.find(([, pattern]) => pattern.test(word))?.[0]);
}

/** `full` and `partial` say so themselves, whichever way the column asks. */
export const readFlag = remembered((word): Cell<boolean | 'full' | 'partial'> => {
  if (/^(full|voll|plein|lleno|pieno)/.test(word)) return 'full';
  if (/^(partial|partly|teil|nicht voll|not full)/.test(word)) return 'partial';
  if (
    /^(1([.,]0+)?|y|yes|j|ja|x|t|true|wahr|si|sim|oui|tak|ano|igen|evet|kylla|da|да|так|[✓✔☑√])$/.test(
      word,
    )
  )
    return true;
  if (
    /^(0([.,]0+)?|n|no|nein|f|false|falsch|nao|non|nie|ne|nee|nej|nei|nem|nu|hayır|ei|нет|ні|[✗✘☐])$/.test(
      word,
    )
  )
    return false;
  return NOTHING.test(word) ? null : undefined;
});

export const readFuel = firstMatch<Energy | FuelType>([
  ['adblue', /ad ?blue|^def$|arla/],
  ['diesel', /diesel|gazole|gasoil|gasoleo|gasolio|nafta|\bb7\b|hvo|диз|\bдт\b/],
  ['lpg', /lpg|gpl|glp|autogas|flussiggas|propan|пропан/],
  ['cng', /cng|gnv|gnc|erdgas|metan|methan|natural gas|метан/],
  ['electricity', /electr|elektr|eletr|strom|kwh|электр/],
  [
    'petrol',
    /petrol|ben[zs]in|gasolin|^gas\b|super|unleaded|regular|premium|essence|et?h?anol|\be ?(5|10|85)\b|\b9[158]\b|бенз|^аи/,
  ],
]);

type Category = EntryType | 'purchase' | 'sale' | 'refund';

// Earlier lines win: "oil filter" is an oil change, and "fuel filter" is no fill.
const CATEGORY_WORDS: [Category, RegExp][] = [
  ...ENTRY_TYPES.map((type): [Category, RegExp] => [type, new RegExp(`^${type}$`)]),
  [
    'purchase',
    /^(purchased?( price)?|bought|kauf(preis)?|fahrzeugkauf|autokauf|anschaffung(skosten)?)$/,
  ],
  ['sale', /^(sale( price)?|sold|verkauf(spreis)?)$/],
  ['refund', /refund|erstattung|(ghg|thg).?(bonus|quote|pramie)/],
  ['insurance', /insur|versich|haftpflicht|kasko|assur|assicur|segur|ubezp|страх/],
  ['parking', /park|parcheg|estacion|парков/],
  ['tax', /\btax\b|steuer(?!kette|gerat)|regist|zulassung|impuesto|imposto|ipva|bollo|налог/],
  ['toll', /toll|congestion|ulez|dart charge|maut|vignette|peage|peaje|pedag/],
  ['wash', /wash|wasch|^care$|pflege|clean|reinigung|lava|мои.?ка/],
  [
    'oil',
    /\boil\b|\bol\b|olwechsel|oelwechsel|motorol|olfilter|oleo|olio|aceite|huile|vidange|масл/,
  ],
  ['tires', /\bt[iy]res?\b|reifen|radwechsel|pneu|gomme|neumat|opon|шин/],
  [
    'repair',
    /repa[ir]|ripar|spare part|ersatzteil|^(parts|labou?r|teile)\b|steuer(kette|gerat)|ремонт/,
  ],
  [
    'service',
    /servi|serwis|wartung|werkstatt|inspe[ck]|maint|manuten|filter|\b(tuv|hu|mot)\b|hauptunter|supervisory|revision|air.?con|klima|pump|brake|brems|batter/,
  ],
  ['finance', /financ|finanz|leas|loan|kredit|^(car )?payment$|^rate$/],
  [
    'other',
    /^(expense|sonstig|misc)|fine|bussgeld|strafe|accessor|zubehor|kabel|cable|deckel|\bcap\b|tuning|\bfee\b|gebuhr/,
  ],
  ['charge', /charg|lade|ladung|strom|electr/],
  [
    'fuel',
    /fuel|fill|tank|petrol|diesel|benzin|^gas|kraftstoff|sprit|super|adblue|lpg|cng|^e(5|10)$/,
  ],
  ['reading', /reading|odometer|stand$/],
];

export const readCategory = firstMatch(CATEGORY_WORDS);

/** Whether the text says no more than the type that it is read as. */
export const isPlainCategory = remembered(
  (word) =>
    ENTRY_TYPES.some((type) => type === word) ||
    /^(expense|charging|oil change|car wash|tyres|tanken|laden|versicherung|steuer|reparatur|parken|olwechsel|reifen|sonstiges|wartung|wasche|maut)$/.test(
      word,
    ),
);

export const readDistanceUnit = firstMatch<DistanceUnit>([
  ['mi', /(?<![a-z])(mi|miles?|meilen|millas|миль|мили)(?![a-z])/],
  ['km', /(?<![a-z])km|kilomet|км/],
]);

export const readQuantityUnit = firstMatch<QuantityUnit | 'gallon'>([
  ['kWh', /kwh|квт/],
  ['kg', /(?<![a-z])kg(?![a-z])/],
  ['ukgal', /\b(uk|imp\w*)\W*gal|gal\w*\W*(uk|imp)/],
  ['usgal', /\bus\W*gal|gal\w*\W*us\b/],
  ['gallon', /(?<![a-z])gal/],
  ['l', /lit(er|re|r)|(?<![a-zа-я])(l|ltr|л)(?![a-zа-я])|^ppl$/],
]);

export function unitsNamedIn(
  distanceHeader = '',
  volumeHeader = '',
): Pick<Part, 'distanceUnit' | 'volumeUnit'> {
  const unit = readQuantityUnit(volumeHeader);
  return {
    distanceUnit: readDistanceUnit(distanceHeader),
    volumeUnit: unit === 'kg' || unit === 'kWh' ? undefined : unit,
  };
}

const SIGNS: Record<string, string> = {
  '€': 'EUR',
  '£': 'GBP',
  $: '$',
  kc: 'CZK',
  zl: 'PLN',
  euro: 'EUR',
  fr: 'CHF',
  sfr: 'CHF',
  r$: 'BRL',
};
const NOT_CURRENCIES = ['kwh', 'gal', 'ltr', 'min', 'per', 'pro'];

/** An ISO code, or "$", which leaves open which dollar. */
export const readCurrency = remembered((word): string | undefined => {
  const sign = /r\$|[€£$]|(?<![a-z])[a-z]{2,4}(?![a-z])/.exec(word)?.[0] ?? '';
  if (Object.hasOwn(SIGNS, sign)) return SIGNS[sign];
  return sign.length === 3 && !NOT_CURRENCIES.includes(sign) ? sign.toUpperCase() : undefined;
});
