import { storeAmounts } from '@/domain/amounts';
import { buildEntry, type Entry, unitOf } from '@/domain/entry';
import { approximate, type Exact, fraction, over } from '@/domain/exact';
import { LIMITS } from '@/domain/limits';
import { type DistanceUnit, storeDistance, type VolumeUnit } from '@/domain/units';
import type { Vehicle } from '@/domain/vehicle';
import { type Cell, readFlag, readNumbers, readType } from './cells';
import type { Mapping, Role } from './columns';
import { type DateOrder, readMoment } from './dates';
import { columnOf, type Table } from './table';

export interface ImportChoices {
  mapping: Mapping;
  distanceUnit: DistanceUnit;
  volumeUnit: VolumeUnit;
  dateOrder: DateOrder;
}

export interface Skipped {
  line: number;
  reason: 'date' | 'number' | 'flag' | 'limit' | 'noValues' | 'extraCells' | 'duplicate';
}

/** Whether most rows show quantity × price = 100 × total. */
function isInPence(
  quantities: Cell<Exact>[],
  prices: Cell<Exact>[],
  totals: Cell<Exact>[],
): boolean {
  const ratios = prices.flatMap((price, row) => {
    const [quantity, total] = [quantities[row], totals[row]];
    return price && quantity && total
      ? (approximate(price) * approximate(quantity)) / approximate(total)
      : [];
  });
  return ratios.filter((ratio) => Math.abs(ratio - 100) < 5).length > ratios.length / 2;
}

/** Each row becomes an entry, still without an id, or is skipped with its reason. */
export function readEntries(
  table: Table,
  choices: ImportChoices,
  vehicle: Vehicle,
): (Skipped | { line: number; entry: Entry })[] {
  const { mapping } = choices;
  const numbers = (role: Role, whenBothFit: 'thousands' | 'decimals'): Cell<Exact>[] =>
    readNumbers(columnOf(table, mapping[role]), whenBothFit);
  const [odometers, totals] = [numbers('odometer', 'thousands'), numbers('total', 'thousands')];
  const [quantities, prices] = [numbers('quantity', 'decimals'), numbers('unitPrice', 'decimals')];
  const priceUnit = fraction(isInPence(quantities, prices, totals) ? 100 : 1);
  const isKWh = /kwh/i.test(table.headers[mapping.quantity ?? -1] ?? '');
  const marksPartial = /^(?!.*(full|voll)).*(partial|teil)/i.test(
    table.headers[mapping.full ?? -1] ?? '',
  );
  const usualFill = isKWh || vehicle.fuelType === null ? 'charge' : 'fuel';

  return table.rows.map(({ line, cells }, row) => {
    const text = (role: Role): string => cells[mapping[role] ?? -1] ?? '';
    if (cells.slice(table.headers.length).some(Boolean)) return { line, reason: 'extraCells' };
    const moment = readMoment(text('date'), choices.dateOrder);
    if (!moment) return { line, reason: 'date' };
    const [odometer, quantity, price, totalCost] = [
      odometers[row],
      quantities[row],
      prices[row],
      totals[row],
    ];
    if (
      odometer === undefined ||
      quantity === undefined ||
      price === undefined ||
      totalCost === undefined
    )
      return { line, reason: 'number' };
    const [full, missed] = [readFlag(text('full')), readFlag(text('missed'))];
    if (full === undefined || missed === undefined) return { line, reason: 'flag' };
    if (!odometer && !quantity && !totalCost) return { line, reason: 'noValues' };

    const type =
      readType(text('type')) ??
      (quantity?.numerator || price?.numerator ? usualFill : totalCost ? 'other' : 'reading');
    const fuelType = /adblue/i.test(text('type')) ? 'adblue' : (vehicle.fuelType ?? 'petrol');
    const unit = unitOf(type === 'charge' ? 'electricity' : fuelType);
    const amounts = storeAmounts(
      { quantity, totalCost, unitPrice: price && over(price, priceUnit) },
      unit === 'l' ? choices.volumeUnit : unit,
    );
    const odometerKm = odometer && storeDistance(odometer, choices.distanceUnit);
    const fits = (value: number | null, most: number): boolean =>
      value === null || (value >= 0 && value <= most);
    const isWithinLimits =
      fits(odometerKm, LIMITS.distance) &&
      fits(amounts.quantity, LIMITS.quantity) &&
      fits(Math.abs(amounts.totalCost ?? 0), LIMITS.money) &&
      fits(Math.abs(amounts.unitPrice ?? 0), LIMITS.unitPrice) &&
      fits(text('note').length, LIMITS.noteLength);
    if (!isWithinLimits) return { line, reason: 'limit' };

    const isFull = marksPartial ? !full && !/partial|teil/i.test(text('full')) : full === true;
    const entry = buildEntry({
      id: '',
      vehicleId: vehicle.id,
      type,
      ...moment,
      ...amounts,
      odometerKm,
      fuelType,
      fullFill: mapping.full === undefined ? type === 'fuel' : isFull,
      missedPrevious: missed === true,
      note: text('note'),
      importedFrom: 'csv',
      updatedAt: 0,
    });
    return { line, entry };
  });
}
