import { remembering, rememberingLast } from '@/core/remembering';
import type { Catalog } from '@/domain/categories/catalog';
import type { FinishedSession } from '@/domain/rows';
import type { SessionPlan } from '@/domain/sessions/session';
import { likelyMinutes, usualPace } from '@/domain/statistics/habits';
import { useAllData } from '@/hooks/useDataDuring';

/** A new category's pace takes a look at every record, and a drag can cross its ring many times. */
const pacesIn = rememberingLast((records: readonly FinishedSession[], categories: Catalog) =>
  remembering((categoryId: string) => usualPace(records, categories, categoryId)),
);

/** How long this plan usually takes, where that is worth saying. */
export function useLikelyMinutes({ categoryId, durationMin }: SessionPlan): number | null {
  const pace = useAllData(({ sessions, categories }) =>
    pacesIn(sessions.finished.all, categories)(categoryId),
  );
  return likelyMinutes(durationMin, pace ?? null);
}
