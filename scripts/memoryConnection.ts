import type { Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import type { Connection } from '@/platform/database.types';

/** An empty in-memory database on the same SQLite that the phone and the browser run. */
export function memoryConnection(sqlite: Sqlite3Static): Connection {
  const database = new sqlite.oo1.DB(':memory:');
  return {
    execute: (sql, parameters) =>
      new Promise((resolve) => {
        const bind = parameters.length > 0 ? parameters : undefined;
        const rows = database.exec({ sql, bind, rowMode: 'object', returnValue: 'resultRows' });
        resolve({ rows: rows.map((row) => ({ ...row })), rowsAffected: database.changes() });
      }),
  };
}
