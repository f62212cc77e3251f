import { rememberingWeakly } from '@/core/remembering';
import { translator } from './strings';
import type { Translator } from './translator';

const SIGNS = { hours: 'h', minutes: 'm', and: '&', half: ' ½' } as const;

/** "forty-five", "cuarenta y cinco" or "四十五", once each word is a number between spaces. */
const TEN_AND_UNIT = / ([2-9])0 [&-]? ([1-9]) /g;
/** "one thirty" is not 130, "one half hour" not 1½, and "一、二時間" (one or two hours) not 1.2. */
const NUMBERS_IN_A_ROW = /\d[.:]* [ .:]*[\d½]/;

/**
 * Full-width digits become plain ones, "1/2" a half, and the sign in "1,5" or "1'5" a point. In
 * "5'00" that sign means minutes.
 */
const inPlainNumbers = (text: string): string =>
  text
    .normalize('NFKC')
    .replace(/1⁄2|(?<!\d)1\/2/, '½')
    .replaceAll('’', "'")
    .replace(/[,。、]|'(?=[27]?5(?!\d))/g, '.');

const tidied = (text: string): string => inPlainNumbers(text).toLowerCase().replace(/\s/g, '');

/** The language's words and their signs. Spaces keep a number in words apart from the next. */
function signsByWord({ t }: Translator): Map<string, string> {
  const units = (['hours', 'minutes', 'and', 'half'] as const).flatMap((kind) =>
    t(`duration.typed.${kind}`)
      .split('|')
      .map((word) => [tidied(word), SIGNS[kind]] as const),
  );
  const amounts = (['numbers', 'phrases'] as const)
    .flatMap((kind) => t(`duration.typed.${kind}`).split('|'))
    .map((entry) => {
      const [word = '', signs] = entry.split('=');
      return [tidied(word), ` ${signs} `] as const;
    });
  return new Map([...units, ...amounts]);
}

const wordReplacerFor = rememberingWeakly((language: Translator) => {
  const signs = signsByWord(language);
  const longestFirst = [...signs.keys()].sort((a, b) => b.length - a.length);
  const anyWord = new RegExp(longestFirst.join('|'), 'g');
  return (text: string): string => text.replace(anyWord, (word) => signs.get(word) ?? word);
});

/** "eine Stunde und 30 Min." becomes "1h&30m.". Numbers with no unit between them give nothing. */
export function inSigns(typed: string): string {
  if (/\d\s+\d/.test(inPlainNumbers(typed))) return '';
  const replaceWords = wordReplacerFor(translator());
  const text = replaceWords(tidied(typed))
    .replace(TEN_AND_UNIT, ' $1$2 ')
    // "hora y media" goes without its "una".
    .replace(/^h&(?= ½| 15m)/, '1h&');
  return NUMBERS_IN_A_ROW.test(text) ? '' : text.replaceAll(' ', '');
}
