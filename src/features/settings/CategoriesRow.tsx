import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ListRow } from '@/components/ListRow';
import type { Catalog } from '@/domain/categories/catalog';
import { useData } from '@/hooks/useData';
import { t } from '@/i18n/strings';

function catalogSummary({ all, active }: Catalog): string {
  const count = Object.keys(active).length;
  const more = all.filter(({ archived }) => !archived).length - count;
  const onDial =
    count > 0 ? t('settings.categories.onDial', { count }) : t('settings.categories.none');
  return more > 0 ? t('settings.categories.more', { onDial, count: more }) : onDial;
}

export function CategoriesRow(): ReactNode {
  const catalog = useData(({ categories }) => categories);
  return (
    <ListRow
      icon="color-palette-outline"
      title={t('common.categories')}
      detail={catalogSummary(catalog)}
      onPress={() => router.navigate('/categories')}
    />
  );
}
