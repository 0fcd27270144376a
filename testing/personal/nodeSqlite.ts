import Database from 'better-sqlite3';
import type { Connection } from '../../apps/mobile/src/platform/recordStoreSql.ts';

/** Real SQLite behind the calls of expo-sqlite, whose transaction is likewise a plain BEGIN on the one connection. */
export function nodeSqlite(file = ':memory:'): Connection & { raw: Database.Database } {
  const raw = new Database(file);
  return {
    raw,
    execAsync: async (sql) => void raw.exec(sql),
    runAsync: async (sql, args) => raw.prepare(sql).run(args),
    getAllAsync: async <Row>(sql: string, args: unknown[]) => raw.prepare(sql).all(args) as Row[],
    async withTransactionAsync(job) {
      raw.exec('BEGIN');
      try {
        await job();
        raw.exec('COMMIT');
      } catch (error) {
        if (raw.inTransaction) raw.exec('ROLLBACK');
        throw error;
      }
    },
  };
}
