import { memo, type ReactNode } from 'react';
import { EmptyState } from '@/components/EmptyState';
import type { Day } from '@/core/days';
import type { Records } from '@/domain/records';
import { periodAround, spanOfPeriod, type PeriodUnit } from '@/domain/statistics/period';
import { totalsDuring } from '@/domain/statistics/totals';
import { useLocalClock } from '@/hooks/useClock';
import { t } from '@/i18n/strings';
import { CategoryBars } from './CategoryBars';
import { PlanReviewCard } from './PlanReviewCard';
import { RibbonCard } from './ribbon/RibbonCard';
import { TotalTiles } from './TotalTiles';

interface RangeReportProps {
  readonly records: Records;
  readonly unit: PeriodUnit;
  readonly date: Day;
}

/** Everything that depends on the chosen range. */
export const RangeReport = memo(function RangeReport({
  records,
  unit,
  date,
}: RangeReportProps): ReactNode {
  const { zone } = useLocalClock();
  const totals = totalsDuring(records, spanOfPeriod(periodAround(date, unit), zone));
  const hasRecords = totals.actualMs > 0;
  return (
    <>
      {hasRecords ? <TotalTiles total={totals} /> : <EmptyState text={t('statistics.empty')} />}
      <RibbonCard records={records} unit={unit} date={date} />
      {hasRecords && <CategoryBars totals={totals.byCategory} categories={records.categories} />}
      <PlanReviewCard records={records} week={periodAround(date, 'week')} />
    </>
  );
});
