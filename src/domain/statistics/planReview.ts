import { sum } from '@/core/numbers';
import { DAY, MINUTE, overlapOf, type Instant, type Span } from '@/core/time';
import { itemKeptBy, activitySpanOf } from '../plan/planKeeping';
import { planItemsDuring, planItemSpan } from '../plan/planTimeline';
import type { SpanData } from '../userData';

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

function outcomeOf(item: Span, firstSession: Span | undefined): PlanOutcome {
  if (!firstSession) return 'skipped';
  return firstSession.start - item.start > LATE_AFTER_MS ? 'late' : 'kept';
}

export function reviewOfPlan(data: SpanData, span: Span, now: Instant): PlanReview {
  const { running, finished } = data.sessions;
  const items = planItemsDuring(data.plan, span);
  // An item and its session can lie on either side of the span's edge.
  const nearby = finished.within({ start: span.start - DAY, end: span.end + DAY });
  const matches = [...nearby, ...(running ? [running] : [])].map((session) => {
    const lived = activitySpanOf(session, now);
    return { lived, item: itemKeptBy(lived, data), isRecorded: session.state === 'finished' };
  });

  const counts = { kept: 0, late: 0, skipped: 0 };
  for (const item of items) {
    const planned = planItemSpan(item);
    if (planned.start >= span.start && planned.end <= now)
      counts[outcomeOf(planned, matches.find((match) => match.item === item)?.lived)]++;
  }
  const outside = matches.filter(({ item, isRecorded }) => isRecorded && !item);
  return {
    ...counts,
    scheduledMs: sum(items.map((item) => overlapOf(planItemSpan(item), span))),
    outsideMs: sum(outside.map(({ lived }) => overlapOf(lived, span))),
  };
}
