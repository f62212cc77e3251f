import { compareText } from '@/core/text';
import { fromIso, toIso, type Instant } from '@/core/time';
import type { Envelope } from './envelope';
import type { LiveRow, Row, StoredStamps, Tombstone } from './rows';

/** The stamp of what nobody has changed. Any change is newer. */
export const NEVER: Instant = 0;

/** The server takes no `updatedAt` before this. */
export const EARLIEST_STAMP = '2000-01-01T00:00:00.000Z';

/** What a row remembers of its changes. `merge/mergeRow.ts` explains what for. */
export interface Stamps {
  /** When each part last changed. */
  readonly parts: ReadonlyMap<string, Instant>;
  /** The stamp of every part that is not listed. */
  readonly rest: Instant;
  /** The last edit or deletion by hand, or Undo. */
  readonly hand: Instant;
  /** What ended a session, where its state does not tell. */
  readonly end?: StoredStamps['end'];
  /** How often a session's end has been taken back. */
  readonly reopened?: number;
}

export const NO_STAMPS: Stamps = { parts: new Map(), rest: NEVER, hand: NEVER };

export const stampOf = ({ parts, rest }: Stamps, part: string): Instant => parts.get(part) ?? rest;

export function stampsOf({ stamps, rev, updatedAt }: Row): Stamps {
  const written = fromIso(updatedAt);
  // Its writer knew nothing of parts, and may have changed any of them.
  if (stamps?.rev !== rev) return { ...NO_STAMPS, rest: written, hand: written };
  const stamp = (age?: number): Instant => (age === undefined ? NEVER : written - age);
  return {
    parts: new Map(Object.entries(stamps.ago ?? {}).map(([part, age]) => [part, stamp(age)])),
    rest: stamp(stamps.rest),
    hand: stamp(stamps.hand),
    end: stamps.end,
    reopened: stamps.reopened,
  };
}

/** A new version of the row. Stamps are stored as milliseconds before `updatedAt`, which is short. */
export function withStamps<Version extends Row>(
  row: Version,
  { parts, rest, hand, end, reopened }: Stamps,
  written: Instant,
  rev: string,
): Version {
  const ages = [...parts].flatMap(([part, at]) => (at === rest ? [] : [[part, written - at]]));
  const stamps: StoredStamps = {
    rev,
    ...(ages.length > 0 && { ago: Object.fromEntries(ages) }),
    ...(rest !== NEVER && { rest: written - rest }),
    ...(hand !== NEVER && { hand: written - hand }),
    ...(end && { end }),
    ...(reopened && { reopened }),
  };
  return { ...row, updatedAt: toIso(written), rev, stamps };
}

const UNSAVED = {
  deleted: false,
  updatedAt: EARLIEST_STAMP,
  rev: '',
  stamps: { rev: '' },
} as const;

/** What a row begins with. `commit` stamps it. */
export const newRow = <Id extends string>(id: Id): typeof UNSAVED & { id: Id } => ({
  id,
  ...UNSAVED,
});

export const tombstoneOf = ({ kind, id, updatedAt, rev }: LiveRow): Tombstone => ({
  kind,
  id,
  updatedAt,
  rev,
  deleted: true,
});

/** The server's rule: the newer wins, then a deletion, then the greater `rev`. */
export const supersedes = (a: Envelope, b: Envelope): boolean =>
  (compareText(a.updatedAt, b.updatedAt) ||
    Number(a.deleted) - Number(b.deleted) ||
    compareText(a.rev, b.rev)) > 0;

export const replaces = (row: Envelope, kept?: Envelope): boolean => !kept || supersedes(row, kept);

export const isSameVersion = (row: Envelope, kept?: Envelope): boolean =>
  row.rev === kept?.rev && row.updatedAt === kept.updatedAt && row.deleted === kept.deleted;
