import type { ReactNode } from 'react';
import { IntrusionLine } from '@/components/text/IntrusionLine';
import { activitySpanOf } from '@/domain/plan/planKeeping';
import type { RunningSession } from '@/domain/rows';
import { seemsForgotten } from '@/domain/sessions/overrunOffers';
import { useThisMinute } from '@/hooks/useClock';
import { useIntrusion } from '@/hooks/useIntrusion';

interface TimerIntrusionProps {
  readonly session: RunningSession;
  /** Shown when it costs nothing. */
  readonly children?: ReactNode;
}

/** What the session costs the next plan item, as planned or as it overruns. */
export function TimerIntrusion({ session, children }: TimerIntrusionProps): ReactNode {
  const now = useThisMinute();
  const intrusion = useIntrusion(activitySpanOf(session, now));
  return intrusion && !seemsForgotten(session, now) ? <IntrusionLine {...intrusion} /> : children;
}
