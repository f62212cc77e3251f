import { instantsAt, splitByDay, type WallTime, type Zone } from '@/core/calendar';
import { snap } from '@/core/numbers';
import { floorToMinute, fromIso, lengthOf, MINUTE, type Instant, type Span } from '@/core/time';
import { SHORTEST_RECORD_MS } from '../../limits';
import type { FinishedSession } from '../../rows';
import { actualSpan } from '../session';
import type { EditContext } from './pickedTimes';
import { actualTimes, unplannedRecord } from './sessionEdits';
import { shorteningsFor } from './waysOut';

const SUGGESTION_STEP_MS = 5 * MINUTE;

export interface Split {
  readonly at: Instant;
  /** Of the second part. */
  readonly categoryId: string;
}

/** The earliest and the latest instant at which each part is a record in its own right. */
export const splitRange = ({ start, end }: Span): Span => ({
  start: start + SHORTEST_RECORD_MS,
  end: end - SHORTEST_RECORD_MS,
});

export const canSplit = (span: Span): boolean => lengthOf(splitRange(span)) >= 0;

export const canSplitAt = (span: Span, at: Instant): boolean =>
  splitRange(span).start <= at && at <= splitRange(span).end;

/** The planned end, since a split most often mends a timer that was left running. Else the middle. */
export function suggestedSplit(record: FinishedSession): Instant {
  const span = actualSpan(record);
  const half = lengthOf(span) / 2;
  return (
    [fromIso(record.plannedEnd), span.start + snap(half, SUGGESTION_STEP_MS)].find((at) =>
      canSplitAt(span, at),
    ) ?? span.start + floorToMinute(half)
  );
}

/**
 * The instant that a picked time means, on the picked date or else on another of the span's, since
 * 02:00 in a night from 22:00 is the next morning. It takes the start's seconds, as an edit does.
 */
export function pickedSplit(span: Span, picked: WallTime, zone: Zone): Instant | undefined {
  return [picked, ...splitByDay(span, zone)]
    .flatMap(({ day }) => instantsAt({ day, minute: picked.minute }, zone))
    .flatMap((minute) => [minute + (span.start % MINUTE), minute + (span.end % MINUTE)])
    .find((at) => canSplitAt(span, at));
}

/** The note says what was done, so it goes only to a part of the same category. */
const laterPartOf = (
  { categoryId: ownId, note }: FinishedSession,
  span: Span,
  id: string,
  categoryId = ownId,
): FinishedSession =>
  unplannedRecord(id, {
    categoryId,
    ...actualTimes(span),
    ...(note && categoryId === ownId && { note }),
  });

/** The first part keeps the record's id and plan, and the second is not planned. */
export function splitInTwo(
  record: FinishedSession,
  { at, categoryId }: Split,
  newId: string,
): [FinishedSession, FinishedSession] {
  const { start, end } = actualSpan(record);
  return [
    { ...record, ...actualTimes({ start, end: at }) },
    laterPartOf(record, { start: at, end }, newId, categoryId),
  ];
}

/** The neighbours once they have given way to a record. One that lay all round it is split. */
export const shortenedNeighbours = (
  saved: FinishedSession,
  around: EditContext,
  newId: () => string,
): FinishedSession[] =>
  shorteningsFor({ id: saved.id, ...actualSpan(saved) }, around).flatMap(
    ({ record, kept, rest }) => [
      { ...record, ...actualTimes(kept) },
      ...(rest ? [laterPartOf(record, rest, newId())] : []),
    ],
  );
