import { median, snap } from '@/core/numbers';
import type { Catalog } from '../categories/catalog';
import { PLAN_STEP_MIN } from '../limits';
import type { Category, FinishedSession } from '../rows';
import { chainOf } from '../sessions/chains';
import { RECENT_COUNT, recentRecords } from '../sessions/recentRecords';
import { timesOf } from '../sessions/session';

const SESSIONS = { fewest: 5, most: 20 };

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
  const estimateMs = timesOf(record).firstEstimateMs;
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
  // By every id that a record can name, so that the walk needs one look-up for each.
  const pacesById = new Map([...byId].map(([id, category]) => [id, found.get(category)]));
  // Finding chains reads the whole of a list. A chain's parts lie hours apart, and this is months.
  const firstRecent = sessions.length - RECENT_COUNT / 2;
  let lackingCount = found.size;
  for (let index = sessions.length - 1; index >= 0 && lackingCount > 0; index--) {
    const session = sessions[index] as FinishedSession;
    const paces = pacesById.get(session.categoryId);
    if (!paces || paces.length === SESSIONS.most) continue;
    const pace = paceOf(session, index < firstRecent ? sessions : recentRecords(sessions));
    if (pace !== null && paces.push(pace) === SESSIONS.most) lackingCount--;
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
