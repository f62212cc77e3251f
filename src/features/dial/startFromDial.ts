import { router } from 'expo-router';
import type { Slot } from '@/domain/limits';
import type { SessionPlan } from '@/domain/sessions/session';
import { actOnTimer } from '@/flows/timerFlow';
import { t } from '@/i18n/strings';
import type { App } from '@/state/app';
import { showToast } from '@/state/toastStore';

export function startFromDial(app: App, plan: SessionPlan): void {
  void actOnTimer(app, { type: 'start', plan });
  app.hints.setState(({ lastLengthMin }) => ({
    lastLengthMin: { ...lastLengthMin, [plan.categoryId]: plan.durationMin },
  }));
}

export const openSlot = (slot: Slot): void =>
  router.navigate({ pathname: '/categories', params: { slot } });

export const explainEmptyRing = (slot: Slot): void =>
  showToast({
    text: t('dial.emptyRing'),
    action: { label: t('dial.assign'), run: () => openSlot(slot) },
  });
