import { useSegments } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { DOCK, useDockHeight } from '@/hooks/useDockHeight';
import { useTheme } from '@/hooks/useTheme';
import { toastStore } from '@/state/toastStore';
import { Toast } from './Toast';

/** Holds the toast above the tab bar or a form's buttons, and below the timer's Stop. */
export function ToastOutlet(): ReactNode {
  const { tw } = useTheme();
  const message = useStore(toastStore, (state) => state.message);
  const [screen, tab]: string[] = useSegments();
  const dockHeight = useDockHeight({ hasPill: screen === '(tabs)' && tab !== undefined });
  const homeBar = useSafeAreaInsets().bottom;
  const bottom = (screen === 'timer' ? homeBar : dockHeight) + DOCK.gap;
  return (
    <View role="status" pointerEvents="box-none" style={[tw`column absolute px-3`, { bottom }]}>
      {message && <Toast message={message} />}
    </View>
  );
}
