import { ENTRY_TYPES, type EntryType } from '@/domain/entry';
import { readCategory } from '../values/words';
import { headerName, isDerived, isSumName, roleOf } from './headers';

const MONEY = /kosten|costs?\b|betrag|gebuhr|\bfees?\b|payment|leasingrate|[€£$]|\b(euro?|chf)\b/;
/** These mean money by themselves, which "Tyre pressure" and "Next service" do not. */
const KIND =
  /^(benzin|diesel|tanken|sprit|kraftstoff|fuel|gas|petrol|lpg|adblue|strom|laden|charging|electricity|versicherung|haftpflicht|\w*kasko|insurance|(kfz.?)?steuern?|(road |car )?tax|registration|werkstatt|wartung|inspektion|service|maintenance|reparatur(en)?|repairs?|(ersatz)?teile|parts|labou?r|tuv|hu|au|mot|reifen|t[iy]res|olwechsel|oil change|(auto)?wasche|(car )?wash|pflege|parken|parking|maut|tolls?|leasing|adac|garage|zubehor|sonstiges|other|misc)$/;
/** "Fuel", "Service" and "Werkstatt" head either words or amounts. */
export const MAY_BE_MONEY = ['total', 'fuel', 'place', 'title'];

/** The kind of cost that a header names, as "Insurance" and "Parts cost" do. */
export function costTypeOf(header: string): EntryType | undefined {
  const name = headerName(header);
  if (isDerived(header) || !MAY_BE_MONEY.includes(roleOf(header) ?? 'total')) return undefined;
  const type = ENTRY_TYPES.find((known) => known === readCategory(header) && known !== 'reading');
  if (name.split(/ ?[/&+,] ?| und | and /).every((word) => KIND.test(word))) return type ?? 'other';
  return MONEY.test(name) && !name.includes('/') && !isSumName(header) ? type : undefined;
}
