import { accepted, type Outcome } from '@/core/outcome';
import { lengthOf, overlapOf, type Span } from '@/core/time';
import { SHORTEST_RECORD_MS } from '../../limits';
import type { FinishedSession } from '../../rows';
import { freeSpansOf } from '../gaps';
import { occupantsOf } from '../occupancy';
import { actualSpan } from '../session';
import {
  pickedSpan,
  previewedSpan,
  type PickedTimes,
  type StandingSpan,
  type EditContext,
  type TimeProblem,
} from './pickedTimes';

/** How the user resolves an overlap. */
export type WayOut = 'moveEdge' | 'shortenNeighbours';

/** What is left of a neighbour: two parts if the session lies in the middle of it. */
export interface Shortening {
  readonly record: FinishedSession;
  readonly kept: Span;
  readonly rest?: Span;
}

/** A way that would leave no record of three minutes is left out. */
interface WaysOut {
  /** The times that overlap. */
  readonly picked: Span;
  /** Those times, cut back to what is free. */
  readonly moveEdge?: Span;
  readonly shortenNeighbours?: readonly Shortening[];
}

/** How the records that share time with a span can give way. One that it swallows cannot. */
export function shorteningsFor(span: StandingSpan, { log }: EditContext): Shortening[] {
  return log.finished.within(span).flatMap((record) => {
    const whole = actualSpan(record);
    if (record.id === span.id || overlapOf(whole, span) === 0) return [];
    const [kept, rest] = freeSpansOf(whole, [span]);
    return kept ? { record, kept, rest } : [];
  });
}

/** Null unless the picked times overlap another session. */
export function waysOutOf(
  standing: StandingSpan,
  times: PickedTimes,
  around: EditContext,
): WaysOut | null {
  const picked = previewedSpan(standing, times, around);
  if (!picked || picked.end > around.now || lengthOf(picked) < SHORTEST_RECORD_MS) return null;
  const others = occupantsOf(picked, around.log, around.now).filter(({ id }) => id !== standing.id);
  if (others.length === 0) return null;

  // A start moved back across a whole record stops at that record's end, not in the time before it.
  const [moveEdge] = freeSpansOf(picked, others).sort(
    (a, b) => overlapOf(b, standing) - overlapOf(a, standing) || lengthOf(b) - lengthOf(a),
  );
  const shortenings = shorteningsFor({ ...picked, id: standing.id }, around);
  const canAllGiveWay = shortenings.length === others.length;
  return { picked, moveEdge, shortenNeighbours: canAllGiveWay ? shortenings : undefined };
}

/** The picked times under the usual rules, but for an overlap that the chosen way resolves. */
export function spanByWayOut(
  standing: StandingSpan,
  { wayOut, ...times }: PickedTimes & { readonly wayOut?: WayOut },
  around: EditContext,
): Outcome<Span, TimeProblem> {
  const ways = wayOut && waysOutOf(standing, times, around);
  if (wayOut === 'moveEdge' && ways?.moveEdge) return accepted(ways.moveEdge);
  if (wayOut === 'shortenNeighbours' && ways?.shortenNeighbours) return accepted(ways.picked);
  return pickedSpan(standing, times, around);
}
