import type { Connection } from '@/platform/database.types';
import { emptyConnection } from '@test/store';

/** The phone's database file: real SQLite that outlives a restart of the app. */
export const device: { connection: Connection } = { connection: emptyConnection() };

beforeEach(() => {
  device.connection = emptyConnection();
});

export async function openAsync(): Promise<Connection> {
  return { execute: (sql, parameters) => device.connection.execute(sql, parameters) };
}
