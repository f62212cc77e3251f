import { useDeferredValue, type ReactNode, type Ref } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useTheme } from '@/hooks/useTheme';
import { toastStore } from '@/state/toastStore';

const TOAST_ROOM = 64;

interface ScrollBodyProps extends ScrollViewProps {
  readonly ref?: Ref<ScrollView>;
  /** What floats over the bottom edge: `useDockHeight()` on a tab, else the home bar. */
  readonly covered?: number;
}

/** Lets the last line be scrolled clear of a toast. */
function ToastRoom(): ReactNode {
  const hasToast = useStore(toastStore, ({ message }) => message !== null);
  return useDeferredValue(hasToast) && <View style={{ height: TOAST_ROOM }} />;
}

export function ScrollBody({
  covered,
  children,
  contentContainerStyle,
  ...props
}: ScrollBodyProps): ReactNode {
  const { tw } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const paddingBottom = (covered ?? bottom) + 16;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={tw`flex-1`}
      contentContainerStyle={[tw`px-4`, { paddingBottom }, contentContainerStyle]}
      {...props}
    >
      {children}
      {covered !== undefined && <ToastRoom />}
    </ScrollView>
  );
}
