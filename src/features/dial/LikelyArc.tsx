import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { bandPath, type Arc } from '@/components/face/arcs';
import { MINUTES_PER_DEGREE } from '@/domain/dial/geometry';
import type { SessionPlan } from '@/domain/sessions/session';
import { useTheme } from '@/hooks/useTheme';
import { useLikelyMinutes } from './useLikelyMinutes';

interface LikelyArcProps {
  readonly plan: SessionPlan;
  readonly planned: Arc;
  readonly color: string;
}

/** The stretch between the planned end and the likely one is faint, whichever comes first. */
export function LikelyArc({ plan, planned, color }: LikelyArcProps): ReactNode {
  const { colors } = useTheme();
  const likelyMin = useLikelyMinutes(plan);
  if (!likelyMin) return null;

  const beyond = likelyMin / MINUTES_PER_DEGREE - planned.degrees;
  const from = planned.from + planned.degrees + Math.min(0, beyond);
  return (
    <Path
      testID="likely-arc"
      d={bandPath({ ...planned, from, degrees: Math.abs(beyond) })}
      fill={beyond > 0 ? color : colors.page}
      fillOpacity={0.38}
    />
  );
}
