import { accepted, type Outcome } from '@/core/outcome';
import type { FinishedSession, RunningSession } from '@/domain/rows';
import type { Surroundings } from '@/domain/sessions/pickedTimes';
import {
  addedRecord,
  correctedSession,
  editedRecord,
  type EditProblem,
  type SessionChanges,
  type SessionFacts,
} from '@/domain/sessions/sessionEdits';
import { tombstoneOf, type Moment } from '@/domain/stamps';
import { isLive } from '@/domain/userData';
import { zoneOf, type App } from './app';
import { commit, commitWithUndo, shownVersion, type Undo } from './commit';
import { runningSession } from './timerActions';

export type SaveOutcome = Outcome<{ record: FinishedSession; undo: Undo }, EditProblem>;

export const surroundingsIn = (app: App): Surroundings & Moment => ({
  ...app.moment(),
  log: app.data.getState().sessions,
  zone: zoneOf(app),
});

/** Sync can replace what a screen holds. If it was deleted, saving it brings it back. */
function currentRecord(app: App, held: FinishedSession): FinishedSession {
  const row = shownVersion(app, held) ?? held;
  return isLive(row, 'session') && row.state === 'finished'
    ? row
    : { ...held, updatedAt: row.updatedAt };
}

const save = (app: App, outcome: Outcome<FinishedSession, EditProblem>): SaveOutcome =>
  outcome.ok
    ? accepted({ record: outcome.value, undo: commitWithUndo(app, [outcome.value]) })
    : outcome;

export const editRecord = (
  app: App,
  record: FinishedSession,
  changes: SessionChanges,
): SaveOutcome => save(app, editedRecord(currentRecord(app, record), changes, surroundingsIn(app)));

export const addRecord = (
  app: App,
  suggested: SessionFacts,
  changes: SessionChanges,
): SaveOutcome => save(app, addedRecord(suggested, changes, surroundingsIn(app)));

export const deleteRecord = (app: App, record: FinishedSession): Undo =>
  commitWithUndo(app, [tombstoneOf(currentRecord(app, record), app.moment())]);

export function correctSession(
  app: App,
  session: RunningSession,
  changes: SessionChanges,
): Outcome<RunningSession, EditProblem> {
  const running = runningSession(app);
  const current = running?.id === session.id ? running : session;
  const outcome = correctedSession(current, changes, surroundingsIn(app));
  if (outcome.ok) commit(app, [outcome.value]);
  return outcome;
}
