import type { SessionPlan } from '@/domain/sessions/session';
import type { Phrase } from '@/i18n/phrase';
import { planWords, type PlanKey } from '@/i18n/planWords';
import { useData } from './useData';

export function usePlanWords(key: PlanKey, plan: SessionPlan | null | undefined): Phrase | null {
  const categories = useData((data) => data.categories);
  return plan ? planWords(key, plan, categories) : null;
}
