import { approximate, type Exact, fraction, over, round, SCALE } from '../exact';
import { LIMITS } from '../limits';
import { parseTypedNumber } from '../numberText';
import { type Day, parseLocalTime } from '../time';
import { type DistanceUnit, type QuantityUnit, storeDistance, UNIT_SIZE } from '../units';
import type { Parsed, Problem, Problems } from './problem';

interface NumberRule {
  whenBothFit: 'thousands' | 'decimals';
  /** In the unit typed. */
  most: number;
  allowsNegative?: boolean;
}

/** Reads a form's texts and collects a problem for each wrong one. An empty field reads as null. */
export class FieldReader<Name extends string> {
  private readonly problems: Problems = {};

  constructor(private readonly texts: Record<Name, string>) {}

  /** The first problem of a field stands. */
  reject(name: Name, problem: Problem): null {
    this.problems[name] ??= problem;
    return null;
  }

  require(...names: Name[]): void {
    for (const name of names) if (this.isEmpty(name)) this.reject(name, { code: 'required' });
  }

  hasProblem(name: Name): boolean {
    return name in this.problems;
  }

  isEmpty(name: Name): boolean {
    return this.texts[name].trim() === '';
  }

  /** `build` runs only if every field was right. */
  finish<Value>(build: () => Value): Parsed<Value> {
    return Object.keys(this.problems).length > 0 ? { problems: this.problems } : { value: build() };
  }

  text(name: Name, limit: number = LIMITS.nameLength): string | null {
    const text = this.texts[name].trim();
    return text.length > limit ? this.reject(name, { code: 'tooLong', limit }) : text || null;
  }

  day(name: Name, first: number = LIMITS.firstEntryYear): Day | null {
    const day = this.texts[name];
    if (this.isEmpty(name)) return null;
    const year = Number.parseInt(day, 10);
    if (year < first || year > LIMITS.lastYear) {
      return this.reject(name, { code: 'yearOutOfRange', first, last: LIMITS.lastYear });
    }
    return parseLocalTime(day) === null ? this.reject(name, { code: 'notDate' }) : day;
  }

  /** A day field and an HH:mm field, both required. */
  localTime(dayName: Name, clockName: Name): number | null {
    this.require(dayName, clockName);
    const day = this.day(dayName);
    if (day === null) return null;
    return (
      parseLocalTime(day, this.texts[clockName]) ?? this.reject(clockName, { code: 'notDate' })
    );
  }

  number(name: Name, { whenBothFit, most, allowsNegative }: NumberRule): Exact | null {
    if (this.isEmpty(name)) return null;
    const value = parseTypedNumber(this.texts[name], whenBothFit);
    if (!value) return this.reject(name, { code: 'notNumber' });
    if (value.numerator < 0n && !allowsNegative) return this.reject(name, { code: 'negative' });
    const isTooLarge = Math.abs(approximate(value)) > most;
    return isTooLarge ? this.reject(name, { code: 'tooLarge', limit: Math.floor(most) }) : value;
  }

  whole(name: Name, most: number): number | null {
    const value = this.number(name, { whenBothFit: 'thousands', most });
    if (!value) return null;
    const isWhole = value.numerator % value.denominator === 0n;
    return isWhole ? round(value, 1) : this.reject(name, { code: 'notWhole' });
  }

  percent(name: Name): number | null {
    if (this.isEmpty(name)) return null;
    const value = parseTypedNumber(this.texts[name], 'decimals');
    const isPercent = value && approximate(value) >= 0 && approximate(value) <= 100;
    return isPercent ? round(value, 1) : this.reject(name, { code: 'notPercent' });
  }

  money(name: Name, { allowsNegative = false } = {}): Exact | null {
    const most = LIMITS.money / SCALE.money;
    return this.number(name, { whenBothFit: 'thousands', most, allowsNegative });
  }

  cents(name: Name, options?: { allowsNegative: boolean }): number | null {
    const value = this.money(name, options);
    return value && round(value, SCALE.money);
  }

  distance(name: Name, unit: DistanceUnit): Exact | null {
    const most = LIMITS.distance / SCALE.distance / approximate(UNIT_SIZE[unit]);
    return this.number(name, { whenBothFit: 'thousands', most });
  }

  metres(name: Name, unit: DistanceUnit): number | null {
    const value = this.distance(name, unit);
    return value && storeDistance(value, unit);
  }

  quantity(name: Name, unit: QuantityUnit): Exact | null {
    const most = LIMITS.quantity / SCALE.quantity / approximate(UNIT_SIZE[unit]);
    return this.number(name, { whenBothFit: 'decimals', most });
  }

  /** British pumps and tariffs show pence: 139.9 a litre, 7.5 a kWh. */
  unitPrice(name: Name, unit: QuantityUnit, currency: string): Exact | null {
    const most = LIMITS.unitPrice / SCALE.unitPrice;
    const price = this.number(name, { whenBothFit: 'decimals', most });
    const isPence = price && currency === 'GBP' && approximate(price) >= (unit === 'kWh' ? 3 : 20);
    return isPence ? over(price, fraction(100)) : price;
  }
}
