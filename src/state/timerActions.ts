import { fromIso, type Instant } from '@/core/time';
import type { Cause } from '@/domain/merge/stampChange';
import type { FinishedSession, RunningSession } from '@/domain/rows';
import type { EndedSession, SessionPlan } from '@/domain/sessions/session';
import { outcomeOf, type SessionEvent, type SessionOutcome } from '@/domain/sessions/sessionEvents';
import type { App } from './app';
import { commit } from './commit';
import { clockWatchOf } from './watchClock';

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
    const rows = [outcome.running, outcome.ended].filter((row) => row !== undefined);
    commit(app, rows, CAUSES[event.type]);
    if (!app.hints.getState().hasSwept) app.hints.setState({ hasSwept: true });
  }
  return outcome;
}

export function startSession(app: App, plan: SessionPlan): RunningSession | null {
  const outcome = sendToTimer(app, { type: 'start', plan });
  if (outcome.type !== 'changed' || !outcome.running) return null;
  return app.archive.get(outcome.running) as RunningSession;
}

export function stopSession(app: App, end: Instant = app.now()): EndedSession | null {
  const session = runningSession(app);
  if (!session) return null;
  sendToTimer(app, { type: 'stop', sessionId: session.id, end });
  return app.archive.get(session) as EndedSession;
}

export function extendSession(app: App): void {
  sendToTimer(app, { type: 'extend', sessionId: runningSession(app)?.id ?? '' });
}

export function discardSession(app: App): void {
  sendToTimer(app, {
    type: 'discard',
    sessionId: runningSession(app)?.id ?? '',
    isConfirmed: true,
  });
}
