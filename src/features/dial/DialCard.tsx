import type { ReactNode } from 'react';
import { ResumeCard } from '@/components/ResumeCard';
import { mostUsefulCard } from '@/domain/dial/mostUsefulCard';
import { isDue } from '@/domain/plan/planItem';
import { comingItems } from '@/domain/plan/restOfDay';
import { recordToResume } from '@/domain/sessions/resume';
import { actOnTimer } from '@/flows/timerFlow';
import { useApp } from '@/hooks/useApp';
import { useClock } from '@/hooks/useClock';
import { useDataNow } from '@/hooks/useDataNow';
import { NextItemCard } from './NextItemCard';
import { ShiftCard } from './ShiftCard';
import { useShiftOffer } from './useShiftOffer';

/** The one card under the chips, if there is anything to offer. */
export function DialCard(): ReactNode {
  const app = useApp();
  const shift = useShiftOffer();
  const record = useDataNow(recordToResume);
  const [item] = useDataNow(comingItems) ?? [];
  const isItemDue = useClock((now) => item && isDue(item, now));
  const itemCard = item && <NextItemCard item={item} />;

  return mostUsefulCard({
    shift: shift && <ShiftCard shift={shift} />,
    dueItem: isItemDue && itemCard,
    resume: record && (
      <ResumeCard
        record={record}
        onResume={(plan) => void actOnTimer(app, { type: 'start', plan })}
      />
    ),
    nextItem: itemCard,
  });
}
