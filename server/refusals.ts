import { MAX_PUSH_BYTES, MAX_PUSH_ROWS, MAX_ROW_BYTES, MAX_ROWS_PER_KEY } from './limits';

/** Clients act on these codes, so a code never changes its meaning. */
const REFUSALS = {
  bad_request: [400, 'The request is malformed.'],
  bad_row: [400, 'A row is malformed.'],
  bad_key: [401, 'The bearer key must be 28 characters of Crockford base32, in capitals.'],
  not_found: [404, 'There is no such route.'],
  key_retired: [410, "This key's rows were erased, and the key cannot be used again."],
  too_many_rows: [413, `A push holds at most ${MAX_PUSH_ROWS} rows.`],
  push_too_large: [413, `A push holds at most ${MAX_PUSH_BYTES / 1024 ** 2} MB.`],
  row_too_large: [413, `A row holds at most ${MAX_ROW_BYTES / 1024} KB.`],
  key_full: [413, `A key holds at most ${MAX_ROWS_PER_KEY} rows.`],
  rate_limited: [429, 'This address has made too many requests in the last minute.'],
  server_error: [500, 'The server failed.'],
  unavailable: [503, 'The database is not answering. Try again shortly.'],
} as const;

export type RefusalCode = keyof typeof REFUSALS;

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
  const [, cause] = REFUSALS[code];
  return {
    code,
    message: detail ? `${cause} ${detail}` : cause,
    row: row && { kind: row.kind, id: row.id },
  };
}

export const isRefusal = (value: object): value is Refusal => 'code' in value;

export const statusOf = ({ code }: Refusal): number => REFUSALS[code][0];
