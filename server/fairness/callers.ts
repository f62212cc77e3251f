import { LruMap } from 'toad-cache';
import type { Store } from '../store';

const REMEMBERED_KEYS = 10_000;
const REMEMBERED_MS = 10_000;

export interface Caller {
  readonly key: string;
  /** The key has a copy here. Only so many can, while anyone can invent others without end. */
  readonly isKnown: boolean;
}

interface Callers {
  identify(key: string): Promise<Caller>;
  forget(key: string): void;
}

/**
 * One look-up runs at a time, for all the keys that came during the last. So a flood of invented
 * keys takes one connection, and a real key among them waits for two queries at most.
 */
export function createCallers(store: Store): Callers {
  const known = new LruMap<true>(REMEMBERED_KEYS, REMEMBERED_MS);
  let waiting: string[] = [];
  let lookUp = Promise.resolve();

  async function lookUpWaiting(): Promise<void> {
    const keys = waiting;
    waiting = [];
    for (const key of await store.recognize(keys)) known.set(key, true);
  }

  return {
    async identify(key) {
      if (known.get(key)) return { key, isKnown: true };
      if (waiting.push(key) === 1) lookUp = lookUp.then(lookUpWaiting, lookUpWaiting);
      await lookUp;
      return { key, isKnown: known.get(key) ?? false };
    },
    forget: (key) => known.delete(key),
  };
}
