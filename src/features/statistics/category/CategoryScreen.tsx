import { router, useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { BackButton } from '@/components/controls/BackButton';
import { Button } from '@/components/controls/Button';
import { IconButton } from '@/components/controls/IconButton';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/frame/Screen';
import { ScrollBody } from '@/components/frame/ScrollBody';
import { Loading } from '@/components/Loading';
import { spanOfPeriod, wholeWeeksOver } from '@/domain/period';
import type { Category } from '@/domain/rows';
import { onlyCategory } from '@/domain/statistics/narrowed';
import { shareCsv } from '@/flows/shareCsv';
import { useApp } from '@/hooks/useApp';
import { useLocalClock } from '@/hooks/useClock';
import { useData, useFirstWeekday } from '@/hooks/useData';
import { useDataDuring } from '@/hooks/useDataDuring';
import { t } from '@/i18n/strings';
import { RangePicker } from '../range/RangePicker';
import { useChosenRange } from '../range/useChosenRange';
import { CategoryReport } from './CategoryReport';

function CategoryPage({ category }: { readonly category: Category }): ReactNode {
  const app = useApp();
  const chosen = useChosenRange(category.id);
  const { range, isLoading, onChange } = chosen;
  const weeks = spanOfPeriod(wholeWeeksOver(range, useFirstWeekday()), useLocalClock().zone);
  const whole = useDataDuring(weeks, (data) => data);
  const data = useMemo(() => whole && onlyCategory(whole, category.id), [whole, category.id]);

  const share = (
    <IconButton
      icon="share-outline"
      label={t('export.share')}
      disabled={isLoading}
      onPress={() => void shareCsv(app, range, category.id)}
    />
  );
  return (
    <Screen title={category.name} leading={<BackButton />} actions={share}>
      <ScrollBody>
        <RangePicker {...chosen} />
        {data && !isLoading ? (
          <CategoryReport data={data} category={category} range={range} onChange={onChange} />
        ) : (
          <Loading />
        )}
      </ScrollBody>
    </Screen>
  );
}

/** The page of the category that the route names, or of the one that it was merged into. */
export function CategoryScreen(): ReactNode {
  const { id } = useLocalSearchParams();
  const category = useData(({ categories }) => categories.byId.get(String(id)));
  if (category && !category.removed) return <CategoryPage category={category} />;
  return (
    <Screen title={t('common.category')} leading={<BackButton />}>
      <EmptyState text={t('categoryPage.missing')}>
        <Button
          kind="tinted"
          label={t('categoryPage.toStatistics')}
          onPress={() => router.dismissTo('/statistics')}
        />
      </EmptyState>
    </Screen>
  );
}
