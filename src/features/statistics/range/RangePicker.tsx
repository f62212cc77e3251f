import { memo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Chip } from '@/components/controls/Chip';
import { ChipGroup } from '@/components/controls/ChipGroup';
import { PeriodPager } from '@/components/controls/PeriodPager';
import type { Day } from '@/core/days';
import { addPeriods, adjacentDays, holdsDay, PERIOD_UNITS, type PeriodUnit } from '@/domain/period';
import { useToday } from '@/hooks/useClock';
import { useTheme } from '@/hooks/useTheme';
import { periodTitle } from '@/i18n/dates';
import { t } from '@/i18n/strings';
import { FOLLOW_TODAY, paramsOfRange, paramsOfUnit } from './askedRange';
import { RangeSheet } from './RangeSheet';
import type { ChosenRange } from './useChosenRange';

interface UnitChipProps extends Pick<ChosenRange, 'onChange'> {
  readonly unit: PeriodUnit;
  /** Left out for today, so that the range moves on at midnight. */
  readonly date?: Day;
  readonly isSelected: boolean;
}

const UnitChip = memo(function UnitChip({
  unit,
  date,
  isSelected,
  onChange,
}: UnitChipProps): ReactNode {
  const { tw } = useTheme();
  return (
    <Chip
      label={t(`statistics.range.${unit}`)}
      isSelected={isSelected}
      onPress={() => onChange({ ...paramsOfUnit(unit), date })}
      style={tw`min-w-[22%] grow px-2`}
    />
  );
});

export function RangePicker({ range, date, onChange }: ChosenRange): ReactNode {
  const { tw } = useTheme();
  const today = useToday();
  const [isChoosing, setIsChoosing] = useState(false);
  const { unit } = range;
  const isPeriod = unit !== 'custom' && unit !== 'all';
  const followToday = (): void => onChange(FOLLOW_TODAY);

  function stepBy(step: 1 | -1): void {
    const next = adjacentDays(range, step);
    if (!isPeriod) onChange(paramsOfRange({ ...next, unit: 'custom' }));
    else if (holdsDay(next, today)) followToday();
    else onChange({ date: addPeriods(date, step, unit) });
  }

  return (
    <View style={tw`gap-2 pb-3 pt-2`}>
      <ChipGroup label={t('statistics.range')}>
        {PERIOD_UNITS.map((choice) => (
          <UnitChip
            key={choice}
            unit={choice}
            date={date === today ? undefined : date}
            isSelected={choice === unit}
            onChange={onChange}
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
      {isChoosing && (
        <RangeSheet range={range} onChange={onChange} onClose={() => setIsChoosing(false)} />
      )}
    </View>
  );
}
