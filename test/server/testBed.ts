import { setTimeout as sleep } from 'node:timers/promises';
import { Client } from 'pg';
import { createScratchDatabase, type ScratchDatabase } from './scratchDatabase';
import { startServerProcess } from './serverProcess';

export async function until(holds: () => Promise<boolean> | boolean) {
  const deadline = Date.now() + 30_000;
  while (!(await holds())) {
    if (Date.now() > deadline) throw new Error(`Never came true: ${holds}`);
    await sleep(10);
  }
}

/** Gives a test file a scratch database, and ends what each test started on it. */
export function createTestBed() {
  let database: ScratchDatabase;
  const cleanUps: (() => Promise<unknown>)[] = [];
  beforeAll(async () => {
    database = await createScratchDatabase();
  });
  afterEach(() => Promise.all(cleanUps.splice(0).map((cleanUp) => cleanUp())));
  afterAll(() => database?.drop());

  return {
    get database() {
      return database;
    },

    async start(env?: Record<string, string>) {
      const server = await startServerProcess(database.url, env);
      cleanUps.push(() => server.stop('SIGKILL'));
      return server;
    },

    /** Stops a push in the database, with its rows written and its mark not, until `release`. */
    async holdMidPush<Reply>(push: () => Promise<Reply>) {
      const holder = new Client(database.url).on('error', () => {});
      await holder.connect();
      cleanUps.push(() => holder.end());
      await holder.query('BEGIN; LOCK TABLE marks IN SHARE MODE');
      const reply = push().catch((error: Error) => error);
      const waiters = 'SELECT FROM pg_locks WHERE pg_backend_pid() = ANY (pg_blocking_pids(pid))';
      await until(async () => (await holder.query(waiters)).rows.length > 0);
      return { reply, release: () => holder.end() };
    },
  };
}
