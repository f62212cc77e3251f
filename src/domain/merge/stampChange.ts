import { clamp } from '@/core/numbers';
import { fromIso, type Instant } from '@/core/time';
import { ROW_KINDS } from '../rowKinds';
import type { LiveRow, Row, Session } from '../rows';
import {
  EARLIEST_CHOICE,
  isAsMade,
  NEVER,
  newRow,
  NO_STAMPS,
  stampOf,
  stampsOf,
  withStamps,
  type Stamps,
} from '../stamps';
import { changedParts } from './parts';
import { END, endBeats } from './sessionEnd';

/** Why rows change, which decides what the change beats on other devices. */
export type Cause =
  /** Someone made, edited or deleted it. Only this outweighs a deletion. */
  | 'hand'
  /** The timer's buttons, which may be pressed on a timer that has long ended elsewhere. */
  | 'stop'
  | 'discard'
  | 'extend'
  /** The plan kept its clock times in a new zone. Any move made elsewhere outweighs that. */
  | 'travel'
  /** An item took a change to its series that it had missed. Any other change outweighs that. */
  | 'catchUp'
  /** Undo of adding the row, which says nothing against the same row added elsewhere. */
  | 'unmake'
  /** Undo of an import. It follows right on the imported version, so any other outweighs it. */
  | 'unimport'
  /** The app worked it out. */
  | 'app';

interface StampContext {
  readonly cause: Cause;
  readonly now: Instant;
  readonly rev: string;
}

const BELIEVABLE = [EARLIEST_CHOICE, Date.UTC(2199, 0, 1)] as const;

/** What a change is compared with. The first choice of a setting is a change to the defaults. */
export const versionBefore = ({ kind, id }: Row, stored?: Row): Row | undefined =>
  stored ??
  (ROW_KINDS[kind].defaults && ({ kind, ...newRow(id), ...ROW_KINDS[kind].defaults() } as Row));

/** A Stop under three minutes counts as a Discard, so that it erases no record made elsewhere. */
function endOf({ state }: Session, cause: Cause): Stamps['end'] {
  if (cause === 'app' && state !== 'running') return cause;
  return cause === 'stop' && state === 'finished' ? cause : undefined;
}

function withEnding(before: Session, after: Session, stamps: Stamps, cause: Cause): Stamps {
  const ended = { ...stamps, end: endOf(after, cause) };
  // Undoing a Stop goes down the order of ends, and must still beat that Stop.
  return endBeats(after, ended, before, stampsOf(before))
    ? ended
    : { ...ended, reopened: (stamps.reopened ?? 0) + 1 };
}

interface Occasion {
  /** The stamps of the version before. */
  readonly old: Stamps;
  readonly at: Instant;
  readonly cause: Cause;
}

function stampsOfEdit(
  before: LiveRow,
  after: LiveRow,
  { old, at, cause }: Occasion,
): Stamps | null {
  const changed = changedParts(before, after);
  if (changed.length === 0) return null;
  const givesWay = cause === 'travel' || cause === 'catchUp' || cause === 'unimport';
  const parts = new Map(old.parts);
  for (const part of changed) parts.set(part, givesWay ? stampOf(old, part) + 1 : at);
  return before.kind === 'session' && after.kind === 'session' && changed.includes(END)
    ? withEnding(before, after, { ...old, parts }, cause)
    : { ...old, parts };
}

function stampsOfChange(before: Row, after: Row, occasion: Occasion): Stamps | null {
  if (after.deleted) return before.deleted ? null : NO_STAMPS;
  // A row that comes back has its parts as old as they were.
  return before.deleted ? stampsOf(after) : stampsOfEdit(before, after, occasion);
}

/** `after` as the version that follows `before`, or null if it changes nothing. */
export function stampChange<Version extends Row>(
  before: Row | undefined,
  after: Version,
  { cause, now, rev }: StampContext,
): Version | null {
  const believableNow = clamp(now, ...BELIEVABLE);
  if (!before) return withStamps(after, NO_STAMPS, believableNow, rev);

  const earliest = Math.max(fromIso(before.updatedAt) + 1, fromIso(after.updatedAt));
  const followsOn = cause === 'unimport' || cause === 'catchUp';
  const at = followsOn ? earliest : Math.max(believableNow, earliest);
  const old = stampsOf(before);
  const stamps = stampsOfChange(before, after, { old, at, cause });
  if (!stamps) return null;
  const unmakes = after.deleted && (cause === 'unmake' || cause === 'unimport');
  const unmade = unmakes && isAsMade(before) && old.hand === NEVER;
  // A copy, its Undo and the next copy share a `rev`, which tells them from one made elsewhere.
  if (unmade || old.unmade) return withStamps(after, { ...stamps, unmade }, at, before.rev);
  return withStamps(after, { ...stamps, hand: cause === 'hand' ? at : old.hand }, at, rev);
}
