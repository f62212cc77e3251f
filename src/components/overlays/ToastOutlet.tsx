import { useSegments } from 'expo-router';
import { useDeferredValue, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useIsIdle } from '@/hooks/useData';
import { DOCK, useDockHeight } from '@/hooks/useDockHeight';
import { useIsLowScreen } from '@/hooks/useScreenSize';
import { useTheme } from '@/hooks/useTheme';
import { toastStore } from '@/state/toastStore';
import { HEADER_HEIGHT } from '../frame/ScreenHeader';
import { Toast } from './Toast';

/**
 * Holds the toast above the tab bar or a form's buttons. The Dial tab has its card or the timer's
 * buttons there, so its toast lies over the dial's caption or the top of the timer's face. On a low
 * screen it would reach the rings from there, and lies over the header.
 */
export function ToastOutlet(): ReactNode {
  const { tw } = useTheme();
  const message = useStore(toastStore, (state) => state.message);
  // What the toast tells of is drawn first. It goes at once, so that its action runs only once.
  const isDue = useDeferredValue(message !== null);
  const [screen, tab]: string[] = useSegments();
  const dockHeight = useDockHeight({ hasPill: screen === '(tabs)' && tab !== undefined });
  const { top: notch, bottom: homeBar } = useSafeAreaInsets();
  const isIdle = useIsIdle();
  const isOnDial = screen === '(tabs)' && tab === undefined;
  const overDial = useIsLowScreen() ? 0 : HEADER_HEIGHT;
  const top = notch + (isIdle ? overDial : HEADER_HEIGHT + DOCK.pill + DOCK.gap / 2);
  const bottom = (screen === 'timer' ? homeBar : dockHeight) + DOCK.gap;
  return (
    <View
      role="status"
      pointerEvents="box-none"
      style={[tw`column absolute px-3`, isOnDial ? { top } : { bottom }]}
    >
      {isDue && message && <Toast message={message} />}
    </View>
  );
}
