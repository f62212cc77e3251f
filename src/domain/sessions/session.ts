import { rememberingWeakly } from '@/core/remembering';
import {
  ceilToMinute,
  floorToMinute,
  fromIso,
  MINUTE,
  SECOND,
  overlapOf,
  toIso,
  type Instant,
  type IsoTime,
  type Span,
} from '@/core/time';
import { SHORTEST_RECORD_MS } from '../limits';
import type { DiscardedSession, FinishedSession, RunningSession, Session } from '../rows';
import { newRow } from '../stamps';

export const EXTENSION_MS = 15 * MINUTE;

export interface SessionPlan extends Pick<
  Session,
  'categoryId' | 'note' | 'sourcePlanItemId' | 'continuesId' | 'followedBy'
> {
  readonly durationMin: number;
  /** For a start that was forgotten. The plan runs from then too. */
  readonly start?: Instant;
}

export type EndedSession = FinishedSession | DiscardedSession;

/** What a timer shows, in milliseconds that are whole minutes. */
export interface Countdown {
  readonly isOver: boolean;
  /** Time left, rounded up, or once over, time over, rounded down. */
  readonly marginMs: number;
  readonly elapsedMs: number;
}

export const plannedSpan = (session: Session): Span => ({
  start: fromIso(session.plannedStart),
  end: fromIso(session.plannedEnd),
});

/** A record's actual span, and the lengths of its plan. */
export interface RecordTimes extends Span {
  readonly plannedMs: number;
  readonly firstEstimateMs: number;
}

/** Read once for each record, since parsing would be most of what a long total costs. */
export const timesOf = rememberingWeakly((record: FinishedSession): RecordTimes => {
  const { actualStart, actualEnd, plannedStart, plannedEnd, firstPlannedEnd } = record;
  const start = fromIso(actualStart);
  // Nearly every plan starts with its record.
  const planStart = plannedStart === actualStart ? start : fromIso(plannedStart);
  const plannedMs = fromIso(plannedEnd) - planStart;
  return {
    start,
    end: fromIso(actualEnd),
    plannedMs,
    firstEstimateMs: firstPlannedEnd ? firstEstimateMs(record) : plannedMs,
  };
});

export function actualSpan(record: FinishedSession): Span {
  const { start, end } = timesOf(record);
  return { start, end };
}

export function actualMsOf(record: FinishedSession): number {
  const { start, end } = timesOf(record);
  return end - start;
}

/** The part of a record that lies past its planned end, whatever became of its start. */
export const overrunMs = (record: FinishedSession): number =>
  overlapOf(actualSpan(record), { start: fromIso(record.plannedEnd), end: Infinity });

/** The planned length before any Extend. */
export const firstEstimateMs = (session: Session): number =>
  fromIso(session.firstPlannedEnd ?? session.plannedEnd) - fromIso(session.plannedStart);

export const isLongEnough = (session: Session, end: Instant): boolean =>
  end - fromIso(session.actualStart) >= SHORTEST_RECORD_MS;

export function countdownOf(
  session: Pick<Session, 'plannedEnd' | 'actualStart'>,
  now: Instant,
): Countdown {
  const end = fromIso(session.plannedEnd);
  const isOver = now >= end;
  return {
    isOver,
    marginMs: isOver ? floorToMinute(now - end) : ceilToMinute(end - now),
    elapsedMs: floorToMinute(Math.max(0, now - fromIso(session.actualStart))),
  };
}

/** The seconds left, rounded up, during the plan's last minute. Null at any other time. */
export function lastSecondsOf(session: Session, now: Instant): number | null {
  const seconds = Math.ceil((fromIso(session.plannedEnd) - now) / SECOND);
  return seconds > 0 && seconds < 60 ? seconds : null;
}

/** 0 at the start, 1 at the planned end, and 2 once it is over by as much again. */
export function shareElapsed(session: Session, now: Instant): number {
  const { start: plannedStart, end } = plannedSpan(session);
  const actualStart = fromIso(session.actualStart);
  // A correction can put the start after the planned end.
  const start = actualStart < end ? actualStart : plannedStart;
  return Math.max(0, now - start) / Math.max(1, end - start);
}

export function startedSession(plan: SessionPlan, id: string, now: Instant): RunningSession {
  const { categoryId, durationMin, start = now, sourcePlanItemId, continuesId, followedBy } = plan;
  const note = plan.note?.trim();
  return {
    kind: 'session',
    ...newRow(id),
    categoryId,
    plannedStart: toIso(start),
    plannedEnd: toIso(start + Math.round(durationMin * MINUTE)),
    actualStart: toIso(start),
    state: 'running',
    ...(note && { note }),
    ...(sourcePlanItemId && { sourcePlanItemId }),
    ...(continuesId && { continuesId }),
    ...(followedBy && { followedBy }),
  };
}

/**
 * What the session names as following it, which in turn names the way back. Going back after a
 * rest takes up the note of `previous`, the record before that rest.
 */
export function nextPhaseOf(
  { categoryId, followedBy: next }: Session,
  previous?: FinishedSession,
): SessionPlan | null {
  if (!next) return null;
  return {
    categoryId: next.categoryId,
    durationMin: next.durationMin,
    note: previous?.categoryId === next.categoryId ? previous.note : null,
    followedBy: { categoryId, durationMin: next.backMin, backMin: next.durationMin },
  };
}

export const extendedSession = (
  session: RunningSession,
  from: Instant = fromIso(session.plannedEnd),
): RunningSession => ({
  ...session,
  plannedEnd: toIso(from + EXTENSION_MS),
  firstPlannedEnd: session.firstPlannedEnd ?? session.plannedEnd,
});

/** With its plan, so that its lengths and its overrun stay what they are. */
export function movedBack(session: RunningSession, ms: number): RunningSession {
  const back = (time: IsoTime): IsoTime => toIso(fromIso(time) - ms);
  return {
    ...session,
    actualStart: back(session.actualStart),
    plannedStart: back(session.plannedStart),
    plannedEnd: back(session.plannedEnd),
    ...(session.firstPlannedEnd && { firstPlannedEnd: back(session.firstPlannedEnd) }),
  };
}

/** The three-minute rule. */
export const endedAt = (session: RunningSession, end: Instant): EndedSession => ({
  ...session,
  actualEnd: toIso(end),
  state: isLongEnough(session, end) ? 'finished' : 'discarded',
});

export const discardedSession = (session: RunningSession, now: Instant): DiscardedSession => ({
  ...session,
  actualEnd: toIso(now),
  state: 'discarded',
});
