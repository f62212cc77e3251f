import { useShallow } from 'zustand/react/shallow';
import { spanOfDays } from '@/core/calendar';
import type { Day } from '@/core/days';
import { planItemsDuring } from '@/domain/plan/planTimeline';
import { isDone, planAsLived } from '@/domain/plan/verdicts';
import type { PlanItem } from '@/domain/rows';
import type { SpanData } from '@/domain/userData';
import { useLocalClock } from '@/hooks/useClock';
import { useDataDuring } from '@/hooks/useDataDuring';
import { useDataNow } from '@/hooks/useDataNow';

/** The items on a day, and those of them that were started. Other days' changes render nothing. */
export function useDayPlan(day: Day): { items: PlanItem[]; started: PlanItem[] } {
  const span = spanOfDays(day, 1, useLocalClock().zone);
  const items =
    useDataDuring(
      span,
      useShallow(({ plan }: SpanData) => planItemsDuring(plan, span)),
    ) ?? [];
  const started = useDataNow(
    (data, now) =>
      planAsLived(data, span, now).items.flatMap(({ item, verdict }) =>
        isDone(verdict) ? item : [],
      ),
    span,
  );
  return { items, started: started ?? [] };
}

/** Undefined while the week is loading. */
export function useIsWeekEmpty(firstDay: Day): boolean | undefined {
  const span = spanOfDays(firstDay, 7, useLocalClock().zone);
  return useDataDuring(span, ({ plan }) => planItemsDuring(plan, span).length === 0);
}
