import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Chip } from '@/components/controls/Chip';
import { ChipGroup } from '@/components/controls/ChipGroup';
import { PeriodPager } from '@/components/controls/PeriodPager';
import type { Day } from '@/core/days';
import { addPeriods, holdsDay, PERIOD_UNITS, periodAround, type PeriodUnit } from '@/domain/period';
import { useFirstWeekday } from '@/hooks/useData';
import { useTheme } from '@/hooks/useTheme';
import { periodTitle } from '@/i18n/dates';
import { t } from '@/i18n/strings';
import { chooseDate, chooseUnit, followToday } from './useChosenRange';

interface RangePickerProps {
  readonly unit: PeriodUnit;
  readonly date: Day;
  readonly today: Day;
}

export function RangePicker({ unit, date, today }: RangePickerProps): ReactNode {
  const { tw } = useTheme();
  const firstWeekday = useFirstWeekday();
  const current = periodAround(today, unit, firstWeekday);

  function stepBy(step: 1 | -1): void {
    const next = addPeriods(date, step, unit);
    if (holdsDay(current, next)) followToday();
    else chooseDate(next);
  }

  return (
    <View style={tw`gap-2 pb-3 pt-2`}>
      <ChipGroup label={t('statistics.range')}>
        {PERIOD_UNITS.map((choice) => (
          <Chip
            key={choice}
            label={t(`statistics.range.${choice}`)}
            isSelected={choice === unit}
            onPress={() => chooseUnit(choice)}
            style={tw`min-w-[30%] grow`}
          />
        ))}
      </ChipGroup>
      <PeriodPager
        unit={unit}
        title={periodTitle(periodAround(date, unit, firstWeekday), today)}
        onStep={stepBy}
        onToday={holdsDay(current, date) ? undefined : followToday}
      />
    </View>
  );
}
