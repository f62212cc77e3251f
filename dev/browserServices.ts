import { clipboard } from '@/phone/clipboard';
import { foreground } from '@/phone/foreground';
import { playHaptic } from '@/phone/haptics';
import { locales } from '@/phone/locales';
import { randomness } from '@/phone/randomness';
import { sha256 } from '@/phone/sha256';
import type { Services } from '@/services/services';
import { browserClock } from './standIns/browserClock';
import { BrowserDateTimeField } from './standIns/BrowserDateTimeField';
import { browserFiles } from './standIns/browserFiles';
import { browserReminders } from './standIns/browserReminders';
import { browserSounds } from './standIns/browserSounds';
import { indexedDbSecrets, indexedDbStorage } from './standIns/indexedDb';
import { noTimerSurface } from './standIns/noTimerSurface';

/** The phone's own services where they work in a browser, and stand-ins where they do not. */
export const browserServices = (storeName: string): Services => ({
  storage: indexedDbStorage(storeName),
  secrets: indexedDbSecrets(`${storeName}-secrets`),
  clock: browserClock(),
  foreground,
  locales,
  randomness,
  sha256,
  clipboard,
  files: browserFiles,
  reminders: browserReminders,
  sounds: browserSounds,
  timerSurface: noTimerSurface,
  syncAddress: process.env.EXPO_PUBLIC_SYNC_URL,
  allowsLoopbackHttp: true,
  // A browser cannot tell.
  watchScreenReader: () => () => {},
  playHaptic,
  applyAppearance(appearance) {
    document.documentElement.style.colorScheme =
      appearance === 'system' ? 'light dark' : appearance;
  },
  DateTimeField: BrowserDateTimeField,
});
