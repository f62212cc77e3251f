import type { Zone } from '@/core/calendar';
import { snap } from '@/core/numbers';
import { fromIso, MINUTE, type Instant } from '@/core/time';
import { PLAN_STEP_MIN } from '../limits';
import type { PlanItem } from '../rows';
import type { KeptTime } from './keptTime';
import { planItemSpan } from './planTimeline';
import { midnightAfter } from './restOfDay';

const STEP_MS = PLAN_STEP_MIN * MINUTE;

/** When the rest of today's plan is over. */
export interface PlanEnd {
  readonly plannedEnd: Instant;
  /** To 5 minutes. Null if that is under 5 minutes off. */
  readonly likelyEnd: Instant | null;
}

export interface Habits {
  readonly paceOf: (item: PlanItem) => number | undefined;
  readonly keptTimeOf: (item: PlanItem) => KeptTime | null;
}

/**
 * Gives each coming item its category's usual pace. One that runs long holds up the next, a gap
 * takes up the delay, and nothing starts early. Null with nothing left of today.
 */
export function planEndOf(
  coming: readonly PlanItem[],
  { paceOf, keptTimeOf }: Habits,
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
    // A last lecture that is always joined late has a quick pace, yet ends no earlier.
    const kept = item === items.at(-1) ? keptTimeOf(item) : null;
    const lengthMs = kept ? kept.durationMin * MINUTE : (end - start) * (paceOf(item) ?? 1);
    // Lunch planned inside a working day overlaps it on purpose, and so is not held up by it.
    const heldUpMs = Math.max(0, likelyEnd - Math.max(plannedEnd, start));
    const likelyStart = Math.max(now, start + heldUpMs, kept?.start ?? start);
    likelyEnd = Math.max(likelyEnd, likelyStart + Math.round(lengthMs));
    plannedEnd = Math.max(plannedEnd, end);
  }
  const isOff = Math.abs(likelyEnd - plannedEnd) >= STEP_MS;
  return { plannedEnd, likelyEnd: isOff ? snap(likelyEnd, STEP_MS) : null };
}
