import { median, snap } from '@/core/numbers';
import { rememberingWeakly } from '@/core/remembering';
import type { Catalog } from '../categories/catalog';
import { PLAN_STEP_MIN } from '../limits';
import type { Category, FinishedSession } from '../rows';
import { chainOf } from '../sessions/chains';
import { firstEstimateMs } from '../sessions/session';

const SESSIONS = { fewest: 5, most: 20 };
/** So many records are months, and a chain's parts lie hours apart. */
const RECENT = 1000;

/** Finding the chains reads the whole of a list, which every Stop would wait for. */
const latestOf = rememberingWeakly((sessions: readonly FinishedSession[]) =>
  sessions.slice(-2 * RECENT),
);

/**
 * Actual time over the first estimate, so that extending never makes an estimate look right. Null
 * for a record that made no estimate: one added by hand, or one that resumed another and counts
 * as part of that.
 */
export function paceOf(
  record: FinishedSession,
  records: readonly FinishedSession[],
): number | null {
  const { first, actualMs } = chainOf(record, records);
  const estimateMs = firstEstimateMs(record);
  return first === record && !record.unplanned && estimateMs > 0 ? actualMs / estimateMs : null;
}

/**
 * The median pace of each of these categories' last 20 estimated sessions, which one forgotten timer
 * cannot move. One with fewer than 5 is missing. `sessions` is oldest first, and is read once.
 */
export function usualPaces(
  sessions: readonly FinishedSession[],
  { byId }: Catalog,
  wanted: readonly Category[],
): ReadonlyMap<Category, number> {
  const found = new Map(wanted.map((category): [Category, number[]] => [category, []]));
  const lacking = new Map<Category | undefined, number[]>(found);
  const latest = latestOf(sessions);
  for (let index = sessions.length - 1; index >= 0 && lacking.size > 0; index--) {
    const session = sessions[index] as FinishedSession;
    const category = byId.get(session.categoryId);
    const paces = lacking.get(category);
    const pace = paces
      ? paceOf(session, index < sessions.length - RECENT ? sessions : latest)
      : null;
    if (pace !== null && paces?.push(pace) === SESSIONS.most) lacking.delete(category);
  }
  const known = [...found].filter(([, paces]) => paces.length >= SESSIONS.fewest);
  return new Map(known.map(([category, paces]) => [category, median(paces)]));
}

/** The same for one category, or null. */
export function usualPace(
  sessions: readonly FinishedSession[],
  categories: Catalog,
  categoryId: string,
): number | null {
  const category = categories.byId.get(categoryId);
  return (category && usualPaces(sessions, categories, [category]).get(category)) ?? null;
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
