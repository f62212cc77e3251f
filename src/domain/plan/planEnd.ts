import type { Zone } from '@/core/calendar';
import { snap } from '@/core/numbers';
import { fromIso, MINUTE, type Instant } from '@/core/time';
import { PLAN_STEP_MIN } from '../limits';
import type { PlanItem } from '../rows';
import { planItemSpan } from './planTimeline';
import { midnightAfter } from './restOfDay';

const STEP_MS = PLAN_STEP_MIN * MINUTE;

/** When the rest of today's plan is over. */
export interface PlanEnd {
  readonly plannedEnd: Instant;
  /** To 5 minutes. Null if that is under 5 minutes off. */
  readonly likelyEnd: Instant | null;
}

/**
 * Gives each coming item its category's usual pace. One that runs long holds up the next, a gap
 * takes up the delay, and nothing starts early. Null with nothing left of today.
 */
export function planEndOf(
  coming: readonly PlanItem[],
  paceOf: (item: PlanItem) => number | undefined,
  now: Instant,
  zone: Zone,
): PlanEnd | null {
  const midnight = midnightAfter(now, zone);
  const items = coming.filter(({ start }) => fromIso(start) < midnight);
  if (items.length === 0) return null;

  let plannedEnd = 0;
  let likelyEnd = 0;
  for (const item of items) {
    const { start, end } = planItemSpan(item);
    // Lunch planned inside a working day overlaps it on purpose, and so is not held up by it.
    const delayMs = Math.max(0, now - start, likelyEnd - Math.max(plannedEnd, start));
    likelyEnd = Math.max(
      likelyEnd,
      start + delayMs + Math.round((end - start) * (paceOf(item) ?? 1)),
    );
    plannedEnd = Math.max(plannedEnd, end);
  }
  const isOff = Math.abs(likelyEnd - plannedEnd) >= STEP_MS;
  return { plannedEnd, likelyEnd: isOff ? snap(likelyEnd, STEP_MS) : null };
}
