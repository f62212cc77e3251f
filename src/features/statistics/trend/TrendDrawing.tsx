import type { ReactNode } from 'react';
import Svg, { G, Path } from 'react-native-svg';
import { DAY, lengthOf } from '@/core/time';
import type { TrendBar } from '@/domain/statistics/trend';
import { useTheme } from '@/hooks/useTheme';
import type { FillOf } from '@/theme/categoryFills';
import { breakMark, DIMMED, joinedShapes, roundedBox, type Shape } from '../charts/shapes';
import { gridLengths } from './trendAxes';

export const TREND_HEIGHT = 112;
/** The margin leaves room for a line's own thickness at the top and the bottom. */
const MARGIN = 2;
const BAR = { widest: 24, shareOfColumn: 0.72, shortest: 1.5, gap: 1 };
const MARK_OVERHANG = 2;

export const yOfLength = (ms: number, scaleMs: number): number =>
  TREND_HEIGHT - MARGIN - Math.min(1, ms / scaleMs) * (TREND_HEIGHT - 2 * MARGIN);

/** A weekly target's share of the days that a bar stands for. */
export const targetMsOf = (bar: TrendBar, weeklyMs: number): number =>
  (weeklyMs * Math.round(lengthOf(bar) / DAY)) / 7;

export interface TrendMarks {
  /** A line across each bar, at its planned time. */
  readonly marksPlan?: boolean;
  readonly weeklyTargetMs?: number;
}

interface TrendDrawingProps extends TrendMarks {
  readonly bars: readonly TrendBar[];
  /** Category ids, from the bottom of a bar up. */
  readonly order: readonly string[];
  readonly fillOf: FillOf;
  readonly scaleMs: number;
  readonly picked?: TrendBar;
  readonly width: number;
}

export function TrendDrawing(props: TrendDrawingProps): ReactNode {
  const { bars, order, fillOf, scaleMs, picked, width, marksPlan, weeklyTargetMs } = props;
  const { colors } = useTheme();
  const column = width / bars.length;
  const barWidth = Math.min(BAR.widest, column * BAR.shareOfColumn);
  const xOf = (bar: TrendBar): number => (bars.indexOf(bar) + 0.5) * column - barWidth / 2;
  const yOf = (ms: number): number => yOfLength(ms, scaleMs);

  function segmentsOf(bar: TrendBar): Shape[] {
    const barHeight = Math.max(BAR.shortest, yOf(0) - yOf(bar.actualMs));
    let y = yOf(0);
    return [...bar.byCategory]
      .sort((a, b) => order.indexOf(a.categoryId) - order.indexOf(b.categoryId))
      .map(({ categoryId, actualMs }, index) => {
        const height = (barHeight * actualMs) / bar.actualMs;
        const gap = index > 0 ? Math.min(BAR.gap, height / 4) : 0;
        y -= height;
        const box = { x: xOf(bar), y, width: barWidth, height: height - gap };
        return { color: fillOf(categoryId), path: roundedBox(box, barWidth / 6) };
      });
  }

  const stacks = (some: readonly TrendBar[]): ReactNode =>
    joinedShapes(some.flatMap(segmentsOf)).map(({ color, path }) => (
      <Path key={color} fill={color} d={path} />
    ));
  const grid = gridLengths(scaleMs).map((ms) => `M0 ${yOf(ms)}H${width}`);
  const breaks = bars
    .filter(({ actualMs }) => actualMs > scaleMs)
    .map((bar) => breakMark({ x: xOf(bar), y: MARGIN, width: barWidth }));
  const overhang = Math.min(MARK_OVERHANG, (column - barWidth) / 4);
  const plans = (marksPlan ? bars : [])
    .filter(({ plannedMs }) => plannedMs > 0)
    .map((bar) => `M${xOf(bar) - overhang} ${yOf(bar.plannedMs)}h${barWidth + 2 * overhang}`);
  const target = bars.flatMap((bar, index) =>
    weeklyTargetMs
      ? `${index > 0 ? 'V' : 'M0 '}${yOf(targetMsOf(bar, weeklyTargetMs))}h${column}`
      : [],
  );

  return (
    <Svg width={width} height={TREND_HEIGHT} aria-hidden>
      <Path d={grid.join('')} stroke={colors.recess} />
      <G opacity={picked ? DIMMED : 1}>{stacks(bars)}</G>
      {picked && <G>{stacks([picked])}</G>}
      {breaks.length > 0 && <Path d={breaks.join('')} stroke={colors.card} strokeWidth={2} />}
      {target.length > 0 && (
        <Path
          d={target.join('')}
          fill="none"
          stroke={colors.action}
          strokeWidth={1.5}
          strokeDasharray="4 3"
        />
      )}
      {plans.length > 0 && (
        // The edge keeps a mark visible on a bar that is nearly as light or dark as it is.
        <>
          <Path d={plans.join('')} stroke={colors.card} strokeWidth={4} />
          <Path d={plans.join('')} stroke={colors.ink} strokeWidth={2} />
        </>
      )}
    </Svg>
  );
}
