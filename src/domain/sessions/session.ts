import {
  ceilToMinute,
  floorToMinute,
  fromIso,
  MINUTE,
  toIso,
  type Instant,
  type Span,
} from '@/core/time';
import { SHORTEST_RECORD_MS } from '../limits';
import type { DiscardedSession, FinishedSession, RunningSession, Session } from '../rows';
import { newRow } from '../stamps';

const EXTENSION_MS = 15 * MINUTE;
const FORGOTTEN_AFTER_MS = 30 * MINUTE;

export interface SessionPlan {
  readonly categoryId: string;
  readonly durationMin: number;
  readonly sourcePlanItemId?: string;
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

export const actualSpan = (session: FinishedSession): Span => ({
  start: fromIso(session.actualStart),
  end: fromIso(session.actualEnd),
});

/** The planned length before any Extend. */
export const firstEstimateMs = (session: Session): number =>
  fromIso(session.firstPlannedEnd ?? session.plannedEnd) - fromIso(session.plannedStart);

/** Not after the clock has been set back to before the start. */
export const isLengthKnown = (session: Session, now: Instant): boolean =>
  now >= fromIso(session.actualStart);

export const isLongEnough = (session: Session, end: Instant): boolean =>
  end - fromIso(session.actualStart) >= SHORTEST_RECORD_MS;

export const isForgotten = (session: RunningSession, now: Instant): boolean =>
  now - fromIso(session.plannedEnd) >= FORGOTTEN_AFTER_MS;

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

export function startedSession(
  { categoryId, durationMin, sourcePlanItemId }: SessionPlan,
  id: string,
  now: Instant,
): RunningSession {
  const start = toIso(now);
  return {
    kind: 'session',
    ...newRow(id),
    categoryId,
    plannedStart: start,
    plannedEnd: toIso(now + durationMin * MINUTE),
    actualStart: start,
    state: 'running',
    ...(sourcePlanItemId && { sourcePlanItemId }),
  };
}

export function extendedSession(session: RunningSession): RunningSession {
  const plannedEnd = toIso(fromIso(session.plannedEnd) + EXTENSION_MS);
  const firstPlannedEnd = session.firstPlannedEnd ?? session.plannedEnd;
  return { ...session, plannedEnd, firstPlannedEnd };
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
