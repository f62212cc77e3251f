export const MB = 1024 * 1024;

export const MAX_ROWS_PER_KEY = 500_000;
export const MAX_PAGE_BYTES = MB;

/** Parsed, 4 MB of `{},{},…` would fill 90 MB. A full push of the app's has a fifth of this. */
export const MAX_PUSH_VALUES = 150_000;

/** For bodies and pages together. Shared between 25 keys, it leaves each more than a page. */
export const MAX_BYTES_IN_FLIGHT = 32 * MB;
export const MAX_CONNECTIONS = 2000;

/** A device whose mark is older than this many pushes gets `reset`: a full sync, and no loss. */
export const MARKS_PER_KEY = 10_000;

/** How many erased keys are remembered, for each key that the server may hold. */
export const RETIRED_PER_KEY = 40;

/** The limits that the person who runs the server chooses. 0 is no limit. */
export interface Quota {
  readonly maxKeys: number;
  readonly maxKeyMb: number;
}
