import { useEffect } from 'react';
import { isLengthKnown } from '@/domain/sessions/session';
import { openTimer } from '@/flows/navigation';
import { stopAndTell } from '@/flows/stopAndTell';
import type { ReminderAnswer } from '@/services/reminderScheduler';
import type { App } from '@/state/app';
import { extendSession, runningSession } from '@/state/timerActions';
import { useApp } from './useApp';

function actOn(app: App, { action, sessionId, plannedEnd }: ReminderAnswer): void {
  const running = runningSession(app);
  if (!running) return;
  if (sessionId === running.id) {
    // Only the timer's own Stop can ask for a length.
    if (action === 'stop' && isLengthKnown(running, app.now())) return stopAndTell(app);
    if (action === 'extend' && plannedEnd === running.plannedEnd) extendSession(app);
  }
  openTimer();
}

/** Acts on a tapped notification or one of its buttons, also when that launched the app. */
export function useReminderAnswers(): void {
  const app = useApp();
  useEffect(() => app.services.reminders.onAnswer((answer) => actOn(app, answer)), [app]);
}
