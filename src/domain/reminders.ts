import { firstPassing } from '@/core/search';
import { fromIso, lengthOf, MINUTE, type Instant } from '@/core/time';
import type { RequestSubject } from './outsideRequests';
import { DUE_WITHIN_MS } from './plan/planItem';
import { planItemSpan } from './plan/planTimeline';
import { isDone, planAsLived } from './plan/verdicts';
import type { PlanItem, RunningSession } from './rows';
import { plannedSpan } from './sessions/session';
import type { Settings } from './settings';
import type { UserData } from './userData';

/** What a button on a notification asks for. */
export type ReminderAction = 'stop' | 'extend' | 'fromNow' | 'next' | 'startItem';

/** Each rings `fromMin` after the planned end, and its words are true until `untilMin` after it. */
const TIMER_REMINDERS = [
  { kind: 'remindAtEnd', fromMin: 0, untilMin: Infinity, actions: ['next', 'stop', 'extend'] },
  { kind: 'remindBefore5', fromMin: -5, untilMin: 0, actions: ['stop', 'extend'] },
  { kind: 'remindOver30', fromMin: 30, untilMin: Infinity, actions: ['next', 'stop', 'fromNow'] },
] as const;

/** Each is named after its switch. */
export type TimerReminderKind = (typeof TIMER_REMINDERS)[number]['kind'];

const SECOND_CALL_MS = 10 * MINUTE;

export interface Reminder {
  /** Lasts across launches and versions, so that a change replaces what the system holds. */
  readonly id: string;
  /** Chooses the words. */
  readonly kind: TimerReminderKind | 'itemStarts' | 'itemWaits';
  readonly at: Instant;
  /** Once it has rung, it may stay on show until then. */
  readonly until: Instant;
  readonly categoryId: string;
  readonly label?: PlanItem['label'];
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
  /** While this is loading, the plan's reminders are unknown, which is not to say there are none. */
  readonly all: UserData | undefined;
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

export const isTimerReminder = (id: string): boolean =>
  TIMER_REMINDERS.some(({ kind }) => kind === id);

function itemReminders(item: PlanItem): Reminder[] {
  const { start, end } = planItemSpan(item);
  const reminder = (kind: Reminder['kind'], at: Instant, until: Instant): Reminder => ({
    id: `${kind}-${item.id}`,
    kind,
    at,
    until,
    categoryId: item.categoryId,
    label: item.label,
    plannedMs: end - start,
    actions: ['startItem'],
    subject: { planItemId: item.id },
  });
  return [
    reminder('itemStarts', start, start + SECOND_CALL_MS),
    reminder('itemWaits', start + SECOND_CALL_MS, Math.max(end, start + DUE_WITHIN_MS)),
  ];
}

/** Those of the items that have not been begun, nearest first, as far ahead as `count` items. */
function planReminders(data: UserData, now: Instant, count: number): Reminder[] {
  const items = data.plan.all;
  const next = firstPassing(items, ({ start }) => fromIso(start) > now);
  const last = items[next + count] ?? items.at(-1);
  if (!last || !data.settings.remindOfPlan) return [];
  const ahead = { start: now - DUE_WITHIN_MS, end: Math.max(now, fromIso(last.start)) + 1 };
  return planAsLived(data, ahead, now)
    .items.flatMap(({ item, verdict }) => (isDone(verdict) ? [] : itemReminders(item)))
    .sort((a, b) => a.at - b.at);
}

/**
 * The notifications that should exist now, the timer's first: those that have rung and are still
 * true, and as many of those to come as the system has room for.
 */
export function remindersFor(sources: ReminderSources, now: Instant, capacity: number): Reminder[] {
  const standing = (reminders: readonly Reminder[], room: number): Reminder[] => [
    ...reminders.filter(({ at }) => at > now).slice(0, room),
    ...reminders.filter(({ at, until }) => at <= now && now < until),
  ];
  // A timer's places stay free while none runs: a quick action starts one before the plan has loaded.
  const planRoom = Math.max(0, capacity - TIMER_REMINDERS.length);
  return [
    ...standing(timerReminders(sources), capacity),
    ...(sources.all ? standing(planReminders(sources.all, now, planRoom), planRoom) : []),
  ];
}
