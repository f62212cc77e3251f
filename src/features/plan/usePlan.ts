import { useShallow } from 'zustand/react/shallow';
import { spanOfDays } from '@/core/calendar';
import type { Day } from '@/core/days';
import { isStarted } from '@/domain/plan/planKeeping';
import { planItemsDuring } from '@/domain/plan/planTimeline';
import type { Records } from '@/domain/records';
import type { PlanItem } from '@/domain/rows';
import { useLocalClock } from '@/hooks/useClock';
import { useRecords } from '@/hooks/useRecords';

/** The items on a day, and those of them that were started. Other days' changes render nothing. */
export function useDayPlan(day: Day): { items: PlanItem[]; started: PlanItem[] } {
  const span = spanOfDays(day, 1, useLocalClock().zone);
  const items = useRecords(useShallow(({ plan }: Records) => planItemsDuring(plan, span)));
  const started = useRecords(
    useShallow((records: Records) => items.filter((item) => isStarted(item, records))),
  );
  return { items, started };
}

export function useIsWeekEmpty(monday: Day): boolean {
  const span = spanOfDays(monday, 7, useLocalClock().zone);
  return useRecords(({ plan }) => planItemsDuring(plan, span).length === 0);
}
