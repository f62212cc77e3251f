import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { DOCK } from '@/hooks/useDockHeight';
import { useIsTyping } from '@/hooks/useIsTyping';
import { useRecords } from '@/hooks/useRecords';
import { useTheme } from '@/hooks/useTheme';
import { t } from '@/i18n/strings';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../Icon';
import { Text } from '../text/Text';
import { TimerPill } from './TimerPill';

const TABS = [
  { route: 'index', label: t('tabs.dial'), icon: 'time' },
  { route: 'history', label: t('tabs.history'), icon: 'list' },
  { route: 'plan', label: t('tabs.plan'), icon: 'calendar' },
  { route: 'statistics', label: t('tabs.statistics'), icon: 'stats-chart' },
] as const;

/** The floating tab bar, with the running timer above it. */
export function Dock({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { tw } = useTheme();
  const running = useRecords(({ sessions }) => sessions.running);
  const current = state.routes[state.index]?.name;
  const gapBelow = insets.bottom + DOCK.margin;
  if (useIsTyping()) return null;

  return (
    <View
      role="navigation"
      pointerEvents="box-none"
      style={[
        tw`column absolute`,
        { bottom: 0, paddingBottom: gapBelow, paddingHorizontal: DOCK.margin, gap: DOCK.gap },
      ]}
    >
      {/* Hides the sliver of a list that would show under the bar. */}
      <View
        style={[tw`absolute inset-x-0 bottom-0 bg-page`, { height: gapBelow + DOCK.tabBar / 2 }]}
      />
      {running && current !== 'index' && <TimerPill session={running} />}
      <View
        role="tablist"
        style={[tw`outlined floating flex-row rounded-card p-1`, { height: DOCK.tabBar }]}
      >
        {TABS.map(({ route, label, icon }) => {
          const isCurrent = route === current;
          const color = isCurrent ? 'action' : 'soft';
          return (
            <Touchable
              key={route}
              role="tab"
              aria-label={label}
              aria-selected={isCurrent}
              haptic="tick"
              onPress={() => navigation.navigate(route)}
              style={tw.style(
                'flex-1 items-center justify-center gap-0.5 rounded-control',
                isCurrent && 'bg-action-tint',
              )}
            >
              <Icon name={isCurrent ? icon : `${icon}-outline`} size={22} color={color} />
              <Text variant="tiny" weight={isCurrent ? 'bold' : 'semibold'} color={color} isTight>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
