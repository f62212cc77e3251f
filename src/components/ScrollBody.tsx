import type { ReactNode } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '@/hooks/useTheme';

interface ScrollBodyProps extends ScrollViewProps {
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
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={tw`flex-1`}
      contentContainerStyle={[
        tw`px-4`,
        { paddingBottom: (covered ?? bottom) + 16 },
        contentContainerStyle,
      ]}
      {...props}
    />
  );
}
