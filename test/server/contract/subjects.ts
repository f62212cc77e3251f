import { MAX_ROWS_PER_KEY } from '../../../server/limits';
import { hashKey } from '../../../server/sealing';
import { createScratchDatabase } from '../scratchDatabase';
import { startServerProcess } from '../serverProcess';
import { startStandInServer } from '../standInServer';

/** A server under test, with the few things that only its operator can do. */
export interface Subject {
  readonly url: string;
  /** Takes a backup, and gives the way to restore it. */
  backUp(): Promise<() => Promise<unknown>>;
  /** Runs `work` while the key has room for only so many more rows. */
  withRoomFor(key: string, rows: number, work: () => Promise<void>): Promise<void>;
  stop(): Promise<void>;
}

export async function standInSubject(): Promise<Subject> {
  const { url, standIn, stop } = await startStandInServer();
  return {
    url,
    stop,
    async backUp() {
      const backup = standIn.backup();
      return async () => standIn.restore(backup);
    },
    async withRoomFor(key, rows, work) {
      standIn.store.maxRowsPerKey = standIn.rowsOf(key).length + rows;
      await work().finally(() => (standIn.store.maxRowsPerKey = MAX_ROWS_PER_KEY));
    },
  };
}

export async function realSubject(): Promise<Subject> {
  const database = await createScratchDatabase();
  const server = await startServerProcess(database.url).catch(async (error) => {
    await database.drop();
    throw error;
  });
  const onEachTable = (sql: (table: string) => string) =>
    database.query(['containers', 'sealed_rows', 'marks'].map(sql).join(';'));
  return {
    url: server.url,
    async backUp() {
      await onEachTable((table) => `CREATE TABLE saved_${table} AS TABLE ${table}`);
      return () =>
        onEachTable(
          (table) => `TRUNCATE ${table};
            INSERT INTO ${table} OVERRIDING SYSTEM VALUE TABLE saved_${table};
            DROP TABLE saved_${table}`,
        );
    },
    async withRoomFor(key, rows, work) {
      // Adds to the server's own count, so that a miscount still shows.
      await database.query(
        `UPDATE containers SET row_count = row_count + $2 -
          (SELECT count(*) FROM sealed_rows WHERE container = containers.id) WHERE key_hash = $1`,
        [hashKey(key), MAX_ROWS_PER_KEY - rows],
      );
      await work();
    },
    async stop() {
      await server.stop();
      await database.drop();
    },
  };
}
