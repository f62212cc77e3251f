import { dayOf, spanOfDays, type Zone } from '@/core/calendar';
import { floorToMinute, fromIso, MINUTE, type Instant, type Span } from '@/core/time';
import type { FinishedSession, PlanItem } from '../rows';
import type { SpanData } from '../userData';
import { movedPlanItem } from './planItem';
import { fits, isStarted, startableItems, activitySpanOf, type ActivitySpan } from './planKeeping';
import { planItemsStartingIn } from './planTimeline';

/** After this long, the user has dealt with the overrun some other way. */
const SHIFT_OFFERED_FOR_MS = 30 * MINUTE;
const SOON_MS = 120 * MINUTE;

/** How far a stint runs into a plan item, in milliseconds that are whole minutes. */
export interface Intrusion {
  readonly item: PlanItem;
  readonly ms: number;
}

export interface Shift extends Intrusion {
  readonly session: FinishedSession;
}

const waitingItems = (data: SpanData, span: Span, now: Instant): PlanItem[] =>
  planItemsStartingIn(data.plan, span).filter((item) => !isStarted(item, data, now));

const untilMidnight = (start: Instant, zone: Zone): Span => ({
  start,
  end: spanOfDays(dayOf(start, zone), 1, zone).end,
});

/** The items not yet started that are due now, start later today, or start soon after midnight. */
export function comingItems(data: SpanData, now: Instant, zone: Zone): PlanItem[] {
  const end = Math.max(untilMidnight(now, zone).end, now + SOON_MS);
  return [
    ...new Set([...startableItems(data, now), ...waitingItems(data, { start: now, end }, now)]),
  ];
}

export function intrusionOf(
  data: SpanData,
  activity: ActivitySpan,
  now: Instant,
): Intrusion | null {
  const item = waitingItems(data, activity, now).find(
    (next) => !fits(activity, next, data.categories),
  );
  const ms = item ? floorToMinute(activity.end - fromIso(item.start)) : 0;
  return item && ms > 0 ? { item, ms } : null;
}

const itemsFrom = (data: SpanData, item: PlanItem, now: Instant, zone: Zone): PlanItem[] =>
  waitingItems(data, untilMidnight(fromIso(item.start), zone), now);

/** The move that would make room for today's plan again, if a session has just run into it. */
export function shiftToOffer(data: SpanData, now: Instant, zone: Zone): Shift | null {
  const lately = { start: now - SHIFT_OFFERED_FOR_MS - 1, end: now + SHIFT_OFFERED_FOR_MS };
  const session = data.sessions.finished.within(lately).at(-1);
  if (!session || session.unplanned) return null;
  const activity = activitySpanOf(session, now);
  if (Math.abs(now - activity.end) > SHIFT_OFFERED_FOR_MS) return null;

  const intrusion = intrusionOf(data, activity, now);
  if (!intrusion) return null;
  const fitsToday = itemsFrom(data, intrusion.item, now, zone)
    .flatMap(({ start }) => [fromIso(start), fromIso(start) + intrusion.ms])
    .every((start) => dayOf(start, zone) === dayOf(now, zone));
  return fitsToday ? { ...intrusion, session } : null;
}

/** The item that was run into and the rest of its day, each later by as much. */
export function shiftedItems(
  data: SpanData,
  { item, ms }: Intrusion,
  now: Instant,
  zone: Zone,
): PlanItem[] {
  return itemsFrom(data, item, now, zone).map((later) => ({
    ...movedPlanItem(later, fromIso(later.start) + ms, zone),
    usualStart: later.usualStart ?? later.start,
  }));
}
