import { useMemo } from 'react';
import { likelyMinutes, usualPace } from '@/domain/habits';
import type { SessionPlan } from '@/domain/session';
import { useRecords } from '@/hooks/useRecords';

/** How long this plan usually takes, where that is worth saying. */
export function useLikelyMinutes({ categoryId, durationMin }: SessionPlan): number | null {
  const finished = useRecords(({ sessions }) => sessions.finished);
  const categories = useRecords((records) => records.categories);
  const pace = useMemo(
    () => usualPace(finished.all, categories, categoryId),
    [finished, categories, categoryId],
  );
  return likelyMinutes(durationMin, pace);
}
