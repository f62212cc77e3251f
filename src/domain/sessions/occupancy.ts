import { fromIso, overlapOf, type Instant, type Span } from '@/core/time';
import type { FinishedSession, RunningSession } from '../rows';
import type { SpanLookup } from '../timeline';
import type { SpanSessions } from '../userData';
import { actualSpan } from './session';

/** The time that one session takes up. */
export interface Occupant extends Span {
  readonly id: string;
  readonly categoryId: string;
}

/** The time that a session occupies. A running one lasts as planned, or until now once it is over. */
export const occupiedSpan = (session: RunningSession | FinishedSession, now: Instant): Span =>
  session.state === 'finished'
    ? actualSpan(session)
    : { start: fromIso(session.actualStart), end: Math.max(fromIso(session.plannedEnd), now) };

const recordsOccupying = (finished: SpanLookup<FinishedSession>, span: Span): Occupant[] =>
  finished
    .within(span)
    .map((record) => ({ id: record.id, categoryId: record.categoryId, ...actualSpan(record) }))
    .filter((occupant) => overlapOf(occupant, span) > 0);

/** The sessions that have shared time with the span, earliest first: a running one's so far. */
export function occupantsOf(span: Span, log: SpanSessions, now: Instant): Occupant[] {
  const records = recordsOccupying(log.finished, span);
  if (!log.running) return records;
  const { id, categoryId } = log.running;
  const timer = { id, categoryId, ...occupiedSpan(log.running, now), end: now };
  return overlapOf(timer, span) > 0
    ? [...records, timer].sort((a, b) => a.start - b.start)
    : records;
}

/** The earliest record that shares time with this one, as a merge of two devices can leave. */
export const clashOf = (
  record: FinishedSession,
  finished: SpanLookup<FinishedSession>,
): Occupant | undefined =>
  recordsOccupying(finished, actualSpan(record)).find(({ id }) => id !== record.id);
