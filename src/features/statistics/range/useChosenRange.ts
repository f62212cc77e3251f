import { router, useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';
import { isDay, type Day } from '@/core/days';
import type { DateRange, PeriodUnit } from '@/domain/period';
import { firstRecordedDay } from '@/domain/statistics/firstRecordedDay';
import { useLocalClock, useToday } from '@/hooks/useClock';
import { useData, useFirstWeekday } from '@/hooks/useData';
import { askedRange } from './askedRange';

export interface ChosenRange {
  readonly range: DateRange;
  /** The day that a change of unit keeps, and whose week the ribbon shows. */
  readonly date: Day;
  /** All time has no first day until every record is loaded. */
  readonly isLoading: boolean;
}

/** The range that the route names. A category's All begins with its own first record. */
export function useChosenRange(categoryId?: string): ChosenRange {
  const params = useLocalSearchParams();
  const today = useToday();
  const { zone } = useLocalClock();
  const asked = askedRange(params, today, useFirstWeekday());
  const first = useData(({ all }) => {
    if (asked !== 'all') return asked.first;
    const day = (all && firstRecordedDay(all, zone, categoryId)) ?? today;
    return all && (day < today ? day : today);
  });
  const { unit, last } = asked === 'all' ? { unit: asked, last: today } : asked;
  const date = isDay(params.date) ? params.date : today;
  return useMemo(
    () => ({ range: { unit, first: first ?? last, last }, date, isLoading: !first }),
    [unit, first, last, date],
  );
}

const NO_DATES = { from: undefined, to: undefined };

export const chooseUnit = (range: PeriodUnit | 'all'): void =>
  router.setParams({ range, ...NO_DATES });

export const chooseDate = (date: Day): void => router.setParams({ date });

export const chooseRange = ({ unit, first, last }: DateRange): void =>
  router.setParams({
    range: unit,
    ...(unit === 'custom' ? { from: first, to: last } : { date: first, ...NO_DATES }),
  });

/** Names no date, so that the range moves on at midnight. */
export const followToday = (): void => router.setParams({ date: undefined });

/** Opens a category's page at the range that this screen shows. */
export function useOpenCategory(): (id: string) => void {
  const params = useLocalSearchParams();
  return (id) => router.navigate({ pathname: '/category/[id]', params: { ...params, id } });
}
