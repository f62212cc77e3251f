import type { Instant } from '@/core/time';
import type { RunningSession } from '@/domain/rows';
import {
  discardedSession,
  endedAt,
  extendedSession,
  startedSession,
  type EndedSession,
  type SessionPlan,
} from '@/domain/sessions/session';
import type { App } from './app';
import { commit } from './commit';

export const runningSession = (app: App): RunningSession | null =>
  app.data.getState().sessions.running;

/** Null if a session runs already, so that a double tap starts one. */
export function startSession(app: App, plan: SessionPlan): RunningSession | null {
  if (runningSession(app)) return null;
  const [session] = commit(app, [startedSession(plan, app.newId(), app.now())]);
  return session;
}

/** Ends the running session, now unless told otherwise. Null if none runs. */
export function stopSession(app: App, end?: Instant): EndedSession | null {
  const running = runningSession(app);
  if (!running) return null;
  const [ended] = commit(app, [endedAt(running, end ?? app.now())], 'stop');
  return ended;
}

export function extendSession(app: App): void {
  const running = runningSession(app);
  if (running) commit(app, [extendedSession(running)], 'extend');
}

export function discardSession(app: App): void {
  const running = runningSession(app);
  if (running) commit(app, [discardedSession(running, app.now())], 'discard');
}
