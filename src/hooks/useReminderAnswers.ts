import { useEffect } from 'react';
import { fromIso } from '@/core/time';
import type { ReminderAnswer } from '@/services/reminderScheduler';
import type { App } from '@/state/app';
import { extendSession, runningSession } from '@/state/timerActions';
import { openTimer } from './navigation';
import { stopAndTell } from './stopAndTell';
import { useApp } from './useApp';

function actOn(app: App, { action, sessionId, plannedEnd }: ReminderAnswer): void {
  const running = runningSession(app);
  if (!running) return;
  if (sessionId === running.id) {
    // After the clock was set back, only the timer's own Stop can ask for the length.
    const isLengthKnown = app.moment().now >= fromIso(running.actualStart);
    if (action === 'stop' && isLengthKnown) return stopAndTell(app);
    if (action === 'extend' && plannedEnd === running.plannedEnd) extendSession(app);
  }
  openTimer();
}

/** Acts on a tapped notification or one of its buttons, also when that launched the app. */
export function useReminderAnswers(): void {
  const app = useApp();
  useEffect(() => app.services.reminders.onAnswer((answer) => actOn(app, answer)), [app]);
}
