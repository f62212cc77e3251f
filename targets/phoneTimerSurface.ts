import { requireOptionalNativeModule } from 'expo';
import { Platform, TurboModuleRegistry } from 'react-native';
import { bestEffort } from '@/core/bestEffort';
import type { TimerSurface } from '@/services/timerSurface';
import { ongoingNotification } from './android/ongoingNotification';
import type { Display, DisplayServices } from './display';

/* eslint-disable @typescript-eslint/no-require-imports --
   Each widget library throws on import where its native half is missing, as in Expo Go. */

function iosDisplays(services: DisplayServices): Display[] {
  if (!requireOptionalNativeModule('ExpoWidgets')) return [];
  const { widgets } = require('./ios/widgets') as typeof import('./ios/widgets');
  const { liveActivity } = require('./ios/liveActivity') as typeof import('./ios/liveActivity');
  // On iOS 17 expo-widgets reads a missing `isActivityFullscreen`, which takes the widgets down too.
  const canShowActivity = parseInt(String(Platform.Version), 10) >= 18;
  return canShowActivity ? [widgets(services), liveActivity(services)] : [widgets(services)];
}

function androidDisplays(services: DisplayServices): Display[] {
  const notification = ongoingNotification(services);
  if (!TurboModuleRegistry.get('AndroidWidget')) return [notification];
  const { homeWidget } = require('./android/homeWidget') as typeof import('./android/homeWidget');
  return [notification, homeWidget(services)];
}

/** Every display that this phone and this build have. One that fails holds up no other. */
export function phoneTimerSurface(services: DisplayServices): TimerSurface {
  const displays: Display[] = [];
  void bestEffort(() => {
    displays.push(...(Platform.OS === 'ios' ? iosDisplays : androidDisplays)(services));
  });

  const showOnAll: Display = async (state) => {
    await Promise.all(displays.map((show) => bestEffort(() => show(state))));
  };
  return { update: showOnAll, clear: () => showOnAll(null) };
}
