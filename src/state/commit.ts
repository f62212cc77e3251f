import { shallow } from 'zustand/vanilla/shallow';
import type { Category, Row, Session } from '@/domain/rows';
import { isSameVersion, repaired, revised, tombstoneOf } from '@/domain/stamps';
import { changedData, isLive } from '@/domain/userData';
import type { App } from './app';

/** False if some of the change stays, because a row has changed again since. */
export type Undo = () => boolean;

/** The one way that rows reach the screen and the disk. Each id may appear once. */
export function storeRows(app: App, rows: readonly Row[], flags: { isPending: boolean }): void {
  const replaced = rows.flatMap((row) => app.archive.get(row) ?? []);
  app.archive.put(rows, flags);
  // Between ticks the clock lags, and a timer started just now would show a minute too many.
  app.clock.setState({ now: app.services.clock.now() });
  app.data.setState((data) => changedData(data, replaced, rows));
}

/** What was put right on reading, and would come undone if these rows changed without it. */
function repairsDueWith({ data, archive }: App, rows: readonly Row[]): Row[] {
  const { sessions, categories } = data.getState();
  const runsAfter = (row: Row, { actualStart }: Session): boolean =>
    isLive(row, 'session') &&
    row.state === 'running' &&
    row.actualStart > actualStart &&
    (row.id !== sessions.running?.id || row.actualStart >= sessions.running.actualStart);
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
export function shownVersion({ data, archive }: App, row: Row): Row | undefined {
  const { sessions, categories } = data.getState();
  const repairs = [...sessions.repairs, ...categories.repairs];
  return repairs.find(({ id }) => id === row.id) ?? archive.get(row);
}

/**
 * A row made from a version that sync has since replaced would win here and lose on the server.
 * One that is new only in its stamp would overwrite another device's real change.
 */
const isChange = (app: App, row: Row): boolean =>
  app.archive.isNewer(row) &&
  !shallow<object>(row, { ...shownVersion(app, row), updatedAt: row.updatedAt, rev: row.rev });

/** Applies a change made on this device. It shows at once and is saved in the background. */
export function commit(app: App, proposed: readonly Row[]): void {
  const rows = proposed.filter((row) => isChange(app, row));
  const repairs = repairsDueWith(app, rows).map((row) => repaired(row, app.moment()));
  storeRows(app, [...repairs, ...rows], { isPending: true });
}

/** Undoing writes each earlier row anew, and deletes those that the change added. */
export function commitWithUndo(app: App, proposed: readonly Row[]): Undo {
  const changes = proposed
    .filter((row) => isChange(app, row))
    .map((row) => ({ row, earlier: shownVersion(app, row) }));
  commit(app, proposed);
  return () => {
    const moment = app.moment();
    const standing = changes.filter(({ row }) => isSameVersion(row, app.archive.get(row)));
    const reverted = standing.flatMap(({ row, earlier }) => {
      if (earlier) return revised(row, earlier, moment);
      return row.deleted ? [] : tombstoneOf(row, moment);
    });
    commit(app, reverted);
    return standing.length === changes.length;
  };
}
