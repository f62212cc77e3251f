import { usePathname, useSegments } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { DOCK, useDockHeight } from '@/hooks/useDockHeight';
import { useTheme } from '@/hooks/useTheme';
import { toastStore } from '@/state/toastStore';
import { Toast } from './Toast';

/** Holds the toast clear of whatever floats at the bottom of the current screen. */
export function ToastOutlet(): ReactNode {
  const { tw } = useTheme();
  const message = useStore(toastStore, (state) => state.message);
  const dockHeight = useDockHeight({ hasPill: usePathname() !== '/' });
  const homeBar = useSafeAreaInsets().bottom;
  const bottom = (useSegments()[0] === '(tabs)' ? dockHeight : homeBar + DOCK.gap) + DOCK.gap;
  return (
    <View role="status" pointerEvents="box-none" style={[tw`column absolute px-3`, { bottom }]}>
      {message && <Toast message={message} />}
    </View>
  );
}
