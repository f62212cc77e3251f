import { folded } from '@/core/folded';
import { rememberingWeakly } from '@/core/remembering';
import { withMergedIds, type Catalog } from '../categories/catalog';
import type { FinishedSession } from '../rows';
import type { Timeline, TimelinePart } from '../timeline';

export interface RecordSearch {
  readonly text: string;
  /** Left out for every category. */
  readonly categoryId?: string;
}

/** "Müller" is also typed "Mueller". */
function searchable(text: string): string {
  const spelledOut = text.normalize('NFD').replace(/([aou])\u0308/gi, '$1e');
  return folded(spelledOut === text ? text : `${text} ${spelledOut}`);
}

/** Each note is folded once, and not again for every letter typed. */
const foldedNoteOf = rememberingWeakly((record: FinishedSession) => searchable(record.note ?? ''));

const noteHas = (record: FinishedSession, word: string): boolean =>
  Boolean(record.note) && foldedNoteOf(record).includes(word);

/** The records of the category whose note and name hold every word, in any case, accents and order. */
export function searchRecords(
  finished: Timeline<FinishedSession>,
  { text, categoryId }: RecordSearch,
  catalog: Catalog,
): TimelinePart<FinishedSession> {
  const { byId } = catalog;
  const words = folded(text).split(/\s+/).filter(Boolean);
  const category = categoryId && byId.get(categoryId);
  // Comparing with a few ids is quicker than a look-up for each record.
  const ids = category && withMergedIds(catalog, [category.id]);
  const isOfCategory = (record: FinishedSession): boolean =>
    !ids || ids.includes(record.categoryId);
  if (words.length === 0) return ids ? finished.filtered(isOfCategory) : finished;

  const names = new Map([...byId].map(([id, { name }]) => [id, searchable(name)]));
  return finished.filtered(
    (record) =>
      isOfCategory(record) &&
      words.every((word) => noteHas(record, word) || names.get(record.categoryId)?.includes(word)),
  );
}
