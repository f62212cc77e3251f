import { fromIso, lengthOf, MINUTE, type Instant, type IsoTime } from '@/core/time';
import { MAX_PLAN_MIN } from '../limits';
import type { FinishedSession, RunningSession, Session } from '../rows';
import { Timeline, type TimeKeys } from '../timeline';
import { endedAt, plannedSpan, type EndedSession } from './session';

/** The sessions as every device shows them: one running at most, whatever a merge left behind. */
export interface SessionLog {
  readonly running: RunningSession | null;
  /** In order of actual start. `within` finds those whose actual or planned span touches. */
  readonly finished: Timeline<FinishedSession>;
  /** Stored as running, but ended by a later start. */
  readonly repairs: readonly EndedSession[];
  readonly stored: {
    readonly running: Timeline<RunningSession>;
    readonly finished: Timeline<FinishedSession>;
  };
}

const earlier = (a: IsoTime, b: IsoTime): IsoTime => (a < b ? a : b);
const later = (a: IsoTime, b?: IsoTime | null): IsoTime => (b && b > a ? b : a);

const TIME_KEYS: TimeKeys<Session> = {
  start: (session) => session.actualStart,
  earliest: (session) => earlier(session.actualStart, session.plannedStart),
  latest: (session) => later(session.plannedEnd, session.actualEnd),
};

const isRunning = (session: Session): session is RunningSession => session.state === 'running';
const isFinished = (session: Session): session is FinishedSession => session.state === 'finished';

const startOf = (session?: Session): Instant => (session ? fromIso(session.actualStart) : Infinity);

/** A start this long after a timer's says nothing of its end: a clock is wrong, or it was forgotten. */
const REACH_MS = MAX_PLAN_MIN * MINUTE;

/** Now, or the last start that a wrong clock has put within reach of a timer started now. */
export const knownUntil = ({ finished }: SessionLog, now: Instant): Instant =>
  Math.max(
    now,
    ...finished
      .within({ start: now, end: now + REACH_MS })
      .map(startOf)
      .filter((start) => start < now + REACH_MS),
  );

/**
 * A timer ends at the next start within its reach, leaving out the records up to its stamp, which
 * it was started in spite of. Beyond its reach only a timer ends it, after its planned length.
 */
function settle(stored: SessionLog['stored']): SessionLog {
  const settled = stored.running.all.map((timer, index, all) => {
    const nextTimer = all[index + 1];
    const nextRecord = stored.finished.firstStartingAfter(
      later(timer.actualStart, timer.updatedAt),
    );
    const next = Math.min(startOf(nextTimer), startOf(nextRecord));
    // From the earlier of its starts, so that a correction brings no record within reach.
    const reach = fromIso(earlier(timer.actualStart, timer.plannedStart)) + REACH_MS;
    if (next < reach) return endedAt(timer, next);
    const asPlanned = startOf(timer) + lengthOf(plannedSpan(timer));
    return nextTimer ? endedAt(timer, Math.min(next, asPlanned)) : timer;
  });
  return {
    running: settled.find(isRunning) ?? null,
    finished: stored.finished.changed([], settled.filter(isFinished)),
    repairs: settled.filter((session) => session.state !== 'running'),
    stored,
  };
}

export const EMPTY_SESSION_LOG = settle({
  running: new Timeline<RunningSession>(TIME_KEYS),
  finished: new Timeline<FinishedSession>(TIME_KEYS),
});

export function changedSessionLog(
  log: SessionLog,
  removed: readonly Session[],
  added: readonly Session[],
): SessionLog {
  if (removed.length + added.length === 0) return log;
  return settle({
    running: log.stored.running.changed(removed.filter(isRunning), added.filter(isRunning)),
    finished: log.stored.finished.changed(removed.filter(isFinished), added.filter(isFinished)),
  });
}
