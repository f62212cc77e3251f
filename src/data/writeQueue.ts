import type { KeyValueStorage } from '@/services/storage';

const RETRY_MS = 2000;

export interface WriteQueue {
  add(key: string, value: string): void;
  /** Resolves once everything added so far is on disk. */
  saved(): Promise<void>;
}

/** Writes in order. A write that fails is tried again, and holds back those behind it. */
export function createWriteQueue(
  storage: KeyValueStorage,
  onAttempt: (hasFailed: boolean) => void,
): WriteQueue {
  let last = Promise.resolve();

  async function writeUntilStored(key: string, value: string): Promise<void> {
    for (;;) {
      try {
        await storage.write(key, value);
        return onAttempt(false);
      } catch {
        onAttempt(true);
        await new Promise((resume) => setTimeout(resume, RETRY_MS));
      }
    }
  }

  return {
    add(key, value) {
      last = last.then(() => writeUntilStored(key, value));
    },
    saved: () => last,
  };
}
