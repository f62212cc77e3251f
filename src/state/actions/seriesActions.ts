import { addDays } from '@/core/days';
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
import { tombstoneOf } from '@/domain/stamps';
import { zoneOf } from '../app';
import { commitWithUndo, type Undo } from '../commit';
import type { LoadedApp } from '../loadData';
import { changePlan, currentItem, planningOf, savePlanItem, type PlanChange } from './planActions';

const lastComing = (app: LoadedApp, seriesId: string): SeriesItem | undefined =>
  app.data.getState().all.series.itemsOf(seriesId, app.now()).at(-1);

/** Stops the plan from offering to carry a series on. */
export function letSeriesEnd(app: LoadedApp, seriesId: string): Undo {
  const last = lastComing(app, seriesId);
  const rows = last ? [{ ...last, series: { ...last.series, isEnded: true } }] : [];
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

/** Repeats a new item every week, or the one with this id. */
export const startSeries = (
  app: LoadedApp,
  draft: PlanDraft,
  repeat: Repeat & { readonly id?: string },
): PlanChange => changePlan(app, startedSeries(draft, repeat, planningOf(app)));

/** Changes an item and those that follow it in its series. */
export function changeSeries(
  app: LoadedApp,
  draft: PlanDraft,
  { id, ...repeat }: Partial<Repeat> & { readonly id: string },
): PlanChange {
  const item = currentItem(app, id);
  if (!isInSeries(item)) return savePlanItem(app, draft, { id });
  const lastDay = lastComing(app, item.series.id)?.series.day;
  const change = changePlan(app, changedSeries(item, draft, repeat, planningOf(app)));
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
  const planning = planningOf(app);
  const items = planning.data.series.itemsOf(series.id, planning.now - SERIES_MEMORY_MS);
  return changePlan(app, carriedOn(items, addDays(series.day, SERIES_DAYS), planning));
}

/** Carries on the chosen series and lets the others end. Null if a first tap has done so already. */
export function settleEndings(
  app: LoadedApp,
  ending: readonly SeriesItem[],
  chosen: readonly SeriesItem[],
): Undo | null {
  const isOpen = ({ id, series }: SeriesItem): boolean => {
    const last = lastComing(app, series.id);
    return last?.id === id && !last.series.isEnded;
  };
  const undos = ending.filter(isOpen).map((last) => {
    const carried = chosen.includes(last) && carryOnSeries(app, last);
    // Where next term's series has those weeks already there is nothing to add, or to ask again.
    return carried && carried.count > 0 ? carried.undo : letSeriesEnd(app, last.series.id);
  });
  return undos.length > 0 ? () => undos.map((undo) => undo()).every(Boolean) : null;
}
