import { openAsync } from '@op-engineering/op-sqlite';
import type { Connection } from './database.types';

export async function openConnection(name: string): Promise<Connection> {
  const database = await openAsync({ name });
  return { execute: (sql, parameters) => database.execute(sql, parameters) };
}
