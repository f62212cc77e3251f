import { createStore } from 'zustand/vanilla';
import { en } from './en';
import { isPhrase, shown, spoken, type Words } from './phrase';
import { createTranslator, type Translate, type Translator } from './translator';

/** Null until the language is chosen. */
export const translatorStore = createStore<Translator | null>(() => null);

let english: Translator | undefined;

/** The language in use. */
export const translator = (): Translator =>
  translatorStore.getState() ?? (english ??= createTranslator('en-GB', en));

/** The words for a key, in the language in use. Text with a length in it comes as a `Phrase`. */
export const t: Translate = (key, ...values) => translator().t(key, ...values);

type Absent = false | null | undefined;

/** Joins facts as in "Study · 45 m", leaving out those that are absent. */
export function dotted(...facts: (string | Absent)[]): string;
export function dotted(...facts: (Words | Absent)[]): Words;
export function dotted(...facts: (Words | Absent)[]): Words {
  const present = facts.filter((fact): fact is Words => Boolean(fact));
  const text = present.map(shown).join(' · ');
  return present.some(isPhrase) ? { shown: text, spoken: present.map(spoken).join(' · ') } : text;
}

/** Joins facts for a screen reader, which pauses at each comma. */
export const spokenList = (...facts: (Words | Absent)[]): string =>
  facts.flatMap((fact) => (fact ? spoken(fact) : [])).join(t('common.comma'));
