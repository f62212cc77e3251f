import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import { Text } from '../text/Text';

export const HEADER_HEIGHT = 60;

export interface ScreenHeaderProps {
  readonly title: string;
  /** Icon buttons, before and after the title. */
  readonly leading?: ReactNode;
  readonly actions?: ReactNode;
}

export function ScreenHeader({ title, leading, actions }: ScreenHeaderProps): ReactNode {
  const { tw } = useTheme();
  return (
    <View style={tw`flex-row items-center gap-2 px-4 pb-1 pt-3`}>
      {leading}
      <Text
        variant="title"
        role="heading"
        isTight
        numberOfLines={1}
        adjustsFontSizeToFit
        style={tw`flex-1`}
      >
        {title}
      </Text>
      {actions}
    </View>
  );
}
