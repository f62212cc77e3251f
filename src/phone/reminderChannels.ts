import {
  AndroidImportance,
  getNotificationChannelAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';
import { bestEffort } from '@/core/bestEffort';
import { SOUNDS, type Sound } from '@/domain/sounds';
import { t } from '@/i18n/strings';
import type { ReminderPermission } from '@/services/reminderScheduler';

export const VIBRATION_MS = [0, 250, 150, 250];

export const fileNameOf = (sound: Sound): string | null =>
  sound === 'silent' ? null : `${sound}.wav`;

/** On Android a channel owns its sound for good, so each sound has one, and a change needs a new id. */
export const channelIdOf = (sound: Sound): string => `reminder_${sound}_v1`;

export async function makeChannel(sound: Sound): Promise<void> {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(channelIdOf(sound), {
    name: t('reminders.channel', { sound: t(`sound.${sound}`) }),
    importance: AndroidImportance.HIGH,
    sound: fileNameOf(sound),
    enableVibrate: true,
    vibrationPattern: VIBRATION_MS,
    showBadge: false,
  });
}

/** Android lists a channel under the name that it was last given, also for a sound long unused. */
export const renameChannels = (): Promise<void> =>
  bestEffort(async () => {
    if (Platform.OS !== 'android') return;
    for (const sound of SOUNDS)
      if (await getNotificationChannelAsync(channelIdOf(sound))) await makeChannel(sound);
  });

/** What the user has made of a sound's channel in the system's settings. */
export async function channelPermission(sound: Sound): Promise<ReminderPermission> {
  const channel =
    Platform.OS === 'android' && (await getNotificationChannelAsync(channelIdOf(sound)));
  if (!channel) return 'allowed';
  if (channel.importance === AndroidImportance.NONE) return 'blocked';
  return channel.importance < AndroidImportance.DEFAULT || !channel.sound ? 'muted' : 'allowed';
}
