import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Chip } from '@/components/controls/Chip';
import { ChipGroup } from '@/components/controls/ChipGroup';
import { PeriodPager } from '@/components/controls/PeriodPager';
import { addPeriods, adjacentDays, holdsDay, PERIOD_UNITS } from '@/domain/period';
import { useToday } from '@/hooks/useClock';
import { useTheme } from '@/hooks/useTheme';
import { periodTitle } from '@/i18n/dates';
import { t } from '@/i18n/strings';
import { RangeSheet } from './RangeSheet';
import { chooseDate, chooseRange, chooseUnit, followToday } from './useChosenRange';
import type { ChosenRange } from './useChosenRange';

export function RangePicker({ range, date }: ChosenRange): ReactNode {
  const { tw } = useTheme();
  const today = useToday();
  const [isChoosing, setIsChoosing] = useState(false);
  const { unit } = range;
  const isPeriod = unit !== 'custom' && unit !== 'all';

  function stepBy(step: 1 | -1): void {
    const next = adjacentDays(range, step);
    if (!isPeriod) chooseRange({ ...next, unit: 'custom' });
    else if (holdsDay(next, today)) followToday();
    else chooseDate(addPeriods(date, step, unit));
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
            style={tw`min-w-[22%] grow px-2`}
          />
        ))}
      </ChipGroup>
      <PeriodPager
        unit={unit}
        title={periodTitle(range, today)}
        onStep={stepBy}
        onToday={isPeriod && !holdsDay(range, today) ? followToday : undefined}
        onChoose={() => setIsChoosing(true)}
      />
      {isChoosing && <RangeSheet range={range} onClose={() => setIsChoosing(false)} />}
    </View>
  );
}
