import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { bandPath, type Arc } from '@/components/face/arcs';
import { MINUTE } from '@/core/time';
import { sectorOf } from '@/domain/dial/geometry';
import type { SessionPlan } from '@/domain/sessions/session';
import { useLocalClock, useThisMinute } from '@/hooks/useClock';
import { useTheme } from '@/hooks/useTheme';
import { useLikelyMinutes } from '../useLikelyMinutes';

interface LikelyArcProps {
  readonly plan: SessionPlan;
  readonly band: Pick<Arc, 'radius' | 'width'>;
  readonly color: string;
}

/** The stretch between the planned end and the likely one is faint, whichever comes first. */
export function LikelyArc({ plan, band, color }: LikelyArcProps): ReactNode {
  const { colors } = useTheme();
  const now = useThisMinute();
  const { zone } = useLocalClock();
  const likelyMin = useLikelyMinutes(plan);
  if (!likelyMin) return null;

  const start = now + Math.min(plan.durationMin, likelyMin) * MINUTE;
  const end = now + Math.max(plan.durationMin, likelyMin) * MINUTE;
  return (
    <Path
      testID="likely-arc"
      d={bandPath({ ...band, ...sectorOf({ start, end }, zone) })}
      fill={likelyMin > plan.durationMin ? color : colors.page}
      fillOpacity={0.38}
    />
  );
}
