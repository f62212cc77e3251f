import { fromIso } from '@/core/time';
import type { PlanItem, RunningSession } from '@/domain/rows';
import { isLengthKnown, isLongEnough } from '@/domain/sessions/session';
import { t } from '@/i18n/strings';
import type { App } from '@/state/app';
import { ask } from '@/state/questionStore';
import { runningSession, startSession } from '@/state/timerActions';
import { hideToast, showToast } from '@/state/toastStore';
import { categoryLook } from '@/theme/categoryLook';
import { stopAndTell } from './stopAndTell';

function askToStop(app: App, running: RunningSession): Promise<boolean> {
  const { name } = categoryLook(app.data.getState().categories, running.categoryId);
  const now = app.now();
  return ask({
    icon: 'swap-horizontal',
    title: t('plan.switch.title', { name }),
    text: isLongEnough(running, now)
      ? t('plan.switch.recorded', { duration: now - fromIso(running.actualStart) }).spoken
      : t('plan.switch.tooShort'),
    yes: t('plan.switch.confirm'),
    no: t('timer.discard.keep'),
  });
}

/** Starts the item's session, after offering to stop a running one. True if the timer should open. */
export async function startFromPlan(app: App, item: PlanItem): Promise<boolean> {
  const running = runningSession(app);
  if (running?.sourcePlanItemId === item.id) return false;
  // Only the timer's own Stop can ask for a length.
  if (running && !isLengthKnown(running, app.now())) {
    showToast({ text: t('plan.switch.byHand') });
    return true;
  }
  if (running && !(await askToStop(app, running))) return false;
  // Sync can replace the running session while the question is open.
  if (runningSession(app)?.id !== running?.id) return startFromPlan(app, item);

  hideToast();
  stopAndTell(app);
  const { id, categoryId, durationMin } = item;
  startSession(app, { categoryId, durationMin, sourcePlanItemId: id });
  app.services.playHaptic('success');
  return true;
}
