import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';
import { bestEffort } from '@/core/bestEffort';
import { SECOND, type Instant } from '@/core/time';
import { t } from '@/i18n/strings';
import type { ReminderAnswer, ReminderScheduler } from '@/services/reminderScheduler';
import { clock } from './clock';
import {
  channelIdOf,
  channelPermission,
  fileNameOf,
  makeChannel,
  VIBRATION_MS,
} from './reminderChannels';

const BUTTON_SET = 'reminder';
const BUTTONS = ['stop', 'extend'] as const;
const SHORTEST_LEAD_MS = 2 * SECOND;

// Without a handler that answers at once, nothing shows or sounds while the app is open.
Notifications.setNotificationHandler({
  async handleNotification({ request }) {
    const isAlert = request.content.data?.quiet !== true;
    return {
      shouldShowBanner: isAlert,
      shouldPlaySound: isAlert,
      shouldShowList: true,
      shouldSetBadge: false,
    };
  },
});

const registerButtons = (): Promise<unknown> =>
  Notifications.setNotificationCategoryAsync(
    BUTTON_SET,
    BUTTONS.map((identifier) => ({
      identifier,
      buttonTitle: t(`timer.${identifier}`),
      // An app that was killed hears of a press only if the press opens it.
      options: { opensAppToForeground: true },
    })),
  );

/** iOS cuts a date to whole seconds, which would ring early, and refuses one that is then past. */
const triggerDateFor = (at: Instant): Instant =>
  Math.max(Math.ceil(at / SECOND) * SECOND, clock.now() + SHORTEST_LEAD_MS);

const textOrNothing = (value: unknown): string | undefined =>
  typeof value === 'string' ? value : undefined;

function answerFrom(response: Notifications.NotificationResponse): ReminderAnswer {
  const { data } = response.notification.request.content;
  return {
    action: BUTTONS.find((button) => button === response.actionIdentifier) ?? 'open',
    sessionId: textOrNothing(data?.sessionId),
    plannedEnd: textOrNothing(data?.plannedEnd),
  };
}

export const reminders: ReminderScheduler = {
  async schedule(id, at, sound, { title, body, ...subject }) {
    if (at <= clock.now()) return reminders.cancel(id);
    // Without its channel or its buttons, a reminder still rings.
    await Promise.all([bestEffort(() => makeChannel(sound)), bestEffort(registerButtons)]);
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: {
        title,
        body,
        data: subject,
        sound: fileNameOf(sound) ?? false,
        // With neither sound nor vibration, Android shows no banner.
        vibrate: VIBRATION_MS,
        categoryIdentifier: BUTTON_SET,
        interruptionLevel: 'timeSensitive',
        priority: Notifications.AndroidNotificationPriority.HIGH,
      },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: triggerDateFor(at),
        channelId: channelIdOf(sound),
      },
    });
  },

  async cancel(id) {
    await Promise.all([
      bestEffort(() => Notifications.cancelScheduledNotificationAsync(id)),
      bestEffort(() => Notifications.dismissNotificationAsync(id)),
    ]);
  },

  async permission(sound) {
    const { status, canAskAgain, ios } = await Notifications.getPermissionsAsync();
    // Android says "denied" before its first prompt, so only `canAskAgain` tells the two apart.
    if (status !== 'granted') return canAskAgain ? 'askable' : 'blocked';
    return ios && !ios.allowsSound ? 'muted' : channelPermission(sound);
  },

  async prompt(sound) {
    // Android may prompt only once a channel exists.
    await bestEffort(() => makeChannel(sound));
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  },

  openSystemSettings: () => Linking.openSettings(),

  onAnswer(listener) {
    function report(response: Notifications.NotificationResponse | null): void {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      listener(answerFrom(response));
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(report);
    report(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
};
