import { getLocales } from 'expo-localization';
import type { DeviceLocale } from '@/i18n/languages';

export const locales = (): DeviceLocale[] =>
  getLocales().map(({ languageCode, languageScriptCode, regionCode }) => ({
    code: languageCode,
    script: languageScriptCode,
    // Xiaomi's phones give a region of their own making, and Intl throws on one that is ill-formed.
    region: regionCode?.match(/^(?:[A-Z]{2}|\d{3})$/)?.[0],
  }));
