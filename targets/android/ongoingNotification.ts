import {
  AndroidImportance,
  dismissNotificationAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { bestEffort } from '@/core/bestEffort';
import { t } from '@/i18n/strings';
import { registerButtons } from '@/phone/notificationButtons';
import type { Display, DisplayServices } from '../display';
import { timerViewOf } from '../timerView';

/** Posting under the same id replaces what is shown. */
const NOTIFICATION_ID = 'running-timer';

/** Android fixes a channel's settings when it is first made, so a change needs a new id. */
const CHANNEL_ID = 'running_timer_v1';

async function makeChannel(): Promise<void> {
  await setNotificationChannelAsync(CHANNEL_ID, {
    name: t('widgets.channel'),
    description: t('widgets.channel.about'),
    // Many phones keep anything less important off the Lock Screen.
    importance: AndroidImportance.DEFAULT,
    sound: null,
    enableVibrate: false,
    showBadge: false,
  });
}

/** The timer on Android's Lock Screen. It cannot tick, so it names the planned end. */
export function ongoingNotification({ clock }: DisplayServices): Display {
  return async (state) => {
    const view = timerViewOf(state, clock.now(), clock.local());
    // With no timer too, so that the system's settings follow a change of language.
    await bestEffort(makeChannel);
    if (!state || !view.running) return dismissNotificationAsync(NOTIFICATION_ID);

    await scheduleNotificationAsync({
      identifier: NOTIFICATION_ID,
      content: {
        title: view.words[view.phase].nameFirst,
        color: view.colors.light.fill,
        sound: false,
        sticky: true,
        autoDismiss: false,
        // The app's notification handler lists a quiet one with no banner or sound.
        data: { quiet: true, sessionId: state.sessionId, plannedEnd: state.plannedEnd },
        categoryIdentifier: await registerButtons([view.stop, view.extend]),
      },
      // A trigger with only a channel shows at once.
      trigger: { channelId: CHANNEL_ID },
    });
  };
}
