import { clamp, sum } from '@/core/numbers';
import { lengthOf, overlapOf, type Instant, type Span } from '@/core/time';
import type { ItemSpan } from '../plan/planTimeline';
import { planAsLived, type LivedSession } from '../plan/verdicts';
import type { SpanData } from '../userData';

export const PLAN_OUTCOMES = ['kept', 'late', 'skipped'] as const;
type PlanOutcome = (typeof PLAN_OUTCOMES)[number];

/** The counts are of the items that start in the span and are done, or can no longer be begun. */
interface PlanReview extends Readonly<Record<PlanOutcome, number>> {
  /** All the plan's time in the span, past or coming. */
  readonly scheduledMs: number;
  /** The recorded time in the span that goes beyond the length of the items that it does. */
  readonly outsideMs: number;
}

/** Two sessions that do one item share its length, so an hour's item never excuses two. */
function outsideMsOf(sessions: readonly LivedSession[], span: Span): number {
  const usedMs = new Map<ItemSpan, number>();

  function plannedPartOf(lived: LivedSession): Span {
    let ms = 0;
    for (const planned of lived.done) {
      const used = usedMs.get(planned) ?? 0;
      const taken = Math.min(lengthOf(planned) - used, lengthOf(lived) - ms);
      usedMs.set(planned, used + taken);
      ms += taken;
    }
    // Where it lies matters to a session that crosses the span's edge.
    const start = clamp((lived.done[0] ?? lived).start, lived.start, lived.end - ms);
    return { start, end: start + ms };
  }

  const records = sessions.filter(({ session }) => session.state === 'finished');
  return sum(records.map((one) => overlapOf(one, span) - overlapOf(plannedPartOf(one), span)));
}

export function reviewOfPlan(data: SpanData, span: Span, now: Instant): PlanReview {
  const { items, sessions } = planAsLived(data, span, now);
  const countOf = (outcome: PlanOutcome): number =>
    items.filter(({ start, verdict }) => verdict === outcome && start >= span.start).length;
  return {
    kept: countOf('kept'),
    late: countOf('late'),
    skipped: countOf('skipped'),
    scheduledMs: sum(items.map((planned) => overlapOf(planned, span))),
    outsideMs: outsideMsOf(sessions, span),
  };
}
