/** A fraction. Amounts stay exact from the typed text until they are rounded, once. */
export interface Exact {
  numerator: bigint;
  denominator: bigint;
}

/** Stored integers per whole unit: cents, 1/10,000 of a price, 1/1,000 of a litre or km. */
export const SCALE = {
  money: 100,
  unitPrice: 10_000,
  quantity: 1000,
  distance: 1000,
  rate: 1_000_000,
} as const;

export function fraction(numerator: number, denominator = 1): Exact {
  return { numerator: BigInt(numerator), denominator: BigInt(denominator) };
}

export function times(a: Exact, b: Exact): Exact {
  return { numerator: a.numerator * b.numerator, denominator: a.denominator * b.denominator };
}

export function over(a: Exact, b: Exact): Exact {
  const sign = b.numerator < 0n ? -1n : 1n;
  return {
    numerator: sign * a.numerator * b.denominator,
    denominator: sign * a.denominator * b.numerator,
  };
}

export function plus(a: Exact, b: Exact): Exact {
  return {
    numerator: a.numerator * b.denominator + b.numerator * a.denominator,
    denominator: a.denominator * b.denominator,
  };
}

export function isZero(value: Exact): boolean {
  return value.numerator === 0n;
}

export function approximate(value: Exact): number {
  return Number(value.numerator) / Number(value.denominator);
}

/** The stored integer. Halves round away from zero, so a refund mirrors its payment. */
export function round({ numerator, denominator }: Exact, scale: number): number {
  const sign = numerator < 0n ? -1n : 1n;
  return Number(
    sign * ((2n * sign * numerator * BigInt(scale) + denominator) / (2n * denominator)),
  );
}

/** Digits with a point and no grouping, padded or trimmed to between `fewest` and `most` decimals. */
export function toDecimalText(value: Exact, most: number, fewest = 0): string {
  const rounded = round(value, 10 ** most);
  const digits = String(Math.abs(rounded)).padStart(most + 1, '0');
  const whole = digits.slice(0, digits.length - most);
  const decimals = digits.slice(whole.length).replace(/0+$/, '').padEnd(fewest, '0');
  return `${rounded < 0 ? '-' : ''}${whole}${decimals && '.'}${decimals}`;
}
