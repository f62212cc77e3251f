import { useMemo } from 'react';
import { keptTimeOf } from '@/domain/plan/keptTime';
import { planEndOf, type Habits, type PlanEnd } from '@/domain/plan/planEnd';
import { comingItems } from '@/domain/plan/restOfDay';
import { isInSeries } from '@/domain/plan/seriesIndex';
import { usualPaces } from '@/domain/statistics/habits';
import { useLocalClock, useThisMinute } from '@/hooks/useClock';
import { useData } from '@/hooks/useData';
import { useAllData } from '@/hooks/useDataDuring';
import { useDataNow } from '@/hooks/useDataNow';

const UNKNOWN: Habits = { paceOf: () => undefined, keptTimeOf: () => null };

/** When today's plan ends. What is likely waits for the older records, which the habits come from. */
export function usePlanEnd(): PlanEnd | null {
  const items = useDataNow(comingItems);
  const all = useAllData((data) => data);
  const finished = all?.sessions.finished;
  const categories = useData((data) => data.categories);
  const now = useThisMinute();
  const { zone } = useLocalClock();

  const paces = useMemo(() => {
    const wanted = (items ?? []).flatMap(({ categoryId }) => categories.byId.get(categoryId) ?? []);
    return finished && usualPaces(finished.all, categories, wanted);
  }, [items, finished, categories]);

  const habits: Habits | undefined = all && {
    paceOf({ categoryId }) {
      const category = categories.byId.get(categoryId);
      return category && paces?.get(category);
    },
    keptTimeOf: (item) => (isInSeries(item) ? keptTimeOf(item, all, now, zone) : null),
  };
  const planEnd = planEndOf(items ?? [], habits ?? UNKNOWN, now, zone);
  return planEnd && !habits ? { ...planEnd, likelyEnd: null } : planEnd;
}
