import type { Pool } from 'pg';
import { MAX_PAGE_BYTES, RETIRED_PER_KEY, type Quota } from '../limits';
import { hashKey, unseal } from '../sealing';
import { firstPage, type Pull, type PullResult, type Store } from '../store';
import { TURNED_AWAY, type Admission } from './admission';
import { createPostgresPush } from './push';
import { call } from './statements';

type Pulled = [Admission<string | null>, ...{ stamp: string; sealed: Buffer }[]];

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

export interface StoredKey {
  readonly hash: string;
  readonly rowCount: number;
  readonly bytes: number;
  readonly lastUsedAt: Date;
}

export const storedKeys = (pool: Pool): Promise<StoredKey[]> => call(pool, 'listKeys', []);

export const eraseCopy = (pool: Pool, keyHash: Buffer, { maxKeys }: Quota): Promise<void> =>
  call(pool, 'erase', [keyHash, maxKeys * RETIRED_PER_KEY || null]);

export const createPostgresStore = (pool: Pool, quota: Quota): Store => ({
  push: createPostgresPush(pool, quota),
  pull: (key, request) => pull(pool, key, request),
  erase: (key) => eraseCopy(pool, hashKey(key), quota),
  recognize: (keys) => recognize(pool, keys),
  ping: () => call(pool, 'ping', []),
});
