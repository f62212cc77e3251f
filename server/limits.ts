export const MAX_PUSH_ROWS = 1000;
export const MAX_PUSH_BYTES = 4 * 1024 * 1024;
export const MAX_ROW_BYTES = 16 * 1024;
export const MAX_ROWS_PER_KEY = 500_000;
export const PAGE_ROWS = 1000;

/** A device whose mark is older than this many pushes gets `reset`: a full sync, and no loss. */
export const MARKS_PER_KEY = 10_000;
