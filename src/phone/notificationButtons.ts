import { setNotificationCategoryAsync } from 'expo-notifications';
import { bestEffort } from '@/core/bestEffort';
import type { ReminderButton } from '@/services/reminderScheduler';

/** Resolves to the `categoryIdentifier` that gives a notification these buttons. */
export async function registerButtons(buttons: readonly ReminderButton[]): Promise<string> {
  const id = buttons.map(({ action }) => action).join('_');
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
