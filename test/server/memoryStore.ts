import { randomUUID } from 'node:crypto';
import { supersedes } from '@/domain/stamps';
import { MARKS_PER_KEY, MAX_ROWS_PER_KEY } from '../../server/limits';
import { refusal } from '../../server/refusals';
import {
  firstPage,
  RESET,
  type Pull,
  type PullResult,
  type Push,
  type PushedRow,
  type PushResult,
  type Store,
} from '../../server/store';

/** Never changed in place, so a backup can share it. */
interface Container {
  readonly retired: boolean;
  /** In stamp order. */
  readonly rows: ReadonlyMap<string, PushedRow & { readonly stamp: number }>;
  readonly marks: readonly string[];
  readonly lastStamp: number;
}

export type Backup = ReadonlyMap<string, Container>;

const EMPTY: Container = { retired: false, rows: new Map(), marks: [], lastStamp: 0 };

/** What PostgreSQL does for the real server, done in memory and at once. */
export class MemoryStore implements Store {
  /** Lower it to meet `key_full` without half a million rows. */
  maxRowsPerKey = MAX_ROWS_PER_KEY;
  maxKeys = Infinity;
  private containers = new Map<string, Container>();

  constructor(private readonly now: () => number) {}

  push(key: string, push: Push): PushResult {
    const own = this.admit(key, push.mark);
    if (!('rows' in own)) return own;

    if (own === EMPTY && this.recognize([...this.containers.keys()]).length >= this.maxKeys)
      return refusal('server_full');

    const rows = new Map(own.rows);
    let stamp = Math.max(own.lastStamp, this.now());
    for (const row of push.rows) {
      stamp += 1;
      const name = `${row.kind}/${row.id}`;
      const kept = rows.get(name);
      if (kept && !supersedes(row, kept)) continue;
      if (!kept && rows.size >= this.maxRowsPerKey)
        return refusal('key_full', {
          detail: `A key holds at most ${MAX_ROWS_PER_KEY} rows.`,
          row,
        });
      rows.delete(name);
      rows.set(name, { ...row, stamp });
    }
    const mark = randomUUID();
    const marks = [...own.marks, mark].slice(-MARKS_PER_KEY);
    this.containers.set(key, { ...own, rows, marks, lastStamp: stamp });
    const { since } = push;
    const isUpToDate =
      since !== undefined && [...own.rows.values()].every((row) => row.stamp <= since);
    return { mark, next: isUpToDate ? new Date(stamp) : undefined };
  }

  pull(key: string, { since, limit, mark }: Pull): PullResult {
    const own = this.admit(key, mark);
    if (!('rows' in own)) return own;

    const waiting = [...own.rows.values()].filter((row) => row.stamp > since);
    const page = firstPage(waiting, limit, (row) => Buffer.byteLength(row.json));
    return {
      rows: page.map((row) => Buffer.from(row.json)),
      next: page.at(-1)?.stamp ?? since,
      more: waiting.length > page.length,
      mark: own.marks.at(-1),
      damagedCount: 0,
    };
  }

  erase(key: string): void {
    this.containers.set(key, { ...EMPTY, retired: true });
  }

  recognize(keys: readonly string[]): string[] {
    return keys.filter((key) => this.containers.get(key)?.retired === false);
  }

  ping(): void {}

  rowsOf(key: string): PushedRow[] {
    return [...(this.containers.get(key) ?? EMPTY).rows.values()];
  }

  backup(): Backup {
    return new Map(this.containers);
  }

  restore(backup: Backup): void {
    this.containers = new Map(backup);
  }

  private admit(key: string, mark?: string): Container | Exclude<PushResult, { mark: string }> {
    const own = this.containers.get(key) ?? EMPTY;
    if (own.retired) return refusal('key_retired');
    return mark === undefined || own.marks.includes(mark) ? own : RESET;
  }
}
