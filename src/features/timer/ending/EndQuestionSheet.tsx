import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { Instant } from '@/core/time';
import type { RunningSession } from '@/domain/rows';
import { actOnTimer, dropEndQuestion, endQuestionStore } from '@/flows/timerFlow';
import { useApp } from '@/hooks/useApp';
import { FinishSheet } from './FinishSheet';
import { LengthSheet } from './LengthSheet';

/** Asks for the end that the clock could not give, then carries out the event that needed it. */
export function EndQuestionSheet({ session }: { readonly session: RunningSession }): ReactNode {
  const app = useApp();
  const question = useStore(endQuestionStore);
  if (question?.event.sessionId !== session.id) return null;

  const { type, event } = question;
  const onEnd = (end: Instant): void => void actOnTimer(app, { ...event, end });
  const sheet = { session, onEnd, onClose: dropEndQuestion };
  return type === 'askLength' ? (
    <LengthSheet {...sheet} isSwitching={event.type !== 'stop'} />
  ) : (
    <FinishSheet {...sheet} offersChoices />
  );
}
