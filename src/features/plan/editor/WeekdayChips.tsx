import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Chip } from '@/components/controls/Chip';
import { daysFrom, weekdayIndex, type Day } from '@/core/days';
import { useTheme } from '@/hooks/useTheme';
import { shortWeekdayText, weekdayText } from '@/i18n/dates';
import { t } from '@/i18n/strings';

/** The least window in which seven chips of 44 fit in one row. */
const ONE_ROW_WIDTH = 364;

interface WeekdayChipsProps {
  readonly firstDay: Day;
  /** The item's own day, which cannot be unticked. */
  readonly ownDay: Day;
  readonly weekdays: readonly number[];
  readonly onChange: (weekdays: readonly number[]) => void;
}

export function WeekdayChips({
  firstDay,
  ownDay,
  weekdays,
  onChange,
}: WeekdayChipsProps): ReactNode {
  const { tw } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const cell = width / fontScale >= ONE_ROW_WIDTH ? tw`flex-1 px-0` : tw`min-w-[23%] px-2`;

  const toggle = (weekday: number): void =>
    onChange(
      weekdays.includes(weekday)
        ? weekdays.filter((other) => other !== weekday)
        : [...weekdays, weekday],
    );

  return (
    <View role="group" aria-label={t('plan.repeat')} style={tw`flex-row flex-wrap gap-1`}>
      {daysFrom(firstDay, 7).map((day) => (
        <Chip
          key={weekdayIndex(day)}
          role="checkbox"
          label={shortWeekdayText(day)}
          aria-label={weekdayText(day)}
          isSelected={weekdays.includes(weekdayIndex(day))}
          disabled={day === ownDay}
          style={cell}
          onPress={() => toggle(weekdayIndex(day))}
        />
      ))}
    </View>
  );
}
