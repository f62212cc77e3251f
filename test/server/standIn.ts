import type { Envelope } from '@/domain/envelope';
import { hasKeyShape } from '@/domain/sync/protocol';
import { isRefusal, refusal, statusOf } from '../../server/refusals';
import { readPull, readPush, writePage } from '../../server/wire';
import { MemoryStore, type Backup } from './memoryStore';

/** The status and the parsed JSON that HTTP would carry. */
export interface Answer {
  readonly status: number;
  readonly body: unknown;
}

/** The sync server in memory, called in-process. `standInServer.ts` puts it on HTTP. */
export interface StandIn {
  readonly store: MemoryStore;
  push(key: string, body: unknown): Answer;
  pull(
    key: string,
    query?: { since?: string | null; mark?: string | null; limit?: number },
  ): Answer;
  erase(key: string): Answer;
  /** Everything that a key holds, in the order of a pull. */
  rowsOf(key: string): Envelope[];
  /** A backup can be restored any number of times. */
  backup(): Backup;
  restore(backup: Backup): void;
  wipe(): void;
}

const answer = (result: object): Answer => ({
  status: isRefusal(result) ? statusOf(result) : 200,
  body: JSON.parse(JSON.stringify(result)),
});

export function createStandIn({ now = Date.now }: { now?: () => number } = {}): StandIn {
  const store = new MemoryStore(now);
  return {
    store,
    push(key, body) {
      const push = hasKeyShape(key) ? readPush(body) : refusal('bad_key');
      return answer(isRefusal(push) ? push : store.push(key, push));
    },
    pull(key, query = {}) {
      const pull = hasKeyShape(key) ? readPull(query) : refusal('bad_key');
      const result = isRefusal(pull) ? pull : store.pull(key, pull);
      if (!('rows' in result)) return answer(result);
      return { status: 200, body: JSON.parse(writePage(result).toString()) };
    },
    erase(key) {
      if (!hasKeyShape(key)) return answer(refusal('bad_key'));
      store.erase(key);
      return { status: 204, body: undefined };
    },
    rowsOf: (key) => store.rowsOf(key).map((row) => JSON.parse(row.json)),
    backup: () => store.backup(),
    restore: (backup) => store.restore(backup),
    wipe: () => store.restore(new Map()),
  };
}
