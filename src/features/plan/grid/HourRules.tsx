import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/text/Text';
import { useLocalClock } from '@/hooks/useClock';
import { useTheme } from '@/hooks/useTheme';
import { hourText } from '@/i18n/times';
import { GUTTER, HOUR_HEIGHT, type Grid } from './geometry';
import type { GridScroller } from './gridScroller';
import { useIsDrawn } from './useIsDrawn';

const HOURS = Array.from({ length: 23 }, (_, index) => index + 1);
/** One view draws two rules, with opposite sides. Opening Plan costs by the view. */
const ODD_HOURS = HOURS.filter((hour) => hour % 2 === 1);
const LABEL_HEIGHT = 15;

export const HourRules = memo(function HourRules({
  scroller,
  grid: { days, columnWidth },
}: {
  readonly grid: Grid;
  readonly scroller: GridScroller;
}): ReactNode {
  const { tw } = useTheme();
  const local = useLocalClock();
  const isDrawn = useIsDrawn(scroller);
  const isNear = (hour: number): boolean => isDrawn({ from: 60 * hour - 15, to: 60 * hour + 60 });
  return (
    <View aria-hidden pointerEvents="none" style={tw`absolute inset-0 overflow-hidden`}>
      {days.map(
        (_, column) =>
          column % 2 === 0 && (
            <View
              key={column}
              style={[
                tw`absolute inset-y-0 border-l border-r border-recess`,
                { left: GUTTER + column * columnWidth, width: columnWidth + 1 },
              ]}
            />
          ),
      )}
      {ODD_HOURS.filter(isNear).map((hour) => (
        <View
          key={hour}
          style={[
            tw`absolute right-0 border-b border-t border-line`,
            { left: GUTTER, top: hour * HOUR_HEIGHT, height: HOUR_HEIGHT + 1 },
          ]}
        />
      ))}
      {HOURS.filter(isNear).map((hour) => (
        <Text
          key={hour}
          variant="tiny"
          allowFontScaling={false}
          style={[
            tw.style('absolute text-center', !local.uses24Hours && 'text-[10px]'),
            {
              top: hour * HOUR_HEIGHT - (LABEL_HEIGHT - 1) / 2,
              width: GUTTER,
              lineHeight: LABEL_HEIGHT,
            },
          ]}
        >
          {hourText(hour, local)}
        </Text>
      ))}
    </View>
  );
});
