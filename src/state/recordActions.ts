import { accepted, type Outcome } from '@/core/outcome';
import type { FinishedSession, RunningSession, Session, Tombstone } from '@/domain/rows';
import type { Surroundings } from '@/domain/sessions/pickedTimes';
import {
  addedRecord,
  correctedSession,
  editedRecord,
  type EditProblem,
  type SessionChanges,
  type SessionFacts,
} from '@/domain/sessions/sessionEdits';
import { tombstoneOf } from '@/domain/stamps';
import { isLive } from '@/domain/userData';
import { zoneOf, type App } from './app';
import { commit, commitWithUndo, type Undo } from './commit';
import { keepTypedNote, typedNoteOn } from './typedNotes';

export type SaveOutcome = Outcome<{ record: FinishedSession; undo: Undo }, EditProblem>;

export const surroundingsIn = (app: App): Surroundings => ({
  now: app.now(),
  log: app.data.getState().sessions,
  zone: zoneOf(app),
});

/** Sync can replace or delete what a screen holds. */
function storedRecord(app: App, held: Session): FinishedSession | undefined {
  const row = app.archive.get(held);
  return isLive(row, 'session') && row.state === 'finished' ? row : undefined;
}

/** Also keeps what was typed, in case sync replaces it. A deletion forgets that. */
function commitRecord(app: App, row: FinishedSession | Tombstone): Undo {
  const note = row.deleted ? undefined : row.note;
  if (!row.deleted && note === storedRecord(app, row)?.note) return commitWithUndo(app, [row]);
  const typedBefore = typedNoteOn(app, row.id);
  const undo = commitWithUndo(app, [row]);
  keepTypedNote(app, { id: row.id, note });
  return () => {
    keepTypedNote(app, typedBefore);
    return undo();
  };
}

const save = (app: App, outcome: Outcome<FinishedSession, EditProblem>): SaveOutcome =>
  outcome.ok
    ? accepted({ record: outcome.value, undo: commitRecord(app, outcome.value) })
    : outcome;

/** Saving a record that was deleted meanwhile brings it back. */
export function editRecord(app: App, held: FinishedSession, changes: SessionChanges): SaveOutcome {
  const stored = storedRecord(app, held);
  const outcome = editedRecord(stored ?? held, changes, surroundingsIn(app));
  if (outcome.ok && !stored) commit(app, [held]);
  return save(app, outcome);
}

export const addRecord = (
  app: App,
  suggested: SessionFacts,
  changes: SessionChanges,
): SaveOutcome => save(app, addedRecord(suggested, changes, surroundingsIn(app), app.newId()));

export const deleteRecord = (app: App, record: FinishedSession): Undo =>
  commitRecord(app, tombstoneOf(record));

/** If the timer has been stopped meanwhile, this corrects its record. */
export function correctSession(
  app: App,
  held: RunningSession,
  changes: SessionChanges,
): Outcome<Session, EditProblem> {
  const stored = app.archive.get(held);
  if (!isLive(stored, 'session') || stored.state === 'discarded') return accepted(held);
  const outcome =
    stored.state === 'running'
      ? correctedSession(stored, changes, surroundingsIn(app))
      : editedRecord(stored, changes, surroundingsIn(app));
  if (outcome.ok) commit(app, [outcome.value]);
  return outcome;
}
