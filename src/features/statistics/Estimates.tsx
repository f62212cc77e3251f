import { memo, type ReactNode } from 'react';
import { GroupLabel } from '@/components/GroupLabel';
import { RowGroup } from '@/components/RowGroup';
import { recentWeeks, weeklyErrors } from '@/domain/statistics/estimates';
import { useLocalClock, useToday } from '@/hooks/useClock';
import { useFirstWeekday } from '@/hooks/useData';
import { t } from '@/i18n/strings';
import { ErrorChart } from './ErrorChart';
import { useShownData } from './leftOut/useLeftOut';

/** How good the latest estimates were, whatever range is chosen. Absent until there are any. */
export const Estimates = memo(function Estimates(): ReactNode {
  const { zone } = useLocalClock();
  const today = useToday();
  const data = useShownData(recentWeeks(today, useFirstWeekday()));
  const weeks = data ? weeklyErrors(data, today, zone) : [];
  if (!weeks.some(({ sessionCount }) => sessionCount > 0)) return null;
  return (
    <>
      <GroupLabel title={t('estimates.title')} />
      <RowGroup>
        <ErrorChart weeks={weeks} today={today} />
      </RowGroup>
    </>
  );
});
