import { memo, type ReactNode } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { Loading } from '@/components/Loading';
import type { Day } from '@/core/days';
import { enclosing } from '@/core/time';
import { periodAround, spanOfPeriod, type PeriodUnit } from '@/domain/period';
import { totalsDuring } from '@/domain/statistics/totals';
import { useLocalClock } from '@/hooks/useClock';
import { useFirstWeekday } from '@/hooks/useData';
import { useDataDuring } from '@/hooks/useDataDuring';
import { t } from '@/i18n/strings';
import { CategoryBars } from './CategoryBars';
import { PlanReviewCard } from './PlanReviewCard';
import { RibbonCard } from './ribbon/RibbonCard';
import { TotalTiles } from './TotalTiles';

interface RangeReportProps {
  readonly unit: PeriodUnit;
  readonly date: Day;
}

/** Everything that depends on the chosen range. */
export const RangeReport = memo(function RangeReport({ unit, date }: RangeReportProps): ReactNode {
  const { zone } = useLocalClock();
  const firstWeekday = useFirstWeekday();
  const range = spanOfPeriod(periodAround(date, unit, firstWeekday), zone);
  const week = periodAround(date, 'week', firstWeekday);
  const data = useDataDuring(enclosing(range, spanOfPeriod(week, zone)), (whole) => whole);
  if (!data) return <Loading />;

  const totals = totalsDuring(data, range);
  const hasRecords = totals.actualMs > 0;
  return (
    <>
      {hasRecords ? <TotalTiles total={totals} /> : <EmptyState text={t('statistics.empty')} />}
      <RibbonCard data={data} unit={unit} date={date} />
      {hasRecords && <CategoryBars totals={totals.byCategory} categories={data.categories} />}
      <PlanReviewCard data={data} week={week} />
    </>
  );
});
