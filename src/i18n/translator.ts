import { createInstance, type i18n } from 'i18next';
import { remembering } from '@/core/remembering';
import { isolated } from '@/core/text';
import { MINUTE } from '@/core/time';
import { shown, spoken, type Phrase, type Words } from './phrase';
import type { StringKey, Table, ValuesFor, WordsFor } from './table';
import { moveArticles } from './timeArticles';

/** The compiler checks the key, and that each of its blanks gets the right kind of value. */
export type Translate = <Key extends StringKey>(
  key: Key,
  ...values: ValuesFor<Key>
) => WordsFor<Key>;

/** One language, as it is written in one region. */
export interface Translator {
  /** Such as "en". */
  readonly language: string;
  /** Such as "en-US". */
  readonly locale: string;
  readonly t: Translate;
  readonly lengthPhrase: (ms: number) => Phrase;
}

type Values = Readonly<Record<string, unknown>> & { readonly count?: number };

const HAS_TWO_FORMS = /, (?:length|phrase)\}/;
/** Inside a length, so that no line ends on the "10" of "10 m". */
const NO_BREAK_SPACE = '\u00a0';

function withTextsIsolated(values: Values): Values {
  const copy = { ...values };
  for (const [blank, value] of Object.entries(values))
    if (typeof value === 'string') copy[blank] = isolated(value);
  return copy;
}

export function createTranslator(language: string, locale: string, table: Table): Translator {
  const entries: Readonly<Record<string, string | undefined>> = table;
  let library: i18n | undefined;

  function fill(key: string, values: Values, form = shown): string {
    library ??= startLibrary(translator, table);
    const text = entries[key];
    // Only a counted key needs looking up, which takes longer than filling its blanks.
    if (text) {
      const [rest, fillings] = moveArticles(text, values);
      return library.services.interpolator.interpolate(rest, { ...fillings, form }, language, {});
    }
    // Spanish has a form for exact millions, which no table needs to spell out.
    const defaultValue = entries[`${key}.other`] ?? key;
    // As `replace`, no value is taken for an option. Without `nest`, a name "$t(x)" stays a name.
    return library.t(key, {
      replace: values,
      count: values.count,
      nest: false,
      defaultValue,
      form,
    });
  }

  function translate(key: string, values?: Values): Words {
    const text = entries[key] ?? entries[`${key}.other`] ?? key;
    if (!values) return text;
    const words = fill(key, withTextsIsolated(values));
    if (!HAS_TWO_FORMS.test(text)) return words;
    return { shown: words, spoken: fill(key, values, spoken) };
  }

  const sayHours = remembering((count: number) => fill('duration.spokenHours', { count }));
  const sayMinutes = remembering((count: number) => fill('duration.spokenMinutes', { count }));

  // A drag and a list ask for the same few lengths again and again.
  const wordLength = remembering((totalMinutes: number): Phrase => {
    const [hours, minutes] = [Math.floor(totalMinutes / 60), totalMinutes % 60];
    const show = (units: 'minutes' | 'hours' | 'both'): string =>
      fill(`duration.${units}`, { hours, minutes }).replaceAll(' ', NO_BREAK_SPACE);
    if (hours === 0) return { shown: show('minutes'), spoken: sayMinutes(minutes) };
    if (minutes === 0) return { shown: show('hours'), spoken: sayHours(hours) };
    return {
      shown: show('both'),
      spoken: fill('duration.spokenBoth', {
        hours: sayHours(hours),
        minutes: sayMinutes(minutes),
      }),
    };
  });

  const lengthPhrase = (ms: number): Phrase => wordLength(Math.floor(Math.max(0, ms) / MINUTE));

  const translator = { language, locale, t: translate as Translate, lengthPhrase };
  return translator;
}

/** Intl is slow to start on a phone, and "45" is the same in every region that the app writes for. */
function numberWriter(locale: string): (value: number) => string {
  let format: Intl.NumberFormat | undefined;
  return (value) =>
    Number.isInteger(value) && value < 1000
      ? String(value)
      : (format ??= new Intl.NumberFormat(locale)).format(value);
}

function startLibrary({ language, locale, lengthPhrase }: Translator, table: Table): i18n {
  const library = createInstance();
  void library.init({
    lng: language,
    fallbackLng: false,
    resources: { [language]: { translation: table } },
    keySeparator: false,
    nsSeparator: false,
    pluralSeparator: '.',
    interpolation: { prefix: '{', suffix: '}', escapeValue: false },
  });
  const { formatter } = library.services;
  formatter?.add('number', numberWriter(locale));
  formatter?.add('length', (ms: number, _, { form }) => form(lengthPhrase(ms)));
  formatter?.add('phrase', (words: Words, _, { form }) => form(words));
  return library;
}
