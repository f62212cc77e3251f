import { useWindowDimensions } from 'react-native';
import { widthInDigits } from '@/core/text';
import { useToday } from '@/hooks/useClock';
import { shortWeekdayText, weekdayAndNumberText } from '@/i18n/dates';

/** The header's margins and its two buttons. */
const BESIDE_TITLE = 136;
const DIGIT_WIDTH = 14;

/** "Thursday 7". A weekday such as "Segunda-feira" is shortened where it has no room. */
export function useTodayTitle(): string {
  const today = useToday();
  const room = useWindowDimensions().width - BESIDE_TITLE;
  const title = weekdayAndNumberText(today);
  return widthInDigits(title) * DIGIT_WIDTH <= room
    ? title
    : weekdayAndNumberText(today, shortWeekdayText);
}
