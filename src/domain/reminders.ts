import { fromIso, lengthOf, MINUTE, type Instant } from '@/core/time';
import type { RequestSubject } from './outsideRequests';
import type { RunningSession } from './rows';
import { plannedSpan } from './sessions/session';
import type { Settings } from './settings';

/** What a button on a notification asks for. */
export type ReminderAction = 'stop' | 'extend' | 'fromNow' | 'next';

/** Each rings `fromMin` after the planned end, and its words are true until `untilMin` after it. */
const TIMER_REMINDERS = [
  { kind: 'remindAtEnd', fromMin: 0, untilMin: Infinity, actions: ['next', 'stop', 'extend'] },
  { kind: 'remindBefore5', fromMin: -5, untilMin: 0, actions: ['stop', 'extend'] },
  { kind: 'remindOver30', fromMin: 30, untilMin: Infinity, actions: ['next', 'stop', 'fromNow'] },
] as const;

/** Each is named after its switch. */
export type TimerReminderKind = (typeof TIMER_REMINDERS)[number]['kind'];

export interface Reminder {
  /** Lasts across launches and versions, so that a change replaces what the system holds. */
  readonly id: string;
  /** Chooses the words. */
  readonly kind: TimerReminderKind;
  readonly at: Instant;
  /** Once it has rung, it may stay on show until then. */
  readonly until: Instant;
  readonly categoryId: string;
  readonly plannedMs: number;
  readonly actions: readonly ReminderAction[];
  /** What its `next` button starts. */
  readonly followedBy?: RunningSession['followedBy'];
  readonly subject: RequestSubject;
}

/** All that decides which reminders exist. */
export interface ReminderSources {
  readonly running: RunningSession | null;
  readonly settings: Settings;
}

/** The running timer's, whether or not their time has passed. */
export function timerReminders({
  running,
  settings,
}: Pick<ReminderSources, 'running' | 'settings'>): Reminder[] {
  if (!running) return [];
  const { id: sessionId, categoryId, plannedEnd, followedBy } = running;
  const afterEnd = (minutes: number): Instant => fromIso(plannedEnd) + minutes * MINUTE;
  const switchedOn = TIMER_REMINDERS.filter(({ kind }) => settings[kind]);
  return switchedOn.map(({ kind, fromMin, untilMin, actions }) => ({
    id: kind,
    kind,
    at: afterEnd(fromMin),
    until: afterEnd(untilMin),
    categoryId,
    plannedMs: lengthOf(plannedSpan(running)),
    actions: actions.filter((action) => action !== 'next' || followedBy),
    followedBy,
    subject: { sessionId, plannedEnd },
  }));
}

/**
 * The notifications that should exist now: those that have rung and are still true, and as many of
 * those to come as the system has room for.
 */
export function remindersFor(sources: ReminderSources, now: Instant, capacity: number): Reminder[] {
  // What comes last here is the first to be left out.
  const byImportance = [...timerReminders(sources)];
  return [
    ...byImportance.filter(({ at }) => at > now).slice(0, capacity),
    ...byImportance.filter(({ at, until }) => at <= now && now < until),
  ];
}
