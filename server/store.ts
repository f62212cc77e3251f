import type { Envelope } from '../src/domain/envelope';
import { MAX_PAGE_BYTES } from './limits';
import type { Refusal } from './refusals';

export interface PushedRow extends Envelope {
  /** The whole row, as a pull will return it. */
  readonly json: string;
}

export interface Push {
  readonly rows: readonly PushedRow[];
  /** The client's cursor, if it would rather not pull its own rows back. */
  readonly since?: number;
  readonly mark?: string;
}

export interface Pull {
  /** A server stamp, in milliseconds. */
  readonly since: number;
  readonly limit: number;
  readonly mark?: string;
}

export interface Page {
  /** Each row's JSON, which the server has no need to parse. */
  readonly rows: readonly Buffer[];
  readonly next: number;
  readonly more: boolean;
  /** Missing until the key's first push. */
  readonly mark?: string;
  /** Rows that were left out, because they could not be unsealed. */
  readonly damagedCount: number;
}

/** As many of the rows as one page holds. */
export function firstPage<Row>(rows: Row[], limit: number, bytesOf: (row: Row) => number): Row[] {
  let bytes = 0;
  return rows.slice(0, limit).filter((row) => (bytes += bytesOf(row)) <= MAX_PAGE_BYTES);
}

/** The answer to a mark that the server does not know. */
export const RESET = { reset: true } as const;

export interface Stored {
  readonly mark: string;
  /** A cursor past these rows, given only if no other row lay past `since`. */
  readonly next?: Date;
}

export type PushResult = Stored | typeof RESET | Refusal;
export type PullResult = Page | typeof RESET | Refusal;

/** The store cannot be reached for now. The call may have taken effect, and is safe to repeat. */
export class StoreUnavailable extends Error {}

/** Keeps each key's rows. Any call may throw `StoreUnavailable`. */
export interface Store {
  push(key: string, push: Push): Promise<PushResult> | PushResult;
  pull(key: string, pull: Pull): Promise<PullResult> | PullResult;
  erase(key: string): Promise<void> | void;
  /** Gives those of the keys that have a copy here, and notes that they were used. */
  recognize(keys: readonly string[]): Promise<string[]> | string[];
  ping(): Promise<void> | void;
}
