import { clamp } from '@/core/numbers';
import { compareText } from '@/core/text';
import { fromIso, toIso, type Instant } from '@/core/time';
import type { Envelope } from './envelope';
import type { LiveRow, Row, Tombstone } from './rows';

/** What a rule needs from the world in order to write a row. */
export interface Moment {
  readonly now: Instant;
  readonly newId: () => string;
}

type Stamp = Pick<Envelope, 'updatedAt' | 'rev'>;

const EARLIEST_STAMP = Date.UTC(2000, 0, 1);
const LATEST_STAMP = Date.UTC(2199, 0, 1);

/**
 * How far each kind of change moves a session's stamp. When two devices change one session
 * unaware of each other, the larger step wins, so a stale timer cannot erase a real record.
 */
const STEP_MS = { edit: 1, repair: 100, discard: 200, record: 5000 };

const stampAt = (instant: Instant, { newId }: Moment): Stamp => ({
  updatedAt: toIso(instant),
  rev: newId().slice(-8),
});

const believableNow = ({ now }: Moment): Instant => clamp(now, EARLIEST_STAMP, LATEST_STAMP);

function nextStamp(previous: Row, next: Row, moment: Moment): Instant {
  const last = fromIso(previous.updatedAt);
  const now = believableNow(moment);
  if (next.kind !== 'session') return Math.max(now, last + STEP_MS.edit);
  if (next.deleted || next.state === 'finished') return Math.max(now, last + STEP_MS.record);
  return last + (next.state === 'running' ? STEP_MS.edit : STEP_MS.discard);
}

/** The envelope of a row that did not exist before. */
export const newEnvelope = (moment: Moment): Stamp & { id: string; deleted: false } => ({
  id: moment.newId(),
  deleted: false,
  ...stampAt(believableNow(moment), moment),
});

/** Stamps `next` so that it replaces `previous` on every device, whatever their clocks say. */
export const revised = <Next extends Row>(previous: Row, next: Next, moment: Moment): Next => ({
  ...next,
  ...stampAt(nextStamp(previous, next, moment), moment),
});

/** Stamps what the app worked out by itself, so that anything a person did beats it. */
export const repaired = <Next extends Row>(row: Next, moment: Moment): Next => ({
  ...row,
  ...stampAt(fromIso(row.updatedAt) + STEP_MS.repair, moment),
});

export function tombstoneOf(row: LiveRow, moment: Moment): Tombstone {
  const { kind, id, updatedAt, rev } = row;
  return revised(row, { kind, id, updatedAt, rev, deleted: true }, moment);
}

/** The conflict rule: the newer wins, then a deletion, then the greater `rev`. */
export const supersedes = (a: Envelope, b: Envelope): boolean =>
  (compareText(a.updatedAt, b.updatedAt) ||
    Number(a.deleted) - Number(b.deleted) ||
    compareText(a.rev, b.rev)) > 0;

export const replaces = (row: Envelope, kept?: Envelope): boolean => !kept || supersedes(row, kept);

export const isSameVersion = (row: Envelope, kept?: Envelope): boolean =>
  row.rev === kept?.rev && row.updatedAt === kept.updatedAt && row.deleted === kept.deleted;
