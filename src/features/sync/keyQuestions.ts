import { t } from '@/i18n/strings';
import { ask } from '@/state/questionStore';
import type { KeyOutcome } from '@/state/sync/heldKey';
import { showToast } from '@/state/toastStore';

/** Each of these gives up a key, which cannot be undone. */
export const askBefore = (step: 'replace' | 'newKey' | 'fresh' | 'erase'): Promise<boolean> =>
  ask({
    icon: step === 'erase' ? 'trash-outline' : 'key-outline',
    title: t(`sync.${step}.title`),
    text: t(`sync.${step}.text`),
    yes: t(`sync.${step}.confirm`),
    no: t('common.cancel'),
    isDestructive: step === 'erase' || step === 'fresh',
  });

export function tellIfLocked(outcome: KeyOutcome): void {
  if (!outcome.ok) showToast({ text: t('sync.keyLocked') });
}
