import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { GroupLabel } from '@/components/GroupLabel';
import { Text } from '@/components/text/Text';
import type { Day } from '@/core/days';
import { useToday } from '@/hooks/useClock';
import { dayTitle } from '@/i18n/dates';
import { durationText } from '@/i18n/durations';
import { t } from '@/i18n/strings';

interface DayHeadingProps {
  readonly day: Day;
  readonly totalMs: number;
}

export const DayHeading = memo(function DayHeading({ day, totalMs }: DayHeadingProps): ReactNode {
  const { spoken } = t('history.total', { duration: totalMs });
  return (
    <GroupLabel
      title={dayTitle(day, useToday())}
      trailing={
        <View accessible role="group" aria-label={spoken}>
          <Text variant="small" weight="bold">
            {durationText(totalMs)}
          </Text>
        </View>
      }
    />
  );
});
