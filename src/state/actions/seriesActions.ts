import { addDays, mondayOf } from '@/core/days';
import { withEndsLifted } from '@/domain/merge/seriesEnds';
import { editedPlanItem, type PlanDraft } from '@/domain/plan/planItem';
import {
  carriedOn,
  followingItems,
  SERIES_DAYS,
  SERIES_MEMORY_MS,
  startedSeries,
  type Repeat,
} from '@/domain/plan/series';
import { changedSeries, isOver } from '@/domain/plan/seriesChange';
import { isInSeries, type SeriesItem } from '@/domain/plan/seriesIndex';
import type { Row } from '@/domain/rows';
import { hasChosenPart, NEVER, tombstoneOf } from '@/domain/stamps';
import { isLive } from '@/domain/userData';
import { zoneOf } from '../app';
import { commit, commitWithUndo, type Undo } from '../commit';
import type { LoadedApp } from '../loadData';
import { changePlan, currentItem, planningOf, savePlanItem, type PlanChange } from './planActions';

const lastComing = (app: LoadedApp, seriesId: string): SeriesItem | undefined =>
  app.data.getState().all.series.itemsOf(seriesId, app.now()).at(-1);

const recentItems = (app: LoadedApp, seriesId: string): SeriesItem[] =>
  app.data.getState().all.series.itemsOf(seriesId, app.now() - SERIES_MEMORY_MS);

/** Stops the plan from offering to carry a series on, and tells other devices where it ends. */
export function letSeriesEnd(app: LoadedApp, seriesId: string): Undo {
  const last = recentItems(app, seriesId).at(-1);
  const rows = last ? [{ ...last, series: { ...last.series, endedAt: app.now() } }] : [];
  // As an edit by hand, it would bring the item back where another device has deleted it.
  return commitWithUndo(app, rows, 'app');
}

/** Whoever cuts a series short needs no offer to carry it on. */
function asCutShort(app: LoadedApp, seriesId: string, { count, undo }: PlanChange): PlanChange {
  const reopen = letSeriesEnd(app, seriesId);
  return { count, undo: () => [reopen(), undo()].every(Boolean) };
}

function endSeriesAt(app: LoadedApp, item: SeriesItem, inItsPlace: readonly Row[]): PlanChange {
  const following = followingItems(item, app.data.getState().all, app.now());
  const change = changePlan(app, [...inItsPlace, ...following.map(tombstoneOf)]);
  return asCutShort(app, item.series.id, change);
}

/** A pull may since have changed the weeks that `rows` added, or put them on other weekdays. */
function withdrawNewWeeks(app: LoadedApp, { series: end }: SeriesItem, rows: readonly Row[]): void {
  const days = rows.flatMap((row) => (isLive(row, 'planItem') && row.series?.day) || []);
  const mondays = new Set(days.filter((day) => day > end.day).map(mondayOf));
  const added = recentItems(app, end.id).filter(
    ({ series }) => series.isCarriedOn && series.day > end.day && mondays.has(mondayOf(series.day)),
  );
  commit(app, added.filter((item) => !hasChosenPart(item)).map(tombstoneOf), 'unmake');
}

/** Stores rows that may add weeks to a series. */
function storeSeries(app: LoadedApp, seriesId: string, rows: readonly Row[]): PlanChange {
  const before = recentItems(app, seriesId);
  const last = before.at(-1);
  // Even on a slow clock, they come after each end that this device has seen.
  const now = Math.max(app.now(), ...before.map(({ series }) => series.endedAt ?? NEVER));
  const undoRest = commitWithUndo(app, rows, 'hand', now);
  const endAgain = commitWithUndo(app, withEndsLifted(recentItems(app, seriesId)), 'app');
  function undo(): boolean {
    const added = rows.filter((row) => !before.some(({ id }) => id === row.id));
    if (last) withdrawNewWeeks(app, last, added);
    return [endAgain(), undoRest()].every(Boolean);
  }
  return { count: rows.length, undo };
}

/** Repeats a new item every week, or the one with this id. */
export function startSeries(
  app: LoadedApp,
  draft: PlanDraft,
  repeat: Repeat & { readonly id?: string },
): PlanChange {
  const rows = startedSeries(draft, repeat, planningOf(app));
  // An item that once stopped repeating takes up its old series again.
  return repeat.id ? storeSeries(app, repeat.id, rows) : changePlan(app, rows);
}

/** Changes an item and those that follow it in its series. */
export function changeSeries(
  app: LoadedApp,
  draft: PlanDraft,
  { id, ...repeat }: Partial<Repeat> & { readonly id: string },
): PlanChange {
  const item = currentItem(app, id);
  if (!isInSeries(item)) return savePlanItem(app, draft, { id });
  const lastDay = lastComing(app, item.series.id)?.series.day;
  const rows = changedSeries(item, draft, repeat, planningOf(app));
  const change = storeSeries(app, item.series.id, rows);
  const isShorter = repeat.until && lastDay && repeat.until < lastDay;
  return isShorter ? asCutShort(app, item.series.id, change) : change;
}

/** Keeps the item as a single one, and deletes those that follow it. */
export function stopRepeating(app: LoadedApp, draft: PlanDraft, id: string): PlanChange {
  const item = currentItem(app, id);
  return isInSeries(item)
    ? endSeriesAt(app, item, [{ ...editedPlanItem(item, draft, zoneOf(app)), series: null }])
    : savePlanItem(app, draft, { id });
}

export function deleteWithFollowing(app: LoadedApp, id: string): PlanChange | undefined {
  const item = currentItem(app, id);
  if (!isInSeries(item)) return undefined;
  return endSeriesAt(app, item, isOver(item, app.now()) ? [] : [tombstoneOf(item)]);
}

/** Takes the item that was shown as the last, so that a second press adds nothing. */
export function carryOnSeries(app: LoadedApp, { series }: SeriesItem): PlanChange {
  const until = addDays(series.day, SERIES_DAYS);
  const rows = carriedOn(recentItems(app, series.id), until, planningOf(app));
  return storeSeries(app, series.id, rows);
}

/** Carries on the chosen series and lets the others end. Null if a first tap has done so already. */
export function settleEndings(
  app: LoadedApp,
  ending: readonly SeriesItem[],
  chosen: readonly SeriesItem[],
): Undo | null {
  const isOpen = ({ id, series }: SeriesItem): boolean => {
    const last = lastComing(app, series.id);
    return last?.id === id && !last.series.endedAt;
  };
  const undos = ending.filter(isOpen).map((last) => {
    const carried = chosen.includes(last) && carryOnSeries(app, last);
    // Where next term's series has those weeks already there is nothing to add, or to ask again.
    return carried && carried.count > 0 ? carried.undo : letSeriesEnd(app, last.series.id);
  });
  return undos.length > 0 ? () => undos.map((undo) => undo()).every(Boolean) : null;
}
