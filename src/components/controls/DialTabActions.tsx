import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { t } from '@/i18n/strings';
import { IconButton } from './IconButton';
import { SettingsButton } from './SettingsButton';

/** The buttons in the Dial tab's header, whether or not a timer runs. */
export const DialTabActions = memo(function DialTabActions(): ReactNode {
  return (
    <>
      <IconButton
        icon="color-palette-outline"
        label={t('common.categories')}
        onPress={() => router.navigate('/categories')}
      />
      <SettingsButton />
    </>
  );
});
