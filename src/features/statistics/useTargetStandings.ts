import { useMemo } from 'react';
import type { Days } from '@/domain/period';
import { firstRecordedDay } from '@/domain/statistics/firstRecordedDay';
import { targetStandings, type TargetStanding } from '@/domain/statistics/targetStanding';
import type { SpanData } from '@/domain/userData';
import { useLocalClock, useToday } from '@/hooks/useClock';
import { useAllData } from '@/hooks/useDataDuring';

export function useTargetStandings(
  data: SpanData,
  range: Days,
): ReadonlyMap<string, TargetStanding> {
  const { zone } = useLocalClock();
  const today = useToday();
  const all = useAllData((whole) => whole);
  return useMemo(
    () => targetStandings(data, range, today, zone, (id) => all && firstRecordedDay(all, zone, id)),
    [data, range, today, zone, all],
  );
}
