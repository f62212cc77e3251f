import { DAY, partWithin, toIso, type Span } from '@/core/time';
import type { FinishedSession } from '../rows';
import { actualSpan } from '../sessions/session';
import type { SpanSessions } from '../userData';

/** The part of a record that lies in some span. */
export interface RecordPart extends Span {
  readonly record: FinishedSession;
}

/** With a day either side, since a record can be resumed on the other side of midnight. */
export const recordsNear = ({ finished }: SpanSessions, { start, end }: Span): FinishedSession[] =>
  finished.within({ start: start - DAY, end: end + DAY });

/** Those with actual time in the span, oldest first. It parses no time, so counting them is quick. */
export function recordsIn({ finished }: SpanSessions, span: Span): FinishedSession[] {
  const [start, end] = [toIso(span.start), toIso(span.end)];
  return finished
    .within(span)
    .filter(
      ({ actualStart, actualEnd }) =>
        (actualStart > start ? actualStart : start) < (actualEnd < end ? actualEnd : end),
    );
}

export function recordPart(record: FinishedSession, span: Span): RecordPart {
  const { start, end } = partWithin(actualSpan(record), span);
  return { record, start, end };
}

/** Oldest first. Their lengths add up to the span's actual time. */
export const recordsDuring = (sessions: SpanSessions, span: Span): RecordPart[] =>
  recordsIn(sessions, span).map((record) => recordPart(record, span));
