import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Touchable } from '@/components/controls/Touchable';
import { Text } from '@/components/text/Text';
import { useTheme } from '@/hooks/useTheme';
import { durationText, spokenDuration } from '@/i18n/durations';
import { shown, type Words } from '@/i18n/phrase';
import { spokenList } from '@/i18n/strings';
import type { ColorName } from '@/theme/palette';

/** With less room for the words, as with large text, the length goes under them. */
const NARROWEST_WORDS = 95;

export interface LengthRowProps {
  readonly title: string;
  readonly color?: ColorName;
  readonly detail?: Words | false;
  readonly lengthMs: number;
  readonly leading?: ReactNode;
  readonly onPress?: () => void;
}

/** A row of a list that ends in a length of time. */
export function LengthRow({
  title,
  color,
  detail,
  lengthMs,
  leading,
  onPress,
}: LengthRowProps): ReactNode {
  const { tw } = useTheme();
  const flexBasis = NARROWEST_WORDS * useWindowDimensions().fontScale;
  const row = {
    'aria-label': spokenList(title, detail, spokenDuration(lengthMs)),
    style: tw`min-h-13 flex-row flex-wrap content-center items-center justify-end gap-x-3 px-4 py-2`,
    children: (
      <>
        {leading}
        <View style={[tw`shrink grow`, { flexBasis }]}>
          <Text variant="row" color={color}>
            {title}
          </Text>
          {detail ? <Text variant="small">{shown(detail)}</Text> : null}
        </View>
        <Text variant="row">{durationText(lengthMs)}</Text>
      </>
    ),
  };
  return onPress ? (
    <Touchable onPress={onPress} {...row} />
  ) : (
    <View accessible role="group" {...row} />
  );
}
