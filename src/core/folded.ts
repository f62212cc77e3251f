/** Latin, Greek and Cyrillic accents, and the optional vowel marks of Hebrew and Arabic. */
const ACCENTS = /[\u0300-\u036F\u0591-\u05BD\u05C1\u05C2\u064B-\u0652]/g;

/** What Unicode does not take apart, but people type plainly all the same. */
const PLAIN: Readonly<Record<string, string>> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '‚': "'",
  '“': '"',
  '”': '"',
  '„': '"',
  '–': '-',
  '—': '-',
};

/** Each katakana lies this far after its hiragana. */
const KANA_DISTANCE = 0x60;

const inHiragana = (letter: string): string =>
  letter >= 'ァ' && letter <= 'ヶ'
    ? String.fromCharCode(letter.charCodeAt(0) - KANA_DISTANCE)
    : letter;

/** In lower case and without accents, so that “Résumé” equals “resume”, and “ゼミ” equals “ぜみ”. */
export const folded = (text: string): string =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(/[^ -~]/g, (letter) => PLAIN[letter] ?? inHiragana(letter));
