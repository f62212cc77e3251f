import { rememberingLast } from '@/core/remembering';
import { compareText } from '@/core/text';
import { fromIso, SECOND, toIso, type Instant } from '@/core/time';
import type { Envelope } from './envelope';
import type { LiveRow, Row, StoredStamps, Tombstone } from './rows';

/** The stamp of what nobody has changed. Any change is newer. */
export const NEVER: Instant = 0;

/** The server takes no `updatedAt` before this. */
export const EARLIEST_STAMP = '2000-01-01T00:00:00.000Z';

/** What the app passes on, along a series or after a journey, is stamped before this. */
export const EARLIEST_CHOICE = fromIso(EARLIEST_STAMP);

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
  /** The deletion only takes back the making of the row, whose `rev` it keeps. */
  readonly unmade?: boolean;
  /** Two devices have imported the record. */
  readonly twice?: boolean;
}

export const NO_STAMPS: Stamps = { parts: new Map(), rest: NEVER, hand: NEVER };

export const stampOf = ({ parts, rest }: Stamps, part: string): Instant => parts.get(part) ?? rest;

/** A session's parts are stored by a letter, so that stamps add at most a third to it. */
const LETTERS = new Map(
  Object.entries({ state: 'S', actualStart: 'A', plannedEnd: 'P', categoryId: 'C', note: 'N' }),
);
const LETTERED = new Map([...LETTERS].map(([part, letter]) => [letter, part]));

/** A Stop is written at its finish, and an edit after it. Only an end that was worked out is before. */
function likelyEnd(row: Row): Stamps['end'] {
  if (row.deleted || row.kind !== 'session' || row.state !== 'finished') return undefined;
  const delay = fromIso(row.updatedAt) - fromIso(row.actualEnd);
  if (delay < 0) return 'app';
  return delay < SECOND ? 'stop' : undefined;
}

export function stampsOf(row: Row): Stamps {
  const { stamps } = row;
  const written = fromIso(row.updatedAt);
  if (stamps?.rev !== row.rev) {
    // Its writer knew nothing of parts, and may have changed any of them.
    const end = likelyEnd(row);
    const hand = end ? NEVER : written;
    return { ...NO_STAMPS, rest: written, hand, end, reopened: stamps?.reopened };
  }
  const stamp = (age?: number): Instant => (age === undefined ? NEVER : written - age);
  const ages = Object.entries(stamps.ago ?? {});
  return {
    parts: new Map(ages.map(([name, age]) => [LETTERED.get(name) ?? name, stamp(age)])),
    rest: stamp(stamps.rest),
    hand: stamp(stamps.hand),
    end: stamps.end,
    reopened: stamps.reopened,
    unmade: stamps.unmade,
    twice: stamps.twice,
  };
}

/** Whether the row is there, with no part changed since it was made. */
export function isAsMade(row: Row): boolean {
  const { parts, rest } = stampsOf(row);
  return !row.deleted && parts.size === 0 && rest === NEVER;
}

/** Whether someone has changed a part since the row was made. */
export function hasChosenPart(row: Row): boolean {
  const { parts, rest } = stampsOf(row);
  return Math.max(rest, ...parts.values()) >= EARLIEST_CHOICE;
}

/** The rows of one change are written at one time. */
const writtenText = rememberingLast(toIso);

/** A new version of the row. Stamps are stored as milliseconds before `updatedAt`, which is short. */
export function withStamps<Version extends Row>(
  row: Version,
  { parts, rest, hand, end, reopened, unmade, twice }: Stamps,
  written: Instant,
  rev: string,
): Version {
  const ages = [...parts].flatMap(([part, at]) =>
    at === rest ? [] : [[LETTERS.get(part) ?? part, written - at]],
  );
  const stamps: StoredStamps = {
    rev,
    ...(ages.length > 0 && { ago: Object.fromEntries(ages) }),
    ...(rest !== NEVER && { rest: written - rest }),
    ...(hand !== NEVER && { hand: written - hand }),
    ...(end && { end }),
    ...(reopened && { reopened }),
    ...(unmade && { unmade }),
    ...(twice && { twice }),
  };
  return { ...row, updatedAt: writtenText(written), rev, stamps };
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
