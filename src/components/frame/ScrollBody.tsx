import type { ReactNode, Ref } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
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

export function ScrollBody({
  covered,
  contentContainerStyle,
  ...props
}: ScrollBodyProps): ReactNode {
  const { tw } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const hasToast = useStore(toastStore, ({ message }) => covered !== undefined && message !== null);
  const hidden = covered === undefined ? bottom : covered + (hasToast ? TOAST_ROOM : 0);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={tw`flex-1`}
      contentContainerStyle={[tw`px-4`, { paddingBottom: hidden + 16 }, contentContainerStyle]}
      {...props}
    />
  );
}
