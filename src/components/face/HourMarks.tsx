import { memo, type ReactNode } from 'react';
import { Path, Text } from 'react-native-svg';
import { pointAt } from '@/domain/dial/geometry';
import { useTheme } from '@/hooks/useTheme';
import { TYPEFACES } from '@/theme/typefaces';

const RADIUS = 177;
const FONT_SIZE = 13;
const HOURS = Array.from({ length: 12 }, (_, index) => index + 1);

/** One path of strokes with no length, which their round ends turn into dots. */
const HALF_HOURS = HOURS.map((hour) => pointAt(RADIUS - 2, hour * 30 + 15))
  .map(({ x, y }) => `M${x} ${y}h0.01`)
  .join('');

/** The numerals around a clock face, with a dot at each half hour. */
export const HourMarks = memo(function HourMarks(): ReactNode {
  const { colors } = useTheme();
  return (
    <>
      <Path d={HALF_HOURS} stroke={colors.edge} strokeWidth={2.4} strokeLinecap="round" />
      {HOURS.map((hour) => {
        const { x, y } = pointAt(RADIUS, hour * 30);
        return (
          <Text
            key={hour}
            x={x}
            y={y + FONT_SIZE / 3}
            textAnchor="middle"
            fontFamily={TYPEFACES.bold}
            fontSize={FONT_SIZE}
            fill={colors.soft}
          >
            {hour}
          </Text>
        );
      })}
    </>
  );
});
