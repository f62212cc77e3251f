import { useMemo } from 'react';
import { useStore } from 'zustand';
import { spanOfDays } from '@/core/calendar';
import type { Day } from '@/core/days';
import { endingSeries } from '@/domain/plan/endingSeries';
import { onwardFrom, planItemsDuring } from '@/domain/plan/planTimeline';
import type { SeriesItem } from '@/domain/plan/seriesIndex';
import { withPlanRows } from '@/domain/plan/seriesPreview';
import { planAsLived, type PlanAsLived } from '@/domain/plan/verdicts';
import { useLocalClock, useThisMinute } from '@/hooks/useClock';
import { useDataDuring } from '@/hooks/useDataDuring';
import { previewStore } from './weekFirst';

const NOTHING: PlanAsLived = { items: [], sessions: [] };

/** Some days' items and what became of them, to the minute. Empty while they are loading. */
export function useDaysAsLived(first: Day, count: number): PlanAsLived {
  const { zone } = useLocalClock();
  const now = useThisMinute();
  const span = useMemo(() => spanOfDays(first, count, zone), [first, count, zone]);
  const data = useDataDuring(span, (loaded) => loaded);
  const { rows } = useStore(previewStore);
  return useMemo(
    () => (data ? planAsLived(withPlanRows(data, rows), span, now) : NOTHING),
    [data, rows, span, now],
  );
}

/** Undefined while the week is loading. */
export function useIsWeekEmpty(firstDay: Day): boolean | undefined {
  const span = spanOfDays(firstDay, 7, useLocalClock().zone);
  const { rows } = useStore(previewStore);
  return useDataDuring(
    span,
    (data) => planItemsDuring(withPlanRows(data, rows).plan, span).length === 0,
  );
}

/** None while the coming weeks are loading. */
export function useEndingSeries(): SeriesItem[] {
  const { zone } = useLocalClock();
  const now = useThisMinute();
  const data = useDataDuring(onwardFrom(now), (coming) => coming);
  return useMemo(() => (data ? endingSeries(data, now, zone) : []), [data, now, zone]);
}
