import { duplicatesAmong } from '@/domain/merge/duplicates';
import { settledCategories } from '@/domain/merge/settleCategories';
import { overtakenTimers } from '@/domain/merge/settleTimers';
import { tombstoneOf } from '@/domain/stamps';
import type { App } from './app';
import { commit } from './commit';

/** The launch does this too, since a kill can come between a pull and its `reconcile`. */
export function endOvertakenTimers(app: App): void {
  commit(app, overtakenTimers(app.data.getState().sessions.timers.all, app.now()), 'app');
}

function removeDuplicates(app: App): void {
  const { categories, sessions, plan } = app.data.getState();
  const duplicates = [sessions.finished, plan].flatMap(({ all }) =>
    duplicatesAmong(all, categories),
  );
  commit(app, duplicates.map(tombstoneOf), 'app');
}

/**
 * Puts right what spans several rows, after a complete pull, a restore or an import. At a join,
 * the categories that were there before keep their rings.
 */
export function reconcile(app: App, establishedIds: readonly string[] = []): void {
  commit(app, settledCategories(app.data.getState().categories, establishedIds), 'app');
  endOvertakenTimers(app);
  removeDuplicates(app);
}
