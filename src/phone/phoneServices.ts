import type { Services } from '@/services/services';
import { applyAppearance } from './appearance';
import { clock } from './clock';
import { DateTimeField } from './DateTimeField';
import { foreground } from './foreground';
import { playHaptic } from './haptics';
import { watchLinks } from './links';
import { locales } from './locales';
import { offerQuickActions } from './quickActions';
import { randomness } from './randomness';
import { reminders } from './reminders';
import { watchScreenReader } from './screenReader';
import { secrets } from './secrets';
import { sharing } from './sharing';
import { sounds } from './sounds';
import { storage } from './storage';

export const phoneServices: Services = {
  storage,
  secrets,
  clock,
  foreground,
  locales,
  randomness,
  sharing,
  reminders,
  sounds,
  syncAddress: process.env.EXPO_PUBLIC_SYNC_URL,
  offerQuickActions,
  watchLinks,
  watchScreenReader,
  playHaptic,
  applyAppearance,
  DateTimeField,
};
