import { accepted, type Outcome } from '@/core/outcome';
import type { FinishedSession, RunningSession, Session, Tombstone } from '@/domain/rows';
import type { EditContext } from '@/domain/sessions/editing/pickedTimes';
import {
  addedRecord,
  correctedSession,
  editedRecord,
  type EditProblem,
  type SessionChanges,
  type SessionFacts,
} from '@/domain/sessions/editing/sessionEdits';
import {
  canSplitAt,
  shortenedNeighbours,
  splitInTwo,
  type Split,
} from '@/domain/sessions/editing/split';
import { actualSpan } from '@/domain/sessions/session';
import { tombstoneOf } from '@/domain/stamps';
import { isLive, isRecord } from '@/domain/userData';
import { zoneOf, type App } from '../app';
import { commit, commitWithUndo, type Undo } from '../commit';
import type { LoadedApp } from '../loadData';
import { keepTypedNote, typedNoteOn } from '../typedNotes';

type SaveOutcome = Outcome<{ record: FinishedSession; undo: Undo }, EditProblem>;

export const editContextOf = (app: LoadedApp): EditContext => ({
  now: app.now(),
  log: app.data.getState().all.sessions,
  zone: zoneOf(app),
});

/** Sync can replace or delete what a screen holds. */
function storedRecord(app: App, held: Session): FinishedSession | undefined {
  const row = app.archive.get(held);
  return isRecord(row) ? row : undefined;
}

/** Also keeps what was typed, in case sync replaces it. A deletion forgets that. */
function commitRecord(
  app: App,
  row: FinishedSession | Tombstone,
  others: readonly FinishedSession[] = [],
): Undo {
  const rows = [row, ...others];
  const note = row.deleted ? undefined : row.note;
  if (!row.deleted && note === storedRecord(app, row)?.note) return commitWithUndo(app, rows);
  const typedBefore = typedNoteOn(app, row.id);
  const undo = commitWithUndo(app, rows);
  keepTypedNote(app, { id: row.id, note });
  return () => {
    keepTypedNote(app, typedBefore);
    return undo();
  };
}

function save(
  app: LoadedApp,
  outcome: Outcome<FinishedSession, EditProblem>,
  { wayOut }: SessionChanges,
): SaveOutcome {
  if (!outcome.ok) return outcome;
  const record = outcome.value;
  const neighbours =
    wayOut === 'shortenNeighbours'
      ? shortenedNeighbours(record, editContextOf(app), app.newId)
      : [];
  return accepted({ record, undo: commitRecord(app, record, neighbours) });
}

/** Saving a record that was deleted meanwhile brings it back. */
export function editRecord(
  app: LoadedApp,
  held: FinishedSession,
  changes: SessionChanges,
): SaveOutcome {
  const stored = storedRecord(app, held);
  const outcome = editedRecord(stored ?? held, changes, editContextOf(app));
  if (outcome.ok && !stored) commit(app, [held]);
  return save(app, outcome, changes);
}

export const addRecord = (
  app: LoadedApp,
  suggested: SessionFacts,
  changes: SessionChanges,
): SaveOutcome =>
  save(app, addedRecord(suggested, changes, editContextOf(app), app.newId()), changes);

/** Saves the changes and splits the result, as one step. Null if sync has left no room for either. */
export function splitRecord(
  app: LoadedApp,
  held: FinishedSession,
  changes: SessionChanges,
  split: Split,
): Undo | null {
  const stored = storedRecord(app, held);
  const edited = editedRecord(stored ?? held, changes, editContextOf(app));
  if (!edited.ok || !canSplitAt(actualSpan(edited.value), split.at)) return null;
  if (!stored) commit(app, [held]);
  const [first, second] = splitInTwo(edited.value, split, app.newId());
  return commitRecord(app, first, [second]);
}

export const deleteRecord = (app: App, record: FinishedSession): Undo =>
  commitRecord(app, tombstoneOf(record));

/** If the timer has been stopped meanwhile, this corrects its record. */
export function correctSession(
  app: LoadedApp,
  held: RunningSession,
  changes: SessionChanges,
): Outcome<Session, EditProblem> {
  const stored = app.archive.get(held);
  if (!isLive(stored, 'session') || stored.state === 'discarded') return accepted(held);
  const outcome =
    stored.state === 'running'
      ? correctedSession(stored, changes, editContextOf(app))
      : editedRecord(stored, changes, editContextOf(app));
  if (!outcome.ok) return outcome;
  const [{ id, note }] = commit(app, [outcome.value]);
  if (note !== stored.note) keepTypedNote(app, { id, note });
  return outcome;
}
