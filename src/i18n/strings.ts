import { createStore } from 'zustand/vanilla';
import { isolated } from '@/core/text';
import type { Unsubscribe } from '@/core/together';
import { languageFor, regionalTag, type DeviceLocale } from './languages';
import { isPhrase, shown, spoken, type Words } from './phrase';
import { createTranslator, type Translate, type Translator } from './translator';

const store = createStore<Translator | null>(() => null);

/** Puts all words into the chosen language, or with no choice into the device's. */
export function setLanguage(
  choice: string | undefined,
  device: readonly DeviceLocale[],
): Translator {
  const language = languageFor(choice, device);
  const locale = regionalTag(language, device);
  const current = store.getState();
  const next =
    current?.locale === locale
      ? current
      : createTranslator(language.code, locale, language.table());
  store.setState(next, true);
  return next;
}

/** For what runs without the app's stores. An app that is open, or opening, knows better. */
export const setLanguageIfUnset: typeof setLanguage = (choice, device) =>
  store.getState() ?? setLanguage(choice, device);

/** The language in use, which is English until one is set. */
export const translator = (): Translator => store.getState() ?? setLanguage(undefined, []);

/** A change of region counts too. */
export const onLanguageChange: (listener: () => void) => Unsubscribe = store.subscribe;

/** The words for a key, in the language in use. Text with a length in it comes as a `Phrase`. */
export const t: Translate = (key, ...values) => translator().t(key, ...values);

type Absent = false | null | undefined;

/** Joins facts as in "Study · 45 m", leaving out those that are absent. */
export function dotted(...facts: (string | Absent)[]): string;
export function dotted(...facts: (Words | Absent)[]): Words;
export function dotted(...facts: (Words | Absent)[]): Words {
  const present = facts.filter((fact): fact is Words => Boolean(fact));
  const text = present.map(shown).map(isolated).join(' · ');
  return present.some(isPhrase) ? { shown: text, spoken: present.map(spoken).join(' · ') } : text;
}

/** Joins things of one kind, as in "Work, Study, Rest". Hermes has no `Intl.ListFormat`. */
export const listText = (things: readonly (string | number)[]): string =>
  things.join(t('common.listSeparator'));

/** Joins facts for a screen reader, which pauses at each comma. */
export const spokenList = (...facts: (Words | Absent)[]): string =>
  facts.flatMap((fact) => (fact ? spoken(fact) : [])).join(t('common.comma'));
