import { changedRecords, isLive, type Records } from '@/domain/records';
import type { Row } from '@/domain/rows';
import { repaired, revised, tombstoneOf } from '@/domain/stamps';
import type { App } from './app';

export type Undo = () => void;

/** The one way that rows reach the screen and the disk. Each id may appear once. */
export function storeRows(app: App, rows: readonly Row[], flags: { isPending: boolean }): void {
  const replaced = rows.flatMap((row) => app.archive.get(row) ?? []);
  app.archive.put(rows, flags);
  // Between ticks the clock lags, and a timer started just now would show a minute too many.
  app.clock.setState({ now: app.services.clock.now() });
  app.records.setState((records) => changedRecords(records, replaced, rows));
}

/** What was put right on reading, and would come undone if these rows changed without it. */
function repairsDueWith(rows: readonly Row[], { sessions, categories }: Records): Row[] {
  const endsOrEditsSession = (row: Row): boolean =>
    row.kind === 'session' && !(isLive(row, 'session') && row.state === 'running');
  return [
    ...(rows.some(endsOrEditsSession) ? sessions.repairs : []),
    ...(rows.some((row) => row.kind === 'category') ? categories.repairs : []),
  ].filter((repair) => !rows.some((row) => row.id === repair.id));
}

/** Applies a change made on this device. It shows at once and is saved in the background. */
export function commit(app: App, rows: readonly Row[]): void {
  const repairs = repairsDueWith(rows, app.records.getState()).map((row) =>
    repaired(row, app.moment()),
  );
  storeRows(app, [...repairs, ...rows], { isPending: true });
}

/** Undoing writes each earlier row anew, and deletes those that the change added. */
export function commitWithUndo(app: App, rows: readonly Row[]): Undo {
  const earlierRows = rows.map((row) => app.archive.get(row));
  commit(app, rows);
  return () => {
    const moment = app.moment();
    const reverted = rows.flatMap((row, index) => {
      const current = app.archive.get(row) ?? row;
      const earlier = earlierRows[index];
      if (earlier) return revised(current, earlier, moment);
      return current.deleted ? [] : tombstoneOf(current, moment);
    });
    commit(app, reverted);
  };
}
