export type SqlValue = string | number | null;

/** One SQLite connection. The caller queues access and owns transactions. */
export interface Connection {
  execute: (
    sql: string,
    parameters: SqlValue[],
  ) => Promise<{ rows: Record<string, unknown>[]; rowsAffected: number }>;
}
