import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useData } from '@/hooks/useData';
import { DOCK } from '@/hooks/useDockHeight';
import { useIsTyping } from '@/hooks/useIsTyping';
import { useTheme } from '@/hooks/useTheme';
import { TabBar } from './TabBar';
import { TimerPill } from './TimerPill';

/** The floating tab bar, with the running timer above it. */
export function Dock({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { tw } = useTheme();
  const running = useData(({ sessions }) => sessions.running);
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
      <TabBar current={current} onChoose={navigation.navigate} />
    </View>
  );
}
