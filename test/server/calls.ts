import { randomBytes, randomUUID } from 'node:crypto';
import axios, { type AxiosInstance, type AxiosResponse } from 'axios';
import type { Envelope } from '@/domain/envelope';

export type WireRow = Envelope & Record<string, unknown>;

export interface Cursor {
  readonly since?: string;
  readonly mark?: string;
  readonly limit?: number;
}

/** The bare routes for one key. No status throws. */
export interface Caller {
  readonly key: string;
  readonly http: AxiosInstance;
  push(rows: readonly unknown[], mark?: string): Promise<AxiosResponse>;
  pull(cursor?: Cursor): Promise<AxiosResponse>;
  erase(): Promise<AxiosResponse>;
  /** Follows the pages from the first to the last. */
  pullAll(): Promise<WireRow[]>;
}

/** Has the shape that the server asks for, but not the app's check characters. */
export const anyKey = (): string => randomBytes(14).toString('hex').toUpperCase();

/** A row with an envelope and little else, which is all that the server needs. */
export const wireRow = (fields: Record<string, unknown> = {}): WireRow => ({
  kind: 'session',
  id: randomUUID(),
  updatedAt: '2027-01-04T09:00:00.000Z',
  deleted: false,
  rev: 'a',
  ...fields,
});

export const wireRows = (length: number, fields?: Record<string, unknown>): WireRow[] =>
  Array.from({ length }, () => wireRow(fields));

export function callerAt(baseURL: string, key = anyKey()): Caller {
  const http = axios.create({
    baseURL,
    headers: { Authorization: `Bearer ${key}` },
    validateStatus: null,
    proxy: false,
    maxRedirects: 0,
  });
  const pull: Caller['pull'] = (params) => http.get('/sync/pull', { params });
  return {
    key,
    http,
    pull,
    push: (rows, mark) => http.post('/sync/push', { rows, mark }),
    erase: () => http.delete('/sync'),
    async pullAll() {
      const rows: WireRow[] = [];
      for (let cursor: Cursor | null = {}; cursor;) {
        const { data }: AxiosResponse = await pull(cursor);
        if (!data.rows) throw new Error(`The pull failed: ${JSON.stringify(data)}`);
        rows.push(...data.rows);
        cursor = data.more ? { since: data.next, mark: data.mark } : null;
      }
      return rows;
    },
  };
}
