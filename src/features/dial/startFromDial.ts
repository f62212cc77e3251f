import { router } from 'expo-router';
import type { Slot } from '@/domain/limits';
import type { SessionPlan } from '@/domain/sessions/session';
import { t } from '@/i18n/strings';
import type { App } from '@/state/app';
import { startSession } from '@/state/timerActions';
import { hideToast, showToast } from '@/state/toastStore';

export function startFromDial(app: App, plan: SessionPlan): void {
  if (!startSession(app, plan)) return;
  app.hints.setState(({ lastLengthMin }) => ({
    lastLengthMin: { ...lastLengthMin, [plan.categoryId]: plan.durationMin },
  }));
  app.services.playHaptic('success');
  hideToast();
}

export const openSlot = (slot: Slot): void =>
  router.navigate({ pathname: '/categories', params: { slot } });

export const explainEmptyRing = (slot: Slot): void =>
  showToast({
    text: t('dial.emptyRing'),
    action: { label: t('dial.assign'), run: () => openSlot(slot) },
  });
