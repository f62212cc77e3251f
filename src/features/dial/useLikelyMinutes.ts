import { useMemo } from 'react';
import type { SessionPlan } from '@/domain/sessions/session';
import { likelyMinutes, usualPace } from '@/domain/statistics/habits';
import { useData } from '@/hooks/useData';
import { useAllData } from '@/hooks/useDataDuring';

/** How long this plan usually takes, where that is worth saying. */
export function useLikelyMinutes({ categoryId, durationMin }: SessionPlan): number | null {
  const finished = useAllData(({ sessions }) => sessions.finished);
  const categories = useData((data) => data.categories);
  const pace = useMemo(
    () => (finished ? usualPace(finished.all, categories, categoryId) : null),
    [finished, categories, categoryId],
  );
  return likelyMinutes(durationMin, pace);
}
