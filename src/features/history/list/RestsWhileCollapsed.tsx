import { usePathname } from 'expo-router';
import { Suspense, use, useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/hooks/useTheme';

const NEVER = new Promise<never>(() => {});

function Rest(): ReactNode {
  return use(NEVER);
}

/**
 * Suspends a list, with its state kept, while it has no size, as under another screen in a browser.
 * Left to run, it would find that rows have no height, and mount every one to fill the view.
 */
export function RestsWhileCollapsed({ children }: { readonly children: ReactNode }): ReactNode {
  const { tw } = useTheme();
  const pathname = usePathname();
  const box = useRef<View>(null);
  const [isCollapsed, setIsCollapsed] = useState(false);
  const measure = (): void => setIsCollapsed(box.current?.offsetHeight === 0);

  // `onLayout` alone would tell the list first.
  useLayoutEffect(measure, [pathname]);

  return (
    <View ref={box} onLayout={measure} style={tw`flex-1`}>
      <Suspense>
        {isCollapsed && <Rest />}
        {children}
      </Suspense>
    </View>
  );
}
