import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import { DurationText } from './DurationText';
import { Text, type TextProps } from './Text';

interface NameAndFactsProps extends Omit<TextProps, 'children' | 'style'> {
  readonly name: string;
  readonly facts: string;
}

/** One line such as "Study · 45 m left". A long name is cut, never the facts. */
export function NameAndFacts({ name, facts, ...text }: NameAndFactsProps): ReactNode {
  const { tw } = useTheme();
  return (
    <View style={tw`max-w-full shrink flex-row`}>
      <Text numberOfLines={1} style={tw`shrink`} {...text}>
        {name}
      </Text>
      <DurationText style={tw`shrink-0`} {...text}>{` · ${facts}`}</DurationText>
    </View>
  );
}
