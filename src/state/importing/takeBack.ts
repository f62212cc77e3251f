import type { Steps } from '@/core/steps';
import type { Change } from '@/domain/merge/undoChange';
import type { Row } from '@/domain/rows';
import { newRow } from '@/domain/stamps';
import { isLive } from '@/domain/userData';
import type { App } from '../app';
import { storeRows, undoChanges } from '../commit';
import type { OpenApp } from '../openApp';
import { reconcile } from '../reconcile';
import { runSteps } from '../runSteps';

type Batches = readonly (readonly Change[])[];

/** A deletion older than any version of the row, which is as good as never having had it. */
const neverHad = ({ kind, id }: Row): Row => ({ kind, ...newRow(id), deleted: true });

function isUnsent({ archive }: App, batches: Batches): boolean {
  const pending = new Set<unknown>(archive.pendingRows());
  // Nearly all are still the very objects that were stored, which spares a slow look-up.
  const isPending = ({ after }: Change): boolean =>
    pending.has(after) || pending.has(archive.get(after));
  return batches.every((batch) => batch.every(isPending));
}

/**
 * Puts the old versions back and stamps nothing. Otherwise restoring a backup on a new phone, Undo,
 * and then joining would delete that history on every device.
 */
function putBack(app: App, changes: readonly Change[]): boolean {
  const isUntouched = ({ after }: Change): boolean => app.archive.get(after) === after;
  const touched = changes.filter((change) => !isUntouched(change));
  const old = changes.filter(isUntouched).map(({ before, after }) => before ?? neverHad(after));
  storeRows(app, old, { isPending: true });
  return undoChanges(app, touched);
}

const addsCategory = ({ before, after }: Change): boolean =>
  isLive(after, 'category') && !isLive(before, 'category');

/** An imported category stays if, say, a timer has been started in it since. */
function withoutUsedCategories({ archive }: App, changes: readonly Change[]): readonly Change[] {
  if (!changes.some(addsCategory)) return changes;
  const usedIds = new Set(archive.rows().map((row) => 'categoryId' in row && row.categoryId));
  return changes.filter((change) => !(addsCategory(change) && usedIds.has(change.after.id)));
}

function* lastToFirst(app: App, batches: Batches): Steps<boolean> {
  yield 0;
  const reverse = isUnsent(app, batches) ? putBack : undoChanges;
  let isWhole = true;
  for (const [index, batch] of [...batches].reverse().entries()) {
    yield index / batches.length;
    const changes = withoutUsedCategories(app, batch);
    if (!reverse(app, changes) || changes.length < batch.length) isWhole = false;
  }
  reconcile(app);
  return isWhole;
}

/** Undoes an import. False if some of it stays, because it has been changed or used since. */
export const takeBack = (
  app: OpenApp,
  batches: Batches,
  onProgress: (share: number) => void,
): Promise<boolean> =>
  app.sync.betweenSyncs(
    async () => (await runSteps(app, lastToFirst(app, batches), { onProgress }))?.value === true,
  );
