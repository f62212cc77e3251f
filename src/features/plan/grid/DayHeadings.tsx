import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Touchable } from '@/components/controls/Touchable';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/text/Text';
import { daysFrom, type Day } from '@/core/days';
import { useToday } from '@/hooks/useClock';
import { useTheme } from '@/hooks/useTheme';
import { dayNumberText, shortWeekdayText, weekdayAndNumberText } from '@/i18n/dates';
import { t } from '@/i18n/strings';
import { GUTTER } from './geometry';

const LOOKS = {
  zoomed: { fill: 'bg-action', weekday: 'on-action', number: 'on-action' },
  today: { fill: 'bg-action-tint', weekday: 'action', number: 'action' },
  plain: { fill: null, weekday: 'soft', number: 'ink' },
} as const;

interface DayHeadingsProps {
  readonly firstDay: Day;
  readonly zoomedDay: Day | null;
  readonly onZoom: (day: Day | null) => void;
}

/** The week's days. A tap gives one the grid's whole width, and another gives it back. */
export function DayHeadings({ firstDay, zoomedDay, onZoom }: DayHeadingsProps): ReactNode {
  const { tw } = useTheme();
  const today = useToday();
  return (
    <View style={[tw`flex-row border-b border-line`, { paddingLeft: zoomedDay ? 0 : GUTTER }]}>
      {zoomedDay && (
        <Touchable
          aria-label={t('plan.showWeek')}
          haptic="tick"
          hitSlop={{ left: 12 }}
          onPress={() => onZoom(null)}
          style={[tw`items-center justify-center`, { width: GUTTER }]}
        >
          <Icon name="contract-outline" size={18} color="action" />
        </Touchable>
      )}
      {daysFrom(firstDay, 7).map((day, weekday) => {
        const look = LOOKS[day === zoomedDay ? 'zoomed' : day === today ? 'today' : 'plain'];
        return (
          <Touchable
            key={weekday}
            aria-label={t('plan.showDay', { day: weekdayAndNumberText(day) })}
            haptic="tick"
            onPress={() => onZoom(day === zoomedDay ? null : day)}
            style={tw`min-h-11 flex-1 items-center justify-center py-1`}
          >
            {look.fill && (
              <View style={tw.style('absolute inset-x-0.5 inset-y-1 rounded-control', look.fill)} />
            )}
            <Text variant="tiny" weight="semibold" color={look.weekday} isTight>
              {shortWeekdayText(day)}
            </Text>
            <Text variant="row" weight="bold" color={look.number} isTight>
              {dayNumberText(day)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
