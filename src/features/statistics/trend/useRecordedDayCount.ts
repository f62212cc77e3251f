import { dayCountOf, type Days } from '@/domain/period';
import { firstRecordedDay } from '@/domain/statistics/firstRecordedDay';
import { useLocalClock, useToday } from '@/hooks/useClock';
import { useAllData } from '@/hooks/useDataDuring';

/**
 * The days that an average is taken over: those of the range from the first record up to today.
 * A first month of sleep is 7 h a day, also when the whole year is shown.
 */
export function useRecordedDayCount({ first, last }: Days, categoryId?: string): number {
  const { zone } = useLocalClock();
  const today = useToday();
  const since = useAllData((all) => firstRecordedDay(all, zone, categoryId) ?? null) ?? first;
  const recorded = { first: since > first ? since : first, last: today < last ? today : last };
  return Math.max(1, dayCountOf(recorded));
}
