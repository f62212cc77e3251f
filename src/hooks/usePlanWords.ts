import { shortened } from '@/core/text';
import { MINUTE } from '@/core/time';
import type { SessionPlan } from '@/domain/sessions/session';
import type { Phrase } from '@/i18n/phrase';
import { t } from '@/i18n/strings';
import { useCategoryLook } from './useData';

/** A longer name would push the length off a button. */
const NAME_ROOM = 12;

/** Words that name a category and a length, such as "Start Rest 5 m". Only speech has all the name. */
export function usePlanWords(
  key: 'then.plan' | 'then.named' | 'then.start',
  plan: SessionPlan | null | undefined,
): Phrase | null {
  const { name } = useCategoryLook(plan?.categoryId ?? '');
  if (!plan) return null;
  const duration = plan.durationMin * MINUTE;
  return {
    shown: t(key, { name: shortened(name, NAME_ROOM), duration }).shown,
    spoken: t(key, { name, duration }).spoken,
  };
}
