import { dequal } from 'dequal';
import { bestEffort } from '@/core/bestEffort';
import type { Instant } from '@/core/time';
import { together, type Unsubscribe } from '@/core/together';
import type { Catalog } from '@/domain/categories/catalog';
import { remindersFor, type ReminderSources } from '@/domain/reminders';
import { soundFor, type Sound } from '@/domain/sounds';
import type { ListedReminder, ReminderMessage } from '@/services/reminderScheduler';
import type { App } from './app';
import { keepInStep } from './keepInStep';
import { askForReminderPermission, readReminderPermission } from './permissionActions';
import { reminderMessage } from './reminderMessage';
import { playChosenSound } from './soundActions';

interface Sources extends ReminderSources {
  readonly categories: Catalog;
}

interface Wanted {
  readonly id: string;
  readonly at: Instant;
  readonly sound: Sound;
  readonly message: ReminderMessage;
}

/**
 * Brings the system's notifications in line with `remindersFor`. Each sounds once: by the system
 * where it will, else by the app while it is open.
 */
export function followReminders(app: App): Unsubscribe {
  const { reminders: system, clock } = app.services;
  let wanted: readonly Wanted[] = [];
  /** What the system holds. Of one that it has only listed, the words and the sound are unknown. */
  let held = new Map<string, Wanted | ListedReminder>();
  let isFollowing = true;
  let hasPrompted = app.hints.getState().hasAnsweredPrompt;

  /** When Android remakes the screens, a new follower takes over, and would not know of a late call. */
  const tellSystem = (call: () => Promise<void>): Promise<void> =>
    bestEffort(() => isFollowing && call());

  function promptOnce(): void {
    if (hasPrompted || app.reminderPermission.getState() !== 'askable') return;
    hasPrompted = true;
    // Not awaited, so that a prompt left unanswered holds nothing up.
    void askForReminderPermission(app);
  }

  async function readHeld(): Promise<void> {
    held = new Map((await system.list()).map((listed) => [listed.id, listed]));
  }

  /** One whose time stands is never cancelled: if it fell due just now, it has yet to ring. */
  async function cancelStale(): Promise<void> {
    const times = new Map(wanted.map(({ id, at }) => [id, at]));
    for (const { id, at } of [...held.values()]) {
      if (times.has(id) && times.get(id) === at) continue;
      await tellSystem(() => system.cancel(id));
      held.delete(id);
    }
  }

  async function schedule(reminder: Wanted): Promise<void> {
    const { id, at, sound, message } = reminder;
    if (at <= clock.now() || dequal(reminder, held.get(id))) return;
    await system.schedule(id, at, sound, message);
    held.set(id, reminder);
  }

  async function apply(sources: Sources, mayHaveDrifted: boolean): Promise<void> {
    wanted = remindersFor(sources, clock.now(), system.capacity).map((reminder) => ({
      id: reminder.id,
      at: reminder.at,
      sound: soundFor(sources.settings.soundId),
      message: reminderMessage(reminder, sources.categories),
    }));
    await readReminderPermission(app);
    if (sources.running && app.clock.getState().isInForeground) promptOnce();
    // Those listed are then set anew: a force-stop takes Android's alarms, and iOS's are
    // countdowns, which a change of the clock leaves wrong.
    if (mayHaveDrifted) await bestEffort(readHeld);
    await cancelStale();
    // Also while blocked, since the user may allow them and not come back to the app.
    for (const reminder of wanted) await tellSystem(() => schedule(reminder));
  }

  const follower = keepInStep(
    app,
    ({ sessions: { running }, settings, categories }) => ({ running, settings, categories }),
    apply,
  );

  function noticeRings(since: Instant, now: Instant): void {
    const due = wanted.filter(({ at }) => since < at && at <= now);
    if (due.length === 0) return;
    const isAllowed = app.reminderPermission.getState() === 'allowed';
    if (!isAllowed || due.some(({ id }) => !held.has(id))) playChosenSound(app, 'reminder');
    // A ring makes room for another, and can outdate one that is on show.
    follower.refresh();
  }

  return together(
    follower.stop,
    () => (isFollowing = false),
    app.clock.subscribe(({ now }, previous) => {
      if (previous.isInForeground) noticeRings(previous.now, now);
    }),
  );
}
