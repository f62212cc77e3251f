import { memo, type ReactNode } from 'react';
import { Circle, Line, Path } from 'react-native-svg';
import { bandPath } from '@/components/face/arcs';
import { MINUTE } from '@/core/time';
import {
  BAND_WIDTH,
  handAngle,
  pointAt,
  ringRadius,
  RINGS,
  sectorOf,
} from '@/domain/dial/geometry';
import { SLOTS } from '@/domain/limits';
import { useLocalClock, useThisMinute } from '@/hooks/useClock';
import { useData } from '@/hooks/useData';
import { useTheme } from '@/hooks/useTheme';
import type { SweepStore } from '../sweepGesture';
import { useAim } from '../useAim';
import { LikelyArc } from './LikelyArc';

/** For the shapes that stay where they are as the finger moves. */
const StillCircle = memo(Circle);
const StillLine = memo(Line);

/** The hour hand. During a drag it points at the planned end, and trails the planned span. */
export function Hand({ sweeps }: { readonly sweeps: SweepStore }): ReactNode {
  const { colors, slotColor } = useTheme();
  const active = useData(({ categories }) => categories.active);
  const start = useThisMinute();
  const { zone } = useLocalClock();
  const aim = useAim(sweeps);

  const slot = aim?.slot ?? SLOTS.find((candidate) => active[candidate]) ?? 1;
  const category = active[slot];
  const color = category ? slotColor(slot).fill : aim ? colors.edge : colors.action;
  const { from, degrees } = sectorOf(
    { start, end: start + (aim?.durationMin ?? 0) * MINUTE },
    zone,
  );
  const radius = ringRadius(slot);
  const planned = { radius, width: BAND_WIDTH + 1, from, degrees };
  const knob = pointAt(radius, from + degrees);
  const now = pointAt(RINGS.rim, handAngle(start, zone));

  return (
    <>
      {aim && (
        <>
          <StillCircle
            r={radius}
            fill="none"
            stroke={color}
            strokeWidth={BAND_WIDTH}
            strokeOpacity={0.16}
          />
          <Path
            d={bandPath({ radius: radius / 2, width: radius, from, degrees })}
            fill={color}
            fillOpacity={0.1}
          />
          <Path d={bandPath(planned)} fill={color} />
          {category && aim.durationMin && (
            <LikelyArc
              plan={{ categoryId: category.id, durationMin: aim.durationMin }}
              band={planned}
              color={color}
            />
          )}
          <StillLine x2={now.x} y2={now.y} stroke={colors.ink} strokeWidth={1.2} />
        </>
      )}
      <Line x2={knob.x} y2={knob.y} stroke={color} strokeWidth={6} />
      <StillCircle r={6.5} fill={colors.card} stroke={color} strokeWidth={6} />
      <Circle
        testID="knob"
        cx={knob.x}
        cy={knob.y}
        r={13}
        fill={colors.card}
        stroke={color}
        strokeWidth={4.5}
      />
    </>
  );
}
