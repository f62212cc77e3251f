import { reinstatedCategories } from '@/domain/categories/removal';
import { duplicatesAmong } from '@/domain/merge/duplicates';
import { pastTheEnd } from '@/domain/merge/seriesEnds';
import { settledCategories } from '@/domain/merge/settleCategories';
import { settledSeries } from '@/domain/merge/settleSeries';
import { cutToNow, overtakenTimers } from '@/domain/merge/settleTimers';
import { comingSeries } from '@/domain/plan/series';
import { NEVER, stampsOf } from '@/domain/stamps';
import type { UserData } from '@/domain/userData';
import { planningOf } from './actions/planActions';
import type { App } from './app';
import { commit, deleteSurplus } from './commit';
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

function deletePastSeriesEnds(app: LoadedApp): void {
  const surplus = comingSeries(planningOf(app))
    .flatMap((items) => pastTheEnd(items, app.now()))
    .map(({ item, end }) => ({ row: item, dueTo: [end] }));
  deleteSurplus(app, surplus, 'catchUp');
}

function catchUpSeries(app: LoadedApp): void {
  deletePastSeriesEnds(app);
  const rows = settledSeries(planningOf(app)).filter((row) => {
    const stored = app.archive.get(row);
    // A day that someone has deleted by hand is not added again.
    return !stored?.deleted || stampsOf(stored).hand === NEVER;
  });
  commit(app, rows, 'catchUp');
}

function deleteDuplicates(app: App, { categories, sessions, plan }: UserData): void {
  const surplus = [sessions.finished, plan]
    .flatMap(({ all }) => duplicatesAmong(all, categories))
    .map(({ row, original, merges }) => ({ row, dueTo: [row, original, ...merges] }));
  deleteSurplus(app, surplus, 'app');
}

/**
 * Puts right what spans several rows, after a complete pull, a restore or an import. At a join,
 * the categories that were there before keep their rings.
 */
export function reconcile(app: App, establishedIds?: readonly string[]): void {
  void withAllData(app, (data) => commit(app, reinstatedCategories(data), 'app'));
  reconcileDial(app, establishedIds);
  void withAllData(app, () => isLoaded(app) && catchUpSeries(app));
  void withAllData(app, (data) => deleteDuplicates(app, data));
}
