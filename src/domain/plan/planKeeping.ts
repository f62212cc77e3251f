import { fromIso, lengthOf, overlapOf, type Instant, type Span } from '@/core/time';
import { canonicalId, type Catalog } from '../categories/catalog';
import type { FinishedSession, PlanItem, RunningSession } from '../rows';
import { occupiedSpan } from '../sessions/occupancy';
import type { SpanData } from '../userData';
import { DUE_WITHIN_MS, isDue } from './planItem';
import { planItemsDuring, planItemSpan, planItemsStartingIn } from './planTimeline';

/** Time spent, or about to be spent, on a category. */
export interface ActivitySpan extends Span {
  readonly categoryId: string;
  readonly sourcePlanItemId?: string | null;
}

export const activitySpanOf = (
  session: RunningSession | FinishedSession,
  now: Instant,
): ActivitySpan => ({
  categoryId: session.categoryId,
  sourcePlanItemId: session.sourcePlanItemId,
  ...occupiedSpan(session, now),
});

/** Takes in all that can be due at either end. */
const widened = ({ start, end }: Span): Span => ({
  start: start - DUE_WITHIN_MS,
  end: end + DUE_WITHIN_MS + 1,
});

/**
 * Whether the stint does the item's activity in its time. One that began before the item was due
 * must cover half of it, or it has only run into it.
 */
export function fits(activity: ActivitySpan, item: PlanItem, catalog: Catalog): boolean {
  const planned = planItemSpan(item);
  const sharedMs = overlapOf(planned, activity);
  return (
    canonicalId(catalog, item.categoryId) === canonicalId(catalog, activity.categoryId) &&
    (activity.start < widened(planned).start ? sharedMs >= lengthOf(planned) / 2 : sharedMs > 0)
  );
}

/** The one item that a stint counts for: its source, or else the one it fits and overlaps most. */
export function itemKeptBy(
  activity: ActivitySpan,
  { plan, categories }: SpanData,
): PlanItem | undefined {
  // Only items around its time, so one that is moved away from its record can be started again.
  const nearby = planItemsDuring(plan, widened(activity));
  const sharedMs = (item: PlanItem): number => overlapOf(planItemSpan(item), activity);
  return (
    nearby.find(({ id }) => id === activity.sourcePlanItemId) ??
    nearby
      .filter((item) => fits(activity, item, categories))
      .sort((a, b) => sharedMs(b) - sharedMs(a))[0]
  );
}

export function isStarted(item: PlanItem, data: SpanData, now: Instant): boolean {
  const { running, finished } = data.sessions;
  return [running, ...finished.within(widened(planItemSpan(item)))].some(
    (session) => session && itemKeptBy(activitySpanOf(session, now), data)?.id === item.id,
  );
}

export const isStartable = (item: PlanItem, data: SpanData, now: Instant): boolean =>
  isDue(item, now) && !isStarted(item, data, now);

/** The items that are due and not started, in order of start. */
export const startableItems = (data: SpanData, now: Instant): PlanItem[] =>
  planItemsStartingIn(data.plan, widened({ start: now, end: now })).filter(
    (item) => !isStarted(item, data, now),
  );

/** Of the items that can be started, the one whose start is closest. */
export function nearestStartable(data: SpanData, now: Instant): PlanItem | undefined {
  const distanceTo = (item: PlanItem): number => Math.abs(fromIso(item.start) - now);
  return startableItems(data, now).sort((a, b) => distanceTo(a) - distanceTo(b))[0];
}
