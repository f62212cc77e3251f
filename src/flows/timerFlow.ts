import { createStore } from 'zustand/vanilla';
import { MINUTE } from '@/core/time';
import { SHORTEST_RECORD_MS } from '@/domain/limits';
import type { RunningSession } from '@/domain/rows';
import { actualMsOf, firstEstimateMs, type EndedSession } from '@/domain/sessions/session';
import type { Confirmation, EndQuestion, SessionEvent } from '@/domain/sessions/sessionEvents';
import { categoryName } from '@/i18n/categoryName';
import { t } from '@/i18n/strings';
import { runningSession, sendToTimer } from '@/state/actions/timerActions';
import type { App } from '@/state/app';
import { ask, type Question } from '@/state/questionStore';
import { hideToast, showToast } from '@/state/toastStore';
import { openRecord, openTimer } from './navigation';

/** The timer shows this as a sheet, so one raised elsewhere waits here until the timer is open. */
export const endQuestionStore = createStore<EndQuestion | null>(() => null);

export const dropEndQuestion = (): void => endQuestionStore.setState(null);

const nameOf = (app: App, categoryId: string): string =>
  categoryName(app.data.getState().categories, categoryId);

function questionFor(app: App, { type, categoryId, elapsedMs: duration }: Confirmation): Question {
  const name = nameOf(app, categoryId);
  if (type === 'askToSwitch')
    return {
      icon: 'swap-horizontal',
      title: t('plan.switch.title', { name }),
      text:
        duration !== null && duration >= SHORTEST_RECORD_MS
          ? t('plan.switch.recorded', { duration }).spoken
          : t('plan.switch.tooShort'),
      yes: t('plan.switch.confirm'),
      no: t('timer.discard.keep'),
    };
  return {
    icon: 'trash-outline',
    title: t('timer.discard.title'),
    text:
      duration === null
        ? t('timer.discard.textNoLength', { name })
        : t('timer.discard.text', { name, duration }),
    yes: t('timer.discard'),
    no: t('timer.discard.keep'),
    isDestructive: true,
  };
}

function noteStart(app: App, session: RunningSession): void {
  app.services.playHaptic('success');
  hideToast();
  if (session.continuesId) return;
  app.hints.setState(({ lastLengthMin }) => ({
    lastLengthMin: { ...lastLengthMin, [session.categoryId]: firstEstimateMs(session) / MINUTE },
  }));
}

function tellOfEnd(app: App, session: EndedSession): void {
  if (session.state === 'discarded') return showToast({ text: t('timer.tooShort') });
  const name = nameOf(app, session.categoryId);
  showToast({
    text: t('timer.recorded', { name, duration: actualMsOf(session) }),
    action: { label: t('timer.viewRecord'), run: () => openRecord(session.id) },
  });
}

/**
 * The one way that a person changes the timer: it asks what has to be asked, and says what became
 * of a session. Resolves to whether the timer then has something to show.
 */
export async function actOnTimer(app: App, event: SessionEvent): Promise<boolean> {
  const before = runningSession(app);
  const outcome = sendToTimer(app, event);
  switch (outcome.type) {
    case 'askLength':
    case 'askWhichEnd':
      endQuestionStore.setState(outcome, true);
      break;
    case 'askToSwitch':
    case 'askToDiscard':
      if (!(await ask(questionFor(app, outcome)))) return false;
      // If sync replaced the session while the question was open, the yes was not about this one.
      return actOnTimer(app, runningSession(app)?.id === before?.id ? outcome.event : event);
    case 'changed':
      dropEndQuestion();
      if (outcome.running && outcome.running.id !== before?.id) noteStart(app, outcome.running);
      if (outcome.ended && event.type !== 'discard') tellOfEnd(app, outcome.ended);
  }
  return runningSession(app) !== null;
}

/** For what is asked away from the timer, as by a notification, a link or the plan. */
export async function actFromOutside(app: App, event: SessionEvent): Promise<void> {
  if (await actOnTimer(app, event)) openTimer();
}
