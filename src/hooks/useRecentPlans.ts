import { useMemo } from 'react';
import { useStore } from 'zustand';
import { categoriesByRecentUse } from '@/domain/categories/recentUse';
import type { SessionPlan } from '@/domain/sessions/session';
import { useApp } from './useApp';
import { useAllData } from './useDataDuring';

const FIRST_LENGTH_MIN = 30;

/** This device's memory comes first, since the records lack a timer that was discarded. */
const useChosenLengths = (): Readonly<Record<string, number>> =>
  useStore(useApp().hints, (hints) => hints.lastLengthMin);

/** Every category in use with its last length, the last used first. Undefined while loading. */
export function useRecentPlans(): SessionPlan[] | undefined {
  const data = useAllData((all) => all);
  const chosen = useChosenLengths();
  return useMemo(
    () =>
      data &&
      categoriesByRecentUse(data.categories, data.sessions).map(({ category, lastLengthMin }) => ({
        categoryId: category.id,
        durationMin: chosen[category.id] ?? lastLengthMin ?? FIRST_LENGTH_MIN,
      })),
    [data, chosen],
  );
}

export function useLastLengthMin(categoryId: string): number {
  const recent = useRecentPlans()?.find((plan) => plan.categoryId === categoryId);
  return useChosenLengths()[categoryId] ?? recent?.durationMin ?? FIRST_LENGTH_MIN;
}
