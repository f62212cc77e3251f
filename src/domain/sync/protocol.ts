// What the app and the sync server agree on, beside the envelope. The server is installed without
// the app's packages, so this file imports nothing.

export const MAX_PUSH_ROWS = 1000;
export const MAX_PUSH_BYTES = 4 * 1024 * 1024;
export const MAX_ROW_BYTES = 16 * 1024;
export const MAX_PAGE_ROWS = 1000;

/** Crockford's base32, which leaves out the letters that people misread. */
export const KEY_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const KEY_LENGTH = 28;

const KEY_SHAPE = new RegExp(`^[${KEY_ALPHABET}]{${KEY_LENGTH}}$`);

/** The shape alone: only the app looks at the two check characters. */
export const hasKeyShape = (text: string): boolean => KEY_SHAPE.test(text);

export const FINGERPRINT_LENGTH = 8;

/** Names a key without giving it away: the start of its SHA-256, in hex. */
export const fingerprintOf = (keyHash: string): string => keyHash.slice(0, FINGERPRINT_LENGTH);

/** The status that goes with each refusal. Clients act on these, so a code keeps its meaning. */
export const REFUSAL_STATUS = {
  bad_request: 400,
  bad_row: 400,
  bad_key: 401,
  not_found: 404,
  key_retired: 410,
  too_many_rows: 413,
  push_too_large: 413,
  row_too_large: 413,
  key_full: 413,
  rate_limited: 429,
  busy: 429,
  server_error: 500,
  unavailable: 503,
  server_full: 507,
} as const;

export type RefusalCode = keyof typeof REFUSAL_STATUS;
