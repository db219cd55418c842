import {
  CompiledQuery,
  type DatabaseConnection,
  type Driver,
  Kysely,
  type QueryResult,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
} from 'kysely';
import { pause } from '@/domain/pause';
import type { Connection } from '@/platform/database.types';
import { decodeRow, encodeValue } from './columns';
import type { Tables } from './tables';

/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;

/**
 * Kysely queues all access to the one connection. op-sqlite's own `transaction()` is of no use
 * here: it lets a concurrent write join the transaction and be rolled back with it.
 */
export function createDb(native: Connection): Db {
  const connection: DatabaseConnection = {
    async executeQuery<Row>({ sql, parameters }: CompiledQuery): Promise<QueryResult<Row>> {
      const { rows, rowsAffected } = await native.execute(sql, parameters.map(encodeValue));
      return { rows: rows.map(decodeRow) as Row[], numAffectedRows: BigInt(rowsAffected) };
    },
    streamQuery() {
      throw new Error('Read large results in pages.');
    },
  };
  const run = async (sql: string): Promise<void> => {
    await connection.executeQuery(CompiledQuery.raw(sql));
  };
  const driver: Driver = {
    async init() {
      await run('pragma foreign_keys = on');
      // No other connection exists, so SQLite need not check the file before each statement.
      await run('pragma locking_mode = exclusive');
      // Up to 64 MB, so that a change to a whole long log does not write its indexes many times over.
      await run('pragma cache_size = -65536');
    },
    acquireConnection: () => Promise.resolve(connection),
    releaseConnection: () => Promise.resolve(),
    destroy: () => Promise.resolve(),
    beginTransaction: () => run('begin immediate'),
    commitTransaction: () => run('commit'),
    // On a full disk SQLite has rolled back already, and that first error is the one to report.
    rollbackTransaction: () => run('rollback').catch(() => undefined),
  };
  return new Kysely<Tables>({
    dialect: {
      createDriver: () => driver,
      createAdapter: () => new SqliteAdapter(),
      createQueryCompiler: () => new SqliteQueryCompiler(),
      createIntrospector: (db) => new SqliteIntrospector(db),
    },
  });
}

/**
 * Resolves once a query has had the time to reach SQLite, which works on a thread of its own.
 * The caller can then prepare its next step, and must still await the query.
 */
export function started(query: Promise<unknown>): Promise<void> {
  query.catch(() => undefined);
  return pause();
}
