import { memo, type ReactNode } from 'react';
import { EmptyState } from '@/components/EmptyState';
import type { Day } from '@/core/days';
import { periodAround, spanOfPeriod, type PeriodUnit } from '@/domain/period';
import { totalsDuring } from '@/domain/statistics/totals';
import type { UserData } from '@/domain/userData';
import { useLocalClock } from '@/hooks/useClock';
import { useFirstWeekday } from '@/hooks/useData';
import { t } from '@/i18n/strings';
import { CategoryBars } from './CategoryBars';
import { PlanReviewCard } from './PlanReviewCard';
import { RibbonCard } from './ribbon/RibbonCard';
import { TotalTiles } from './TotalTiles';

interface RangeReportProps {
  readonly data: UserData;
  readonly unit: PeriodUnit;
  readonly date: Day;
}

/** Everything that depends on the chosen range. */
export const RangeReport = memo(function RangeReport({
  data,
  unit,
  date,
}: RangeReportProps): ReactNode {
  const { zone } = useLocalClock();
  const firstWeekday = useFirstWeekday();
  const totals = totalsDuring(data, spanOfPeriod(periodAround(date, unit, firstWeekday), zone));
  const hasRecords = totals.actualMs > 0;
  return (
    <>
      {hasRecords ? <TotalTiles total={totals} /> : <EmptyState text={t('statistics.empty')} />}
      <RibbonCard data={data} unit={unit} date={date} />
      {hasRecords && <CategoryBars totals={totals.byCategory} categories={data.categories} />}
      <PlanReviewCard data={data} week={periodAround(date, 'week', firstWeekday)} />
    </>
  );
});
