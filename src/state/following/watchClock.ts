import type { Unsubscribe } from '@/core/together';
import type { RunningSession } from '@/domain/rows';
import { watchedClock, type ClockWatch } from '@/domain/sessions/clockWatch';
import type { App } from '../app';

/** Up to this instant, since a reminder's Stop can come before the next tick. */
export const clockWatchOf = (app: App, session: RunningSession): ClockWatch =>
  watchedClock(app.hints.getState().clockWatch, session.id, app.now());

/** Notes the time while a session runs, so that a clock set back cannot shorten it unnoticed. */
export function watchClock(app: App): Unsubscribe {
  function noteTime(): void {
    const { running } = app.data.getState().sessions;
    const clockWatch = running && clockWatchOf(app, running);
    if (clockWatch && clockWatch !== app.hints.getState().clockWatch)
      app.hints.setState({ clockWatch });
  }
  noteTime();
  return app.clock.subscribe(noteTime);
}
