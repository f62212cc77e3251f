import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { memo, useCallback, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useData } from '@/hooks/useData';
import { DOCK, setDockOfferHeight, useHasRoomForPill } from '@/hooks/useDockHeight';
import { useIsTyping } from '@/hooks/useIsTyping';
import { useTheme } from '@/hooks/useTheme';
import { ShiftOffer } from '../offers/ShiftOffer';
import { TabBar } from './TabBar';
import { TimerPill } from './TimerPill';

type Navigate = BottomTabBarProps['navigation']['navigate'];

/**
 * react-native-screens 4.26 ends a tab's freeze with a timer, and a tab that is left before that
 * stays on top of the others (its issue 4518). So a switch queues behind the waiting timers.
 */
function useTabSwitch(navigate: Navigate): (route: string) => void {
  const waiting = useRef<ReturnType<typeof setTimeout>>(undefined);
  return useCallback(
    (route) => {
      clearTimeout(waiting.current);
      // Merged, so that a tab keeps its parameters, such as the week that Statistics showed.
      waiting.current = setTimeout(() => navigate(route, undefined, { merge: true }));
    },
    [navigate],
  );
}

interface DockProps {
  readonly current: string | undefined;
  readonly navigate: Navigate;
}

/** The floating tab bar, with the running timer and any offer to move the plan above it. */
export const Dock = memo(function Dock({ current, navigate }: DockProps): ReactNode {
  const { tw } = useTheme();
  const isOnDial = current === 'index';
  const running = useData(({ sessions }) => (isOnDial ? null : sessions.running));
  const hasRoomForPill = useHasRoomForPill();
  const gapBelow = useSafeAreaInsets().bottom + DOCK.margin;
  const switchTab = useTabSwitch(navigate);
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
      {running && hasRoomForPill && <TimerPill session={running} />}
      <View>
        {!isOnDial && <ShiftOffer isTight onHeight={setDockOfferHeight} style={tw`bg-page py-2`} />}
        <TabBar current={current} onChoose={switchTab} />
      </View>
    </View>
  );
});
