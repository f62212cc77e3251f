import type { RunningSession } from '@/domain/rows';
import type { EndedSession, SessionPlan } from '@/domain/sessions/session';
import { runningSession, sendToTimer } from '@/state/actions/timerActions';
import type { App } from '@/state/app';

// The timer's events for whichever session runs, with every question answered.

const about = (app: App) => ({ sessionId: runningSession(app)?.id ?? '' });

/** The row as it is stored, or null if a session runs already. */
export function startSession(app: App, plan: SessionPlan) {
  const outcome = sendToTimer(app, { type: 'start', plan });
  if (outcome.type !== 'changed' || !outcome.running) return null;
  return app.archive.get(outcome.running) as RunningSession;
}

/** The row as it is stored, or null if no session runs. */
export function stopSession(app: App, end = app.now()) {
  const outcome = sendToTimer(app, { type: 'stop', ...about(app), end });
  if (outcome.type !== 'changed' || !outcome.ended) return null;
  return app.archive.get(outcome.ended) as EndedSession;
}

export const extendSession = (app: App) => sendToTimer(app, { type: 'extend', ...about(app) });

export const discardSession = (app: App) =>
  sendToTimer(app, { type: 'discard', ...about(app), isConfirmed: true });
