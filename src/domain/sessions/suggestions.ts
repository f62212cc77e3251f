import { canonicalId } from '../categories/catalog';
import type { FinishedSession } from '../rows';
import type { UserData } from '../userData';

/** About half a year of heavy use. What is older is not recent, and ten years cost no more. */
const RECORDS_SEARCHED = 2000;
const NOTES_OFFERED = 4;

function recentRecords({ sessions, categories }: UserData, categoryId: string): FinishedSession[] {
  const id = canonicalId(categories, categoryId);
  return sessions.finished.all
    .slice(-RECORDS_SEARCHED)
    .filter((record) => canonicalId(categories, record.categoryId) === id)
    .reverse();
}

/** A category's last few different notes, latest first. */
export function recentNotes(data: UserData, categoryId: string): string[] {
  const notes = recentRecords(data, categoryId).flatMap(({ note }) => note || []);
  return [...new Set(notes)].slice(0, NOTES_OFFERED);
}

/** What was to follow the category's last timer, while that can still be started. */
export function lastFollower(
  data: UserData,
  categoryId: string,
): NonNullable<FinishedSession['followedBy']> | null {
  const next = recentRecords(data, categoryId).find(({ unplanned }) => !unplanned)?.followedBy;
  return next && data.categories.byId.get(next.categoryId)?.archived === false ? next : null;
}
