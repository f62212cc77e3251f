import { dayOf, spanOfDays, type Zone } from '@/core/calendar';
import { floorToMinute, fromIso, MINUTE, type Instant, type Span } from '@/core/time';
import type { PlanItem } from '../rows';
import type { SpanData } from '../userData';
import { DUE_WITHIN_MS } from './planItem';
import { keepingOf, type ActivitySpan } from './planKeeping';
import { isDone, isStartable, planAsLived } from './verdicts';

const SOON_MS = 120 * MINUTE;

/** How far a session runs into a plan item, in milliseconds that are whole minutes. */
export interface Intrusion {
  readonly item: PlanItem;
  readonly ms: number;
}

export const midnightAfter = (instant: Instant, zone: Zone): Instant =>
  spanOfDays(dayOf(instant, zone), 1, zone).end;

/** The items that start in the span and that no session does, in order of start. */
export const waitingItems = (data: SpanData, span: Span, now: Instant): PlanItem[] =>
  planAsLived(data, span, now)
    .items.filter(({ start, verdict }) => !isDone(verdict) && start >= span.start)
    .map(({ item }) => item);

/** The items not yet begun that can be now, start later today, or start soon after midnight. */
export function comingItems(data: SpanData, now: Instant, zone: Zone): PlanItem[] {
  const end = Math.max(midnightAfter(now, zone), now + SOON_MS);
  return planAsLived(data, { start: now - DUE_WITHIN_MS, end }, now)
    .items.filter(({ verdict }) => verdict === 'coming' || isStartable(verdict))
    .map(({ item }) => item);
}

/** A drag at 11:00:20 is in the way of the item at 11:00 as much as one at 10:59. */
export const itemsReachedBy = (data: SpanData, { start, end }: Span, now: Instant): PlanItem[] =>
  waitingItems(data, { start: floorToMinute(start), end }, now);

/** The first item that starts during the activity, and that neither it nor any session does. */
export function intrusionOf(
  data: SpanData,
  activity: ActivitySpan,
  now: Instant,
): Intrusion | null {
  const done = keepingOf(activity, data, now).done.map(({ item }) => item);
  const item = itemsReachedBy(data, activity, now).find((next) => !done.includes(next));
  const ms = item ? floorToMinute(activity.end - fromIso(item.start)) : 0;
  return item && ms > 0 ? { item, ms } : null;
}
