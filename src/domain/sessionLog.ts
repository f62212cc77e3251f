import { fromIso, type IsoTime } from '@/core/time';
import type { FinishedSession, RunningSession, Session } from './rows';
import { endedAt, type EndedSession } from './session';
import { Timeline, type Placing } from './timeline';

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

const PLACING: Placing<Session> = {
  start: (session) => session.actualStart,
  earliest: (session) => earlier(session.actualStart, session.plannedStart),
  latest: (session) => later(session.plannedEnd, session.actualEnd),
};

const isRunning = (session: Session): session is RunningSession => session.state === 'running';
const isFinished = (session: Session): session is FinishedSession => session.state === 'finished';

/** A running session ends at the first later start of any running or finished one. */
function settle(stored: SessionLog['stored']): SessionLog {
  const settled = stored.running.all.map((session, index, all) => {
    const nextRecord = stored.finished.firstStartingAfter(
      later(session.actualStart, session.latestKnownStart),
    );
    const laterStarts = [all[index + 1], nextRecord].flatMap((next) => next?.actualStart ?? []);
    return laterStarts.length > 0
      ? endedAt(session, fromIso(laterStarts.reduce(earlier)))
      : session;
  });
  return {
    running: settled.find(isRunning) ?? null,
    finished: stored.finished.changed([], settled.filter(isFinished)),
    repairs: settled.filter((session) => session.state !== 'running'),
    stored,
  };
}

export const EMPTY_SESSION_LOG = settle({
  running: new Timeline<RunningSession>(PLACING),
  finished: new Timeline<FinishedSession>(PLACING),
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
