import { memo, type ReactNode } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { MINUTES_PER_DAY } from '@/core/calendar';
import type { RibbonBlock, RibbonDay } from '@/domain/statistics/ribbon';
import { useTheme } from '@/hooks/useTheme';
import type { FillOf } from '@/theme/categoryFills';
import { ribbonLayout, TRACK_HEIGHT } from './ribbonLayout';

/** At its true width a three-minute record would be too thin to see. */
const NARROWEST_MIN = 8;
const OUTLINE = { height: 8, gap: 2 };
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

  function extentOf({ from, to }: RibbonBlock): { x: number; width: number } {
    const minutes = Math.max(NARROWEST_MIN, to - from);
    return { x: perMinute * Math.min(from, MINUTES_PER_DAY - minutes), width: perMinute * minutes };
  }

  return (
    <Svg width={width} height={days.length * rowHeight} aria-hidden>
      {days.map(({ day, lived, planned }, row) => {
        const y = row * rowHeight + trackTop;
        return (
          <G key={day} testID={`ribbon-${day}`}>
            <Rect
              testID="track"
              y={y}
              width={width}
              height={TRACK_HEIGHT}
              rx={4}
              fill={colors.recess}
            />
            <Path
              d={QUARTERS.map((share) => `M${share * width} ${y}v${TRACK_HEIGHT}`).join('')}
              stroke={colors.card}
            />
            {lived.map((block) => (
              <Rect
                key={block.id}
                testID="lived"
                {...extentOf(block)}
                y={y}
                height={TRACK_HEIGHT}
                rx={2.5}
                fill={fillOf(block.categoryId)}
              />
            ))}
            {showsPlan &&
              planned.map((block) => (
                <Rect
                  key={block.id}
                  testID="planned"
                  {...extentOf(block)}
                  y={y - OUTLINE.gap - OUTLINE.height}
                  height={OUTLINE.height}
                  rx={2}
                  fill="none"
                  stroke={fillOf(block.categoryId)}
                  strokeWidth={1.5}
                />
              ))}
          </G>
        );
      })}
    </Svg>
  );
});
