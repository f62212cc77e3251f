import type { Instant } from '@/core/time';
import { stampChange, versionBefore, type Cause } from '@/domain/merge/stampChange';
import { undoChange, type Change } from '@/domain/merge/undoChange';
import type { LiveRow, Row } from '@/domain/rows';
import { tombstoneOf } from '@/domain/stamps';
import type { App } from './app';

/** False if some of the change stays, because it has been changed again since. */
export type Undo = () => boolean;

export const newRev = (app: App): string => app.newId().slice(-8);

/** Set while `changesMadeBy` runs. */
let noted: Change[][] | undefined;

/** What `act` stores before it returns, one list for each time that it stores rows. */
export function changesMadeBy(act: () => void): Change[][] {
  try {
    noted = [];
    act();
    return noted;
  } finally {
    noted = undefined;
  }
}

/** The one way that rows reach the screen and the disk. Each id may appear once. */
export function storeRows(app: App, rows: readonly Row[], flags: { isPending: boolean }): void {
  if (rows.length === 0) return;
  const replaced = rows.flatMap((row) => app.archive.get(row) ?? []);
  noted?.push(
    rows.map((after) => ({ before: versionBefore(after, app.archive.get(after)), after })),
  );
  app.archive.put(rows, flags);
  // Between ticks the clock lags, and a timer started just now would show a minute too many.
  app.clock.setState({ now: app.now() });
  app.data.setState((data) => data.changed(replaced, rows));
}

function changesOf(app: App, rows: readonly Row[], cause: Cause, now = app.now()): Change[] {
  if (rows.length === 0) return [];
  const occasion = { cause, now, rev: newRev(app) };
  return rows.flatMap((row) => {
    const before = versionBefore(row, app.archive.get(row));
    const after = stampChange(before, row, occasion);
    return after ? { before, after } : [];
  });
}

function storeChanges(app: App, changes: readonly Change[]): void {
  const rows = changes.map(({ after }) => after);
  storeRows(app, rows, { isPending: true });
}

/**
 * Applies a change made on this device, and returns the rows as they are stored. It shows at once
 * and is saved in the background. Whatever differs from the stored row is stamped as changed, so
 * build on that row, and not on one that a screen has been holding.
 */
export function commit<const Rows extends readonly Row[]>(
  app: App,
  rows: Rows,
  cause: Cause = 'hand',
): Rows {
  storeChanges(app, changesOf(app, rows, cause));
  return rows.map((row) => app.archive.get(row) ?? row) as readonly Row[] as Rows;
}

/** For a version of a row, what the app has deleted because of it, so that Undo finds that. */
const deletionsDueTo = new WeakMap<Row, Change[]>();

interface Surplus {
  readonly row: LiveRow;
  /** Undo of the change that wrote any of these brings the row back. */
  readonly dueTo: readonly Row[];
}

export function deleteSurplus(app: App, surplus: readonly Surplus[], cause: Cause): void {
  const deletions = commit(
    app,
    surplus.map(({ row }) => tombstoneOf(row)),
    cause,
  );
  surplus.forEach(({ row, dueTo }, index) => {
    const deletion = { before: row, after: deletions[index] ?? row };
    for (const other of dueTo)
      deletionsDueTo.set(other, [...(deletionsDueTo.get(other) ?? []), deletion]);
  });
}

/** Dragging a plan item onto an equal one makes sync delete one of them, and Undo must leave two. */
function bringBackSurplus(app: App, changes: readonly Change[]): void {
  const deletions = new Set(changes.flatMap(({ after }) => deletionsDueTo.get(after) ?? []));
  const standing = [...deletions].filter(({ after }) => app.archive.get(after) === after);
  commit(
    app,
    standing.flatMap(({ before }) => before ?? []),
  );
}

/** Each id may appear once. False if some of it stays, as for `Undo`. */
export function undoChanges(app: App, changes: readonly Change[], cause?: Cause): boolean {
  bringBackSurplus(app, changes);
  const reversals = changes.map((change) =>
    undoChange(change, app.archive.get(change.after) ?? change.after),
  );
  const restored = reversals.flatMap(({ row }) => (row.deleted ? [] : row));
  const withdrawn = reversals.flatMap(({ row }) => (row.deleted ? row : []));
  const deletions = changesOf(app, withdrawn, cause ?? 'unmake');
  storeChanges(app, [...changesOf(app, restored, cause ?? 'hand'), ...deletions]);
  return reversals.every(({ isWhole }) => isWhole);
}

function storeWithUndo(app: App, changes: readonly Change[]): Undo {
  storeChanges(app, changes);
  return () => undoChanges(app, changes);
}

export const commitWithUndo = (
  app: App,
  rows: readonly Row[],
  cause: Cause = 'hand',
  now?: Instant,
): Undo => storeWithUndo(app, changesOf(app, rows, cause, now));

/** Stamps each row apart. One stamp on two items of a series would read as "this and following". */
export function commitAsSingleEdits(app: App, rows: readonly Row[]): Undo {
  const changes = rows.flatMap((row, index) => changesOf(app, [row], 'hand', app.now() + index));
  return storeWithUndo(app, changes);
}
