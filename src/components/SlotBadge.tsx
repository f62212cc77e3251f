import { memo, type ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import type { Slot } from '@/domain/limits';
import { useTheme } from '@/hooks/useTheme';

/** Drawn, not written, so that a digit is no part of the words on its control. */
const DIGITS: Record<Slot, string> = {
  1: 'M9 8.2 11.6 6.8V15.3',
  2: 'M8.4 8.2C9.6 6 13.3 6.3 13.3 9C13.3 11 10.8 13 8.5 15.2H13.8',
  3: 'M8.6 7.6C10.2 6 13.2 6.7 13.2 8.8C13.2 10.2 12 10.8 10.5 10.8C12.3 10.8 13.5 11.5 13.5 13C13.5 15.5 10 16 8.3 14.2',
  4: 'M12.4 15.3V6.8L7.9 12.9H14',
  5: 'M13.2 6.8H9.4L9 10.6C11 9.5 13.5 10.3 13.5 12.6C13.5 15.4 10.1 16 8.4 14.3',
};
const QUESTION_MARK = 'M8.8 8.2C9.6 6.2 13.2 6.2 13.2 8.7C13.2 10.3 11 10.6 11 12.4M11 15.2V15.3';

interface SlotBadgeProps {
  readonly slot: Slot | null;
  readonly size?: number;
  /** The colour that a chart gives the category, where several share the slot. */
  readonly shade?: string;
  readonly style?: ViewStyle;
}

/** A slot's colour with its digit, so that colour is never the only cue. */
export const SlotBadge = memo(function SlotBadge({
  slot,
  size = 22,
  shade,
  style,
}: SlotBadgeProps): ReactNode {
  const { tw, colors, slotColor } = useTheme();
  const { fill, onFill } = slotColor(slot);
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 22 22" style={style ?? tw`shrink-0`}>
      <Circle cx={11} cy={11} r={11} fill={shade ?? fill} />
      <Path
        d={slot ? DIGITS[slot] : QUESTION_MARK}
        fill="none"
        stroke={shade && shade !== fill ? colors.card : onFill}
        strokeWidth={1.6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
});
