import { router, useLocalSearchParams } from 'expo-router';
import { isDay, type Day } from '@/core/days';
import { PERIOD_UNITS, type PeriodUnit } from '@/domain/period';

interface ChosenRange {
  readonly unit: PeriodUnit;
  readonly date: Day;
}

/** The range that the route names. What it lacks or gets wrong falls back to this week. */
export function useChosenRange(today: Day): ChosenRange {
  const { range, date } = useLocalSearchParams();
  return {
    unit: PERIOD_UNITS.find((unit) => unit === range) ?? 'week',
    date: isDay(date) ? date : today,
  };
}

export const chooseUnit = (range: PeriodUnit): void => router.setParams({ range });

export const chooseDate = (date: Day): void => router.setParams({ date });

/** Names no date, so that the range moves on at midnight. */
export const followToday = (): void => router.setParams({ date: undefined });
