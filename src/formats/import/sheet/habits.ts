import { approximate, fraction, times } from '@/domain/exact';
import type { NumberRole, ReadPart, ReadRow } from '../readPart';

const PERCENTS = [['socStart', 'socEnd'], ['solarShare']] as const;
/** Not "Total", which is a brand of fuel too. */
const SUM = /^(\w*summe|sum|subtotal)\b/i;

/** Columns that never pass 1 and show no percent sign hold fractions. */
function toPercent(rows: ReadRow[], roles: readonly NumberRole[]): void {
  const isPercent = ({ texts, numbers }: ReadRow): boolean =>
    roles.some(
      (role) => approximate(numbers[role] ?? fraction(0)) > 1 || texts[role]?.includes('%'),
    );
  if (rows.some(isPercent)) return;
  for (const { numbers } of rows)
    for (const role of roles) numbers[role] &&= times(numbers[role], fraction(100));
}

/** A household ledger writes all that was spent with a minus. */
function spentAsPositive(rows: ReadRow[]): void {
  if (rows.length < 3 || rows.some(({ numbers }) => (numbers.total?.numerator ?? 0n) > 0n)) return;
  if (!rows.some(({ numbers }) => numbers.quantity)) return;
  for (const { numbers } of rows) numbers.total &&= times(numbers.total, fraction(-1));
}

/** Call the result on each row in turn. A sum can bear a date, but has no reading. */
function sumDetector(): (row: ReadRow) => boolean {
  let [count, quantities, totals] = [0, 0, 0];
  return ({ texts, numbers }) => {
    const quantity = numbers.quantity ? approximate(numbers.quantity) : 0;
    const total = numbers.total ? approximate(numbers.total) : 0;
    const isSum =
      !numbers.odometer &&
      (SUM.test(texts.note ?? texts.title ?? texts.type ?? '') ||
        (count > 1 &&
          quantity > 0 &&
          Math.abs(quantity - quantities) + Math.abs(total - totals) < 0.02));
    if (isSum) [count, quantities, totals] = [0, 0, 0];
    else {
      count += Number(Boolean(numbers.odometer && quantity));
      quantities += quantity;
      totals += total;
    }
    return isSum;
  };
}

/** Undoes what people and spreadsheets do to the values of a hand-kept sheet. */
export function withoutHabits(read: ReadPart): ReadPart {
  const isSum = sumDetector();
  const rows = read.rows.filter(
    (row) =>
      !(isSum(row) && read.skipped.push({ line: row.line, reason: 'sum', texts: row.texts })),
  );
  spentAsPositive(rows);
  for (const roles of PERCENTS)
    if (roles.some((role) => role in read.part.columns)) toPercent(rows, roles);
  return { ...read, rows };
}
