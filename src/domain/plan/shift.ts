import { dayOf, type Zone } from '@/core/calendar';
import { floorToMinute, fromIso, MINUTE, type Instant } from '@/core/time';
import type { PlanItem } from '../rows';
import type { SpanData } from '../userData';
import { DUE_WITHIN_MS, movedPlanItem } from './planItem';
import { planItemSpan } from './planTimeline';
import { itemsReachedBy, midnightAfter, waitingItems } from './restOfDay';
import { livedSessions, type LivedSession } from './verdicts';

/** After this long, the user has dealt with the delay some other way. */
const OFFERED_FOR_MS = 30 * MINUTE;
/** Nobody stops on the dot, and a shorter delay is not worth a question. */
const LEAST_DELAY_MS = 5 * MINUTE;

/** A move of the rest of today. Its lengths are in milliseconds that are whole minutes. */
export interface Shift {
  /** Names what caused it, so that it is answered once. */
  readonly id: string;
  /** After an overrun `item` moves with the rest. After a late start it is under way, and stays. */
  readonly cause: 'overrun' | 'lateStart';
  readonly item: PlanItem;
  /** How far the item was run into, or how late it was begun. */
  readonly delayMs: number;
  /** How much later the items would be. */
  readonly ms: number;
}

/** A start within the 15 minutes counts only if an overrun held it up, as with "Stop and start". */
function afterLateStart(
  data: SpanData,
  timer: LivedSession,
  now: Instant,
  answeredId?: string,
): Shift | null {
  const [planned] = timer.begun;
  if (!planned || timer.session.continuesId) return null;
  const delayMs = floorToMinute(timer.start - planned.start);
  // A drag that makes up for the late start with a shorter length delays nothing.
  const ms = Math.min(delayMs, floorToMinute(timer.end - planned.end));
  if (ms < LEAST_DELAY_MS) return null;

  const before = livedSessions(
    data,
    { start: planned.start - DUE_WITHIN_MS, end: timer.start },
    now,
  );
  const wasBegun = before.some(({ done }) => done.some(({ item }) => item === planned.item));
  const wasAsked = before.some(
    ({ session, end }) => session.id === answeredId && end > planned.start,
  );
  const wasHeldUp = before.some(({ end }) => end >= planned.start + LEAST_DELAY_MS);
  const isLate = wasHeldUp || timer.start - planned.start > DUE_WITHIN_MS;
  if (wasBegun || wasAsked || !isLate) return null;
  return { id: `${timer.session.id} start`, cause: 'lateStart', item: planned.item, delayMs, ms };
}

/** Lunch that is planned inside a working day was not delayed by it, however long the day ran. */
const itemHeldUpBy = (lived: LivedSession, data: SpanData, now: Instant): PlanItem | undefined =>
  itemsReachedBy(data, lived, now).find((item) =>
    lived.done.every(
      ({ start, end }) => planItemSpan(item).end > end || fromIso(item.start) < start,
    ),
  );

/** The item goes to when the user is free: now, or the end of the timer that they switched to. */
function afterOverrun(
  data: SpanData,
  lately: readonly LivedSession[],
  now: Instant,
  answeredId?: string,
): Shift | null {
  const busyUntil = Math.max(...lately.map(({ end }) => end));
  const records = lately.filter(({ session }) => session.state === 'finished');
  // Whoever has since been through another item has passed over the one that was run into.
  const firstOpen = Math.max(
    records.findLastIndex(({ begun }) => begun.length > 0),
    records.findIndex(({ session }) => session.id === answeredId) + 1,
  );
  for (const lived of records.slice(firstOpen)) {
    const item = !lived.session.unplanned && itemHeldUpBy(lived, data, now);
    if (!item || busyUntil - fromIso(item.start) < LEAST_DELAY_MS) continue;
    const delayMs = floorToMinute(lived.end - fromIso(item.start));
    const ms = floorToMinute(Math.max(now, busyUntil) - fromIso(item.start));
    if (delayMs > 0) return { id: lived.session.id, cause: 'overrun', item, delayMs, ms };
  }
  return null;
}

const restFrom = (data: SpanData, item: PlanItem, now: Instant, zone: Zone): PlanItem[] =>
  waitingItems(data, { start: fromIso(item.start), end: midnightAfter(now, zone) }, now);

/** None once the shift has been accepted. */
function itemsToMove(data: SpanData, shift: Shift, now: Instant, zone: Zone): PlanItem[] {
  const items = restFrom(data, shift.item, now, zone);
  if (items.some(({ movedFor }) => movedFor === shift.id)) return [];
  // Bed at 23:30 stays rather than go to tomorrow, and so does whatever would then pass it.
  const limit = items
    .map(({ start }) => fromIso(start))
    .reduceRight(
      (next, start) => (start + shift.ms < next ? next : start),
      midnightAfter(now, zone),
    );
  return items.filter(({ start }) => fromIso(start) < limit);
}

/** The move that would make room for today's plan again, after an overrun or a late start. */
export function shiftToOffer(
  data: SpanData,
  now: Instant,
  zone: Zone,
  answeredId?: string,
): Shift | null {
  const since = now - OFFERED_FOR_MS - 1;
  const lately = livedSessions(data, { start: since, end: now + OFFERED_FOR_MS }, now);
  const timer = lately.find(({ session, start }) => session.state === 'running' && start > since);
  const late = timer && afterLateStart(data, timer, now, answeredId);
  const shift =
    late && restFrom(data, late.item, now, zone).length > 0
      ? late
      : afterOverrun(data, lately, now, answeredId);
  if (!shift || shift.id === answeredId) return null;

  const isTodays = dayOf(fromIso(shift.item.start), zone) === dayOf(now, zone);
  return isTodays && itemsToMove(data, shift, now, zone).length > 0 ? shift : null;
}

/** Today's items from the delayed one on that have not been begun, each later by as much. */
export const shiftedItems = (data: SpanData, shift: Shift, now: Instant, zone: Zone): PlanItem[] =>
  itemsToMove(data, shift, now, zone).map((later) => ({
    ...movedPlanItem(later, fromIso(later.start) + shift.ms, zone),
    usualStart: later.usualStart ?? later.start,
    movedFor: shift.id,
  }));
