import { useDeferredValue, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/hooks/useTheme';

interface KeptMountedProps {
  readonly isShown: boolean;
  readonly children: ReactNode;
}

/**
 * A screen that shares its place with another, and has little to draw when its turn comes. Until
 * then it is transparent, since on iOS a view can lose its gesture under `display: none`.
 */
export function KeptMounted({ isShown, children }: KeptMountedProps): ReactNode {
  const { tw } = useTheme();
  const isPastLaunch = useDeferredValue(true, isShown);
  return (
    <View
      aria-hidden={!isShown}
      pointerEvents={isShown ? 'auto' : 'none'}
      collapsable={false}
      style={tw.style('absolute inset-0', !isShown && 'opacity-0')}
    >
      {(isShown || isPastLaunch) && children}
    </View>
  );
}
