import {
  KEY_LENGTH,
  MAX_PUSH_BYTES,
  MAX_PUSH_ROWS,
  MAX_ROW_BYTES,
  REFUSAL_STATUS,
  type RefusalCode,
} from '../src/domain/sync/protocol';
import { MAX_PUSH_VALUES, MB } from './limits';

const CAUSES: Record<RefusalCode, string> = {
  bad_request: 'The request is malformed.',
  bad_row: 'A row is malformed.',
  bad_key: `The bearer key must be ${KEY_LENGTH} characters of Crockford base32, in capitals.`,
  not_found: 'There is no such route.',
  key_retired: "This key's rows were erased, and the key cannot be used again.",
  too_many_rows: `A push holds at most ${MAX_PUSH_ROWS} rows.`,
  push_too_large: `A push holds at most ${MAX_PUSH_BYTES / MB} MB and ${MAX_PUSH_VALUES} values.`,
  row_too_large: `A row holds at most ${MAX_ROW_BYTES / 1024} KB.`,
  key_full: 'This key is full.',
  rate_limited: 'This key or address has made too many requests in the last minute.',
  busy: 'The server is carrying as much as it can. Try again shortly.',
  server_error: 'The server failed.',
  unavailable: 'The database is not answering. Try again shortly.',
  server_full: 'The server already holds as many keys as it may (MAX_KEYS).',
};

export interface RowName {
  readonly kind: string;
  readonly id: string;
}

/** The body of every error reply. */
export interface Refusal {
  readonly code: RefusalCode;
  readonly message: string;
  /** The row at fault, which the client can leave out of its next push. */
  readonly row?: RowName;
}

export function refusal(
  code: RefusalCode,
  { detail, row }: { detail?: string; row?: RowName } = {},
): Refusal {
  const cause = CAUSES[code];
  return {
    code,
    message: detail ? `${cause} ${detail}` : cause,
    row: row && { kind: row.kind, id: row.id },
  };
}

export const isRefusal = (value: object): value is Refusal => 'code' in value;

export const statusOf = ({ code }: Refusal): number => REFUSAL_STATUS[code];
