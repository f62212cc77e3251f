import { fromIso } from '@/core/time';
import type { Cause } from '@/domain/merge/stampChange';
import type { FinishedSession, RunningSession } from '@/domain/rows';
import { outcomeOf, type SessionEvent, type SessionOutcome } from '@/domain/sessions/sessionEvents';
import type { App } from '../app';
import { commit } from '../commit';
import { clockWatchOf } from '../following/watchClock';
import { endOvertakenTimers } from '../reconcile';

const CAUSES: Record<SessionEvent['type'], Cause> = {
  start: 'hand',
  extend: 'extend',
  stop: 'stop',
  switch: 'stop',
  next: 'stop',
  discard: 'discard',
};

export const runningSession = (app: App): RunningSession | null =>
  app.data.getState().sessions.running;

function recordBefore(app: App, { actualStart }: RunningSession): FinishedSession | undefined {
  const end = fromIso(actualStart);
  const justBefore = { start: end - 1, end };
  const records = app.data.getState().during(justBefore)?.sessions.finished.within(justBefore);
  return records?.find(({ actualEnd }) => actualEnd === actualStart);
}

/** Commits what the event changes, as one change. Screens use `actOnTimer`, which also asks. */
export function sendToTimer(app: App, event: SessionEvent): SessionOutcome {
  const session = runningSession(app);
  const outcome = outcomeOf(session, event, {
    now: app.now(),
    newId: app.newId,
    wasClockSetBack: session !== null && clockWatchOf(app, session).setBackMs > 0,
    previous: session ? recordBefore(app, session) : undefined,
  });
  if (outcome.type === 'changed') {
    // Halfway through a pull two timers can run, and stopping the later would show the earlier.
    endOvertakenTimers(app);
    const rows = [outcome.running, outcome.ended].filter((row) => row !== undefined);
    commit(app, rows, CAUSES[event.type]);
    if (!app.hints.getState().hasSwept) app.hints.setState({ hasSwept: true });
  }
  return outcome;
}
