import { DAY, lengthOf, partWithin, type Span } from '@/core/time';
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

/** Oldest first. Their lengths add up to the span's actual time. */
export const recordsDuring = ({ finished }: SpanSessions, span: Span): RecordPart[] =>
  finished
    .within(span)
    .map((record) => {
      const { start, end } = partWithin(actualSpan(record), span);
      return { record, start, end };
    })
    .filter((part) => lengthOf(part) > 0);
