import type { ReactNode } from 'react';
import { RowGroup } from '@/components/RowGroup';
import type { CategoryTotal } from '@/domain/statistics/totals';
import type { TrendBar } from '@/domain/statistics/trend';
import { useToday } from '@/hooks/useClock';
import { useData } from '@/hooks/useData';
import { periodTitle } from '@/i18n/dates';
import { lengthPhrase } from '@/i18n/durations';
import type { Words } from '@/i18n/phrase';
import { dotted, t } from '@/i18n/strings';
import { categoryLook } from '@/theme/categoryLook';
import { LengthRow } from '../LengthRow';
import { plannedWords } from '../wording';

/** The rest are one tap away, in the row's own range. */
const MOST_NAMED = 3;

interface TrendListProps {
  readonly bars: readonly TrendBar[];
  readonly namesCategories: boolean;
  readonly onOpen: (bar: TrendBar) => void;
}

export function TrendList({ bars, namesCategories, onOpen }: TrendListProps): ReactNode {
  const today = useToday();
  const catalog = useData(({ categories }) => categories);
  const named = ({ categoryId, actualMs }: CategoryTotal): Words =>
    t('common.labelled', {
      label: categoryLook(catalog, categoryId).name,
      value: lengthPhrase(actualMs),
    });

  function detailOf(bar: TrendBar): Words | false {
    if (!namesCategories) return plannedWords(bar);
    const count = bar.byCategory.length - MOST_NAMED;
    return dotted(
      ...bar.byCategory.slice(0, MOST_NAMED).map(named),
      count > 0 && t('trend.more', { count }),
    );
  }

  return (
    <RowGroup>
      {bars
        .filter(({ actualMs }) => actualMs > 0)
        .map((bar) => (
          <LengthRow
            key={bar.start}
            title={periodTitle(bar.period, today)}
            detail={detailOf(bar)}
            lengthMs={bar.actualMs}
            onPress={() => onOpen(bar)}
          />
        ))}
    </RowGroup>
  );
}
