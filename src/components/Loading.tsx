import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import { t } from '@/i18n/strings';

/** Stands in for something whose records are still being read. */
export function Loading(): ReactNode {
  const { tw, colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={colors.action}
      style={tw`grow py-12`}
    />
  );
}
