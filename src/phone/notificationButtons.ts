import { setNotificationCategoryAsync } from 'expo-notifications';
import { bestEffort } from '@/core/bestEffort';
import type { ReminderButton } from '@/services/reminderScheduler';

/** A plan's hundreds of reminders share a few lists, and on Android each call is a broadcast. */
const registered = new WeakSet<readonly ReminderButton[]>();

/** Resolves to the `categoryIdentifier` that gives a notification these buttons. */
export async function registerButtons(buttons: readonly ReminderButton[]): Promise<string> {
  const id = buttons.map(({ action }) => action).join('_');
  if (registered.has(buttons)) return id;
  registered.add(buttons);
  const actions = buttons.map(({ action, label }) => ({
    identifier: action,
    buttonTitle: label,
    // An app that was killed hears of a press only if the press opens it.
    options: { opensAppToForeground: true },
  }));
  // Without its buttons, a notification still shows.
  await bestEffort(() => setNotificationCategoryAsync(id, actions));
  return id;
}
