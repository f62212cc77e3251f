import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { LinkButton } from '@/components/controls/LinkButton';
import { t } from '@/i18n/strings';

export function FirstLaunchImport(): ReactNode {
  return (
    <LinkButton
      isHalf
      icon="folder-open-outline"
      label={t('import.firstLaunch')}
      onPress={() => router.navigate('/settings/export')}
    />
  );
}
