import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { t } from '@/i18n/strings';
import { IconButton } from './IconButton';

export const SettingsButton = memo(function SettingsButton(): ReactNode {
  return (
    <IconButton
      icon="settings-outline"
      label={t('common.settings')}
      onPress={() => router.navigate('/settings')}
    />
  );
});
