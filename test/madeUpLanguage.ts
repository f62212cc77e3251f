import { en } from '@/i18n/en';
import { LANGUAGES, type Language } from '@/i18n/languages';
import { setLanguage } from '@/i18n/strings';

const LETTERS = 'абцдефгхијклмнопћрстувшџжз';

/** Cyrillic with doubled vowels, so that words grow and any Latin letter is English left over. */
const disguised = (text: string): string =>
  text.replace(/\{.*?\}|[a-z]/gi, (match) =>
    match.length > 1
      ? match
      : LETTERS[parseInt(match, 36) - 10].repeat(/[aeiou]/i.test(match) ? 2 : 1),
  );

/** It counts as Serbian does: 1 and 21 are "one", 2 to 4 are "few", and 5 is "other". */
function entriesFor([key, text]: [string, string]): [string, string][] {
  const stem = key.replace(/\.(one|other)$/, '');
  if (!(`${stem}.one` in en && `${stem}.other` in en)) return [[key, disguised(text)]];
  const other = disguised(en[`${stem}.other`]);
  return [
    [`${stem}.one`, `${other}ђ`],
    [`${stem}.few`, `${other}љ`],
    [`${stem}.other`, other],
  ];
}

const UNITS = {
  'duration.hours': '{hours, number} зв',
  'duration.minutes': '{minutes, number} тк',
  'duration.both': '{hours, number} зв и {minutes, number} тк',
  'duration.spokenBoth': '{hours} и {minutes}',
  'duration.spokenHours.one': '{count, number} звон',
  'duration.spokenHours.few': '{count, number} звона',
  'duration.spokenHours.other': '{count, number} звонова',
  'duration.spokenMinutes.one': '{count, number} тик',
  'duration.spokenMinutes.few': '{count, number} тика',
  'duration.spokenMinutes.other': '{count, number} тикова',
  'duration.typed.hours': 'зв|звон|звона|звонова',
  'duration.typed.minutes': 'тк|тик|тика|тикова',
  'duration.typed.and': 'и',
  'duration.typed.half': 'по',
};

/** Derived from English, so that it has every string with no upkeep. */
export const MADE_UP: Language = {
  code: 'sr',
  region: 'RS',
  name: 'Измишљени',
  table: () => ({ ...Object.fromEntries(Object.entries(en).flatMap(entriesFor)), ...UNITS }),
};

/** Adds languages to the app's for the tests of one file. */
export function offerLanguages(...languages: Language[]): void {
  beforeAll(() => void LANGUAGES.unshift(...languages));
  afterEach(() => void setLanguage('en', []));
}
