import type { SqlConnection } from '@/types/repository.types';

/** Wraps a sql.js Database. `close` leaves it open, so that a test can reopen the same data. */
export function createSqlJsConnection(database): SqlConnection {
  return {
    async executeScript(sql) {
      database.exec(sql);
    },
    async executeQuery(sql, parameters) {
      const statement = database.prepare(sql, parameters);
      try {
        const rows = [];
        while (statement.step()) rows.push(statement.getAsObject());
        return rows;
      } finally {
        statement.free();
      }
    },
    close: async () => {},
  };
}
