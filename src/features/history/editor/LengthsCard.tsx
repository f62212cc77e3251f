import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Text } from '@/components/text/Text';
import { lengthOf, MINUTE, SECOND, type Span } from '@/core/time';
import type { FinishedSession } from '@/domain/rows';
import { previewedSpan, type PickedTimes, type StandingSpan } from '@/domain/sessions/pickedTimes';
import { plannedSpan } from '@/domain/sessions/session';
import { useApp } from '@/hooks/useApp';
import { useLocalClock } from '@/hooks/useClock';
import { useTheme } from '@/hooks/useTheme';
import { durationText, lengthPhrase, plannedCaption } from '@/i18n/durations';
import { shown, spoken, type Words } from '@/i18n/phrase';
import { dotted, t } from '@/i18n/strings';
import { spanText } from '@/i18n/times';
import { surroundingsIn } from '@/state/recordActions';

interface LengthProps {
  readonly span: Span | null;
  readonly caption: Words;
}

function Length({ span, caption }: LengthProps): ReactNode {
  const { tw } = useTheme();
  const local = useLocalClock();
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
      style={tw`flex-1`}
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

interface LengthsCardProps {
  readonly standing: StandingSpan;
  readonly picked: PickedTimes;
  /** Left out while it is being added. */
  readonly record?: FinishedSession;
}

/** The length that the fields add up to, beside the plan, which no edit changes. */
export function LengthsCard({ standing, picked, record }: LengthsCardProps): ReactNode {
  const { tw } = useTheme();
  const actual = previewedSpan(standing, picked, surroundingsIn(useApp()));
  const plan = record && !record.unplanned ? plannedSpan(record) : null;
  const planCaption = record && plan ? plannedCaption(record) : t('record.notPlanned');

  return (
    <Card style={tw`flex-row gap-3 py-3`}>
      <Length span={actual} caption={t('record.actual')} />
      <Length span={plan} caption={planCaption} />
    </Card>
  );
}
