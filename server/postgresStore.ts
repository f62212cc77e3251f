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
  push: 'SELECT * FROM push_rows($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)',
  pull: 'SELECT * FROM pull_rows($1, $2, $3, $4)',
  erase: 'SELECT erase_key($1)',
  ping: 'SELECT FROM containers LIMIT 0',
};

const KEY_FULL = 'SW413';
const TURNED_AWAY = { reset: RESET, retired: refusal('key_retired') };

type Admission<Mark> = { outcome: 'ok'; latest_mark: Mark } | { outcome: keyof typeof TURNED_AWAY };
type Pushed = [Admission<string>];
type Pulled = [Admission<string | null>, ...{ stamp: string; sealed: Buffer }[]];

async function call<Rows = void>(
  pool: Pool,
  name: keyof typeof STATEMENTS,
  values: unknown[],
): Promise<Rows> {
  try {
    const { rows } = await pool.query({ name, text: STATEMENTS[name], values });
    return rows as Rows;
  } catch (cause) {
    throw new StoreUnavailable(causeOf(cause), { cause });
  }
}

async function push(pool: Pool, key: string, { rows, mark }: Push): Promise<PushResult> {
  const texts = rows.map((row) => row.json);
  const boxes = seal(key, texts);
  try {
    const [pushed] = await call<Pushed>(pool, 'push', [
      hashKey(key),
      mark,
      MAX_ROWS_PER_KEY,
      MARKS_PER_KEY,
      rows.map((row) => row.kind),
      rows.map((row) => row.id),
      rows.map((row) => row.updatedAt),
      rows.map((row) => row.deleted),
      rows.map((row) => row.rev),
      boxes.map((box) => box.length),
      Buffer.concat(boxes),
    ]);
    return pushed.outcome === 'ok' ? { mark: pushed.latest_mark } : TURNED_AWAY[pushed.outcome];
  } catch (error) {
    const cause = error instanceof StoreUnavailable && error.cause;
    if (!(cause instanceof DatabaseError && cause.code === KEY_FULL)) throw error;
    return refusal('key_full', { row: rows[Number(cause.detail) - 1] });
  }
}

async function pull(pool: Pool, key: string, { since, mark }: Pull): Promise<PullResult> {
  const values = [hashKey(key), mark, since, PAGE_ROWS + 1];
  const [head, ...found] = await call<Pulled>(pool, 'pull', values);
  if (head.outcome !== 'ok') return TURNED_AWAY[head.outcome];

  const page = found.slice(0, PAGE_ROWS);
  const boxes = page.map((row) => row.sealed);
  return {
    rows: unseal(key, boxes),
    next: Number(page.at(-1)?.stamp ?? since),
    more: found.length > page.length,
    mark: head.latest_mark ?? undefined,
  };
}

export const createPostgresStore = (pool: Pool): Store => ({
  push: (key, request) => push(pool, key, request),
  pull: (key, request) => pull(pool, key, request),
  erase: (key) => call(pool, 'erase', [hashKey(key)]),
  ping: () => call(pool, 'ping', []),
});
