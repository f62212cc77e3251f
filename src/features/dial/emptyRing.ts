import { router } from 'expo-router';
import type { Slot } from '@/domain/limits';
import { t } from '@/i18n/strings';
import { showToast } from '@/state/toastStore';

export const openSlot = (slot: Slot): void =>
  router.navigate({ pathname: '/categories', params: { slot } });

export const explainEmptyRing = (slot: Slot): void =>
  showToast({
    text: t('dial.emptyRing'),
    action: { label: t('dial.assign'), run: () => openSlot(slot) },
  });
