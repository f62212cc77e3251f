import type { Zone } from '@/core/calendar';
import { clamp, median, snap, sum } from '@/core/numbers';
import { lengthOf, MINUTE, type Instant } from '@/core/time';
import { MAX_PLAN_MIN, MIN_PLAN_MIN, PLAN_STEP_MIN } from '../limits';
import type { PlanItem } from '../rows';
import type { SpanData } from '../userData';
import { DUE_WITHIN_MS, usualStartOf, usualTimeOf, type PlanDraft } from './planItem';
import { planItemSpan, planItemsStartingIn } from './planTimeline';
import { SERIES_MEMORY_MS } from './series';
import type { SeriesItem } from './seriesIndex';
import { isStartable, planAsLived, type JudgedItem, type LivedSession } from './verdicts';

const TIMES_JUDGED = 4;
const TIMES_OFF_PLAN = 3;

export type KeptTime = Pick<PlanDraft, 'start' | 'durationMin'>;

/** Where one session does several items, what it takes beyond their lengths goes to the last. */
function minutesSpentOn(item: PlanItem, lived: LivedSession): number {
  const others = lived.done.filter((planned) => planned.item !== item);
  const minutes = Math.max(0, lengthOf(lived) - sum(others.map(lengthOf))) / MINUTE;
  return lived.done.at(-1)?.item === item ? minutes : Math.min(minutes, item.durationMin);
}

const isSettled = ({ verdict, doneBy }: JudgedItem): boolean =>
  !isStartable(verdict) && doneBy.every(({ session }) => session.state === 'finished');

function lastTimes({ series }: SeriesItem, data: SpanData, now: Instant): JudgedItem[] {
  return (
    planItemsStartingIn(data.plan, { start: now - SERIES_MEMORY_MS, end: now })
      .filter((past) => past.series?.id === series.id)
      // One more, since today's may be under way.
      .slice(-TIMES_JUDGED - 1)
      .flatMap((past) =>
        planAsLived(data, planItemSpan(past), now).items.filter(({ item }) => item === past),
      )
      .filter(isSettled)
      .slice(-TIMES_JUDGED)
  );
}

/** The start and length really kept, if the series began late or ran long in 3 of its last 4 times. */
export function keptTimeOf(
  item: SeriesItem,
  data: SpanData,
  now: Instant,
  zone: Zone,
): KeptTime | null {
  // Times from before the series was moved, or made longer, say nothing of how it goes now.
  const wasPlannedAlike = (past: PlanItem): boolean =>
    past.durationMin === item.durationMin &&
    usualTimeOf(past, zone).minute === usualTimeOf(item, zone).minute;

  const times = lastTimes(item, data, now).flatMap(({ item: past, doneBy }) => {
    const [first] = doneBy;
    if (!first || !wasPlannedAlike(past)) return [];
    const delayMs = first.done[0]?.item === past ? first.start - usualStartOf(past) : 0;
    const minutes = sum(doneBy.map((lived) => minutesSpentOn(past, lived)));
    // Against its usual start, since an item that "Move later" pushes every time is kept, yet late.
    const isOffPlan = delayMs > DUE_WITHIN_MS || minutes >= past.durationMin + PLAN_STEP_MIN;
    return { delayMs, minutes, isOffPlan };
  });
  if (times.filter(({ isOffPlan }) => isOffPlan).length < TIMES_OFF_PLAN) return null;

  const delayMs = snap(median(times.map((time) => time.delayMs)), PLAN_STEP_MIN * MINUTE);
  const minutes = snap(median(times.map((time) => time.minutes)), PLAN_STEP_MIN);
  if (delayMs === 0 && minutes === item.durationMin) return null;
  return {
    start: usualStartOf(item) + delayMs,
    durationMin: clamp(minutes, MIN_PLAN_MIN, MAX_PLAN_MIN),
  };
}
