import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Text } from '@/components/text/Text';
import { lengthOf, type Span } from '@/core/time';
import type { FinishedSession } from '@/domain/rows';
import { previewedSpan, type PickedTimes, type StandingSpan } from '@/domain/sessions/pickedTimes';
import { plannedSpan } from '@/domain/sessions/session';
import { useApp } from '@/hooks/useApp';
import { useLocalClock } from '@/hooks/useClock';
import { useTheme } from '@/hooks/useTheme';
import { durationText, plannedCaption, spokenDuration } from '@/i18n/durations';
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
  return (
    <View
      accessible
      role="group"
      aria-label={dotted(spoken(caption), span && spokenDuration(lengthOf(span)), times)}
      style={tw`flex-1`}
    >
      <Text variant="small" weight="semibold">
        {shown(caption)}
      </Text>
      <Text variant="figure">{span ? durationText(lengthOf(span)) : '–'}</Text>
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
