import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PeriodPager } from '@/components/controls/PeriodPager';
import { addDays, type Day } from '@/core/days';
import { useToday } from '@/hooks/useClock';
import { useTheme } from '@/hooks/useTheme';
import { dateText } from '@/i18n/dates';
import { t } from '@/i18n/strings';

interface DayPagerProps {
  readonly day: Day;
  readonly onChange: (day: Day) => void;
}

/** After a jump, says where the list begins, and leads to the later days that it leaves out. */
export function DayPager({ day, onChange }: DayPagerProps): ReactNode {
  const { tw } = useTheme();
  const today = useToday();
  return (
    <View style={tw`px-4 py-2`}>
      <PeriodPager
        unit="day"
        title={t('history.upTo', { date: dateText(day, today) })}
        onStep={(step) => onChange(addDays(day, step))}
        onToday={() => onChange(today)}
      />
    </View>
  );
}
