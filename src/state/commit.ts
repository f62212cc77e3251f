import { changedRecords, isLive } from '@/domain/records';
import type { Category, Row, Session } from '@/domain/rows';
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
function repairsDueWith({ records, archive }: App, rows: readonly Row[]): Row[] {
  const { sessions, categories } = records.getState();
  const runsAfter = (row: Row, { actualStart }: Session): boolean =>
    isLive(row, 'session') && row.state === 'running' && row.actualStart > actualStart;
  const touchesSlot = (row: Row, { slot }: Category): boolean =>
    [row, archive.get(row)].some((version) => isLive(version, 'category') && version.slot === slot);
  return [
    ...sessions.repairs.filter((repair) =>
      rows.some((row) => row.kind === 'session' && !runsAfter(row, repair)),
    ),
    ...categories.repairs.filter((repair) => rows.some((row) => touchesSlot(row, repair))),
  ].filter((repair) => !rows.some((row) => row.id === repair.id));
}

/** The row as the user sees it now: a record that a later start ended is stored as running. */
function shownVersion({ records, archive }: App, row: Row): Row | undefined {
  const { sessions, categories } = records.getState();
  const repairs = [...sessions.repairs, ...categories.repairs];
  return repairs.find(({ id }) => id === row.id) ?? archive.get(row);
}

/** Applies a change made on this device. It shows at once and is saved in the background. */
export function commit(app: App, rows: readonly Row[]): void {
  const repairs = repairsDueWith(app, rows).map((row) => repaired(row, app.moment()));
  storeRows(app, [...repairs, ...rows], { isPending: true });
}

/** Undoing writes each earlier row anew, and deletes those that the change added. */
export function commitWithUndo(app: App, rows: readonly Row[]): Undo {
  const earlierRows = rows.map((row) => shownVersion(app, row));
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
