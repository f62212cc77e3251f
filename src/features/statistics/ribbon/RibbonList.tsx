import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Chip } from '@/components/controls/Chip';
import { ChipGroup } from '@/components/controls/ChipGroup';
import type { Day } from '@/core/days';
import type { RibbonDay } from '@/domain/statistics/ribbon';
import { useTheme } from '@/hooks/useTheme';
import { shortWeekdayText, weekdayText } from '@/i18n/dates';
import { t } from '@/i18n/strings';
import { DayList } from '../day/DayList';

interface RibbonListProps {
  readonly days: readonly RibbonDay[];
  readonly initialDay: Day;
  readonly showsPlan: boolean;
}

/** All that the ribbon shows and does, a day at a time. */
export function RibbonList({ days, initialDay, showsPlan }: RibbonListProps): ReactNode {
  const { tw } = useTheme();
  const [listedDay, setListedDay] = useState(initialDay);
  const listed = days.find(({ day }) => day === listedDay);
  return (
    <View style={tw`gap-2`}>
      <ChipGroup label={t('ribbon.listedDay')}>
        {days.map(({ day }) => (
          <Chip
            key={day}
            label={shortWeekdayText(day)}
            aria-label={weekdayText(day)}
            isSelected={day === listedDay}
            onPress={() => setListedDay(day)}
            style={tw`min-w-11 px-1`}
          />
        ))}
      </ChipGroup>
      {listed && <DayList blocks={listed} showsPlan={showsPlan} />}
    </View>
  );
}
