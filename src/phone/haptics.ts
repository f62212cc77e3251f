import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';
import { bestEffort } from '@/core/bestEffort';
import type { Haptic } from '@/services/services';

const HAPTICS: Record<Haptic, () => Promise<void>> = {
  press: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  // Android's selection haptic is a 50 ms buzz, too long for crossing rings.
  tick: () =>
    Platform.OS === 'android'
      ? Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Clock_Tick)
      : Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

export const playHaptic = (haptic: Haptic): void => void bestEffort(HAPTICS[haptic]);
