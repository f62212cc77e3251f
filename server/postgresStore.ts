import { DatabaseError, type Pool } from 'pg';
import { causeOf } from './database';
import { MARKS_PER_KEY, MAX_ROWS_PER_KEY, PAGE_ROWS } from './limits';
import { refusal } from './refusals';
import { hashKey, seal, unseal } from './sealing';
import {
  RESET,
  StoreUnavailable,
  type Pull,
  type PullResult,
  type Push,
  type PushResult,
  type Store,
} from './store';

/** The functions are in `migrations/`. */
const STATEMENTS = {
  push: 'SELECT * FROM push_rows($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)',
  pull: 'SELECT * FROM pull_rows($1, $2, $3, $4)',
  erase: 'SELECT erase_key($1)',
  ping: 'SELECT FROM containers LIMIT 0',
};

const KEY_FULL = 'SW413';
const TURNED_AWAY = { reset: RESET, retired: refusal('key_retired') };

type Admitted<Columns> = ({ outcome: 'ok' } & Columns) | { outcome: keyof typeof TURNED_AWAY };
type Pushed = Admitted<{ latest_mark: string }>;
type Pulled = Admitted<{
  latest_mark: string | null;
  sealeds: string | null;
  next_stamp: string;
  more: boolean;
}>;

async function call<Result = void>(
  pool: Pool,
  name: keyof typeof STATEMENTS,
  values: unknown[],
): Promise<Result> {
  try {
    const { rows } = await pool.query({ name, text: STATEMENTS[name], values });
    return rows[0];
  } catch (cause) {
    throw new StoreUnavailable(causeOf(cause), { cause });
  }
}

async function push(pool: Pool, key: string, { rows, mark }: Push): Promise<PushResult> {
  const texts = rows.map((row) => row.json);
  try {
    const pushed = await call<Pushed>(pool, 'push', [
      hashKey(key),
      mark,
      MAX_ROWS_PER_KEY,
      MARKS_PER_KEY,
      rows.map((row) => row.kind),
      rows.map((row) => row.id),
      rows.map((row) => row.updatedAt),
      rows.map((row) => row.deleted),
      rows.map((row) => row.rev),
      seal(key, texts),
    ]);
    return pushed.outcome === 'ok' ? { mark: pushed.latest_mark } : TURNED_AWAY[pushed.outcome];
  } catch (error) {
    const cause = error instanceof StoreUnavailable && error.cause;
    if (!(cause instanceof DatabaseError && cause.code === KEY_FULL)) throw error;
    return refusal('key_full', { row: rows[Number(cause.detail) - 1] });
  }
}

async function pull(pool: Pool, key: string, { since, mark }: Pull): Promise<PullResult> {
  const pulled = await call<Pulled>(pool, 'pull', [hashKey(key), mark, since, PAGE_ROWS]);
  if (pulled.outcome !== 'ok') return TURNED_AWAY[pulled.outcome];
  const boxes = pulled.sealeds?.split(',').map((hex) => Buffer.from(hex, 'hex')) ?? [];
  return {
    rows: unseal(key, boxes),
    next: Number(pulled.next_stamp),
    more: pulled.more,
    mark: pulled.latest_mark ?? undefined,
  };
}

export const createPostgresStore = (pool: Pool): Store => ({
  push: (key, request) => push(pool, key, request),
  pull: (key, request) => pull(pool, key, request),
  erase: (key) => call(pool, 'erase', [hashKey(key)]),
  ping: () => call(pool, 'ping', []),
});
