import type { SqlValue } from '@/platform/database.types';

// SQLite has neither booleans nor objects. A column's name tells how to read it, in any table.
const FLAG_COLUMNS = ['fullFill', 'missedPrevious', 'monthlyTotal', 'quantityEstimated'];
const JSON_COLUMNS = ['tires', 'mileageBudget', 'priceChanges', 'confirmed'];

export function encodeValue(value: unknown): SqlValue {
  if (value === null || typeof value === 'string' || typeof value === 'number') return value;
  if (typeof value === 'boolean') return Number(value);
  if (typeof value === 'object') return JSON.stringify(value);
  throw new Error(`SQLite cannot store a value of type ${typeof value}.`);
}

export function decodeRow(row: Record<string, unknown>): Record<string, unknown> {
  for (const column of FLAG_COLUMNS) if (column in row) row[column] = row[column] === 1;
  for (const column of JSON_COLUMNS) {
    const text = row[column];
    if (typeof text === 'string') row[column] = JSON.parse(text);
  }
  return row;
}
