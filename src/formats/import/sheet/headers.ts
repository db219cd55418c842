import { fold } from '@/domain/fold';
import type { Mapping, Role } from '../source';

const PRICE =
  '(price|preis|cost|kosten|prix|precio|prezzo|preco|prijs|pris|cena|цена|€|eur|euro|chf|£|\\$|ct|cent|pence|p)';
const PER_UNIT = '\\W*(/|per|pro|je|par|por|al|za) ?(l|gal|kwh|kg|unit|einheit|л)';
/** Figures that a sheet works out from its other columns. */
const DERIVED =
  /100 ?km|mpg|km ?\/ ?l|(\/|per |pro |je )(km|mile|mi\b|day|tag)|verbrauch(?!\W*(in )?(kwh|liter)\W*$)|consumption|econom|efficien|average|schnitt|kumul|cumul|running|date.?added|^(lat|long)|driver|fahrer|^(nr|no|id|#)\.?$/;

/** Tried in this order. A column takes one role, and a role one column. */
const HEADERS: [Role, RegExp][] = [
  [
    'date',
    /date|datum|^(data|fecha|dato|дата|zeitpunkt|timestamp|when|wann|beginn|start|startzeit|start ?time|created)\b/,
  ],
  ['day', /^(tag|day|dd)$/],
  ['month', /^(monat|month|mm)$/],
  ['year', /^(jahr|year|yyyy)$/],
  ['hour', /^(stunde|hour|hh)$/],
  ['minute', /^(minute|min)$/],
  ['time', /^(time|uhrzeit|zeit|heure|hora|ora|tijd)$/],
  [
    'socStart',
    /(soc|battery|akku|ladestand|%).*(start|before|from|vorher|anfang|beginn|von)|(start|anfang).*(soc|batter|akku|%)/,
  ],
  [
    'socEnd',
    /(soc|battery|akku|ladestand|%).*(end|after|\bto\b|nachher|bis)|end.*(soc|batter|akku|%)/,
  ],
  ['solarShare', /^(?!.*kwh).*(solar|sonne|\bpv\b)/],
  ['missed', /missed|vergessen|verpasst|lucke/],
  ['full', /(?<!nachge|nach)full|voll(?!kasko|kosten)|^(?!gal|lit).*filled|plein|lleno|pieno|полн/],
  ['partial', /partial|teil(tank|betank)/],
  ['currency', /^(currency|wahrung|waehrung|devise|moneda|valuta)$/],
  ['distanceUnit', /^(distance|odometer) unit$/],
  ['unit', /^(unit|units|einheit|volume unit|fuel unit)$/],
  [
    'odometer',
    /odo|(km|kilometer|tacho).?stand|tacho|(km|kilometer|miles|mileage).?(gesamt|total)|(gesamt|total).?(km|kilomet|mile)|compteur|kilometra|chilometr|przebieg|licznik|matarst|пробег/,
  ],
  ['trip', /trip|travel|driven|distan|strecke|gefahren|teil.?km|tages.?(km|kilo)/],
  [
    'odometer',
    /^(km|kms|kilomet(er|re)s?|mileage|miles|meilen|laufleistung|zahlerstand)\b(?! ?\W?kwh)/,
  ],
  [
    'unitPrice',
    new RegExp(
      `unit.?(price|cost)|einzelpreis|(lit(er|re)|kwh).?(preis|price|rate|tarif)|^pr(eis|ice) (l|lit(er|re)|kwh|gal(lon)?)$|^pp[lg]$|(fuel|gas|benzin|diesel|sprit|strom).?pr(ice|eis)|${PRICE}${PER_UNIT}`,
    ),
  ],
  ['fee', /^(fee|gebuhr)\b/],
  ['total', /^(?!.*(\/|kwh|lit(re|er))).*(brutto|\bgross\b|in[ck]l\.? (mwst|vat))/],
  ['total', /^(?!.*(lit(re|er)|gallon|kwh|menge|volume)).*(total|gesamt|summe|сумма)/],
  [
    'quantity',
    /^(?!.*(\/|zahler|zaehler|\bmeter|anstecken|kapaz|capac|\bol\b|motorol|\boil|\brest\b|level|davon|verlust|\bloss)).*(quantit|qty|menge|lit(re|er|r)|gallon|\bgal\b|volume|kwh|\bkg\b|energ|getankt|cantidad|ilosc|fuel.?(amount|consumed|added)|\(l\)|объем|литр)|^l$/,
  ],
  [
    'total',
    /^(?!.*\/).*(cost|kosten|betrag|amount|paid|spent|bezahlt|ausgabe|montant|importe|importo|bedrag|belopp|koszt|kwota|стоимость)|^(€|eur|euro|chf|\$|£)$/,
  ],
  ['total', /^[^/]*(€|\beuro?|\bchf|\$|£)\)?$/],
  ['total', /^(?!.*\/).*(price|preis|prix|precio|prezzo|preco|prijs|pris|cena|цена)/],
  ['unitPrice', /price|preis|prix|precio|prezzo|prijs|cena|цена/],
  [
    'fuel',
    /^(fuel|fuel.?(type|kind|grade)|grade|kraftstoff(art)?|sorte|spritsorte|treibstoff|carburant|benzin|diesel|petrol|super|lpg)$/,
  ],
  ['type', /^(type|typ|art|category|kategorie|kostenart|kind|(entry|expense|cost).?type)$/],
  ['vehicle', /^(vehicle|fahrzeug|car|auto|kfz)(.?name)?$/],
  ['place', /station|tankstelle|werkstatt|^(place|location|ort|where|wo)$/],
  ['note', /note|notiz|bemerkung|anmerkung|comment|kommentar|remar/],
  [
    'title',
    /description|beschreibung|bezeichnung|^(title|titel|item|was|what|details?|service|arbeiten|work( done)?|posten)$/,
  ],
];

export function headerName(header: string): string {
  return fold(header.slice(0, 80)).replace(/[_\s]+/g, ' ');
}

export function isDerived(header: string): boolean {
  return DERIVED.test(headerName(header));
}

export function isSumName(header = ''): boolean {
  return /total|gesamt|summe/.test(headerName(header));
}

/** What a header would mean by itself. */
export function roleOf(header = ''): Role | undefined {
  return Object.keys(mapHeaders([header]))[0] as Role | undefined;
}

export function mapHeaders(headers: readonly string[]): Mapping {
  const names = headers
    .slice(0, 200)
    .map((header) => (isDerived(header) ? '' : headerName(header)));
  const mapping: Mapping = {};
  for (const [role, pattern] of HEADERS) {
    if (role in mapping) continue;
    const taken = Object.values(mapping);
    const column = names.findIndex((name, index) => !taken.includes(index) && pattern.test(name));
    if (column >= 0) mapping[role] = column;
  }
  if (mapping.date === undefined && mapping.month === undefined && mapping.day !== undefined)
    mapping.date = mapping.day;
  // Beside a date, "Month" or "Day" only repeats it.
  if (mapping.date !== undefined)
    for (const role of ['day', 'month', 'year'] as const) delete mapping[role];
  return mapping;
}
