import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Slot } from '@/domain/limits';
import { useTheme } from '@/hooks/useTheme';

const HATCH = { width: 520, gap: 6, height: 12 };

// Plain strokes, since iOS ignores a pattern's rotation.
const HATCH_PATH = Array.from(
  { length: HATCH.width / HATCH.gap },
  (_, index) => `M${index * HATCH.gap} -1l-9 ${HATCH.height + 2}`,
).join('');

const share = (ms: number, ofMs: number): `${number}%` => `${Math.min(100, (100 * ms) / ofMs)}%`;

interface PlanBarProps {
  readonly slot: Slot | null;
  /** In place of the slot's own colour, where several categories share that. */
  readonly shade?: string;
  readonly actualMs: number;
  /** Null where nothing was planned, so that nothing counts as over. */
  readonly plannedMs: number | null;
  /** The part of the actual time that had no plan, and so is never overrun. */
  readonly unplannedMs?: number;
  /** For one record, whose overrun goes by the clock. A total's is what exceeds the plan. */
  readonly overrunMs?: number;
  /** The time that the full width stands for. */
  readonly scaleMs: number;
  /** Up to 12. */
  readonly height?: number;
  /** Draws a line across the bar where the plan ends. */
  readonly marksPlan?: boolean;
  readonly style?: ViewStyle;
}

/** Actual time against the plan: solid within it, hatched past it, grey where it fell short. */
export function PlanBar({
  slot,
  shade,
  actualMs,
  plannedMs,
  unplannedMs = 0,
  overrunMs,
  scaleMs,
  height = 6,
  marksPlan,
  style,
}: PlanBarProps): ReactNode {
  const { tw, slotColor } = useTheme();
  const fill = shade ?? slotColor(slot).fill;
  const planMs = plannedMs ?? actualMs;
  const wholeMs = Math.max(actualMs, planMs, 1);
  const pastPlanMs = plannedMs === null ? 0 : (overrunMs ?? Math.max(0, actualMs - planMs));
  const solid = (ms: number): ReactNode =>
    ms > 0 && <View style={{ width: share(ms, wholeMs), backgroundColor: fill }} />;
  const box = { height, minWidth: height, width: share(wholeMs, scaleMs), ...style };
  const isMarked = marksPlan && plannedMs !== null;
  const bar = (
    <View
      aria-hidden
      style={[
        tw.style('flex-row overflow-hidden rounded-full', actualMs < planMs && 'bg-line'),
        isMarked ? { height } : box,
      ]}
    >
      {solid(actualMs - pastPlanMs)}
      {pastPlanMs > unplannedMs && (
        <Svg width={share(pastPlanMs - unplannedMs, wholeMs)} height={height}>
          <Path d={HATCH_PATH} stroke={fill} strokeWidth={2} />
        </Svg>
      )}
      {solid(Math.min(pastPlanMs, unplannedMs))}
    </View>
  );
  if (!isMarked) return bar;

  return (
    <View aria-hidden style={box}>
      {bar}
      <View
        style={[
          tw`absolute -bottom-0.75 -top-0.75 -ml-px w-0.5 rounded-full bg-ink`,
          { left: share(plannedMs, wholeMs) },
        ]}
      />
    </View>
  );
}
