import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Text } from '@/components/text/Text';
import { lengthOf } from '@/core/time';
import type { RunningSession } from '@/domain/rows';
import { plannedSpan } from '@/domain/sessions/session';
import { useLocalClock, useThisMinute } from '@/hooks/useClock';
import { useTheme } from '@/hooks/useTheme';
import { durationText, plannedCaption, spokenDuration, type DurationStyle } from '@/i18n/durations';
import { t } from '@/i18n/strings';
import { timeAndDayText } from '@/i18n/times';

export function PlanFacts({ session }: { readonly session: RunningSession }): ReactNode {
  const { tw } = useTheme();
  const local = useLocalClock();
  const now = useThisMinute();
  const planned = plannedSpan(session);

  const factsIn = (style: DurationStyle): [label: string, value: string][] => [
    [t('timer.plannedStart'), timeAndDayText(planned.start, now, local)],
    [t('timer.plannedEnd'), timeAndDayText(planned.end, now, local)],
    [plannedCaption(session, style), style(lengthOf(planned))],
  ];

  return (
    <Card
      accessible
      role="group"
      aria-label={factsIn(spokenDuration)
        .map((fact) => fact.join(' '))
        .join(', ')}
      style={tw`flex-row gap-2 px-2 py-3`}
    >
      {factsIn(durationText).map(([label, value]) => (
        <View key={label} style={tw`flex-1`}>
          <Text variant="heading" style={tw`text-center`}>
            {value}
          </Text>
          <Text variant="small" style={tw`text-center`}>
            {label}
          </Text>
        </View>
      ))}
    </Card>
  );
}
