import { fromIso, SECOND, type Instant, type IsoTime } from '@/core/time';
import type { FinishedSession, RunningSession } from '../rows';
import { seemsForgotten } from './overrunOffers';
import {
  discardedSession,
  endedAt,
  extendedSession,
  isLongEnough,
  movedBack,
  nextPhaseOf,
  startedSession,
  type EndedSession,
  type SessionPlan,
} from './session';

const REPEAT_WITHIN_MS = 10 * SECOND;

/** Sync can replace the running session under any button, so an event names the one that it saw. */
interface About {
  readonly sessionId: string;
}

/** `next` switches to the phase that the session names as following it. */
export type EndingEvent = About & {
  /** The answer to an `EndQuestion`. Left out, the session ends now. */
  readonly end?: Instant;
} & ({ readonly type: 'stop' | 'next' } | { readonly type: 'switch'; readonly plan: SessionPlan });

interface ExtendEvent extends About {
  readonly type: 'extend';
  /** The end that a notification or a link showed, so that a press reported twice extends once. */
  readonly plannedEnd?: IsoTime;
  readonly isFromNow?: boolean;
}

export type SessionEvent =
  | { readonly type: 'start'; readonly plan: SessionPlan }
  | ExtendEvent
  | EndingEvent
  | (About & { readonly type: 'discard'; readonly isConfirmed?: boolean });

interface SessionChange {
  readonly type: 'changed';
  readonly ended?: EndedSession;
  readonly running?: RunningSession;
}

/** The clock cannot be taken for the session's end. Send the event again, with an `end`. */
export interface EndQuestion {
  readonly type: 'askLength' | 'askWhichEnd';
  readonly event: EndingEvent;
}

/** A yes sends `event`. */
export interface Confirmation {
  readonly type: 'askToSwitch' | 'askToDiscard';
  readonly event: SessionEvent;
  readonly categoryId: string;
  /** Null if the clock cannot tell. */
  readonly elapsedMs: number | null;
}

export type SessionOutcome =
  | SessionChange
  | EndQuestion
  | Confirmation
  /** The event has been acted on already, comes too late, or its session no longer runs. */
  | { readonly type: 'stale' };

interface EventContext {
  readonly now: Instant;
  readonly newId: () => string;
  /** Whether this device has seen its clock go back while the session ran. */
  readonly wasClockSetBack: boolean;
  /** The record that ended as the session began. */
  readonly previous?: FinishedSession;
}

const STALE = { type: 'stale' } as const;

function elapsedMsOf(session: RunningSession, context: EventContext): number | null {
  const elapsedMs = context.now - fromIso(session.actualStart);
  return elapsedMs < 0 || context.wasClockSetBack ? null : elapsedMs;
}

function endQuestionFor(
  session: RunningSession,
  event: EndingEvent,
  context: EventContext,
): EndQuestion | null {
  if (event.end !== undefined) return null;
  if (elapsedMsOf(session, context) === null) return { type: 'askLength', event };
  return seemsForgotten(session, context.now) ? { type: 'askWhichEnd', event } : null;
}

/** A double tap on Start, or Start now for the plan item that is running. */
const isRepeat = (session: RunningSession, plan: SessionPlan, now: Instant): boolean =>
  plan.sourcePlanItemId
    ? plan.sourcePlanItemId === session.sourcePlanItemId
    : plan.categoryId === session.categoryId &&
      Math.abs((plan.start ?? now) - fromIso(session.plannedStart)) < REPEAT_WITHIN_MS;

function outcomeOfStart(
  session: RunningSession | null,
  plan: SessionPlan,
  context: EventContext,
): SessionOutcome {
  if (!session)
    return { type: 'changed', running: startedSession(plan, context.newId(), context.now) };
  if (isRepeat(session, plan, context.now)) return STALE;
  const { id: sessionId, categoryId } = session;
  const event = { type: 'switch', sessionId, plan } as const;
  const elapsedMs = elapsedMsOf(session, context);
  return (
    endQuestionFor(session, event, context) ?? { type: 'askToSwitch', event, categoryId, elapsedMs }
  );
}

/** 61 minutes from 09:00, on a clock set back to 09:01, would end in the future: they end now. */
function endedOnThisClock(
  session: RunningSession,
  end: Instant,
  { now, wasClockSetBack }: EventContext,
): EndedSession {
  return wasClockSetBack && end > now
    ? endedAt(movedBack(session, end - now), now)
    : endedAt(session, end);
}

function outcomeOfEnding(
  session: RunningSession,
  event: EndingEvent,
  context: EventContext,
): SessionOutcome {
  const { now, newId, previous } = context;
  const plan =
    event.type === 'switch' ? event.plan : event.type === 'next' && nextPhaseOf(session, previous);
  if (event.type === 'next' && !plan) return STALE;
  return (
    endQuestionFor(session, event, context) ?? {
      type: 'changed',
      ended: endedOnThisClock(session, event.end ?? now, context),
      running: plan ? startedSession({ ...plan, start: now }, newId(), now) : undefined,
    }
  );
}

/** What an event does to the timer, wherever it comes from. `session` is the running one, if any. */
export function outcomeOf(
  session: RunningSession | null,
  event: SessionEvent,
  context: EventContext,
): SessionOutcome {
  if (event.type === 'start') return outcomeOfStart(session, event.plan, context);
  if (session?.id !== event.sessionId) return STALE;

  switch (event.type) {
    case 'extend': {
      if (event.plannedEnd && event.plannedEnd !== session.plannedEnd) return STALE;
      // Pressed on a reminder four days later, it would plan those 96 h, and Stop would ask nothing.
      if (event.isFromNow && seemsForgotten(session, context.now)) return STALE;
      const from = Math.max(fromIso(session.plannedEnd), event.isFromNow ? context.now : 0);
      return { type: 'changed', running: extendedSession(session, from) };
    }
    case 'discard': {
      const elapsedMs = elapsedMsOf(session, context);
      if (event.isConfirmed || (elapsedMs !== null && !isLongEnough(session, context.now)))
        return { type: 'changed', ended: discardedSession(session, context.now) };
      const confirmed = { ...event, isConfirmed: true };
      return { type: 'askToDiscard', event: confirmed, categoryId: session.categoryId, elapsedMs };
    }
    default:
      return outcomeOfEnding(session, event, context);
  }
}
