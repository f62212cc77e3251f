import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Touchable, type TouchableProps } from '@/components/controls/Touchable';
import { Text } from '@/components/text/Text';
import { useTheme } from '@/hooks/useTheme';
import type { Phrase } from '@/i18n/phrase';
import { dotted } from '@/i18n/strings';

/** At this size, what leads a row is centred under the records' badges. */
export const LEADING_SIZE = 20;

interface BriefRowProps extends Omit<TouchableProps, 'children'> {
  readonly leading: ReactNode;
  readonly text: string;
  readonly length: Phrase;
}

/** One line of small print among a day's records. */
export function BriefRow({ leading, text, length, style, ...props }: BriefRowProps): ReactNode {
  const { tw } = useTheme();
  return (
    <Touchable
      aria-label={dotted(text, length.spoken)}
      style={[tw`min-h-11 flex-row items-center gap-4 py-1.5 pl-4.5 pr-3.5`, style]}
      {...props}
    >
      {leading}
      <View style={tw`flex-1 flex-row flex-wrap justify-between gap-x-3`}>
        <Text variant="small" style={tw`shrink`}>
          {text}
        </Text>
        <Text variant="small" style={tw`shrink`}>
          {length.shown}
        </Text>
      </View>
    </Touchable>
  );
}
