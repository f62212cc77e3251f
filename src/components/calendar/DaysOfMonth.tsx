import type { ReactNode } from 'react';
import { View } from 'react-native';
import { spanOfDays } from '@/core/calendar';
import { addDays, daysFrom, startOfWeek, type Day } from '@/core/days';
import { holdsDay, monthAround, spanOfPeriod, type Days } from '@/domain/period';
import { recordsIn } from '@/domain/statistics/recordsDuring';
import { useLocalClock, useToday } from '@/hooks/useClock';
import { useFirstWeekday } from '@/hooks/useData';
import { useDataDuring } from '@/hooks/useDataDuring';
import { useTheme } from '@/hooks/useTheme';
import { dayNumberText, shortWeekdayText, weekdayAndDateText } from '@/i18n/dates';
import { spokenList, t } from '@/i18n/strings';
import { Touchable } from '../controls/Touchable';
import { Text } from '../text/Text';

const WEEKS = [0, 1, 2, 3, 4, 5];
const HEIGHT = { weekdays: 24, week: 44 };

export const MONTH_HEIGHT = HEIGHT.weekdays + WEEKS.length * HEIGHT.week;

interface DayProps {
  readonly day: Day;
  readonly today: Day;
  readonly chosen: Days;
  readonly hasRecords: boolean;
  readonly onPick: (day: Day) => void;
}

function DayButton({ day, today, chosen, hasRecords, onPick }: DayProps): ReactNode {
  const { tw } = useTheme();
  const isChosen = holdsDay(chosen, day);
  const isEnd = day === chosen.first || day === chosen.last;
  const accent = isEnd ? 'on-action' : 'action';
  return (
    <Touchable
      aria-label={spokenList(
        weekdayAndDateText(day, today),
        day === today && t('common.today'),
        hasRecords && t('calendar.hasRecords'),
        isChosen && t('calendar.chosen'),
      )}
      haptic="tick"
      disabled={day > today}
      onPress={() => onPick(day)}
      style={tw.style(
        'flex-1 items-center justify-center rounded-control',
        isChosen && (isEnd ? 'bg-action' : 'bg-action-tint'),
      )}
    >
      <Text
        weight={day === today ? 'heavy' : 'semibold'}
        color={isEnd || day === today ? accent : 'ink'}
        isTight
      >
        {dayNumberText(day)}
      </Text>
      {hasRecords && <View style={tw`absolute bottom-1.5 h-1 w-1 rounded-full bg-${accent}`} />}
    </Touchable>
  );
}

interface DaysOfMonthProps extends Pick<DayProps, 'chosen' | 'onPick'> {
  readonly month: Day;
}

/** A month in weeks, with a dot under each day that has records. */
export function DaysOfMonth({ month, chosen, onPick }: DaysOfMonthProps): ReactNode {
  const { tw } = useTheme();
  const today = useToday();
  const { zone } = useLocalClock();
  const period = monthAround(month);
  const first = startOfWeek(period.first, useFirstWeekday());
  const sessions = useDataDuring(spanOfPeriod(period, zone), (data) => data.sessions);
  const hasRecords = (day: Day): boolean =>
    sessions !== undefined && recordsIn(sessions, spanOfDays(day, 1, zone)).length > 0;

  return (
    // Wider than the sheet's text, so that a day is 44 points on the narrowest phone.
    <View style={tw`-mx-2.5`}>
      <View aria-hidden style={[tw`flex-row items-center`, { height: HEIGHT.weekdays }]}>
        {daysFrom(first, 7).map((day) => (
          <Text key={day} variant="tiny" weight="semibold" isTight style={tw`flex-1 text-center`}>
            {shortWeekdayText(day)}
          </Text>
        ))}
      </View>
      {WEEKS.map((week) => (
        <View key={week} style={[tw`flex-row`, { height: HEIGHT.week }]}>
          {daysFrom(addDays(first, 7 * week), 7).map((day, column) =>
            holdsDay(period, day) ? (
              <DayButton
                key={column}
                day={day}
                today={today}
                chosen={chosen}
                hasRecords={hasRecords(day)}
                onPick={onPick}
              />
            ) : (
              <View key={column} style={tw`flex-1`} />
            ),
          )}
        </View>
      ))}
    </View>
  );
}
