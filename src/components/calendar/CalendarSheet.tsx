import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { addMonths, firstOfMonth, type Day } from '@/core/days';
import type { Days } from '@/domain/period';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useToday } from '@/hooks/useClock';
import { useTheme } from '@/hooks/useTheme';
import { monthText, yearText } from '@/i18n/dates';
import { t } from '@/i18n/strings';
import { IconButton } from '../controls/IconButton';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../Icon';
import { Sheet } from '../overlays/Sheet';
import { Text } from '../text/Text';
import { DaysOfMonth, MONTH_HEIGHT } from './DaysOfMonth';
import { MonthsOfYear } from './MonthsOfYear';

interface CalendarSheetProps {
  readonly title: string;
  readonly hint?: string;
  /** One day, or a range of them. The sheet opens at the month of the last. */
  readonly chosen: Days;
  readonly onPick: (day: Day) => void;
  readonly onClose: () => void;
  readonly footer?: ReactNode;
}

/** Offers the days up to today. Its title turns to the year's months, for a day that is years back. */
export function CalendarSheet({ chosen, onPick, ...sheet }: CalendarSheetProps): ReactNode {
  const { tw } = useTheme();
  const thisMonth = firstOfMonth(useToday());
  const [wanted, setWanted] = useState(firstOfMonth(chosen.last));
  const [showsYear, setShowsYear] = useState(false);
  const month = wanted < thisMonth ? wanted : thisMonth;
  const titleOf = showsYear ? yearText : monthText;
  const step = (count: number): void => setWanted(addMonths(month, showsYear ? 12 * count : count));
  useAnnouncement(titleOf(month));

  function openMonth(picked: Day): void {
    setWanted(picked);
    setShowsYear(false);
  }

  return (
    <Sheet {...sheet}>
      <View style={tw`gap-2`}>
        <View style={tw`flex-row items-center gap-2`}>
          <IconButton
            shape="round"
            icon="chevron-back"
            label={t(showsYear ? 'period.previous.year' : 'period.previous.month')}
            onPress={() => step(-1)}
          />
          <Touchable
            aria-label={titleOf(month)}
            aria-expanded={showsYear}
            haptic="tick"
            onPress={() => setShowsYear(!showsYear)}
            style={tw`min-h-11 flex-1 flex-row items-center justify-center gap-1`}
          >
            <Text weight="bold" isTight style={tw`shrink text-center`}>
              {titleOf(month)}
            </Text>
            <Icon name={showsYear ? 'chevron-up' : 'chevron-down'} size={16} />
          </Touchable>
          <IconButton
            shape="round"
            icon="chevron-forward"
            label={t(showsYear ? 'period.next.year' : 'period.next.month')}
            disabled={titleOf(month) === titleOf(thisMonth)}
            onPress={() => step(1)}
          />
        </View>
        {/* One height for every page, so that the arrows stay under the finger. */}
        <View style={{ height: MONTH_HEIGHT }}>
          {showsYear ? (
            <MonthsOfYear month={month} latest={thisMonth} onPick={openMonth} />
          ) : (
            <DaysOfMonth month={month} chosen={chosen} onPick={onPick} />
          )}
        </View>
      </View>
    </Sheet>
  );
}
