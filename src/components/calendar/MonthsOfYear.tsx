import type { ReactNode } from 'react';
import { View } from 'react-native';
import { addMonths, type Day } from '@/core/days';
import { useTheme } from '@/hooks/useTheme';
import { monthText, shortMonthText } from '@/i18n/dates';
import { spokenList } from '@/i18n/strings';
import { Chip } from '../controls/Chip';

interface MonthsOfYearProps {
  /** Each month is given as its first day. */
  readonly month: Day;
  readonly latest: Day;
  readonly onPick: (month: Day) => void;
}

export function MonthsOfYear({ month, latest, onPick }: MonthsOfYearProps): ReactNode {
  const { tw } = useTheme();
  const january = `${month.slice(0, 4)}-01-01`;
  const months = Array.from({ length: 12 }, (_, index) => addMonths(january, index));
  return (
    <View style={tw`flex-1 flex-row flex-wrap content-center gap-x-2 gap-y-4`}>
      {months.map((each) => (
        <Chip
          key={each}
          label={shortMonthText(each)}
          aria-label={spokenList(shortMonthText(each), monthText(each))}
          disabled={each > latest}
          onPress={() => onPick(each)}
          style={tw`min-h-13 w-[30%] grow px-1`}
        />
      ))}
    </View>
  );
}
