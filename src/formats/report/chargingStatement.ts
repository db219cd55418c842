import type { LogEntry } from '@/domain/entry';
import { SCALE } from '@/domain/exact';
import type { Placed } from '@/domain/figures/order';
import type { Statement } from '@/domain/homeCharging';
import { clockOf, dayOf, monthOf } from '@/domain/time';
import type { Vehicle } from '@/domain/vehicle';
import type { Format } from '@/i18n/format';
import { statementTexts } from '@/i18n/texts/statement';
import { termTexts } from '@/i18n/texts/terms';
import { type Column, facts, figures, heading, remark, table } from './blocks';
import { markup } from './html';
import { type PrintedDocument, printedDocument } from './page';
import { vehicleFacts } from './vehicleFacts';

export function periodName({ firstMonth, months }: Statement, format: Format): string {
  if (months === 1) return format.month(firstMonth);
  const { quarterName } = statementTexts[format.locale.language];
  return quarterName((firstMonth % 12) / 3 + 1, Math.floor(firstMonth / 12));
}

export function statementName(vehicle: Vehicle, statement: Statement, format: Format): string {
  const { title } = statementTexts[format.locale.language];
  return `${title} ${vehicle.name} ${periodName(statement, format)}`;
}

/** Where the power came from, and whatever else explains the row's total. */
function sourceOf(entry: LogEntry, format: Format): string {
  const texts = statementTexts[format.locale.language];
  const { chargeKind, solarShare, monthlyTotal, quantityEstimated, fee } = entry;
  return [
    termTexts[format.locale.language].tariffKind[chargeKind ?? 'home'],
    solarShare && texts.solarShare(format.percent(solarShare / 100)),
    monthlyTotal && texts.wholeMonth,
    quantityEstimated && texts.estimated,
    fee && texts.fee(format.money(fee)),
  ]
    .filter(Boolean)
    .join(', ');
}

export function chargingStatement(
  vehicle: Vehicle,
  statement: Statement,
  format: Format,
): PrintedDocument {
  const texts = statementTexts[format.locale.language];
  const terms = termTexts[format.locale.language];
  const { charges, averagePrice, unpriced } = statement;
  const kWh = (stored: number): string => `${format.number(stored / SCALE.quantity, 3, 2)} kWh`;
  const price = (stored: number): string => format.unitPrice(stored, 'kWh');
  const money = (cents: number): string => format.money(cents);
  const cellOf =
    (field: 'quantity' | 'unitPrice' | 'totalCost', show: (value: number) => string) =>
    ({ entry }: Placed): string =>
      entry[field] === null ? '–' : show(entry[field]);
  const when = ({ entry, localTime }: Placed): string =>
    entry.monthlyTotal ? format.month(monthOf(localTime)) : format.dateAndTime(localTime);

  const [energy, sum] = [kWh(statement.quantity), money(statement.totalCost)];
  const columns: Column<Placed>[] = [
    { title: terms.date, look: 'short', cell: when, sum: texts.sum },
    { title: texts.source, look: 'wide', cell: ({ entry }) => sourceOf(entry, format) },
    { title: texts.energy, look: 'number', cell: cellOf('quantity', kWh), sum: energy },
    { title: texts.price, look: 'number', cell: cellOf('unitPrice', price) },
    { title: terms.total, look: 'number', cell: cellOf('totalCost', money), sum },
  ];
  const body = [
    heading(texts.title, periodName(statement, format), vehicle.name),
    facts(vehicleFacts(vehicle, format)),
    figures([
      { label: texts.sum, value: sum },
      { label: texts.energy, value: energy },
      { label: texts.averagePrice, value: averagePrice === null ? '–' : price(averagePrice) },
      { label: texts.charges, value: format.number(charges.length) },
    ]),
    markup`<h2>${texts.charges}</h2>${table(columns, charges)}`,
    remark(unpriced > 0 && texts.unpriced(format.number(unpriced))),
    markup`<div class="whole">${remark(texts.disclaimer)}<p class="quiet signature">${texts.signature}</p></div>`,
  ];
  return printedDocument(statementName(vehicle, statement, format), body, format);
}

/** The cells of the CSV: a header, each charge, and the sum. */
export function statementRows(
  vehicle: Vehicle,
  statement: Statement,
  format: Format,
): (string | number | null)[][] {
  const texts = statementTexts[format.locale.language];
  const terms = termTexts[format.locale.language];
  const { currency } = format.locale;
  const titles = [terms.date, terms.time, terms.vehicle, texts.source, 'kWh'];
  const rows = statement.charges.map(({ entry, localTime }) => [
    dayOf(localTime),
    entry.monthlyTotal ? null : clockOf(localTime),
    vehicle.plate ?? vehicle.name,
    sourceOf(entry, format),
    entry.quantity && entry.quantity / SCALE.quantity,
    entry.unitPrice && entry.unitPrice / SCALE.unitPrice,
    entry.totalCost && entry.totalCost / SCALE.money,
  ]);
  const sums = [statement.quantity / SCALE.quantity, null, statement.totalCost / SCALE.money];
  return [
    [...titles, `${texts.pricePerKWh} (${currency})`, `${terms.total} (${currency})`],
    ...rows,
    [texts.sum, null, null, null, ...sums],
  ];
}
