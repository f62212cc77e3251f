import { router, useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { Button } from '@/components/controls/Button';
import { CloseButton } from '@/components/controls/CloseButton';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/frame/Screen';
import { usualCategory } from '@/domain/categories/catalog';
import { suggestedSpan } from '@/domain/sessions/editing/suggestedSpan';
import { useData } from '@/hooks/useData';
import { useLoadedApp } from '@/hooks/useLoadedApp';
import { t } from '@/i18n/strings';
import { editContextOf } from '@/state/actions/recordActions';
import { RecordAdder } from './editor/RecordAdder';

export function AddRecordScreen(): ReactNode {
  const app = useLoadedApp();
  const { start, end, category: linked } = useLocalSearchParams();
  const span = useMemo(() => suggestedSpan({ start, end }, editContextOf(app)), [app, start, end]);
  const category = useData(
    ({ categories }) => categories.byId.get(String(linked)) ?? usualCategory(categories),
  );

  if (category) return <RecordAdder suggested={{ ...span, categoryId: category.id }} />;
  return (
    <Screen title={t('record.addTitle')} actions={<CloseButton />}>
      <EmptyState text={t('record.needsCategory')}>
        <Button
          kind="tinted"
          label={t('categories.add')}
          onPress={() => router.navigate('/categories?slot=1')}
        />
      </EmptyState>
    </Screen>
  );
}
