import { median, snap } from '@/core/numbers';
import { lengthOf } from '@/core/time';
import type { Catalog } from '../categories/catalog';
import { PLAN_STEP_MIN } from '../limits';
import type { FinishedSession } from '../rows';
import { actualSpan, firstEstimateMs } from '../sessions/session';

const SESSIONS = { fewest: 5, most: 20 };

/** Whether the session began with an estimate, unlike one added by hand. */
export const wasEstimated = (session: FinishedSession): boolean =>
  !session.unplanned && firstEstimateMs(session) > 0;

/** Actual time over the first estimate, so that extending never makes an estimate look right. */
export const paceOf = (session: FinishedSession): number =>
  lengthOf(actualSpan(session)) / firstEstimateMs(session);

/**
 * The median pace of a category's last 20 estimated sessions, which one forgotten timer cannot
 * move. Null with fewer than 5. `sessions` is oldest first.
 */
export function usualPace(
  sessions: readonly FinishedSession[],
  categories: Catalog,
  categoryId: string,
): number | null {
  const category = categories.byId.get(categoryId);
  const paces: number[] = [];
  for (let index = sessions.length - 1; index >= 0 && paces.length < SESSIONS.most; index--) {
    const session = sessions[index] as FinishedSession;
    if (categories.byId.get(session.categoryId) === category && wasEstimated(session))
      paces.push(paceOf(session));
  }
  return category && paces.length >= SESSIONS.fewest ? median(paces) : null;
}

/** What a plan of this length usually takes, to 5 minutes. Null if that is under 5 minutes off. */
export function likelyMinutes(plannedMin: number, pace: number | null): number | null {
  const likelyMin = plannedMin * (pace ?? 1);
  // Rounded to the second, since 60 × (65 ÷ 60) can fall a hair short of 65.
  const secondsOff = Math.round(Math.abs(likelyMin - plannedMin) * 60);
  return secondsOff < PLAN_STEP_MIN * 60
    ? null
    : Math.max(PLAN_STEP_MIN, snap(likelyMin, PLAN_STEP_MIN));
}
