import { rememberingWeakly } from '@/core/remembering';
import type { KeyValueStorage } from '@/services/storage';

const RETRY_MS = 2000;

/** Called at its turn, so that a large change is not turned into text all at once. */
type Encode = () => string;

/** The storage as it will be once every write has gone through. */
export interface WriteQueue extends Pick<KeyValueStorage, 'keys' | 'read'> {
  add(key: string, encode: Encode): void;
  /** Resolves once everything added so far is on disk. */
  saved(): Promise<void>;
  onAttempt?: (hasFailed: boolean) => void;
}

/** Writes in order. A write that fails is tried again, and holds back those behind it. */
function createWriteQueue(storage: KeyValueStorage): WriteQueue {
  const unsaved = new Map<string, Encode>();
  let last = Promise.resolve();

  async function writeUntilStored(key: string, encode: Encode): Promise<void> {
    for (;;) {
      try {
        await storage.write(key, encode());
        if (unsaved.get(key) === encode) unsaved.delete(key);
        return queue.onAttempt?.(false);
      } catch {
        queue.onAttempt?.(true);
        await new Promise((resume) => setTimeout(resume, RETRY_MS));
      }
    }
  }

  const queue: WriteQueue = {
    keys: async () => [...new Set([...unsaved.keys(), ...(await storage.keys())])],
    async read(keys) {
      const waiting = keys.map((key) => unsaved.get(key));
      return (await storage.read(keys)).map((stored, index) => waiting[index]?.() ?? stored);
    },
    add(key, encode) {
      unsaved.set(key, encode);
      last = last.then(() => writeUntilStored(key, encode));
    },
    saved: () => last,
  };
  return queue;
}

/** One for each storage: Android can close and reopen the app while a full disk holds writes back. */
export const writeQueueOf = rememberingWeakly(createWriteQueue);
