import { router } from 'expo-router';
import { daysAround } from '@/domain/partialData';
import { remindedItem, sessionPlanFor } from '@/domain/plan/startFromPlan';
import { isDone } from '@/domain/plan/verdicts';
import { t } from '@/i18n/strings';
import { runningSession } from '@/state/actions/timerActions';
import type { App } from '@/state/app';
import { withDataDuring } from '@/state/loadData';
import { showToast } from '@/state/toastStore';
import { actFromOutside } from './timerFlow';

/** Shows the card of the item that is due. While a timer runs, only Plan has one. */
export const openDueItem = (app: App): void => router.navigate(runningSession(app) ? '/plan' : '/');

/** A press can be reported twice, or come after the item was begun on another device. */
export const startFromReminder = (app: App, planItemId: string): Promise<unknown> =>
  withDataDuring(app, daysAround(app.now()), (data) => {
    const reminded = remindedItem(data, planItemId, app.now());
    if (!reminded) return showToast({ text: t('reminders.itemGone') });
    const isRunning = data.sessions.running?.sourcePlanItemId === planItemId;
    if (isDone(reminded.verdict) && !isRunning)
      return showToast({ text: t('reminders.itemBegun') });
    return actFromOutside(app, { type: 'start', plan: sessionPlanFor(reminded.item) });
  });
