import { fromIso, HOUR, type Instant } from '@/core/time';
import type { Row, RunningSession } from '../rows';
import { endedAt, type EndedSession } from '../sessions/session';
import { stampsOf } from '../stamps';

/** A start this long after a timer's says nothing of its end: it was forgotten, or a clock is wrong. */
const FORGOTTEN_MS = 12 * HOUR;

function endOf(timer: RunningSession, next: RunningSession): Instant {
  const nextStart = fromIso(next.actualStart);
  const wasForgotten = nextStart - fromIso(timer.actualStart) > FORGOTTEN_MS;
  return wasForgotten ? Math.min(fromIso(timer.plannedEnd), nextStart) : nextStart;
}

/** A clock that is behind the timer's own start is wrong, and cutting to it would lose the record. */
const endedBy = (timer: RunningSession, end: Instant, now: Instant): EndedSession =>
  endedAt(timer, now > fromIso(timer.actualStart) ? Math.min(end, now) : end);

/** Takes the running sessions in order of start, and ends all but the last. */
export const overtakenTimers = (timers: readonly RunningSession[], now: Instant): EndedSession[] =>
  timers.flatMap((timer, index) => {
    const next = timers[index + 1];
    return next ? endedBy(timer, endOf(timer, next), now) : [];
  });

export const wasOvertaken = (row?: Row): row is EndedSession =>
  row !== undefined && stampsOf(row).end === 'app';

/** A device whose clock is a year ahead ends a timer at a planned end that has yet to come. */
export const cutToNow = (session: EndedSession, now: Instant): EndedSession =>
  session.state === 'finished'
    ? endedBy({ ...session, state: 'running' }, fromIso(session.actualEnd), now)
    : session;
