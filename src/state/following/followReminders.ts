import { dequal } from 'dequal';
import { bestEffort } from '@/core/bestEffort';
import { DAY, type Instant } from '@/core/time';
import { together, type Unsubscribe } from '@/core/together';
import type { Catalog } from '@/domain/categories/catalog';
import { isTimerReminder, remindersFor, type ReminderSources } from '@/domain/reminders';
import { soundFor, type Sound } from '@/domain/sounds';
import type { ListedReminder, ReminderMessage } from '@/services/reminderScheduler';
import { askForReminderPermission, readReminderPermission } from '../actions/permissionActions';
import { playChosenSound } from '../actions/soundActions';
import type { App } from '../app';
import { keepInStep } from './keepInStep';
import { messageWriter } from './reminderMessage';

interface Sources extends ReminderSources {
  readonly categories: Catalog;
}

interface Wanted {
  readonly id: string;
  readonly at: Instant;
  readonly until: Instant;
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

  /**
   * What is only listed is then set anew: a force-stop takes Android's alarms, and iOS's are
   * countdowns, which a change of the clock leaves wrong. A launch does that for all, and a return
   * for the next day's, since a plan has hundreds.
   */
  async function readHeld(): Promise<void> {
    const isFarOff = ({ id, at = 0 }: ListedReminder): boolean =>
      at > clock.now() + DAY && held.get(id)?.at === at;
    const listed = await system.list();
    held = new Map(listed.map((one) => [one.id, (isFarOff(one) && held.get(one.id)) || one]));
  }

  /** One whose time stands is never cancelled: if it fell due just now, it has yet to ring. */
  function staleIds({ all }: Sources): string[] {
    const times = new Map(wanted.map(({ id, at }) => [id, at]));
    return [...held.values()]
      .filter(({ id, at }) => !times.has(id) || times.get(id) !== at)
      .map(({ id }) => id)
      .filter((id) => all || isTimerReminder(id));
  }

  async function schedule(reminder: Wanted): Promise<void> {
    const { id, at, sound, message } = reminder;
    if (at <= clock.now() || dequal(reminder, held.get(id))) return;
    await system.schedule(id, at, sound, message);
    held.set(id, reminder);
  }

  async function apply(sources: Sources, mayHaveDrifted: boolean): Promise<void> {
    const messageOf = messageWriter(sources.categories);
    wanted = remindersFor(sources, clock.now(), system.capacity).map((reminder) => ({
      id: reminder.id,
      at: reminder.at,
      until: reminder.until,
      sound: soundFor(sources.settings.soundId),
      message: messageOf(reminder),
    }));
    await readReminderPermission(app);
    if (sources.running && app.clock.getState().isInForeground) promptOnce();
    if (mayHaveDrifted) await bestEffort(readHeld);
    for (const id of staleIds(sources)) {
      await tellSystem(() => system.cancel(id));
      held.delete(id);
    }
    // Also while blocked, since the user may allow them and not come back to the app.
    for (const reminder of wanted) {
      // A timer that starts meanwhile goes first, and its turn then sets the rest.
      if (app.data.getState().sessions.running !== sources.running) return;
      await tellSystem(() => schedule(reminder));
    }
  }

  const follower = keepInStep(
    app,
    ({ sessions: { running }, settings, categories, all }) => ({
      running,
      settings,
      categories,
      all,
    }),
    apply,
  );

  function noticeRings(since: Instant, now: Instant): void {
    const hasJustCome = (time: Instant): boolean => since < time && time <= now;
    const isAllowed = app.reminderPermission.getState() === 'allowed';
    if (wanted.some(({ id, at }) => hasJustCome(at) && !(isAllowed && held.has(id))))
      playChosenSound(app, 'reminder');
    // A ring makes room for another, and one that is on show can go out of date.
    if (wanted.some(({ at, until }) => hasJustCome(at) || hasJustCome(until))) follower.refresh();
  }

  return together(
    follower.stop,
    () => (isFollowing = false),
    app.clock.subscribe(({ now }, previous) => {
      if (previous.isInForeground) noticeRings(previous.now, now);
    }),
  );
}
