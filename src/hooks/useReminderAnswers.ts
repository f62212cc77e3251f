import { useEffect } from 'react';
import { openTimer } from '@/flows/navigation';
import { actFromOutside } from '@/flows/timerFlow';
import type { ReminderAnswer } from '@/services/reminderScheduler';
import type { App } from '@/state/app';
import { runningSession } from '@/state/timerActions';
import { useApp } from './useApp';

function actOn(app: App, { action, sessionId, plannedEnd }: ReminderAnswer): void {
  if (sessionId && (action === 'stop' || action === 'extend'))
    void actFromOutside(app, { type: action, sessionId, plannedEnd });
  else if (runningSession(app)) openTimer();
}

/** Acts on a tapped notification or one of its buttons, also when that launched the app. */
export function useReminderAnswers(): void {
  const app = useApp();
  useEffect(() => app.services.reminders.onAnswer((answer) => actOn(app, answer)), [app]);
}
