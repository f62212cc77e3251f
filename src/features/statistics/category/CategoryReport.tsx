import { Fragment, memo, useMemo, type ReactNode } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { MINUTE } from '@/core/time';
import { spanOfPeriod, type DateRange } from '@/domain/period';
import type { Category } from '@/domain/rows';
import { recordsDuring, recordsIn } from '@/domain/statistics/recordsDuring';
import { sumOfTotals } from '@/domain/statistics/totals';
import { trendOf } from '@/domain/statistics/trend';
import type { SpanData } from '@/domain/userData';
import { useLocalClock } from '@/hooks/useClock';
import { t } from '@/i18n/strings';
import { BelowTheFold } from '../BelowTheFold';
import { useFills } from '../charts/useFills';
import { DayChart } from '../day/DayChart';
import { TrendChart } from '../trend/TrendChart';
import { CategoryFigures } from './CategoryFigures';
import { NoteTotals } from './NoteTotals';
import { RecordRows } from './RecordRows';
import { WhenChart } from './WhenChart';

interface CategoryReportProps {
  /** Of this category alone, in the whole weeks that the range touches. */
  readonly data: SpanData;
  readonly category: Category;
  readonly range: DateRange;
}

interface RecordDetailsProps extends Omit<CategoryReportProps, 'category'> {
  readonly fill: string;
}

function RecordDetails({ data, range, fill }: RecordDetailsProps): ReactNode {
  const { zone } = useLocalClock();
  const parts = useMemo(
    () => recordsDuring(data.sessions, spanOfPeriod(range, zone)),
    [data, range, zone],
  );
  return (
    <>
      {range.first !== range.last && <WhenChart parts={parts} fill={fill} />}
      <NoteTotals parts={parts} />
      <RecordRows parts={parts} />
    </>
  );
}

export const CategoryReport = memo(function CategoryReport({
  data,
  category,
  range,
}: CategoryReportProps): ReactNode {
  const { zone } = useLocalClock();
  const trend = useMemo(() => trendOf(data, range, zone), [data, range, zone]);
  const totals = useMemo(() => sumOfTotals(trend.bars), [trend]);
  const recordCount = useMemo(
    () => recordsIn(data.sessions, spanOfPeriod(range, zone)).length,
    [data, range, zone],
  );
  const fillOf = useFills(totals.byCategory);
  const [total] = totals.byCategory;
  if (!total) return <EmptyState text={t('statistics.empty')} />;

  const { first, last } = range;
  return (
    <Fragment key={first + last}>
      <CategoryFigures data={data} range={range} total={total} recordCount={recordCount} />
      {first === last ? (
        <DayChart data={data} day={first} fillOf={fillOf} />
      ) : (
        <TrendChart
          trend={trend}
          range={range}
          totals={totals}
          fillOf={fillOf}
          categoryId={category.id}
          marksPlan={total.plannedMs > 0}
          weeklyTargetMs={
            category.weeklyTarget ? category.weeklyTarget.minutes * MINUTE : undefined
          }
        />
      )}
      <BelowTheFold>
        <RecordDetails data={data} range={range} fill={fillOf(category.id)} />
      </BelowTheFold>
    </Fragment>
  );
});
