import { approximate, SCALE } from '@/domain/exact';
import { type FieldText, fieldText } from '@/domain/forms/fieldText';
import { type Day, monthRange, parseLocalTime } from '@/domain/time';
import {
  distanceIn,
  economyIn,
  economyUnit,
  quantityIn,
  shownUnit,
  type StoredUnit,
  UNIT_SIZE,
  unitPriceIn,
} from '@/domain/units';
import type { Vehicle } from '@/domain/vehicle';
import type { Locale } from './locale';
import { unitSymbols } from './texts/units';

const NO_BREAK = '\u00A0';

// Building an Intl formatter costs far more than using one.
const numberFormats = new Map<string, Intl.NumberFormat>();
const dateFormats = new Map<string, Intl.DateTimeFormat>();

function cached<Value>(cache: Map<string, Value>, key: string, build: () => Value): Value {
  const value = cache.get(key) ?? build();
  cache.set(key, value);
  return value;
}

const DATE_STYLES = {
  date: { day: 'numeric', month: 'short', year: 'numeric' },
  dayAndMonth: { day: 'numeric', month: 'short' },
  month: { month: 'long', year: 'numeric' },
  shortMonth: { month: 'short' },
  time: { hour: 'numeric', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

/** Shows stored amounts and local times in the owner's language, units and currency. */
export class Format {
  readonly field: FieldText;

  constructor(readonly locale: Locale) {
    this.field = fieldText(this.number(1.5, 1).includes(',') ? ',' : '.');
  }

  /** With the vehicle's own odometer unit, if it has one. */
  forVehicle(vehicle: Pick<Vehicle, 'distanceUnit'> | null): Format {
    const distanceUnit = vehicle?.distanceUnit ?? this.locale.units.distanceUnit;
    if (distanceUnit === this.locale.units.distanceUnit) return this;
    return new Format({ ...this.locale, units: { ...this.locale.units, distanceUnit } });
  }

  number(value: number, most = 0, fewest = 0): string {
    return this.numberFormat(most, fewest).format(value);
  }

  percent(share: number): string {
    return `${this.number(share * 100)}${this.locale.language === 'de' ? NO_BREAK : ''}%`;
  }

  money(cents: number, currency = this.locale.currency): string {
    return this.numberFormat(2, 2, currency).format(cents / SCALE.money);
  }

  wholeMoney(cents: number): string {
    return this.numberFormat(0, 0, this.locale.currency).format(cents / SCALE.money);
  }

  currencySymbol(currency = this.locale.currency): string {
    return this.numberFormat(0, 0, currency)
      .format(0)
      .replace(/[\d\s]/g, '');
  }

  distanceSymbol(): string {
    return unitSymbols[this.locale.units.distanceUnit];
  }

  distance(metres: number): string {
    const distance = approximate(distanceIn(metres, this.locale.units.distanceUnit));
    return `${this.number(distance)}${NO_BREAK}${this.distanceSymbol()}`;
  }

  /** Takes whole currency units per km, and shows them per km or mile. */
  costPerDistance(perKm: number): string {
    const cost = perKm * approximate(UNIT_SIZE[this.locale.units.distanceUnit]);
    const decimals = Math.abs(cost) < 1 ? 3 : 2;
    const price = this.numberFormat(decimals, 2, this.locale.currency).format(cost);
    return `${price}/${this.distanceSymbol()}`;
  }

  quantitySymbol(unit: StoredUnit): string {
    return unitSymbols[shownUnit(unit, this.locale.units)];
  }

  quantity(stored: number, unit: StoredUnit, decimals = 2): string {
    const quantity = approximate(quantityIn(stored, shownUnit(unit, this.locale.units)));
    return `${this.number(quantity, decimals)}${NO_BREAK}${this.quantitySymbol(unit)}`;
  }

  unitPrice(stored: number, unit: StoredUnit): string {
    const price = approximate(unitPriceIn(stored, shownUnit(unit, this.locale.units)));
    const text = this.numberFormat(unit === 'kWh' ? 4 : 3, 2, this.locale.currency).format(price);
    return `${text}/${this.quantitySymbol(unit)}`;
  }

  economySymbol(unit: StoredUnit): string {
    return unitSymbols[economyUnit(unit, this.locale.units)];
  }

  economyNumber(per100Km: number, unit: StoredUnit, decimals = 1): string {
    const value = economyIn(per100Km, economyUnit(unit, this.locale.units));
    return this.number(value, decimals, decimals);
  }

  economy(per100Km: number, unit: StoredUnit, decimals = 1): string {
    return `${this.economyNumber(per100Km, unit, decimals)}${NO_BREAK}${this.economySymbol(unit)}`;
  }

  co2(grams: number): string {
    return `${this.number(grams / 1000, grams < 100_000 ? 1 : 0)}${NO_BREAK}kg`;
  }

  /** Takes a local time, as `localTimeOf` gives it. */
  date(localTime: number, style: keyof typeof DATE_STYLES = 'date'): string {
    const { tag } = this.locale;
    const build = (): Intl.DateTimeFormat =>
      new Intl.DateTimeFormat(tag, { ...DATE_STYLES[style], timeZone: 'UTC' });
    return cached(dateFormats, `${tag} ${style}`, build).format(localTime);
  }

  dateAndTime(localTime: number): string {
    return `${this.date(localTime)}, ${this.date(localTime, 'time')}`;
  }

  day(day: Day): string {
    const localTime = parseLocalTime(day);
    return localTime === null ? day : this.date(localTime);
  }

  /** Takes HH:mm. */
  clock(clock: string): string {
    const localTime = parseLocalTime('2000-01-01', clock);
    return localTime === null ? clock : this.date(localTime, 'time');
  }

  /** Takes a month as `monthOf` gives it. */
  month(month: number): string {
    return this.date(monthRange(month).from, 'month');
  }

  private numberFormat(most: number, fewest: number, currency?: string): Intl.NumberFormat {
    const { tag } = this.locale;
    const build = (): Intl.NumberFormat =>
      new Intl.NumberFormat(tag, {
        maximumFractionDigits: most,
        minimumFractionDigits: fewest,
        ...(currency && { style: 'currency', currency }),
      });
    return cached(numberFormats, `${tag} ${most} ${fewest} ${currency}`, build);
  }
}
