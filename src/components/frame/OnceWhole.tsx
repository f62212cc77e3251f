import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useStore } from 'zustand';
import { useApp } from '@/hooks/useApp';
import { useTheme } from '@/hooks/useTheme';
import { t } from '@/i18n/strings';

const NEED_ONLY_RECENT_ROWS = ['(tabs)', 'index', 'timer'];

interface OnceWholeProps {
  readonly route: { readonly name: string };
  readonly children: ReactNode;
}

/** Holds a screen back for the moment after a launch in which older records are still being read. */
export function OnceWhole({ route, children }: OnceWholeProps): ReactNode {
  const { tw, colors } = useTheme();
  const canShow = useStore(
    useApp().isWhole,
    (isWhole) => isWhole || NEED_ONLY_RECENT_ROWS.includes(route.name),
  );
  if (canShow) return children;
  return (
    <ActivityIndicator aria-label={t('common.appName')} color={colors.action} style={tw`flex-1`} />
  );
}
