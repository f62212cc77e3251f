import { useEffect } from 'react';
import { eventFor, type OutsideRequest } from '@/domain/outsideRequests';
import { openTimer } from '@/flows/navigation';
import { openDueItem, startFromReminder } from '@/flows/planFlow';
import { actFromOutside } from '@/flows/timerFlow';
import type { App } from '@/state/app';
import { useApp } from './useApp';

function actOn(app: App, request: OutsideRequest): void {
  const { categories, sessions } = app.data.getState();
  const { action, planItemId } = request;
  const event = eventFor(request, categories);
  if (event) void actFromOutside(app, event);
  else if (planItemId && action === 'startItem') void startFromReminder(app, planItemId);
  else if (planItemId) openDueItem(app);
  else if (sessions.running) openTimer();
}

/** Acts on a press on a notification, a widget or a quick action, also one that launched the app. */
export function useOutsideRequests(): void {
  const app = useApp();
  useEffect(() => app.services.reminders.onAnswer((request) => actOn(app, request)), [app]);
  useEffect(() => app.services.watchLinks?.((request) => actOn(app, request)), [app]);
}
