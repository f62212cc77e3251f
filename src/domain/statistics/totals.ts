import { sum } from '@/core/numbers';
import { DAY, floorToMinute, fromIso, overlapOf, type Span } from '@/core/time';
import { canonicalId } from '../categories/catalog';
import type { FinishedSession } from '../rows';
import { plannedShareMs } from '../sessions/chains';
import { actualSpan } from '../sessions/session';
import type { SpanLookup } from '../timeline';
import type { SpanData } from '../userData';

export interface Total {
  readonly actualMs: number;
  readonly plannedMs: number;
  /** The part of the actual time that was added by hand. */
  readonly unplannedMs: number;
}

export interface CategoryTotal extends Total {
  readonly categoryId: string;
}

export interface Totals extends Total {
  /** Most actual time first. */
  readonly byCategory: readonly CategoryTotal[];
}

const NOTHING: Total = { actualMs: 0, plannedMs: 0, unplannedMs: 0 };

const plus = (a: Total, b: Total): Total => ({
  actualMs: a.actualMs + b.actualMs,
  plannedMs: a.plannedMs + b.plannedMs,
  unplannedMs: a.unplannedMs + b.unplannedMs,
});

function partDuring(
  session: FinishedSession,
  span: Span,
  records: readonly FinishedSession[],
): Total {
  const actualMs = overlapOf(actualSpan(session), span);
  if (session.unplanned) return { actualMs, plannedMs: 0, unplannedMs: actualMs };
  const start = fromIso(session.plannedStart);
  const end = start + plannedShareMs(session, records);
  return { actualMs, plannedMs: overlapOf({ start, end }, span), unplannedMs: 0 };
}

/** The recorded time within a span. A session that crosses its edge counts in part. */
export const actualMsDuring = (finished: SpanLookup<FinishedSession>, span: Span): number =>
  sum(finished.within(span).map((session) => overlapOf(actualSpan(session), span)));

/** The actual and planned time of finished sessions, each clipped to the span. */
export function totalsDuring({ sessions, categories }: SpanData, span: Span): Totals {
  // A resumed session shares its plan with records on the other side of midnight.
  const nearby = sessions.finished.within({ start: span.start - DAY, end: span.end + DAY });
  const totals = new Map<string, Total>();
  for (const session of sessions.finished.within(span)) {
    const categoryId = canonicalId(categories, session.categoryId);
    totals.set(
      categoryId,
      plus(totals.get(categoryId) ?? NOTHING, partDuring(session, span, nearby)),
    );
  }
  const byCategory = [...totals]
    .map(([categoryId, total]) => ({ categoryId, ...total }))
    .filter(({ actualMs, plannedMs }) => actualMs + plannedMs > 0)
    .sort((a, b) => b.actualMs - a.actualMs);
  return { ...byCategory.reduce(plus, NOTHING), byCategory };
}

/**
 * How far the planned sessions ran over, or under if negative. It compares whole minutes, so that
 * it agrees with the figures shown beside it.
 */
export const msOverPlan = ({ actualMs, plannedMs, unplannedMs }: Total): number =>
  floorToMinute(actualMs - unplannedMs) - floorToMinute(plannedMs);
