import { useDeferredValue, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useTheme } from '@/hooks/useTheme';

/**
 * On iOS a view can lose its gesture under `display: none`. On Android a keyboard's Tab key would
 * reach a button that is only transparent.
 */
const HIDDEN = Platform.OS === 'android' ? 'hidden' : 'opacity-0';

interface KeptMountedProps {
  readonly isShown: boolean;
  readonly children: ReactNode;
}

/** A screen that shares its place with another, and has little to draw when its turn comes. */
export function KeptMounted({ isShown, children }: KeptMountedProps): ReactNode {
  const { tw } = useTheme();
  const isPastLaunch = useDeferredValue(true, isShown);
  return (
    <View
      aria-hidden={!isShown}
      pointerEvents={isShown ? 'auto' : 'none'}
      collapsable={false}
      style={tw.style('absolute inset-0', !isShown && HIDDEN)}
    >
      {(isShown || isPastLaunch) && children}
    </View>
  );
}
