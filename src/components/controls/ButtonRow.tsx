import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/hooks/useTheme';

/** Buttons side by side, which stack once their labels no longer fit. */
export function ButtonRow({ children }: { readonly children: ReactNode }): ReactNode {
  const { tw } = useTheme();
  return (
    <View style={tw`flex-row flex-wrap gap-2`}>
      {Children.map(
        children,
        (button) => button && <View style={tw`min-w-[45%] max-w-full grow`}>{button}</View>,
      )}
    </View>
  );
}
