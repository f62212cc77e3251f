import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { t } from '@/i18n/strings';
import { IconButton } from './IconButton';

export function CategoriesButton(): ReactNode {
  return (
    <IconButton
      icon="color-palette-outline"
      label={t('common.categories')}
      onPress={() => router.navigate('/categories')}
    />
  );
}
