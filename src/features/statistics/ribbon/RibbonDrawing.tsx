import { memo, type ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { MINUTES_PER_DAY } from '@/core/calendar';
import type { RibbonDay } from '@/domain/statistics/ribbon';
import { useTheme } from '@/hooks/useTheme';
import type { FillOf } from '@/theme/categoryFills';
import { joinedShapes, roundedBox, type Shape } from '../charts/shapes';
import { layersOf, ribbonLayout, TRACK_HEIGHT } from './ribbonLayout';

/** At its true width a three-minute record would be too thin to see. */
const NARROWEST_MIN = 8;
/** `top` is from the top of the day's track. */
const LANES = {
  lived: { top: 0, height: TRACK_HEIGHT, corner: 2.5 },
  planned: { top: -10, height: 8, corner: 2 },
};
const QUARTERS = [0.25, 0.5, 0.75];

export interface RibbonDrawingProps {
  readonly days: readonly RibbonDay[];
  readonly fillOf: FillOf;
  readonly showsPlan: boolean;
  readonly width: number;
}

export const RibbonDrawing = memo(function RibbonDrawing({
  days,
  fillOf,
  showsPlan,
  width,
}: RibbonDrawingProps): ReactNode {
  const { colors } = useTheme();
  const { trackTop, rowHeight } = ribbonLayout(showsPlan);
  const perMinute = width / MINUTES_PER_DAY;
  const yOf = (row: number): number => row * rowHeight + trackTop;

  function shapesIn(lane: keyof typeof LANES): Shape[] {
    const { top, height, corner } = LANES[lane];
    const shapes = days.flatMap((day, row) => {
      const layers = layersOf(day[lane]);
      return day[lane].map(({ categoryId, from, to }, index) => {
        const minutes = Math.max(NARROWEST_MIN, to - from);
        const x = perMinute * Math.min(from, MINUTES_PER_DAY - minutes);
        const box = { x, y: yOf(row) + top, width: perMinute * minutes, height };
        return { color: fillOf(categoryId), path: roundedBox(box, corner), layer: layers[index] };
      });
    });
    return joinedShapes(shapes);
  }
  const rules = days.flatMap((_, row) =>
    QUARTERS.map((share) => `M${share * width} ${yOf(row)}v${TRACK_HEIGHT}`),
  );

  return (
    <Svg width={width} height={days.length * rowHeight} aria-hidden>
      {days.map(({ day }, row) => (
        <Rect
          key={row}
          testID={`ribbon-${day}`}
          y={yOf(row)}
          width={width}
          height={TRACK_HEIGHT}
          rx={4}
          fill={colors.recess}
        />
      ))}
      <Path d={rules.join('')} stroke={colors.card} />
      {shapesIn('lived').map(({ color, path }, index) => (
        <Path key={index} testID="lived" d={path} fill={color} />
      ))}
      {showsPlan &&
        shapesIn('planned').map(({ color, path }, index) => (
          <Path
            key={index}
            testID="planned"
            d={path}
            fill="none"
            stroke={color}
            strokeWidth={1.5}
          />
        ))}
    </Svg>
  );
});
