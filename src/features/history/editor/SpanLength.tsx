import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Text } from '@/components/text/Text';
import { lengthOf, MINUTE, SECOND, type Span } from '@/core/time';
import { useLocalClock } from '@/hooks/useClock';
import { useTheme } from '@/hooks/useTheme';
import { durationText, lengthPhrase } from '@/i18n/durations';
import { shown, spoken, type Words } from '@/i18n/phrase';
import { dotted, t } from '@/i18n/strings';
import { spanText } from '@/i18n/times';

/** With less room, as with large text, each takes a line of its own. */
const NARROWEST = 110;

interface SpanLengthProps {
  readonly span: Span | null;
  readonly caption: Words;
}

/** A span's length as a figure, over its times. */
export function SpanLength({ span, caption }: SpanLengthProps): ReactNode {
  const { tw } = useTheme();
  const local = useLocalClock();
  const flexBasis = NARROWEST * useWindowDimensions().fontScale;
  const times = span && spanText(span, local);
  const duration = span ? lengthOf(span) : 0;
  // Without them, a record from 09:00:40 to 09:03:20 would be refused for no visible reason.
  const count = Math.floor((duration % MINUTE) / SECOND);
  const length =
    count > 0 ? t('record.spokenWithSeconds', { duration, count }) : lengthPhrase(duration);
  return (
    <View
      accessible
      role="group"
      aria-label={dotted(spoken(caption), span && length.spoken, times)}
      style={[tw`shrink grow`, { flexBasis }]}
    >
      <Text variant="small" weight="semibold">
        {shown(caption)}
      </Text>
      <Text variant="figure">
        {span ? durationText(duration) : '–'}
        {count > 0 && (
          <Text variant="row" color="soft">{` ${t('record.seconds', { seconds: count })}`}</Text>
        )}
      </Text>
      {/* A blank keeps the line, so that the fields below do not jump. */}
      <Text variant="small">{times ?? ' '}</Text>
    </View>
  );
}
