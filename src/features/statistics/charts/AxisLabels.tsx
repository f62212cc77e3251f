import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/text/Text';
import { useTheme } from '@/hooks/useTheme';

export interface AxisLabel {
  readonly text: string;
  /** Where its centre is, from 0 at the left to 1 at the right. */
  readonly at: number;
}

export function AxisLabels({ labels }: { readonly labels: readonly AxisLabel[] }): ReactNode {
  const { tw } = useTheme();
  return (
    <View aria-hidden style={tw`mt-1 h-4`}>
      {labels.map(({ text, at }) => (
        <Text
          key={at}
          variant="tiny"
          isTight
          style={[tw`absolute -ml-7 w-14 text-center`, { left: `${100 * at}%` }]}
        >
          {text}
        </Text>
      ))}
    </View>
  );
}
