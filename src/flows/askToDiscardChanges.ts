import { t } from '@/i18n/strings';
import { ask } from '@/state/questionStore';

export const askToDiscardChanges = (): Promise<boolean> =>
  ask({
    icon: 'create-outline',
    title: t('unsaved.title'),
    text: t('unsaved.text'),
    yes: t('unsaved.discard'),
    no: t('unsaved.keep'),
    isDestructive: true,
  });
