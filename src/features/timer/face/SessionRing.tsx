import type { ReactNode } from 'react';
import { Circle, Path } from 'react-native-svg';
import { bandPath, hatchPath } from '@/components/face/arcs';
import type { RunningSession } from '@/domain/rows';
import { shareElapsed } from '@/domain/sessions/session';
import { useClock } from '@/hooks/useClock';
import { useCategoryLook } from '@/hooks/useData';
import { useTheme } from '@/hooks/useTheme';

const RING = { radius: 126, width: 28 };

/** One turn for the session, however short. An overrun goes round again, hatched. */
export function SessionRing({ session }: { readonly session: RunningSession }): ReactNode {
  const { slotColor } = useTheme();
  const { fill } = slotColor(useCategoryLook(session.categoryId).slot);
  const turned = useClock((now) => Math.floor(360 * Math.min(shareElapsed(session, now), 2)));
  const over = Math.max(0, turned - 360);
  return (
    <>
      <Circle
        r={RING.radius}
        fill="none"
        stroke={fill}
        strokeOpacity={0.18}
        strokeWidth={RING.width}
      />
      <Path
        testID="session-ring"
        d={bandPath({ ...RING, from: over, degrees: Math.min(turned, 360) - over })}
        fill={fill}
      />
      {over > 0 && (
        <Path d={hatchPath({ ...RING, from: 0, degrees: over })} stroke={fill} strokeWidth={2.2} />
      )}
    </>
  );
}
