import type { ReactNode } from 'react';
import { ResumeCard } from '@/components/ResumeCard';
import { ShiftCard } from '@/components/ShiftCard';
import { mostUsefulCard } from '@/domain/dial/mostUsefulCard';
import { comingItems } from '@/domain/plan/restOfDay';
import { nearestStartable } from '@/domain/plan/verdicts';
import { recordToResume } from '@/domain/sessions/resume';
import { actOnTimer } from '@/flows/timerFlow';
import { useApp } from '@/hooks/useApp';
import { useDataNow } from '@/hooks/useDataNow';
import { useShiftOffer } from '@/hooks/useShiftOffer';
import { NextItemCard } from './NextItemCard';

/** The one card under the chips, if there is anything to offer. */
export function DialCard(): ReactNode {
  const app = useApp();
  const shift = useShiftOffer();
  const record = useDataNow(recordToResume);
  const due = useDataNow(nearestStartable);
  const [next] = useDataNow(comingItems) ?? [];

  return mostUsefulCard({
    shift: shift && <ShiftCard shift={shift} />,
    dueItem: due && <NextItemCard item={due} canStart />,
    resume: record && (
      <ResumeCard
        record={record}
        onResume={(plan) => void actOnTimer(app, { type: 'start', plan })}
      />
    ),
    nextItem: next && <NextItemCard item={next} canStart={false} />,
  });
}
