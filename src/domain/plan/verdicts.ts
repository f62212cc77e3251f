import { enclosing, fromIso, overlapOf, type Instant, type Span } from '@/core/time';
import type { FinishedSession, PlanItem, RunningSession } from '../rows';
import type { SpanData } from '../userData';
import { DUE_WITHIN_MS, isDue } from './planItem';
import {
  activitySpanOf,
  canBegin,
  keepingDuring,
  LATEST_START_MS,
  type Keeping,
} from './planKeeping';
import { itemSpansDuring, planItemSpan, type ItemSpan } from './planTimeline';

/**
 * An item that no session does is `coming`, then `due` for 15 minutes either side of its start,
 * `overdue` until it ends, and then `skipped`. One that a session does is `kept`, or `late` if the
 * first such session began when it was overdue.
 */
export type Verdict = 'coming' | 'due' | 'overdue' | 'skipped' | 'kept' | 'late';

export const isDone = (verdict: Verdict): boolean => verdict === 'kept' || verdict === 'late';

export const isStartable = (verdict: Verdict): boolean =>
  verdict === 'due' || verdict === 'overdue';

/** A session, the time that it occupies, and what it does of the plan. */
export interface LivedSession extends Span, Keeping {
  readonly session: RunningSession | FinishedSession;
}

export interface JudgedItem extends ItemSpan {
  readonly verdict: Verdict;
  /** The sessions that do it, oldest first. */
  readonly doneBy: readonly LivedSession[];
}

export interface PlanAsLived {
  /** The items that overlap the span, in order of start. */
  readonly items: readonly JudgedItem[];
  /** The span's sessions and those near enough to do its items, oldest first. */
  readonly sessions: readonly LivedSession[];
}

/** The sessions that touch the span, oldest first. */
export function livedSessions(data: SpanData, span: Span, now: Instant): LivedSession[] {
  const { running, finished } = data.sessions;
  const sessions = [...finished.within(span), ...(running ? [running] : [])]
    .map((session) => ({ session, activity: activitySpanOf(session, now) }))
    .filter(({ activity }) => overlapOf(activity, span) > 0);
  if (sessions.length === 0) return [];
  const reach = sessions.map(({ activity }): Span => activity).reduce(enclosing);
  const keepingOf = keepingDuring(data, reach, now);
  return sessions.map(({ session, activity }) => {
    const { begun, done } = keepingOf(activity);
    return { start: activity.start, end: activity.end, session, begun, done };
  });
}

function verdictFor(planned: Span, firstSession: Span | undefined, now: Instant): Verdict {
  if (firstSession) return firstSession.start - planned.start > DUE_WITHIN_MS ? 'late' : 'kept';
  if (canBegin(planned, now)) return isDue(planned, now) ? 'due' : 'overdue';
  return now < planned.start ? 'coming' : 'skipped';
}

/** Every screen takes its verdicts from here. */
export function planAsLived(data: SpanData, span: Span, now: Instant): PlanAsLived {
  const marginMs = LATEST_START_MS + DUE_WITHIN_MS + 1;
  const around = { start: span.start - marginMs, end: span.end + marginMs };
  const sessions = livedSessions(data, around, now);
  const doers = new Map<PlanItem, LivedSession[]>();
  for (const lived of sessions)
    for (const { item } of lived.done) doers.set(item, [...(doers.get(item) ?? []), lived]);
  const items = itemSpansDuring(data.plan, span).map((planned) => {
    const { start, end, item } = planned;
    const doneBy = doers.get(item) ?? [];
    return { start, end, item, doneBy, verdict: verdictFor(planned, doneBy[0], now) };
  });
  return { sessions, items };
}

/** Null for an item that has been moved or deleted since. For many items, use `planAsLived`. */
export const verdictOf = (item: PlanItem, data: SpanData, now: Instant): Verdict | null =>
  planAsLived(data, planItemSpan(item), now).items.find((judged) => judged.item.id === item.id)
    ?.verdict ?? null;

export function isStarted(item: PlanItem, data: SpanData, now: Instant): boolean {
  const verdict = verdictOf(item, data, now);
  return verdict !== null && isDone(verdict);
}

/** The items that can be started now, in order of start. */
export const startableItems = (data: SpanData, now: Instant): PlanItem[] =>
  planAsLived(data, { start: now - DUE_WITHIN_MS, end: now + DUE_WITHIN_MS + 1 }, now)
    .items.filter(({ verdict }) => isStartable(verdict))
    .map(({ item }) => item);

/** The one to offer: of the items that can be started, the one whose start is closest. */
export function nearestStartable(data: SpanData, now: Instant): PlanItem | undefined {
  const distanceTo = (item: PlanItem): number => Math.abs(fromIso(item.start) - now);
  return startableItems(data, now).sort((a, b) => distanceTo(a) - distanceTo(b))[0];
}
