import { Fragment, memo, useMemo, type ReactNode } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { AfterTheRest } from '@/components/frame/AfterTheRest';
import { MINUTE, type Span } from '@/core/time';
import { spanOfPeriod, type DateRange } from '@/domain/period';
import type { Category, FinishedSession } from '@/domain/rows';
import { recordPart, recordsIn } from '@/domain/statistics/recordsDuring';
import { sumOfTotals } from '@/domain/statistics/totals';
import { trendOf } from '@/domain/statistics/trend';
import type { SpanData } from '@/domain/userData';
import { useLocalClock } from '@/hooks/useClock';
import { t } from '@/i18n/strings';
import { useFills } from '../charts/useFills';
import { DayChart } from '../day/DayChart';
import type { ChangeRange } from '../range/useRangeParams';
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
  readonly onChange: ChangeRange;
}

interface RecordDetailsProps {
  readonly records: readonly FinishedSession[];
  readonly span: Span;
  /** A single day has no chart of the week's hours, and so no colour for one. */
  readonly fill?: string;
}

function RecordDetails({ records, span, fill }: RecordDetailsProps): ReactNode {
  const parts = useMemo(() => records.map((record) => recordPart(record, span)), [records, span]);
  return (
    <>
      {fill ? <WhenChart parts={parts} fill={fill} /> : null}
      <NoteTotals parts={parts} />
      <RecordRows parts={parts} />
    </>
  );
}

export const CategoryReport = memo(function CategoryReport({
  data,
  category,
  range,
  onChange,
}: CategoryReportProps): ReactNode {
  const { zone } = useLocalClock();
  const trend = useMemo(() => trendOf(data, range, zone), [data, range, zone]);
  const totals = useMemo(() => sumOfTotals(trend.bars), [trend]);
  const span = useMemo(() => spanOfPeriod(range, zone), [range, zone]);
  const records = useMemo(() => recordsIn(data.sessions, span), [data, span]);
  const fillOf = useFills(totals.byCategory);
  const [total] = totals.byCategory;
  if (!total) return <EmptyState text={t('statistics.empty')} />;

  const { first, last } = range;
  return (
    <Fragment key={first + last}>
      <CategoryFigures data={data} range={range} total={total} recordCount={records.length} />
      {first === last ? (
        <DayChart data={data} day={first} fillOf={fillOf} />
      ) : (
        <TrendChart
          trend={trend}
          range={range}
          totals={totals}
          fillOf={fillOf}
          categoryId={category.id}
          onChange={onChange}
          marksPlan={total.plannedMs > 0}
          weeklyTargetMs={
            category.weeklyTarget ? category.weeklyTarget.minutes * MINUTE : undefined
          }
        />
      )}
      <AfterTheRest>
        <RecordDetails
          records={records}
          span={span}
          fill={first === last ? undefined : fillOf(category.id)}
        />
      </AfterTheRest>
    </Fragment>
  );
});
