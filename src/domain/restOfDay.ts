import { dayOf, spanOfDays, type Zone } from '@/core/calendar';
import { floorToMinute, fromIso, MINUTE, type Instant, type Span } from '@/core/time';
import { movedPlanItem } from './planItem';
import { fits, isStarted, startableItems, stintOf, type Stint } from './planKeeping';
import { planItemsStartingIn } from './planTimeline';
import type { Records } from './records';
import type { FinishedSession, PlanItem } from './rows';
import type { Moment } from './stamps';

export type { Stint };

/** After this long, the user has dealt with the overrun some other way. */
const SHIFT_OFFERED_FOR_MS = 30 * MINUTE;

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

/** The items that are due now or start later today, and have not been started. */
export const comingItems = (records: Records, now: Instant, zone: Zone): PlanItem[] => [
  ...new Set([...startableItems(records, now), ...waitingItems(records, untilMidnight(now, zone))]),
];

export function intrusionOf(records: Records, stint: Stint): Intrusion | null {
  const item = waitingItems(records, stint).find((next) => !fits(stint, next, records.categories));
  const ms = item ? floorToMinute(stint.end - fromIso(item.start)) : 0;
  return item && ms > 0 ? { item, ms } : null;
}

/** The move that would make room for today's plan again, if a session has just run into it. */
export function shiftToOffer(records: Records, now: Instant, zone: Zone): Shift | null {
  const session = records.sessions.finished.all.at(-1);
  if (!session || session.unplanned) return null;
  const stint = stintOf(session);
  if (Math.abs(now - stint.end) > SHIFT_OFFERED_FOR_MS) return null;

  const intrusion = intrusionOf(records, stint);
  const isToday = intrusion && dayOf(fromIso(intrusion.item.start), zone) === dayOf(now, zone);
  return isToday ? { ...intrusion, session } : null;
}

/** The item that was run into and the rest of its day, each later by as much. */
export function shiftedItems(
  records: Records,
  { item, ms }: Intrusion,
  zone: Zone,
  moment: Moment,
): PlanItem[] {
  const rest = waitingItems(records, untilMidnight(fromIso(item.start), zone));
  return rest.map((later) => movedPlanItem(later, fromIso(later.start) + ms, zone, moment));
}
