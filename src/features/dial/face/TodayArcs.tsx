import { dequal } from 'dequal/lite';
import { memo, type ReactNode } from 'react';
import { Line, Path } from 'react-native-svg';
import { bandPath, hatchPath, type Arc } from '@/components/face/arcs';
import { FaceLayer } from '@/components/face/FaceLayer';
import type { Face, FaceArc } from '@/domain/dial/face';
import { BAND_WIDTH, pointAt, ringRadius, RINGS } from '@/domain/dial/geometry';
import { SLOTS, type Slot } from '@/domain/limits';
import { useTheme } from '@/hooks/useTheme';

const ALL_RINGS = { radius: (RINGS.hole + RINGS.rim) / 2, width: RINGS.rim - RINGS.hole };
const NARROW_WIDTH = 10;

interface RingArcsProps {
  readonly slot: Slot;
  readonly arcs: readonly FaceArc[];
}

/** A ring's arcs of a kind share one path, so a busy day costs no more views than a quiet one. */
const RingArcs = memo(function RingArcs({ slot, arcs }: RingArcsProps): ReactNode {
  const { fill } = useTheme().slotColor(slot);
  const ofKind = (kind: FaceArc['kind'], width: number): Arc[] =>
    arcs
      .filter((arc) => arc.kind === kind)
      .map((arc) => ({
        ...arc,
        radius: ringRadius(slot),
        width: arc.isRingsOwn ? width : NARROW_WIDTH,
      }));
  const solid = ofKind('record', BAND_WIDTH).map(bandPath).join('');
  const hatched = ofKind('overrun', BAND_WIDTH - 1)
    .map(hatchPath)
    .join('');
  const outlined = ofKind('plan', BAND_WIDTH - 4)
    .map(bandPath)
    .join('');

  return (
    <>
      {solid ? <Path testID="record-arcs" d={solid} fill={fill} /> : null}
      {hatched ? <Path testID="overrun-arcs" d={hatched} stroke={fill} strokeWidth={2.2} /> : null}
      {outlined ? (
        <Path
          testID="plan-outline"
          d={outlined}
          fill="none"
          stroke={fill}
          strokeWidth={1.6}
          strokeDasharray={[4, 3]}
        />
      ) : null}
    </>
  );
}, dequal);

/** Records solid, overrun hatched, the plan outlined, and the time since the last Stop shaded. */
export function TodayArcs({ arcs, sinceStop, seam }: Face): ReactNode {
  const { colors } = useTheme();
  if (arcs.length === 0) return null;
  const seamEnd = seam !== null && pointAt(RINGS.rim + 1, seam);
  return (
    <FaceLayer>
      {sinceStop && (
        <Path
          testID="since-stop"
          d={bandPath({ ...ALL_RINGS, ...sinceStop })}
          fill={colors.shade}
        />
      )}
      {SLOTS.map((slot) => (
        <RingArcs key={slot} slot={slot} arcs={arcs.filter((arc) => arc.slot === slot)} />
      ))}
      {seamEnd && (
        <Line testID="seam" x2={seamEnd.x} y2={seamEnd.y} stroke={colors.page} strokeWidth={5} />
      )}
    </FaceLayer>
  );
}
