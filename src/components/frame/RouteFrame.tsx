import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useStore } from 'zustand';
import { useApp } from '@/hooks/useApp';
import { useTheme } from '@/hooks/useTheme';
import { t } from '@/i18n/strings';

const NEED_ONLY_RECENT_ROWS = ['index', 'timer', 'history', 'plan'];

interface RouteFrameProps {
  readonly route: { readonly name: string };
  readonly children: ReactNode;
}

/** Wraps each route. One that needs all the records waits while a launch reads the older ones. */
export function RouteFrame({ route, children }: RouteFrameProps): ReactNode {
  const { tw, colors } = useTheme();
  const canShow = useStore(
    useApp().data,
    ({ all }) => all !== undefined || NEED_ONLY_RECENT_ROWS.includes(route.name),
  );
  if (canShow) return children;
  return (
    <ActivityIndicator aria-label={t('common.appName')} color={colors.action} style={tw`flex-1`} />
  );
}
