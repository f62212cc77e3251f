import type { FinishedSession } from '@/domain/rows';
import type { App } from './app';

/** The notes last typed on this device, oldest first. They never sync. */
export interface TypedNotes {
  readonly notes: readonly TypedNote[];
}

type TypedNote = Pick<FinishedSession, 'id' | 'note'>;

/** Weeks of notes, for a device that is long apart. One that has been replaced stays regardless. */
const NOTES_KEPT = 300;

const isReplaced = (typed: TypedNote, { note }: TypedNote): boolean =>
  !(note ?? '').includes(typed.note ?? '');

/** What was typed here on this record, if sync has brought a note that does not contain it. */
export const replacedNote = ({ notes }: TypedNotes, record: TypedNote): string | null =>
  notes.find((typed) => typed.id === record.id && isReplaced(typed, record))?.note ?? null;

export const typedNoteOn = (app: App, id: string): TypedNote =>
  app.typedNotes.getState().notes.find((typed) => typed.id === id) ?? { id };

/** Without a note, forgets what was typed on that record. */
export function keepTypedNote({ typedNotes, archive }: App, { id, note }: TypedNote): void {
  const others = typedNotes.getState().notes.filter((typed, index, { length }) => {
    if (typed.id === id) return false;
    if (length - index < NOTES_KEPT) return true;
    const row = archive.get({ kind: 'session', id: typed.id });
    return !row || (!row.deleted && isReplaced(typed, row));
  });
  typedNotes.setState({ notes: note ? [...others, { id, note }] : others });
}
