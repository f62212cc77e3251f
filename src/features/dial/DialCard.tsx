import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { DueCard } from '@/components/offers/DueCard';
import { ResumeCard } from '@/components/offers/ResumeCard';
import { ShiftCard } from '@/components/offers/ShiftCard';
import { TravelCard } from '@/components/offers/TravelCard';
import { mostUsefulCard } from '@/domain/dial/mostUsefulCard';
import { comingItems } from '@/domain/plan/restOfDay';
import { nearestStartable } from '@/domain/plan/verdicts';
import { recordToResume } from '@/domain/sessions/resume';
import type { SessionPlan } from '@/domain/sessions/session';
import { actOnTimer } from '@/flows/timerFlow';
import { useApp } from '@/hooks/useApp';
import { useDataNow } from '@/hooks/useDataNow';
import { useIsTravelOffered } from '@/hooks/useIsTravelOffered';
import { useShiftOffer } from '@/hooks/useShiftOffer';
import { NextItemCard } from './NextItemCard';

const openPlan = (): void => router.navigate('/plan');

/** The one card under the chips, if there is anything to offer. */
export function DialCard(): ReactNode {
  const app = useApp();
  const shift = useShiftOffer();
  const isTravelOffered = useIsTravelOffered();
  const record = useDataNow(recordToResume);
  const due = useDataNow(nearestStartable);
  const [next] = useDataNow(comingItems) ?? [];
  const start = (plan: SessionPlan): void => void actOnTimer(app, { type: 'start', plan });

  return mostUsefulCard({
    shift: shift && <ShiftCard shift={shift} />,
    travel: isTravelOffered && <TravelCard />,
    dueItem: due && <DueCard item={due} onOpen={openPlan} onStart={start} />,
    resume: record && <ResumeCard record={record} onResume={start} />,
    nextItem: next && <NextItemCard item={next} onOpen={openPlan} />,
  });
}
