import { DatabaseError, type Pool } from 'pg';
import { causeOf } from './database';
import {
  MARKS_PER_KEY,
  MAX_PAGE_BYTES,
  MAX_ROWS_PER_KEY,
  MB,
  RETIRED_PER_KEY,
  type Quota,
} from './limits';
import { refusal, type Refusal, type RowName } from './refusals';
import { hashKey, seal, unseal } from './sealing';
import {
  firstPage,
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
  push: 'SELECT * FROM push_rows($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14)',
  pull: 'SELECT * FROM pull_rows($1, $2, $3, $4, $5)',
  erase: 'SELECT erase_key($1, $2)',
  recognize: "SELECT encode(key_hash, 'hex') AS hash FROM recognize_keys($1)",
  ping: 'SELECT FROM containers LIMIT 0',
};

const KEY_FULL = 'SW413';
const TURNED_AWAY = { reset: RESET, retired: refusal('key_retired'), full: refusal('server_full') };

type Admission<Mark> = { outcome: 'ok'; latest_mark: Mark } | { outcome: keyof typeof TURNED_AWAY };
type Pushed = [Admission<string> & { next_since: string | null }];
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

function sealPush(key: string, { rows, mark, since }: Push, quota: Quota): unknown[] {
  const texts = rows.map((row) => row.json);
  const boxes = seal(key, texts);
  return [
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
    quota.maxKeys || null,
    quota.maxKeyMb * MB || null,
    since,
  ];
}

function keyFull({ detail = '' }: DatabaseError, { maxKeyMb }: Quota): Refusal {
  const row: RowName & { isOverRows: boolean } = JSON.parse(detail);
  const limit = row.isOverRows ? `${MAX_ROWS_PER_KEY} rows` : `${maxKeyMb} MB (MAX_KEY_MB)`;
  return refusal('key_full', { detail: `A key holds at most ${limit}.`, row });
}

/** Takes the push already sealed, so that its rows are not kept while the query runs. */
async function push(pool: Pool, sealedPush: unknown[], quota: Quota): Promise<PushResult> {
  try {
    const [pushed] = await call<Pushed>(pool, 'push', sealedPush);
    if (pushed.outcome !== 'ok') return TURNED_AWAY[pushed.outcome];
    const next = pushed.next_since ? new Date(Number(pushed.next_since)) : undefined;
    return { mark: pushed.latest_mark, next };
  } catch (error) {
    const cause = error instanceof StoreUnavailable && error.cause;
    if (cause instanceof DatabaseError && cause.code === KEY_FULL) return keyFull(cause, quota);
    throw error;
  }
}

async function pull(pool: Pool, key: string, { since, mark, limit }: Pull): Promise<PullResult> {
  let next = since;
  let damagedCount = 0;
  for (;;) {
    const values = [hashKey(key), mark, next, limit + 1, MAX_PAGE_BYTES];
    const [head, ...found] = await call<Pulled>(pool, 'pull', values);
    if (head.outcome !== 'ok') return TURNED_AWAY[head.outcome];

    const page = firstPage(found, limit, (row) => row.sealed.length);
    const boxes = page.map((row) => row.sealed);
    const rows = unseal(key, boxes);
    const more = found.length > page.length;
    next = Number(page.at(-1)?.stamp ?? next);
    damagedCount += page.length - rows.length;
    // Clients refuse an empty page that promises more, so one of only damaged rows is passed over.
    if (rows.length > 0 || !more)
      return { rows, next, more, damagedCount, mark: head.latest_mark ?? undefined };
  }
}

async function recognize(pool: Pool, keys: readonly string[]): Promise<string[]> {
  const found = await call<{ hash: string }[]>(pool, 'recognize', [keys.map(hashKey)]);
  const hashes = new Set(found.map(({ hash }) => hash));
  return keys.filter((key) => hashes.has(hashKey(key).toString('hex')));
}

export const eraseCopy = (pool: Pool, keyHash: Buffer, { maxKeys }: Quota): Promise<void> =>
  call(pool, 'erase', [keyHash, maxKeys * RETIRED_PER_KEY || null]);

export const createPostgresStore = (pool: Pool, quota: Quota): Store => ({
  push: (key, request) => push(pool, sealPush(key, request, quota), quota),
  pull: (key, request) => pull(pool, key, request),
  erase: (key) => eraseCopy(pool, hashKey(key), quota),
  recognize: (keys) => recognize(pool, keys),
  ping: () => call(pool, 'ping', []),
});
