import { openAsync } from '@op-engineering/op-sqlite';
import type { Connection } from './database.types';

export async function openConnection(): Promise<Connection> {
  const database = await openAsync({ name: 'vehicle-expense-log.sqlite' });
  return { execute: (sql, parameters) => database.execute(sql, parameters) };
}
