import type { Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import type { Connection } from '@/platform/database.types';

/** An in-memory database, empty or a copy of a file, on the SQLite that phone and browser run. */
export function memoryConnection(sqlite: Sqlite3Static, file?: Uint8Array): Connection {
  const database = new sqlite.oo1.DB(':memory:');
  if (file) {
    const { capi, wasm } = sqlite;
    const copy = wasm.alloc(file.length);
    wasm.heap8u().set(file, copy);
    const flags = capi.SQLITE_DESERIALIZE_FREEONCLOSE | capi.SQLITE_DESERIALIZE_RESIZEABLE;
    database.checkRc(
      capi.sqlite3_deserialize(database, 'main', copy, file.length, file.length, flags),
    );
  }
  return {
    execute: (sql, parameters) =>
      new Promise((resolve) => {
        const bind = parameters.length > 0 ? parameters : undefined;
        const rows = database.exec({ sql, bind, rowMode: 'object', returnValue: 'resultRows' });
        resolve({ rows: rows.map((row) => ({ ...row })), rowsAffected: database.changes() });
      }),
  };
}
