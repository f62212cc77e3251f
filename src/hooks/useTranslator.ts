import { useSyncExternalStore } from 'react';
import { onLanguageChange, translator } from '@/i18n/strings';
import type { Translator } from '@/i18n/translator';

/** The language in use, with a `t` that changes with it. Inside a screen, the plain `t` will do. */
export const useTranslator = (): Translator => useSyncExternalStore(onLanguageChange, translator);
