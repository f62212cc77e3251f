import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Touchable } from '@/components/controls/Touchable';
import { Text } from '@/components/text/Text';
import { lengthOf, type Span } from '@/core/time';
import { useLocalClock } from '@/hooks/useClock';
import { useTheme } from '@/hooks/useTheme';
import { durationText, spokenDuration } from '@/i18n/durations';
import { spokenList } from '@/i18n/strings';
import { timeRangeText } from '@/i18n/times';
import type { ColorName } from '@/theme/palette';

export interface SpanRowProps {
  readonly title: string;
  readonly color?: ColorName;
  /** Within one day. */
  readonly span: Span;
  readonly leading: ReactNode;
  readonly onPress?: () => void;
}

export function SpanRow({ title, color, span, leading, onPress }: SpanRowProps): ReactNode {
  const { tw } = useTheme();
  const local = useLocalClock();
  const times = timeRangeText(span, local);
  const row = {
    'aria-label': spokenList(title, times, spokenDuration(lengthOf(span))),
    style: tw`min-h-14 flex-row items-center gap-3 px-4 py-2`,
    children: (
      <>
        {leading}
        <View style={tw`flex-1`}>
          <Text variant="row" color={color}>
            {title}
          </Text>
          <Text variant="small">{times}</Text>
        </View>
        <Text variant="small">{durationText(lengthOf(span))}</Text>
      </>
    ),
  };
  return onPress ? (
    <Touchable onPress={onPress} {...row} />
  ) : (
    <View accessible role="group" {...row} />
  );
}
