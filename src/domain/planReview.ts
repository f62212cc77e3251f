import { sum } from '@/core/numbers';
import { DAY, fromIso, MINUTE, overlapOf, type Instant, type Span } from '@/core/time';
import { planItemsDuring, planItemSpan } from './planTimeline';
import type { Records } from './records';
import { actualSpan } from './session';

const LATE_AFTER_MS = 15 * MINUTE;

export const PLAN_OUTCOMES = ['kept', 'late', 'skipped'] as const;
export type PlanOutcome = (typeof PLAN_OUTCOMES)[number];

/** The counts are of the items that start in the span and have ended. */
export interface PlanReview extends Readonly<Record<PlanOutcome, number>> {
  /** All the plan's time in the span, past or coming. */
  readonly scheduledMs: number;
  /** The recorded time in the span of sessions that match no item. */
  readonly outsideMs: number;
}

/** A session or a plan item. A session's `itemId` is that of the item it was started from. */
interface Stretch extends Span {
  readonly categoryId: string;
  readonly itemId?: string | null;
}

/** The item that a session was started from, or else the one of its category that it overlaps most. */
const matchFor = (session: Stretch, items: readonly Stretch[]): Stretch | undefined =>
  items.find(({ itemId }) => itemId === session.itemId) ??
  items
    .filter((item) => item.categoryId === session.categoryId && overlapOf(item, session) > 0)
    .sort((a, b) => overlapOf(b, session) - overlapOf(a, session))[0];

function outcomeOf(item: Span, firstSession: Span | undefined): PlanOutcome {
  if (!firstSession) return 'skipped';
  return firstSession.start - item.start > LATE_AFTER_MS ? 'late' : 'kept';
}

export function reviewOfPlan(
  { sessions, plan, categories }: Records,
  span: Span,
  now: Instant,
): PlanReview {
  const stretch = (
    { start, end }: Span,
    categoryId: string,
    itemId: Stretch['itemId'],
  ): Stretch => ({
    start,
    end,
    categoryId: categories.byId.get(categoryId)?.id ?? categoryId,
    itemId,
  });

  // An item and its session can lie on either side of the span's edge.
  const nearby = { start: span.start - DAY, end: span.end + DAY };
  const items = planItemsDuring(plan, nearby).map((item) =>
    stretch(planItemSpan(item), item.categoryId, item.id),
  );
  const matches = [
    ...sessions.finished.within(nearby),
    ...(sessions.running ? [sessions.running] : []),
  ].map((session) => {
    const isRecorded = session.state === 'finished';
    const lived = isRecorded
      ? actualSpan(session)
      : { start: fromIso(session.actualStart), end: now };
    const item = matchFor(stretch(lived, session.categoryId, session.sourcePlanItemId), items);
    return { lived, item, isRecorded };
  });

  const counts = { kept: 0, late: 0, skipped: 0 };
  for (const item of items) {
    if (item.start >= span.start && item.start < span.end && item.end <= now)
      counts[outcomeOf(item, matches.find((match) => match.item === item)?.lived)]++;
  }
  const outside = matches.filter(({ item, isRecorded }) => isRecorded && !item);
  return {
    ...counts,
    scheduledMs: sum(items.map((item) => overlapOf(item, span))),
    outsideMs: sum(outside.map(({ lived }) => overlapOf(lived, span))),
  };
}
