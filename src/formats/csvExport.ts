import { type EmissionFactors, emissionOf } from '@/domain/emissions';
import { type Entry, isFill } from '@/domain/entry';
import { approximate, type Exact, SCALE } from '@/domain/exact';
import { dayOf, localTimeOf } from '@/domain/time';
import { distanceIn, quantityIn, shownUnit, UNIT_SIZE, unitPriceIn } from '@/domain/units';
import type { Vehicle } from '@/domain/vehicle';
import type { Locale } from '@/i18n/locale';
import { csvHeaders } from '@/i18n/texts/csvHeaders';
import { termTexts } from '@/i18n/texts/terms';
import type { CsvCell } from './csvText';

export type ExportLocale = Pick<Locale, 'language' | 'currency' | 'units'>;

const UNIT_NAMES = { l: 'l', usgal: 'US gal', ukgal: 'UK gal', kg: 'kg', kWh: 'kWh' };
const FLAGS = { en: ['no', 'yes'], de: ['nein', 'ja'] };

/** The fewest decimals that import as the same stored amount, so that what was typed reads back. */
function shortest(
  stored: number | null,
  shown: (stored: number) => Exact,
  storedPerShown: number,
): number | null {
  if (stored === null) return null;
  const exact = approximate(shown(stored));
  for (let decimals = 0; decimals < 8; decimals++) {
    const rounded = Number(exact.toFixed(decimals));
    if (Math.abs(rounded * storedPerShown - stored) < 0.499) return rounded;
  }
  return exact;
}

export function exportHeader({ language }: ExportLocale): CsvCell[] {
  return Object.values(csvHeaders[language]);
}

/** In the owner's language and units, with all that it takes to import the entry again. */
export function exportRow(
  entry: Entry,
  vehicle: Vehicle,
  factors: EmissionFactors,
  locale: ExportLocale,
): CsvCell[] {
  const terms = termTexts[locale.language];
  const distanceUnit = vehicle.distanceUnit ?? locale.units.distanceUnit;
  const unit = shownUnit(entry.unit ?? 'l', locale.units);
  const size = approximate(UNIT_SIZE[unit]);
  const distance = (metres: number | null): CsvCell =>
    shortest(
      metres,
      (stored) => distanceIn(stored, distanceUnit),
      approximate(UNIT_SIZE[distanceUnit]) * SCALE.distance,
    );
  const whole = (stored: number | null, scale: number): CsvCell => stored && stored / scale;
  const flag = (isSet: boolean, applies: boolean): CsvCell =>
    applies ? (FLAGS[locale.language][Number(isSet)] ?? null) : null;
  const localTime = localTimeOf(entry);
  const cells: Record<keyof typeof csvHeaders.en, CsvCell> = {
    date: dayOf(localTime),
    time: new Date(localTime).toISOString().slice(11, 19),
    vehicle: vehicle.name,
    type: terms.entryType[entry.type],
    odometer: distance(entry.odometerKm),
    distanceUnit,
    quantity: shortest(entry.quantity, (stored) => quantityIn(stored, unit), size * SCALE.quantity),
    unit: entry.unit && UNIT_NAMES[unit],
    unitPrice: shortest(
      entry.unitPrice,
      (stored) => unitPriceIn(stored, unit),
      SCALE.unitPrice / size,
    ),
    total: whole(entry.totalCost, SCALE.money),
    currency: locale.currency,
    fuel: entry.fuelType && terms.energy[entry.fuelType],
    full: flag(entry.fullFill, isFill(entry.type)),
    missed: flag(entry.missedPrevious, isFill(entry.type)),
    place: entry.place,
    note: entry.note,
    tariff: factors.tariffs.find(({ id }) => id === entry.tariffId)?.name ?? null,
    chargeKind: entry.chargeKind && terms.tariffKind[entry.chargeKind],
    fee: whole(entry.fee, SCALE.money),
    solarShare: entry.solarShare,
    socStart: entry.socStart,
    socEnd: entry.socEnd,
    monthlyTotal: flag(true, entry.monthlyTotal),
    estimated: flag(true, entry.quantityEstimated),
    co2: isFill(entry.type) ? whole(emissionOf(entry, factors), SCALE.quantity) : null,
    tireSet: entry.tireSet && terms.tireSet[entry.tireSet],
    foreignCurrency: entry.foreignCurrency,
    foreignTotal: whole(entry.foreignTotal, SCALE.money),
    rate: whole(entry.exchangeRate, SCALE.rate),
    coversMonths: entry.coversMonths,
    oldOdometer: distance(entry.replacedOdometerKm),
    confirmed: entry.confirmed?.join(' ') ?? null,
    utcOffset: entry.utcOffset,
  };
  return Object.values(cells);
}
