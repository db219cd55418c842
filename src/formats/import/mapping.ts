import { approximate } from '@/domain/exact';
import { median } from '@/domain/figures/median';
import type { Units } from '@/domain/units';
import { readNumbers } from './cells';
import { type Mapping, mapHeaders } from './columns';
import { columnOf, type Table } from './table';

const SAMPLE_ROWS = 200;

function scatter(values: number[]): number {
  const middle = median(values);
  return median(values.map((value) => Math.abs(value / middle - 1)));
}

/** Goes by the headers, and by the values where a header could mean two things. */
export function proposeMapping(table: Table): Mapping {
  const mapping = mapHeaders(table.headers);
  const sample = { ...table, rows: table.rows.slice(0, SAMPLE_ROWS) };
  const isNamed = (column: number | undefined, name: RegExp): boolean =>
    name.test(table.headers[column ?? -1] ?? '');
  const valuesOf = (column: number | undefined, whenBothFit: 'thousands' | 'decimals'): number[] =>
    readNumbers(columnOf(sample, column), whenBothFit).map((value) =>
      value ? approximate(value) : 0,
    );

  if (!columnOf(table, mapping.full).some(Boolean)) delete mapping.full;
  // A total grows with the quantity; a unit price stays put.
  if (mapping.unitPrice === undefined && isNamed(mapping.total, /^(price|preis)\b/i)) {
    const quantities = valuesOf(mapping.quantity, 'decimals');
    const rows = valuesOf(mapping.total, 'decimals')
      .map((price, row) => ({ price, perUnit: price / (quantities[row] ?? 0) }))
      .filter(({ perUnit }) => perUnit > 0 && perUnit < Infinity);
    const perUnits = rows.map(({ perUnit }) => perUnit);
    if (median(perUnits) < 0.5 && scatter(rows.map(({ price }) => price)) < scatter(perUnits)) {
      mapping.unitPrice = mapping.total;
      delete mapping.total;
    }
  }
  // An odometer runs one way; trip distances go up and down.
  if (isNamed(mapping.odometer, /^(km|kilometer|mileage)$/i)) {
    const readings = valuesOf(mapping.odometer, 'thousands').filter(Boolean);
    const rises = readings.filter((value, row) => value > (readings[row - 1] ?? Infinity)).length;
    if (Math.min(rises, readings.length - 1 - rises) > readings.length / 4) delete mapping.odometer;
  }
  return mapping;
}

type FileUnits = Pick<Units, 'distanceUnit' | 'volumeUnit'>;

/** The units that the headers name, else the owner's. */
export function proposeUnits({ headers }: Table, mapping: Mapping, usual: FileUnits): FileUnits {
  const odometer = headers[mapping.odometer ?? -1] ?? '';
  const quantity = headers[mapping.quantity ?? -1] ?? '';
  const gallon = usual.volumeUnit === 'ukgal' || /\b(uk|imp)/i.test(quantity) ? 'ukgal' : 'usgal';
  const isMiles = /\b(mi|miles|meilen)\b/i.test(odometer);
  const isLitres = /lit(er|re)|\bl\b/i.test(quantity);
  return {
    distanceUnit: isMiles ? 'mi' : /km/i.test(odometer) ? 'km' : usual.distanceUnit,
    volumeUnit: /gal/i.test(quantity) ? gallon : isLitres ? 'l' : usual.volumeUnit,
  };
}
