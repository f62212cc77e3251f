import { fromIso, overlapOf, type Instant, type Span } from '@/core/time';
import type { FinishedSession } from '../rows';
import type { Timeline } from '../timeline';
import { actualSpan } from './session';
import type { SessionLog } from './sessionLog';

/** The time that one session takes up. */
export interface Occupant extends Span {
  readonly id: string;
  readonly categoryId: string;
}

const recordsDuring = (finished: Timeline<FinishedSession>, span: Span): Occupant[] =>
  finished
    .within(span)
    .map((record) => ({ id: record.id, categoryId: record.categoryId, ...actualSpan(record) }))
    .filter((occupant) => overlapOf(occupant, span) > 0);

/** The sessions that share time with the span, earliest first. A running one lasts until now. */
export function occupantsOf(span: Span, log: SessionLog, now: Instant): Occupant[] {
  const records = recordsDuring(log.finished, span);
  if (!log.running) return records;
  const { id, categoryId, actualStart } = log.running;
  const timer = { id, categoryId, start: fromIso(actualStart), end: now };
  return overlapOf(timer, span) > 0
    ? [...records, timer].sort((a, b) => a.start - b.start)
    : records;
}

/** The earliest record that shares time with this one, as a merge of two devices can leave. */
export const clashOf = (
  record: FinishedSession,
  finished: Timeline<FinishedSession>,
): Occupant | undefined =>
  recordsDuring(finished, actualSpan(record)).find(({ id }) => id !== record.id);
