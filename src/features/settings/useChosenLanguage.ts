import { useStore } from 'zustand';
import { useApp } from '@/hooks/useApp';
import { LANGUAGES, type Language } from '@/i18n/languages';

/** Undefined while the app follows the device. */
export const useChosenLanguage = (): Language | undefined =>
  useStore(useApp().hints, ({ language }) => LANGUAGES.find(({ code }) => code === language));
