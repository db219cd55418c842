import { type EntryType, unitOf } from '@/domain/entry';
import type { Analysis } from '@/domain/figures/analysis';
import type { Placed } from '@/domain/figures/order';
import { markedReadings } from '@/domain/figures/readings';
import type { Pace } from '@/domain/pacer';
import type { Day } from '@/domain/time';
import type { Format } from '@/i18n/format';
import { reportTexts } from '@/i18n/texts/report';
import { termTexts } from '@/i18n/texts/terms';
import {
  type Column,
  facts,
  type Figure,
  figures,
  heading,
  longTable,
  remark,
  table,
  withSwatch,
} from './blocks';
import { type Bar, stackedChart } from './chart';
import { type Content, markup } from './html';
import { type PrintedDocument, printedDocument } from './page';
import { vehicleFacts } from './vehicleFacts';

/** The same figures as in Statistics, over the report's period. */
export interface ReportFigures {
  cards: Figure[];
  bars: Bar[];
  /** Cents, in the order of the chart's stacks. */
  totals: Bar['parts'];
}

export interface ReceiptImage {
  entryId: string;
  address: string;
}

export interface VehicleReport extends ReportFigures {
  analysis: Analysis;
  period: { from: Day; to: Day };
  today: Day;
  /** The period's entries, oldest first. */
  entries: readonly Placed[];
  listsEntries: boolean;
  /** Place and note by entry, where they are to be shown. */
  entryTexts: ReadonlyMap<string, string>;
  images: ReceiptImage[];
  receiptsLeftOut: number;
}

export async function vehicleReport(
  report: VehicleReport,
  format: Format,
  pace: Pace,
): Promise<PrintedDocument> {
  const texts = reportTexts[format.locale.language];
  const terms = termTexts[format.locale.language];
  const { analysis, period, bars } = report;
  const { vehicle } = analysis;
  const lastReading = report.entries.filter(({ trusted }) => trusted).at(-1)?.entry.odometerKm;
  const body = [
    heading(texts.kind, vehicle.name, `${format.day(period.from)} – ${format.day(period.to)}`),
    facts([
      ...vehicleFacts(vehicle, format),
      [texts.powertrain, terms.powertrain[vehicle.powertrain]],
      [texts.firstRegistration, vehicle.firstRegistration && format.day(vehicle.firstRegistration)],
      [texts.acquired, vehicle.acquired && format.day(vehicle.acquired)],
      [texts.lastReading, lastReading ? format.distance(lastReading) : null],
    ]),
    figures(report.cards),
    report.totals.length > 0 && [
      markup`<div class="whole"><h2>${texts.spending}</h2>${stackedChart(bars, format)}</div>`,
      markup`<div class="whole"><h2>${texts.byCategory}</h2>${totalsTable(report, format)}</div>`,
    ],
    report.listsEntries &&
      markup`<h2>${texts.entries}</h2>${await entriesTable(report, format, pace)}`,
    remark(
      report.receiptsLeftOut > 0 && texts.receiptsLeftOut(format.number(report.receiptsLeftOut)),
    ),
    remark(texts.source(terms.appName, format.day(report.today))),
    report.images.length > 0 &&
      markup`<div class="receipts"><h2>${texts.receipts}</h2>${receipts(report, format)}</div>`,
  ];
  return printedDocument(`${texts.kind} ${vehicle.name} ${period.to}`, body, format);
}

function totalsTable({ totals }: VehicleReport, format: Format): Content {
  const texts = reportTexts[format.locale.language];
  const terms = termTexts[format.locale.language];
  const sum = totals.reduce((all, [, cents]) => all + cents, 0);
  const columns: Column<[EntryType, number]>[] = [
    {
      title: texts.category,
      look: 'wide',
      cell: ([type]) => withSwatch(type, terms.entryType[type]),
      sum: terms.total,
    },
    {
      title: texts.share,
      look: 'number',
      cell: ([, cents]) => sum > 0 && format.percent(cents / sum),
    },
    {
      title: terms.total,
      look: 'number',
      cell: ([, cents]) => format.money(cents),
      sum: format.money(sum),
    },
  ];
  return table(columns, totals);
}

async function entriesTable(
  { analysis, entries, entryTexts }: VehicleReport,
  format: Format,
  pace: Pace,
): Promise<Content> {
  const texts = reportTexts[format.locale.language];
  const terms = termTexts[format.locale.language];
  const doubtful = new Set(markedReadings(analysis.log));
  const description = ({ entry }: Placed): Content => {
    const { type, fuelType, replacedOdometerKm } = entry;
    const isOtherFuel = fuelType !== null && fuelType !== analysis.vehicle.fuelType;
    const name = isOtherFuel ? terms.energy[fuelType] : terms.entryType[type];
    const replaced =
      replacedOdometerKm !== null && texts.replaced(format.distance(replacedOdometerKm));
    const typed = entryTexts.get(entry.id);
    return [
      withSwatch(type, replaced || name),
      typed && markup`<p class="quiet typed">${typed}</p>`,
    ];
  };
  const reading = (placed: Placed): Content => {
    const { odometerKm } = placed.entry;
    return odometerKm !== null && [doubtful.has(placed) && '* ', format.distance(odometerKm)];
  };
  const quantity = ({ entry }: Placed): Content =>
    entry.quantity !== null &&
    format.quantity(entry.quantity, unitOf(entry.fuelType ?? 'electricity'));
  const total = ({ entry }: Placed): Content =>
    entry.totalCost !== null && format.money(entry.totalCost);
  const columns: Column<Placed>[] = [
    { title: terms.date, look: 'short', cell: ({ localTime }) => format.date(localTime) },
    { title: texts.entry, look: 'wide', cell: description },
    { title: terms.odometer, look: 'number', cell: reading },
    { title: texts.quantity, look: 'number', cell: quantity },
    { title: terms.total, look: 'number', cell: total },
  ];
  return [
    await longTable(columns, entries, pace),
    remark(entries.some((one) => doubtful.has(one)) && texts.doubtful),
  ];
}

function receipts({ entries, images }: VehicleReport, format: Format): Content {
  const { entryType } = termTexts[format.locale.language];
  const pictured = new Set(images.map(({ entryId }) => entryId));
  return entries
    .filter(({ entry }) => pictured.has(entry.id))
    .map(({ entry, localTime }) => {
      const total = entry.totalCost !== null && format.money(entry.totalCost);
      const caption = [format.date(localTime), entryType[entry.type], total]
        .filter(Boolean)
        .join(' · ');
      return images
        .filter(({ entryId }) => entryId === entry.id)
        .map(
          ({ address }) =>
            markup`<figure><figcaption class="quiet">${caption}</figcaption><img alt="" src="${address}"></figure>`,
        );
    });
}
