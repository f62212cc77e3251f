import { useMemo } from 'react';
import type { SessionPlan } from '@/domain/sessions/session';
import { likelyMinutes, usualPace } from '@/domain/statistics/habits';
import { useData } from '@/hooks/useData';

/** How long this plan usually takes, where that is worth saying. */
export function useLikelyMinutes({ categoryId, durationMin }: SessionPlan): number | null {
  const finished = useData(({ sessions }) => sessions.finished);
  const categories = useData((data) => data.categories);
  const pace = useMemo(
    () => usualPace(finished.all, categories, categoryId),
    [finished, categories, categoryId],
  );
  return likelyMinutes(durationMin, pace);
}
