import type { ReactNode } from 'react';
import { IntrusionLine } from '@/components/text/IntrusionLine';
import { fromIso } from '@/core/time';
import type { RunningSession } from '@/domain/rows';
import { useThisMinute } from '@/hooks/useClock';
import { useIntrusion } from '@/hooks/useIntrusion';

/** What the session costs the next plan item, as planned or as it overruns. */
export function TimerIntrusion({ session }: { readonly session: RunningSession }): ReactNode {
  const intrusion = useIntrusion({
    categoryId: session.categoryId,
    start: fromIso(session.actualStart),
    end: Math.max(useThisMinute(), fromIso(session.plannedEnd)),
  });
  return intrusion && <IntrusionLine {...intrusion} />;
}
