export const ROLES = [
  'date',
  'odometer',
  'quantity',
  'unitPrice',
  'total',
  'type',
  'full',
  'missed',
  'note',
] as const;
export type Role = (typeof ROLES)[number];
/** The column of each role. */
export type Mapping = Partial<Record<Role, number>>;

/** Tried in this order on lower-case headers. A column takes one role, and a role one column. */
const HEADERS: [Role, RegExp][] = [
  ['date', /^(?!date.?added).*(date|datum)|^(tag|day|zeitpunkt|start|startzeit)$/],
  ['missed', /missed|vergessen|verpasst|lücke/],
  ['full', /full|voll|filled|partial|teil(tank|betank)/],
  ['odometer', /odo|(km|kilometer|tacho).?stand|tacho|km.?gesamt/],
  ['odometer', /^(km|kilometer|mileage)\b(?!.*(\/|travel))/],
  [
    'unitPrice',
    /unit.?price|einzelpreis|literpreis|^ppl$|(price|preis|cost|€|eur|£|\$) ?(\/|per |pro |je )(l|gal|kwh|kg|unit|einheit)/,
  ],
  ['total', /total|gesamt|summe/],
  [
    'quantity',
    /^(?!.*\/).*(quantity|qty|menge|lit(re|er)|gallon|volume|kwh|fuel.?(amount|consumed))|^l$/,
  ],
  ['total', /^(?!.*\/).*(cost|kosten|betrag|amount|price|preis)|^(€|eur|euro)$/],
  ['type', /^(type|typ|art|category|kategorie|kostenart)$/],
  ['note', /note|notiz|bemerkung|anmerkung|comment|kommentar|description|beschreibung/],
];

export function mapHeaders(headers: readonly string[]): Mapping {
  const names = headers.map((header) => header.slice(0, 80).toLowerCase());
  const mapping: Mapping = {};
  for (const [role, pattern] of HEADERS) {
    const taken = Object.values(mapping);
    const column = names.findIndex((name, index) => !taken.includes(index) && pattern.test(name));
    if (column >= 0) mapping[role] ??= column;
  }
  return mapping;
}
