import { Fragment, memo, type ReactNode } from 'react';
import { Circle, Text } from 'react-native-svg';
import { pointAt } from '@/domain/dial';
import { useTheme } from '@/hooks/useTheme';
import { TYPEFACES } from '@/theme/typefaces';

const RADIUS = 177;
const FONT_SIZE = 13;
const HOURS = Array.from({ length: 12 }, (_, index) => index + 1);

/** The numerals around a clock face, with a dot at each half hour. */
export const HourMarks = memo(function HourMarks(): ReactNode {
  const { colors } = useTheme();
  return HOURS.map((hour) => {
    const numeral = pointAt(RADIUS, hour * 30);
    const half = pointAt(RADIUS - 2, hour * 30 + 15);
    return (
      <Fragment key={hour}>
        <Text
          x={numeral.x}
          y={numeral.y + FONT_SIZE / 3}
          textAnchor="middle"
          fontFamily={TYPEFACES.bold}
          fontSize={FONT_SIZE}
          fill={colors.soft}
        >
          {hour}
        </Text>
        <Circle cx={half.x} cy={half.y} r={1.2} fill={colors.edge} />
      </Fragment>
    );
  });
});
