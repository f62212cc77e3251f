import type { Steps } from '@/core/steps';
import { removedCategory } from '@/domain/categories/removal';
import { isImportedTwice } from '@/domain/merge/importedTwice';
import { changedParts } from '@/domain/merge/parts';
import type { Change } from '@/domain/merge/undoChange';
import { usedCategoryIds } from '@/domain/merge/usedCategoryIds';
import type { Category, Row } from '@/domain/rows';
import { isSameVersion, newRow } from '@/domain/stamps';
import { isLive } from '@/domain/userData';
import type { App } from '../app';
import { commit, storeRows, undoChanges } from '../commit';
import type { OpenApp } from '../openApp';
import { reconcile } from '../reconcile';
import { runSteps } from '../runSteps';

type Batches = readonly (readonly Change[])[];

/** A deletion older than any version of the row, which is as good as never having had it. */
const neverHad = ({ kind, id }: Row): Row => ({ kind, ...newRow(id), deleted: true });

function isUnsent({ archive }: App, batches: Batches): boolean {
  const pending = new Set<unknown>(archive.pendingRows());
  function isPending({ after }: Change): boolean {
    // Nearly all are still the very objects that were stored, which spares a slow look-up.
    if (pending.has(after)) return true;
    const stored = archive.get(after);
    const cameFromServerToo = isImportedTwice(stored) && !isImportedTwice(after);
    return pending.has(stored) && !cameFromServerToo;
  }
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
  const usedIds = usedCategoryIds(archive.rows());
  return changes.filter((change) => !(addsCategory(change) && usedIds.has(change.after.id)));
}

/** The stored row says what the change made it say, in a version that came later. */
function isRewritten({ archive }: App, { after }: Change): boolean {
  const stored = archive.get(after);
  if (!stored || stored.deleted || after.deleted) return false;
  return !isSameVersion(after, stored) && changedParts(after, stored).length === 0;
}

/** Takes back changes that the server may have, which it must be given last to first. */
function withdrawer(): typeof putBack {
  /** By id. A row that sync has brought as well belongs to another device's history. */
  const isShared = new Map<string, boolean>();
  return (app, changes) => {
    const own = changes.filter((change) => {
      const { id } = change.after;
      if (!isShared.has(id)) isShared.set(id, isRewritten(app, change));
      return !isShared.get(id);
    });
    // One that the import also took off a ring is now newer than its original, so a tombstone
    // would leave the records on the backup's own device without their category.
    const moved = own.filter((change) => addsCategory(change) && isRewritten(app, change));
    commit(
      app,
      moved.map(({ after }) => removedCategory(after as Category)),
      'app',
    );
    const rest = own.filter((change) => !moved.includes(change));
    return undoChanges(app, rest, 'unimport') && own.length === changes.length;
  };
}

function* lastToFirst(app: App, batches: Batches): Steps<boolean> {
  yield 0;
  const reverse = isUnsent(app, batches) ? putBack : withdrawer();
  let isWhole = true;
  for (const [index, batch] of [...batches].reverse().entries()) {
    yield index / batches.length;
    const changes = withoutUsedCategories(app, batch);
    if (!reverse(app, changes) || changes.length < batch.length) isWhole = false;
  }
  reconcile(app);
  return isWhole;
}

/** Undoes an import. False if some of it stays, as changed, used or brought by sync since. */
export const undoImport = (
  app: OpenApp,
  batches: Batches,
  onProgress: (share: number) => void,
): Promise<boolean> =>
  app.sync.betweenSyncs(
    async () => (await runSteps(app, lastToFirst(app, batches), { onProgress })).value,
  );
