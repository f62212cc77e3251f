import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { bestEffort } from '@/core/bestEffort';
import { SECOND, type Instant } from '@/core/time';
import type { OutsideRequest } from '@/domain/outsideRequests';
import type { ReminderScheduler } from '@/services/reminderScheduler';
import { clock } from './clock';
import { registerButtons } from './notificationButtons';
import {
  channelIdOf,
  channelPermission,
  fileNameOf,
  makeChannel,
  VIBRATION_MS,
} from './reminderChannels';

const SHORTEST_LEAD_MS = 2 * SECOND;

/** Android's notification of the running timer is no reminder, and marks itself so. */
const isReminder = ({ content }: Notifications.NotificationRequest): boolean =>
  content.data?.quiet !== true;

// Without a handler that answers at once, nothing shows or sounds while the app is open.
Notifications.setNotificationHandler({
  async handleNotification({ request }) {
    const isAlert = isReminder(request);
    return {
      shouldShowBanner: isAlert,
      shouldPlaySound: isAlert,
      shouldShowList: true,
      shouldSetBadge: false,
    };
  },
});

/** iOS cuts a date to whole seconds, which would ring early, and refuses one that is then past. */
const triggerDateFor = (at: Instant): Instant =>
  Math.max(Math.ceil(at / SECOND) * SECOND, clock.now() + SHORTEST_LEAD_MS);

function answerFrom(response: Notifications.NotificationResponse): OutsideRequest {
  const fields = Object.entries(response.notification.request.content.data ?? {});
  const subject = Object.fromEntries(fields.filter(([, value]) => typeof value === 'string'));
  return { ...subject, action: response.actionIdentifier };
}

export const reminders: ReminderScheduler = {
  // iOS drops any past 64. Android throws past 500 alarms, and the widget's count among them.
  capacity: Platform.OS === 'ios' ? 64 : 400,

  async schedule(id, at, sound, { title, body, buttons, ...subject }) {
    if (at <= clock.now()) return reminders.cancel(id);
    // Without its channel, a reminder still rings.
    await bestEffort(() => makeChannel(sound));
    const categoryIdentifier = await registerButtons(buttons);
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: {
        title,
        body,
        data: { ...subject, at },
        sound: fileNameOf(sound) ?? false,
        // With neither sound nor vibration, Android shows no banner.
        vibrate: VIBRATION_MS,
        categoryIdentifier,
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

  async list() {
    const [pending, shown] = await Promise.all([
      Notifications.getAllScheduledNotificationsAsync(),
      Notifications.getPresentedNotificationsAsync(),
    ]);
    return [...pending, ...shown.map(({ request }) => request)]
      .filter(isReminder)
      .map(({ identifier: id, content: { data } }) => ({
        id,
        at: typeof data?.at === 'number' ? data.at : undefined,
      }));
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
