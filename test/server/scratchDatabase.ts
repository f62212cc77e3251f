import { randomBytes } from 'node:crypto';
import { Client, type QueryResultRow } from 'pg';

export interface ScratchDatabase {
  /** What to give the server as `DATABASE_URL`. */
  readonly url: string;
  query(sql: string, values?: unknown[]): Promise<QueryResultRow[]>;
  /** Ends the sync servers' connections to this database, and to no other. */
  cutConnections(): Promise<void>;
  allowConnections(allowed: boolean): Promise<void>;
  drop(): Promise<void>;
}

// pg fills whatever an address leaves out from the PG* variables.
const homeUrl = (): string =>
  process.env.DATABASE_URL || `postgres:///${process.env.PGDATABASE || 'postgres'}`;

async function queryAt(url: string, sql: string, values?: unknown[]): Promise<QueryResultRow[]> {
  const client = new Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    return (await client.query(sql, values)).rows;
  } finally {
    await client.end();
  }
}

/** Makes an empty database on the PostgreSQL server of `DATABASE_URL`, or else of `PG*`. */
export async function createScratchDatabase(): Promise<ScratchDatabase> {
  const name = `sweephand_test_${randomBytes(6).toString('hex')}`;
  const home = homeUrl();
  const url = home.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);
  const administer = async (sql: string): Promise<void> => {
    await queryAt(home, sql);
  };

  await administer(`CREATE DATABASE ${name}`).catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot make a scratch database (${error.message || error.code}). Start PostgreSQL and ` +
        'set DATABASE_URL, or the PG* variables, to a user who may create databases.',
    );
  });

  return {
    url,
    query: (sql, values) => queryAt(url, sql, values),
    cutConnections: () =>
      administer(`SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity
        WHERE datname = '${name}' AND application_name = 'sweephand'`),
    allowConnections: (allowed) =>
      administer(`ALTER DATABASE ${name} ALLOW_CONNECTIONS ${allowed}`),
    drop: () => administer(`DROP DATABASE IF EXISTS ${name} WITH (FORCE)`),
  };
}
