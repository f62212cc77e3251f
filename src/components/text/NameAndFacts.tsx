import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import { isPhrase, type Words } from '@/i18n/phrase';
import { Text, type TextProps } from './Text';

interface NameAndFactsProps extends Omit<TextProps, 'children' | 'style'> {
  readonly name: string;
  readonly facts: Words;
}

const afterDot = (facts: Words): Words =>
  isPhrase(facts) ? { shown: ` · ${facts.shown}`, spoken: ` · ${facts.spoken}` } : ` · ${facts}`;

/** One line such as "Study · 45 m left". A long name is cut, never the facts. */
export function NameAndFacts({ name, facts, ...text }: NameAndFactsProps): ReactNode {
  const { tw } = useTheme();
  return (
    <View style={tw`max-w-full shrink flex-row`}>
      <Text numberOfLines={1} style={tw`shrink`} {...text}>
        {name}
      </Text>
      <Text style={tw`shrink-0`} {...text}>
        {afterDot(facts)}
      </Text>
    </View>
  );
}
