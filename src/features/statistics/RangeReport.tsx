import { router } from 'expo-router';
import { memo, useMemo, type ReactNode } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { AfterTheRest } from '@/components/frame/AfterTheRest';
import { periodAround } from '@/domain/period';
import { sumOfTotals } from '@/domain/statistics/totals';
import { trendOf } from '@/domain/statistics/trend';
import type { SpanData } from '@/domain/userData';
import { useLocalClock } from '@/hooks/useClock';
import { t } from '@/i18n/strings';
import { CategoryBars } from './CategoryBars';
import { useFills } from './charts/useFills';
import { DayChart } from './day/DayChart';
import { PlanReviewCard } from './PlanReviewCard';
import type { ChosenRange } from './range/useChosenRange';
import { RibbonCard } from './ribbon/RibbonCard';
import { TotalTiles } from './TotalTiles';
import { TrendChart } from './trend/TrendChart';

interface RangeReportProps extends ChosenRange {
  /** Of the whole weeks that the range touches. */
  readonly data: SpanData;
  readonly onLeaveOut: () => void;
}

/** Everything that depends on the chosen range. Each kind of range leads with its own picture. */
export const RangeReport = memo(function RangeReport({
  data,
  range,
  date,
  params,
  onChange,
  onLeaveOut,
}: RangeReportProps): ReactNode {
  const { zone } = useLocalClock();
  const openCategory = (id: string): void =>
    router.navigate({ pathname: '/category/[id]', params: { ...params, id } });
  const trend = useMemo(() => trendOf(data, range, zone), [data, range, zone]);
  const totals = useMemo(() => sumOfTotals(trend.bars), [trend]);
  const fillOf = useFills(totals.byCategory);

  const { unit, first, last } = range;
  const hasRecords = totals.actualMs > 0;
  const hasWeek = unit === 'day' || unit === 'week' || unit === 'month';
  const ribbon = hasWeek && (
    <RibbonCard data={data} unit={unit} date={date} fillOf={fillOf} onChange={onChange} />
  );

  function leadingPicture(): ReactNode {
    if (first === last) return <DayChart key={first} data={data} day={first} fillOf={fillOf} />;
    if (unit === 'week') return ribbon;
    return (
      hasRecords && (
        <TrendChart
          key={first + last}
          trend={trend}
          range={range}
          totals={totals}
          onChange={onChange}
          fillOf={fillOf}
        />
      )
    );
  }

  return (
    <>
      {hasRecords ? <TotalTiles total={totals} /> : <EmptyState text={t('statistics.empty')} />}
      {leadingPicture()}
      <AfterTheRest>
        {hasRecords && (
          <CategoryBars
            data={data}
            range={range}
            totals={totals.byCategory}
            fillOf={fillOf}
            onOpen={openCategory}
            onLeaveOut={onLeaveOut}
          />
        )}
        {unit !== 'week' && ribbon}
        {hasWeek && (
          <PlanReviewCard
            data={data}
            week={periodAround(date, 'week', data.settings.firstWeekday)}
          />
        )}
      </AfterTheRest>
    </>
  );
});
