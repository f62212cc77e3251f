import { bestEffort } from '@/core/bestEffort';
import { lengthOf, type Instant } from '@/core/time';
import { together } from '@/core/together';
import { REMINDER_IDS, ringTimeOf, type ReminderId } from '@/domain/reminders';
import type { RunningSession } from '@/domain/rows';
import { plannedSpan } from '@/domain/sessions/session';
import type { Settings } from '@/domain/settings';
import { soundFor } from '@/domain/sounds';
import type { UserData } from '@/domain/userData';
import { t } from '@/i18n/strings';
import type { ReminderMessage } from '@/services/reminderScheduler';
import type { Unsubscribe } from '@/services/services';
import { categoryLook } from '@/theme/categoryLook';
import type { App } from './app';
import { keepInStep } from './keepInStep';
import { askForReminderPermission, readReminderPermission } from './permissionActions';
import { playChosenSound } from './soundActions';

/** All that the reminders depend on. */
interface Basis extends Pick<Settings, ReminderId | 'soundId'> {
  readonly running: RunningSession | null;
  readonly categoryName: string;
}

const basisOf = ({ sessions: { running }, categories, settings }: UserData): Basis => ({
  running,
  categoryName: running ? categoryLook(categories, running.categoryId).name : '',
  soundId: settings.soundId,
  remindAtEnd: settings.remindAtEnd,
  remindBefore5: settings.remindBefore5,
});

const messageFor = (id: ReminderId, session: RunningSession, title: string): ReminderMessage => ({
  title,
  body: t(`reminders.${id}`, { duration: lengthOf(plannedSpan(session)) }).spoken,
  sessionId: session.id,
  plannedEnd: session.plannedEnd,
});

/** Makes each reminder sound once: by the system where it will, else by the app while it is open. */
export function followReminders(app: App): Unsubscribe {
  const { reminders, clock } = app.services;
  const notAccepted = new Set<ReminderId>();
  let hasPrompted = app.hints.getState().hasAnsweredPrompt;

  function promptOnce(): void {
    if (hasPrompted || app.reminderPermission.getState() !== 'askable') return;
    hasPrompted = true;
    // Not awaited, so that a prompt left unanswered holds nothing up.
    void askForReminderPermission(app);
  }

  async function renew(id: ReminderId, basis: Basis): Promise<void> {
    const { running, categoryName, soundId } = basis;
    // Scheduling alone would leave one that is shown, and on iOS a pending one if it failed.
    await bestEffort(() => reminders.cancel(id));
    const at = ringTimeOf(id, running, basis, clock.now());
    if (!running || at === null) return;

    notAccepted.add(id);
    const message = messageFor(id, running, categoryName);
    await reminders.schedule(id, at, soundFor(soundId), message);
    notAccepted.delete(id);
  }

  async function renewAll(basis: Basis): Promise<void> {
    await readReminderPermission(app);
    if (basis.running && app.clock.getState().isInForeground) promptOnce();
    // Also while blocked, since the user may allow them and not come back to the app.
    for (const id of REMINDER_IDS) await bestEffort(() => renew(id, basis));
  }

  function ringIfLeftToApp(since: Instant, now: Instant): void {
    const { sessions, settings } = app.data.getState();
    const leftToApp =
      app.reminderPermission.getState() === 'allowed' ? [...notAccepted] : REMINDER_IDS;
    const times = leftToApp.map((id) => ringTimeOf(id, sessions.running, settings, since));
    if (times.some((at) => at !== null && at <= now)) playChosenSound(app, 'reminder');
  }

  return together(
    keepInStep(app, basisOf, renewAll),
    app.clock.subscribe(({ now }, previous) => {
      if (previous.isInForeground) ringIfLeftToApp(previous.now, now);
    }),
  );
}
