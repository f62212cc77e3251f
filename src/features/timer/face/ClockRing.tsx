import type { ReactNode } from 'react';
import { Circle, Path } from 'react-native-svg';
import { bandPath, hatchPath, type Arc } from '@/components/face/arcs';
import { groupsOf } from '@/core/groups';
import { fromIso, HOUR, SECOND, type Span } from '@/core/time';
import { handAngle, pointAt, RINGS, sectorOf } from '@/domain/dial/geometry';
import { itemSpanOf } from '@/domain/plan/planTimeline';
import { comingItems } from '@/domain/plan/restOfDay';
import type { RunningSession } from '@/domain/rows';
import { plannedSpan } from '@/domain/sessions/session';
import { useClock, useLocalClock } from '@/hooks/useClock';
import { useData } from '@/hooks/useData';
import { useDataNow } from '@/hooks/useDataNow';
import { useTheme } from '@/hooks/useTheme';

const WIDTH = 12;
const RING = { radius: RINGS.rim - WIDTH / 2, width: WIDTH };
/** The hand moves a third of a point in this time. */
const REPAINT_MS = 15 * SECOND;

/** The session on the clock: its plan pale, the time spent solid, any overrun hatched. */
export function ClockRing({ session }: { readonly session: RunningSession }): ReactNode {
  const { colors, slotColor } = useTheme();
  const byId = useData(({ categories }) => categories.byId);
  const now = useClock((instant) => instant - (instant % REPAINT_MS));
  const { zone } = useLocalClock();
  const coming = useDataNow(comingItems) ?? [];

  const colorOf = (categoryId: string): string =>
    slotColor(byId.get(categoryId)?.slot ?? null).fill;
  const arc = (span: Span): Arc => ({ ...RING, ...sectorOf(span, zone) });
  const fill = colorOf(session.categoryId);
  const planned = plannedSpan(session);
  const start = fromIso(session.actualStart);
  // An item that lies a whole turn after the start would be drawn over the session.
  const outlined = coming.map(itemSpanOf).filter(({ end }) => end <= start + 12 * HOUR);
  const hand = [RINGS.rim - WIDTH - 3, RINGS.rim + 3].map((radius) =>
    pointAt(radius, handAngle(now, zone)),
  );

  return (
    <>
      <Circle
        r={RING.radius}
        fill="none"
        stroke={colors.edge}
        strokeOpacity={0.2}
        strokeWidth={WIDTH}
      />
      {groupsOf(outlined, ({ item }) => colorOf(item.categoryId)).map((ofColor, index) => (
        <Path
          key={index}
          testID="plan-outline"
          d={ofColor.map(arc).map(bandPath).join('')}
          fill="none"
          stroke={colorOf(ofColor[0].item.categoryId)}
          strokeWidth={1.4}
          strokeDasharray={[4, 3]}
        />
      ))}
      <Path
        testID="planned-arc"
        d={bandPath(arc(planned))}
        fill={fill}
        fillOpacity={0.3}
        stroke={fill}
      />
      <Path d={bandPath(arc({ start, end: Math.min(now, planned.end) }))} fill={fill} />
      {now > planned.end && (
        <Path
          d={hatchPath(arc({ start: Math.max(start, planned.end), end: now }))}
          stroke={fill}
          strokeWidth={2}
        />
      )}
      <Path
        d={`M${hand.map(({ x, y }) => `${x} ${y}`).join('L')}`}
        stroke={colors.ink}
        strokeWidth={2.5}
        strokeLinecap="round"
      />
    </>
  );
}
