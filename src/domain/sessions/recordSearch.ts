import { rememberingWeakly } from '@/core/remembering';
import type { Catalog } from '../categories/catalog';
import type { FinishedSession } from '../rows';
import type { Timeline } from '../timeline';
import { EMPTY_SESSION_LOG } from './sessionLog';

export interface RecordSearch {
  readonly text: string;
  /** Left out for every category. */
  readonly categoryId?: string;
}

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
  '“': '"',
  '”': '"',
};

const folded = (text: string): string =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(/[^ -~]/g, (letter) => PLAIN[letter] ?? letter);

/** Each note is folded once, and not again for every letter typed. */
const foldedNoteOf = rememberingWeakly((record: FinishedSession) => folded(record.note ?? ''));

const noteHas = (record: FinishedSession, word: string): boolean =>
  Boolean(record.note) && foldedNoteOf(record).includes(word);

/** The records of the category whose note and name hold every word, in any case, accents and order. */
export function searchRecords(
  finished: Timeline<FinishedSession>,
  { text, categoryId }: RecordSearch,
  { byId }: Catalog,
): Timeline<FinishedSession> {
  const words = folded(text).split(/\s+/).filter(Boolean);
  const category = categoryId && byId.get(categoryId);
  if (!category && words.length === 0) return finished;

  const names = new Map([...byId].map(([id, { name }]) => [id, folded(name)]));
  const matches = finished.all.filter(
    (record) =>
      (!category || byId.get(record.categoryId) === category) &&
      words.every((word) => noteHas(record, word) || names.get(record.categoryId)?.includes(word)),
  );
  return EMPTY_SESSION_LOG.finished.changed([], matches);
}
