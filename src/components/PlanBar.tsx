import type { ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Slot } from '@/domain/limits';
import { useTheme } from '@/hooks/useTheme';

const HATCH = { width: 520, gap: 6, height: 12 };

// Plain strokes, since iOS ignores a pattern's rotation.
const HATCH_PATH = Array.from(
  { length: HATCH.width / HATCH.gap },
  (_, index) => `M${index * HATCH.gap} -1l-9 ${HATCH.height + 2}`,
).join('');

interface PlanBarProps {
  readonly slot: Slot | null;
  readonly actualMs: number;
  /** Null where nothing was planned, so that nothing counts as over. */
  readonly plannedMs: number | null;
  /** The time that the full width stands for. */
  readonly scaleMs: number;
  /** Up to 12. */
  readonly height?: number;
}

/** Actual time against the plan: solid within it, hatched past it, grey where it fell short. */
export function PlanBar({
  slot,
  actualMs,
  plannedMs,
  scaleMs,
  height = 6,
}: PlanBarProps): ReactNode {
  const { tw, slotColor } = useTheme();
  const { fill } = slotColor(slot);
  const planMs = plannedMs ?? actualMs;
  const wholeMs = Math.max(actualMs, planMs, 1);
  const share = (ms: number, ofMs: number): DimensionValue =>
    `${Math.min(100, (100 * ms) / ofMs)}%`;
  return (
    <View
      aria-hidden
      style={[
        tw.style('flex-row overflow-hidden rounded-full', actualMs < planMs && 'bg-line'),
        { height, minWidth: height, width: share(wholeMs, scaleMs) },
      ]}
    >
      <View style={{ width: share(Math.min(actualMs, planMs), wholeMs), backgroundColor: fill }} />
      {actualMs > planMs && (
        <View style={tw`flex-1 overflow-hidden`}>
          <Svg width={HATCH.width} height={height}>
            <Path d={HATCH_PATH} stroke={fill} strokeWidth={2} />
          </Svg>
        </View>
      )}
    </View>
  );
}
