import { dayOf, spanOfDays, type Zone } from '@/core/calendar';
import { floorToMinute, fromIso, MINUTE, type Instant, type Span } from '@/core/time';
import type { Records } from '../records';
import type { FinishedSession, PlanItem } from '../rows';
import type { Moment } from '../stamps';
import { movedPlanItem } from './planItem';
import { fits, isStarted, startableItems, stintOf, type Stint } from './planKeeping';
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

const waitingItems = (records: Records, span: Span): PlanItem[] =>
  planItemsStartingIn(records.plan, span).filter((item) => !isStarted(item, records));

const untilMidnight = (start: Instant, zone: Zone): Span => ({
  start,
  end: spanOfDays(dayOf(start, zone), 1, zone).end,
});

/** The items not yet started that are due now, start later today, or start soon after midnight. */
export function comingItems(records: Records, now: Instant, zone: Zone): PlanItem[] {
  const end = Math.max(untilMidnight(now, zone).end, now + SOON_MS);
  return [
    ...new Set([...startableItems(records, now), ...waitingItems(records, { start: now, end })]),
  ];
}

export function intrusionOf(records: Records, stint: Stint): Intrusion | null {
  const item = waitingItems(records, stint).find((next) => !fits(stint, next, records.categories));
  const ms = item ? floorToMinute(stint.end - fromIso(item.start)) : 0;
  return item && ms > 0 ? { item, ms } : null;
}

const itemsFrom = (records: Records, item: PlanItem, zone: Zone): PlanItem[] =>
  waitingItems(records, untilMidnight(fromIso(item.start), zone));

/** The move that would make room for today's plan again, if a session has just run into it. */
export function shiftToOffer(records: Records, now: Instant, zone: Zone): Shift | null {
  const session = records.sessions.finished.all.at(-1);
  if (!session || session.unplanned) return null;
  const stint = stintOf(session);
  if (Math.abs(now - stint.end) > SHIFT_OFFERED_FOR_MS) return null;

  const intrusion = intrusionOf(records, stint);
  if (!intrusion) return null;
  const fitsToday = itemsFrom(records, intrusion.item, zone)
    .flatMap(({ start }) => [fromIso(start), fromIso(start) + intrusion.ms])
    .every((start) => dayOf(start, zone) === dayOf(now, zone));
  return fitsToday ? { ...intrusion, session } : null;
}

/** The item that was run into and the rest of its day, each later by as much. */
export function shiftedItems(
  records: Records,
  { item, ms }: Intrusion,
  zone: Zone,
  moment: Moment,
): PlanItem[] {
  return itemsFrom(records, item, zone).map((later) => ({
    ...movedPlanItem(later, fromIso(later.start) + ms, zone, moment),
    usualStart: later.usualStart ?? later.start,
  }));
}
