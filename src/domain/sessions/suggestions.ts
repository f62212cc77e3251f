import { canonicalId } from '../categories/catalog';
import type { FinishedSession } from '../rows';
import type { UserData } from '../userData';
import { recentRecords } from './recentRecords';

const NOTES_OFFERED = 4;

function latestOf({ sessions, categories }: UserData, categoryId: string): FinishedSession[] {
  const id = canonicalId(categories, categoryId);
  return recentRecords(sessions.finished.all)
    .filter((record) => canonicalId(categories, record.categoryId) === id)
    .reverse();
}

/** A category's last few different notes, latest first. */
export function recentNotes(data: UserData, categoryId: string): string[] {
  const notes = latestOf(data, categoryId).flatMap(({ note }) => note || []);
  return [...new Set(notes)].slice(0, NOTES_OFFERED);
}

/** What was to follow the category's last timer, while that can still be started. */
export function lastFollower(
  data: UserData,
  categoryId: string,
): NonNullable<FinishedSession['followedBy']> | null {
  const next = latestOf(data, categoryId).find(({ unplanned }) => !unplanned)?.followedBy;
  return next && data.categories.byId.get(next.categoryId)?.archived === false ? next : null;
}
