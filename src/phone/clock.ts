import { getCalendars } from 'expo-localization';
import type { Clock } from '@/services/services';

const localeDefaults = (): Intl.ResolvedDateTimeFormatOptions =>
  new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions();

export const clock: Clock = {
  now: () => Date.now(),
  tapTime: () => performance.now(),
  local() {
    // Asks the system, since Hermes keeps the zone that it started in.
    const [{ timeZone, uses24hourClock }] = getCalendars();
    return {
      zone: timeZone ?? localeDefaults().timeZone,
      uses24Hours: uses24hourClock ?? !localeDefaults().hour12,
    };
  },
};
