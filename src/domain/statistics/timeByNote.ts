import { groupsOf } from '@/core/groups';
import { sum } from '@/core/numbers';
import { lengthOf } from '@/core/time';
import { nameKey } from '../categories/category';
import type { RecordPart } from './recordsDuring';

interface NoteTotal {
  /** Empty for the records that have none. */
  readonly note: string;
  readonly actualMs: number;
}

const totalsBy = (totals: readonly NoteTotal[], keyOf: (note: string) => string): NoteTotal[] =>
  groupsOf(totals, ({ note }) => keyOf(note))
    .map((group) => ({ note: group[0].note, actualMs: sum(group.map(({ actualMs }) => actualMs)) }))
    .sort((a, b) => Number(!a.note) - Number(!b.note) || b.actualMs - a.actualMs);

/** Most time first, and no note last. "Thesis" and "thesis " are one, in the spelling used most. */
export function timeByNote(parts: readonly RecordPart[]): NoteTotal[] {
  const each = parts.map((part) => ({
    note: part.record.note?.trim() ?? '',
    actualMs: lengthOf(part),
  }));
  return totalsBy(totalsBy(each, String), nameKey);
}
