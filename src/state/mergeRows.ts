import { mergeRow } from '@/domain/merge/mergeRow';
import type { Row } from '@/domain/rows';
import { isSameVersion } from '@/domain/stamps';
import type { App } from './app';
import { newRev, storeRows } from './commit';
import { noteIfLost } from './lostTimer';

/**
 * Merges rows that were written elsewhere into this device's own. Each id may appear once. What
 * the server does not have yet is flagged to be pushed. Call `reconcile` after the last of them.
 */
export function mergeRows(
  app: App,
  arrivals: readonly Row[],
  { isFromServer }: { isFromServer: boolean },
): void {
  if (arrivals.length === 0) return;
  const rev = newRev(app);
  const [known, taken, toPush]: [Row[], Row[], Row[]] = [[], [], []];
  for (const arrival of arrivals) {
    const own = app.archive.get(arrival);
    // Ties go to the side that the server has, and against a backup that is this device's own.
    const [other, onServer] = isFromServer ? [own, arrival] : [arrival, own];
    const merged = onServer ? mergeRow(other, onServer, rev) : arrival;
    if (merged !== onServer) toPush.push(merged);
    else if (isSameVersion(merged, own)) known.push(merged);
    else taken.push(merged);
  }
  const { running } = app.data.getState().sessions;
  if (isFromServer) app.archive.acknowledge(known);
  storeRows(app, taken, { isPending: false });
  storeRows(app, toPush, { isPending: true });
  noteIfLost(app, running);
}
