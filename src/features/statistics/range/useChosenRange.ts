import { useMemo } from 'react';
import { isDay, type Day } from '@/core/days';
import { holdsDay, type DateRange } from '@/domain/period';
import { firstRecordedDay } from '@/domain/statistics/firstRecordedDay';
import { useLocalClock, useToday } from '@/hooks/useClock';
import { useData, useFirstWeekday } from '@/hooks/useData';
import { askedRange, type RangeParams } from './askedRange';
import { useRangeParams, type ChangeRange } from './useRangeParams';

export interface ChosenRange {
  readonly range: DateRange;
  /** The day that a change of unit keeps, and whose week the ribbon shows. */
  readonly date: Day;
  /** All time has no first day until every record is loaded. */
  readonly isLoading: boolean;
  readonly params: RangeParams;
  readonly onChange: ChangeRange;
}

/** The range that the route names. A category's All begins with its own first record. */
export function useChosenRange(categoryId?: string): ChosenRange {
  const [params, onChange] = useRangeParams();
  const today = useToday();
  const { zone } = useLocalClock();
  const asked = askedRange(params, today, useFirstWeekday());
  const first = useData(({ all }) => {
    if (asked !== 'all') return asked.first;
    const day = (all && firstRecordedDay(all, zone, categoryId)) ?? today;
    return all && (day < today ? day : today);
  });
  const { unit, last } = asked === 'all' ? { unit: asked, last: today } : asked;
  const isShown = (day: Day): boolean => asked === 'all' || holdsDay(asked, day);
  const date = [params.date, today].filter(isDay).find(isShown) ?? first ?? today;
  return useMemo(
    () => ({
      range: { unit, first: first ?? last, last },
      date,
      isLoading: !first,
      params,
      onChange,
    }),
    [unit, first, last, date, params, onChange],
  );
}
