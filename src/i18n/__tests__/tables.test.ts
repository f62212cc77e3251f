import { MINUTE } from '@/core/time';
import { MADE_UP, offerLanguages } from '@test/madeUpLanguage';
import { expo } from '../../../app.json';
import { lengthPhrase } from '../durations';
import { en } from '../en';
import { LANGUAGES } from '../languages';
import { shown } from '../phrase';
import { readDuration } from '../readDuration';
import { setLanguage, t } from '../strings';

const CODES = LANGUAGES.map(({ code }) => code);
const COUNTS = Array.from({ length: 721 }, (_, count) => count);
const COUNTED = Object.keys(en)
  .map((key) => key.replace(/\.one$/, ''))
  .filter((stem) => `${stem}.one` in en && `${stem}.other` in en);

const stemOf = (key) =>
  COUNTED.find((stem) => stem === key.replace(/\.(zero|one|two|few|many|other)$/, ''));
const blanksOf = (text) => [...new Set(text.match(/\{.*?\}/g))].sort();
const isCount = (blank) => /^\{count\b/.test(blank);

offerLanguages(MADE_UP);

describe.each([...LANGUAGES, MADE_UP])('$name', ({ code, table: load }) => {
  const table = load();
  const rules = new Intl.PluralRules(code);
  const forms = [...new Set([...COUNTS.map((count) => rules.select(count)), 'other'])];

  test('has English’s keys, with its own plural forms', () => {
    const plain = Object.keys(en).filter((key) => !stemOf(key));
    const counted = COUNTED.flatMap((stem) => forms.map((form) => `${stem}.${form}`));
    expect(Object.keys(table).sort()).toEqual([...plain, ...counted].sort());
    expect(Object.keys(table).filter((key) => !table[key])).toEqual([]);
  });

  // A single word can be the same, as "Timer" is in German.
  test('has no sentence left in English', () => {
    const isSentence = (text) => /[a-z]{2} [a-z]{2}/i.test(text.replace(/\{.*?\}/g, ''));
    const same = Object.values(table).filter((text) => Object.values(en).includes(text));
    expect(code === 'en' ? [] : same.filter(isSentence)).toEqual([]);
  });

  test('has English’s blanks', () => {
    for (const [key, text] of Object.entries(table)) {
      const stem = stemOf(key);
      const [own, english] = [text, en[stem ? `${stem}.other` : key]].map((each) =>
        blanksOf(each).filter((blank) => !stem || !isCount(blank)),
      );
      expect({ key, blanks: own }).toEqual({ key, blanks: english });
    }
  });

  test('shows none of the brackets that hold a time’s article', () => {
    setLanguage(code, []);
    const fill = (key) => {
      const blanks = [...table[key].matchAll(/\{(\w+)(,)?/g)];
      const values = blanks.map(([, name, hasFormat]) => [name, hasFormat ? 5 : '09:15']);
      return shown(t(stemOf(key) ?? key, Object.fromEntries(values)));
    };
    const texts = Object.keys(table)
      .filter((key) => /[[\]]/.test(table[key]))
      .map(fill);
    expect(texts.filter((text) => /[[\]|]/.test(text))).toEqual([]);
  });

  test('writes every count as the region does', () =>
    expect(Object.keys(table).filter((key) => table[key].includes('{count}'))).toEqual([]));

  // English may write "1 record", but in French 0 takes that form too.
  test('gives the count in each form that stands for several', () => {
    const keys = forms
      .filter((form) => COUNTS.filter((count) => rules.select(count) === form).length > 1)
      .flatMap((form) =>
        COUNTED.filter((stem) => blanksOf(en[`${stem}.other`]).some(isCount)).map(
          (stem) => `${stem}.${form}`,
        ),
      );
    expect(keys.filter((key) => !blanksOf(table[key]).some(isCount))).toEqual([]);
  });

  test('reads every length that it shows or speaks', () => {
    setLanguage(code, []);
    const misread = COUNTS.slice(5).flatMap((minutes) =>
      Object.values(lengthPhrase(minutes * MINUTE)).filter(
        (text) => readDuration(text).value !== minutes,
      ),
    );
    expect(misread).toEqual([]);
  });
});

test('the phone’s own settings offer the same languages', () => {
  const [, { supportedLocales }] = expo.plugins.find(([name]) => name === 'expo-localization');
  expect(supportedLocales.map((tag) => tag.split('-')[0]).sort()).toEqual([...CODES].sort());
  expect(['en', ...Object.keys(expo.locales)]).toEqual(supportedLocales);
});
