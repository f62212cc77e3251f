import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import { Text } from './text/Text';

interface GroupLabelProps {
  readonly title: string;
  readonly leading?: ReactNode;
  readonly trailing?: ReactNode;
}

/** The small capitals above a card. */
export function GroupLabel({ title, leading, trailing }: GroupLabelProps): ReactNode {
  const { tw } = useTheme();
  return (
    <View
      style={tw.style(
        'flex-row items-center gap-2 px-1 pb-2 pt-5',
        Boolean(trailing) && 'flex-wrap justify-end',
      )}
    >
      {leading}
      <Text variant="label" role="heading" aria-level={2} style={tw`shrink grow`}>
        {title}
      </Text>
      {trailing}
    </View>
  );
}
