import { useDeferredValue, type ReactNode } from 'react';
import { View } from 'react-native';
import { useIsIdle } from '@/hooks/useData';
import { useTheme } from '@/hooks/useTheme';

/**
 * Keeps the Dial mounted while a timer runs, so that Stop has little to draw. It turns transparent,
 * since on iOS a view can lose its gesture under `display: none`.
 */
export function UnderTimer({ children }: { readonly children: ReactNode }): ReactNode {
  const { tw } = useTheme();
  const isIdle = useIsIdle();
  // A launch with a running timer draws the timer first.
  const isPastFirstFrame = useDeferredValue(true, isIdle);
  return (
    <View
      aria-hidden={!isIdle}
      pointerEvents={isIdle ? 'auto' : 'none'}
      collapsable={false}
      style={tw.style('absolute inset-0', !isIdle && 'opacity-0')}
    >
      {(isIdle || isPastFirstFrame) && children}
    </View>
  );
}

/** For a part of the Dial that follows the records or the clock, and so would work unseen. */
export const WhileIdle = ({ children }: { readonly children: ReactNode }): ReactNode =>
  useIsIdle() && children;
