import { memo, type ReactNode } from 'react';
import { recentWeeks, weeklyErrors } from '@/domain/statistics/estimates';
import { useLocalClock, useToday } from '@/hooks/useClock';
import { useFirstWeekday } from '@/hooks/useData';
import { ErrorChart } from './ErrorChart';
import { useShownData } from './leftOut/useLeftOut';

/** How good the latest estimates were, whatever range is chosen. Absent until there are any. */
export const Estimates = memo(function Estimates(): ReactNode {
  const { zone } = useLocalClock();
  const today = useToday();
  const data = useShownData(recentWeeks(today, useFirstWeekday()));
  const weeks = data ? weeklyErrors(data, today, zone) : [];
  if (!weeks.some(({ sessionCount }) => sessionCount > 0)) return null;
  return <ErrorChart weeks={weeks} today={today} />;
});
