import type { ReactNode } from 'react';
import { View } from 'react-native';
import { DueCard } from '@/components/offers/DueCard';
import { ResumeCard } from '@/components/offers/ResumeCard';
import { Sheet } from '@/components/overlays/Sheet';
import { PlanList } from '@/components/PlanList';
import { canonicalId } from '@/domain/categories/catalog';
import { nearestStartable } from '@/domain/plan/verdicts';
import { resumableRecords } from '@/domain/sessions/resume';
import { isLongEnough, type SessionPlan } from '@/domain/sessions/session';
import type { EndingEvent } from '@/domain/sessions/sessionEvents';
import { actOnTimer } from '@/flows/timerFlow';
import { useApp } from '@/hooks/useApp';
import { useClock } from '@/hooks/useClock';
import { useCategoryLook, useData } from '@/hooks/useData';
import { useDataNow } from '@/hooks/useDataNow';
import { useRecentPlans } from '@/hooks/useRecentPlans';
import { useTheme } from '@/hooks/useTheme';
import { t } from '@/i18n/strings';
import { NextPhaseButton } from './NextPhaseButton';
import type { SessionSheetProps } from './useSessionSheet';

/** A morning of interruptions leaves more, which would push the categories out of sight. */
const RESUMES_ON_TOP = 2;

/** Ends the running session and starts another at the same instant. */
export function SwitchSheet({ session, onClose }: SessionSheetProps): ReactNode {
  const { tw } = useTheme();
  const app = useApp();
  const { name } = useCategoryLook(session.categoryId);
  const isRecorded = useClock((now) => isLongEnough(session, now));
  const due = useDataNow(nearestStartable);
  const resumable = useDataNow(resumableRecords) ?? [];
  const runningId = useData(({ categories }) => canonicalId(categories, session.categoryId));
  const recent = useRecentPlans();
  // The running category is the most recent of all, and the least likely to be wanted.
  const rankOf = ({ categoryId }: SessionPlan): number => Number(categoryId === runningId);

  function send(event: EndingEvent): void {
    onClose();
    void actOnTimer(app, event);
  }
  const switchTo = (plan: SessionPlan): void =>
    send({ type: 'switch', sessionId: session.id, plan });
  const resumes = resumable.map((record) => (
    <ResumeCard key={record.id} record={record} kind="tinted" onResume={switchTo} />
  ));

  return (
    <Sheet
      title={t('switch.title')}
      hint={t(isRecorded ? 'switch.hint' : 'switch.hintTooShort', { name })}
      onClose={onClose}
    >
      <View style={tw`gap-2`}>
        <NextPhaseButton
          session={session}
          onPress={() => send({ type: 'next', sessionId: session.id })}
        />
        {due && <DueCard item={due} onStart={switchTo} />}
        {resumes.slice(0, RESUMES_ON_TOP)}
        <PlanList
          plans={recent && [...recent].sort((a, b) => rankOf(a) - rankOf(b))}
          labelFor={(other) => t('switch.to', { name: other })}
          onChoose={switchTo}
        />
        {resumes.slice(RESUMES_ON_TOP)}
      </View>
    </Sheet>
  );
}
