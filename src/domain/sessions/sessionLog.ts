import type { IsoTime } from '@/core/time';
import type { FinishedSession, RunningSession, Session } from '../rows';
import { Timeline, type TimeKeys } from '../timeline';
import { timesOf } from './session';

export interface SessionLog {
  /** Of several, the one with the latest start. */
  readonly running: RunningSession | null;
  /** Sync can bring a second running session. `reconcile` then ends the earlier. */
  readonly timers: Timeline<RunningSession>;
  /** In order of actual start. `within` finds those whose actual or planned span touches. */
  readonly finished: Timeline<FinishedSession>;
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

export const EMPTY_SESSION_LOG: SessionLog = {
  running: null,
  timers: new Timeline<RunningSession>(TIME_KEYS),
  finished: new Timeline<FinishedSession>(TIME_KEYS),
};

export function changedSessionLog(
  log: SessionLog,
  removed: readonly Session[],
  added: readonly Session[],
): SessionLog {
  if (removed.length + added.length === 0) return log;
  const timers = log.timers.changed(removed.filter(isRunning), added.filter(isRunning));
  const records = added.filter(isFinished);
  // Records arrive a few at a time, and a total of ten years then has no times to parse.
  for (const record of records) timesOf(record);
  return {
    running: timers.all.at(-1) ?? null,
    timers,
    finished: log.finished.changed(removed.filter(isFinished), records),
  };
}
