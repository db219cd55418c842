import type { DistanceUnit, EconomyUnit, QuantityUnit } from '@/domain/units';

/** The same in both languages. */
export const unitSymbols: Record<DistanceUnit | QuantityUnit | EconomyUnit, string> = {
  km: 'km',
  mi: 'mi',
  l: 'l',
  usgal: 'gal',
  ukgal: 'gal',
  kg: 'kg',
  kWh: 'kWh',
  lPer100Km: 'l/100\u00A0km',
  kmPerL: 'km/l',
  mpgUs: 'mpg',
  mpgUk: 'mpg',
  kgPer100Km: 'kg/100\u00A0km',
  kWhPer100Km: 'kWh/100\u00A0km',
  miPerKWh: 'mi/kWh',
};
