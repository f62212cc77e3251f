import { dayOf, spanOfDays, type Zone } from '@/core/calendar';
import { floorToMinute, fromIso, MINUTE, type Instant, type Span } from '@/core/time';
import { isDue, isStarted, movedPlanItem, startableItems } from './planItem';
import type { Records } from './records';
import type { FinishedSession, PlanItem } from './rows';
import { actualSpan } from './session';
import type { Moment } from './stamps';

/** After this long, the user has dealt with the overrun some other way. */
const SHIFT_OFFERED_FOR_MS = 30 * MINUTE;

/** Time spent, or about to be spent, on a category. */
export interface Stint extends Span {
  readonly categoryId: string;
}

/** How far a stint runs into a plan item, in milliseconds that are whole minutes. */
export interface Intrusion {
  readonly item: PlanItem;
  readonly ms: number;
}

export interface Shift extends Intrusion {
  readonly session: FinishedSession;
}

const waitingItems = ({ plan, sessions }: Records, { start, end }: Span): PlanItem[] =>
  plan.within({ start: start - 1, end }).filter((item) => !isStarted(item, sessions));

const untilMidnight = (start: Instant, zone: Zone): Span => ({
  start,
  end: spanOfDays(dayOf(start, zone), 1, zone).end,
});

/** The items that are due now or start later today, and have not been started. */
export const comingItems = (records: Records, now: Instant, zone: Zone): PlanItem[] => [
  ...new Set([
    ...startableItems(records.plan, records.sessions, now),
    ...waitingItems(records, untilMidnight(now, zone)),
  ]),
];

export function intrusionOf(records: Records, stint: Stint): Intrusion | null {
  const { byId } = records.categories;
  // Starting Study as Study falls due keeps that item, and does not run into it.
  const isKept = (item: PlanItem): boolean =>
    isDue(item, stint.start) && byId.get(item.categoryId) === byId.get(stint.categoryId);
  const item = waitingItems(records, stint).find((waiting) => !isKept(waiting));
  const ms = item ? floorToMinute(stint.end - fromIso(item.start)) : 0;
  return item && ms > 0 ? { item, ms } : null;
}

/** The move that would make room for today's plan again, if a session has just run into it. */
export function shiftToOffer(records: Records, now: Instant, zone: Zone): Shift | null {
  const session = records.sessions.finished.all.at(-1);
  if (!session || session.unplanned) return null;
  const span = actualSpan(session);
  if (Math.abs(now - span.end) > SHIFT_OFFERED_FOR_MS) return null;

  const intrusion = intrusionOf(records, { ...span, categoryId: session.categoryId });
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
