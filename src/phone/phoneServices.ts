import { Platform } from 'react-native';
import type { Services } from '@/services/services';
import { applyAppearance } from './appearance';
import { clipboard } from './clipboard';
import { clock } from './clock';
import { DateTimeField } from './DateTimeField';
import { files } from './files';
import { foreground } from './foreground';
import { playHaptic } from './haptics';
import { watchLinks } from './links';
import { locales } from './locales';
import { offerQuickActions } from './quickActions';
import { randomness } from './randomness';
import { reminders } from './reminders';
import { watchScreenReader } from './screenReader';
import { secrets } from './secrets';
import { sha256 } from './sha256';
import { sounds } from './sounds';
import { storage } from './storage';

export const phoneServices: Services = {
  storage,
  secrets,
  clock,
  foreground,
  locales,
  randomness,
  sha256,
  clipboard,
  files,
  reminders,
  sounds,
  syncAddress: process.env.EXPO_PUBLIC_SYNC_URL,
  // Only Android's debug manifests allow plain HTTP.
  allowsLoopbackHttp: Platform.OS !== 'android' || __DEV__,
  offerQuickActions,
  watchLinks,
  watchScreenReader,
  playHaptic,
  applyAppearance,
  DateTimeField,
};
