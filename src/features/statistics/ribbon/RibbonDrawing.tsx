import { memo, type ReactNode } from 'react';
import Svg, { G, Line, Rect } from 'react-native-svg';
import { MINUTES_PER_DAY } from '@/core/calendar';
import type { Catalog } from '@/domain/categories/catalog';
import type { RibbonBlock, RibbonDay } from '@/domain/statistics/ribbon';
import { useTheme } from '@/hooks/useTheme';
import { categoryLook } from '@/theme/categoryLook';
import { ribbonLayout, TRACK_HEIGHT } from './ribbonLayout';

/** At its true width a three-minute record would be too thin to see. */
const NARROWEST_MIN = 8;
const OUTLINE = { height: 8, gap: 2 };
const QUARTERS = ['25%', '50%', '75%'];

const shareOfDay = (minutes: number): string => `${(100 * minutes) / MINUTES_PER_DAY}%`;

function extentOf({ from, to }: RibbonBlock): { x: string; width: string } {
  const minutes = Math.max(NARROWEST_MIN, to - from);
  return { x: shareOfDay(Math.min(from, MINUTES_PER_DAY - minutes)), width: shareOfDay(minutes) };
}

export interface RibbonDrawingProps {
  readonly days: readonly RibbonDay[];
  readonly categories: Catalog;
  readonly showsPlan: boolean;
}

export const RibbonDrawing = memo(function RibbonDrawing({
  days,
  categories,
  showsPlan,
}: RibbonDrawingProps): ReactNode {
  const { colors, slotColor } = useTheme();
  const { trackTop, rowHeight } = ribbonLayout(showsPlan);
  const colorOf = ({ categoryId }: RibbonBlock): string =>
    slotColor(categoryLook(categories, categoryId).slot).fill;

  return (
    <Svg width="100%" height={days.length * rowHeight} aria-hidden>
      {days.map(({ day, lived, planned }, row) => {
        const y = row * rowHeight + trackTop;
        return (
          <G key={day} testID={`ribbon-${day}`}>
            <Rect
              testID="track"
              y={y}
              width="100%"
              height={TRACK_HEIGHT}
              rx={4}
              fill={colors.recess}
            />
            {QUARTERS.map((x) => (
              <Line key={x} x1={x} x2={x} y1={y} y2={y + TRACK_HEIGHT} stroke={colors.card} />
            ))}
            {lived.map((block) => (
              <Rect
                key={block.id}
                testID="lived"
                {...extentOf(block)}
                y={y}
                height={TRACK_HEIGHT}
                rx={2.5}
                fill={colorOf(block)}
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
                  stroke={colorOf(block)}
                  strokeWidth={1.5}
                />
              ))}
          </G>
        );
      })}
    </Svg>
  );
});
