import { settledCategories } from '@/domain/merge/settleCategories';
import { overtakenTimers } from '@/domain/merge/settleTimers';
import type { App } from './app';
import { commit } from './commit';

/**
 * Puts right what spans several rows, after a complete pull, a restore or an import. At a join,
 * the categories that were there before keep their rings.
 */
export function reconcile(app: App, establishedIds: readonly string[] = []): void {
  const { categories, sessions } = app.data.getState();
  commit(app, settledCategories(categories, establishedIds), 'app');
  commit(app, overtakenTimers(sessions.timers.all, app.now()), 'app');
}
