import type { ReactNode } from 'react';
import { MINUTE } from '@/core/time';
import type { DateRange } from '@/domain/period';
import type { CategoryTotal } from '@/domain/statistics/totals';
import type { SpanData } from '@/domain/userData';
import { t } from '@/i18n/strings';
import type { FillOf } from '@/theme/categoryFills';
import { categoryLook } from '@/theme/categoryLook';
import { CategoryBar } from './CategoryBar';
import { GrowingList, useFirstFew } from './GrowingList';
import { LabelLink } from './LabelLink';
import { useRemarks } from './useRemarks';
import { useTargetStandings } from './useTargetStandings';

interface CategoryBarsProps {
  readonly data: SpanData;
  readonly range: DateRange;
  readonly totals: readonly CategoryTotal[];
  readonly fillOf: FillOf;
  readonly onOpen: (categoryId: string) => void;
  readonly onLeaveOut: () => void;
}

export function CategoryBars({
  data,
  range,
  totals,
  fillOf,
  onOpen,
  onLeaveOut,
}: CategoryBarsProps): ReactNode {
  const [shown, showMore] = useFirstFew(totals, 10);
  const remarkOn = useRemarks(range, shown);
  const standings = useTargetStandings(data, range);

  function targetMsOf({ categoryId }: CategoryTotal): number | undefined {
    const standing = range.unit === 'week' ? standings.get(categoryId) : undefined;
    return standing && standing.target.minutes * MINUTE;
  }
  const scaleMs = Math.max(
    ...totals.flatMap((total) => [total.actualMs, total.plannedMs, targetMsOf(total) ?? 0]),
  );

  return (
    <GrowingList
      title={t('statistics.byCategory')}
      trailing={totals.length > 1 && <LabelLink label={t('leftOut.open')} onPress={onLeaveOut} />}
      moreLabel={t('chart.moreCategories')}
      onMore={showMore}
    >
      {shown.map((total) => (
        <CategoryBar
          key={total.categoryId}
          category={categoryLook(data.categories, total.categoryId)}
          total={total}
          fill={fillOf(total.categoryId)}
          scaleMs={scaleMs}
          remark={remarkOn(total)}
          standing={standings.get(total.categoryId)}
          targetMs={targetMsOf(total)}
          onOpen={() => onOpen(total.categoryId)}
        />
      ))}
    </GrowingList>
  );
}
