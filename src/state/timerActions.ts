import type { Instant } from '@/core/time';
import type { RunningSession } from '@/domain/rows';
import {
  discardedSession,
  extendedSession,
  startedSession,
  stoppedSession,
  type EndedSession,
  type SessionPlan,
} from '@/domain/sessions/session';
import { knownUntil } from '@/domain/sessions/sessionLog';
import type { App } from './app';
import { commit } from './commit';

export const runningSession = (app: App): RunningSession | null =>
  app.data.getState().sessions.running;

/** Null if a session runs already, so that a double tap starts one. */
export function startSession(app: App, plan: SessionPlan): RunningSession | null {
  const { sessions } = app.data.getState();
  if (sessions.running) return null;
  const moment = app.moment();
  const session = startedSession(plan, moment, knownUntil(sessions, moment.now));
  commit(app, [session]);
  return session;
}

/** Ends the running session, now unless told otherwise. Null if none runs. */
export function stopSession(app: App, end?: Instant): EndedSession | null {
  const running = runningSession(app);
  if (!running) return null;
  const moment = app.moment();
  const ended = stoppedSession(running, end ?? moment.now, moment);
  commit(app, [ended]);
  return ended;
}

export function extendSession(app: App): void {
  const running = runningSession(app);
  if (running) commit(app, [extendedSession(running, app.moment())]);
}

export function discardSession(app: App): void {
  const running = runningSession(app);
  if (running) commit(app, [discardedSession(running, app.moment())]);
}
