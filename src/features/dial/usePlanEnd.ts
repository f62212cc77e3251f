import { useMemo } from 'react';
import { planEndOf, type PlanEnd } from '@/domain/plan/planEnd';
import { comingItems } from '@/domain/plan/restOfDay';
import type { PlanItem } from '@/domain/rows';
import { usualPaces } from '@/domain/statistics/habits';
import { useLocalClock, useThisMinute } from '@/hooks/useClock';
import { useData } from '@/hooks/useData';
import { useAllData } from '@/hooks/useDataDuring';
import { useDataNow } from '@/hooks/useDataNow';

/** When today's plan ends. What is likely waits for the older records, which the paces come from. */
export function usePlanEnd(): PlanEnd | null {
  const items = useDataNow(comingItems);
  const finished = useAllData(({ sessions }) => sessions.finished);
  const categories = useData((data) => data.categories);
  const paces = useMemo(() => {
    const wanted = (items ?? []).flatMap(({ categoryId }) => categories.byId.get(categoryId) ?? []);
    return finished && usualPaces(finished.all, categories, wanted);
  }, [items, finished, categories]);

  function paceOf({ categoryId }: PlanItem): number | undefined {
    const category = categories.byId.get(categoryId);
    return category && paces?.get(category);
  }

  const planEnd = planEndOf(items ?? [], paceOf, useThisMinute(), useLocalClock().zone);
  return planEnd && !paces ? { ...planEnd, likelyEnd: null } : planEnd;
}
