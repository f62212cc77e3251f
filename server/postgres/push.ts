import { DatabaseError, type Pool } from 'pg';
import { MAX_ROW_BYTES } from '../../src/domain/sync/protocol';
import { MARKS_PER_KEY, MAX_ROWS_PER_KEY, MB, type Quota } from '../limits';
import { refusal, type Refusal, type RowName } from '../refusals';
import { hashKey, seal } from '../sealing';
import { StoreUnavailable, type Push, type PushResult, type Store } from '../store';
import { TURNED_AWAY, type Admission } from './admission';
import { call } from './statements';

const KEY_FULL = 'SW413';
const PUSHES_PER_QUERY = 16;

type Pushed = Admission<string> & { next_since: string | null };

interface SealedPush {
  /** Arguments of `push_rows`, by name. */
  readonly fields: object;
  readonly sealed: Buffer;
}

interface WaitingPush extends SealedPush {
  resolve(result: PushResult): void;
  reject(error: unknown): void;
}

function sealPush(key: string, { rows, mark, since }: Push): SealedPush {
  const texts = rows.map((row) => row.json);
  const boxes = seal(key, texts);
  const fields = {
    key_hash: `\\x${hashKey(key).toString('hex')}`,
    mark,
    since,
    kinds: rows.map((row) => row.kind),
    ids: rows.map((row) => row.id),
    updated_ats: rows.map((row) => row.updatedAt),
    deleteds: rows.map((row) => row.deleted),
    revs: rows.map((row) => row.rev),
    sizes: boxes.map((box) => box.length),
  };
  return { fields, sealed: Buffer.concat(boxes) };
}

function resultOf(pushed: Pushed): PushResult {
  if (pushed.outcome !== 'ok') return TURNED_AWAY[pushed.outcome];
  const next = pushed.next_since ? new Date(Number(pushed.next_since)) : undefined;
  return { mark: pushed.latest_mark, next };
}

function asKeyFull(error: unknown, { maxKeyMb }: Quota): Refusal | null {
  const cause = error instanceof StoreUnavailable && error.cause;
  if (!(cause instanceof DatabaseError && cause.code === KEY_FULL)) return null;
  const row: RowName & { isOverRows: boolean } = JSON.parse(cause.detail ?? '');
  const limit = row.isOverRows ? `${MAX_ROWS_PER_KEY} rows` : `${maxKeyMb} MB (MAX_KEY_MB)`;
  return refusal('key_full', { detail: `A key holds at most ${limit}.`, row });
}

/** Small pushes that arrive together share one query, since its round trip and commit cost the most. */
export function createPostgresPush(pool: Pool, quota: Quota): Store['push'] {
  const limits = [
    MAX_ROWS_PER_KEY,
    MARKS_PER_KEY,
    quota.maxKeys || null,
    quota.maxKeyMb * MB || null,
  ];
  const waiting: WaitingPush[] = [];

  async function send(pushes: readonly WaitingPush[]): Promise<void> {
    let end = 1;
    const placed = pushes.map(({ fields, sealed: { length } }) => ({
      ...fields,
      length,
      start: (end += length) - length,
    }));
    const values = [JSON.stringify(placed), Buffer.concat(pushes.map(({ sealed }) => sealed))];
    try {
      const results = await call<Pushed[]>(pool, 'push', [...values, ...limits]);
      results.forEach((pushed, index) => pushes[index]?.resolve(resultOf(pushed)));
    } catch (error) {
      const keyFull = asKeyFull(error, quota);
      for (const push of pushes) {
        if (!keyFull) push.reject(error);
        // One full key has undone them all.
        else if (pushes.length > 1) void send([push]);
        else push.resolve(keyFull);
      }
    }
  }

  function sendWaiting(): void {
    if (waiting.length > 0) void send(waiting.splice(0));
  }

  /** Takes the push already sealed, so that its rows are not kept while the query runs. */
  const store = (push: SealedPush, mayBeNewKey: boolean): Promise<PushResult> =>
    new Promise((resolve, reject) => {
      // A new key takes a lock of its own, which could deadlock with the locks of other keys.
      if (mayBeNewKey || push.sealed.length > MAX_ROW_BYTES)
        return void send([{ ...push, resolve, reject }]);
      if (waiting.push({ ...push, resolve, reject }) === 1) setImmediate(sendWaiting);
      if (waiting.length === PUSHES_PER_QUERY) sendWaiting();
    });

  return (key, push) => store(sealPush(key, push), push.mark === undefined);
}
