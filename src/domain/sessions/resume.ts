import { fromIso, HOUR, MINUTE, type Instant } from '@/core/time';
import { canonicalId } from '../categories/catalog';
import { MIN_PLAN_MIN } from '../limits';
import type { FinishedSession, Session } from '../rows';
import type { SpanData } from '../userData';
import { gapsDuring } from './gaps';
import type { SessionPlan } from './session';

export const RESUMABLE_FOR_MS = 3 * HOUR;

/** What the timer showed as left when the session ended. */
export const leftMsOf = (record: FinishedSession): number =>
  fromIso(record.plannedEnd) - fromIso(record.actualEnd);

/** A record that was moved to before its plan began has not been interrupted. */
const hasPlanLeft = (record: FinishedSession): boolean =>
  !record.unplanned &&
  record.actualEnd > record.plannedStart &&
  leftMsOf(record) >= MIN_PLAN_MIN * MINUTE;

/** The records that can be resumed, latest first. */
export function resumableRecords(
  { sessions, categories }: SpanData,
  now: Instant,
): FinishedSession[] {
  const since = now - RESUMABLE_FOR_MS;
  const recent = sessions.finished.within({ start: since, end: now });

  /** Starting the same activity afresh, with the same note, takes it up as well as Resume does. */
  const takesUp = (other: Session, record: FinishedSession): boolean =>
    other.continuesId === record.id ||
    (other.actualStart > record.actualStart &&
      (other.note ?? '') === (record.note ?? '') &&
      canonicalId(categories, other.categoryId) === canonicalId(categories, record.categoryId));

  return recent
    .filter(({ actualEnd }) => fromIso(actualEnd) > since && fromIso(actualEnd) <= now)
    .filter((record) => hasPlanLeft(record) && !categories.byId.get(record.categoryId)?.archived)
    .filter((record) => ![...recent, sessions.running].some((one) => one && takesUp(one, record)))
    .reverse();
}

/**
 * The one to offer first: the latest, unless one with more left led up to it without a break. So
 * after a call that interrupted Work, and itself ended early, it is Work.
 */
export function recordToResume(data: SpanData, now: Instant): FinishedSession | undefined {
  const [latest, ...earlier] = resumableRecords(data, now);
  if (!latest) return undefined;
  const end = fromIso(latest.actualStart);
  const ledUp = ({ actualEnd }: FinishedSession): boolean =>
    gapsDuring(data.sessions, { start: fromIso(actualEnd), end }, now).length === 0;
  return [latest, ...earlier.filter(ledUp)].sort((a, b) => leftMsOf(b) - leftMsOf(a))[0];
}

/** What is left is kept to the millisecond, so that a chain stopped on time adds up to its plan. */
export const resumedPlan = (record: FinishedSession): SessionPlan => ({
  categoryId: record.categoryId,
  durationMin: leftMsOf(record) / MINUTE,
  continuesId: record.id,
  note: record.note,
  followedBy: record.followedBy,
  sourcePlanItemId: record.sourcePlanItemId,
});
