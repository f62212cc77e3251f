import type { KeyValueStorage } from '@/services/storage';

const ANDROID_READ_LIMIT = 2 * 1024 * 1024;

/** Storage with a phone's faults: it can fail, die between writes, and refuses a value over 2 MB. */
export class MemoryStorage implements KeyValueStorage {
  readonly values: Map<string, string>;
  readonly writes: { key: string; bytes: number }[] = [];
  /** A read that includes one of these throws. */
  readonly unreadableKeys = new Set<string>();
  failsToRead = false;
  failsToWrite = false;
  /** After this many more writes the app is as good as killed: no write returns. */
  writesUntilKill = Infinity;

  constructor(values: Iterable<[string, string]> = []) {
    this.values = new Map(values);
  }

  async keys() {
    return [...this.values.keys()];
  }

  async read(keys: readonly string[]) {
    const values = keys.map((key) => this.values.get(key) ?? null);
    if (this.failsToRead || keys.some((key) => this.unreadableKeys.has(key)))
      throw new Error('The disk did not answer');
    if (values.some((value) => Buffer.byteLength(value ?? '') > ANDROID_READ_LIMIT))
      throw new Error('Row too big to fit into CursorWindow');
    return values;
  }

  async write(key: string, value: string) {
    if (this.failsToWrite) throw new Error('The disk is full');
    if (this.writesUntilKill-- <= 0) await new Promise(() => {});
    this.values.set(key, value);
    this.writes.push({ key, bytes: Buffer.byteLength(value) });
  }
}
