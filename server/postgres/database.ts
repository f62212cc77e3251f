import { join } from 'node:path';
import { runner } from 'node-pg-migrate';
import { Client, Pool } from 'pg';
import { causeOf } from '../causeOf';

// Together they stay under the app's 10 s, so that it hears 503 before it gives up.
const CONNECT_TIMEOUT_MS = 3000;
const QUERY_TIMEOUT_MS = 6000;

/** Brings the schema up to date. Processes that start together take turns. */
async function migrate(connectionString: string): Promise<void> {
  const client = new Client({ connectionString, connectionTimeoutMillis: 10_000 });
  // A lost connection also fails the query under way, which reports it.
  client.on('error', () => {});
  await client.connect();
  try {
    await runner({
      dbClient: client,
      dir: join(__dirname, '../migrations'),
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: () => {},
    });
  } finally {
    await client.end();
  }
}

function createPool(connectionString: string): Pool {
  const pool = new Pool({
    connectionString,
    application_name: 'sweephand',
    max: 20,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    // Without this, queries that we gave up on would pile up in PostgreSQL behind a long lock.
    lock_timeout: QUERY_TIMEOUT_MS,
  });
  // The pool drops an idle connection that breaks, and opens another when it needs one.
  pool.on('error', () => {});
  return pool;
}

export async function openDatabase(connectionString: string): Promise<Pool> {
  await migrate(connectionString).catch((error: unknown) => {
    throw new Error(`the database at DATABASE_URL cannot be used (${causeOf(error)})`);
  });
  return createPool(connectionString);
}
