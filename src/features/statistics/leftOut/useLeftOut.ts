import { useMemo } from 'react';
import { useStore } from 'zustand';
import { spanOfPeriod, type Days } from '@/domain/period';
import { withoutCategories } from '@/domain/statistics/narrowed';
import type { SpanData } from '@/domain/userData';
import { useApp } from '@/hooks/useApp';
import { useLocalClock } from '@/hooks/useClock';
import { useDataDuring } from '@/hooks/useDataDuring';

export const useLeftOutIds = (): readonly string[] =>
  useStore(useApp().hints, ({ leftOutIds }) => leftOutIds);

/** These days' data, without the categories that are left out. Undefined while it is loading. */
export function useShownData(days: Days): SpanData | undefined {
  const ids = useLeftOutIds();
  const data = useDataDuring(spanOfPeriod(days, useLocalClock().zone), (whole) => whole);
  return useMemo(() => data && withoutCategories(data, ids), [data, ids]);
}
