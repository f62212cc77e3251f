import { reinstatedCategories } from '@/domain/categories/removal';
import { duplicatesAmong, type Duplicate } from '@/domain/merge/duplicates';
import { settledCategories } from '@/domain/merge/settleCategories';
import { settledSeries } from '@/domain/merge/settleSeries';
import { cutToNow, overtakenTimers } from '@/domain/merge/settleTimers';
import { NEVER, stampsOf } from '@/domain/stamps';
import type { UserData } from '@/domain/userData';
import { planningOf } from './actions/planActions';
import type { App } from './app';
import { commit, deleteDuplicates } from './commit';
import { isLoaded, withAllData, type LoadedApp } from './loadData';
import { lostTimer } from './lostTimer';

export function endOvertakenTimers(app: App): void {
  commit(app, overtakenTimers(app.data.getState().sessions.timers.all, app.now()), 'app');
}

/**
 * Leaves one timer running, and one category of each name and on each ring. The launch does this
 * too, since a kill can come between a pull and its `reconcile`.
 */
export function reconcileDial(app: App, establishedIds: readonly string[] = []): void {
  commit(app, settledCategories(app.data.getState().categories, establishedIds), 'app');
  endOvertakenTimers(app);
  const lost = lostTimer(app);
  // Not the present time, or a clock that is set back later would cut the record again.
  const { timerLostAt } = app.hints.getState();
  if (lost && timerLostAt !== undefined) commit(app, [cutToNow(lost, timerLostAt)], 'app');
}

function catchUpSeries(app: LoadedApp): void {
  const rows = settledSeries(planningOf(app)).filter((row) => {
    const stored = app.archive.get(row);
    // A day that someone has deleted by hand is not added again.
    return !stored?.deleted || stampsOf(stored).hand === NEVER;
  });
  commit(app, rows, 'catchUp');
}

const duplicatesIn = ({ categories, sessions, plan }: UserData): Duplicate[] =>
  [sessions.finished, plan].flatMap(({ all }) => duplicatesAmong(all, categories));

/**
 * Puts right what spans several rows, after a complete pull, a restore or an import. At a join,
 * the categories that were there before keep their rings.
 */
export function reconcile(app: App, establishedIds?: readonly string[]): void {
  void withAllData(app, (data) => commit(app, reinstatedCategories(data), 'app'));
  reconcileDial(app, establishedIds);
  void withAllData(app, () => isLoaded(app) && catchUpSeries(app));
  void withAllData(app, (data) => deleteDuplicates(app, duplicatesIn(data)));
}
