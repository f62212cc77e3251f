import type { ReactNode } from 'react';
import { Circle, Line, Path } from 'react-native-svg';
import { bandPath, hatchPath, type Arc } from '@/components/face/arcs';
import { FaceLayer } from '@/components/face/FaceLayer';
import { HourMarks } from '@/components/face/HourMarks';
import { fromIso, SECOND, type Instant } from '@/core/time';
import { degreesIn, DIAL, handAngle, pointAt } from '@/domain/dial/geometry';
import type { RunningSession } from '@/domain/rows';
import { plannedSpan } from '@/domain/sessions/session';
import { useClock, useLocalClock } from '@/hooks/useClock';
import { useCategoryLook } from '@/hooks/useData';
import { useTheme } from '@/hooks/useTheme';

const RING = { radius: DIAL.outerRing, width: DIAL.ringWidth };
/** The hand moves a third of a point in this time. */
const REPAINT_MS = 15 * SECOND;

/** The session on the clock face: its plan pale, the time spent solid, any overrun hatched. */
export function TimerRing({ session }: { readonly session: RunningSession }): ReactNode {
  const { colors, slotColor } = useTheme();
  const { fill } = slotColor(useCategoryLook(session.categoryId).slot);
  const now = useClock((instant) => instant - (instant % REPAINT_MS));
  const hand = handAngle(now, useLocalClock().zone);

  const arc = (start: Instant, end: Instant): Arc => ({
    ...RING,
    from: hand + degreesIn(start - now),
    degrees: degreesIn(end - start),
  });
  const planned = plannedSpan(session);
  const start = fromIso(session.actualStart);
  const inner = pointAt(RING.radius - RING.width / 2 - 6, hand);
  const outer = pointAt(RING.radius + RING.width / 2 + 3, hand);

  return (
    <FaceLayer>
      <HourMarks />
      <Circle
        r={RING.radius}
        fill="none"
        stroke={colors.edge}
        strokeOpacity={0.16}
        strokeWidth={RING.width}
      />
      <Path
        testID="planned-arc"
        d={bandPath(arc(planned.start, planned.end))}
        fill={fill}
        fillOpacity={0.3}
        stroke={fill}
      />
      <Path d={bandPath(arc(start, Math.min(now, planned.end)))} fill={fill} />
      {now > planned.end && (
        <Path d={hatchPath(arc(Math.max(start, planned.end), now))} stroke={fill} strokeWidth={2} />
      )}
      <Line
        x1={inner.x}
        y1={inner.y}
        x2={outer.x}
        y2={outer.y}
        stroke={colors.ink}
        strokeWidth={3}
        strokeLinecap="round"
      />
    </FaceLayer>
  );
}
