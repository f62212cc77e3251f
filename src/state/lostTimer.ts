import { wasOvertaken } from '@/domain/merge/settleTimers';
import type { RunningSession } from '@/domain/rows';
import type { EndedSession } from '@/domain/sessions/session';
import type { App } from './app';

/** Takes the timer that showed before rows were merged in. */
export function noteIfLost({ data, archive, hints, now }: App, shown: RunningSession | null): void {
  const { running, timers } = data.getState().sessions;
  if (!shown || running?.id === shown.id) return;
  if (timers.all.some(({ id }) => id === shown.id) || wasOvertaken(archive.get(shown)))
    hints.setState({ lostTimerId: shown.id, timerLostAt: now() });
}

/** The timer that this device showed until a later one ended it, while the user has yet to hear. */
export function lostTimer({ archive, hints }: App): EndedSession | undefined {
  const id = hints.getState().lostTimerId;
  const row = id === undefined ? undefined : archive.get({ kind: 'session', id });
  return wasOvertaken(row) ? row : undefined;
}

export const dismissLostTimer = (app: App): void => app.hints.setState({ lostTimerId: undefined });
